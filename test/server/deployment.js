import {rm} from 'node:fs/promises';
import {createMediaDirectory} from './api_suite.js';
import {createServerEnvironment, startServerProcess} from './server_process.js';
import {createTemporaryDatabase} from './temporary_database.js';

// Gives each test of the enclosing suite an empty `database`, its `environment`,
// and `startServer` to run production processes on it.
export function prepareDeployment() {
  let mediaDirectory, servers;
  const deployment = {
    async startServer(overrides) {
      const server = await startServerProcess({
        ...deployment.environment,
        ...overrides,
      });
      servers.push(server);
      return server;
    },
  };

  beforeEach(async () => {
    servers = [];
    mediaDirectory = await createMediaDirectory();
    deployment.database = await createTemporaryDatabase(
      process.env.DATABASE_URL,
    );
    deployment.environment = createServerEnvironment({
      databaseUrl: deployment.database.url,
      mediaDirectory,
    });
  });

  afterEach(async () => {
    await Promise.all(servers.map(server => server.stopServer('SIGKILL')));
    await deployment.database.dropDatabase();
    await rm(mediaDirectory, {recursive: true});
  });

  return deployment;
}
