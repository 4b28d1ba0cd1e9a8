import {observer} from 'mobx-react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {useStore} from '../hooks/store_context';
import {BackupActionRow} from './backup_action_row';
import {BackupStatusRow} from './backup_status_row';

// "Back up now", or the step that has to come before it.
export const BackUpNowRow = observer(function BackUpNowRow() {
  const {t} = useTranslation();
  const {backup} = useStore();
  return backup.account_status === 'needs_connection' ? (
    <BackupActionRow
      icon="account"
      title={t('backup.connectAccount')}
      onPress={backup.connectAccount}
    />
  ) : (
    <BackupActionRow
      icon="cloudUpload"
      title={t('backup.backUpNow')}
      onPress={backup.backUpNow}
    />
  );
});

export function BackupSettingsGroup() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('settings.backup')} footer={t('backup.explanation')}>
      <BackupStatusRow />
      <BackUpNowRow />
      <RowCell
        icon="restore"
        title={t('backup.manage')}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
    </RowGroup>
  );
}
