import fc from 'fast-check';
import { mergeGames } from '#server/features/catalogue/merge';
import { writeFact } from '#server/infra/db/facts';
import { splitLines } from '#server/infra/db/schema';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { type Reply, startFakeService } from '#server/testing/fakeService';
import { igdbAnswer } from '#server/testing/igdbAnswer';
import { DAY } from '#src/utils/rules/core/time';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { igdbClient } from './igdbClient';
import { otherNamesOf } from './igdbNames';
import { portsOf } from './igdbPlatforms';
import { syncIgdb } from './igdbSync';

const market = marketForEachTest();
const QUICK = { gapMs: 0, firstRetryMs: 1, timeoutMs: 4_000 };
const seconds = year => Date.UTC(year, 5) / 1000;
const filler = count =>
  Array.from({ length: count }, (_, index) => ({ id: index + 1, name: `Filler ${index + 1}`, platforms: [48] }));

let service, games, faults: (Reply | undefined)[], token;
const queries = () => service.received.filter(({ path }) => path === '/v4/games');

beforeEach(async () => {
  [games, faults, token] = [filler(3), [], 0];
  service = await startFakeService(({ path, headers, body }) => {
    if (path === '/token') {
      const isKnown = body === 'client_id=id&client_secret=secret&grant_type=client_credentials';
      return isKnown
        ? { body: { access_token: `token-${++token}`, expires_in: 5e6, token_type: 'bearer' } }
        : { status: 403, body: { status: 403, message: 'invalid client secret' } };
    }
    if (headers['client-id'] !== 'id' || headers.authorization !== `Bearer token-${token}`)
      return { status: 401, body: { message: 'Authorization Failure' } };
    return faults.shift() ?? igdbAnswer(games, body);
  });
});
afterEach(() => service.close());

function sync({ clientSecret = 'secret', ...pace } = QUICK as never) {
  const settings = { clientId: 'id', clientSecret, apiUrl: service.url, tokenUrl: `${service.url}/token` };
  return syncIgdb(market.context, igdbClient(settings, market.context.log, 'gapMs' in pace ? pace : undefined));
}

test('a known game gains its media and keeps its id, platforms and ads', async () => {
  const ad = await (await signUp(market, 'Ana')).publish({ platformId: 'wiiu' });
  await market.visitor.search();
  games = [
    {
      id: 7,
      name: ZELDA,
      first_release_date: seconds(2017),
      platforms: [130, 6],
      summary: 'New words',
      cover: { id: 1, image_id: 'co1' },
      screenshots: [{ image_id: 'sc1' }, 55],
      videos: [{ video_id: 'abc_DEF-123' }],
    },
    { id: 8, platforms: [130] },
  ];
  expect(await sync()).toEqual({ added: 0, updated: 1, unchanged: 0 });
  expect(
    await market.context.db.selectFrom('games').select(['coverUrl', 'screenshotUrls']).where('id', '=', 1).execute(),
  ).toEqual([
    {
      coverUrl: 'https://images.igdb.com/igdb/image/upload/t_cover_big/co1.jpg',
      screenshotUrls: 'https://images.igdb.com/igdb/image/upload/t_screenshot_big/sc1.jpg',
    },
  ]);
  const coverUrl = expect.stringMatching(/^\/games\/1\/cover/);
  expect((await market.visitor.get(`/ads/${ad.id}`)).game).toMatchObject({
    id: ad.gameId,
    platforms: ['switch', 'wiiu'],
    description: 'New words',
    fromIgdb: true,
    coverUrl,
    screenshotUrls: [expect.stringMatching(/^\/games\/1\/pictures/)],
    videoUrls: ['https://www.youtube.com/watch?v=abc_DEF-123'],
  });
  expect(await market.visitor.search()).toMatchObject([{ coverUrl }]);
});

test('a year that is one off is the same game; a remake is not', async () => {
  await mergeGames(market.context.db, [{ title: 'Moon Farmer', releaseYear: 2010, platforms: ['ps4'] }]);
  games = [2020, 2009].map((year, index) => ({
    id: index + 1,
    name: 'Moon Farmer',
    first_release_date: seconds(year),
    platforms: [48],
  }));
  expect(await sync()).toEqual({ added: 1, updated: 1, unchanged: 0 });
});

