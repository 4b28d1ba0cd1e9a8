import {observable, reaction, runInAction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {writeData} from './repository_access';

const RELOCK_DELAY_MS = 60000;

function readClocks(clock) {
  return {
    wallMs: clock.getWallTimeMs(),
    monotonicMs: clock.getMonotonicTimeMs(),
  };
}

function shouldRelock(start, end) {
  const wallDurationMs = end.wallMs - start.wallMs;
  return (
    wallDurationMs < 0 ||
    wallDurationMs >= RELOCK_DELAY_MS ||
    end.monotonicMs - start.monotonicMs >= RELOCK_DELAY_MS
  );
}

// The only module that decides access to a notebook's notes. A locked notebook is "open" from a
// successful authentication until the next relock; that state is never stored.
export const LockStore = types
  .model('LockStore', {})
  .volatile(() => ({open_notebook_ids: observable.set()}))
  .views(self => ({
    get has_open_notebook() {
      return self.open_notebook_ids.size > 0;
    },
    isLocked(notebookId) {
      return Boolean(
        getRoot(self).library.getStoredNotebook(notebookId)?.locked,
      );
    },
    // Locked and not open. Unlike !canAccess, it is false for an unknown notebookId.
    isClosed(notebookId) {
      return (
        self.isLocked(notebookId) && !self.open_notebook_ids.has(notebookId)
      );
    },
    // For callers that already hold the notebook's record.
    canAccessNotebook(notebook) {
      return !notebook.locked || self.open_notebook_ids.has(notebook.id);
    },
    canAccess(notebookId) {
      const notebook = getRoot(self).library.getStoredNotebook(notebookId);
      return notebook !== null && self.canAccessNotebook(notebook);
    },
  }))
  .actions(self => {
    const {biometrics, clock, i18n, privacyScreen} = getEnv(self);
    let backgroundStart = null;
    let pendingAuthentication = null;

    // 'inactive' does not start the delay, because the biometric prompt itself causes that state.
    function handleAppState(appState) {
      if (appState === 'background') {
        backgroundStart ??= readClocks(clock);
        return;
      }
      if (backgroundStart && shouldRelock(backgroundStart, readClocks(clock))) {
        self.closeAllNotebooks();
      }
      if (appState === 'active') {
        backgroundStart = null;
      }
    }

    async function requirePasscode(explanation) {
      const {feedback} = getRoot(self);
      if ((await biometrics.getCapability()) !== 'none') {
        return true;
      }
      feedback.showAlert({
        title: i18n.t('lock.passcodeTitle'),
        message: explanation,
      });
      return false;
    }

    async function promptOwner() {
      if (!(await requirePasscode(i18n.t('lock.passcodeToOpen')))) {
        return false;
      }
      const result = await biometrics.authenticateUser({
        promptMessage: i18n.t('lock.prompt'),
        cancelLabel: i18n.t('common.cancel'),
        passcodeLabel: i18n.t('lock.usePasscode'),
      });
      if (!isAlive(self)) {
        return false;
      }
      if (result === 'failed') {
        getRoot(self).feedback.showToast(i18n.t('lock.failed'));
      }
      return result === 'success';
    }

    function saveLocked(notebookId, isLocked) {
      writeData(self, ({notebooks}) =>
        notebooks.setLocked(notebookId, isLocked),
      );
      self.closeNotebook(notebookId);
    }

    return {
      initializeStore() {
        const {device} = getRoot(self);
        addDisposer(
          self,
          reaction(() => device.app_state, handleAppState),
        );
        addDisposer(
          self,
          reaction(
            () => self.has_open_notebook,
            hasOpenNotebook => privacyScreen.setEnabled(hasOpenNotebook),
            {fireImmediately: true},
          ),
        );
      },

      // Always prompts. Concurrent callers share one prompt.
      authenticateOwner() {
        pendingAuthentication ??= promptOwner().finally(() => {
          pendingAuthentication = null;
        });
        return pendingAuthentication;
      },

      async requestAccess(notebookId) {
        if (self.canAccess(notebookId)) {
          return true;
        }
        const isGranted =
          self.isLocked(notebookId) && (await self.authenticateOwner());
        if (isGranted) {
          runInAction(() => self.open_notebook_ids.add(notebookId));
        }
        return isGranted;
      },

      // For changes that outlast a relock. A locked notebook prompts even while it is open.
      async authorizeChange(notebookId) {
        return !self.isLocked(notebookId) || self.authenticateOwner();
      },

      // Resolves to whether the lock was added.
      async addLock(notebookId) {
        const hasPasscode = await requirePasscode(
          i18n.t('lock.passcodeToLock'),
        );
        if (hasPasscode) {
          saveLocked(notebookId, true);
        }
        return hasPasscode;
      },

      // Resolves to whether the lock was removed.
      async removeLock(notebookId) {
        const isAuthorized = await self.authorizeChange(notebookId);
        if (isAuthorized) {
          saveLocked(notebookId, false);
        }
        return isAuthorized;
      },

      closeNotebook(notebookId) {
        self.open_notebook_ids.delete(notebookId);
      },

      closeAllNotebooks() {
        self.open_notebook_ids.clear();
      },
    };
  });
