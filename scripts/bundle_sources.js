const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|__tests__|e2e|benchmarks|server)\//;
// If these are absent, the source map has another format, and the pattern could never match.
const REQUIRED_SOURCES = [
  '/index.js',
  '/src/device/device_services.js',
  '/src/screens/App.js',
];

// `sources` is the list in a bundle's source map, where "/" is the project root.
export function findBundleProblems(sources) {
  return [
    ...REQUIRED_SOURCES.filter(source => !sources.includes(source)).map(
      source => `lacks ${source}`,
    ),
    ...sources
      .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map(source => `contains ${source}`),
  ];
}
