import { DAY } from '../../../src/utils/rules/time';
import { signUp, ZELDA } from '../../testing/client';
import { marketForEachTest } from '../../testing/eachTest';
import { type Reply, startFakeService } from '../../testing/fakeService';
import { igdbClient } from './igdbClient';
import { syncIgdb } from './igdbSync';
import { mergeGames } from './merge';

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
    const number = pattern => Number(pattern.exec(body)?.[1] ?? 0);
    const wanted = games.filter(
      game => game.id > number(/id > (\d+)/) && (game.updated_at ?? 1) >= number(/updated_at >= (\d+)/),
    );
    return faults.shift() ?? { body: wanted.slice(0, Math.min(500, number(/limit (\d+);/))) };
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
    { id: 8 },
  ];
  expect(await sync()).toEqual({ added: 0, updated: 1, unchanged: 0 });
  const coverUrl = 'https://images.igdb.com/igdb/image/upload/t_cover_big/co1.jpg';
  expect((await market.visitor.get(`/ads/${ad.id}`)).game).toMatchObject({
    id: ad.gameId,
    platforms: ['switch', 'wiiu'],
    description: 'New words',
    fromIgdb: true,
    coverUrl,
    screenshotUrls: ['https://images.igdb.com/igdb/image/upload/t_screenshot_big/sc1.jpg'],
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
  faults = [undefined, ...Array(6).fill({ status: 500, body: '' })];
  await expect(sync()).rejects.toThrow('Run the command again');
  expect(await sync()).toEqual({ added: 700, updated: 0, unchanged: 0 });
});

test('no second holds more than four requests', async () => {
  games = filler(2_001);
  await sync({} as never);
  const times = queries().map(({ at }) => at);
  expect(times).toHaveLength(6);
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
