import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '{e2e,test,server/test}/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const missingHermesGlobals = [
  'crypto',
  'TextDecoder',
  'structuredClone',
  'Iterator',
].map(name => ({ name, message: HERMES_MESSAGE }));
const browserGlobals = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
].map(name => ({ name, message: 'Access browser APIs through the Device.' }));
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'DisplayNames' },
].map(entry => ({ ...entry, message: HERMES_MESSAGE }));
const iteratorHelperCall = {
  selector:
    'CallExpression > MemberExpression.callee[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: HERMES_MESSAGE,
};

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'dist',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      '@typescript-eslint/no-extraneous-class': [
        'error',
        { allowWithDecorator: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['{src,web,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{src,contract}/**/*.{ts,tsx}'],
    ignores: ['src/device/browser/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingHermesGlobals,
        ...browserGlobals,
      ],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-syntax': ['error', iteratorHelperCall],
    },
  },
);
