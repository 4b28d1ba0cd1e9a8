// Serves the preview from a release-mode bundle, with no Metro server. Usage: start_server.js PORT
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {createDevApi} from '../../dev/server/api/index.js';
import {buildPreviewServer} from '../../dev/server/preview_server.js';

const port = Number(process.argv[2]);
const outputDirectory = path.resolve(`dist/preview-${port}`);

execFileSync(
  'npx',
  [
    'expo',
    'export:embed',
    '--platform=web',
    '--entry-file=dev/index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${outputDirectory}/dev/index.bundle`,
    `--assets-dest=${outputDirectory}`,
  ],
  {
    stdio: 'inherit',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  },
);

const api = await createDevApi({
  DATABASE_URL: process.env.DATABASE_URL,
  // Answers 404, so that no journey contacts an outside host.
  OEMBED_URL: `http://localhost:${port}/oembed`,
});
const previewServer = buildPreviewServer(
  await api.app.listen({host: '127.0.0.1'}),
);
previewServer.register(fastifyStatic, {root: outputDirectory});
await previewServer.listen({host: 'localhost', port});
