import fc from 'fast-check';
import { joinGames } from '#server/features/curation/joinGames';
import { openDatabase } from '#server/infra/db/open';
import { splitLines } from '#server/infra/db/schema';
import { marketForEachTest } from '#server/testing/eachTest';
import { indexNewNames } from './gamesNamed';
import { parseGames } from './lists/csv';
import { mergeGames } from './merge';
import { MAX_OTHER_NAMES } from './otherNames';
import { titleKey } from './record';

const importRows = (db, rows) =>
  mergeGames(db, parseGames(['title,platform,year,aliases,cover', ...rows].join('\n')).games);
const allGames = db => db.selectFrom('games').selectAll().orderBy('id').execute();

describe('beside the starter catalogue', () => {
  const market = marketForEachTest();
  const load = (...rows) => importRows(market.context.db, rows);
  const named = async (...titles) =>
    (await allGames(market.context.db)).filter(
      game => !game.mergedInto && titles.map(titleKey).includes(game.titleKey),
    );

  const ONE_GAME = [
    ['Grand Theft Auto V,ps3,2013', 'Grand Theft Auto V,ps4,2014', 'Grand Theft Auto V,ps5,2022'],
    ['Grand Theft Auto 5,ps4,2014'],
    ['Metroid Prime,GameCube,2003'],
    ['Pokemon Schwert,switch,2019'],
    ['Minecraft,ps5,'],
    ['Cuphead,ps4,2020'],
    ['Final Fantasy 7,ps1,1997'],
    ['Final Fantasy 10,ps2,2001'],
    ["Baldur's Gate III,ps5,2023"],
    ['Ratchet and Clank: Rift Apart,ps5,2021'],
    ['"Legend of Zelda, The - The Wind Waker",gamecube,2003'],
    ['Legend of Zelda: Ocarina of Time,n64,'],
  ];
  test.each(ONE_GAME.map(rows => [rows]))('%j is a starter game', async rows => {
    const before = await allGames(market.context.db);
    await indexNewNames(market.context);
    for (const row of rows) await load(row);
    const identities = games => games.map(game => [game.id, game.title, game.releaseYear]);
    expect(identities(await allGames(market.context.db))).toEqual(identities(before));
  });

  test.each([
    'Resident Evil 4,ps5,2023',
    'Resident Evil 4,ps5,',
    'Resident Evil 2,ps4,2019',
    'God of War,ps2,2005',
    'God of War,ps2,',
    'Shadow of the Colossus,ps4,2018',
    'Shadow of the Colossus,ps4,',
    "Demon's Souls,ps3,",
    'GoldenEye 007,wii,2010',
  ])('%s is not the starter game of that name', async row => {
    expect(await load(row)).toEqual({ added: 1, updated: 0, unchanged: 0 });
  });

  test('a file with only titles and platforms adds the platform to the stored game', async () => {
    const { id } = await market.visitor.game('minecraft');
    await mergeGames(market.context.db, parseGames('title,platform\nMinecraft,PS5').games);
    expect((await market.visitor.get(`/games/${id}`)).platforms).toContain('ps5');
  });

  test('a row without a year joins the namesake on its platform', async () => {
    await load("Demon's Souls,ps3,2009", "Demon's Souls,ps5,,,https://example.com/5.jpg");
    expect(await named("Demon's Souls")).toMatchObject([
      { releaseYear: 2020, platforms: 'ps5', coverUrl: 'https://example.com/5.jpg' },
      { releaseYear: 2009, platforms: 'ps3', coverUrl: null },
    ]);
  });

  test('a row that could be either of two games is not a third, and changes neither', async () => {
    await load('Game of Thrones,ps3,2012', 'Game of Thrones,ps3,2014');
    expect(await load('Game of Thrones,ps3,,,https://example.com/c.jpg')).toMatchObject({ added: 0, updated: 0 });
  });

  test('a merged duplicate does not come back, and its rows reach the game that stayed', async () => {
    await load('Moon Farmer,ps4,2019,,https://example.com/1.jpg', 'Lunar Farm,ps4,2016,,https://example.com/2.jpg');
    const [[into], [from]] = [await named('Moon Farmer'), await named('Lunar Farm')];
    await joinGames(market.context, from.id, into.id);
    await load('Lunar Farm,ps4,2016,,https://example.com/2.jpg', 'Lunar Farm,xboxone,2017,Mondbauer');
    expect(await named('Moon Farmer', 'Lunar Farm')).toMatchObject([
      {
        id: into.id,
        releaseYear: 2019,
        platforms: 'ps4 xboxone',
        otherNames: 'Lunar Farm\nMondbauer',
        coverUrl: into.coverUrl,
      },
    ]);
  });

  test('a regional title that is an older game’s goes to the game with its other name and year', async () => {
    await load('Moon Farmer,nes/gba,1986', 'Moon Farmer: Night,gba,2001');
    await indexNewNames(market.context);
    await load('Moon Farmer,gba,2001,Moon Farmer: Night,https://example.com/c.jpg');
    expect(await named('Moon Farmer', 'Moon Farmer: Night')).toMatchObject([
      { releaseYear: 1986, coverUrl: null },
      { releaseYear: 2001, coverUrl: 'https://example.com/c.jpg' },
    ]);
  });

  test('a provisional game is not matched', async () => {
    await load('Moon Farmer,ps4,2019');
    await market.context.db.updateTable('games').set({ isProvisional: 1 }).where('title', '=', 'Moon Farmer').execute();
    expect(await load('Moon Farmer,ps4,2019')).toMatchObject({ added: 1 });
  });

  test('other names accumulate without repeats, and no later import takes them or the popularity away', async () => {
    const [{ popularity }] = await named('Pokémon Sword');
    await load('Pokemon Sword,switch,2019,Pokémon Schwert; Pokémon Épée; POKEMON SWORD');
    await load('Pokémon Sword,switch,,pokemon schwert|Sword;Gate');
    await load('Pokémon Sword,switch,2019');
    const [game] = await named('Pokémon Sword');
    expect(splitLines(game.otherNames)).toEqual(['Pokémon Schwert', 'Pokémon Épée', 'Sword;Gate']);
    expect([game.popularity, popularity > 0]).toEqual([popularity, true]);

    await load(
      `Pokémon Sword,switch,2019,${'n'.repeat(301)}|${Array.from({ length: 99 }, (_, n) => `Name ${n}`).join('|')}`,
    );
    const names = splitLines((await named('Pokémon Sword'))[0].otherNames);
    expect([names.length, names[0], names[3]]).toEqual([MAX_OTHER_NAMES, 'Pokémon Schwert', 'Name 0']);
  });

  test('a regional name in a list’s title becomes another name', async () => {
    await load('Wario Land: Shake It! - •Wario Land: The Shake DimensionPAL,wii,2008');
    expect(await named('Wario Land: Shake It!')).toMatchObject([
      { title: 'Wario Land: Shake It!', otherNames: 'Wario Land: The Shake Dimension' },
    ]);
  });

  test('IGDB’s original does not take a list’s remake, though it was ported to that console', async () => {
    await load('Moon Farmer,ps4,2016');
    const fromIgdb = (igdbId, releaseYear, platforms) =>
      mergeGames(market.context.db, [{ igdbId, title: 'Moon Farmer', releaseYear, platforms }]);
    await fromIgdb(1, 1993, ['snes', 'ps4']);
    await fromIgdb(2, 2016, ['ps4', 'switch']);
    await load('Moon Farmer,switch,2018');
    expect(await named('Moon Farmer')).toMatchObject([{ igdbId: 2 }, { igdbId: 1 }]);
  });
});

