import fc from 'fast-check';
import Papa from 'papaparse';
import { mergeGames } from '#server/features/catalogue/merge';
import { decodeText } from '#server/infra/text/textFile';
import { marketForEachTest } from '#server/testing/eachTest';
import { PLATFORM_IDS, PLATFORMS } from '#src/utils/rules/game/platforms';
import { parseGames } from './csv';

const ROWS = [
  ['title', 'platform', 'year', 'screenshots', 'description'],
  ['Moon; Farmer, 2', 'PlayStation 4', '2019', 'https://a.example/1.jpg https://a.example/2.jpg', 'Two\n"lines"'],
  ['moon; farmer, 2', 'Nintendo Switch', '2019', '', ''],
  ['Moon; Farmer, 2', 'Wii', '', '', ''],
];
const read = text => parseGames(decodeText(Buffer.from(text)));

test('each row is read', () => {
  expect(read(Papa.unparse(ROWS)).games).toMatchObject([
    {
      title: 'Moon; Farmer, 2',
      releaseYear: 2019,
      platforms: ['ps4'],
      screenshotUrls: ROWS[1][3].split(' '),
      description: 'Two\n"lines"',
    },
    { releaseYear: 2019, platforms: ['switch'] },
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
  ['XB', 'xbox'],
  ['GB', 'gameboy'],
  ['GBA', 'gba'],
  ['GEN', 'megadrive'],
  ['PAL Playstation 4', 'ps4'],
  ['JP Nintendo Switch', 'switch'],
  ['PAL Xbox Series X', 'xboxseries'],
  ['GameCube (NTSC-U)', 'gamecube'],
  ['PlayStation 2 PAL', 'ps2'],
  ['Nintendo - Nintendo DS', 'ds'],
  ['Sega - Mega Drive - Genesis', 'megadrive'],
])('the platform %s is %s', (name, id) =>
  expect(read(`product-name,console-name\nA,${name}`).games).toMatchObject([{ title: 'A', platforms: [id] }]),
);

test('rows on other platforms are skipped and counted by platform', () => {
  const { games, rows, notices } = read('title,platform\nA,Amiga\nB,PC\nC,ps4\nD,pc\nE,"PC, Wii"\n,PC');
  expect(games.map(game => [game.title, game.platforms])).toEqual([
    ['C', ['ps4']],
    ['E', ['wii']],
  ]);
  expect(rows).toBe(6);
  expect(notices.join('\n')).toMatch(
    /^Skipped 4 rows.*\n +“PC”: 4 rows, first on line 3\n +“Amiga”: 1 row, first on line 2$/,
  );
});

test.each([
  ['03/03/17', null, true],
  ['Mar-17', null, true],
  ['42797', null, true],
  ['TBA', null, false],
  ['03/03/2017', 2017, false],
  ['20170303', 2017, false],
  ['2003 (EU) 2002 (JP)', 2002, false],
])('the year %s is %s', (cell, year, isNoticed) => {
  const { games, notices } = read(`title,platform,year\nA,ps4,${cell}`);
  expect(games[0].releaseYear).toBe(year);
  expect(notices).toEqual(isNoticed ? [expect.stringContaining(`line 2 (“${cell}”)`)] : []);
});

test.each([
  [
    'Wario Land: Shake It! - •Wario Land: The Shake DimensionPAL',
    'Wario Land: Shake It!',
    'Wario Land: The Shake Dimension',
  ],
  ['Moon Farmer - •Tsuki no Nōka JP - •Lunar FarmEU/AUS[a]', 'Moon Farmer', 'Tsuki no Nōka|Lunar Farm'],
  ['Moon Farmer•Tsuki no NōkaAsia', 'Moon Farmer', 'Tsuki no Nōka'],
  ['Moon FarmerUK - Lunar Farm NA - Mondbauer 2GER', 'Moon Farmer', 'Lunar Farm|Mondbauer 2'],
  ['Moon Farmer EXJP', 'Moon Farmer EX', ''],
  ['Moon Farmer PAL', 'Moon Farmer', ''],
  ['Moon Farmer (Wii)JP', 'Moon Farmer', ''],
  ['Moon Farmer (Europe) (En,Fr,De) (Rev 1)', 'Moon Farmer', ''],
  ['Moon Farmer (video game)', 'Moon Farmer', ''],
  ['Farm Pack - (Moon, Mars, Venus)', 'Farm Pack', 'Moon, Mars, Venus'],
  ['Moon Farmer, The: Harvest', 'The Moon Farmer: Harvest', ''],
])('the listed title %s is %s', (cell, title, names) => {
  const [game] = read(Papa.unparse([ROWS[0], [cell, 'wii']])).games;
  expect([game.title, game.otherNames?.join('|')]).toEqual([title, names]);
});

test.each([
  'A Disney•Pixar Adventure',
  'Moon Farmer - Season Two',
  'Moon Farmer (Deluxe Edition)',
  'Moon Farmer (2)',
  'Moon Farmer (DC)',
  'Daytona USA',
  'inFAMOUS',
  'Dance: PAL',
  'Climbing NEPAL',
  'MY BEST PAL',
  'The Good, The Bad',
])('the title %s is left as it is', title =>
  expect(read(Papa.unparse([ROWS[0], [title, 'wii']])).games).toMatchObject([{ title, otherNames: [] }]),
);

test('whatever debris a title has, a title is left', () => {
  const piece = fc.constantFrom('Moon', ' ', ' - ', '•', 'JP', 'PAL', '(', ')', '(Wii)', '(2001)', '[1]', ', The');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 10 }), pieces => {
      const [game] = read(Papa.unparse([ROWS[0], [`Z${pieces.join('')}`, 'wii']])).games;
      expect(game.title).toMatch(/^(The )?Z/);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test.each([
  ['title,platform\n"A\nB",ps4\n\n,ps4', 'Line 5: the title is empty'],
  ['title,platform\nTotal: 0 games', /Nothing was imported[^]*No platform: 1 row/],
  ['title,platform\nA,PC\nB,pc', /Nothing was imported[^]*“PC”: 2 rows[^]*The platforms are switch/],
  ['[{"title": "A", "platform": "ps4"}]', 'is JSON, not CSV'],
  ['{\n  "games": []\n}', 'is JSON, not CSV'],
  ['[["title","platform"],\n["A","ps4"]]', 'is JSON, not CSV'],
  ['<?xml version="1.0"?><games/>', 'is XML or HTML, not CSV'],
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
