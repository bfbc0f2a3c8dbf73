const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const tests = ['**/__tests__/**', '**/*.test.*'];
const rules = ['src/features/**', 'src/countries/**', 'src/lib/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.tools', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['*.js', 'tools/**', 'plugins/**', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // tsc checks these, without parsing every imported package a second time.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'description', 'message', 'placeholder', 'aria-label', 'hint'],
          },
        },
      ],
    },
  },
  {
    files: rules,
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo*', 'jotai'],
              message: 'Rules are plain TypeScript: no React, storage or phone.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a random source as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as an argument.',
        },
      ],
    },
  },
]);
