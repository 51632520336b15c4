const expo = require('eslint-config-expo/flat');
const unusedImports = require('eslint-plugin-unused-imports');

// Top to bottom: a layer may import only from its own row and the rows under it.
const LAYERS = [['screens'], ['components', 'hooks'], ['stores', 'api'], ['services'], ['domain']];
const UI_LIBRARIES = ['react', 'react-*', 'expo', 'expo-*', '@react-*/*', 'zustand', 'axios'];
const TESTS = ['**/__tests__/**', 'e2e/**', 'jest.setup.js'];

const inApp = (folder) => [`@/${folder}`, `@/${folder}/*`];
const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message },
          { group: ['@/navigators/*'], allowTypeImports: true, message: 'Only route types come from navigators.' },
          { regex: '^\\.\\./\\.\\./', message: 'Import from @/, @contract/ or @server/ instead of climbing folders.' },
          { group: ['@/design-system/*'], message: 'Import from @/design-system.' },
        ],
      },
    ],
  },
});

const layerRules = LAYERS.map((folders, row) => {
  const above = LAYERS.slice(0, row).flat().flatMap(inApp);
  const looks = row > 1 ? inApp('design-system') : [];
  const libraries = folders.includes('domain') ? UI_LIBRARIES : [];
  return forbid(
    folders.map((folder) => `app/${folder}/**`),
    [...above, ...looks, ...libraries, '@server/*'],
    'Imports run one way: screens, components and hooks, stores and api, services, domain, contract.',
  );
});

module.exports = [
  { ignores: ['dist/', '.cache/', '.expo/', 'ios/', 'android/', 'test-results/', '**/*.generated.*'] },
  ...expo,
  {
    plugins: { 'unused-imports': unusedImports },
    rules: {
      'unused-imports/no-unused-imports': 'error',
      // Text is drawn by React Native, never parsed as HTML.
      'react/no-unescaped-entities': 'off',
      // These parse every dependency again to find what tsc and the tests already report.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  // A Jest mock and a fresh copy of a module can only be had by `require`.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['app/**', 'App.tsx'],
    ignores: ['app/design-system/primitives/palette.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in palette.ts.' },
      ],
    },
  },
  ...layerRules,
  forbid(['app/design-system/**'], LAYERS.flat().flatMap(inApp), 'The design system knows nothing of the app.'),
  forbid(['contract/**'], ['@/*', '@server/*', 'node:*', ...UI_LIBRARIES], 'The contract stands alone.'),
  forbid(['server/**'], ['@/*', ...UI_LIBRARIES], 'The server shares only contract/ with the app.'),
];
