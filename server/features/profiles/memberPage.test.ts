import { signUp, signUpMany } from '#server/testing/client';
import { completeDeal, rate } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';

const market = marketForEachTest();

const answersTo = (caller, id) =>
  Promise.all(['', '/ads', '/ratings'].map(part => caller.call('GET', `/members/${id}${part}`)));
const statusesFor = async (caller, member) => (await answersTo(caller, member.user.id)).map(({ status }) => status);

async function everyPage(path) {
  const first = await market.visitor.get(path);
  const second = await market.visitor.get(`${path}?cursor=${first.nextCursor}`);
  expect([first.items.length, second.nextCursor]).toEqual([PAGE_SIZE, null]);
  return [...first.items, ...second.items];
}

test('a visitor sees name, town, date and record, and no address or position', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await rate(ben, await completeDeal(ana, ben), true);
  const ad = await ana.publish();
  const bodies = (await answersTo(market.visitor, ana.user.id)).map(({ body }) => body);
  const standing = { deals: 1, ratings: { positive: 1, negative: 0 } };
  const { id, town, createdAt } = ana.user;
  expect(bodies[0]).toEqual({ id, displayName: 'Ana', town, createdAt, isPublic: true, isBlocked: false, ...standing });
  expect(JSON.stringify(bodies)).not.toMatch(/@|10967|"lat"|"lng"|placeId/);
  expect(ad.sellerStanding).toEqual(standing);
});

test('the ads are the member’s active ones, newest first, with the distances that the ad has', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ids = [];
  while (ids.length < PAGE_SIZE + 2) ids.unshift((await ana.publish()).id);
  await ben.publish();
  for (const action of ['pause', 'sold']) await ana.ok('POST', `/ads/${(await ana.publish()).id}/${action}`);
  await ana.ok('DELETE', `/ads/${(await ana.publish()).id}`);

  const path = `/members/${ana.user.id}/ads`;
  expect(await everyPage(path)).toMatchObject(ids.map(id => ({ id, distanceKm: null })));
  const { distanceKm } = await market.visitor.get(`/ads/${ids[0]}?lat=48.14&lng=11.58`);
  expect(distanceKm).toBeGreaterThan(400);
  expect((await market.visitor.get(`${path}?lat=48.14&lng=11.58`)).items[0].distanceKm).toBe(distanceKm);
  expect((await market.visitor.call('GET', `${path}?lat=91&lng=0`)).status).toBe(422);
});

test('ratings come in pages, newest first', async () => {
  const ana = await signUp(market, 'Ana');
  const buyers = await signUpMany(market, 'Buyer', PAGE_SIZE + 1);
  for (const buyer of buyers) await rate(buyer, await completeDeal(ana, buyer), true);
  expect((await everyPage(`/members/${ana.user.id}/ratings`)).map(rating => rating.raterId)).toEqual(
    buyers.map(buyer => buyer.user.id).reverse(),
  );
});

test('a member who has left, has no name or only keeps a wishlist looks like one who never existed', async () => {
  const [leaver, wisher] = [await signUp(market, 'Leaver'), await signUp(market, 'Wisher')];
  const nameless = await signUp(market, 'Nameless', null);
  await leaver.publish();
  await leaver.ok('DELETE', '/me');
  await wisher.ok('POST', '/me/wishlist', { gameId: '1' });
  const seen = async id => (await answersTo(nameless, id)).map(({ status, body }) => ({ status, body }));
  const nobody = await seen('999');
  expect(nobody.map(({ status }) => status)).toEqual([404, 404, 404]);
  for (const id of [leaver.user.id, wisher.user.id, nameless.user.id, 'me']) expect(await seen(id)).toEqual(nobody);

  expect(await statusesFor(wisher, wisher)).toEqual([200, 200, 200]);
  expect((await wisher.get(`/members/${wisher.user.id}`)).isPublic).toBe(false);
});

test.each([
  ['ad', member => member.publish()],
  ['offer', (member, ad) => member.offer(ad)],
  ['message', (member, ad) => member.ok('POST', `/ads/${ad.id}/messages`, { text: 'Is the case included?' })],
])('a first %s makes the page public', async (_name, takePart) => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const ben = await signUp(market, 'Ben');
  await ben.ok('PUT', `/ads/${ad.id}/conversation`);
  expect(await statusesFor(market.visitor, ben)).toEqual([404, 404, 404]);
  await takePart(ben, ad);
  expect(await statusesFor(market.visitor, ben)).toEqual([200, 200, 200]);
});
