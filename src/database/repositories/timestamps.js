import {decodePoints} from '../../ink/stroke_codec';
import {parseElementRow} from '../rows';

const INK_SAMPLE_INTERVAL_MS = 5000;

export function createTimestampRepository({database}) {
  return {
    listPageChips(pageId) {
      return database
        .getAllSync(
          `SELECT elements.id, page_id, pages.revision, x, y, w, h, payload,
             videos.title AS lecture_title
           FROM elements
           JOIN pages ON pages.id = elements.page_id
           LEFT JOIN videos ON videos.provider_video_id = elements.payload ->> 'videoId'
           WHERE elements.page_id = ? AND elements.kind = 'timestamp'
           ORDER BY elements.y`,
          [pageId],
        )
        .map(parseElementRow);
    },

    // Returns the chips that lead to the course's lectures, from any note that is not deleted, by
    // lecture and time. The caller checks access to each notebook_id.
    listCourseChips(courseId) {
      // CROSS JOIN fixes the join order, so that elements is scanned once. One JSON value is read
      // faster than a row for each chip.
      const {chips} = database.getFirstSync(
        `SELECT json_group_array(
           json_object(
             'id', elements.id, 'page_id', page_id, 'revision', pages.revision, 'y', y,
             'payload', json(payload), 'lecture_title', videos.title,
             'note_id', note_id, 'notebook_id', notebook_id
           ) ORDER BY course_videos.position, payload ->> 'seconds'
         ) AS chips
         FROM elements
         CROSS JOIN course_videos ON course_videos.course_id = ?
           AND course_videos.provider_video_id = payload ->> 'videoId'
         CROSS JOIN videos ON videos.provider_video_id = course_videos.provider_video_id
         CROSS JOIN pages ON pages.id = elements.page_id
         CROSS JOIN notes ON notes.id = pages.note_id
         CROSS JOIN notebooks ON notebooks.id = notes.notebook_id
         WHERE elements.kind = 'timestamp'
           AND notes.deleted_at IS NULL AND notebooks.deleted_at IS NULL`,
        [courseId],
      );
      return JSON.parse(chips);
    },

    // Returns {time_ms, page_id, y} for the page's first item in each five seconds of the video.
    listInkSamples(pageId, videoId) {
      // With min(), SQLite takes the other columns from the row that has the minimum.
      return database
        .getAllSync(
          `SELECT min(video_time_ms) AS time_ms, y,
             (SELECT points FROM strokes WHERE page_id = ? AND id = stroke_id) AS points
           FROM (
             SELECT video_time_ms, NULL AS y, id AS stroke_id FROM strokes WHERE page_id = ? AND video_id = ?
             UNION ALL
             SELECT video_time_ms, y, NULL FROM elements WHERE page_id = ? AND video_id = ?
           )
           GROUP BY video_time_ms / ${INK_SAMPLE_INTERVAL_MS}`,
          [pageId, pageId, videoId, pageId, videoId],
        )
        .map(({time_ms, y, points}) => ({
          time_ms,
          page_id: pageId,
          y: y ?? decodePoints(points)[1],
        }));
    },
  };
}
