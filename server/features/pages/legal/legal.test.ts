import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { readSettings } from '#server/settings';
import { ENGLISH } from '#server/testing/english';
import { scratchFolder } from '#server/testing/fixtures';
import { startInMemory } from '#server/testing/inMemory';
import type { Block } from '#src/utils/rules/core/legalViews';
import { escapeMarkdown, parseMarkdown } from './markdown';
import { legalNotes, loadLegalPages } from './pages';

const OPERATOR = {
  OPERATOR_NAME: 'Sample *Games* & <Co> [Ltd]',
  OPERATOR_ADDRESS: '1 Sample Street\r\n10967 Berlin',
  OPERATOR_EMAIL: 'help_desk@example.com',
};

const spansOf = (blocks: Block[]) =>
  blocks.flatMap(({ content }) => ('spans' in content ? content.spans : 'rows' in content ? content.rows.flat(2) : []));
const textOf = (blocks: Block[]) =>
  spansOf(blocks)
    .map(span => span.text)
    .join('');
const pagesWith = (env, language = 'en') =>
  Object.fromEntries(Object.entries(loadLegalPages(readSettings(env))).map(([id, page]) => [id, page[language]]));

let folder: string;
beforeEach(() => void (folder = scratchFolder()));
afterEach(() => fs.rmSync(folder, { recursive: true }));
const save = (name, content) => fs.writeFileSync(path.join(folder, name), content);

test('a visitor reads each page, with the operator’s details as they were typed', async () => {
  const market = await startInMemory({ env: OPERATOR });
  try {
    for (const id of ['terms', 'privacy', 'imprint']) {
      const { blocks } = await market.visitor.get(`/legal/${id}`);
      expect(textOf(blocks)).toContain(OPERATOR.OPERATOR_NAME);
      expect(textOf(blocks)).toContain('1 Sample Street, 10967 Berlin');
      expect(textOf(blocks)).not.toMatch(/undefined|NaN|not given/);
      expect(spansOf(blocks).map(span => span.url)).toContain('mailto:help_desk@example.com');
    }
  } finally {
    await market.close();
  }
});

test('an unset detail is said plainly, and a real server’s greeting names its setting', () => {
  const env = { OPERATOR_NAME: 'Sample Games' };
  expect(textOf(pagesWith(env).imprint.blocks)).toContain('Postal address: not given by the operator');
  expect(legalNotes(readSettings(env))).toEqual([expect.stringMatching(/Set OPERATOR_ADDRESS, OPERATOR_EMAIL$/)]);
  expect(legalNotes(readSettings(env, { demo: true }))).toEqual([]);
  expect(legalNotes(readSettings(OPERATOR))).toEqual([]);
});

