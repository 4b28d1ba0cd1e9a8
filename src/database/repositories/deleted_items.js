import {runInTransaction} from '../transactions';
import {createVersionedTable} from '../versioned_table';

// A deleted item is identified by {kind, id}, where kind is 'note' or 'notebook'.
export function createDeletedItemRepository(context) {
  const {database, clock} = context;
  const tables = {
    note: createVersionedTable(context, 'notes'),
    notebook: createVersionedTable(context, 'notebooks'),
  };

  function purgeItem({kind, id}) {
    if (kind === 'notebook') {
      database
        .getAllSync('SELECT id FROM notes WHERE notebook_id = ?', [id])
        .forEach(note => tables.note.purgeRow(note.id));
    }
    tables[kind].purgeRow(id);
  }

  return {
    // Last deleted first.
    listDeletedItems() {
      return database.getAllSync(
        `SELECT 'notebook' AS kind, id, id AS notebook_id, title, deleted_at, cover_color
         FROM notebooks WHERE deleted_at IS NOT NULL
         UNION ALL
         SELECT 'note', id, notebook_id, title, deleted_at, NULL
         FROM notes WHERE deleted_at IS NOT NULL
         ORDER BY deleted_at DESC`,
        [],
      );
    },

    markDeleted({kind, id}) {
      tables[kind].updateRow(id, {deleted_at: clock.getWallTimeMs()});
    },

    markRestored({kind, id}) {
      runInTransaction(database, () => {
        tables[kind].updateRow(id, {deleted_at: null});
        // A new version of each note wins over the purge on a device where the notebook expires.
        if (kind === 'notebook') {
          database
            .getAllSync(
              'SELECT id FROM notes WHERE notebook_id = ? AND deleted_at IS NULL',
              [id],
            )
            .forEach(note => tables.note.updateRow(note.id, {notebook_id: id}));
        }
      });
    },

    purgeItems(items) {
      runInTransaction(database, () => items.forEach(purgeItem));
    },

    // Returns those of fileNames that no image element uses, Recently Deleted included.
    filterUnreferencedImages(fileNames) {
      return database
        .getAllSync(
          `SELECT value FROM json_each(?)
           EXCEPT SELECT json_extract(payload, '$.fileName') FROM elements WHERE kind = 'image'`,
          [JSON.stringify(fileNames)],
        )
        .map(row => row.value);
    },
  };
}
