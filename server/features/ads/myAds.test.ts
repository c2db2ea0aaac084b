import { signUpMany, ZELDA } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';

const market = marketForEachTest();
const mine = async (member, query = '') => (await member.get(`/me/ads?${query}`)).items;

test('a seller searches their ads, and sees offers and wishes on each', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  await ben.offer(await ana.publish());
  await ana.publish({ title: 'Bloodborne' });
  await ben.ok('POST', '/me/wishlist', { gameId: (await ben.game(ZELDA)).id });
  expect(await mine(ana, 'q=ZELDA+wild')).toMatchObject([{ title: ZELDA, pendingOffers: 1, wantedBy: 1 }]);
  expect(await mine(ana, 'q=ps4')).toMatchObject([{ title: 'Bloodborne', pendingOffers: 0, wantedBy: 0 }]);
  expect(await mine(ana, 'q=tetris')).toEqual([]);
});

test('a price changes alone, under the rules of an edit', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const { id } = await ana.publish({ priceMode: 'offers', minOffer: 15, description: 'A sample note' });
  expect(await ana.ok('PUT', `/ads/${id}/price`, { price: 19.5 })).toMatchObject({
    price: 19.5,
    description: 'A sample note',
  });
  expect(await ben.search()).toMatchObject([{ price: 19.5 }]);
  for (const price of [10, 0, 'cheap']) expect((await ana.call('PUT', `/ads/${id}/price`, { price })).status).toBe(422);
});

test('several ads change at once, and one that cannot says why', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const ids = [(await ana.publish()).id, (await ana.publish()).id];
  const [foreign, deal] = [await ben.publish(), await agreeDeal(ana, ben)];
  await ana.ok('POST', `/ads/${deal.adId}/sold`, { offerId: deal.id });
  const change = (action, more = []) => ana.ok('POST', '/me/ads/change', { action, ids: [...ids, ...more] });
  expect((await change('pause', [foreign.id, deal.adId])).refusals.map(each => each.id)).toEqual([
    foreign.id,
    deal.adId,
  ]);
  expect(await ben.search()).toMatchObject([{ id: foreign.id }]);
  for (let times = 0; times < 2; times++) expect((await change('resume')).refusals).toEqual([]);
  expect(await mine(ana)).toHaveLength(2);
  await change('delete');
  expect(await mine(ana)).toEqual([]);
});

test('the author of a title corrects a slip on their ads, until somebody else relies on it', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const list = (member, title) => member.ok('POST', '/games', { title, platformId: 'ps4' });
  const correct = (member, id, title) => member.ok('PUT', `/games/${id}`, { title, platformId: 'ps4' });
  const { id } = await list(ana, 'moon framer');
  expect(await list(ana, 'Moon Framer')).toMatchObject({ id, title: 'Moon Framer' });
  expect(await correct(ana, id, 'Moon Farmer')).toMatchObject({ id, title: 'Moon Farmer' });
  expect(await list(ben, 'MOON FARMER')).toMatchObject({ id, title: 'Moon Farmer' });
  for (const member of [ana, ben]) expect((await correct(member, id, 'Moon Former')).id).not.toBe(id);
  expect((await ben.get(`/games/${id}`)).title).toBe('Moon Farmer');
});
