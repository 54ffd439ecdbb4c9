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

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch,
    resolver: '<rootDir>/test/setup/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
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
  // Screen tests (.tsx) run under both presets. Pure logic (.ts) is platform-independent.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
