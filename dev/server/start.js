import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {networkInterfaces} from 'node:os';
import fastifyHttpProxy from '@fastify/http-proxy';
import {createDevApi} from './api/index.js';
import {assertPortFree, readPorts, waitUntilListening} from './ports.js';
import {buildPreviewServer} from './preview_server.js';

// The first bundle can take minutes on a slow machine.
const METRO_TIMEOUT_MS = 600000;
// The bundle, its assets, and the WebSockets of Fast Refresh and of reload commands.
const METRO_PATH_PREFIXES = ['/dev', '/assets', '/hot', '/message'];

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

async function startApi({API_PORT}) {
  // A phone reaches the API over the local network.
  const address = {host: '0.0.0.0', port: API_PORT};
  await assertPortFree('API_PORT', address);
  const api = await createDevApi(process.env);
  await api.app.listen(address);
  return api;
}

async function startPreviewServer({API_PORT, METRO_PORT, PREVIEW_PORT}) {
  const address = {host: 'localhost', port: PREVIEW_PORT};
  await assertPortFree('PREVIEW_PORT', address);
  const previewServer = buildPreviewServer(`http://127.0.0.1:${API_PORT}`);
  for (const prefix of METRO_PATH_PREFIXES) {
    previewServer.register(fastifyHttpProxy, {
      prefix,
      rewritePrefix: prefix,
      upstream: `http://localhost:${METRO_PORT}`,
      websocket: true,
      undici: {headersTimeout: METRO_TIMEOUT_MS},
      // The page can be opened seconds before Metro listens.
      preHandler: () =>
        waitUntilListening({host: 'localhost', port: METRO_PORT}),
    });
  }
  await previewServer.listen(address);
  return previewServer;
}

async function startMetro({METRO_PORT}, phoneApiUrl) {
  await assertPortFree('METRO_PORT', {port: METRO_PORT});
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoCliPath, 'start', '--dev-client', '--port', String(METRO_PORT)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => metro.kill());
  }
  return metro;
}

function printSummary({PREVIEW_PORT}, phoneApiUrl, api) {
  const loginLines = api.testLogins.map(
    ({email, password}) => `${email} / ${password}`,
  );
  console.log(`
Preview          http://localhost:${PREVIEW_PORT}
API for a phone  ${phoneApiUrl} (store: ${api.storeName})
Sample playlist  ${api.samplePlaylistUrl}
Test logins      ${loginLines.join('\n                 ')}
`);
}

// Runs until Metro exits, and resolves to its exit code.
async function runDevServers() {
  const ports = readPorts(process.env);
  const phoneApiUrl = `http://${getLanAddress()}:${ports.API_PORT}`;
  const api = await startApi(ports);
  const previewServer = await startPreviewServer(ports);
  const metro = await startMetro(ports, phoneApiUrl);
  printSummary(ports, phoneApiUrl, api);

  const [exitCode] = await once(metro, 'exit');
  await previewServer.close();
  await api.app.close();
  return exitCode ?? 0;
}

try {
  process.exit(await runDevServers());
} catch (error) {
  console.error(
    `The development servers cannot start: ${error.message || error.code}`,
  );
  process.exit(1);
}
