import fc from 'fast-check';
import { mergeGames } from '#server/features/catalogue/merge';
import { BEST_KNOWN, starterGames } from '#server/features/catalogue/starter/starterGames';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';

const market = marketForEachTest();
const ask = (route, q, more = '') => market.visitor.get(`/${route}/search?q=${encodeURIComponent(q)}${more}`);
const titlesOf = page => page.items.map(item => item.title);

const RIVALS = [
  ['Call of Duty: Modern Warfare 2', 2009, 'ps3'],
  ['Chaos on Deponia', 2012, 'ps4'],
  ['Blood of the Werewolf', 2013, 'xbox360'],
  ['LittleBigPlanet', 2008, 'ps3'],
  ['InnerSpace', 2018, 'ps4'],
  ['N+', 2008, 'ds'],
  ['N++', 2015, 'ps4'],
  ['Mega Man 5', 1992, 'nes'],
  ['Mega Man V', 1994, 'gameboy'],
  ['Ultima VI: The False Prophet', 1990, 'snes'],
  ['FIFA 22', 2021, 'ps5'],
  ['Mario Sports Mix', 2010, 'wii'],
  ['Minecraft: Story Mode - The Complete Adventure', 2016, 'ps4'],
  ['Phantasy Star IV', 1993, 'megadrive'],
  ['Grand Prix Story', 2018, 'switch'],
];

beforeEach(() =>
  mergeGames(market.context.db, [
    ...RIVALS.map(([title, releaseYear, platform]) => ({ title, releaseYear, platforms: [platform] })),
    { title: 'Pokémon Sword', releaseYear: 2019, platforms: ['switch'], otherNames: ['Pokémon Schwert'] },
  ]),
);

const gameCalled = async title => (await ask('games', title)).items.find(game => game.title === title);
async function sell(seller, title, platformId, terms = {}) {
  const game = await gameCalled(title);
  return seller.publish({ gameId: game.id, platformId: platformId ?? game.platforms[0], ...terms });
}

const TYPED = [
  ['gta 5', 'Grand Theft Auto V'],
  ['gtav', 'Grand Theft Auto V'],
  ['cod mw2', 'Call of Duty: Modern Warfare 2'],
  ['zelda botw', 'The Legend of Zelda: Breath of the Wild'],
  ['ff7', 'Final Fantasy VII'],
  ['tlou 2', 'The Last of Us Part II'],
  ['minecarft', 'Minecraft', 'minecraft'],
  ['metriod prime', 'Metroid Prime', 'metroid prime'],
  ['Pokimon Sword', 'Pokémon Sword', 'pokemon Sword'],
  ['grand turismo 7', 'Gran Turismo 7', 'gran turismo 7'],
  ['mariocart 64', 'Mario Kart 64', 'mario kart 64'],
  ['mario kart switch', 'Mario Kart 8 Deluxe'],
  ['mario kart swich', 'Mario Kart 8 Deluxe', 'mario kart switch'],
  ['wii sports', 'Wii Sports'],
  ['mario kart 64', 'Mario Kart 64'],
  ['little big planet', 'LittleBigPlanet'],
  ['inner space', 'InnerSpace'],
  ['mine craft', 'Minecraft'],
  ['mariokart8', 'Mario Kart 8 Deluxe'],
  ['mariok', /^Mario Kart/],
  ['the minecraft', 'Minecraft'],
  ['pokemon schwert', 'Pokémon Sword'],
  ['N++', 'N++'],
  ['N+', 'N+'],
  ['mega man 5', 'Mega Man 5'],
  ['mega man v', 'Mega Man V'],
  ['ultima', 'Ultima VI: The False Prophet'],
  ['fifa 2023', 'FIFA 23'],
  ['hades game for switch', 'Hades'],
  ['hades boxed', 'Hades', 'hades'],
  ['fromsoftware elden ring', 'Elden Ring', 'elden ring'],
];

