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

    // Last modified first, each with its lecture's title, duration and course.
    listNotes(notebookId) {
      return database.getAllSync(
        `SELECT notes.id, notes.notebook_id, notes.video_id, notes.title, notes.updated_at,
           videos.title AS video_title, videos.duration_sec,
           (SELECT courses.title FROM course_videos JOIN courses ON courses.id = course_id
            WHERE provider_video_id = notes.video_id
            ORDER BY source_kind = 'playlist' DESC, imported_at DESC) AS course_title
         FROM notes
         LEFT JOIN videos ON videos.provider_video_id = notes.video_id
         WHERE notes.notebook_id = ? AND notes.deleted_at IS NULL
         ORDER BY notes.updated_at DESC, notes.rowid DESC`,
        [notebookId],
      );
    },

    getFirstPage(noteId) {
      return database.getFirstSync(
        'SELECT id, revision FROM pages WHERE note_id = ? ORDER BY position LIMIT 1',
        [noteId],
      );
    },

    countNotes(notebookId) {
      return database.getFirstSync(
        'SELECT count(*) AS note_count FROM notes WHERE notebook_id = ? AND deleted_at IS NULL',
        [notebookId],
      ).note_count;
    },

    updateNote: table.updateRow,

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
