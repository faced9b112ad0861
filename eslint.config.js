const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From top to bottom. A directory may import only from its own layer and those below it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['speech'],
  ['catalog'],
  ['user-data'],
  ['design-system'],
  ['routes', 'i18n', 'platform'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'A layer cannot import from a layer above it.',
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature cannot import another feature.',
}));

const releaseZone = {
  target: ['./src', './modules', './index.tsx'],
  from: ['./dev', './scripts', './benchmarks', './e2e'],
  message: 'Release code cannot import development code.',
};

const BUILD_TIME_PACKAGES = [
  'd3-geo',
  'datamaps',
  'hanzi-writer-data',
  'opencc-js',
  'pinyin-pro',
  'subset-font',
  'tyme4ts',
  'yaml',
];
const TEST_FILES = ['**/*.test.*', '**/*.bench.*', 'dev/testing/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['android', 'assets/generated', '**/dist', '**/.expo', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,generated}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'document'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
            { name: '@expo/vector-icons', message: 'Use Icon; this import bundles every font.' },
          ],
          patterns: [{ group: BUILD_TIME_PACKAGES, message: 'This package is for scripts/ only.' }],
        },
      ],
    },
  },
]);
