import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { noSentences } from './scripts/text/noSentences.cjs';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'jest/**'];

/** The catalogue itself, names of things, and what only an operator reads. */
const WITHOUT_READERS = [
  'src/utils/text/**',
  'src/utils/rules/game/platform*',
  'src/utils/rules/list/{lineTokens,listLine,listColumns}.ts',
  'server/features/catalogue/{igdb/**,libretro/**,lists/**,open/**,lookalikes.ts,pacedFetch.ts}',
  'server/infra/http/download.ts',
  'server/features/pages/ownIcons.ts',
  'server/features/places/{download,geonames,otherNames}.ts',
  'server/features/pages/legal/{pageFiles,pages}.ts',
  'server/features/search/**',
  'server/features/curation/joinGames.ts',
  'server/infra/mail/{localMail,mailgun,smtp}.ts',
];

const banned = (...rules) => ({
  'no-restricted-syntax': ['error', ...rules.map(([selector, message]) => ({ selector, message }))],
});
const UNREVISED_WRITE = [
  'CallExpression:matches([callee.property.name=/^(updateTable|insertInto|deleteFrom)$/][arguments.0.value=/^(ads|games)\\b/], [callee.name="insertAll"][arguments.1.value=/^(ads|games)$/])',
  'Write ads and games through infra/db/revisions.ts, or search will not notice.',
];
const AD_WRITE = [
  'CallExpression[callee.name=/Revised$/][arguments.1.value="ads"]',
  'Use changeAd or createAd, which keep the limits and set off what follows.',
];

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
  {
    files: ['App.tsx', 'src/**', 'server/features/**', 'server/app.ts', 'server/infra/{http,mail}/**'],
    ignores: [...TESTS, ...WITHOUT_READERS],
    plugins: { text: { rules: { 'no-sentences': noSentences } } },
    rules: { 'text/no-sentences': 'error' },
  },
  // Reducers change Immer drafts.
  { files: ['src/utils/{state,drafts}/**'], rules: { '@typescript-eslint/no-dynamic-delete': 'off' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['server/**'], ignores: [...TESTS, '**/migrations/**'], rules: banned(UNREVISED_WRITE, AD_WRITE) },
  // The samples are written in bulk, into a folder without members.
  {
    files: ['server/features/selling/changeAd.ts', 'server/demo/{seed,sampleDeals}.ts'],
    rules: banned(UNREVISED_WRITE),
  },
  {
    files: ['e2e/**'],
    rules: banned([
      'CallExpression[callee.property.name="click"]',
      'Use click() from support/actions: the app takes two quick clicks on one spot as one.',
    ]),
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
