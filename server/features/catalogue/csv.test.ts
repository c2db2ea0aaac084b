import fc from 'fast-check';
import Papa from 'papaparse';
import { PLATFORM_IDS, PLATFORMS } from '../../../src/utils/rules/platforms';
import { decodeText } from '../../infra/text/textFile';
import { marketForEachTest } from '../../testing/eachTest';
import { parseGames } from './csv';
import { mergeGames } from './merge';

const ROWS = [
  ['title', 'platform', 'year', 'screenshots', 'description'],
  ['Moon; Farmer, 2', 'PlayStation 4', '2019', 'https://a.example/1.jpg https://a.example/2.jpg', 'Two\n"lines"'],
  ['moon; farmer, 2', 'Nintendo Switch', '2019', '', ''],
  ['Moon; Farmer, 2', 'Wii', '', '', ''],
];
const read = text => parseGames(decodeText(Buffer.from(text)));

test('rows with one title and year are one game', () => {
  expect(read(Papa.unparse(ROWS)).games).toMatchObject([
    {
      title: 'Moon; Farmer, 2',
      releaseYear: 2019,
      platforms: ['switch', 'ps4'],
      screenshotUrls: ROWS[1][3].split(' '),
      description: 'Two\n"lines"',
    },
    { releaseYear: null, platforms: ['wii'] },
  ]);
});

test('however a spreadsheet saves the file, the games are the same', () => {
  const form = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    mark: fc.constantFrom('', '\ufeff'),
    title: fc.constantFrom([], [['My games, 2027']], [['sep=;'], ['']]),
    shouts: fc.boolean(),
    gaps: fc.boolean(),
    reversed: fc.boolean(),
  });
  fc.assert(
    fc.property(form, ({ mark, title, shouts, gaps, reversed, ...options }) => {
      const rows = ROWS.map((row, line) =>
        row.map((cell, column) => (shouts && (line === 0 || column === 1) ? ` ${cell.toUpperCase()} ` : cell)),
      )
        .map(row => (reversed ? row.reverse() : row))
        .flatMap(row => (gaps ? [row, ['', '', ''], ['']] : [row]));
      expect(read(mark + Papa.unparse([...title, ...rows], options))).toEqual(read(Papa.unparse(ROWS)));
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('every platform is known by its id and its names', () => {
  for (const id of PLATFORM_IDS) {
    for (const name of [id, PLATFORMS[id].name, PLATFORMS[id].short])
      expect(read(`title,platform\nA,${name}`).games[0].platforms).toEqual([id]);
  }
  expect(read('title,platform\nA,"Sony PS 4 / Xbox Series X/S, nintendo wii u"').games[0].platforms).toEqual([
    'ps4',
    'xboxseries',
    'wiiu',
  ]);
});

test('marks left by lists and spreadsheets are undone, and the operator is told of lost years', () => {
  const { games, notices } = read(
    'title,platform,year,genre\n"Moon Farmer, The",ps4,2019.0,\nStar Baker[note 21],ps4,1905,\nN+,ds,2008-08-26,\nN++,ds,2008,',
  );
  expect(games.map(game => [game.title, game.releaseYear])).toEqual([
    ['The Moon Farmer', 2019],
    ['Star Baker', null],
    ['N+', 2008],
    ['N++', 2008],
  ]);
  expect(notices).toEqual([expect.stringContaining('“genre”'), expect.stringContaining('first on line 3')]);
});

test.each([
  ['title,platform\n"A\nB",ps4\n\nC,Gamecub', 'Line 5: “Gamecub” is not a known platform'],
  ['title,platform\n,ps4', 'Line 2: the title is empty'],
  ['title,platform,year\nA,ps4,19', 'Line 2: “19” is not a year'],
  ['title,platform\nA, B,ps4', 'Line 2: it has more values'],
  ['title,platform,cover\nA,ps4,javascript:alert(1)', 'is not a web address'],
  ['title,platform\nA,ps4\n"B,ps4\nC,ps4', 'Line 3: a quoted value'],
  ['title,year\nA,2019', '“title” and “platform”'],
  ['title,platform,Title\nA,ps4,B', 'two columns'],
  ['title,platform\n', 'no games'],
  [Buffer.from('title,platform\nPokémon,ds', 'latin1'), 'not UTF-8'],
])('%j is refused: %s', (text, message) => expect(() => read(text)).toThrow(message));

describe('importing', () => {
  const market = marketForEachTest();

  test('again changes no id, and a later file only adds', async () => {
    const { db } = market.context;
    const { games } = read(Papa.unparse(ROWS));
    expect(await mergeGames(db, games)).toEqual({ added: 2, updated: 0, unchanged: 0 });
    const { id } = await market.visitor.game('moon farmer');
    expect(await mergeGames(db, games)).toEqual({ added: 0, updated: 0, unchanged: 2 });
    expect(await mergeGames(db, read('title,platform,year\nMOON FARMER 2,ps5,2019').games)).toEqual({
      added: 0,
      updated: 1,
      unchanged: 0,
    });
    expect(await market.visitor.get(`/games/${id}`)).toMatchObject({
      title: 'Moon; Farmer, 2',
      platforms: ['switch', 'ps5', 'ps4'],
      description: 'Two\n"lines"',
    });
  });
});
