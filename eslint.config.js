const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_PATHS = ['./index.ts', './App.tsx', './src', './domain', './functions/src'];
const PRODUCT_FILES = ['index.ts', 'App.tsx', '{src,domain,functions/src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_MESSAGE = 'Hermes does not support this reliably. See docs/phones.md.';

// Outermost first: a layer imports only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'store', 'services'];

const appLayerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  message: `Imports run one way: ${APP_LAYERS.join(' → ')} → domain.`,
}));

const importZones = [
  ...appLayerZones,
  { target: PRODUCT_PATHS, from: ['./dev', './test', './bench'] },
  { target: ['./src', './domain'], from: './functions' },
  { target: ['./functions', './domain'], from: './src' },
  { target: './functions/src/core', from: './functions/src', except: ['./core', './providers'] },
  { target: './functions/src/providers', from: './functions/src', except: ['./providers'] },
];

// These pass in Node, Chromium and tsc, and are missing or wrong in Hermes, the phones' engine.
const hermesRestrictions = [
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
  ...['toSorted', 'formatToParts', 'formatRange', 'tz'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const iteratorHelperRestriction = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  message: `Spread the iterator into an array first. ${HERMES_MESSAGE}`,
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '**/.cache', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package; tsc and the test runners report the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-console': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...['window', 'document', 'navigator', 'location', 'localStorage'].map((name) => ({
          name,
          message: 'Browser APIs belong in a .web.ts file.',
        })),
      ],
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': ['error', iteratorHelperRestriction],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['firebase*', 'react*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        ...hermesRestrictions,
      ],
      'no-restricted-syntax': [
        'error',
        iteratorHelperRestriction,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'domain/ has no clock. Pass the current time as a parameter.',
        },
      ],
    },
  },
]);
