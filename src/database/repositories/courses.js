import {selectLectureNoteId} from './videos';

const WATCHED_FRACTION = `CASE WHEN completed THEN 1.0 WHEN watched_at IS NULL THEN 0.0
  ELSE coalesce(min(1.0, 1.0 * position_sec / duration_sec), 0.0) END`;

export function createCourseRepository({database, clock}) {
  return {
    // Newest first, each with the totals that its card shows.
    listCourses() {
      return database.getAllSync(
        `SELECT courses.*, pending_imports.error_code,
           count(provider_video_id) AS video_count,
           total(completed) AS completed_count,
           total(duration_sec) AS duration_sec,
           coalesce(avg(${WATCHED_FRACTION}), 0) AS watched_fraction,
           max(provider_video_id) FILTER (WHERE position = 0) AS first_video_id
         FROM courses
         LEFT JOIN pending_imports ON pending_imports.id = courses.id
         LEFT JOIN course_videos ON course_id = courses.id
         LEFT JOIN videos USING (provider_video_id)
         GROUP BY courses.id
         ORDER BY imported_at DESC, courses.id`,
        [],
      );
    },

    // Omits a course whose first import has not finished.
    listCoursesRefreshedBefore(timeMs) {
      return database.getAllSync(
        `SELECT * FROM courses
         WHERE refreshed_at < ?
           AND (import_state = 'done' OR id IN (SELECT course_id FROM course_videos))`,
        [timeMs],
      );
    },

    getCourse(courseId) {
      return database.getFirstSync('SELECT * FROM courses WHERE id = ?', [
        courseId,
      ]);
    },

    // Prefers a playlist to the video's own one-lecture course.
    findCourseOfVideo(videoId) {
      return database.getFirstSync(
        `SELECT courses.* FROM course_videos JOIN courses ON courses.id = course_id
         WHERE provider_video_id = ?
         ORDER BY source_kind = 'playlist' DESC, imported_at DESC LIMIT 1`,
        [videoId],
      );
    },

    listLectures(courseId) {
      return database.getAllSync(
        `SELECT videos.*, ${WATCHED_FRACTION} AS watched_fraction,
           ${selectLectureNoteId('videos.provider_video_id')} AS note_id
         FROM course_videos JOIN videos USING (provider_video_id)
         WHERE course_id = ? ORDER BY position`,
        [courseId],
      );
    },

    // Adds the course, or queues a known one again and keeps its title and videos.
    queueCourse({id, source_kind, source_id, title}) {
      const nowMs = clock.getWallTimeMs();
      database.runSync(
        `INSERT INTO courses (id, source_kind, source_id, title, import_state, imported_at, refreshed_at)
         VALUES (?, ?, ?, ?, 'queued', ?, ?)
         ON CONFLICT DO UPDATE SET import_state = 'queued' WHERE import_state != 'importing'`,
        [id, source_kind, source_id, title, nowMs, nowMs],
      );
    },

    setImportState(courseId, importState) {
      database.runSync('UPDATE courses SET import_state = ? WHERE id = ?', [
        importState,
        courseId,
      ]);
    },

    requeueInterruptedImports() {
      database.runSync(
        "UPDATE courses SET import_state = 'queued' WHERE import_state = 'importing'",
        [],
      );
    },

    setNotebook(courseId, notebookId) {
      database.runSync('UPDATE courses SET notebook_id = ? WHERE id = ?', [
        notebookId,
        courseId,
      ]);
    },

    markRefreshed(courseId, title) {
      database.runSync(
        'UPDATE courses SET title = ?, refreshed_at = ? WHERE id = ?',
        [title, clock.getWallTimeMs(), courseId],
      );
    },

    saveVideoOrder(courseId, videoIds) {
      database.runSync(
        `INSERT OR REPLACE INTO course_videos (course_id, provider_video_id, position)
         SELECT ?, value, key FROM json_each(?)`,
        [courseId, JSON.stringify(videoIds)],
      );
    },

    deleteCourse(courseId) {
      database.runSync('DELETE FROM courses WHERE id = ?', [courseId]);
    },
  };
}
