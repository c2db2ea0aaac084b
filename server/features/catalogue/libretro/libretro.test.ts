import fc from 'fast-check';
import { parseGames } from '#server/features/catalogue/lists/csv';
import { indexNewNames } from '#server/features/catalogue/gamesNamed';
import { mergeGames } from '#server/features/catalogue/merge';
import { UserError } from '#server/infra/errors';
import { emptyTally } from '#server/infra/text/tally';
import { marketForEachTest } from '#server/testing/eachTest';
import { foldersForEachTest } from '#server/testing/folders';
import { datFile, GAMECUBE_LIST, writeLists } from '#server/testing/libretroFiles';
import { runCli } from '#server/testing/process';
import { CONSOLES } from './consoles';
import { parseDat } from './datFile';
import { importConsole } from './importConsole';
import { libretroRecords } from './libretroRecords';
import { readRowName } from './rowName';

const market = marketForEachTest();
const { prepared } = foldersForEachTest();
const consoleOf = id => CONSOLES.find(each => each.platformId === id);
const recordsOf = (id, rows, years = '') =>
  libretroRecords(consoleOf(id), parseDat(datFile(rows)), years ? parseDat(years) : [], 'https://pictures.example');
const load = (id, rows) =>
  importConsole(
    market.context,
    consoleOf(id),
    async file => (file.includes('releaseyear') ? null : datFile(rows)),
    false,
    emptyTally(),
  );
const added = async () =>
  (await market.context.db.selectFrom('games').select('title').where('id', '>', 218).execute())
    .map(game => game.title)
    .sort();

test('any entries are read back, however they are spaced and quoted', () => {
  const word = fc.stringMatching(/^[A-Za-z\d.-]{1,8}$/);
  const value = fc.oneof(
    word,
    fc.string({ unit: 'grapheme' }).filter(text => !/[\n\r\u2028\u2029]/.test(text)),
  );
  const entry = fc.record({ name: value, serial: value, 'rom.crc': word }, { requiredKeys: ['rom.crc'] });
  const space = fc.constantFrom(' ', '\n', '\r\n\t', '  ');
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), space, fc.boolean(), (entries, gap, quotesAll) => {
      const written = text => (!quotesAll && /^[\w.-]+$/.test(text) ? text : `"${text.replace(/["\\]/g, '\\$&')}"`);
      const blocks = entries.map(({ 'rom.crc': crc, ...fields }) =>
        [
          'game',
          '(',
          ...Object.entries(fields).flatMap(([name, text]) => [name, written(text)]),
          'rom',
          '(',
          'crc',
          written(crc),
          ')',
          ')',
        ].join(gap),
      );
      expect(parseDat(blocks.join(gap)).map(each => ({ ...each }))).toEqual(entries.map(each => ({ ...each })));
    }),
    { seed: 23 },
  );
});

test('any text is read or refused in words', () => {
  const pieces = fc.array(
    fc.oneof(fc.constantFrom('game', '(', ')', '"', 'name', ' ', '\n', '__proto__', '\\'), fc.string()),
  );
  fc.assert(
    fc.property(pieces, parts => {
      try {
        expect(libretroRecords(consoleOf('gba'), parseDat(parts.join(' ')), []).every(record => record.title)).toBe(
          true,
        );
      } catch (error) {
        expect(error).toBeInstanceOf(UserError);
      }
    }),
    { seed: 23, numRuns: 500 },
  );
});

test.each([
  ['Legend of Zelda, The - Twilight Princess (Europe) (En,Fr,De)', 'The Legend of Zelda: Twilight Princess'],
  ['Herr der Ringe, Der - Die Gefaehrten (Germany) (Rev 1)', 'Der Herr der Ringe: Die Gefaehrten'],
  ['Demon Sword (USA)', 'Demon Sword'],
  ['Test Drive Unlimited (Europe)', 'Test Drive Unlimited'],
  ...['(Demo)', '(Beta 2)', '(Proto)', '(Taikenban)', '(Virtual Console)', '[h "Reloaded"]'].map(tag => [
    `Kite Racer (USA) ${tag}`,
    undefined,
  ]),
  ['Official Xbox Magazine Game Disc 66 (USA)', undefined],
  ['[BIOS] Game Boy Advance (World)', undefined],
])('%s is %s', (name, title) => {
  expect(readRowName(name)?.title).toBe(title);
});

