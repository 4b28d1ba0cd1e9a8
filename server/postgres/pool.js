import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
// Releases the locks of a process that stopped in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

// A lost connection emits 'error', which would end the process without a listener. Nothing
// else is needed: its pending query rejects, and the pool replaces the connection.
function ignoreConnectionError() {}

export function createPool(databaseUrl, poolSize = DEFAULT_POOL_SIZE) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'scrawlback',
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}
