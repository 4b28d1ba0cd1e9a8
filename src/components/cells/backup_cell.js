import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../hooks/store_context';
import {useDateFormat} from '../hooks/use_date_format';
import {RowCell} from './row_cell';

// One device's cloud backup. notice is an optional last line.
export function BackupCell({cloudBackup, notice, style}) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {feedback} = useStore();
  const {installationId, deviceName, createdAt, noteCount, error} = cloudBackup;
  const isThisDevice = useServices().installationId === installationId;
  const summary = error
    ? feedback.getErrorMessage(error)
    : t('backup.summary', {count: noteCount, time: formatDateTime(createdAt)});
  return (
    <RowCell
      icon={error ? 'warning' : 'device'}
      title={
        isThisDevice
          ? t('backup.thisDevice')
          : (deviceName ?? t('backup.unknownDevice'))
      }
      description={notice ? `${summary}\n${notice}` : summary}
      style={style}
    />
  );
}
