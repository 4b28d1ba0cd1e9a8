import {decodePoints} from '../../ink/stroke_codec';
import {parseElementRow} from '../rows';

const INK_SAMPLE_INTERVAL_MS = 5000;
const CHIP_COLUMNS = `elements.id, elements.page_id, pages.revision,
  elements.x, elements.y, elements.w, elements.h, elements.payload`;

export function createTimestampRepository({database}) {
  return {
    listPageChips(pageId) {
      return database
        .getAllSync(
          `SELECT ${CHIP_COLUMNS}, videos.title AS lecture_title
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
      // CROSS JOIN fixes the join order, so that elements is scanned once.
      return database
        .getAllSync(
          `SELECT ${CHIP_COLUMNS}, videos.title AS lecture_title, pages.note_id, notes.notebook_id
           FROM elements
           CROSS JOIN course_videos ON course_videos.course_id = ?
             AND course_videos.provider_video_id = elements.payload ->> 'videoId'
           CROSS JOIN videos ON videos.provider_video_id = course_videos.provider_video_id
           CROSS JOIN pages ON pages.id = elements.page_id
           CROSS JOIN notes ON notes.id = pages.note_id
           CROSS JOIN notebooks ON notebooks.id = notes.notebook_id
           WHERE elements.kind = 'timestamp'
             AND notes.deleted_at IS NULL AND notebooks.deleted_at IS NULL
           ORDER BY course_videos.position, elements.payload ->> 'seconds'`,
          [courseId],
        )
        .map(parseElementRow);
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
