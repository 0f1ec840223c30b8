const restrictImports = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message: 'Imports run presentation > infrastructure > data > domain.' },
          { group: ['**/dev/**'], message: 'Shipped code must not import dev/.' },
        ],
      },
    ],
  },
});

const FIREBASE = ['firebase', 'firebase/*', 'firebase-admin', 'firebase-admin/*'];
const REACT = ['react', 'react-native'];
const UNSUPPORTED_INTL_APIS = ['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'functions/lib/', 'android/', 'ios/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'no-restricted-properties': [
      'error',
      ...UNSUPPORTED_INTL_APIS.map(property => ({
        object: 'Intl',
        property,
        message: 'Hermes does not implement this API.',
      })),
      { property: 'formatToParts', message: 'Hermes on iOS does not implement this API.' },
    ],
  },
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    restrictImports(
      ['src/domain/**'],
      ['**/data/**', '**/infrastructure/**', '**/presentation/**', ...FIREBASE, ...REACT],
    ),
    restrictImports(['src/data/**'], ['**/infrastructure/**', '**/presentation/**']),
    restrictImports(['src/infrastructure/**'], ['**/presentation/**']),
    restrictImports(['src/presentation/**', 'App.tsx', 'ReleaseRoot.tsx', 'index.js'], FIREBASE),
    restrictImports(
      ['functions/src/**'],
      ['**/src/data/**', '**/src/infrastructure/**', '**/src/presentation/**'],
    ),
  ],
};
