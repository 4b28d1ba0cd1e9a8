import {getMany, setMany} from 'idb-keyval';
import {createFakeDatabase} from '../fakes/database';

// sql.js binds an array of numbers as a BLOB.
function convertBytesToArray(_key, value) {
  return value instanceof Uint8Array ? [...value] : value;
}

// Copies the whole database to IndexedDB after each burst of writes. That is asynchronous, so a
// closing page leaves a journal of the newer statements in localStorage for the next page to replay.
export async function openPersistentDatabase(sqlJs) {
  const [bytes, storedCount = 0] = await getMany([
    'database',
    'statementCount',
  ]);
  const connection = new sqlJs.Database(bytes);
  const database = createFakeDatabase(connection);
  let statementCount = storedCount;
  let journal = [];
  let saveTimeoutId = null;

  function executeStatement(methodName, sql, params) {
    const result = database[methodName](sql, params);
    journal.push({index: statementCount++, methodName, sql, params});
    return result;
  }

  async function saveDatabase() {
    saveTimeoutId = null;
    const savedCount = statementCount;
    const savedBytes = connection.export();
    // export() reopens the connection, which resets its PRAGMAs.
    connection.exec('PRAGMA foreign_keys = ON');
    await setMany([
      ['database', savedBytes],
      ['statementCount', savedCount],
    ]);
    journal = journal.filter(({index}) => index >= savedCount);
  }

  function replayJournal() {
    const entries = JSON.parse(localStorage.databaseJournal ?? '[]');
    delete localStorage.databaseJournal;
    connection.exec('PRAGMA foreign_keys = ON');
    for (const {index, methodName, sql, params} of entries) {
      if (index >= storedCount) {
        executeStatement(methodName, sql, params);
      }
    }
  }

  replayJournal();
  window.addEventListener('pagehide', () => {
    localStorage.databaseJournal = JSON.stringify(journal, convertBytesToArray);
  });

  return {
    ...database,
    saveDatabase,
    execSync: sql => executeStatement('execSync', sql),
    runSync(sql, params) {
      saveTimeoutId ??= setTimeout(saveDatabase, 0);
      return executeStatement('runSync', sql, params);
    },
  };
}
