import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {RowCell} from '../cells/row_cell';
import {Icon} from '../controls/icon';
import {useStore} from '../hooks/store_context';
import {useDateFormat} from '../hooks/use_date_format';
import {TaskProgress} from './task_progress';

export const BackupStatusRow = observer(function BackupStatusRow() {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {backup, feedback} = useStore();
  const {activity, last_backup_at, problem_code} = backup;
  if (activity) {
    return <TaskProgress activity={activity} />;
  }
  const description =
    last_backup_at === null
      ? t('backup.noBackupYet')
      : t('backup.lastBackup', {time: formatDateTime(last_backup_at)});
  return problem_code ? (
    <RowCell
      leading={<Icon name="cloudOff" color="danger" />}
      title={feedback.getErrorMessage({code: problem_code})}
      description={description}
    />
  ) : (
    <RowCell
      icon={last_backup_at === null ? 'cloud' : 'cloudDone'}
      title={t('backup.on')}
      description={description}
    />
  );
});