test('a starter game is found under the name on its box', async () => {
  games = [{ id: 1, name: 'Pokémon Emerald Version', first_release_date: seconds(2004), platforms: [24] }];
  expect(await sync()).toEqual({ added: 0, updated: 1, unchanged: 0 });
});

test('a later sync asks only for changes, and follows a renamed game', async () => {
  await sync();
  const { id } = await market.visitor.game('Filler 2');
  market.wait(DAY);
  Object.assign(games[1], { name: 'Renamed', updated_at: Math.floor(market.context.now() / 1000) });
  expect(await sync()).toEqual({ added: 0, updated: 1, unchanged: 0 });
  expect([(await market.visitor.game('renamed')).id, await market.visitor.game('Filler 2')]).toEqual([id, undefined]);
});

test('it goes on through 401, 429, 5xx, a time-out and a cut connection', async () => {
  faults = [
    { status: 401, body: { message: 'Authorization Failure' } },
    { status: 429, body: { message: 'Too Many Requests' } },
    { status: 503, body: '' },
    'hang',
    'drop',
  ];
  expect((await sync()).added).toBe(3);
  expect(token).toBe(2);
});

test('after an interruption it resumes at the next page', async () => {
  games = filler(1_200);
  faults = [undefined, undefined, ...Array(6).fill({ status: 500, body: '' })];
  await expect(sync()).rejects.toThrow('Run the command again');
  expect(await sync()).toEqual({ added: 700, updated: 0, unchanged: 0 });
});

test('no second holds more than four requests', async () => {
  games = filler(1_001);
  await sync({} as never);
  const times = queries().map(({ at }) => at);
  expect(times).toHaveLength(7);
  expect(times.slice(4).filter((at, index) => at - times[index] < 1_000)).toEqual([]);
});

test('an empty catalogue, a refused query and wrong credentials each end clearly', async () => {
  games = [];
  expect(await sync()).toEqual({ added: 0, updated: 0, unchanged: 0 });
  faults = [{ status: 400, body: [{ title: 'Syntax Error', status: 400, cause: 'Missing `;`' }] }];
  await expect(sync()).rejects.toThrow(/IGDB refused.*Syntax Error/);
  await expect(sync({ ...QUICK, clientSecret: 'wrong' } as never)).rejects.toThrow(
    /IGDB_CLIENT_SECRET.*invalid client secret/,
  );
});

const [CANCELLED, FULL_RELEASE, PATCH_ONLY] = [5, 6, 36];
const dates = (...pairs) => pairs.map(([platform, status]) => ({ platform, status }));
const moonFarmer = fields => ({ id: 1, name: 'Moon Farmer', first_release_date: seconds(2016), ...fields });
const platformsOf = async (title = 'Moon Farmer') => (await market.visitor.game(title))?.platforms;
const now = () => Math.floor(market.context.now() / 1000);

async function stored(igdbId = 1) {
  const row = market.context.db.selectFrom('games').selectAll().where('igdbId', '=', igdbId);
  const { otherNames, ...game } = await row.executeTakeFirstOrThrow();
  return { ...game, otherNames: splitLines(otherNames) };
}

