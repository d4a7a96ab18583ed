const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'cookie/',
];

module.exports = {
  // For a test that hangs. One that misses an element fails after `asyncUtilTimeout`.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      resolver: 'react-native-worklets/jest/resolver.js',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules'],
      testMatch: ['**/*.test.ts?(x)'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
      transformIgnorePatterns: [
        `node_modules/(?!${untranspiledPackages.join('|')})`,
      ],
    },
    '<rootDir>/server',
  ],
};
