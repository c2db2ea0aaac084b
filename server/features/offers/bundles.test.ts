import { signUp } from '#server/testing/client';
import { BY_POST, stepIn } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { wishFor } from '#server/testing/swaps';

const market = marketForEachTest();
let ana, ben, hades, celeste, elden;

beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const terms = { ...BY_POST, exchangeMode: 'any' };
  hades = await ana.publish({ ...terms, title: 'Hades', price: 20 });
  celeste = await ana.publish({ ...terms, title: 'Celeste', price: 10.5, deliveryCost: 6 });
  elden = await ana.publish({ ...terms, title: 'Elden Ring', priceMode: 'offers', price: 30, minOffer: 25 });
});

const ids = ads => ads.map(ad => ad.id);
const all = changes => ({ extraAdIds: ids([celeste, elden]), amount: 60.5, ...changes });
const reserved = async () => ids((await market.visitor.search()).filter(card => card.reserved)).sort();

test('three games are one offer, one conversation and one mail, with the highest delivery cost once', async () => {
  const offer = await ben.offer(hades, all({ handover: 'cod' }));
  expect(offer).toMatchObject({ total: 66.5, deliveryCost: 6, isPurchase: false, adId: hades.id });
  expect(offer.items.map(item => item.title)).toEqual(['Hades', 'Celeste', 'Elden Ring']);
  expect((await ana.get(`/me/negotiations?adId=${elden.id}`)).items).toHaveLength(1);
  expect(await market.takeMail()).toMatchObject([
    { subject: 'New offer for Hades and 2 more', text: expect.stringMatching(/Celeste.*Elden Ring/) },
  ]);
  expect(await ben.get(`/ads/${elden.id}`)).toMatchObject({ myOfferId: offer.id });
  expect((await ana.get(`/ads/${celeste.id}`)).own.pendingOffers).toBe(1);
  expect((await ben.tryOffer(celeste)).status).toBe(409);
});

test('the amount goes lower only as far as the ads are open to offers', async () => {
  expect((await ben.tryOffer(hades, all({ amount: 55.49 }))).body.fields.amount).toContain('55.50');
  expect((await ben.tryOffer(hades, { extraAdIds: [celeste.id], amount: 31 })).body.fields.amount).toContain('30.50');
  await ben.offer(hades, all({ amount: 55.5 }));
});

test('further ads must be this seller’s, on sale as they were seen, and open to the same terms', async () => {
  const refusal = async (extra, changes?) =>
    (await ben.tryOffer(hades, { extraAdIds: [extra.id], amount: 45, ...changes })).body;
  expect(await refusal(await (await signUp(market, 'Cleo')).publish())).toMatchObject({
    fields: { extraAdIds: expect.any(String) },
  });
  expect(await refusal(await ana.publish(), { handover: 'cod' })).toMatchObject({
    fields: { handover: expect.any(String) },
  });
  expect((await refusal(await ana.publish({ priceMode: 'swap', exchangeMode: 'any' }))).fields.extraAdIds).toContain(
    'Zelda',
  );
  expect(await refusal(elden, { extraUpdatedAt: { [elden.id]: 'earlier' } })).toMatchObject({
    code: 'refusal.adJustChanged',
  });
  const many = Array.from({ length: 20 }, (_, index) => String(100 + index));
  expect((await refusal(elden, { extraAdIds: many })).fields.extraAdIds).toContain('at most 20');
  await ben.offer(elden);
  expect((await refusal(elden)).fields.extraAdIds).toContain('another open offer');
});

test('accepting reserves every copy or none', async () => {
  const bundle = await ben.offer(hades, all());
  const single = await (await signUp(market, 'Cleo')).offer(elden);
  await ana.ok('POST', `/offers/${single.id}/accept`);
  expect((await stepIn(ana, bundle, 'accept')).status).toBe(409);
  expect([await reserved(), (await ana.get('/me/inbox')).pending]).toEqual([[elden.id], 0]);
  await stepIn(ana, single, 'decline', { from: 'accepted' });
  await ana.ok('POST', `/offers/${bundle.id}/accept`);
  expect(await reserved()).toEqual(ids([hades, celeste, elden]));
});

