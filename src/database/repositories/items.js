import {decodePoints, encodePoints} from '../../ink/stroke_codec';
import {getElementText, normalizeSearchText} from '../../utils/search_text';
import {isBlankTextBox} from '../../utils/text_box';
import {parseElementRow} from '../rows';

export const STROKE_BATCH_SIZE = 200;
// SQLite's LIMIT for all rows.
const NO_LIMIT = -1;

function sortByZ(items) {
  return items.sort((first, second) => first.z - second.z);
}

// An item is a stroke or an element.
export function createItemRepository({database}) {
  function listStrokes(pageId, {afterId = '', limit = NO_LIMIT} = {}) {
    const strokes = database.getAllSync(
      `SELECT id, 'stroke' AS kind, z, tool, color, width, points, video_id, video_time_ms
       FROM strokes WHERE page_id = ? AND id > ? ORDER BY id LIMIT ?`,
      [pageId, afterId, limit],
    );
    for (const stroke of strokes) {
      stroke.points = decodePoints(stroke.points);
    }
    return strokes;
  }

  function listElements(pageId) {
    return database
      .getAllSync(
        `SELECT id, kind, z, x, y, w, h, rotation, payload, video_id, video_time_ms
         FROM elements WHERE page_id = ?`,
        [pageId],
      )
      .map(parseElementRow);
  }

  function getRevision(pageId) {
    return database.getFirstSync('SELECT revision FROM pages WHERE id = ?', [
      pageId,
    ])?.revision;
  }

  function saveStroke(pageId, stroke) {
    database.runSync(
      `INSERT OR REPLACE INTO strokes
         (page_id, id, z, tool, color, width, points, video_id, video_time_ms)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        pageId,
        stroke.id,
        stroke.z,
        stroke.tool,
        stroke.color,
        stroke.width,
        encodePoints(stroke.points),
        stroke.video_id,
        stroke.video_time_ms,
      ],
    );
  }

  function saveElement(pageId, element) {
    database.runSync(
      `INSERT OR REPLACE INTO elements
         (page_id, id, z, kind, x, y, w, h, rotation, payload, search_text, video_id, video_time_ms)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        pageId,
        element.id,
        element.z,
        element.kind,
        element.x,
        element.y,
        element.w,
        element.h,
        element.rotation,
        JSON.stringify(element.payload),
        normalizeSearchText(getElementText(element.payload)),
        element.video_id,
        element.video_time_ms,
      ],
    );
  }

  function deleteItem(pageId, item) {
    const tableName = item.kind === 'stroke' ? 'strokes' : 'elements';
    database.runSync(`DELETE FROM ${tableName} WHERE page_id = ? AND id = ?`, [
      pageId,
      item.id,
    ]);
  }

  return {
    listElements,

    // Returns the page's items from back to front.
    listItems(pageId) {
      return sortByZ(listStrokes(pageId).concat(listElements(pageId)));
    },

    // Returns a function that reads one batch of strokes per call and passes it to onBatch. It
    // returns null until the last batch, and then the result of listItems. A save between two calls
    // makes it start over.
    createBatchReader(pageId, onBatch) {
      let strokes = [];
      let readRevision;
      return () => {
        const revision = getRevision(pageId);
        if (revision !== readRevision) {
          readRevision = revision;
          strokes = [];
        }
        const batch = listStrokes(pageId, {
          afterId: strokes.at(-1)?.id,
          limit: STROKE_BATCH_SIZE,
        });
        strokes.push(...batch);
        onBatch?.(batch);
        return batch.length < STROKE_BATCH_SIZE
          ? sortByZ(strokes.concat(listElements(pageId)))
          : null;
      };
    },

    saveItem(pageId, item) {
      if (item.kind === 'stroke') {
        saveStroke(pageId, item);
      } else if (isBlankTextBox(item)) {
        // If the app were killed while it is edited, it would stay on the page unseen.
        deleteItem(pageId, item);
      } else {
        saveElement(pageId, item);
      }
    },

    deleteItem,
  };
}
