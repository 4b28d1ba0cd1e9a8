import {insertRow, upsertRow} from '../rows';
import {runInUnsyncedTransaction} from '../transactions';

// A stroke batch is {tool, color, width, video_id, stroke_count, index, points}: strokes of one page
// that share the first four values. points is the concatenation of their BLOBs, and index is the
// UTF-8 JSON of [[id, z, video_time_ms, offset in points, size], ...].

function encodeIndex(strokesJson) {
  let offset = 0;
  const entries = JSON.parse(strokesJson).map(([id, z, timeMs, size]) => {
    const entry = [id, z, timeMs, offset, size];
    offset += size;
    return entry;
  });
  return new TextEncoder().encode(JSON.stringify(entries));
}

// A restore fills detached pages in short steps, swaps them with a note's pages in one transaction,
// and then deletes the old pages in short steps.
export function createSnapshotPageRepository({database, createUuid}) {
  return {
    listElementRows(pageId) {
      return database.getAllSync(
        `SELECT id, z, kind, x, y, w, h, rotation, payload, search_text, video_id, video_time_ms
         FROM elements WHERE page_id = ? ORDER BY id`,
        [pageId],
      );
    },

    // Returns {batches, lastId} for up to maxCount strokes whose ids follow afterId.
    readStrokeBatches(pageId, afterId, maxCount) {
      const rows = database.getAllSync(
        `SELECT tool, color, width, video_id, count(*) AS stroke_count, max(id) AS last_id,
           json_group_array(json_array(id, z, video_time_ms, length(points))) AS strokes_json,
           unhex(group_concat(hex(points), '')) AS points
         FROM (SELECT * FROM strokes WHERE page_id = ? AND id > ? ORDER BY id LIMIT ?)
         GROUP BY tool, color, width, video_id ORDER BY last_id`,
        [pageId, afterId, maxCount],
      );
      return {
        batches: rows.map(({strokes_json, last_id, ...batch}) => ({
          ...batch,
          index: encodeIndex(strokes_json),
        })),
        lastId: rows.at(-1)?.last_id,
      };
    },

    // Returns the stored page's id, which is a new one if the page's older version has preferredId.
    insertDetachedPage({id: preferredId, position, background, elements}) {
      const isIdTaken = database.getFirstSync(
        'SELECT 1 FROM pages WHERE id = ?',
        [preferredId],
      );
      const id = isIdTaken ? createUuid() : preferredId;
      runInUnsyncedTransaction(database, () => {
        insertRow(database, 'pages', {id, note_id: null, position, background});
        elements.forEach(element =>
          upsertRow(database, 'elements', {...element, page_id: id}),
        );
      });
      return id;
    },

    // Returns the number of strokes inserted, which leaves out those with a duplicate id.
    insertStrokeBatch(pageId, {tool, color, width, video_id, index, points}) {
      return runInUnsyncedTransaction(database, () =>
        database.runSync(
          `INSERT OR IGNORE INTO strokes (page_id, tool, color, width, video_id, id, z, video_time_ms, points)
           SELECT ?1, ?2, ?3, ?4, ?5, value ->> 0, value ->> 1, value ->> 2,
             substr(?6, (value ->> 3) + 1, value ->> 4)
           FROM json_each(CAST(?7 AS TEXT))`,
          // expo-sqlite takes a BLOB as an ArrayBuffer, so each view gets its own.
          [pageId, tool, color, width, video_id, points.slice(), index.slice()],
        ),
      ).changes;
    },

    // Makes pageIds the note's pages, and detaches those that it had.
    setNotePages(noteId, pageIds) {
      database.runSync('UPDATE pages SET note_id = NULL WHERE note_id = ?', [
        noteId,
      ]);
      database.runSync(
        'UPDATE pages SET note_id = ? WHERE id IN (SELECT value FROM json_each(?))',
        [noteId, JSON.stringify(pageIds)],
      );
    },

    findDetachedPageId() {
      return database.getFirstSync(
        'SELECT id FROM pages WHERE note_id IS NULL LIMIT 1',
        [],
      )?.id;
    },

    // Deletes up to maxCount of the page's strokes, and the page if it had fewer.
    deletePagePart(pageId, maxCount) {
      runInUnsyncedTransaction(database, () => {
        const {changes} = database.runSync(
          `DELETE FROM strokes WHERE page_id = ?1
           AND id IN (SELECT id FROM strokes WHERE page_id = ?1 LIMIT ?2)`,
          [pageId, maxCount],
        );
        if (changes < maxCount) {
          database.runSync('DELETE FROM pages WHERE id = ?', [pageId]);
        }
      });
    },
  };
}
