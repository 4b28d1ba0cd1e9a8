import {insertRow} from './rows';
import {runInTransaction} from './transactions';

// Writes to folders, notebooks or notes, keeping the merge metadata that restore relies on.
// tableName and the keys of row and changes come from code, never from user input.
export function createVersionedTable({database, installationId}, tableName) {
  const counterPath = `$."${installationId}"`;
  const incrementedVector =
    'json_set(version_vector, ?, coalesce(json_extract(version_vector, ?), 0) + 1)';

  return {
    insertRow(row) {
      const version_vector = JSON.stringify({[installationId]: 1});
      insertRow(database, tableName, {...row, version_vector});
    },

    updateRow(id, changes) {
      const assignments = Object.keys(changes).map(column => `${column} = ?`);
      database.runSync(
        `UPDATE ${tableName}
         SET ${assignments.join(', ')}, version_vector = ${incrementedVector}
         WHERE id = ?`,
        [...Object.values(changes), counterPath, counterPath, id],
      );
    },

    // Deletes the row permanently and leaves its tombstone.
    purgeRow(id) {
      runInTransaction(database, () => {
        database.runSync(
          `INSERT OR REPLACE INTO tombstones (id, table_name, version_vector)
           SELECT id, ?, ${incrementedVector} FROM ${tableName} WHERE id = ?`,
          [tableName, counterPath, counterPath, id],
        );
        database.runSync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
      });
    },
  };
}
