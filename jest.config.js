const ESBUILD_TRANSFORMER = '<rootDir>/dev/testing/esbuildTransformer.js';

/** Published as ES modules that need no Babel plugin. */
const esbuildPackages = [
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  'cookie',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'standard-navigation',
].join('|');
const babelPackages = '(jest-)?react-native|@react-native|@?expo';

/** The directories whose code imports React Native or Expo without rendering. */
const adapterDirectories = [
  '<rootDir>/modules',
  '<rootDir>/src/services/adapters',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  // Reading a global is slow in Jest's sandbox, and simulated runs read these millions of times.
  sandboxInjectedGlobals: [
    'Array',
    'Infinity',
    'Math',
    'Number',
    'Object',
    'Promise',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${esbuildPackages})/|${babelPackages})`,
  ],
};

module.exports = {
  // For a test that hangs. One that misses an element fails after `asyncUtilTimeout`.
  testTimeout: 60_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/warmCacheSequencer.js',
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: adapterDirectories,
      transform: { '\\.[jt]s$': ESBUILD_TRANSFORMER },
    },
    {
      ...commonConfig,
      displayName: 'native',
      preset: 'jest-expo/ios',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: [
        '**/*.test.tsx',
        ...adapterDirectories.map(directory => `${directory}/**/*.test.ts`),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      transform: {
        [`node_modules/(${esbuildPackages})/.+\\.js$`]: ESBUILD_TRANSFORMER,
        // With `engine`, Babel keeps the syntax that the phone runs, such as `async`.
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'jest',
              platform: 'ios',
              engine: 'hermes',
            },
          },
        ],
      },
    },
    '<rootDir>/server',
  ],
};
