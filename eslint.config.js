const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      // These parse every imported package and duplicate the type checker.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'import/no-restricted-paths': [
        'error',
        {zones: [{target: '.', from: ['./dev', './test']}]},
      ],
    },
  },
]);
