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
  };
}
