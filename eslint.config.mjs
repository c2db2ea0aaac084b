import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'jest/**'];

export default typescript.config(
  { ignores: ['dist', 'data', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  { files: ['App.tsx', 'src/**'], ignores: TESTS, ...reactHooks.configs.flat.recommended },
  {
    files: ['src/**', 'server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(?!\\.\\./|scripts/|\\w+\\.json$)',
              message: 'Use #src/…, #server/… or #jest/… in place of climbing folders.',
            },
          ],
        },
      ],
    },
  },
  // Reducers change Immer drafts.
  { files: ['src/utils/{state,drafts}/**'], rules: { '@typescript-eslint/no-dynamic-delete': 'off' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="click"]',
          message: 'Use click() from support/actions: the app takes two quick clicks on one spot as one.',
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
