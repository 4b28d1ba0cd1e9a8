import {observable} from 'mobx';
import {getEnv, isAlive, types} from 'mobx-state-tree';
import {NoteChanges} from '../../database/note_changes';
import {
  deleteRecoveryCopy,
  writeRecoveryCopy,
} from '../../database/recovery_copies';

const RETRY_DELAYS_MS = [200, 500, 1000];

// retrying: a save failed and a retry is scheduled. recovery_copy: the retries failed, and a file
// holds the changes. failed: the file failed too, so the changes are only in memory.
const SAVE_STATES = ['saved', 'retrying', 'recovery_copy', 'failed'];

// Reads and writes one note's pages. It outlives the editor and its reads include unsaved changes,
// so those survive unloading a page and closing the note.
export const NoteStorage = types
  .model('NoteStorage', {
    note_id: types.identifier,
    save_state: types.optional(types.enumeration(SAVE_STATES), 'saved'),
    save_count: 0,
  })
  .volatile(self => ({
    changes: new NoteChanges(self.note_id),
    // The revisions that saves have written since readPages, by page id.
    saved_revisions: observable.map(),
    has_recovery_file: false,
    file_operation: Promise.resolve(),
    retry_timer: null,
  }))
  .views(self => ({
    readItems(pageId) {
      const storedItems = getEnv(self).repositories.items.listItems(pageId);
      return self.changes.applyToItems(pageId, storedItems);
    },
    readElements(pageId) {
      const elements = getEnv(self).repositories.items.listElements(pageId);
      return self.changes
        .applyToItems(pageId, elements)
        .filter(item => item.kind !== 'stroke');
    },
    // Like the item repository's createBatchReader, with the result of readItems.
    createBatchReader(pageId, onBatch) {
      const {items} = getEnv(self).repositories;
      const readBatch = items.createBatchReader(pageId, onBatch);
      return () => {
        const storedItems = readBatch();
        return storedItems && self.changes.applyToItems(pageId, storedItems);
      };
    },
  }))
  .actions(self => {
    const {repositories, files} = getEnv(self);

    function readSavedRevisions(changes) {
      const pages = changes.pages
        ? repositories.pages.listPageSummaries(self.note_id)
        : changes.listEditedPageIds().map(repositories.pages.getPage);
      pages.forEach(page => self.saved_revisions.set(page.id, page.revision));
    }

    // Returns whether the database accepted the changes.
    function writeChanges() {
      try {
        self.changes.writeToDatabase(repositories);
        readSavedRevisions(self.changes);
      } catch {
        return false;
      }
      clearTimeout(self.retry_timer);
      self.changes = new NoteChanges(self.note_id);
      self.save_state = 'saved';
      self.save_count += 1;
      if (self.has_recovery_file) {
        queueRecoveryDeletion();
      }
      return true;
    }

    // File operations run in order, so an older copy never replaces a newer one.
    function queueFileOperation(operation) {
      self.file_operation = self.file_operation.then(
        () => isAlive(self) && operation(),
      );
    }

    function queueRecoveryWrite() {
      const {changes} = self;
      self.has_recovery_file = true;
      queueFileOperation(async () => {
        const saveState = await writeRecoveryCopy(files, changes).then(
          () => 'recovery_copy',
          () => 'failed',
        );
        if (isAlive(self) && self.changes === changes) {
          self.setSaveState(saveState);
        }
      });
    }

    function queueRecoveryDeletion() {
      self.has_recovery_file = false;
      queueFileOperation(() =>
        deleteRecoveryCopy(files, self.note_id).catch(console.error),
      );
    }

    function scheduleRetry(retryIndex) {
      self.retry_timer = setTimeout(
        () => self.retrySave(retryIndex),
        RETRY_DELAYS_MS[retryIndex],
      );
    }

    function saveChanges() {
      if (writeChanges()) {
        return;
      }
      if (self.has_recovery_file) {
        queueRecoveryWrite();
      } else if (self.save_state === 'saved') {
        self.save_state = 'retrying';
        scheduleRetry(0);
      }
    }

    return {
      // Returns [{id, background, revision}]. A page that was never saved has no revision.
      readPages() {
        const storedPages = repositories.pages.listPageSummaries(self.note_id);
        self.saved_revisions.clear();
        if (self.changes.pages) {
          readSavedRevisions(self.changes);
        }
        return self.changes.pages ?? storedPages;
      },

      // Takes pageEdits, [{pageId, edit}], for items, recordPageList's properties for pages, or both.
      saveChange({pageEdits = [], ...pageList}) {
        if (pageList.pages) {
          self.changes.recordPageList(pageList);
        }
        for (const {pageId, edit} of pageEdits) {
          self.changes.recordItems(pageId, edit);
        }
        saveChanges();
      },

      retrySave(retryIndex) {
        if (writeChanges()) {
          return;
        }
        if (retryIndex + 1 < RETRY_DELAYS_MS.length) {
          scheduleRetry(retryIndex + 1);
        } else {
          queueRecoveryWrite();
        }
      },

      // Saves at once, to the recovery copy if need be. Resolves when save_state has the result.
      flushChanges() {
        if (!self.changes.isEmpty() && !writeChanges()) {
          queueRecoveryWrite();
        }
        return self.file_operation;
      },

      // A copy that outlived its deletion can edit a page that is gone, which would fail every save.
      restoreChanges(changes) {
        changes.retainPageEdits(
          changes.pages ?? repositories.pages.listPageSummaries(self.note_id),
        );
        self.changes = changes;
        self.has_recovery_file = true;
        self.save_state = 'recovery_copy';
        writeChanges();
      },

      setSaveState(saveState) {
        self.save_state = saveState;
      },

      beforeDestroy() {
        clearTimeout(self.retry_timer);
      },
    };
  });
