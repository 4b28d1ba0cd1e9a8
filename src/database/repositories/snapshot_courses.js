import {insertRow, upsertRow} from '../rows';
import {runInUnsyncedTransaction} from '../transactions';
import {createCourseRepository} from './courses';

export function createSnapshotCourseRepository(context) {
  const {database} = context;
  const {getCourse, saveVideoOrder} = createCourseRepository(context);

  function selectRows(sql, ...params) {
    return database.getAllSync(sql, params);
  }

  function listVideoIds(courseId) {
    return selectRows(
      'SELECT provider_video_id FROM course_videos WHERE course_id = ? ORDER BY position',
      courseId,
    ).map(row => row.provider_video_id);
  }

  // A known video keeps its metadata and takes the further progress.
  function mergeVideo(video) {
    insertRow(
      database,
      'videos',
      video,
      `ON CONFLICT DO UPDATE SET
         position_sec = max(position_sec, excluded.position_sec),
         completed = max(completed, excluded.completed),
         watched_at = coalesce(watched_at, excluded.watched_at)`,
    );
  }

  function mergeDeletedCourse({id, imported_at}) {
    upsertRow(database, 'deleted_courses', {id, imported_at});
    database.runSync('DELETE FROM courses WHERE id = ? AND imported_at = ?', [
      id,
      imported_at,
    ]);
  }

  // A known course keeps its row and gains the videos that it lacks.
  function mergeCourse({video_ids, ...course}) {
    const [deletion] = selectRows(
      'SELECT id FROM deleted_courses WHERE id = ? AND imported_at = ?',
      course.id,
      course.imported_at,
    );
    if (deletion) {
      return;
    }
    if (!getCourse(course.id)) {
      insertRow(database, 'courses', course);
    }
    const videoIds = new Set([...listVideoIds(course.id), ...video_ids]);
    saveVideoOrder(course.id, [...videoIds]);
  }

  // An unfinished import stays on its device: a snapshot has the videos imported so far.
  function listCourses() {
    return selectRows('SELECT * FROM courses ORDER BY id')
      .map(course => ({
        ...course,
        import_state: 'done',
        video_ids: listVideoIds(course.id),
      }))
      .filter(course => course.video_ids.length > 0);
  }

  return {
    readCourseData() {
      return {
        videos: selectRows('SELECT * FROM videos ORDER BY provider_video_id'),
        courses: listCourses(),
        deleted_courses: selectRows(
          'SELECT * FROM deleted_courses ORDER BY id, imported_at',
        ),
      };
    },

    // tableName is a key of readCourseData's result.
    mergeCourseRow(tableName, row) {
      const mergeRow = {
        videos: mergeVideo,
        deleted_courses: mergeDeletedCourse,
        courses: mergeCourse,
      }[tableName];
      runInUnsyncedTransaction(database, () => mergeRow(row));
    },
  };
}