test('regions, discs, revisions and editions are one game, whatever their order', () => {
  const rows = [
    ['Tako Reesaa (Japan)', 'DL-DOL-GKRJ-JPN'],
    ['Kite & Racer (USA) (Disc 2)', 'DL-DOL-GKRE-1-USA'],
    ['Drachenflieger, Der (Germany)', 'DL-DOL-GKRD-NOE'],
    ['Kite & Racer (Europe) (Rev 1)', 'DL-DOL-GKRP-EUR'],
    ['Kite & Racer - Game of the Year Edition (Europe)', 'DL-DOL-GK2P-EUR'],
  ];
  const years = 'game ( comment "Kite & Racer (Europe)" releaseyear 2003 rom ( serial "DL-DOL-GKRP-EUR" ) )';
  const [record, ...others] = recordsOf('gamecube', rows, years);
  expect(others).toEqual([]);
  expect(record).toMatchObject({
    title: 'Kite & Racer',
    releaseYear: 2003,
    localTitles: { de: 'Der Drachenflieger' },
    sourceIds: ['libretro:gamecube:GK2', 'libretro:gamecube:GKR'],
  });
  expect(record.covers.gamecube[0]).toBe(
    'https://pictures.example/Nintendo%20-%20GameCube/Named_Boxarts/Kite%20_%20Racer%20(Europe)%20(Rev%201).png',
  );
  expect(recordsOf('gamecube', rows.toReversed(), years)).toEqual([record]);
});

test('a foreign title makes a game only where its serial shows that it is no translation', async () => {
  await load('ps3', [
    ['Tako Reesaa (Japan)', 'BLJM-60456'],
    ['Kite Racer (Europe)', 'BLES-00001'],
  ]);
  await load('gamecube', [['Kabuto Party (Japan)', 'DL-DOL-GKBJ-JPN']]);
  expect(await added()).toEqual(['Kabuto Party', 'Kite Racer']);
});

test.each([true, false])(
  'a box’s longer title meets a list’s (list first: %s), but no sequel or series does',
  async isListFirst => {
    const list = async () => {
      await indexNewNames(market.context);
      await mergeGames(
        market.context.db,
        parseGames('title,platform,year\nKite Racer,ps3,2010\nSplinter Farm,ps3,2011\nBug Bash,ps3,2009').games,
      );
    };
    const names = [
      'Kite Racer - World Championship',
      "Tom Clancy's Splinter Farm",
      'Bug Bash - Deep Sea',
      'Bug Bash - High Sky',
    ];
    const boxes = () =>
      load(
        'ps3',
        names.map(name => [`${name} (Europe)`]),
      );
    for (const step of isListFirst ? [list, boxes] : [boxes, list]) await step();
    expect(await added()).toHaveLength(5);
  },
);

test('the command reads whichever consoles a copy has, and names a broken or missing list', async () => {
  const folder = prepared();
  const run = () => runCli(folder, ['import', 'games', '--libretro', folder]);
  expect(await run()).toEqual({ code: 1, output: expect.stringContaining('has no list') });
  writeLists(folder, { [GAMECUBE_LIST]: datFile([['Kite Racer (Europe)']]).slice(0, -4) });
  expect(await run()).toEqual({
    code: 1,
    output: expect.stringContaining('GameCube.dat was not imported: it ends in the middle'),
  });
  writeLists(folder, { [GAMECUBE_LIST]: datFile([['Kite Racer (Europe)'], ['Metroid Prime (USA)']]) });
  expect(await run()).toEqual({
    code: 0,
    output: expect.stringContaining('libretro-database: 1 added, 0 updated, 1 unchanged'),
  });
});

test.each(
  [
    [1, 'Moon Farmer 2 (USA)', 'Moon Farmer 2 - Harvest Night (Europe)'],
    [2, 'Moon Farmer (Europe)', 'Moon Farmer - Harvest Night (Europe)'],
    [2, 'Moon Farmer (USA)', 'Moon Farmer 2 (Europe)'],
    [2, 'Moon Farmer (USA)', 'Moon Farmer & Star Baker (Europe)'],
    [3, 'Moon Farmer (USA)', 'Moon Farmer - Day (Europe)', 'Moon Farmer - Night (Europe)'],
  ].map(([count, ...names]) => [count, names]),
)('%i games from %j: a longer title in other regions is the same game', (count, names) => {
  expect(
    recordsOf(
      'ps3',
      names.map(name => [name]),
    ),
  ).toHaveLength(count);
});
