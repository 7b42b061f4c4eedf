const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

/** Each may import only those before it, so there are no circles among them. */
const FEATURES = [
  'notifications',
  'teams',
  'auth',
  'robots',
  'machines',
  'parts',
  'work',
  'media',
  'catalog',
  'inventory',
  'cad',
  'analytics',
];

const THE_APP = '^(@|(\\.\\./)*\\.\\.)/(src|components)/';
const THE_ENTRY_POINTS = '^@/(server/(app|cli)|demo)';
const SLOW_IN_HERMES = 'This is slow in Hermes. Use naturalOrder or plainOrder.';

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
      'import/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
    },
  },
  {
    files: ['{components,domain,src}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: SLOW_IN_HERMES },
        { object: 'Intl', property: 'Collator', message: SLOW_IN_HERMES },
      ],
    },
  },
  forbidImports(
    ['domain/**'],
    '^(?!zod$|\\.\\.?/)|^\\.\\./\\.\\./(?!package\\.json$)',
    'domain/ imports only zod.',
  ),
  forbidImports(['server/**'], THE_APP, 'The server never imports the app.'),
  forbidImports(
    ['server/core/**'],
    `${THE_APP}|${THE_ENTRY_POINTS}|/features/`,
    'Core imports no feature: server/app.ts hands them to it.',
  ),
  ...FEATURES.map((feature, index) => {
    const later = FEATURES.slice(index + 1).join('|') || 'none';
    return forbidImports(
      [`server/features/${feature}/**`],
      `${THE_APP}|${THE_ENTRY_POINTS}|^(@/server/features|\\.\\.(/\\.\\.)*)/(${later})(/|$)`,
      'A feature imports only those before it in FEATURES. To reach a later one, emit an event.',
    );
  }),
  forbidImports(['demo/**'], `${THE_APP}|(^|/)server/`, 'The demo is a client of the API.'),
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
