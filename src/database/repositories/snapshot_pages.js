import {insertRow, upsertRow} from '../rows';

// A stroke batch is the JSON text of [[id, z, tool, color, width, hex of points, video_id,
// video_time_ms], ...]. SQLite writes and reads it, so no JavaScript runs for each stroke.
export function createSnapshotPageRepository({database}) {
  function insertStrokeBatch(pageId, strokeBatch) {
    database.runSync(
      `INSERT INTO strokes (page_id, id, z, tool, color, width, points, video_id, video_time_ms)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
         unhex(value ->> 5), value ->> 6, value ->> 7
       FROM json_each(?)`,
      [pageId, strokeBatch],
    );
  }

  return {
    listElementRows(pageId) {
      return database.getAllSync(
        `SELECT id, z, kind, x, y, w, h, rotation, payload, search_text, video_id, video_time_ms
         FROM elements WHERE page_id = ? ORDER BY id`,
        [pageId],
      );
    },

    // Returns {stroke_batch, last_id} for up to maxCount strokes whose ids follow afterId. last_id
    // is null if there are none. quote() keeps every digit of width, which json_array would round.
    readStrokeBatch(pageId, afterId, maxCount) {
      return database.getFirstSync(
        `SELECT max(id) AS last_id, json_group_array(json_array(
           id, z, tool, color, json(quote(width)), hex(points), video_id, video_time_ms
         )) AS stroke_batch
         FROM (SELECT * FROM strokes WHERE page_id = ? AND id > ? ORDER BY id LIMIT ?)`,
        [pageId, afterId, maxCount],
      );
    },

    // pages is [{id, position, background, elements, strokeBatches}].
    replacePages(noteId, pages) {
      database.runSync('DELETE FROM pages WHERE note_id = ?', [noteId]);
      for (const {id, position, background, elements, strokeBatches} of pages) {
        insertRow(database, 'pages', {
          id,
          note_id: noteId,
          position,
          background,
        });
        elements.forEach(element =>
          upsertRow(database, 'elements', {...element, page_id: id}),
        );
        strokeBatches.forEach(batch => insertStrokeBatch(id, batch));
      }
    },
  };
}
