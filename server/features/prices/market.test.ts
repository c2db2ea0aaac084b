import { updateGame } from '#server/features/catalogue/games';
import { joinGames } from '#server/features/curation/joinGames';
import { insertAll } from '#server/infra/db/bulk';
import { signUp, signUpMany, ZELDA } from '#server/testing/client';
import { agreeDeal, completeDeal, copyItems } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { hideAsOperator } from '#server/testing/takedowns';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { SOLD_FIGURE } from '#src/utils/rules/ad/priceGuide';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana, ben, cleo, dan, zelda;
beforeEach(async () => {
  [ana, ben, cleo, dan] = await signUpMany(market, 'Player', 4);
  zelda = await ana.game(ZELDA);
});

const guide = (query = '', id = zelda.id) => market.visitor.get(`/games/${id}/market${query}`);
const range = (count, low, median, high) => ({ count, low, median, high });
const onSwitch = price => ({ platformId: 'switch', price });
const suspend = async member =>
  (await signUpModerator(market)).ok('POST', `/moderation/members/${member.user.id}/suspend`, { reason: 'Fraud' });

/** Ana's two have one voice in the median. */
async function threeDeals() {
  return [
    await completeDeal(ana, ben, onSwitch(10)),
    await completeDeal(cleo, dan, onSwitch(20)),
    await completeDeal(ana, dan, onSwitch(60)),
  ];
}

test('a game that nobody trades has no figures, and what is no game has no guide', async () => {
  const none = { asking: null, sold: null };
  const nothing = { ...none, grades: { loose: none, boxed: none, sealed: none }, wantedBy: 0 };
  expect(await guide()).toEqual({
    ...nothing,
    platforms: zelda.platforms.map(platformId => ({ platformId, ...nothing })),
  });
  expect(await guide('?platform=ps5')).toMatchObject(nothing);
  expect((await ana.call('GET', `/games/${zelda.id}/market?platform=toaster`)).status).toBe(422);
  expect((await ana.call('GET', '/games/999999/market')).status).toBe(404);
  const { id } = await ana.ok('POST', '/games', { title: 'Not a real title', platformId: 'ps5' });
  expect(await guide('', id)).toMatchObject(nothing);
  await updateGame(market.context.db, Number(id), { isRejected: 1 });
  expect((await ana.call('GET', `/games/${id}/market`)).status).toBe(404);
});

test('asking prices are those of active ads that name one, for each platform and for all', async () => {
  const other = zelda.platforms.find(id => id !== 'switch');
  await ana.publish(onSwitch(10));
  await ben.publish({ ...onSwitch(15.5), priceMode: 'offers', codEnabled: true, deliveryCost: 5 });
  await ben.publish({ ...onSwitch(null), priceMode: 'offers', minOffer: 3 });
  await ben.publish({ title: 'Hades', price: 99 });
  await cleo.publish({ platformId: other, price: 40 });
  expect((await guide('?platform=switch')).asking).toEqual(range(2, 10, 12.75, 15.5));
  const all = await guide();
  expect(all.asking).toEqual(range(3, 10, 15.5, 40));
  expect(all.platforms.find(each => each.platformId === other).asking).toEqual(range(1, 40, 40, 40));

  market.wait(AD_LIFETIME + DAY);
  await market.runJobs('chores');
  expect((await guide()).asking).toBeNull();
});

