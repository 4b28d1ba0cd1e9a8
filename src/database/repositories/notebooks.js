import {createVersionedTable} from '../versioned_table';

const COLUMNS = 'id, folder_id, title, cover_color, locked, deleted_at';

function parseNotebookRow(row) {
  return {...row, locked: row.locked === 1};
}

export function createNotebookRepository(context) {
  const {database, clock, createUuid} = context;
  const table = createVersionedTable(context, 'notebooks');

  function updateNotebook(notebookId, changes) {
    table.updateRow(notebookId, {
      ...changes,
      updated_at: clock.getWallTimeMs(),
    });
  }

  return {
    // Returns the new notebook's id.
    createNotebook({title, folder_id = null, cover_color = 'indigo'}) {
      const id = createUuid();
      const nowMs = clock.getWallTimeMs();
      table.insertRow({
        id,
        folder_id,
        title,
        cover_color,
        created_at: nowMs,
        updated_at: nowMs,
      });
      return id;
    },

    // Also returns a notebook that is in Recently Deleted.
    getNotebook(notebookId) {
      const row = database.getFirstSync(
        `SELECT ${COLUMNS} FROM notebooks WHERE id = ?`,
        [notebookId ?? null],
      );
      return row && parseNotebookRow(row);
    },

    // Newest first, without those in Recently Deleted.
    listNotebooks() {
      return database
        .getAllSync(
          `SELECT ${COLUMNS} FROM notebooks WHERE deleted_at IS NULL
           ORDER BY created_at DESC, rowid DESC`,
          [],
        )
        .map(parseNotebookRow);
    },

    updateNotebook,

    setLocked(notebookId, isLocked) {
      updateNotebook(notebookId, {locked: Number(isLocked)});
    },

    // Includes the folder's notebooks in Recently Deleted.
    moveNotebooksToRoot(folderId) {
      database
        .getAllSync('SELECT id FROM notebooks WHERE folder_id = ?', [folderId])
        .forEach(({id}) => updateNotebook(id, {folder_id: null}));
    },
  };
}