test('the picker and Browse put the game meant first, and say what they corrected', async () => {
  const ana = await signUp(market, 'Ana');
  const meant = TYPED.map(([, title]) => title).filter(title => typeof title === 'string');
  // The rivals' ads are the newer ones.
  const rivals = [
    ...RIVALS.map(([title]) => title),
    'Super Smash Bros. Ultimate',
    'Final Fantasy VII Rebirth',
    'Mario Kart Wii',
  ];
  for (const title of new Set([...meant, ...rivals])) await sell(ana, title);

  for (const route of ['games', 'ads']) {
    const answers = [];
    for (const [typed] of TYPED) {
      const page = await ask(route, typed);
      answers.push([route, typed, page.items[0]?.title, page.corrected]);
    }
    expect(answers).toEqual(
      TYPED.map(([typed, title, corrected]) => [
        route,
        typed,
        typeof title === 'string' ? title : expect.stringMatching(title),
        corrected,
      ]),
    );
  }
});

test.each([
  ['fifa 23', ['FIFA 23']],
  ['fifa 21', []],
  ['fifa 2021', []],
  ['final fantasy 1 3', []],
  ['gta 6', []],
  ['elden ring 2', []],
  ['wii sports', ['Wii Sports']],
])('a number is never a slip, and a title is no platform: %j finds only %j', async (q, titles) =>
  expect(titlesOf(await ask('games', q))).toEqual(titles),
);

test('among games that fit alike, the well-known one comes first', async () => {
  expect(titlesOf(await ask('games', 'botw'))).toEqual([
    'The Legend of Zelda: Breath of the Wild',
    'Blood of the Werewolf',
  ]);
  await mergeGames(market.context.db, [
    { title: 'Hadean Tactics', releaseYear: 2023, platforms: ['switch'], popularity: 3 },
    { title: 'Hadean Lands of Old', releaseYear: 2014, platforms: ['switch'], popularity: 90 },
  ]);
  expect(titlesOf(await ask('games', 'hadean'))).toEqual(['Hadean Lands of Old', 'Hadean Tactics']);
});

test('a year or a 1 picks one game of a series', async () => {
  const firstYear = async q => (await ask('games', q)).items[0].releaseYear;
  await mergeGames(market.context.db, [
    { title: 'Prey', releaseYear: 2006, platforms: ['xbox360'] },
    { title: 'Prey', releaseYear: 2017, platforms: ['ps4'] },
  ]);
  expect([await firstYear('prey 2006'), await firstYear('prey 2017')]).toEqual([2006, 2017]);
  expect(titlesOf(await ask('games', 'halo 1'))).not.toContain('Halo 3');
  expect(titlesOf(await ask('games', 'halo 1'))).toContain('Halo: Combat Evolved');
});

test('a platform among the words narrows both searches', async () => {
  const ana = await signUp(market, 'Ana');
  const [onPs5, onPs4] = [await sell(ana, 'FIFA 23', 'ps5'), await sell(ana, 'FIFA 23', 'ps4')];
  const [elden] = [await sell(ana, 'Elden Ring', 'ps5'), await sell(ana, 'Phantasy Star IV')];
  const ids = async q => (await ask('ads', q)).items.map(card => card.id);
  expect(await ids('fifa 23 ps5')).toEqual([onPs5.id]);
  expect(await ids('PlayStation 4 fifa')).toEqual([onPs4.id]);
  expect(await ids('fifa playstation')).toEqual([onPs4.id, onPs5.id]);
  expect(await ids('ps5')).toEqual([elden.id, onPs5.id]);
  expect(await ids('ps4')).toEqual([onPs4.id]);

  expect(await ask('games', 'fifa 23 ps5')).toMatchObject({ items: [{ title: 'FIFA 23' }], platformId: 'ps5' });
  const { items } = await ask('games', 'ps5');
  expect([items.length > 10, items.every(game => game.platforms.includes('ps5'))]).toEqual([true, true]);
  expect(await ask('games', 'Elden Ring wii u')).toMatchObject({
    items: [],
    elsewhere: { q: 'Elden Ring', platforms: ['ps5', 'ps4', 'xboxseries', 'xboxone'] },
  });
  expect((await ask('games', 'elden ring', '&platform=switch')).elsewhere.q).toBe('elden ring');
});

