import {execFileSync} from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {createDevApi} from '../../dev/server/api/index.js';
import {buildPreviewServer} from '../../dev/server/preview_server.js';

const BUNDLE_PATH = 'dev/index.bundle';

function buildBundle(outputDirectory, sourceMapPath) {
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      '--platform=web',
      '--entry-file=dev/index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${path.join(outputDirectory, BUNDLE_PATH)}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      // A failure's error message includes the output.
      stdio: 'pipe',
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
}

// Serves the preview from a release-mode bundle in dist/, with no Metro server. Port 0 takes a free
// one, and apiEnvironment goes to createDevApi. Resolves to {url, sourceMapPath, close}.
export async function startReleasePreview(port, apiEnvironment) {
  const outputDirectory = path.resolve(`dist/preview-${port}`);
  const sourceMapPath = path.join(outputDirectory, `${BUNDLE_PATH}.map`);
  buildBundle(outputDirectory, sourceMapPath);

  const {app} = await createDevApi(apiEnvironment);
  const previewServer = buildPreviewServer(
    await app.listen({host: '127.0.0.1', port: 0}),
  );
  previewServer.register(fastifyStatic, {root: outputDirectory});
  await previewServer.listen({host: 'localhost', port});
  return {
    url: `http://localhost:${previewServer.server.address().port}`,
    sourceMapPath,
    close: () => Promise.all([previewServer.close(), app.close()]),
  };
}
