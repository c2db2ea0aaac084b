import { joinGames } from '#server/features/curation/joinGames';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { listForSwap, wishFor } from '#server/testing/swaps';
import { OFFER_LIFETIME } from '#src/utils/rules/offer/offerStates';

const market = marketForEachTest();
const KOELN = { country: 'DE', postcode: '50667' };
const BY_POST = { codEnabled: true, deliveryCost: 4 };
const swapsOf = async member => (await member.get('/me/swaps')).items;
const pairsOf = async member => (await swapsOf(member)).map(({ mine, theirs }) => [mine.id, theirs.id]);
const propose = (buyer, mine, theirs) =>
  buyer.ok('POST', `/ads/${theirs.id}/offers`, { type: 'exchange', offeredAdId: mine.id, handover: 'in_person' });

/** Ana names Ben's game, and Ben has hers on his wishlist. */
async function matched() {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const anas = await listForSwap(ana, 'Hades', 'Bloodborne', { price: 30 });
  const bens = await listForSwap(ben, 'Bloodborne', null, { price: 22.5 });
  await wishFor(ben, 'Hades', { maxPrice: 5, alertsOn: false });
  return { ana, ben, anas, bens };
}

test('both members see a match, with terms that can be sent as they are and no position', async () => {
  const { ana, ben, anas, bens } = await matched();
  const [swap] = await swapsOf(ben);
  expect(swap).toMatchObject({
    mine: { id: bens.id, title: 'Bloodborne' },
    theirs: { id: anas.id, distanceKm: 0 },
    ...{ otherId: ana.user.id, otherName: 'Ana', pendingOffer: null },
    ...{ handover: 'in_person', topUpAmount: 7.5, topUpPayer: 'buyer' },
  });
  expect(JSON.stringify(swap)).not.toMatch(/"lat"|"lng"|@/);
  expect(await swapsOf(ana)).toMatchObject([{ otherName: 'Ben', topUpAmount: 7.5, topUpPayer: 'seller' }]);
  const { handover, topUpAmount, topUpPayer } = swap;
  await ben.ok('POST', `/ads/${anas.id}/offers`, {
    type: 'exchange',
    offeredAdId: bens.id,
    handover,
    topUpAmount,
    topUpPayer,
  });
});

test('nearer matches come first, a far one goes by post or not at all, and a stated top-up is kept', async () => {
  const ana = await signUp(market, 'Ana');
  await listForSwap(ana, 'Hades', 'Bloodborne', BY_POST);
  await listForSwap(await signUp(market, 'Ben'), 'Bloodborne', 'Hades', BY_POST);
  await listForSwap(await signUp(market, 'Cleo', KOELN), 'Bloodborne', 'Hades', {
    ...BY_POST,
    topUpAmount: 3,
    topUpPayer: 'seller',
  });
  await listForSwap(await signUp(market, 'Dana', KOELN), 'Bloodborne', 'Hades');
  expect(await swapsOf(ana)).toMatchObject([
    { otherName: 'Ben', handover: 'in_person', topUpAmount: null },
    { otherName: 'Cleo', handover: 'cod', topUpAmount: 3, topUpPayer: 'seller' },
  ]);
});

test('a pending offer shows on the match until it expires, and a deal takes the match away until it is called off', async () => {
  const { ana, ben, anas, bens } = await matched();
  const pending = async () => [(await swapsOf(ana))[0]?.pendingOffer, (await swapsOf(ben))[0]?.pendingOffer];
  await propose(ben, bens, anas);
  expect(await pending()).toEqual(['received', 'sent']);
  market.wait(OFFER_LIFETIME);
  expect(await pending()).toEqual([null, null]);

  const offer = await propose(ben, bens, anas);
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  expect(await pending()).toEqual([undefined, undefined]);
  await ben.ok('POST', `/offers/${offer.id}/withdraw`, { from: 'accepted' });
  expect(await pending()).toEqual([null, null]);
});

test('an offer of money is not the match’s own', async () => {
  const { ana, ben, anas, bens } = await matched();
  await ben.offer(anas);
  await ana.offer(bens);
  expect([await swapsOf(ana), await swapsOf(ben)]).toMatchObject([[{ pendingOffer: null }], [{ pendingOffer: null }]]);
});

test('identical copies are one match, and the next copy steps in for one that is reserved', async () => {
  const { ana, ben, anas, bens } = await matched();
  const second = await listForSwap(ana, 'Hades', 'Bloodborne');
  await listForSwap(ana, 'Hades', 'Bloodborne');
  await listForSwap(ben, 'Bloodborne', null);
  expect([await pairsOf(ana), await pairsOf(ben)]).toEqual([[[anas.id, bens.id]], [[bens.id, anas.id]]]);
  await ana.ok('POST', `/offers/${(await (await signUp(market, 'Cleo')).offer(anas)).id}/accept`);
  expect(await pairsOf(ben)).toEqual([[bens.id, second.id]]);
});

test('a match follows merged games, and ends with a block or a deleted account', async () => {
  const { ana, ben, anas, bens } = await matched();
  await joinGames(market.context, Number(anas.gameId), Number((await ana.game('Elden Ring')).id));
  expect(await pairsOf(ben)).toEqual([[bens.id, anas.id]]);
  await ana.ok('PUT', `/me/blocks/${ben.user.id}`);
  expect([await swapsOf(ana), await swapsOf(ben)]).toEqual([[], []]);
  await ana.ok('DELETE', `/me/blocks/${ben.user.id}`);
  expect(await swapsOf(ben)).toHaveLength(1);
  await ana.ok('DELETE', '/me');
  expect(await swapsOf(ben)).toEqual([]);
});

test('a cursor leads on to the rest, and a bad one is refused', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  for (const condition of ['new_sealed', 'like_new', 'good', 'worn', 'disc_only']) {
    await listForSwap(ana, 'Hades', 'Bloodborne', { condition });
    await listForSwap(ben, 'Bloodborne', 'Hades', { condition });
  }
  const first = await ana.get('/me/swaps');
  const rest = await ana.get(`/me/swaps?cursor=${first.nextCursor}`);
  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([24, 1, null]);
  expect((await ana.call('GET', '/me/swaps?cursor=x')).body.fields).toHaveProperty('cursor');
});
