import {useTranslation} from 'react-i18next';
import {signUpSchema} from '@scrawlback/common/input_rules.js';
import {useAccountFields} from '../../components/account/account_fields';
import {AccountForm} from '../../components/account/account_form';
import {AppText} from '../../components/controls/app_text';
import {useStore} from '../../components/hooks/store_context';

export function SignUp() {
  const {t} = useTranslation();
  const {account} = useStore();
  const {displayName, email, newPassword} = useAccountFields();
  return (
    <AccountForm
      schema={signUpSchema}
      fields={[
        displayName,
        email,
        {...newPassword, name: 'password', label: t('account.password')},
      ]}
      submitProps={{label: t('account.signUp')}}
      onSubmit={account.signUp}
      footer={
        <AppText variant="detail" color="secondaryText">
          {t('privacy.classrooms')}
        </AppText>
      }
    />
  );
}
