const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const RELEASE_CODE = ['./index.ts', './components', './providers', './lib'];
const UI_PROVIDERS = ['./ThemeProvider.tsx'];

/** A lib directory imports only from the layers before its own. */
const LIB_LAYERS = [
  ['units', 'theme', 'storage', 'modules', 'plugins'],
  ['catalog'],
  ['demand'],
  ['hydraulics'],
  ['calculation'],
  ['report'],
  ['export'],
  ['history', 'settings', 'billing', 'ads'],
];

const LIB_ZONES = LIB_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./lib/${directory}`,
    from: LIB_LAYERS.slice(layerIndex)
      .flat()
      .filter((other) => other !== directory)
      .map((other) => `./lib/${other}`),
    message: 'A lib directory imports only from earlier layers of LIB_LAYERS.',
  })),
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './lib', from: ['./providers', './components'] },
            { target: './providers', from: './components' },
            { target: RELEASE_CODE, from: ['./dev', './test'] },
            { target: './components/ui', from: './providers', except: UI_PROVIDERS },
            ...LIB_ZONES,
          ],
        },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
