const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/__tests__/**'];
const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-file-system',
  'react-native-audio-api',
  'react-native-tcp-socket',
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test'],
              message: 'The app must build without dev/ and test/.',
            },
            {
              target: ['./src/!(native)/**', './src/*.tsx', './dev/**'],
              from: './src/native',
              message: 'Only index.ts imports src/native/. Depend on src/services/ instead.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**'],
    rules: { 'no-console': 'error', 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  {
    files: ['src/features/player/{engine,protocol}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
          message: 'JavaScript timers stop on a locked Android phone. Use the Scheduler.',
        },
      ],
    },
  },
]);
