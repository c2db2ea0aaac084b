import fs from 'node:fs';
import { Linter } from 'eslint';
import plist from 'plist';
import { findFaults } from './findFaults';
import { noSentences } from './noSentences.cjs';
import { permissionPrompts } from './permissionPrompts';

const en = { ui: { hello: 'Hello {{name}}' } };
const USE = { 'src/components/A.tsx': "t('ui.hello')" };

test.each([
  [{ en, de: { ui: { hello: 'Hallo {{name}}' } } }, USE, []],
  [{ en, de: {} }, USE, ['de lacks ui.hello']],
  [{ en }, {}, ['Nothing uses ui.hello']],
  [{ en, de: { ui: { hello: 'Hallo {{wer}}' } } }, USE, [expect.stringContaining('(wer) in de, and (name)')]],
  [{ en, de: { ui: { hello: '{{name}}', bye: 'Tschüs' } } }, USE, ['de has ui.bye, which English lacks']],
  [
    {
      en: { ui: { hello: { one: 'One', other: 'Many' } } },
      pl: { ui: { hello: { one: 'a', many: 'b', other: 'c' } } },
    },
    USE,
    ['pl lacks the plural form few of ui.hello'],
  ],
  [
    { en: { adPage: { ask: 'Ask' } } },
    { 'src/pages/browse/B.tsx': "t('adPage.ask')" },
    ['src/pages/browse/B.tsx is downloaded without adPage.ask'],
  ],
])('catalogues and sources, case %#', (catalogues, sources, faults) => {
  expect(findFaults(catalogues, sources)).toEqual(faults);
});

const lint = code =>
  new Linter().verify(code, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { text: { rules: { noSentences } } },
    rules: { 'text/noSentences': 'error' },
  });

test.each([
  '<Text>Sold</Text>',
  '<Button label={isSold ? "Sold" : t("ad.onSale")} />',
  '<View aria-label={`Photo ${number}`} />',
  'toast("Saved")',
  'new Refusal(409, "This ad is gone")',
  'send({ subject: "Hello" })',
  'const line = `${name} has accepted your offer`',
])('ESLint refuses %s', code => expect(lint(code)).toMatchObject([{ ruleId: 'text/noSentences' }]));

test.each(['<Text tone="muted">{t("ad.onSale")}</Text>', 'new Error("This is for the log")'])(
  'ESLint allows %s',
  code => expect(lint(code)).toEqual([]),
);

test('Info.plist has the English permission prompts, and each has its German one', () => {
  const info = plist.parse(fs.readFileSync('ios/GameClassifieds/Info.plist', 'utf8'));
  const prompts = Object.entries(info).filter(([name]) => name.endsWith('UsageDescription'));
  const { strings } = permissionPrompts();
  expect(Object.keys(strings).sort()).toEqual(prompts.map(([name]) => name).sort());
  for (const [name, text] of prompts) {
    expect(strings[name].localizations.en.stringUnit.value).toBe(text);
    expect(strings[name].localizations.de.stringUnit.value).toMatch(/Spiel/);
  }
});
