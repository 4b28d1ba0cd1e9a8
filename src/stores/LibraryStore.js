import {getEnv, getRoot, types} from 'mobx-state-tree';
import {listRecoveryCopyIds} from '../database/recovery_copies';
import {AppError} from '../utils/app_error';
import {getImagePath, IMAGE_DIRECTORY} from '../utils/image_paths';
import {parseName} from '../utils/names';
import {FolderTree} from './models/FolderTree';
import {LibrarySearch} from './models/LibrarySearch';
import {RecentlyDeleted} from './models/RecentlyDeleted';
import {persistStore} from './persistence';
import {readData, writeData} from './repository_access';

export const MAX_NOTEBOOK_TITLE_LENGTH = 80;
const MAX_NOTE_TITLE_LENGTH = 200;

// The keys of the palette's COVER_COLORS, in the order that new notebooks get them.
export const COVER_COLOR_NAMES = [
  'indigo',
  'crimson',
  'teal',
  'ochre',
  'plum',
  'forest',
  'ocean',
  'slate',
];

// Notebooks and notes are plain database records, read on demand, so launch cost does not depend on
// the number of notes.
export const LibraryStore = types
  .model('LibraryStore', {
    folder_tree: types.optional(FolderTree, {}),
    recently_deleted: types.optional(RecentlyDeleted, {}),
    search: types.optional(LibrarySearch, {}),
  })
  .views(self => ({
    get notebooks() {
      return readData(self, ({notebooks}) => notebooks.listNotebooks());
    },
    listNotebooks(folderId) {
      return self.notebooks.filter(({folder_id}) => folder_id === folderId);
    },
    // Includes Recently Deleted. Returns null for an unknown notebookId.
    getStoredNotebook(notebookId) {
      return readData(self, ({notebooks}) => notebooks.getNotebook(notebookId));
    },
    // Returns undefined if the notebook is unknown or in Recently Deleted.
    getNotebook(notebookId) {
      const notebook = self.getStoredNotebook(notebookId);
      return notebook?.deleted_at === null ? notebook : undefined;
    },
    // Returns undefined if the note or its notebook is unknown or in Recently Deleted.
    getNote(noteId) {
      const note = readData(self, ({notes}) => notes.getNote(noteId));
      return note?.deleted_at === null && self.getNotebook(note.notebook_id)
        ? note
        : undefined;
    },
    getFirstPage(noteId) {
      return readData(self, ({notes}) => notes.getFirstPage(noteId));
    },
    countNotes(notebookId) {
      return readData(self, ({notes}) => notes.countNotes(notebookId));
    },
    listNotes(notebookId) {
      return getRoot(self).lock.canAccess(notebookId)
        ? readData(self, ({notes}) => notes.listNotes(notebookId))
        : [];
    },
  }))
  .actions(self => {
    function assertNotebookExists(notebookId) {
      if (!self.getNotebook(notebookId)) {
        throw new AppError(
          'notebook_not_found',
          `notebookId ${notebookId} is unknown or deleted`,
        );
      }
    }

    function getLeastUsedCoverColor() {
      const {notebooks} = self;
      const useCounts = COVER_COLOR_NAMES.map(
        name =>
          notebooks.filter(({cover_color}) => cover_color === name).length,
      );
      return COVER_COLOR_NAMES[useCounts.indexOf(Math.min(...useCounts))];
    }

    function updateNotebook(notebookId, changes) {
      writeData(self, ({notebooks}) =>
        notebooks.updateNotebook(notebookId, changes),
      );
    }

    function updateNote(noteId, changes) {
      writeData(self, ({notes}) => notes.updateNote(noteId, changes));
    }

    // Runs only during launch, before a clipboard, an undo history, an insert or a restore can
    // depend on a file that the database does not reference. A recovery copy can, so it waits for
    // a launch without one.
    async function deleteUnreferencedImages() {
      const {files, repositories} = getEnv(self);
      if ((await listRecoveryCopyIds(files)).length > 0) {
        return;
      }
      const fileNames = repositories.deletedItems.filterUnreferencedImages(
        await files.listFiles(IMAGE_DIRECTORY),
      );
      await Promise.all(
        fileNames.map(name => files.deletePath(getImagePath(name))),
      );
    }

    async function freeStorage() {
      self.recently_deleted.purgeExpiredItems();
      await deleteUnreferencedImages();
    }

    return {
      async initializeStore() {
        await Promise.all([
          persistStore(self.folder_tree, 'folder_tree'),
          persistStore(self.recently_deleted, 'recently_deleted'),
        ]);
        // A failure must not prevent the launch; the next launch tries again.
        await freeStorage().catch(console.error);
      },

      // Returns the new notebook's id.
      createNotebook({title, folderId = null}) {
        return writeData(self, ({notebooks}) =>
          notebooks.createNotebook({
            title: parseName(title, MAX_NOTEBOOK_TITLE_LENGTH),
            folder_id: folderId,
            cover_color: getLeastUsedCoverColor(),
          }),
        );
      },

      renameNotebook(notebookId, title) {
        updateNotebook(notebookId, {
          title: parseName(title, MAX_NOTEBOOK_TITLE_LENGTH),
        });
      },

      setCoverColor(notebookId, colorName) {
        updateNotebook(notebookId, {cover_color: colorName});
      },

      moveNotebook(notebookId, folderId) {
        updateNotebook(notebookId, {folder_id: folderId});
      },

      // Resolves to whether the notebook went to Recently Deleted.
      async deleteNotebook(notebookId) {
        const {lock} = getRoot(self);
        const isAuthorized = await lock.authorizeChange(notebookId);
        if (isAuthorized) {
          self.recently_deleted.addItem({kind: 'notebook', id: notebookId});
          lock.closeNotebook(notebookId);
        }
        return isAuthorized;
      },

      // Returns the new note's id.
      createNote({
        notebookId,
        title = getEnv(self).i18n.t('library.untitledNote'),
        videoId = null,
      }) {
        assertNotebookExists(notebookId);
        return writeData(self, ({notes}) =>
          notes.createNote({
            notebook_id: notebookId,
            title: parseName(title, MAX_NOTE_TITLE_LENGTH),
            video_id: videoId,
            default_background: getRoot(self).settings.default_background,
          }),
        );
      },

      renameNote(noteId, title) {
        updateNote(noteId, {title: parseName(title, MAX_NOTE_TITLE_LENGTH)});
      },

      linkLecture(noteId, videoId) {
        updateNote(noteId, {video_id: videoId});
      },

      // Resolves to whether the note moved.
      async moveNote(noteId, notebookId) {
        const sourceId = self.getNote(noteId).notebook_id;
        if (
          sourceId === notebookId ||
          !(await getRoot(self).lock.authorizeChange(sourceId))
        ) {
          return false;
        }
        assertNotebookExists(notebookId);
        updateNote(noteId, {notebook_id: notebookId});
        return true;
      },

      deleteNote(noteId) {
        self.recently_deleted.addItem({kind: 'note', id: noteId});
      },
    };
  });
