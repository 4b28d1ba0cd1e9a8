import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';
import {createPdfFileName} from '../export/file_name';
import {selectPages} from '../export/page_range';
import {AppError} from '../utils/app_error';

const EXPORT_DIRECTORY = 'cache/pdf_export';
// Android reports a share as finished before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 10 * 60 * 1000;

export const ExportStore = types
  .model('ExportStore', {})
  .views(self => ({
    // An open note's pages come from the editor, so that edits that failed to save are exported too.
    listPages(noteId) {
      const {editor} = getRoot(self).workspace;
      return editor?.note_id === noteId
        ? [...editor.pages]
        : getEnv(self).repositories.pages.listPages(noteId);
    },
  }))
  .actions(self => {
    const {crypto, files, fonts, i18n, repositories, shareOut} = getEnv(self);
    const deletionTimers = new Set();
    let launchCleanup;

    function deleteDirectory(directory) {
      return files.deletePath(directory).catch(console.error);
    }

    async function deleteDirectoryOnError(directory, runTask) {
      try {
        await runTask();
      } catch (error) {
        await deleteDirectory(directory);
        throw error;
      }
    }

    function scheduleDeletion(directory) {
      const timer = setTimeout(() => {
        deletionTimers.delete(timer);
        deleteDirectory(directory);
      }, SHARED_FILE_LIFETIME_MS);
      deletionTimers.add(timer);
    }

    function readItems(page) {
      return page.is_loaded
        ? page.items
        : repositories.items.listItems(page.id);
    }

    function getAccessibleNote(noteId) {
      const note = repositories.notes.getNote(noteId);
      if (!note || !getRoot(self).lock.canAccess(note.notebook_id)) {
        throw new AppError(
          'export_unavailable',
          `noteId ${noteId} is deleted or in a locked notebook`,
        );
      }
      return note;
    }

    // A page that a restore removed before it was read would be blank in the PDF.
    function assertPagesExist(noteId, pages) {
      const currentIds = new Set(self.listPages(noteId).map(page => page.id));
      if (!pages.every(page => currentIds.has(page.id))) {
        throw new AppError(
          'export_pages_changed',
          `Pages of noteId ${noteId} were removed during the export`,
        );
      }
    }

    return {
      initializeStore() {
        launchCleanup = deleteDirectory(EXPORT_DIRECTORY);
        addDisposer(self, () =>
          deletionTimers.forEach(timer => clearTimeout(timer)),
        );
      },

      // range is two page numbers, or undefined for all pages. onProgress takes a fraction.
      // Resolves to {noteId, directory, path, fileName, missingImageCount}. The file lasts until
      // deletePdfFile or the next launch.
      async createPdfFile({noteId, range, onProgress, signal}) {
        const {title} = getAccessibleNote(noteId);
        const pages = selectPages(self.listPages(noteId), range);
        // Evaluating pdf-lib's modules at launch would delay the first screen.
        const {throwIfCancelled, writePdf} = require('../export/pdf_writer');
        const {bytes, missingImageCount} = await writePdf(
          {files, fonts},
          {
            title,
            language: i18n.language,
            pages,
            readItems,
            onProgress,
            signal,
          },
        );
        const directory = `${EXPORT_DIRECTORY}/${crypto.createUuid()}`;
        const fileName = createPdfFileName(title);
        const path = `${directory}/${fileName}`;
        await launchCleanup;
        await deleteDirectoryOnError(directory, async () => {
          await files.writeBytes(path, bytes).catch(error => {
            throw new AppError('export_write_failed', error.message);
          });
          throwIfCancelled(signal);
          // The notebook may have relocked in the meantime.
          getAccessibleNote(noteId);
          assertPagesExist(noteId, pages);
        });
        return {noteId, directory, path, fileName, missingImageCount};
      },

      // Opens the system share sheet, and deletes the file some time after it closes.
      async sharePdfFile({noteId, directory, path}) {
        await deleteDirectoryOnError(directory, () =>
          getAccessibleNote(noteId),
        );
        try {
          await shareOut.shareFile({path, mimeType: 'application/pdf'});
        } finally {
          scheduleDeletion(directory);
        }
      },

      deletePdfFile({directory}) {
        return deleteDirectory(directory);
      },
    };
  });
