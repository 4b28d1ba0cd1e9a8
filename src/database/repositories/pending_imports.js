// A row in state 'received' is a shared link that awaits the user's answer, and its id is its URL.
// A row in state 'confirmed' is an unfinished import, and its id is the course's id.
export function createPendingImportRepository({database, clock}) {
  return {
    saveReceivedUrl(url) {
      database.runSync(
        `INSERT OR IGNORE INTO pending_imports (id, url, state, created_at)
         VALUES (?, ?, 'received', ?)`,
        [url, url, clock.getWallTimeMs()],
      );
    },

    listReceivedUrls() {
      return database
        .getAllSync(
          "SELECT url FROM pending_imports WHERE state = 'received' ORDER BY rowid",
          [],
        )
        .map(row => row.url);
    },

    deleteReceivedUrl(url) {
      database.runSync(
        "DELETE FROM pending_imports WHERE id = ? AND state = 'received'",
        [url],
      );
    },

    // Attempts start at 0. The course's row holds the target notebook.
    saveImport(id, url) {
      database.runSync(
        `INSERT OR REPLACE INTO pending_imports (id, url, state, created_at)
         VALUES (?, ?, 'confirmed', ?)`,
        [id, url, clock.getWallTimeMs()],
      );
    },

    getImport(id) {
      return database.getFirstSync(
        'SELECT * FROM pending_imports WHERE id = ?',
        [id],
      );
    },

    // Includes an import that a failed write left in state 'importing'.
    listUnfinishedIds() {
      return database
        .getAllSync(
          `SELECT id FROM pending_imports JOIN courses USING (id)
           WHERE import_state IN ('queued', 'importing') ORDER BY created_at`,
          [],
        )
        .map(row => row.id);
    },

    recordFailure(id, attempts, errorCode) {
      database.runSync(
        'UPDATE pending_imports SET attempts = ?, error_code = ? WHERE id = ?',
        [attempts, errorCode, id],
      );
    },

    deleteImport(id) {
      database.runSync('DELETE FROM pending_imports WHERE id = ?', [id]);
    },
  };
}
