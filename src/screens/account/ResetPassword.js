import {useTranslation} from 'react-i18next';
import {resetPasswordSchema} from '@scrawlback/common/input_rules.js';
import {useAccountFields} from '../../components/account/account_fields';
import {AccountForm} from '../../components/account/account_form';
import {AppText} from '../../components/controls/app_text';
import {useStore} from '../../components/hooks/store_context';

export function ResetPassword() {
  const {t} = useTranslation();
  const {account} = useStore();
  const {email, recoveryCode, newPassword} = useAccountFields();
  return (
    <AccountForm
      schema={resetPasswordSchema}
      fields={[recoveryCode, email, newPassword]}
      submitProps={{label: t('account.resetPassword')}}
      onSubmit={account.resetPassword}
      header={
        <AppText color="secondaryText">{t('account.resetMessage')}</AppText>
      }
    />
  );
}
