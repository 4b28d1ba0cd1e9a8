import {upsertRow} from '../rows';
import {createSnapshotCourseRepository} from './snapshot_courses';
import {createSnapshotPageRepository} from './snapshot_pages';

const SELECT_NOTES = `
  SELECT notes.*, coalesce(content_vector, notes.version_vector) AS content_vector
  FROM notes LEFT JOIN merged_notes
    ON note_id = id AND merged_notes.version_vector = notes.version_vector`;

function parseVectors(row) {
  row.version_vector = JSON.parse(row.version_vector);
  if (row.content_vector) {
    row.content_vector = JSON.parse(row.content_vector);
  }
  return row;
}

// Whole rows for backup and restore. Unlike the other repositories, it stores the version vectors
// that it is given and increments none.
export function createSnapshotRepository(context) {
  const {database} = context;

  function selectRecords(sql, ...params) {
    return database.getAllSync(sql, params).map(parseVectors);
  }

  function saveRecord(tableName, record) {
    upsertRow(database, tableName, {
      ...record,
      version_vector: JSON.stringify(record.version_vector),
    });
    database.runSync('DELETE FROM tombstones WHERE id = ?', [record.id]);
  }

  function deleteRecord(tableName, id) {
    database.runSync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
  }

  return {
    ...createSnapshotPageRepository(context),
    ...createSnapshotCourseRepository(context),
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
        folders: selectRecords('SELECT * FROM folders ORDER BY id'),
        notebooks: selectRecords('SELECT * FROM notebooks ORDER BY id'),
        notes: selectRecords(`${SELECT_NOTES} ORDER BY id`),
        tombstones: selectRecords('SELECT * FROM tombstones ORDER BY id'),
      };
    },

    getNote(noteId) {
      return selectRecords(`${SELECT_NOTES} WHERE id = ?`, noteId)[0];
    },

    getTombstone(id) {
      return selectRecords('SELECT * FROM tombstones WHERE id = ?', id)[0];
    },

    saveNote({content_vector, ...note}) {
      saveRecord('notes', note);
      upsertRow(database, 'merged_notes', {
        note_id: note.id,
        version_vector: JSON.stringify(note.version_vector),
        content_vector: JSON.stringify(content_vector),
      });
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
