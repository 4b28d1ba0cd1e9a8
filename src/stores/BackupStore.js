import {getEnv, getRoot, isAlive} from 'mobx-state-tree';
import {
  ARCHIVE_MIME_TYPE,
  exportArchive,
  importArchive,
} from '../backup/archive';
import {
  deleteCloudBackup,
  listCloudBackups,
  restoreFromCloud,
} from '../backup/cloud_restore';
import {CloudBackup} from './backup/CloudBackup';
import {reportRestoreResult} from './backup/restore_report';
import {
  applySettings,
  createRestoreContext,
  createTaskContext,
} from './backup/task_context';

const EXPORT_DIRECTORY = 'cache/backup_export';

export const BackupStore = CloudBackup.named('BackupStore')
  .props({has_declined_connection: false})
  .views(self => ({
    // What the first launch asks: 'connect' an account, 'restore' offered_backups, or null.
    get offer_kind() {
      if (!self.is_restore_pending) {
        return null;
      }
      if (self.offered_backups.length > 0) {
        return 'restore';
      }
      const needsConnection = self.account_status === 'needs_connection';
      return needsConnection && !self.has_declined_connection
        ? 'connect'
        : null;
    },
  }))
  .actions(self => {
    const {clock, cloudStorage, documentPicker, files, repositories, shareOut} =
      getEnv(self);

    // Settings belong to a device, so only a new one takes them from the backup.
    async function runRestore(mergeBackup) {
      const root = getRoot(self);
      const isNewDevice =
        self.offer_kind === 'restore' ||
        repositories.snapshots.getLibraryFlags().is_empty;
      const result = await self
        .enqueueTask('restore', async context =>
          mergeBackup(await createRestoreContext(root, context)),
        )
        .finally(() => isAlive(root) && root.notifyDataChanged());
      if (isAlive(root)) {
        if (isNewDevice && result.settings) {
          applySettings(root, result.settings);
        }
        reportRestoreResult(root, result);
        self.requestBackup();
      }
      return result;
    }

    // Resolves to the file's path, or to null if authentication fails. The check is part of the
    // task, because a restore that is ahead in the queue can add locked notebooks.
    async function writeExportFile(context) {
      const {has_locked_notebooks} = repositories.snapshots.getLibraryFlags();
      const {lock} = getRoot(self);
      if (has_locked_notebooks && !(await lock.authenticateOwner())) {
        return null;
      }
      const date = new Date(clock.getWallTimeMs()).toISOString().slice(0, 10);
      const path = `${EXPORT_DIRECTORY}/Scrawlback-${date}.tar`;
      await files.deletePath(EXPORT_DIRECTORY);
      await exportArchive(context, path);
      return path;
    }

    return {
      async backUpNow() {
        const {feedback} = getRoot(self);
        // On Android, a removed account or a revoked consent needs the account chooser again.
        if (self.problem_code === 'cloud_signed_out') {
          await cloudStorage.connectAccount();
        }
        await self.requestBackup();
        if (!isAlive(self) || self.offer_kind === 'restore') {
          return;
        }
        const {i18n} = getEnv(self);
        if (self.problem_code) {
          feedback.showError({code: self.problem_code});
        } else if (self.last_backup_at === null) {
          feedback.showToast(i18n.t('backup.nothingToBackUp'));
        } else {
          feedback.showToast(i18n.t('backup.finished'));
        }
      },

      // The backup that follows first looks for one to offer, if that is pending.
      async connectAccount() {
        const account_status = await cloudStorage.connectAccount();
        self.assignState({account_status});
        self.requestBackup();
      },

      declineOffer() {
        if (self.offer_kind === 'connect') {
          self.has_declined_connection = true;
        } else {
          self.is_restore_pending = false;
          self.requestBackup();
        }
      },

      listBackups() {
        return listCloudBackups(createTaskContext(getRoot(self)));
      },

      restoreFromCloud() {
        return runRestore(async context => {
          const result = await restoreFromCloud(context);
          await context.yieldControl();
          self.assignState({is_restore_pending: false});
          return result;
        });
      },

      deleteBackup(installationId) {
        return self.enqueueTask('delete', context =>
          deleteCloudBackup(context, installationId),
        );
      },

      async exportToFile() {
        const path = await self.enqueueTask('export', writeExportFile);
        if (path) {
          // The file stays in the cache, because the receiving app may read it after this resolves.
          await shareOut.shareFile({path, mimeType: ARCHIVE_MIME_TYPE});
        }
      },

      async importFromFile() {
        const path = await documentPicker.pickFile();
        if (path === null) {
          return undefined;
        }
        try {
          return await runRestore(context => importArchive(context, path));
        } finally {
          await files.deletePath(path);
        }
      },
    };
  });
