import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../feedback/banner';
import {useStore} from '../hooks/store_context';

// Shown while notes exist and backup is off or failing.
export const BackupBanner = observer(function BackupBanner() {
  const {t} = useTranslation();
  const {backup, feedback} = useStore();
  if (!backup.problem_code || !backup.has_notes) {
    return null;
  }
  const needsConnection = backup.account_status === 'needs_connection';
  return (
    <Banner
      icon="cloudOff"
      isError={backup.problem_code === 'cloud_quota_exceeded'}
      message={feedback.getErrorMessage({code: backup.problem_code})}
      action={{
        label: needsConnection ? t('backup.connect') : t('common.retry'),
        isLoading: backup.activity === 'backup',
        onPress: () =>
          feedback.runReportingErrors(
            needsConnection ? backup.connectAccount : backup.backUpNow,
          ),
      }}
    />
  );
});
