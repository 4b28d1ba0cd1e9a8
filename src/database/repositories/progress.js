export function createProgressRepository({database, clock}) {
  return {
    // A lecture stays completed when it is watched again.
    saveProgress({video_id, position_sec, duration_sec, completed}) {
      database.runSync(
        `UPDATE videos
         SET position_sec = ?, duration_sec = coalesce(?, duration_sec),
           completed = max(completed, ?), watched_at = ?
         WHERE provider_video_id = ?`,
        [
          position_sec,
          duration_sec,
          Number(completed),
          clock.getWallTimeMs(),
          video_id,
        ],
      );
    },

    // Returns the lecture note that was opened last among the notebooks that pass
    // canAccess(notebookId), or null.
    findLastLecture(canAccess) {
      const deniedIds = database
        .getAllSync('SELECT id FROM notebooks WHERE locked', [])
        .map(notebook => notebook.id)
        .filter(notebookId => !canAccess(notebookId));
      return database.getFirstSync(
        `SELECT notes.id AS note_id, notes.video_id,
           videos.title, videos.position_sec, videos.duration_sec, videos.completed
         FROM notes
         CROSS JOIN notebooks ON notebooks.id = notes.notebook_id
         CROSS JOIN videos ON videos.provider_video_id = notes.video_id
         WHERE notes.opened_at IS NOT NULL
           AND notes.deleted_at IS NULL AND notebooks.deleted_at IS NULL
           AND notebooks.id NOT IN (SELECT value FROM json_each(?))
         ORDER BY notes.opened_at DESC
         LIMIT 1`,
        [JSON.stringify(deniedIds)],
      );
    },
  };
}
