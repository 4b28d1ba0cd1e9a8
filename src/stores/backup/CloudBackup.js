import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {backUpToCloud} from '../../backup/cloud_backup';
import {listCloudBackups} from '../../backup/cloud_restore';
import {cleanUpInterruptedMerge} from '../../backup/merge_snapshot';
import {AppError} from '../../utils/app_error';
import {createTaskQueue} from '../../utils/task_queue';
import {persistStore} from '../persistence';
import {readData} from '../repository_access';
import {createTaskContext} from './task_context';

export const BACKUP_INTERVAL_MS = 15 * 60 * 1000;

// The base model of BackupStore: the upload's status and triggers, and the task queue.
export const CloudBackup = types
  .model('CloudBackup', {
    last_backup_at: types.maybeNull(types.number),
    error_code: types.maybeNull(types.string),
    // True from a first launch with an empty library until the user answers the restore offer, or
    // there is something to upload and no backup to offer. null before the first launch.
    is_restore_pending: types.maybeNull(types.boolean),
  })
  .volatile(() => ({
    account_status: 'unknown',
    // 'backup', 'restore', 'export' or 'delete' while such a task runs.
    activity: null,
    progress: 0,
    offered_backups: [],
  }))
  .views(self => ({
    get has_notes() {
      return Boolean(
        readData(self, ({snapshots}) => snapshots.getLibraryFlags().has_notes),
      );
    },
    // The error code that says why backup is off or failing, or null.
    get problem_code() {
      const accountProblems = {
        signed_out: 'cloud_signed_out',
        needs_connection: 'cloud_not_connected',
      };
      return accountProblems[self.account_status] ?? self.error_code;
    },
  }))
  .actions(self => {
    const {cloudStorage, clock, installationId, repositories} = getEnv(self);
    const runInOrder = createTaskQueue();
    let queuedBackup = null;
    let cachedSnapshot = null;

    function isLibraryEmpty() {
      return Boolean(repositories.snapshots.getLibraryFlags().is_empty);
    }

    function setState(changes) {
      if (isAlive(self)) {
        self.assignState(changes);
      }
    }

    function recordError(error) {
      if (error instanceof AppError) {
        setState({error_code: error.code});
      } else {
        console.error(error);
        setState({error_code: 'backup_failed'});
      }
    }

    // Resolves to whether uploading is allowed. A failed lookup rejects, so the offer stays pending.
    async function checkCloud(context) {
      const isRestorePending = self.is_restore_pending;
      const account_status = await cloudStorage.getAccountStatus();
      setState({account_status});
      if (account_status !== 'available' || !isRestorePending) {
        return account_status === 'available';
      }
      const offered_backups = (await listCloudBackups(context)).filter(
        ({error}) => error?.code !== 'backup_incomplete',
      );
      setState({offered_backups, error_code: null});
      return offered_backups.length === 0;
    }

    async function runBackup(context) {
      queuedBackup = null;
      if (!(await checkCloud(context))) {
        return;
      }
      if (!isLibraryEmpty()) {
        setState({is_restore_pending: false, activity: 'backup'});
        cachedSnapshot = await backUpToCloud(context, cachedSnapshot);
        setState({last_backup_at: clock.getWallTimeMs()});
      }
      setState({error_code: null});
    }

    // Whether the last backup failed, or the app was not running when the next was due.
    function isBackupOverdue() {
      return (
        self.problem_code !== null ||
        (self.last_backup_at !== null &&
          Math.abs(clock.getWallTimeMs() - self.last_backup_at) >=
            BACKUP_INTERVAL_MS)
      );
    }

    function refreshStatus() {
      if (isBackupOverdue()) {
        self.requestBackup();
      } else {
        self.enqueueTask(null, checkCloud).catch(recordError);
      }
    }

    function handleAppState(appState) {
      if (appState === 'background') {
        self.requestBackup();
      } else if (appState === 'active') {
        refreshStatus();
      }
    }

    function registerTriggers() {
      const {device, workspace} = getRoot(self);
      const intervalId = setInterval(self.requestBackup, BACKUP_INTERVAL_MS);
      const disposers = [
        () => clearInterval(intervalId),
        reaction(() => device.app_state, handleAppState),
        reaction(
          () => workspace.editor,
          (_editor, closedEditor) => closedEditor && self.requestBackup(),
        ),
        reaction(
          () => device.is_offline,
          isOffline => !isOffline && refreshStatus(),
        ),
      ];
      disposers.forEach(disposer => addDisposer(self, disposer));
    }

    async function runTask(activity, task) {
      setState({activity, progress: 0});
      const context = createTaskContext(getRoot(self), fraction =>
        setState({progress: Math.floor(fraction * 100) / 100}),
      );
      try {
        return await task(context);
      } finally {
        setState({activity: null});
      }
    }

    return {
      async initializeStore() {
        // A clone of the app's data has another installationId, and so has never backed up.
        await persistStore(self, `backup:${installationId}`);
        setState({
          is_restore_pending: self.is_restore_pending ?? isLibraryEmpty(),
        });
        registerTriggers();
        self.enqueueTask(null, cleanUpInterruptedMerge).catch(recordError);
        refreshStatus();
      },

      assignState(changes) {
        Object.assign(self, changes);
      },

      // Runs task(context) after every earlier task, so no snapshot holds half of a restore's step.
      enqueueTask(activity, task) {
        return runInOrder(() =>
          isAlive(self) ? runTask(activity, task) : undefined,
        );
      },

      // Requests during a backup share one later backup. Never rejects: see problem_code.
      requestBackup() {
        queuedBackup ??= self.enqueueTask(null, runBackup).catch(recordError);
        return queuedBackup;
      },
    };
  });
