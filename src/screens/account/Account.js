import {useEffect} from 'react';
import {observer} from 'mobx-react';
import {AccountDetails} from '../../components/account/account_details';
import {RecoveryCodeNotice} from '../../components/account/recovery_code_notice';
import {SignInForm} from '../../components/account/sign_in_form';
import {useStore} from '../../components/hooks/store_context';

export const Account = observer(function Account({navigation}) {
  const {account} = useStore();
  const recoveryCode = account.unsaved_recovery_code;
  const isRequestFulfilled =
    account.sign_in_resolver !== null && account.is_signed_in && !recoveryCode;

  useEffect(() => {
    if (isRequestFulfilled) {
      navigation.getParent().goBack();
    }
  }, [isRequestFulfilled, navigation]);

  useEffect(() => () => account.finishSignInRequest(), [account]);

  if (!account.is_signed_in) {
    return <SignInForm />;
  }
  if (recoveryCode) {
    return <RecoveryCodeNotice code={recoveryCode} />;
  }
  return isRequestFulfilled ? null : <AccountDetails />;
});
