const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

/** Tests of code that imports a native module, and so needs a phone preset without rendering. */
const NATIVE_TESTS = ['**/*.native.test.ts', '**/lib/billing/*.test.ts'];

const SHARED_OPTIONS = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

function createPhoneProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...SHARED_OPTIONS,
    testMatch,
    resolver: '<rootDir>/test/setup/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeMocks.js',
      '<rootDir>/test/setup/consoleGuard.js',
    ],
  };
}

module.exports = {
  // The first screen test transforms all of React Native when the cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', ...NATIVE_TESTS.map((pattern) => `!${pattern}`)],
    },
    createPhoneProject('ios', ['**/*.test.tsx', ...NATIVE_TESTS]),
    createPhoneProject('android', ['**/*.test.tsx']),
  ],
};
