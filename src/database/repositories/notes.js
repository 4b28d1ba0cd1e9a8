import {runInTransaction} from '../transactions';
import {createVersionedTable} from '../versioned_table';

export function createNoteRepository(context, pages) {
  const {database, clock, createUuid} = context;
  const table = createVersionedTable(context, 'notes');

  return {
    // Creates the note with its first page and returns the note's id.
    createNote({notebook_id, title, video_id = null, default_background}) {
      const id = createUuid();
      const nowMs = clock.getWallTimeMs();
      runInTransaction(database, () => {
        table.insertRow({
          id,
          notebook_id,
          video_id,
          title,
          default_background,
          created_at: nowMs,
          updated_at: nowMs,
        });
        pages.insertPage({
          id: createUuid(),
          note_id: id,
          position: 0,
          background: default_background,
        });
      });
      return id;
    },

    getNote(noteId) {
      return database.getFirstSync('SELECT * FROM notes WHERE id = ?', [
        noteId,
      ]);
    },

    // Belongs in the same transaction as every change to the note's pages or items.
    markNoteChanged(noteId) {
      table.updateRow(noteId, {updated_at: clock.getWallTimeMs()});
    },

    // Reading a note is not an edit, so this leaves the version vector unchanged.
    saveReadingPosition(noteId, pageId) {
      database.runSync(
        'UPDATE notes SET last_page_id = ?, opened_at = ? WHERE id = ?',
        [pageId, clock.getWallTimeMs(), noteId],
      );
    },
  };
}
