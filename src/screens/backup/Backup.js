import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {MAX_ARCHIVE_GIGABYTES} from '../../backup/archive';
import {BackupActionRow} from '../../components/backup/backup_action_row';
import {BackUpNowRow} from '../../components/backup/backup_settings_group';
import {BackupStatusRow} from '../../components/backup/backup_status_row';
import {CloudBackupsGroup} from '../../components/backup/cloud_backups_group';
import {RowGroup} from '../../components/cells/row_group';
import {ScrollingScreen} from '../../components/controls/scrolling_screen';
import {useStore} from '../../components/hooks/store_context';

export const Backup = observer(function Backup() {
  const {t} = useTranslation();
  const {backup} = useStore();
  return (
    <ScrollingScreen>
      <RowGroup>
        <BackupStatusRow />
        <BackUpNowRow />
      </RowGroup>
      {backup.account_status === 'available' && <CloudBackupsGroup />}
      <RowGroup
        title={t('backup.file')}
        footer={t('backup.fileExplanation', {
          maxGigabytes: MAX_ARCHIVE_GIGABYTES,
        })}>
        <BackupActionRow
          icon="share"
          title={t('backup.exportFile')}
          onPress={backup.exportToFile}
        />
        <BackupActionRow
          icon="importFile"
          title={t('backup.importFile')}
          onPress={backup.importFromFile}
        />
      </RowGroup>
    </ScrollingScreen>
  );
});
