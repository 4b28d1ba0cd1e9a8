import {findBundleProblems} from '../../scripts/bundle_sources.js';

const APP_SOURCES = [
  '/index.js',
  '/src/device/device_services.js',
  '/src/screens/App.js',
];

it('accepts a package that has its own dev directory', () => {
  expect(
    findBundleProblems([...APP_SOURCES, '/node_modules/library/dev/index.js']),
  ).toEqual([]);
});

it.each(['/dev/fakes/files.js', '/test/store.js', '/server/app.js'])(
  'reports %s',
  source => {
    expect(findBundleProblems([...APP_SOURCES, source])).toEqual([
      `contains ${source}`,
    ]);
  },
);

it('reports source paths that are not relative to the project root', () => {
  expect(
    findBundleProblems(APP_SOURCES.map(source => `/project${source}`)),
  ).toContain('lacks /index.js');
});
