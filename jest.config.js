const NODE_TEST_DIRECTORIES = ['server', 'common', 'dev', 'scripts'];

// Name prefixes of the packages that publish only ES modules or untranspiled source.
const APP_TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@dr.pogodin',
];
const NODE_TRANSFORMED_PACKAGES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

function createTransformIgnorePatterns(packagePrefixes) {
  return [
    `^(?!.*/node_modules/(${packagePrefixes.join('|')})).*/node_modules/`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ];
}

function createPlatformProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/test/app_environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app_setup.js'],
    testMatch: [`<rootDir>/__tests__/${testPattern}/*.test.js`],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map(
      directory => `<rootDir>/__tests__/${directory}/`,
    ),
    transformIgnorePatterns: createTransformIgnorePatterns(
      APP_TRANSFORMED_PACKAGES,
    ),
  };
}

module.exports = {
  testTimeout: 300000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPlatformProject('ios', '**'),
    createPlatformProject('android', '{device,acceptance}/**'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/server/skip_notice.cjs',
      // file-type has only the `module-sync` export condition, which Jest ignores.
      moduleNameMapper: {'^file-type$': require.resolve('file-type')},
      testMatch: [
        `<rootDir>/__tests__/{${NODE_TEST_DIRECTORIES.join(',')}}/**/*.test.js`,
      ],
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: createTransformIgnorePatterns(
        NODE_TRANSFORMED_PACKAGES,
      ),
    },
  ],
};
