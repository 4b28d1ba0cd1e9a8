// A directory may import its own layer and the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['stores'],
  ['api', 'database', 'backup', 'export', 'rendering', 'locales'],
  ['ink', 'utils'],
];
const INDEPENDENT_DIRECTORIES = LAYERS[3];

function getSourcePath(directory) {
  return `./src/${directory}`;
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
}));

const siblingZones = INDEPENDENT_DIRECTORIES.map(directory => ({
  target: getSourcePath(directory),
  from: INDEPENDENT_DIRECTORIES.filter(
    sibling =>
      sibling !== directory &&
      !(directory === 'export' && sibling === 'rendering'),
  ).map(getSourcePath),
}));

const boundaryZones = [
  {
    target: ['./src', './common', './server', './modules', './index.js'],
    from: ['./dev', './test', './__tests__', './e2e', './benchmarks'],
  },
  {target: './src/device', from: './src', except: ['./device', './utils']},
  {target: './src/device', from: './server'},
  {
    target: LAYERS.flat().map(getSourcePath),
    from: ['./src/device', './modules', './server'],
  },
  {target: ['./common', './server'], from: './src'},
  {target: './common', from: './server'},
  {target: './dev', from: ['./src/device', './modules', './test']},
];

// The app reaches these through `services`, so that the preview and the tests can hand in fakes.
const PHONE_ONLY_PACKAGES = [
  'expo',
  'expo-*',
  '!expo-symbols',
  '@dr.pogodin/react-native-fs',
  '@react-native-*/*',
  'react-native-biometrics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
  'react-native-webview',
  'react-native-youtube-iframe',
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  env: {es2021: true},
  ignorePatterns: ['/android', '/ios', 'dist', 'coverage', 'test-results'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...siblingZones, ...boundaryZones]},
    ],
    // The stroke codec and colour conversion are bitwise by nature.
    'no-bitwise': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**', 'common/**'],
      excludedFiles: 'src/device/**',
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: PHONE_ONLY_PACKAGES,
                message: 'Add an adapter in src/device/.',
              },
              {
                group: ['@scrawlback/server'],
                message: 'Shared code belongs in common/.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**', 'common/**'],
      globals: {
        TextEncoder: 'readonly',
        TextDecoder: 'readonly',
        performance: 'readonly',
      },
      rules: {
        'no-console': ['error', {allow: ['error']}],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'crypto',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: MISSING_IN_HERMES},
          {object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES},
          {object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES},
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: MISSING_IN_HERMES,
          },
          {object: 'Intl', property: 'ListFormat', message: MISSING_IN_HERMES},
          {object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES},
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'aria-label',
                'accessibilityHint',
                'label',
                'title',
                'message',
                'description',
                'placeholder',
              ],
            },
          },
        ],
      },
    },
    {
      files: [
        'server/**',
        'dev/server/**',
        'benchmarks/**',
        'scripts/**',
        'plugins/**',
        'test/**',
        '__tests__/**',
        'e2e/**',
        './*.js',
      ],
      env: {node: true},
    },
    {files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: {browser: true}},
    {files: ['test/**', '__tests__/**'], env: {jest: true}},
  ],
};
