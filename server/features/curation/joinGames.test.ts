import fc from 'fast-check';
import { SINGLE_ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { breakWrites } from '#server/testing/brokenWrites';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, listAnyway, storeGame, swapOf } from '#server/testing/entries';
import { everythingStored } from '#server/testing/stored';
import { MINUTE } from '#src/utils/rules/core/time';
import { joinGames } from './joinGames';

const market = marketForEachTest();
const store = (title, platforms, columns?) => storeGame(market.context, title, platforms, columns);
const join = (from, into) => joinGames(market.context, Number(from.id), Number(into.id));
const rowOf = game =>
  market.context.db.selectFrom('games').selectAll().where('id', '=', Number(game.id)).executeTakeFirstOrThrow();
const wanting = game => ({ exchangeMode: 'specific', exchangeGameId: game.id });

let ana, ben, old, kept, other;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  old = await store('Mondbauer', 'ps4', {
    igdbId: 77,
    releaseYear: 2019,
    coverUrl: 'https://example.com/old.jpg',
    description: 'Old words',
    otherNames: 'MOON FARMER!\nLuna Farm',
    popularity: 40,
  });
  kept = await store('Moon Farmer', 'switch', { description: 'Kept words' });
  other = await store('Sun Miner', 'wii');
});

test('the game that stays gains what it lacks, and the old id leads to it', async () => {
  await join(old, kept);
  expect(await market.visitor.get(`/games/${old.id}`)).toMatchObject({
    id: kept.id,
    title: 'Moon Farmer',
    platforms: ['switch', 'ps4'],
    releaseYear: 2019,
    coverUrl: expect.stringMatching(/^\/games\/220\/cover/),
    description: 'Kept words',
  });
  expect(await rowOf(kept)).toMatchObject({ otherNames: 'Mondbauer\nLuna Farm', igdbId: 77, popularity: 40 });
});

test('of two IGDB ids, each stays with its row', async () => {
  const twin = await store('Moon Farmer HD', 'ps5', { igdbId: 78 });
  await join(old, twin);
  expect([(await rowOf(old)).igdbId, (await rowOf(twin)).igdbId]).toEqual([77, 78]);
});

test('a member’s own text becomes no name of the game', async () => {
  const ad = await listAnyway(ana, 'mooon farmr cheap', 'vita');
  await join(ad.game, kept);
  expect(await rowOf(kept)).toMatchObject({ otherNames: '', platforms: 'switch vita', isProvisional: 0 });
  expect(await market.context.db.selectFrom('gameRequests').select('gameId').execute()).toEqual([
    { gameId: Number(kept.id) },
  ]);
  await ana.ok('DELETE', '/me');
  expect(await everythingStored(market.context)).not.toMatch(/farmr/);
});

test('ads and offers follow, and no offer ends', async () => {
  const ad = await ana.ok('POST', '/ads', adFor(old));
  const swapAd = await ana.ok('POST', '/ads', adFor(other, wanting(old)));
  await ben.offer(ad);
  await ben.offer(swapAd, swapOf(old));
  await market.takeMail();
  expect(await market.visitor.search('q=mondbauer')).toHaveLength(1);

  await join(old, kept);
  expect(await market.visitor.search('q=moon farmer')).toMatchObject([{ id: ad.id, gameId: kept.id }]);
  expect(await ben.offers('sent')).toMatchObject([
    { status: 'pending', offeredGameId: kept.id },
    { status: 'pending', ad: { title: 'Moon Farmer' } },
  ]);
  expect(await market.context.db.selectFrom('ads').select('exchangeGameId').orderBy('id').execute()).toEqual([
    { exchangeGameId: null },
    { exchangeGameId: Number(kept.id) },
  ]);
  expect(await market.takeMail()).toEqual([]);
});

