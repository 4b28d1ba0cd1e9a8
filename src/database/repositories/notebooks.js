import {createVersionedTable} from '../versioned_table';

export function createNotebookRepository(context) {
  const {clock, createUuid} = context;
  const table = createVersionedTable(context, 'notebooks');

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
  };
}