test('a deal counts once it is completed, at the amount after counters, without delivery, for a year', async () => {
  await completeDeal(ana, ben, onSwitch(10));
  await completeDeal(cleo, dan, onSwitch(20));
  await agreeDeal(ben, cleo, onSwitch(1));
  const swapped = await ben.publish({ ...onSwitch(2), exchangeMode: 'any' });
  const swap = await dan.offer(swapped, {
    type: 'exchange',
    offeredGameId: zelda.id,
    offeredPlatformId: 'switch',
    offeredCondition: 'good',
  });
  await ben.ok('POST', `/offers/${swap.id}/accept`);
  await ben.ok('POST', `/ads/${swapped.id}/sold`, { offerId: swap.id });
  await dan.ok('POST', `/offers/${swap.id}/confirm`);
  expect((await guide()).sold).toBeNull();

  const ad = await ana.publish({ ...onSwitch(90), priceMode: 'offers', codEnabled: true, deliveryCost: 5 });
  const first = await dan.offer(ad, { amount: 30, handover: 'cod' });
  const counter = await ana.ok('POST', `/offers/${first.id}/counter`, { amount: 45 });
  await dan.ok('POST', `/offers/${counter.id}/accept`);
  await ana.ok('POST', `/ads/${ad.id}/sold`, { offerId: counter.id });
  await dan.ok('POST', `/offers/${counter.id}/confirm`);
  await ana.ok('DELETE', `/ads/${ad.id}`);
  await cleo.ok('DELETE', '/me');
  market.wait(364 * DAY);
  expect((await guide('?platform=switch')).sold).toEqual(range(3, 10, 23.75, 45));
  market.wait(DAY);
  expect((await guide()).sold).toBeNull();
});

test('three accounts cannot make a sold figure, and a pair that deals again counts once', async () => {
  await completeDeal(ana, ben, onSwitch(500));
  await completeDeal(ben, cleo, onSwitch(20));
  await completeDeal(cleo, ana, onSwitch(30));
  await completeDeal(ben, ana, onSwitch(10));
  expect((await guide()).sold).toBeNull();
  await completeDeal(ana, dan, onSwitch(40));
  expect((await guide()).sold).toEqual(range(4, 10, 30, 40));
});

test.each([
  ['its ad is taken down', deal => hideAsOperator(market.context, Number(deal.adId))],
  ['its buyer is suspended', () => suspend(ben)],
  ['its seller is suspended', () => suspend(cleo)],
])('a deal stops counting when %s', async (_, happen) => {
  const [deal] = await threeDeals();
  expect((await guide()).sold).toEqual(range(3, 10, 27.5, 60));
  await happen(deal);
  expect((await guide()).sold).toBeNull();
});

test('members who want the game count once each, on their platform or on any', async () => {
  const other = zelda.platforms.find(id => id !== 'switch');
  for (const [member, platformId] of [
    [ana, null],
    [ana, 'switch'],
    [ben, 'switch'],
    [ben, other],
    [cleo, other],
    [dan, 'switch'],
  ])
    await member.ok('POST', '/me/wishlist', { gameId: zelda.id, platformId });
  await suspend(dan);
  expect([await guide(), await guide('?platform=switch'), await guide(`?platform=${other}`)]).toMatchObject(
    [3, 2, 3].map(wantedBy => ({ wantedBy })),
  );
});

test('a merged game’s id leads to the figures of both', async () => {
  await threeDeals();
  await ben.publish(onSwitch(30));
  await cleo.publish({ ...onSwitch(30), title: 'Hades' });
  await dan.ok('POST', '/me/wishlist', { gameId: zelda.id });
  const hades = await ana.game('Hades');
  await joinGames(market.context, Number(zelda.id), Number(hades.id));
  expect(await guide()).toMatchObject({ asking: range(2, 30, 30, 30), sold: range(3, 10, 27.5, 60), wantedBy: 1 });
  expect(await guide('', hades.id)).toEqual(await guide());
});

test('a game with a crowd counts every wisher, and its latest deals', async () => {
  const { db, now } = market.context;
  const { id, ...deal } = await db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', Number((await completeDeal(await signUp(market, 'Eli'), ben, onSwitch(99))).id))
    .executeTakeFirstOrThrow();
  const crowd = Array.from({ length: 1_001 }, (_, index) => 1_000 + index);
  await insertAll(
    db,
    'users',
    crowd.map(userId => ({ id: userId, isSample: 1, createdAt: now() })),
  );
  await insertAll(
    db,
    'wishes',
    crowd.map(userId => ({ userId, gameId: Number(zelda.id), alertsOn: 0, createdAt: now() })),
  );

  await insertAll(
    db,
    'offers',
    crowd.map((buyerId, index) => ({ ...deal, id: id + 1 + index, buyerId, amount: 500 })),
  );
  await copyItems(db, id);
  expect(await guide()).toMatchObject({ wantedBy: crowd.length, sold: range(SOLD_FIGURE.latestDeals, 5, 5, 5) });
});
