import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {promisify} from 'node:util';
import pg from 'pg';
import {waitUntil} from './wait_until.js';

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

  function listServerConnections() {
    return runQuery(
      serverUrl,
      `SELECT pid, cardinality(pg_blocking_pids(pid)) > 0 AS is_blocked
       FROM pg_stat_activity WHERE datname = $1 AND application_name = 'scrawlback'`,
      [name],
    );
  }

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

    // Blocks every change to the existing classrooms. Returns the function that releases the lock.
    async lockClassrooms() {
      const client = new pg.Client(url.href);
      await client.connect();
      await client.query('BEGIN; SELECT FROM classrooms FOR UPDATE');
      return () => client.end();
    },

    waitForBlockedQueries(minQueryCount) {
      return waitUntil(async () => {
        const connections = await listServerConnections();
        const blockedConnections = connections.filter(row => row.is_blocked);
        return blockedConnections.length >= minQueryCount;
      });
    },

    // Resolves once the server's current connections have ended.
    async terminateServerConnections() {
      const pids = (await listServerConnections()).map(row => row.pid);
      await runQuery(
        serverUrl,
        'SELECT pg_terminate_backend(pid) FROM unnest($1::integer[]) AS pid',
        [pids],
      );
      await waitUntil(async () =>
        (await listServerConnections()).every(row => !pids.includes(row.pid)),
      );
    },

    async dropDatabase() {
      await runQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
