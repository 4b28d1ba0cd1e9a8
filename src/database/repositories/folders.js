import {createVersionedTable} from '../versioned_table';

export function createFolderRepository(context) {
  const {database, clock, createUuid} = context;
  const table = createVersionedTable(context, 'folders');

  return {
    // Returns the new folder's id.
    createFolder({name, parent_id = null}) {
      const id = createUuid();
      table.insertRow({id, parent_id, name, created_at: clock.getWallTimeMs()});
      return id;
    },

    listFolders() {
      return database.getAllSync('SELECT id, parent_id, name FROM folders', []);
    },

    updateFolder: table.updateRow,
    purgeFolder: table.purgeRow,
  };
}