test.each([
  ['sold', () => ana.ok('POST', `/ads/${celeste.id}/sold`)],
  ['deleted', () => ana.ok('DELETE', `/ads/${celeste.id}`)],
  ['changed', () => ana.ok('PUT', `/ads/${celeste.id}`, { ...celeste, edition: 'Limited' })],
])('when one copy is %s, the offer ends and says which', async (endedBecause, act) => {
  const { id } = await ben.offer(hades, all());
  await act();
  expect(await ben.get(`/offers/${id}`)).toMatchObject({ status: 'declined', endedBecause, endedByAdId: celeste.id });
  expect((await market.takeMail()).at(-1).text).toMatch(/^Celeste: /m);
  await ben.offer(hades, { extraAdIds: [elden.id], amount: 50 });
});

test('a counter may drop a game, the first one too, but not a whole side', async () => {
  const offer = await ben.offer(celeste, { extraAdIds: [hades.id], amount: 30.5, handover: 'cod' });
  const counter = body => stepIn(ana, offer, 'counter', { amount: 20, ...body });
  for (const dropAdIds of [[], ids([hades, celeste]), [elden.id]])
    expect((await counter({ dropAdIds })).status).toBe(422);
  const { body } = await counter({ dropAdIds: [celeste.id] });
  expect(body).toMatchObject({
    adId: hades.id,
    ad: { title: 'Hades' },
    total: 24,
    conversationId: offer.conversationId,
  });
  expect((await ben.tryOffer(celeste)).status).toBe(409);
  await ben.ok('POST', `/offers/${body.id}/accept`);
  expect(await reserved()).toEqual([hades.id]);
});

test('two games go for one, and the ad that names a game needs it among them', async () => {
  const mine = [await ben.publish({ title: 'Bloodborne' }), await ben.publish()];
  const named = await ana.publish({ title: 'Hades', exchangeMode: 'specific', exchangeGameId: mine[1].gameId });
  expect((await ben.tryOffer(named, { type: 'exchange', offeredAdIds: [mine[0].id] })).status).toBe(422);
  const offer = await ben.offer(named, { type: 'exchange', offeredAdIds: ids(mine) });
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  expect(await reserved()).toEqual(ids([...mine, named]).sort());
});

test('only a game that was sold by itself feeds the price guide', async () => {
  for (const [index, name] of ['Cleo', 'Dana', 'Eva', 'Finn'].entries()) {
    const [buyer, ad] = [await signUp(market, name), await ana.publish({ title: 'Hades' })];
    const offer = await buyer.offer(ad, index === 0 && { extraAdIds: [celeste.id], amount: 35.5 });
    for (const [member, step] of [
      [ana, 'accept'],
      [ana, 'confirm'],
      [buyer, 'confirm'],
    ])
      await stepIn(member, offer, step);
  }
  expect((await market.visitor.get(`/games/${hades.gameId}/market`)).sold).toMatchObject({ count: 3, high: 25 });
});

test('a seller’s ads are listed by wish and by id', async () => {
  await wishFor(ben, 'Celeste');
  const listed = async query => ids((await ben.get(`/members/${ana.user.id}/listings?${query}`)).items);
  expect(await listed('wished=true')).toEqual([celeste.id]);
  await ana.ok('POST', `/ads/${elden.id}/pause`);
  expect(await listed(`ids=${ids([hades, elden])}`)).toEqual([hades.id]);
});

test('an ad only for swapping has no price, takes no money, and is left out by the Sale filter', async () => {
  expect((await ana.call('POST', '/ads', await ana.adBody({ priceMode: 'swap' }))).body.fields).toHaveProperty(
    'exchangeMode',
  );
  const ad = await ana.publish({ priceMode: 'swap', exchangeMode: 'any' });
  expect(ad).toMatchObject({ price: null, minOffer: null });
  expect((await ben.tryOffer(ad)).body.fields.type).toBe('This ad is only for exchange');
  expect(ids(await ben.search('methods=sale'))).not.toContain(ad.id);
  expect(ids(await ben.search('methods=exchange'))).toContain(ad.id);
});

test('a reserved copy keeps its edition', async () => {
  const ad = await ana.publish({ edition: 'Collector’s Edition' });
  await ana.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
  expect((await ana.call('PUT', `/ads/${ad.id}`, { ...ad, edition: null })).status).toBe(409);
});