describe('a miss', () => {
  const ZELDA = 'The Legend of Zelda: Breath of the Wild';
  const missOf = async (...query) => {
    const { items, miss } = await ask('ads', ...query);
    expect(items).toEqual([]);
    return miss;
  };

  test('offers the platforms that have the game', async () => {
    const ana = await signUp(market, 'Ana');
    for (const platform of ['switch', 'switch', 'switch', 'wiiu']) await sell(ana, ZELDA, platform);
    const waysOn = [
      { kind: 'platform', q: 'Zelda', platformId: 'switch', count: 3, more: false },
      { kind: 'platform', q: 'Zelda', platformId: 'wiiu', count: 1, more: false },
    ];
    expect(await missOf('Zelda ps4')).toMatchObject({ reason: 'filtered', platformId: 'ps4', waysOn });
    expect(await missOf('Zelda', '&platforms=ps4')).toMatchObject({ waysOn });
  });

  test('offers the least distance that helps, or else to drop the filters', async () => {
    await sell(await signUp(market, 'Ana'), ZELDA);
    const from = km => `&lat=${52.49 + km / 111.195}&lng=13.42&maxKm=10`;
    const one = { q: 'zelda', count: 1, more: false };
    expect((await missOf('zelda', from(40))).waysOn).toEqual([{ kind: 'distance', maxKm: 50, ...one }]);
    expect((await missOf('zelda', from(300))).waysOn).toEqual([{ kind: 'distance', ...one }]);
    expect((await missOf('zelda ps4', `${from(300)}&priceMax=1`)).waysOn).toEqual([{ kind: 'all', ...one }]);
  });

  test('tells a game that nobody sells from a name that no game has', async () => {
    expect(await missOf('elden ring')).toMatchObject({ reason: 'unlisted', game: { title: 'Elden Ring' }, waysOn: [] });
    expect(await missOf('qwxz vbnm')).toEqual({ reason: 'unknown', waysOn: [] });
  });
});

test('without a sort, pages run from the closest title to the least close, each ad once', async () => {
  const ana = await signUp(market, 'Ana');
  const ids = { 'Ultima VI: The False Prophet': [], 'Super Smash Bros. Ultimate': [] };
  for (let round = 0; round < 30; round++)
    for (const title of Object.keys(ids)) ids[title].unshift((await sell(ana, title)).id);
  const all = async more => {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ask('ads', 'ultima', `${more}&cursor=${cursor}`);
      found.push(...page.items.map(card => card.id));
      cursor = page.nextCursor;
    }
    return found;
  };
  const closestFirst = Object.values(ids).flat();
  expect(await all('')).toEqual(closestFirst);
  expect(await all('&sort=newest')).toEqual(closestFirst.toSorted((a, b) => b - a));
});

test('every title finds itself first, and is found with one slip in a long word', async () => {
  for (const { title } of starterGames().slice(0, BEST_KNOWN))
    expect(titlesOf(await ask('games', title))[0]).toBe(title);

  const slips = {
    dropped: (word, at) => word.slice(0, at) + word.slice(at + 1),
    doubled: (word, at) => word.slice(0, at + 1) + word.slice(at),
    swapped: (word, at) => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1),
    wrong: (word, at) => `${word.slice(0, at)}j${word.slice(at + 1)}`,
  };
  const LONG_WORD = /\b[A-Z][a-z]{5,}\b(?!['’-])/;
  const titles = starterGames()
    .slice(0, BEST_KNOWN)
    .map(game => game.title)
    .filter(title => LONG_WORD.test(title));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...titles),
      fc.constantFrom(...Object.keys(slips)),
      fc.nat(),
      async (title, slip, at) => {
        const typed = title.replace(LONG_WORD, word => slips[slip](word.toLowerCase(), 1 + (at % (word.length - 1))));
        expect([typed, titlesOf(await ask('games', typed)).slice(0, 3)]).toEqual([
          typed,
          expect.arrayContaining([title]),
        ]);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('any text gets an answer, and what it says was corrected needs no correcting', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      'the',
      'ps',
      '5',
      'wii',
      'u',
      'swich',
      'mario',
      'cart',
      'boxed',
      '1',
      '2018',
      'of',
      '&',
      '=',
      '#',
      '~gta',
      'ゼルダ',
    ),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 6 }), fc.constantFrom('games', 'ads'), async (words, route) => {
      const page = await ask(route, words.join(' '));
      expect(page.items).toBeInstanceOf(Array);
      if (page.corrected) expect({ ...(await ask(route, page.corrected)), corrected: page.corrected }).toEqual(page);
      if (page.corrected) expect((await ask(route, page.corrected)).corrected).toBeUndefined();
    }),
    { seed: 4, numRuns: 400 },
  );
});

