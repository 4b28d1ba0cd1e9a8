import {createStore, del, entries, get, set} from 'idb-keyval';
import {createFakeDatabase} from '../fakes/database';
import {createFakeFiles} from '../fakes/files';

// Copies the whole database to IndexedDB after each burst of writes.
export async function openPersistentDatabase(sqlJs) {
  const connection = new sqlJs.Database(await get('database'));
  const database = createFakeDatabase(connection);
  let saveTimeoutId = null;

  function saveDatabase() {
    saveTimeoutId = null;
    const bytes = connection.export();
    // export() reopens the connection, which resets its PRAGMAs.
    connection.exec('PRAGMA foreign_keys = ON');
    return set('database', bytes);
  }

  return {
    ...database,
    saveDatabase,
    runSync(sql, params) {
      saveTimeoutId ??= setTimeout(saveDatabase, 0);
      return database.runSync(sql, params);
    },
  };
}

export async function openPersistentFiles() {
  const fileStore = createStore('files', 'files');
  const objectUrls = new WeakMap();
  const files = createFakeFiles(
    new Map(await entries(fileStore)),
    (path, bytes) =>
      bytes ? set(path, bytes, fileStore) : del(path, fileStore),
  );
  return {
    ...files,
    getUri(path) {
      const bytes = files.bytesByPath.get(path) ?? new Uint8Array();
      if (!objectUrls.has(bytes)) {
        objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrls.get(bytes);
    },
  };
}