describe('platforms', () => {
  test.each([
    ['a cancelled port', [48, 130], dates([48, FULL_RELEASE], [130, CANCELLED]), ['ps4']],
    ['a patch for a newer console', [48, 167], dates([48], [167, PATCH_ONLY]), ['ps4']],
    ['a compatibility release on a newer console', [48, 167], dates([48], [167, 35]), ['ps4']],
    ['a patch, then a release', [48, 167], dates([48], [167, PATCH_ONLY], [167, FULL_RELEASE]), ['ps5', 'ps4']],
    ['a port cancelled in one region', [130], dates([130, CANCELLED], [130]), ['switch']],
    ['no dates', [48, 130], undefined, ['switch', 'ps4']],
    ['dates for only some platforms', [48, 130], dates([48]), ['switch', 'ps4']],
    ['a date on an unlisted platform', [48], dates([48], [130]), ['switch', 'ps4']],
    ['dates that are bare ids or have no platform', [48], [77, { status: CANCELLED }], ['ps4']],
    ['a Famicom game whose NES port was cancelled', [18, 99], dates([18, CANCELLED]), ['nes']],
    ['a PC game whose only port was cancelled', [6, 48], dates([6], [48, CANCELLED]), undefined],
  ])('%s', async (_, platforms, releaseDates, expected) => {
    games = [moonFarmer({ platforms, release_dates: releaseDates })];
    await sync();
    expect(await platformsOf()).toEqual(expected);
  });

  test('games that came out only on a variant or an old console arrive', async () => {
    const variants = { '3ds': 137, snes: 58, nes: 99 };
    const sega = { mastersystem: 64, megadrive: 29, saturn: 32, dreamcast: 23, gamegear: 35 };
    const ids = Object.entries({ ...variants, ...sega, gameboy: 33, gbc: 22, gba: 24 });
    games = ids.map(([, id]) => ({ id, name: `Filler ${id}`, platforms: [id] }));
    await sync();
    for (const [platform, id] of ids) expect((await stored(id)).platforms).toBe(platform);
  });

  test('a platform is never both released and cancelled, and a further date takes no dated release away', () => {
    const platform = fc.constantFrom(6, 18, 99, 48, 130);
    const date = fc.record({ platform, status: fc.constantFrom(undefined, CANCELLED, FULL_RELEASE, PATCH_ONLY) });
    fc.assert(
      fc.property(fc.array(platform), fc.array(date), date, (listed, known, further) => {
        const { released, cancelled } = portsOf(listed, [further, ...known]);
        expect(PLATFORM_IDS.filter(id => released.includes(id) && cancelled.includes(id))).toEqual([]);
        expect(released).toEqual(expect.arrayContaining(portsOf([], known).released));
      }),
      { seed: 1 },
    );
  });
});

describe('other names', () => {
  const edition = (id, name, fields = {}) => ({ id, name, version_parent: 1, platforms: [48], ...fields });

  test('come from localizations, alternative names and editions, without what is no name', async () => {
    games = [
      moonFarmer({
        platforms: [48],
        total_rating_count: 321,
        game_localizations: [{ name: 'ムーンファーマー' }, { region: 4 }, { name: 'Mondbauer' }],
        alternative_names: [
          { name: 'MONDBAUER', comment: 'German title' },
          { name: 'Moon-Farmer', comment: 'Stylized title' },
          { name: ' Fermier\nlunaire ' },
          { name: 'Farmer.EXE', comment: 'Japanese title - romanization' },
          { name: 'MoonFarmer-Win64-Shipping', comment: 'Windows Executable' },
          { name: 'bin\\launcher.exe' },
          { name: 'https://moon.example/', comment: 'Other' },
          { name: 'Project Cheese', comment: 'Working title' },
          { name: '???' },
          91,
        ],
      }),
      { id: 2, name: 'Star Baker', platforms: [48] },
      edition(3, 'Moon Farmer: Harvest Edition', { game_type: 3 }),
    ];
    expect((await sync()).added).toBe(2);
    expect(await stored()).toMatchObject({
      popularity: 321,
      otherNames: ['ムーンファーマー', 'Mondbauer', 'Fermier lunaire', 'Farmer.EXE', 'Moon Farmer: Harvest Edition'],
    });
    expect(await stored(2)).toMatchObject({ popularity: 0, otherNames: [] });
  });

  test('a page of games may have more than a page of editions', async () => {
    games = filler(300);
    for (const { id, name } of filler(300))
      for (const [step, kind] of ['Gold', 'Tin'].entries())
        games.push(edition(1_000 + id * 2 + step, `${name} ${kind}`, { version_parent: id }));
    await sync();
    expect((await stored(300)).otherNames).toEqual(['Filler 300 Gold', 'Filler 300 Tin']);
  });

  test.each([false, true])('a new edition adds its name once, if its game changed too: %s', async hasChanged => {
    games = [moonFarmer({ platforms: [48], alternative_names: [{ name: 'Mondbauer' }] }), edition(2, 'Old Edition')];
    await sync();
    market.wait(DAY);
    games.push(edition(3, 'New Edition', { updated_at: now() }));
    if (hasChanged) games[0].updated_at = now();
    expect(await sync()).toEqual({ added: 0, updated: 1, unchanged: 0 });
    expect((await stored()).otherNames).toEqual(['Mondbauer', 'Old Edition', 'New Edition']);
  });

  test('whatever IGDB holds, they are a bounded number of distinct single lines', () => {
    const name = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constantFrom('a\nb', 'a b', 'Moon Farmer'));
    fc.assert(
      fc.property(fc.array(fc.record({ name }), { maxLength: 120, size: 'max' }), candidates => {
        const names = otherNamesOf('Moon Farmer', candidates);
        expect(names.length).toBeLessThanOrEqual(40);
        expect(new Set([...names, 'Moon Farmer']).size).toBe(names.length + 1);
        for (const one of names) expect(one).toMatch(/^\S(.*\S)?$/);
      }),
      { seed: 1 },
    );
  });
});

