// A subquery for the note that a lecture opens: the last changed one outside Recently Deleted.
export function selectLectureNoteId(videoIdExpression) {
  return `(
    SELECT notes.id FROM notes CROSS JOIN notebooks ON notebooks.id = notes.notebook_id
    WHERE notes.video_id = ${videoIdExpression}
      AND notes.deleted_at IS NULL AND notebooks.deleted_at IS NULL
    ORDER BY notes.updated_at DESC LIMIT 1
  )`;
}

export function createVideoRepository({database, clock}) {
  return {
    getVideo(videoId) {
      return database.getFirstSync(
        'SELECT * FROM videos WHERE provider_video_id = ?',
        [videoId],
      );
    },

    // Stores provider metadata and keeps the playback progress of a known video.
    saveVideo({provider_video_id, title, duration_sec}) {
      database.runSync(
        `INSERT INTO videos (provider_video_id, title, duration_sec, refreshed_at)
         VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET
           title = excluded.title,
           duration_sec = coalesce(excluded.duration_sec, duration_sec),
           refreshed_at = excluded.refreshed_at,
           available = 1`,
        [provider_video_id, title, duration_sec, clock.getWallTimeMs()],
      );
    },

    // Applies a link's start time unless the lecture has been watched.
    setFirstPosition(videoId, seconds) {
      database.runSync(
        'UPDATE videos SET position_sec = ? WHERE provider_video_id = ? AND watched_at IS NULL',
        [seconds, videoId],
      );
    },

    markUnavailable(videoId) {
      database.runSync(
        'UPDATE videos SET available = 0, refreshed_at = ? WHERE provider_video_id = ?',
        [clock.getWallTimeMs(), videoId],
      );
    },

    expireMetadata(videoId) {
      database.runSync(
        'UPDATE videos SET refreshed_at = 0 WHERE provider_video_id = ?',
        [videoId],
      );
    },

    listVideoIdsRefreshedBefore(timeMs) {
      return database
        .getAllSync(
          'SELECT provider_video_id FROM videos WHERE refreshed_at < ?',
          [timeMs],
        )
        .map(row => row.provider_video_id);
    },

    deleteUnreferencedVideos() {
      database.runSync(
        `DELETE FROM videos
         WHERE provider_video_id NOT IN (SELECT provider_video_id FROM course_videos)
           AND NOT EXISTS (SELECT 1 FROM notes WHERE video_id = provider_video_id)`,
        [],
      );
    },

    findLectureNoteId(videoId) {
      return database.getFirstSync(`SELECT ${selectLectureNoteId('?')} AS id`, [
        videoId,
      ]).id;
    },
  };
}
