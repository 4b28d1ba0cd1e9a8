import {getEnv, getRoot, types} from 'mobx-state-tree';
import {readData, writeData} from '../repository_access';

const RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

// An item's age counts from when this device first saw it deleted. It is measured with the monotonic
// clock, so a wrong date here or on another device cannot purge it early.
export const RecentlyDeleted = types
  .model('RecentlyDeleted', {
    // By item id, as of the monotonic time measured_at_ms.
    measured_ages_ms: types.map(types.number),
    measured_at_ms: 0,
  })
  .views(self => ({
    get all_items() {
      return readData(self, ({deletedItems}) =>
        deletedItems.listDeletedItems(),
      );
    },
    // A locked notebook's own title is not secret: its cover shows it too.
    get visible_items() {
      const {lock} = getRoot(self);
      return self.all_items.filter(
        item => item.kind === 'notebook' || lock.canAccess(item.notebook_id),
      );
    },
    // The locked notebooks that have deleted notes missing from visible_items.
    get closed_notebooks() {
      const {library, lock} = getRoot(self);
      const notebookIds = self.all_items
        .filter(item => item.kind === 'note')
        .map(item => item.notebook_id);
      return [...new Set(notebookIds)]
        .map(library.getStoredNotebook)
        .filter(notebook => !lock.canAccessNotebook(notebook));
    },
    getRemainingDays(item) {
      const ageMs = self.measured_ages_ms.get(item.id) ?? 0;
      return RETENTION_DAYS - Math.floor(ageMs / DAY_MS);
    },
  }))
  .actions(self => {
    // Also drops the ages of items that are no longer deleted.
    function measureAges() {
      const nowMs = getEnv(self).clock.getMonotonicTimeMs();
      // The monotonic clock restarts at zero with the device, so this is a lower bound.
      const elapsedMs =
        nowMs >= self.measured_at_ms ? nowMs - self.measured_at_ms : 0;
      self.measured_at_ms = nowMs;
      const agesMs = self.measured_ages_ms;
      agesMs.replace(
        self.all_items.map(({id}) => [
          id,
          agesMs.has(id) ? agesMs.get(id) + elapsedMs : 0,
        ]),
      );
    }

    return {
      // item is {kind, id}.
      addItem(item) {
        measureAges();
        writeData(self, ({deletedItems}) => deletedItems.markDeleted(item));
        self.measured_ages_ms.set(item.id, 0);
      },

      // item is {kind, id}. Restoring a note also restores its notebook, if that is deleted.
      restoreItem(item) {
        writeData(self, ({deletedItems, notes}) => {
          deletedItems.markRestored(item);
          const notebookId =
            item.kind === 'note' ? notes.getNote(item.id)?.notebook_id : null;
          if (notebookId && !getRoot(self).library.getNotebook(notebookId)) {
            deletedItems.markRestored({kind: 'notebook', id: notebookId});
          }
        });
        measureAges();
      },

      // items are entries of all_items. Resolves to whether they were purged.
      async purgeItems(items) {
        const {lock} = getRoot(self);
        const hasLockedItem = items.some(item =>
          lock.isLocked(item.notebook_id),
        );
        if (hasLockedItem && !(await lock.authenticateOwner())) {
          return false;
        }
        // Undo or a backup may have restored an item while the user was confirming.
        const itemIds = new Set(items.map(({id}) => id));
        const remainingItems = self.all_items.filter(({id}) => itemIds.has(id));
        writeData(self, ({deletedItems}) =>
          deletedItems.purgeItems(remainingItems),
        );
        return true;
      },

      purgeExpiredItems() {
        measureAges();
        const expiredItems = self.all_items.filter(
          item => self.getRemainingDays(item) <= 0,
        );
        if (expiredItems.length > 0) {
          writeData(self, ({deletedItems}) =>
            deletedItems.purgeItems(expiredItems),
          );
        }
      },
    };
  });
