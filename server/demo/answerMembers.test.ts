import { Member, signUp } from '#server/testing/client';
import { ADDRESS } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { listAnyway } from '#server/testing/entries';
import { SAMPLE_PLAYER } from './demoMembers';
import { setUpDemo } from './setUp';

const market = marketForEachTest({ demo: true });
beforeEach(() => setUpDemo(market.context));

async function pass(seconds: number) {
  for (let waited = 0; waited < seconds; waited += 5) {
    market.wait(5_000);
    for (const lane of ['chores', 'alerts'] as const) await market.runJobs(lane);
  }
}
const itemsOf = async (member, path) => (await member.get(path)).items;

test('within seconds of signing in, the sample player has alerts, prices, matches, an offer and a message', async () => {
  await pass(10);
  expect(await market.takeMail()).toEqual([]);
  const email = SAMPLE_PLAYER;
  await market.visitor.ok('POST', '/auth/code', { email });
  const { token, user } = await market.visitor.ok('POST', '/auth/verify', { email, code: await market.codeFor(email) });
  const player = new Member(market.url, token, user);
  await pass(5);

  expect(await itemsOf(player, '/me/alerts')).toMatchObject(Array(4).fill({ status: 'sent' }));
  expect((await itemsOf(player, '/me/swaps'))[0]).toMatchObject({ otherName: expect.stringMatching(/^Sample seller/) });
  for (const { gameId } of await itemsOf(player, '/me/wishlist')) {
    const { asking, sold } = await player.get(`/games/${gameId}/market`);
    expect(Math.min(asking.count, sold.count)).toBeGreaterThanOrEqual(3);
  }
  expect(await player.get('/me/inbox')).toMatchObject({ pending: 1, unread: 2 });
  expect(await itemsOf(player, '/me/searches')).toMatchObject([{ newCount: 1 }]);
  await pass(20);
  expect(await itemsOf(player, '/me/alerts')).toHaveLength(4);
});

test('any member’s wish and swap are answered once, on their terms, past one that cannot be', async () => {
  const ana = await signUp(market, 'Ana');
  const provisional = await listAnyway(await signUp(market, 'Ben'), 'Moon Farmer', 'saturn');
  await ana.ok('POST', '/me/wishlist', { gameId: provisional.gameId });
  await ana.ok('POST', '/me/wishlist', { gameId: (await ana.game('Hades')).id, maxPrice: 3, maxKm: 10 });
  const wanted = await ana.game('Celeste');
  const ad = await ana.publish({ exchangeMode: 'specific', exchangeGameId: wanted.id });
  await pass(10);
  await ana.ok('POST', `/ads/${ad.id}/pause`);
  await ana.ok('POST', `/ads/${ad.id}/resume`);
  await pass(10);

  expect(await itemsOf(ana, '/me/alerts')).toMatchObject([{ ad: { title: 'Hades', price: 3 } }]);
  expect(await itemsOf(ana, '/me/swaps')).toMatchObject([{ mine: { id: ad.id }, theirs: { gameId: wanted.id } }]);
  expect(market.logs).toEqual([]);
});

test.each(['in_person', 'cod'])('a sample seller haggles, and plays a deal to its end: %s', async handover => {
  const ana = await signUp(market, 'Ana');
  const cards = await Promise.all(
    (await ana.search(`methods=${handover}&priceMin=10`)).map(({ id }) => ana.get(`/ads/${id}`)),
  );
  const ad = cards.find(
    each => each.priceMode === 'offers' && each.price && !each.reserved && (each.minOffer ?? 0) < 0.8 * each.price,
  );
  await ana.offer(ad, { amount: Math.floor(80 * ad.price) / 100, handover });
  await pass(5);
  const [{ id, proposedBy }] = await ana.offers('sent');
  expect(proposedBy).toBe('seller');
  await ana.ok('POST', `/offers/${id}/accept`);
  if (handover === 'cod') await ana.ok('PUT', `/offers/${id}/address`, ADDRESS);
  await pass(5);
  const { meeting, parcels, confirmedBy } = await ana.get(`/offers/${id}`);
  expect([Boolean(meeting ?? parcels[0].shipment), confirmedBy]).toEqual([true, []]);
  await ana.ok('POST', `/offers/${id}/confirm`);
  await pass(10);
  expect(await ana.get(`/members/${ana.user.id}`)).toMatchObject({ deals: 1, ratings: { positive: 1 } });
});
