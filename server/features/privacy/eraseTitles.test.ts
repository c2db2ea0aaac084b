import { joinGames } from '#server/features/curation/joinGames';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, listAnyway, storeGame, swapOf } from '#server/testing/entries';
import { jpeg } from '#server/testing/fixtures';
import { everythingStored } from '#server/testing/stored';

const market = marketForEachTest();
const isStored = async () => /zorabel/i.test(await everythingStored(market.context));

let zora, ben, ad, known;
beforeEach(async () => {
  [zora, ben] = [await signUp(market, 'Zora'), await signUp(market, 'Ben')];
  ad = await listAnyway(zora, 'Zorabel Quest', 'nes');
  known = await storeGame(market.context, 'Sun Miner', 'wii');
});

test('a member’s provisional titles go with the account, and the other side’s offers stay readable', async () => {
  await ben.offer(ad);
  await zora.offer(await ben.ok('POST', '/ads', adFor(known, { exchangeMode: 'any' })), swapOf(ad.game));
  const slip = await zora.ok('POST', '/games', { title: 'Zorabel Qest', platformId: 'nes' });
  await joinGames(market.context, Number(slip.id), Number(ad.gameId));
  await zora.ok('DELETE', '/me');

  expect(await isStored()).toBe(false);
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined', ad: { title: '[…]' } }]);
  expect(await ben.offers('received')).toMatchObject([{ offeredGameTitle: '[…]' }]);
  for (const { id } of [ad.game, slip]) expect((await ben.call('GET', `/games/${id}`)).status).toBe(404);
  const draft = adFor(known, { exchangeMode: 'specific', exchangeGameId: ad.gameId });
  expect((await ben.call('POST', '/ads', draft)).status).toBe(422);
});

test.each([
  ['named', () => ben.ok('POST', '/games', { title: 'Zorabel Quest', platformId: 'nes' })],
  ['lists', async () => ben.ok('POST', '/ads', adFor(ad.game, { photos: [(await ben.upload(await jpeg())).id] }))],
  ['wants', () => ben.ok('POST', '/ads', adFor(known, { exchangeMode: 'specific', exchangeGameId: ad.gameId }))],
  [
    'offered',
    async () => ben.offer(await zora.ok('POST', '/ads', adFor(known, { exchangeMode: 'any' })), swapOf(ad.game)),
  ],
])('a title that another member %s stays until they leave too', async (_use, use) => {
  await use();
  await zora.ok('DELETE', '/me');
  expect((await ben.get(`/games/${ad.gameId}`)).title).toBe('Zorabel Quest');
  await ben.ok('DELETE', '/me');
  expect(await isStored()).toBe(false);
});

test('titles beyond one step go too, and other members’ stay', async () => {
  for (let count = 0; count <= ROWS_PER_STEP; count++)
    await ben.ok('POST', '/games', { title: `Ben’s Quest ${count}`, platformId: 'nes' });
  for (let count = 0; count < 25; count++)
    await zora.ok('POST', '/games', { title: `Zorabel Quest ${count}`, platformId: 'nes' });
  await zora.ok('DELETE', '/me');
  expect(await isStored()).toBe(false);
  const kept = await market.context.db.selectFrom('games').select('id').where('title', 'like', 'Ben’s%').execute();
  expect(kept).toHaveLength(ROWS_PER_STEP + 1);
});
