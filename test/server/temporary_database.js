import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {promisify} from 'node:util';
import pg from 'pg';

export async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

// Creates an empty database on the PostgreSQL server at `serverUrl`.
export async function createTemporaryDatabase(serverUrl) {
  const name = `scrawlback_test_${randomBytes(8).toString('hex')}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;

  return {
    url: url.href,

    // Runs in a child process, because Jest cannot load node-pg-migrate.
    async applyMigrations() {
      await promisify(execFile)(process.execPath, ['server/migrate.js'], {
        env: {...process.env, DATABASE_URL: url.href},
      });
    },

    async setConnectionsAllowed(isAllowed) {
      await runQuery(
        serverUrl,
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
      );
    },

    // Returns the number of connections to this database that it ended.
    async terminateConnections() {
      const rows = await runQuery(
        serverUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      return rows.length;
    },

    async dropDatabase() {
      await runQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
