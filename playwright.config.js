const {defineConfig} = require('@playwright/test');
const which = require('which');

const PORT = 8090;
// PREVIEW_URL runs the journeys against a running `npm run dev` instead of a fresh bundle.
const {PREVIEW_URL, CHROMIUM_PATH} = process.env;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 240000,
  expect: {timeout: 20000},
  workers: PREVIEW_URL ? 1 : 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: {width: 1180, height: 820},
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        // Skia needs WebGL, also on a machine with no GPU.
        '--enable-unsafe-swiftshader',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      ],
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `node e2e/support/start_server.js ${PORT}`,
        port: PORT,
        timeout: 600000,
      },
});