let db;
beforeAll(async () => void (db = await openDatabase(':memory:')));
afterAll(() => db.destroy());

/** What an empty catalogue holds after these files, and whether importing the last again wrote anything. */
async function catalogueAfter(...files) {
  await db.deleteFrom('games').execute();
  for (const rows of files) await importRows(db, rows);
  const games = await allGames(db);
  await importRows(db, files.at(-1));
  expect(await allGames(db)).toEqual(games);
  return games.map(game => JSON.stringify({ ...game, id: 0, revision: 0 })).sort();
}

test.each([
  [1, 'Batman: Arkham City GOTY,ps3,2012', 'Batman: Arkham City – Game of the Year Edition,xbox360,2012'],
  [1, 'Jikkyō Powerful Pro Yakyū 2011,ps3,2011', 'Jikkyou Powerful Pro Yakyuu 2011,ps3,2011'],
  [2, 'Mega Man 4,nes,1992', 'Mega Man IV,gameboy,1993'],
  [2, 'Mega Man 3,nes,1992', 'Mega Man III,gameboy,1992'],
  [1, 'Final Fantasy 7,ps1,1997', 'Final Fantasy VII,ps1,1997'],
  [1, 'Ratchet and Clank,ps2,2002', 'Ratchet & Clank,ps2,2002'],
  [1, "Baldur's Gate 3,ps5,2023", "Baldur's Gate III,xboxseries,2023"],
  [1, 'Moon Farmer,ps4,2016', 'Moon Farmer,switch,2018'],
  [1, 'Moon Farmer,ps4,', 'Moon Farmer,ps5,'],
  [1, 'Moon Farmer,ps4,', 'Moon Farmer,ps4,2019'],
  [1, 'Moon Farmer,other,1982', 'Moon Farmer,other,'],
  [1, 'Doom (2016),switch,2017', 'Doom,ps4,2016'],
  [1, 'Moon Farmer: Harvest Night,ps3,2011', 'Moon Farmer: Harvest Night,switch,2019'],
  [1, 'Moon Farmer 17,ps3,', 'Moon Farmer 17,xboxone,2016'],
  [2, 'Moon Farmer,ps3,2011', 'Moon Farmer,switch,2019'],
  [2, 'Doom (1993),switch,2019', 'Doom (2016),switch,2017'],
  [2, 'Resident Evil 4,gamecube,2005', 'Resident Evil 4,ps5,2023'],
  [2, 'Game of Thrones,ps3,2012', 'Game of Thrones,ps3,2014'],
  [2, 'Mega Man X,snes,1993', 'Mega Man 10,wii,2010'],
  [2, 'Mega Man X,wii,2011', 'Mega Man 10,wii,2010'],
  [2, 'Mega Man X,wii,', 'Mega Man 10,wii,'],
  [2, 'Mega Man V,gameboy,', 'Mega Man 5,nes,'],
  [2, 'Spider-Man,ps1,2000', 'Spider-Man,gamecube,2002'],
  [2, 'Tomb Raider,ps1,', 'Tomb Raider,ps3,'],
  [2, 'Final Fantasy I-II,nes,1994', 'Final Fantasy XII,nes,1994'],
  [2, 'N+,ps4,2015', 'N++,ps4,2015'],
  [2, 'The Bridge,ps4,2015', 'Bridge,ps4,2015'],
])('%i from %s and %s, in one file or in two', async (count, one, other) => {
  expect(await catalogueAfter([one, other])).toHaveLength(count);
  expect(await catalogueAfter([one], [other])).toHaveLength(count);
  expect(await catalogueAfter([other], [one])).toHaveLength(count);
});

