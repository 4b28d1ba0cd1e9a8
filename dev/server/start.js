import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {networkInterfaces} from 'node:os';
import fastifyHttpProxy from '@fastify/http-proxy';
import {createDevApi} from './api/index.js';
import {buildPreviewServer} from './preview_server.js';

const {
  API_PORT = '3000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8080',
} = process.env;

// The first bundle can take minutes on a slow machine.
const METRO_TIMEOUT_MS = 600000;

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

function startMetro(phoneApiUrl) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCliPath, 'start', '--dev-client', '--port', METRO_PORT],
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
}

const api = await createDevApi(process.env);
// A phone reaches the API over the local network.
await api.app.listen({host: '0.0.0.0', port: Number(API_PORT)});
const phoneApiUrl = `http://${getLanAddress()}:${API_PORT}`;

const previewServer = buildPreviewServer(`http://127.0.0.1:${API_PORT}`);
for (const prefix of ['/dev', '/assets']) {
  previewServer.register(fastifyHttpProxy, {
    prefix,
    rewritePrefix: prefix,
    upstream: `http://localhost:${METRO_PORT}`,
    undici: {headersTimeout: METRO_TIMEOUT_MS},
  });
}
await previewServer.listen({host: 'localhost', port: Number(PREVIEW_PORT)});

const metro = startMetro(phoneApiUrl);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => metro.kill());
}
metro.on('exit', async exitCode => {
  await previewServer.close();
  await api.app.close();
  process.exit(exitCode ?? 0);
});

const loginLines = api.testLogins.map(
  ({email, password}) => `${email} / ${password}`,
);
console.log(`
Preview          http://localhost:${PREVIEW_PORT}
API for a phone  ${phoneApiUrl} (store: ${api.storeName})
Sample playlist  ${api.samplePlaylistUrl}
Test logins      ${loginLines.join('\n                 ')}
`);
