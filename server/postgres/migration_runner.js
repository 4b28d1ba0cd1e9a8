import {fileURLToPath} from 'node:url';
import {runner as runMigrations} from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

// Applies the pending migrations in one transaction, and returns their names.
// An advisory lock serializes processes that start together.
export async function migrateDatabase(databaseUrl) {
  const migrations = await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log() {},
  });
  return migrations.map(migration => migration.name);
}
