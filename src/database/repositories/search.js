import {parseElementRow} from '../rows';

// notebookIds limits a query to the notebooks that the user can access.
const NOTE_FILTER =
  'notes.deleted_at IS NULL AND notes.notebook_id IN (SELECT value FROM json_each(?))';

export function createSearchRepository({database}) {
  return {
    // Last modified first.
    listNoteTitles(notebookIds) {
      return database.getAllSync(
        `SELECT notes.id, notes.notebook_id, notes.title, notes.video_id, videos.title AS video_title
         FROM notes LEFT JOIN videos ON videos.provider_video_id = notes.video_id
         WHERE ${NOTE_FILTER}
         ORDER BY notes.updated_at DESC`,
        [JSON.stringify(notebookIds)],
      );
    },

    // One row for each video that is in a course.
    listLectureTitles() {
      return database.getAllSync(
        `SELECT provider_video_id AS id, videos.title, course_id, courses.title AS course_title
         FROM course_videos
         JOIN videos USING (provider_video_id)
         JOIN courses ON courses.id = course_id
         GROUP BY provider_video_id
         ORDER BY courses.imported_at DESC, course_id, position`,
        [],
      );
    },

    // Returns the elements whose text contains all of words, which are normalized. CROSS JOIN fixes
    // the join order, and testing the first word separately skips the subquery for most rows.
    findElements({words, notebookIds, limit}) {
      return database
        .getAllSync(
          `SELECT elements.id, elements.kind, elements.y, elements.payload, elements.page_id,
             pages.position AS page_position, pages.revision AS page_revision,
             notes.id AS note_id, notes.title AS note_title
           FROM elements
           CROSS JOIN pages ON pages.id = elements.page_id
           CROSS JOIN notes ON notes.id = pages.note_id
           WHERE instr(search_text, ?)
             AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
             AND ${NOTE_FILTER}
           ORDER BY notes.updated_at DESC, notes.id, pages.position, elements.y
           LIMIT ?`,
          [
            words[0],
            JSON.stringify(words.slice(1)),
            JSON.stringify(notebookIds),
            limit,
          ],
        )
        .map(parseElementRow);
    },
  };
}
