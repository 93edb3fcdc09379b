const js = require('@eslint/js');
const {defineConfig} = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE_FILES = ['App.tsx', '{src,domain,functions,native,dev,scripts,bench}/**/*.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

function forbidImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})/`,
      message: 'See docs/architecture.md for the direction of imports.',
    },
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: packages.length > 0 ? [...patterns, {group: packages}] : patterns},
      ],
    },
  };
}

const SERVER_PACKAGES = ['node:*', 'firebase-admin', 'firebase-functions', 'dayjs/plugin/timezone'];
const APP_FORBIDDEN_DIRECTORIES = ['functions', 'native', 'dev', 'test', 'bench'];

module.exports = defineConfig(
  {ignores: ['build', '.data', 'android', 'ios']},
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: ['error', 'always', {null: 'ignore'}]}},
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended]},
  {
    files: SOURCE_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
  {files: ['test/journeys/**'], rules: {'no-empty-pattern': 'off'}},
  forbidImports(
    ['domain/**'],
    ['src', ...APP_FORBIDDEN_DIRECTORIES],
    [...SERVER_PACKAGES, 'react', 'react-native', 'firebase'],
  ),
  forbidImports(['functions/**'], ['src', 'native', 'dev', 'test', 'bench']),
  forbidImports(['App.tsx', 'src/**'], APP_FORBIDDEN_DIRECTORIES, SERVER_PACKAGES),
  forbidImports(['src/screens/**'], APP_FORBIDDEN_DIRECTORIES, [
    ...SERVER_PACKAGES,
    'react-native-paper',
  ]),
  forbidImports(['index.js', 'native/**'], ['functions', 'dev', 'test', 'bench'], SERVER_PACKAGES),
  {
    files: ['App.tsx', '{src,domain,native}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer', 'window', 'document'].map(
          name => ({name, message: HERMES_MESSAGE}),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'AbortSignal', property: 'timeout'},
          {object: 'URL', property: 'canParse'},
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Segmenter',
            'Locale',
          ].map(property => ({object: 'Intl', property})),
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
);
