import {selectIds, upsertRow} from '../rows';
import {createSnapshotCourseRepository} from './snapshot_courses';
import {createSnapshotPageRepository} from './snapshot_pages';

const VECTOR_COLUMNS = ['version_vector', 'field_vectors', 'content_vector'];

// Changes row in place, and returns it.
function convertVectors(row, convertValue) {
  for (const column of VECTOR_COLUMNS) {
    row[column] &&= convertValue(row[column]);
  }
  return row;
}

// Whole rows for backup and restore. Unlike the other repositories, it stores the version vectors
// that it is given and increments none.
export function createSnapshotRepository(context) {
  const {database} = context;

  function selectRecords(sql, ...params) {
    return database
      .getAllSync(sql, params)
      .map(row => convertVectors(row, JSON.parse));
  }

  function saveRecord(tableName, record) {
    upsertRow(database, tableName, convertVectors({...record}, JSON.stringify));
    database.runSync('DELETE FROM tombstones WHERE id = ?', [record.id]);
  }

  function deleteRecord(tableName, id) {
    database.runSync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
  }

  function readContainers() {
    return {
      folders: selectRecords('SELECT * FROM folders ORDER BY id'),
      notebooks: selectRecords('SELECT * FROM notebooks ORDER BY id'),
    };
  }

  return {
    ...createSnapshotPageRepository(context),
    ...createSnapshotCourseRepository(context),
    readContainers,
    saveRecord,
    // Leaves no tombstone.
    deleteRecord,

    // Each flag is 0 or 1.
    getLibraryFlags() {
      return database.getFirstSync(
        `SELECT EXISTS (SELECT 1 FROM notes) AS has_notes,
           EXISTS (SELECT 1 FROM notebooks WHERE locked) AS has_locked_notebooks,
           NOT EXISTS (
             SELECT 1 FROM folders UNION ALL SELECT 1 FROM notebooks
             UNION ALL SELECT 1 FROM tombstones UNION ALL SELECT 1 FROM courses
             UNION ALL SELECT 1 FROM deleted_courses
           ) AS is_empty`,
        [],
      );
    },

    readLibrary() {
      return {
        ...readContainers(),
        notes: selectRecords('SELECT * FROM notes ORDER BY id'),
        tombstones: selectRecords('SELECT * FROM tombstones ORDER BY id'),
      };
    },

    // Returns the row or its tombstone, or undefined.
    getRecord(tableName, id) {
      return (
        selectRecords(`SELECT * FROM ${tableName} WHERE id = ?`, id)[0] ??
        selectRecords('SELECT * FROM tombstones WHERE id = ?', id)[0]
      );
    },

    // Includes Recently Deleted.
    listNoteIds(notebookId) {
      return selectIds(database, 'SELECT id FROM notes WHERE notebook_id = ?', [
        notebookId,
      ]);
    },

    listNoteIdsContaining(text) {
      return selectIds(
        database,
        'SELECT id FROM notes WHERE instr(id, ?) ORDER BY id',
        [text],
      );
    },

    saveTombstone({id, table_name, version_vector}) {
      deleteRecord(table_name, id);
      upsertRow(database, 'tombstones', {
        id,
        table_name,
        version_vector: JSON.stringify(version_vector),
      });
    },
  };
}
