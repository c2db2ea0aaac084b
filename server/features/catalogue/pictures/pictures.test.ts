import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { mergeGames } from '#server/features/catalogue/merge';
import { downloadFromOutside, isPublicAddress } from '#server/infra/http/download';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { startFakeService } from '#server/testing/fakeService';
import { picture } from '#server/testing/fixtures';
import { signUpModerator } from '#server/testing/moderators';
import { photoFilesOf } from '#server/testing/dataFolder';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
// Both are stand-ins on this machine. The settings name only the first.
let host, unnamed;
beforeEach(async () => {
  unnamed = await startFakeService(async () => ({ body: await picture().png().toBuffer() }));
  host = await startFakeService(async ({ path: asked }) => {
    const [, kind, width] = asked.split('/');
    if (kind === 'scan') return { body: await picture(Number(width), 1_400).png().toBuffer() };
    if (kind === 'moved')
      return { status: 302, headers: { location: width === 'away' ? `${unnamed.url}/a.png` : '/scan/700' }, body: '' };
    if (kind === 'huge') return { body: Buffer.alloc(13 * 2 ** 20) };
    if (kind === 'silent') return 'hang';
    return { status: { text: 200, busy: 429 }[kind] ?? 404, body: '<html>' };
  });
  market.context.settings.pictureHosts = [new URL(host.url).host];
});
afterEach(() => [host, unnamed].forEach(service => service.close()));

const at = (...paths) => paths.map(each => host.url + each);
async function addGame(pictures) {
  await mergeGames(market.context.db, [
    { title: 'Moon Farmer', releaseYear: 2019, platforms: ['switch', 'ps4', 'ps5'], ...pictures },
  ]);
  return market.visitor.get(`/games/${(await market.visitor.game('Moon Farmer')).id}`);
}
const sizeOf = async url => {
  const { format, width, height } = await sharp(await market.visitor.get(url)).metadata();
  return `${format} ${width}×${height}`;
};
const statusOf = async url => (await market.visitor.call('GET', url)).status;

test('a picture is fetched once, on first use, and served in two sizes', async () => {
  const { coverUrl, screenshotUrls } = await addGame({
    coverUrl: at('/scan/1050')[0],
    screenshotUrls: at('/moved/here'),
  });
  expect(host.received).toEqual([]);
  expect(await Promise.all([coverUrl, coverUrl, `${coverUrl}&size=large`].map(sizeOf))).toEqual([
    'jpeg 240×320',
    'jpeg 240×320',
    'jpeg 720×960',
  ]);
  await sizeOf(coverUrl);
  expect(host.received).toHaveLength(1);
  expect(await sizeOf(screenshotUrls[0])).toBe('jpeg 480×960');
});

test('a card, an ad and an offer show the cover of the ad’s platform, or else another', async () => {
  const { id } = await addGame({
    covers: { switch: at('/scan/700'), ps4: at('/gone', '/scan/1400'), ps5: at('/gone') },
  });
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ gameId: id, platformId: 'ps4' });
  const shown = [ad, (await market.visitor.search())[0], (await ben.offer(ad)).ad];
  expect(await Promise.all(shown.map(each => sizeOf(each.coverUrl)))).toEqual(Array(3).fill('jpeg 320×320'));
  expect(await statusOf((await ana.publish({ gameId: id, platformId: 'ps5' })).coverUrl)).toBe(200);
});

test.each([
  ['/gone', 7 * DAY],
  ['/text', 7 * DAY],
  ['/huge', 7 * DAY],
  ['/busy', 10 * MINUTE],
])('%s is a 404, and is neither listed nor asked for again for a while', async (file, pause) => {
  const {
    id,
    screenshotUrls: [url],
  } = await addGame({ screenshotUrls: at(file) });
  expect(await statusOf(url)).toBe(404);
  market.wait(pause - 1);
  expect([
    await statusOf(url),
    (await market.visitor.get(`/games/${id}`)).screenshotUrls,
    host.received.length,
  ]).toEqual([404, [], 1]);
  market.wait(1);
  await statusOf(url);
  expect(host.received).toHaveLength(2);
});

test('a private host that the settings do not name is never called: by address, by name or after a redirect', async () => {
  const { screenshotUrls } = await addGame({
    screenshotUrls: [
      `${unnamed.url}/a.png`,
      `http://localhost:${new URL(unnamed.url).port}/a.png`,
      ...at('/moved/away'),
    ],
  });
  expect(await Promise.all(screenshotUrls.map(statusOf))).toEqual([404, 404, 404]);
  expect(unnamed.received).toEqual([]);
  expect(market.logs.filter(line => line.includes('PICTURE_HOSTS'))).toHaveLength(3);
});

test('only addresses of the open internet are public', () => {
  const others = [
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '169.254.1.1',
    '100.64.0.1',
    '0.0.0.0',
    '::1',
    'fd00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
  ];
  expect(['8.8.8.8', '2a02:ec80::1', ...others].filter(isPublicAddress)).toEqual(['8.8.8.8', '2a02:ec80::1']);
});

test('a silent host is given up', async () => {
  const options = { privateHosts: market.context.settings.pictureHosts, userAgent: 'test', bytes: 100, timeMs: 50 };
  await expect(downloadFromOutside(at('/silent')[0], options).next()).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('past their room, the pictures that were used longest ago go, and come back when asked for', async () => {
  const { screenshotUrls } = await addGame({ screenshotUrls: at('/scan/700', '/scan/701', '/scan/702') });
  for (const url of [...screenshotUrls, screenshotUrls[0]]) {
    await sizeOf(url);
    market.wait(2 * DAY);
  }
  await sleep(100);
  const { db, settings } = market.context;
  settings.pictureRoomBytes = (await db.selectFrom('pictures').select('bytes').execute()).reduce(
    (sum, row) => sum + row.bytes,
    -1,
  );
  await market.runJobs('chores');
  expect(await photoFilesOf(settings)).toHaveLength(4);
  await Promise.all(screenshotUrls.map(sizeOf));
  expect(host.received.map(request => request.path).slice(3)).toEqual(['/scan/701']);

  // As after a restore: the rows are there and the files are not.
  for (const file of await photoFilesOf(settings))
    await market.context.photoStore.remove(path.relative(path.join(settings.dataDir, 'photos'), file));
  expect(await statusOf(screenshotUrls[0])).toBe(200);
});

test('a picture that a moderator removes is erased, and no import brings it back', async () => {
  const pictures = {
    coverUrl: at('/scan/700')[0],
    covers: { switch: at('/scan/700') },
    shots: { ps4: at('/scan/1400') },
  };
  const { id, coverUrl } = await addGame(pictures);
  await sizeOf(coverUrl);
  const mo = await signUpModerator(market);
  const { items } = await mo.get(`/moderation/games/${id}/pictures`);
  expect(items).toMatchObject([{ kind: 'cover' }, { kind: 'screenshot', platformId: 'ps4' }]);
  for (let taps = 0; taps < 2; taps++) await mo.ok('POST', `/moderation/games/${id}/pictures/${items[0].key}/remove`);
  await market.runJobs('chores');
  expect(await addGame(pictures)).toMatchObject({ coverUrl: null, screenshotUrls: [items[1].url] });
  expect([await statusOf(coverUrl), await photoFilesOf(market.context.settings)]).toEqual([404, []]);
  expect((await mo.get('/moderation/log')).items).toMatchObject([{ action: 'removePicture', title: 'Moon Farmer' }]);
});
