import {listVersionedFields} from '../utils/versioned_fields';
import {insertRow} from './rows';
import {runInTransaction} from './transactions';

// ?1 is the JSON path of this installation's change count.
const INCREMENTED_VECTOR =
  'json_set(version_vector, ?1, coalesce(json_extract(version_vector, ?1), 0) + 1)';

// Writes to folders, notebooks or notes, keeping the merge metadata that restore relies on.
// tableName and the keys of row and changes come from code, never from user input.
export function createVersionedTable({database, installationId}, tableName) {
  const counterPath = `$."${installationId}"`;
  const hasContent = tableName === 'notes';

  // A note's content is everything but its versioned fields.
  function listVectorAssignments(changes) {
    const fields = listVersionedFields(changes);
    const assignments = [`version_vector = ${INCREMENTED_VECTOR}`];
    if (fields.length > 0) {
      const pairs = fields.map(field => `'$.${field}', ${INCREMENTED_VECTOR}`);
      assignments.push(
        `field_vectors = json_set(field_vectors, ${pairs.join(', ')})`,
      );
    }
    if (hasContent && fields.length < Object.keys(changes).length) {
      assignments.push(`content_vector = ${INCREMENTED_VECTOR}`);
    }
    return assignments;
  }

  return {
    insertRow(row) {
      const version_vector = JSON.stringify({[installationId]: 1});
      insertRow(database, tableName, {
        ...row,
        version_vector,
        ...(hasContent && {content_vector: version_vector}),
      });
    },

    updateRow(id, changes) {
      const assignments = [
        ...listVectorAssignments(changes),
        ...Object.keys(changes).map(column => `${column} = ?`),
      ];
      database.runSync(
        `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
        [counterPath, ...Object.values(changes), id],
      );
    },

    // Deletes the row permanently and leaves its tombstone.
    purgeRow(id) {
      runInTransaction(database, () => {
        database.runSync(
          `INSERT OR REPLACE INTO tombstones (id, table_name, version_vector)
           SELECT id, ?2, ${INCREMENTED_VECTOR} FROM ${tableName} WHERE id = ?3`,
          [counterPath, tableName, id],
        );
        database.runSync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
      });
    },
  };
}
