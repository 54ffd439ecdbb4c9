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

/** Tests of the code that differs by platform, and of whole jobs, which run on Android too. */
const ANDROID_TESTS = [
  '**/components/App.test.tsx',
  '**/components/{ui,settings/formulas,calculator/singlePipe}/*.test.tsx',
  '**/test/acceptance/*.test.tsx',
  '**/test/releaseEntry.test.tsx',
];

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
  maxWorkers: '100%',
  // A worker retains the modules of each screen test file. Above about 2 GB it takes longer to exit
  // than the 500 ms that Jest allows, so it is restarted before that.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', ...NATIVE_TESTS.map((pattern) => `!${pattern}`)],
    },
    createPhoneProject('ios', ['**/*.test.tsx', ...NATIVE_TESTS]),
    createPhoneProject('android', ANDROID_TESTS),
  ],
};
