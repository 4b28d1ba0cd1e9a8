import {useTranslation} from 'react-i18next';
import {confirmPasswordSchema} from '@scrawlback/common/input_rules.js';
import {useAccountFields} from '../../components/account/account_fields';
import {AccountForm} from '../../components/account/account_form';
import {AppText} from '../../components/controls/app_text';
import {useStore} from '../../components/hooks/store_context';

export function NewRecoveryCode() {
  const {t} = useTranslation();
  const {account} = useStore();
  const {password} = useAccountFields();
  return (
    <AccountForm
      schema={confirmPasswordSchema}
      fields={[password]}
      submitProps={{label: t('account.newRecoveryCode')}}
      onSubmit={account.replaceRecoveryCode}
      header={
        <AppText color="secondaryText">{t('account.newCodeMessage')}</AppText>
      }
    />
  );
}
