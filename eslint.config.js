const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

/**
 * The entries of `src/`, from the top layer down. An entry imports only from
 * those after it. `contexts/` is exempt: it types the modules and the routes.
 */
const layers = [
  'App.tsx',
  'navigation',
  'screens',
  'appModules.ts',
  'settings',
  'watch',
  'cues',
  'backups',
  'playback',
  'history',
  'sessions',
  'hiddenTracks',
  'library',
  'moduleDependencies.ts',
  'diagnostics',
  'components',
  'storage',
  'formatting',
  'constants',
  'services',
  'utils',
].map(name => `./src/${name}`);

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer,
  from: layers.slice(0, index + 1),
  message: 'Imports must point down the layers that eslint.config.js lists.',
}));

module.exports = defineConfig([
  { ignores: ['ios', 'dev/ios', 'dist', '**/.expo', '**/.build'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: testFiles,
    plugins: { typed: typescriptEslint.plugin },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'typed/explicit-module-boundary-types': 'error',
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/no-non-null-assertion': 'error',
      'typed/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './modules', './server'],
              from: ['./dev', './bench', './e2e'],
              message: 'Production code must not import development code.',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', property: 'OS' },
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map(property => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/**', ...testFiles],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Button', 'Pressable', 'Switch', 'TouchableOpacity'],
          message: 'Use PressableSurface, which applies the double-tap rule.',
        },
      ],
    },
  },
  {
    files: ['src/**/models/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-|@expo/|zustand)',
              message: 'Models are pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: testFiles,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      // fast-check documents `fc.property` on its default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
