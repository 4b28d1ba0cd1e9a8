import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {
  deleteRecoveryCopy,
  listRecoveryCopyIds,
  readRecoveryCopy,
} from '../database/recovery_copies';
import {AppError} from '../utils/app_error';
import {Editor} from './models/Editor';
import {NoteStorage} from './models/NoteStorage';

// The open note, and what outlives it: the clipboard and unsaved changes.
export const WorkspaceStore = types
  .model('WorkspaceStore', {note_storages: types.map(NoteStorage)})
  .volatile(() => ({
    // A tree of its own, so that a view that unmounts after closeNote can still commit its input.
    editor: null,
    clipboard: null,
  }))
  .views(self => ({
    // Empty while the notebook that the items came from is locked.
    get clipboard_items() {
      const {clipboard} = self;
      return clipboard && getRoot(self).lock.canAccess(clipboard.notebook_id)
        ? clipboard.items
        : [];
    },
  }))
  .actions(self => {
    const {repositories, files, i18n} = getEnv(self);

    // Resolves to false if the note has been purged.
    async function restoreRecoveryCopy(noteId) {
      if (!repositories.notes.getNote(noteId)) {
        await deleteRecoveryCopy(files, noteId);
        return false;
      }
      const changes = await readRecoveryCopy(files, noteId);
      self.openStorage(noteId).restoreChanges(changes);
      return true;
    }

    // An unreadable copy is logged, and prevents neither the launch nor the other copies.
    async function restoreRecoveryCopies() {
      const noteIds = await listRecoveryCopyIds(files);
      const results = await Promise.all(
        noteIds.map(noteId => restoreRecoveryCopy(noteId).catch(console.error)),
      );
      if (results.includes(true)) {
        getRoot(self).feedback.showAlert({
          title: i18n.t('saving.restoredTitle'),
          message: i18n.t('saving.restoredMessage'),
        });
      }
    }

    function reloadNoteDetails() {
      const {editor} = self;
      const note = editor && repositories.notes.getNote(editor.note_id);
      if (note) {
        editor.setNoteDetails(note);
      }
    }

    return {
      initializeStore() {
        const root = getRoot(self);
        addDisposer(
          self,
          reaction(() => root.data_revision, reloadNoteDetails),
        );
        // The system may end a background app, and a returning user may have freed storage.
        addDisposer(
          self,
          reaction(() => root.device.app_state, self.flushAllChanges),
        );
        return restoreRecoveryCopies();
      },

      // Resolves to whether every edit would survive the end of the process.
      async flushAllChanges() {
        const storages = [...self.note_storages.values()];
        await Promise.all(storages.map(storage => storage.flushChanges()));
        return storages.every(
          storage => isAlive(storage) && storage.save_state !== 'failed',
        );
      },

      openStorage(noteId) {
        return (
          self.note_storages.get(noteId) ??
          self.note_storages.put({note_id: noteId})
        );
      },

      // Returns the Editor. Throws note_unavailable for a deleted note or a locked notebook. The
      // note that is already open keeps its editor and its history.
      openNote({noteId, pageId, pageY}) {
        const root = getRoot(self);
        const note = repositories.notes.getNote(noteId);
        if (
          !note ||
          note.deleted_at ||
          !root.lock.canAccess(note.notebook_id)
        ) {
          throw new AppError(
            'note_unavailable',
            `noteId ${noteId} is deleted or in a locked notebook`,
          );
        }
        if (self.editor?.note_id !== noteId) {
          self.closeNote();
          const storage = self.openStorage(noteId);
          storage.flushChanges();
          const default_background =
            storage.changes.defaultBackground ?? note.default_background;
          self.editor = Editor.create(
            {note_id: noteId, default_background},
            {...getEnv(self), root, storage},
          );
          self.editor.setNoteDetails(note);
          self.editor.scrollToPage(pageId ?? note.last_page_id, pageY);
        } else if (pageId) {
          self.editor.scrollToPage(pageId, pageY);
        }
        return self.editor;
      },

      closeNote() {
        if (self.editor) {
          self.editor.endElementEditing();
          self.editor.flushChanges();
          self.editor = null;
          getRoot(self).notifyDataChanged();
        }
      },

      // Resolves to whether the note may close. Asks first if some changes are only in memory.
      async confirmLeaving() {
        const {editor} = self;
        await editor?.flushChanges();
        if (editor?.save_state !== 'failed') {
          return true;
        }
        return getRoot(self).feedback.requestConfirmation({
          title: i18n.t('saving.leaveTitle'),
          message: i18n.t('saving.failed'),
          confirmLabel: i18n.t('saving.leave'),
          cancelLabel: i18n.t('common.keepEditing'),
          isDestructive: true,
        });
      },

      setClipboard(items, notebookId) {
        self.clipboard = {items, notebook_id: notebookId};
      },
    };
  });
