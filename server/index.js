import {migrateDatabase} from './postgres/migration_runner.js';
import {createPool} from './postgres/pool.js';
import {startProductionApp} from './production_app.js';
import {readSettings, serverSettingsSchema} from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

// Stops accepting connections, and exits once the pending requests are answered.
async function stopServer(app, signal) {
  app.log.info({signal}, 'shutting down');
  setTimeout(() => {
    app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only the keep-alive connections that are idle when it is called.
  setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  ).unref();
  await app.close();
}

async function startServer() {
  const settings = readSettings(serverSettingsSchema, process.env);
  const migrations = await migrateDatabase(settings.DATABASE_URL);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const app = await startProductionApp(settings, pool);
  app.log.info({migrations}, 'database schema is current');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopServer(app, signal));
  }
}

startServer().catch(error => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The server cannot start: ${error.message || error.code}`);
  process.exit(1);
});