describe('a folder that 0.1.0 synced', () => {
  const ported = () => moonFarmer({ platforms: [48, 130], release_dates: dates([48], [130, CANCELLED]) });

  async function syncedBefore(platforms, state = {}) {
    await mergeGames(market.context.db, [{ igdbId: 1, title: 'Moon Farmer', releaseYear: 2016, platforms }]);
    await writeFact(market.context.db, 'igdbSync', { since: now(), ...state });
    expect(await platformsOf()).toEqual(platforms);
  }

  test.each([{}, { pass: { startedAt: 5, lastId: 900 } }])('reads every game again, once: %j', async state => {
    await syncedBefore(['switch', 'ps4'], state);
    games = [
      { ...ported(), total_rating_count: 9, alternative_names: [{ name: 'Mondbauer' }] },
      { id: 2, name: 'Star Baker', platforms: [23] },
    ];
    expect(await sync()).toEqual({ added: 1, updated: 1, unchanged: 0 });
    expect(await stored()).toMatchObject({ popularity: 9, otherNames: ['Mondbauer'] });
    expect(await platformsOf()).toEqual(['ps4']);
    expect(market.logs).toContain('Cancelled ports removed: 1');
    expect(await sync()).toEqual({ added: 0, updated: 0, unchanged: 0 });
  });

  test('loses a cancelled port in search too when nothing else changes', async () => {
    await syncedBefore(['switch', 'ps4']);
    games = [ported()];
    await sync();
    expect(await platformsOf()).toEqual(['ps4']);
  });

  test('keeps a cancelled port that an ad sells, and the ad can be edited', async () => {
    await syncedBefore(['switch', 'ps4']);
    const ana = await signUp(market, 'Ana');
    const body = await ana.adBody({ title: 'Moon Farmer', platformId: 'switch' });
    const ad = await ana.ok('POST', '/ads', body);
    games = [ported()];
    await sync();
    expect(await platformsOf()).toEqual(['switch', 'ps4']);
    expect((await ana.ok('PUT', `/ads/${ad.id}`, { ...body, price: 20 })).price).toBe(20);
  });

  test('keeps a cancelled port that an ad wants in exchange, but not for an ad on another platform', async () => {
    await syncedBefore(['switch', 'ps4', 'vita']);
    const ana = await signUp(market, 'Ana');
    const { gameId } = await ana.publish({ title: 'Moon Farmer', platformId: 'ps4' });
    const ad = await ana.publish({ exchangeMode: 'specific', exchangeGameId: gameId });
    await market.context.db
      .updateTable('ads')
      .set({ exchangePlatformId: 'vita' })
      .where('id', '=', Number(ad.id))
      .execute();
    games = [moonFarmer({ platforms: [48, 130, 46], release_dates: dates([130, CANCELLED], [46, CANCELLED]) })];
    await sync();
    expect(await platformsOf()).toEqual(['ps4', 'vita']);
  });

  test.each([
    ['its last platform', ['switch'], [moonFarmer({ platforms: [130], release_dates: dates([130, CANCELLED]) })]],
    ['a patched one', ['ps5', 'ps4'], [moonFarmer({ platforms: [48, 167], release_dates: dates([167, PATCH_ONLY]) })]],
    ['one that IGDB does not know', ['ps4', 'vita'], [ported()]],
    ['a port with an entry of its own', ['switch', 'ps4'], [ported(), moonFarmer({ id: 2, platforms: [130] })]],
  ])('keeps %s', async (_, platforms, entries) => {
    await syncedBefore(platforms);
    games = entries;
    await sync();
    expect(await platformsOf()).toEqual(platforms);
  });
});