test('one list does not name a game twice on a platform, but two lists may date it by two regions', async () => {
  const rows = ['Teenage Mutant Ninja Turtles,3ds,2013', 'Teenage Mutant Ninja Turtles,3ds,2014'];
  expect(await catalogueAfter(rows)).toHaveLength(2);
  expect(await catalogueAfter([rows[0]], [rows[1]])).toHaveLength(1);
});

test('a late port that could be of a game or of its remake joins neither', async () => {
  const games = ['Resident Evil 4,gamecube,2005', 'Resident Evil 4,ps5,2023'];
  expect(await catalogueAfter(games, ['Resident Evil 4,switch,2019'])).toHaveLength(3);
});

test('a port between two namesakes joins the earlier, and does not chain them', async () => {
  const [games, port] = [['Spider-Man,ps1,2000', 'Spider-Man,gamecube,2002'], 'Spider-Man,dreamcast,2001'];
  for (const files of [[[...games, port]], [games, [port]]])
    expect((await catalogueAfter(...files)).map(game => JSON.parse(game).platforms).sort()).toEqual([
      'gamecube',
      'ps1 dreamcast',
    ]);
});

const anyRows = fc.array(
  fc
    .tuple(
      fc.constantFrom('Moon V', 'moon 5', 'Moon X', 'Moon 10'),
      fc.constantFrom('ps2', 'ps3', 'xbox360', 'ps4', 'switch', 'ps5', 'other', 'ps3/ps5', 'ps4/ps5'),
      fc.oneof(fc.constant(''), fc.integer({ min: 2010, max: 2019 })),
      fc.constantFrom('', 'Luna', 'Mond'),
      fc.constantFrom('', 'https://example.com/1.jpg', 'https://example.com/2.jpg'),
    )
    .map(cells => cells.join()),
  { minLength: 1, maxLength: 12, size: 'max' },
);

test('the order of rows decides nothing, and a second import writes nothing', async () => {
  const orders = anyRows.chain(rows =>
    fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
  );
  await fc.assert(
    fc.asyncProperty(anyRows, orders, async (earlier, [rows, shuffled]) => {
      expect(await catalogueAfter(shuffled)).toEqual(await catalogueAfter(rows));
      expect(await catalogueAfter(earlier, shuffled)).toEqual(await catalogueAfter(earlier, rows));
    }),
    { seed: 9, numRuns: 200 },
  );
}, 200_000);

test('rows of one title are matched together, however far apart they are in the file', async () => {
  const filler = Array.from({ length: 1_200 }, (_, n) => `Filler ${n},wii,2009`);
  const rows = ['Moon Farmer,ps4,2015', 'Moon Farmer,switch,2019', 'Moon Farmer,wiiu,2016', 'Moon Farmer,xboxone,2017'];
  const games = await catalogueAfter([...rows.slice(0, 2), ...filler, ...rows.slice(2)]);
  expect(games.filter(game => game.includes('Moon Farmer'))).toHaveLength(1);
});
