import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BackupCell} from '../cells/backup_cell';
import {RowCell} from '../cells/row_cell';
import {RowGroup} from '../cells/row_group';
import {IconButton} from '../controls/icon_button';
import {LoadingState} from '../feedback/loading_state';
import {useServices, useStore} from '../hooks/store_context';
import {BackupActionRow} from './backup_action_row';

const CloudBackupRow = observer(function CloudBackupRow({cloudBackup}) {
  const {t} = useTranslation();
  const {backup, feedback} = useStore();
  const {installationId, deviceName, unseenNoteCount} = cloudBackup;
  const isThisDevice = useServices().installationId === installationId;
  const name = deviceName ?? t('backup.unknownDevice');
  const notice =
    unseenNoteCount > 0 && t('backup.unseenNotes', {count: unseenNoteCount});

  async function deleteBackup() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('backup.deleteTitle', {name}),
      message: [notice, t('backup.deleteMessage')].filter(Boolean).join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await backup.deleteBackup(installationId);
    }
  }

  return (
    <View style={styles.row}>
      <BackupCell
        cloudBackup={cloudBackup}
        notice={notice}
        style={styles.cell}
      />
      {!isThisDevice && (
        <IconButton
          icon="delete"
          color="secondaryText"
          label={t('backup.deleteBackup', {name})}
          disabled={backup.activity !== null}
          onPress={() => feedback.runReportingErrors(deleteBackup)}
        />
      )}
    </View>
  );
});

// Returns {cloudBackups, error, reloadBackups}. It also reloads after each task of the store.
function useCloudBackups() {
  const {backup} = useStore();
  const [listing, setListing] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const canLoad = useIsFocused() && backup.activity === null;

  useEffect(() => {
    let isCurrent = true;
    if (canLoad) {
      backup.listBackups().then(
        cloudBackups => isCurrent && setListing({cloudBackups}),
        error => isCurrent && setListing({error}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [backup, backup.account_status, canLoad, attemptCount]);

  function reloadBackups() {
    setListing({});
    setAttemptCount(attemptCount + 1);
  }

  return {...listing, reloadBackups};
}

export const CloudBackupsGroup = observer(function CloudBackupsGroup() {
  const {t} = useTranslation();
  const {backup, feedback} = useStore();
  const {cloudBackups, error, reloadBackups} = useCloudBackups();
  const title = t('backup.cloudBackups');

  if (error) {
    return (
      <RowGroup title={title}>
        <RowCell icon="cloudOff" title={feedback.getErrorMessage(error)} />
        <RowCell
          icon="refresh"
          title={t('common.retry')}
          onPress={reloadBackups}
        />
      </RowGroup>
    );
  }
  if (!cloudBackups?.length) {
    return (
      <RowGroup title={title}>
        {cloudBackups ? (
          <RowCell icon="cloud" title={t('backup.noCloudBackups')} />
        ) : (
          <LoadingState />
        )}
      </RowGroup>
    );
  }
  return (
    <RowGroup title={title} footer={t('backup.restoreExplanation')}>
      {cloudBackups.map(cloudBackup => (
        <CloudBackupRow
          key={cloudBackup.installationId}
          cloudBackup={cloudBackup}
        />
      ))}
      <BackupActionRow
        icon="cloudDownload"
        title={t('backup.restoreHere')}
        onPress={backup.restoreFromCloud}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingEnd: 4},
  cell: {flex: 1},
});
