const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', 'dist', 'test-results', 'playwright-report']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', '**/server/**'] }] },
  },
  {
    files: ['*.config.*', '{bench,dev,e2e,plugins,scripts,server,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
