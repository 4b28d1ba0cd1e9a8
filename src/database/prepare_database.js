import {AppError} from '../utils/app_error';
import {INITIAL_SCHEMA} from './migrations/001_initial_schema';
import {runInTransaction} from './transactions';

// A migration's number is its index plus one. Append only: a released migration never changes.
const MIGRATIONS = [INITIAL_SCHEMA];

export function prepareDatabase(database, migrations = MIGRATIONS) {
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
  `);
  const storedVersion = database.getFirstSync(
    'PRAGMA user_version',
    [],
  ).user_version;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'database_too_new',
      `Database version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    runInTransaction(database, () => {
      database.execSync(migrations[index]);
      database.execSync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
