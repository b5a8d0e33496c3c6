const reactNative = require('@react-native/eslint-config/flat');

const tests = ['**/*.test.{ts,tsx}'];

const folders = (names, message, allowTypeImports = false) => ({
  regex: `^\\.\\.?/(\\.\\./)*(${names.join('|')})(/|$)`,
  caseSensitive: true,
  message,
  allowTypeImports,
});

const devCode = folders(
  ['dev', 'test'],
  'Nothing that ships imports dev/ or test/.',
);
const realServices = folders(
  ['services'],
  'Import only types from services, and get the things from useServices().',
  true,
);
const upwards = names =>
  folders(
    names,
    'Imports point one way: screens, hooks and store, services, packages.',
  );
const phoneCode = {
  regex: 'react-native|^@react-navigation/|(^|/)mobile(/|$)',
  message:
    'Packages and the backend import no React Native and nothing from the app.',
};
const views = ['App', 'screens', 'navigation', 'components'];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [devCode, ...patterns] }],
  },
});

const message = 'Hermes, the phone’s JavaScript engine, lacks this.';
const hermesGaps = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer'].map(name => ({
      name,
      message,
    })),
    { name: '__DEV__', message: 'Hand it in from a dev entry point.' },
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts'].map(property => ({ property, message })),
    ...['Object', 'Map'].map(object => ({
      object,
      property: 'groupBy',
      message,
    })),
    ...[
      'PluralRules',
      'DisplayNames',
      'ListFormat',
      'RelativeTimeFormat',
      'Locale',
      'Segmenter',
    ].map(property => ({ object: 'Intl', property, message })),
  ],
};

module.exports = [
  { ignores: ['mobile/{android,ios,vendor}/', 'backend/dist/'] },
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: {
      parserOptions: {
        babelOptions: {
          configFile: require.resolve('./mobile/babel.config.js'),
        },
      },
    },
  },
  { linterOptions: { noInlineConfig: true } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/index.js', 'mobile/src/**', 'packages/**'],
    ignores: tests,
    rules: hermesGaps,
  },
  // A later entry replaces an earlier one for the files they share.
  forbidImports(['mobile/index.js']),
  forbidImports(['mobile/src/**'], realServices),
  forbidImports(
    ['mobile/src/{hooks,store}/**'],
    realServices,
    upwards(['App', 'screens', 'components']),
  ),
  forbidImports(
    ['mobile/src/ui/**'],
    realServices,
    upwards([...views, 'store']),
  ),
  forbidImports(
    ['mobile/src/services/**'],
    upwards([...views, 'hooks', 'store']),
  ),
  forbidImports(['packages/**', 'backend/**'], phoneCode),
  forbidImports(
    ['backend/src/services/**'],
    phoneCode,
    folders(['routes', 'middleware'], 'Services know nothing of HTTP.'),
  ),
];
