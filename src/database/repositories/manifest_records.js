import {selectIds, upsertRow} from '../rows';
import {runInUnsyncedTransaction} from '../transactions';

// The folders, notebooks, notes and tombstones of the manifest that a restore is merging. They are
// here so that the restore's memory does not grow with the library.
export function createManifestRecordRepository({database}) {
  return {
    saveRecord(tableName, record) {
      runInUnsyncedTransaction(database, () =>
        upsertRow(database, 'manifest_records', {
          table_name: tableName,
          id: record.id,
          notebook_id: record.notebook_id ?? null,
          record: JSON.stringify(record),
        }),
      );
    },

    // Returns the row or its tombstone, or undefined.
    getRecord(tableName, id) {
      const row = database.getFirstSync(
        'SELECT record FROM manifest_records WHERE table_name = ? AND id = ?',
        [tableName, id],
      );
      return row ? JSON.parse(row.record) : undefined;
    },

    listIds(tableName) {
      return selectIds(
        database,
        'SELECT id FROM manifest_records WHERE table_name = ? ORDER BY id',
        [tableName],
      );
    },

    listNoteIds(notebookId) {
      return selectIds(
        database,
        'SELECT id FROM manifest_records WHERE notebook_id = ?',
        [notebookId],
      );
    },

    hasRecords() {
      return Boolean(
        database.getFirstSync('SELECT id FROM manifest_records LIMIT 1', []),
      );
    },

    deleteRecords() {
      database.runSync('DELETE FROM manifest_records', []);
    },
  };
}
