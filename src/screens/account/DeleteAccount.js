import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {confirmPasswordSchema} from '@scrawlback/common/input_rules.js';
import {useAccountFields} from '../../components/account/account_fields';
import {AccountForm} from '../../components/account/account_form';
import {RowCell} from '../../components/cells/row_cell';
import {RowGroup} from '../../components/cells/row_group';
import {QueryPlaceholder} from '../../components/classrooms/query_status';
import {useClassroomsQuery} from '../../components/classrooms/use_screen_query';
import {AppText} from '../../components/controls/app_text';
import {useStore} from '../../components/hooks/store_context';

export const DeleteAccount = observer(function DeleteAccount() {
  const {t} = useTranslation();
  const {account} = useStore();
  const {password} = useAccountFields();
  const query = useClassroomsQuery();

  // A cached list could omit a classroom that was created on another device.
  if (!query.isFetchedAfterMount || !query.isSuccess) {
    return <QueryPlaceholder query={query} />;
  }
  const ownedClassrooms = query.data.filter(({role}) => role === 'owner');
  return (
    <AccountForm
      schema={confirmPasswordSchema}
      fields={[password]}
      submitProps={{label: t('account.delete'), variant: 'danger'}}
      onSubmit={account.deleteAccount}
      header={
        <>
          <AppText>{t('account.deleteMessage')}</AppText>
          {ownedClassrooms.length > 0 && (
            <RowGroup title={t('account.deletedClassrooms')}>
              {ownedClassrooms.map(({id, name, memberCount}) => (
                <RowCell
                  key={id}
                  icon="classrooms"
                  title={name}
                  value={t('classrooms.memberCount', {count: memberCount})}
                />
              ))}
            </RowGroup>
          )}
        </>
      }
    />
  );
});