test.each([
  ['Mailgun', { MAILGUN_API_KEY: 'key', MAILGUN_DOMAIN: 'example.com' }],
  ['database host', { DATABASE_URL: 'postgres://db.example/games' }],
  ['search host', { BONSAI_URL: 'https://search.example' }],
  ['storage host', { S3_URL: 'https://s3.example/photos', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' }],
  ['banners.example', { BANNER_IMAGE_URL: 'https://banners.example/a.png', BANNER_LINK_URL: 'https://example.com' }],
  ['https://games.example/account', { PUBLIC_URL: 'https://games.example' }],
])('the privacy notice names %s only where it is set up', (name, env) => {
  expect(textOf(pagesWith(env).privacy.blocks)).toContain(name);
  expect(textOf(pagesWith({}).privacy.blocks)).not.toContain(name);
});

const UMLAUTS = '# Größe\r\n\r\n25 €\r\n';
test.each([
  ['terms.md', Buffer.from(`\ufeff${UMLAUTS}`)],
  ['Terms.MD', Buffer.from(`\ufeff${UMLAUTS}`, 'utf16le')],
  ['TERMS.markdown', Buffer.from(`\ufeff${UMLAUTS}`, 'utf16le').swap16()],
  ['terms.md.txt', Buffer.from(UMLAUTS, 'utf16le')],
])('%s replaces its page alone, and its version follows the text and not the encoding', (name, bytes) => {
  save(name, bytes);
  const { terms, privacy } = pagesWith({ PAGES_DIR: folder });
  expect(terms.blocks.map(block => block.content.kind)).toEqual(['heading', 'paragraph']);
  expect(textOf(terms.blocks)).toBe('Größe25 €');
  expect(privacy).toEqual(pagesWith({}).privacy);
  save(name, '# Größe\n\n25 €');
  expect(pagesWith({ PAGES_DIR: folder }).terms.version).toBe(terms.version);
  save(name, '# Größe\n\n26 €');
  expect(pagesWith({ PAGES_DIR: folder }).terms.version).not.toBe(terms.version);
});

test.each([
  ['does not exist', {}, 'missing'],
  ['is a file', { 'terms.md': 'Text' }, 'terms.md'],
  ['has none of', { 'agb.md': 'Text' }, ''],
  ['is empty', { 'terms.md': ' \n' }, ''],
  ['Keep one', { 'terms.md': 'One', 'terms.markdown': 'Two' }, ''],
  ['Save it as UTF-8', { 'terms.md': Buffer.from('Größe', 'latin1') }, ''],
])('a wrong PAGES_DIR is refused: %s', (problem, files, within) => {
  for (const [name, content] of Object.entries(files)) save(name, content);
  expect(() => pagesWith({ PAGES_DIR: path.join(folder, within) })).toThrow(new RegExp(`^PAGES_DIR: .*${problem}`));
});

test('HTML and unsafe links stay text', () => {
  const source = '<script>alert(1)</script> [a](javascript:alert(2)) [b](intent://x) [c](//example) [d](privacy.md)';
  const blocks = parseMarkdown(ENGLISH, source);
  expect(textOf(blocks)).toBe('<script>alert(1)</script> [a](javascript:alert(2)) b (intent://x) c (//example) d');
  expect(spansOf(blocks).flatMap(span => span.url ?? [])).toEqual(['/privacy']);
});

test('lists keep their numbers and their nesting', () => {
  const blocks = parseMarkdown(ENGLISH, '3. a\n   - b\n\n     c\n4. > d');
  expect(blocks.map(block => block.margins)).toEqual([['3.'], ['', '•'], ['', ''], ['4.', '>']]);
});

test('no word of any mix of Markdown is lost', () => {
  const forms = [
    'W',
    '# W',
    '- W\n  1. W',
    '> W',
    '**W** _W_ ~~W~~ `W`',
    '```\nW\n```',
    '    W',
    '<p>W</p>',
    '![W](W.png)',
    '[W](https://example.com "W")',
    '[W]: W',
    '|W|W|\n|-|-|\n|W|\n|W|W|W|',
    'W\n===',
  ];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...forms), fc.constantFrom('\n', '\n\n'))), parts => {
      let count = 0;
      const source = parts
        .flat()
        .join('')
        .replace(/W/g, () => `w${count++}x`);
      const text = textOf(parseMarkdown(ENGLISH, source)).toLowerCase();
      for (let word = 0; word < count; word++) expect(text).toContain(`w${word}x`);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an escaped value stands for itself', () => {
  fc.assert(
    fc.property(
      fc.string(),
      value => void expect(textOf(parseMarkdown(ENGLISH, `a ${escapeMarkdown(value)} z`))).toBe(`a ${value} z`),
    ),
    { seed: 1 },
  );
});

test('terms.de.md stands beside terms.md, and a change to either is a new version of both', () => {
  const terms = language => pagesWith({ PAGES_DIR: folder }, language).terms;
  save('terms.de.md', 'Unsere Regeln');
  expect(textOf(terms('en').blocks)).toBe('Unsere Regeln');
  save('terms.md', 'Our rules');
  expect(['en', 'de'].map(language => textOf(terms(language).blocks))).toEqual(['Our rules', 'Unsere Regeln']);
  const { version } = terms('en');
  save('terms.de.md', 'Neue Regeln');
  expect(terms('en').version).not.toBe(version);
  expect(terms('de').version).toBe(terms('en').version);
});