describe('words beside the title', () => {
  beforeEach(() =>
    mergeGames(market.context.db, [
      ...[
        'Darksiders II',
        'Yurukill: The Calumniation Games',
        'Mario & Sonic at the Olympic Games',
        'Pokémon Shield',
        'Pokémon Brilliant Diamond',
        'Pokémon Shining Pearl',
      ].map(title => ({ title, releaseYear: 2021, platforms: ['switch', 'ps5'] })),
      { title: 'Mario Kart 8', releaseYear: 2014, platforms: ['wiiu'] },
    ]),
  );

  test.each([
    ['Witcher 3 Game of the Year Edition', ['The Witcher 3: Wild Hunt']],
    ['gta 5 premium edition', ['Grand Theft Auto V']],
    ['skyrim 10th anniversary edition', ['The Elder Scrolls V: Skyrim']],
    ['dark sidres 2', ['Darksiders II']],
    ['pokemon swsh', ['Pokémon Shield', 'Pokémon Sword']],
    ['pokemon bdsp', ['Pokémon Brilliant Diamond', 'Pokémon Shining Pearl']],
  ])('"%s" finds %j', async (typed, titles) => {
    expect(titlesOf(await ask('games', typed)).sort()).toEqual(titles);
  });

  test.each([
    ['ps5 games', 'ps5'],
    ['mario games', 'mario'],
    ['switch spiele', 'switch'],
    ['Spiele für Switch', 'switch'],
  ])('"%s" is searched as "%s"', async (typed, meant) => {
    const ana = await signUp(market, 'Ana');
    await Promise.all([sell(ana, 'Returnal'), sell(ana, 'Super Mario Odyssey')]);
    for (const route of ['ads', 'games'])
      expect((await ask(route, typed)).items).toEqual((await ask(route, meant)).items);
    expect((await ask('ads', typed)).items).toHaveLength(1);
  });

  test('an edition that no copy has gives the other copies, page after page, and says so', async () => {
    const ana = await signUp(market, 'Ana');
    for (let copies = 0; copies < 26; copies++) await sell(ana, 'Grand Theft Auto V');
    await sell(ana, 'Mario Kart 8');
    const expectOthers = async () => {
      const first = await ask('ads', 'gta 5 steelbook');
      expect(first).toMatchObject({ missingEdition: 'steelbook', corrected: 'gta 5' });
      expect([
        ...first.items,
        ...(await ask('ads', 'gta 5 steelbook', `&cursor=${first.nextCursor}`)).items,
      ]).toHaveLength(26);
    };
    await expectOthers();
    await sell(ana, 'Returnal', 'ps5', { edition: 'Steelbook' });
    await expectOthers();

    const { id } = await sell(ana, 'Grand Theft Auto V', undefined, { edition: 'Steelbook' });
    expect(await ask('ads', 'gta 5 steelbook')).toEqual({ items: [expect.objectContaining({ id })], nextCursor: null });
    expect((await ask('ads', 'mario kart 8 deluxe')).miss).toMatchObject({ game: { title: 'Mario Kart 8 Deluxe' } });
  });
});
