import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import {registerCloudRoutes} from './cloud_routes.js';
import {FONT_FILES} from './font_files.js';
import {registerThumbnailRoutes} from './thumbnail_routes.js';

const require = createRequire(import.meta.url);

// Each URL prefix serves the directory of the named module.
const LIBRARY_MODULES = {
  '/canvaskit/': 'canvaskit-wasm/bin/full/canvaskit.js',
  '/sql.js/': 'sql.js',
  '/pdfjs/': 'pdfjs-dist',
};

// Serves the preview page and everything it loads except the JavaScript bundle and its assets.
export function buildPreviewServer(apiUrl) {
  const app = Fastify({forceCloseConnections: true});

  app.get('/', async (_request, reply) =>
    reply
      .type('text/html')
      .send(await readFile(new URL('preview.html', import.meta.url))),
  );
  for (const [family, modulePath] of Object.entries(FONT_FILES)) {
    app.get(`/fonts/${family}`, () => readFile(require.resolve(modulePath)));
  }
  for (const [prefix, modulePath] of Object.entries(LIBRARY_MODULES)) {
    app.register(fastifyStatic, {
      prefix,
      root: path.dirname(require.resolve(modulePath)),
      decorateReply: false,
    });
  }
  app.register(fastifyHttpProxy, {prefix: '/api', upstream: apiUrl});
  app.register(registerCloudRoutes, {prefix: '/cloud'});
  app.register(registerThumbnailRoutes, {prefix: '/thumbnails'});
  return app;
}
