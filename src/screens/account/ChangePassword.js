import {useTranslation} from 'react-i18next';
import {changePasswordSchema} from '@scrawlback/common/input_rules.js';
import {useAccountFields} from '../../components/account/account_fields';
import {AccountForm} from '../../components/account/account_form';
import {useStore} from '../../components/hooks/store_context';

export function ChangePassword({navigation}) {
  const {t} = useTranslation();
  const {account, feedback} = useStore();
  const {password, newPassword} = useAccountFields();

  async function changePassword(values) {
    await account.changePassword(values);
    feedback.showToast(t('account.passwordChanged'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <AccountForm
      schema={changePasswordSchema}
      fields={[
        {
          ...password,
          name: 'currentPassword',
          label: t('account.currentPassword'),
        },
        newPassword,
      ]}
      submitProps={{label: t('account.changePassword')}}
      onSubmit={changePassword}
    />
  );
}
