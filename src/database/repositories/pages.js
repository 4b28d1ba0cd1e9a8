export function createPageRepository({database}) {
  return {
    listPages(noteId) {
      return database.getAllSync(
        'SELECT * FROM pages WHERE note_id = ? ORDER BY position',
        [noteId],
      );
    },

    getPage(pageId) {
      return database.getFirstSync('SELECT * FROM pages WHERE id = ?', [
        pageId,
      ]);
    },

    insertPage({id, note_id, position, background}) {
      database.runSync(
        'INSERT INTO pages (id, note_id, position, background) VALUES (?, ?, ?, ?)',
        [id, note_id, position, background],
      );
    },

    renewRevision(pageId) {
      database.runSync(
        'UPDATE pages SET revision = hex(randomblob(8)) WHERE id = ?',
        [pageId],
      );
    },
  };
}
