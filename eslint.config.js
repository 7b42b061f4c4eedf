const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'data', 'coverage', 'test-results', '.expo'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['domain/**'], '^(?!zod$|\\./)', 'domain/ imports only zod.'),
  forbidImports(
    ['server/**'],
    '^(@|(\\.\\./)*\\.\\.)/(src|components)/',
    'The server never imports the app.',
  ),
  forbidImports(
    ['App.tsx', 'src/**', 'components/**'],
    '(^|/)server/|^lucide-react-native$',
    'The app never imports the server, and imports icons one by one.',
  ),
  forbidImports(
    ['src/sync/**'],
    '(^|/)server/|^(react|expo|zustand)',
    'src/sync has no React and no platform.',
  ),
]);
