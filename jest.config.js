const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@generated/(.*)$': '<rootDir>/assets/generated/$1',
};

/** Name prefixes of the packages that ship ES modules or Flow, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'nativewind',
  'react-native',
  'standard-navigation',
];

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = preset.transform['\\.[jt]sx?$'];
  const [transformer, { caller }] = babelTransform;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    moduleNameMapper: { ...moduleNameMapper, ...preset.moduleNameMapper },
    transform: {
      '\\.(bin|css|dat)$': '<rootDir>/dev/testing/assetTransformer.js',
      // Metro applies the React Compiler to the app's source, so the tests do too.
      '^(?!.*node_modules).*/src/.+(?<!\\.test)\\.tsx?$': [
        transformer,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.mjs$': babelTransform,
      ...preset.transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // Jest's lookup of a global is slow enough to dominate the geometry tests.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'scripts',
      testMatch: ['<rootDir>/{plugins,scripts}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/(android|ios|dev/dist)/'],
      moduleNameMapper,
      transformIgnorePatterns: ['/node_modules/(?!d3-|internmap|expo/virtual)'],
    },
  ],
};