describe.each([
  ['after a join', false],
  ['while a join is unfinished', true],
])('%s', (_when, isCut) => {
  async function joinSoFar(ads) {
    await join(old, kept);
    if (!isCut) return;
    // As if the turn of these ads had not come.
    const { db } = market.context;
    for (const { id, gameId, exchangeGameId } of ads)
      await db
        .updateTable('ads')
        .set({ gameId: Number(gameId), exchangeGameId: exchangeGameId && Number(exchangeGameId) })
        .where('id', '=', Number(id))
        .execute();
  }

  test('forms that were open still save, and a deal can be made and kept', async () => {
    const ad = await ana.ok('POST', '/ads', adFor(old));
    const offer = await ben.offer(ad);
    await joinSoFar([ad]);
    expect(await market.visitor.get(`/ads/${ad.id}`)).toMatchObject({ gameId: kept.id, title: 'Moon Farmer' });
    await (await signUp(market, 'Cleo')).offer(ad, { adUpdatedAt: ad.updatedAt });
    await ana.ok('POST', `/offers/${offer.id}/accept`);

    const edit = adFor(old, { description: 'Boxed', updatedAt: ad.updatedAt });
    expect(await ana.ok('PUT', `/ads/${ad.id}`, edit)).toMatchObject({ gameId: kept.id, description: 'Boxed' });
    expect((await ana.offers('received')).map(({ status }) => status)).toEqual(['pending', 'accepted']);
  });

  test('a draft and an offer may name the old id', async () => {
    const swapAd = await ana.ok('POST', '/ads', adFor(other, { ...wanting(old), exchangePlatformId: 'ps4' }));
    await joinSoFar([swapAd]);
    expect(await ben.offer(swapAd, swapOf(old))).toMatchObject({ offeredGameId: kept.id });
    expect(
      await ana.ok('PUT', `/ads/${swapAd.id}`, adFor(other, { ...wanting(old), exchangePlatformId: 'ps4' })),
    ).toMatchObject({
      exchangeGameId: kept.id,
      exchangePlatformId: 'ps4',
    });
    const ad = await ana.ok('POST', '/ads', adFor(old));
    expect(await market.visitor.search('q=moon farmer')).toMatchObject([{ id: ad.id, gameId: kept.id }]);
  });
});

test('a job finishes a join that failed midway, even if its target has been joined since', async () => {
  const { db } = market.context;
  const ads = [];
  while (ads.length <= SINGLE_ROWS_PER_STEP) ads.push(await ana.ok('POST', '/ads', adFor(old)));
  await ben.offer(ads[0]);
  const mend = await breakWrites(market.context, 'update', 'offerItems');
  await join(old, kept);
  await join(kept, other);
  await mend();
  expect(await ben.offers('sent')).toMatchObject([{ ad: { title: 'Mondbauer' } }]);

  market.wait(MINUTE);
  await market.runJobs('chores');
  expect(await ben.offers('sent')).toMatchObject([{ ad: { title: 'Sun Miner' } }]);
  expect(await db.selectFrom('ads').select('gameId').distinct().execute()).toEqual([{ gameId: Number(other.id) }]);
});

test('any joins leave no chain or loop, and lose no platform', async () => {
  const platforms = ['ps1', 'ps2', 'ps3', 'wii', 'nes'];
  const position = fc.nat(platforms.length - 1);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(position, position), { maxLength: 8 }), async pairs => {
      const games = [];
      for (const platform of platforms) games.push(await store(`Quest for ${platform}`, platform));
      const roots = games.map((_game, index) => index);
      for (const [from, into] of pairs) {
        const isJoined = await join(games[from], games[into]).then(Boolean, () => false);
        expect(isJoined).toBe(
          roots[from] === from ? roots[into] !== from : from !== into && roots[from] === roots[into],
        );
        const target = roots[into];
        if (isJoined) roots.forEach((root, index) => root === from && (roots[index] = target));
      }
      for (const [index, root] of roots.entries()) {
        expect((await rowOf(games[index])).mergedInto).toBe(root === index ? null : Number(games[root].id));
        expect((await rowOf(games[root])).platforms).toContain(platforms[index]);
      }
    }),
    { seed: 9, numRuns: 40 },
  );
});
