import { breakWrites } from '#server/testing/brokenWrites';
import { changeAddress, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana, ben, cleo, ad;
beforeEach(async () => {
  [ana, ben, cleo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  ad = await ana.publish({ codEnabled: true, deliveryCost: 3.9, exchangeMode: 'any' });
});

const answer = (member, offer, action, body?) => member.call('POST', `/offers/${offer.id}/${action}`, body);
const statuses = answers => answers.map(({ status }) => status).sort();
const swap = async (title, changes?) => ({
  type: 'exchange',
  offeredGameId: (await ben.game(title)).id,
  offeredPlatformId: 'switch',
  offeredCondition: 'good',
  ...changes,
});

test('an offer must fit its ad', async () => {
  const plain = await ana.publish({ priceMode: 'offers', price: null, minOffer: 10 });
  const specific = await ana.publish({ exchangeMode: 'specific', exchangeGameId: (await ana.game('Hades')).id });
  const cases = [
    [ad, { amount: 24.99 }, 'amount'],
    [plain, { amount: 9.99 }, 'amount'],
    [plain, { handover: 'cod' }, 'handover'],
    [plain, await swap('Hades'), 'type'],
    [specific, await swap('Celeste'), 'offeredGameId'],
    [ad, await swap('Bloodborne'), 'offeredPlatformId'],
    [ad, await swap('Hades', { topUpAmount: 5 }), 'topUpPayer'],
    [ad, { message: 'x'.repeat(501) }, 'message'],
  ];
  for (const [target, changes, field] of cases) {
    const { status, body } = await ben.tryOffer(target, changes);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect((await ana.tryOffer(ad)).status).toBe(403);
  await ana.ok('POST', `/ads/${ad.id}/pause`);
  expect((await ben.tryOffer(ad)).status).toBe(409);
});

test('totals count delivery and the direction of a top-up', async () => {
  expect((await ben.offer(ad, { handover: 'cod' })).total).toBe(28.9);
  expect(
    (await cleo.offer(ad, await swap('Hades', { handover: 'cod', topUpAmount: 10, topUpPayer: 'seller' }))).total,
  ).toBe(-6.1);
});

test('acceptance reserves the ad and shares contact addresses, until the deal is called off', async () => {
  await changeAddress(market, ana, 'trades@example.com', '/me/contact-email');
  const [first, second] = [await ben.offer(ad), await cleo.offer(ad)];
  expect((await answer(ana, first, 'accept')).body.contactEmail).toBe('ben@example.com');
  expect(await ben.offers('sent')).toMatchObject([{ contactEmail: 'trades@example.com' }]);
  expect(await cleo.offers('sent')).toMatchObject([{ status: 'pending' }]);
  expect(await market.visitor.search()).toMatchObject([{ reserved: true }]);
  expect((await ben.tryOffer(ad)).status).toBe(409);

  expect((await answer(ben, first, 'withdraw', { from: 'accepted' })).body).not.toHaveProperty('contactEmail');
  expect(await market.visitor.search()).toMatchObject([{ reserved: false }]);
  expect((await answer(ana, second, 'accept')).status).toBe(200);
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  expect((await answer(ana, second, 'decline', { from: 'accepted' })).status).toBe(409);
});

test('after 7 days a pending offer is expired with no job, and blocks nothing', async () => {
  const offer = await ben.offer(ad);
  market.wait(7 * DAY - 1);
  expect((await ben.tryOffer(ad)).status).toBe(409);
  expect(await ana.get('/me/inbox')).toMatchObject({ pending: 1 });
  market.wait(1);
  expect(await ana.get('/me/inbox')).toMatchObject({ pending: 0 });
  expect((await ana.get('/me/ads')).items).toMatchObject([{ pendingOffers: 0 }]);
  expect((await answer(ana, offer, 'accept')).status).toBe(409);
  await ben.offer(ad);
  expect(await ana.offers('received')).toMatchObject([{ status: 'pending' }, { status: 'expired' }]);
});

test('an offer keeps its terms, and is declined when the item changes', async () => {
  await ben.offer(ad, { handover: 'cod' });
  const edited = await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, price: 40, deliveryCost: 9 });
  expect(await ben.offers('sent')).toMatchObject([{ status: 'pending', total: 28.9 }]);
  expect((await cleo.tryOffer(ad, { amount: 40, adUpdatedAt: ad.updatedAt })).status).toBe(409);
  await ana.ok('PUT', `/ads/${ad.id}`, { ...edited, condition: 'worn' });
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined', ad: { condition: 'good' } }]);
});

describe('two actions at once have one winner', () => {
  test.each([false, true])('accept and withdraw (reversed: %p)', async reversed => {
    const offer = await ben.offer(ad);
    const moves = [
      [ana, 'accept'],
      [ben, 'withdraw'],
    ];
    const answers = await Promise.all(
      (reversed ? moves.reverse() : moves).map(([member, action]) => answer(member, offer, action)),
    );
    expect(statuses(answers)).toEqual([200, 409]);
    expect(await ben.offers('sent')).toMatchObject([
      { status: answers.find(({ status }) => status === 200).body.status },
    ]);
  });

  test('two accepts', async () => {
    const offers = [await ben.offer(ad), await cleo.offer(ad)];
    expect(statuses(await Promise.all(offers.map(offer => answer(ana, offer, 'accept'))))).toEqual([200, 409]);
  });

  test('two offers from one buyer', async () => {
    expect(statuses(await Promise.all([ben.tryOffer(ad), ben.tryOffer(ad)]))).toEqual([201, 409]);
  });
});

test('each offer and answer sends the other side one mail with a link, at the sign-in address', async () => {
  await changeAddress(market, ben, 'other@example.com', '/me/contact-email');
  const offer = await ben.offer(ad);
  const other = await cleo.offer(ad);
  await answer(ana, offer, 'accept');
  await answer(ana, offer, 'accept');
  await answer(ben, offer, 'withdraw', { from: 'accepted' });
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  const expected = [
    ['ana', 'New offer', offer],
    ['ana', 'New offer', other],
    ['ben', 'accepted', offer],
    ['ana', 'called off', offer],
    ['cleo', 'declined', other],
  ];
  expect(await market.takeMail()).toMatchObject(
    expected.map(([name, words, { conversationId }]) => ({
      recipient: `${name}@example.com`,
      subject: expect.stringContaining(words),
      text: expect.stringContaining(`https://games.example/conversation/${conversationId}`),
    })),
  );
});

test('an offer whose mail cannot be queued is not stored either', async () => {
  await breakWrites(market.context, 'insert', 'jobs');
  expect((await ben.tryOffer(ad)).status).toBe(500);
  expect(await ben.offers('sent')).toEqual([]);
});
