import { signUp, signUpMany, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const market = marketForEachTest();
let ana, ben, ad;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  ad = await ana.publish({ priceMode: 'offers', price: 30, codEnabled: true, deliveryCost: 4, exchangeMode: 'any' });
});

const act = (member, offer, action, body?) => member.call('POST', `/offers/${offer.id}/${action}`, body);
const counter = (member, offer, body) => member.ok('POST', `/offers/${offer.id}/counter`, body);
const subjects = async () =>
  (await market.takeMail()).map(mail => `${mail.recipient[0]}: ${mail.subject.replace(ZELDA, 'Z')}`);
const negotiations = async (member, box, more = '') => member.get(`/me/offers?view=negotiations&box=${box}${more}`);

test('two counters and an acceptance make a deal on the last terms, and each step tells the other side', async () => {
  const first = await ben.offer(ad, { amount: 20, handover: 'cod' });
  await subjects();
  await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, deliveryCost: 9 });
  market.wait(6 * DAY);
  const { status, body: second } = await act(ana, first, 'counter', { amount: '27,50', message: 'Meet me here' });
  expect([status, second]).toMatchObject([
    201,
    {
      parentOfferId: first.id,
      proposedBy: 'seller',
      role: 'seller',
      status: 'pending',
      total: 31.5,
      parent: { amount: 20 },
    },
  ]);
  expect(await subjects()).toEqual(['b: New counter-offer for Z']);
  expect((await ben.offers('sent')).map(offer => offer.status)).toEqual(['pending', 'countered']);
  expect([await ana.get('/me/inbox'), await ben.get('/me/inbox')]).toMatchObject([
    { pending: 0 },
    { pending: 1, sent: 1, received: 0 },
  ]);

  market.wait(6 * DAY);
  const third = await counter(ben, second, { amount: 25 });
  expect((await act(ana, third, 'accept')).body).toMatchObject({
    status: 'accepted',
    total: 29,
    contactEmail: 'ben@example.com',
  });
  expect((await subjects()).sort()).toEqual(['a: New counter-offer for Z', 'b: Your counter-offer for Z was accepted']);
  expect((await negotiations(ana, 'received')).items.map(offer => offer.id)).toEqual([third.id]);
});

test('whoever received a counter answers it, and whoever made it can only withdraw', async () => {
  const first = await ben.offer(ad, { amount: 20 });
  const made = await counter(ana, first, { amount: 28 });
  const status = async (...call) => (await act(...call, { amount: 26 })).status;
  expect([
    await status(ana, made, 'accept'),
    await status(ana, made, 'counter'),
    await status(ben, made, 'withdraw'),
  ]).toEqual([403, 403, 403]);
  expect([
    await status(ana, first, 'accept'),
    await status(ana, first, 'counter'),
    await status(ben, first, 'withdraw'),
  ]).toEqual([409, 409, 409]);
  expect((await ben.tryOffer(ad)).status).toBe(409);

  expect((await act(ben, made, 'accept')).body.contactEmail).toBe('ana@example.com');
  expect([await status(ana, made, 'withdraw'), await status(ana, made, 'decline')]).toEqual([409, 409]);
  expect((await act(ana, made, 'decline', { from: 'accepted' })).body).toMatchObject({ calledOff: true });
});

test('a counter expires after its own seven days', async () => {
  const made = await counter(ana, await ben.offer(ad), { amount: 28 });
  market.wait(7 * DAY);
  expect([
    (await act(ben, made, 'accept')).status,
    (await ben.get('/me/inbox')).pending,
    (await ben.tryOffer(ad)).status,
  ]).toEqual([409, 0, 201]);
});

test('a swap is countered by its top-up, and a counter must change something', async () => {
  const terms = { offeredGameId: (await ben.game('Hades')).id, offeredPlatformId: 'switch', offeredCondition: 'good' };
  const swap = await ben.offer(ad, { type: 'exchange', ...terms });
  const refused = async (offer, body) => Object.keys((await act(ana, offer, 'counter', body)).body.fields);
  expect([
    await refused(swap, {}),
    await refused(swap, { amount: 5 }),
    await refused(swap, { topUpAmount: 5 }),
  ]).toEqual([['topUpAmount'], ['amount'], ['topUpPayer']]);
  const second = await counter(ana, swap, { topUpAmount: 10, topUpPayer: 'buyer' });
  expect(second).toMatchObject({ ...terms, total: 10 });
  expect(await counter(ben, second, { topUpAmount: 0 })).toMatchObject({
    topUpAmount: null,
    topUpPayer: null,
    total: 0,
  });

  const priced = await (await signUp(market, 'Cleo')).offer(ad, { amount: 20 });
  expect([await refused(priced, {}), await refused(priced, { amount: 20 })]).toEqual([['amount'], ['amount']]);
});

test('a purchase at a fixed price cannot be countered, even once the ad takes offers', async () => {
  const fixed = await ana.publish();
  const purchase = await ben.offer(fixed);
  await ana.ok('PUT', `/ads/${fixed.id}`, { ...fixed, priceMode: 'offers' });
  expect(await act(ana, purchase, 'counter', { amount: 40 })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('fixed price') },
  });
});

test('of two buyers with a counter each, only one can accept', async () => {
  const cleo = await signUp(market, 'Cleo');
  const [toBen, toCleo] = [
    await counter(ana, await ben.offer(ad), { amount: 28 }),
    await counter(ana, await cleo.offer(ad), { amount: 28 }),
  ];
  const answers = await Promise.all([act(ben, toBen, 'accept'), act(cleo, toCleo, 'accept')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('negotiations that wait for me come first, over several pages, each once', async () => {
  const [waiting, others] = [[], []];
  for (const [index, buyer] of (await signUpMany(market, 'Buyer', 56)).entries()) {
    const offer = await buyer.offer(ad, { amount: 20 });
    if (index % 2) others.unshift((await counter(ana, offer, { amount: 28 })).id);
    else waiting.unshift(offer.id);
    market.wait(index % 3);
  }
  const elsewhere = await ben.offer(await ana.publish());
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await negotiations(ana, 'received', `&cursor=${cursor}`);
    ids.push(...page.items.map(offer => offer.id));
    cursor = page.nextCursor;
  }
  expect(ids).toEqual([elsewhere.id, ...waiting, ...others]);
  expect((await negotiations(ana, 'received', `&adId=${elsewhere.adId}`)).items).toHaveLength(1);
});

describe('marking an ad sold', () => {
  let deal;
  beforeEach(async () => {
    deal = await ben.offer(ad);
    await act(ana, deal, 'accept');
    await subjects();
  });
  const sell = body => ana.call('POST', `/ads/${ad.id}/sold`, body);

  test.each([
    ['with no body', () => undefined],
    ['naming the deal', () => ({ offerId: deal.id })],
  ])('%s is the seller’s word, for good, and the buyer’s then counts the deal once for both', async (_name, body) => {
    expect((await ana.get(`/ads/${ad.id}`)).own.deal).toMatchObject({ offerId: deal.id, buyerName: 'Ben' });
    expect([(await sell(body())).body.sellerStanding.deals, (await sell(body())).status]).toEqual([0, 409]);
    await ben.ok('POST', `/offers/${deal.id}/confirm`);
    expect(await ana.offers('received')).toMatchObject([{ completed: true, otherStanding: { deals: 1 } }]);
    expect(await subjects()).toEqual(['b: News of your deal for Z', 'a: Your deal for Z is complete']);
    expect((await act(ben, deal, 'withdraw', { from: 'accepted' })).status).toBe(409);
  });

  test('to someone else calls the deal off', async () => {
    expect((await sell({ offerId: null })).body).toMatchObject({ status: 'sold', sellerStanding: { deals: 0 } });
    expect(await ben.offers('sent')).toMatchObject([{ calledOff: true, completed: false }]);
    expect(await subjects()).toEqual(['b: The deal for Z was called off']);
  });

  test('to a buyer who has just called it off changes nothing', async () => {
    await act(ben, deal, 'withdraw', { from: 'accepted' });
    expect([(await sell({ offerId: deal.id })).status, (await ana.get(`/ads/${ad.id}`)).status]).toEqual([
      409,
      'active',
    ]);
  });
});

test('offering and withdrawing again and again is limited for that ad and day', async () => {
  for (let count = 0; count < LIMITS.offersOnOneAdPerDay; count++) await act(ben, await ben.offer(ad), 'withdraw');
  expect([(await ben.tryOffer(ad)).status, (await ben.tryOffer(await ana.publish())).status]).toEqual([429, 201]);
  market.wait(DAY);
  expect((await ben.tryOffer(ad)).status).toBe(201);
});

test('no name and no provisional title is in a subject', async () => {
  const game = await ana.ok('POST', '/games', { title: 'Pay me first', platformId: 'ps2' });
  const own = await ana.publish({ gameId: game.id, platformId: 'ps2', photos: [(await ana.upload(await jpeg())).id] });
  await act(ben, await ben.offer(own), 'withdraw');
  const mails = await market.takeMail();
  expect(mails.map(mail => mail.subject)).toEqual(['New offer for a game', 'The offer for a game was withdrawn']);
  expect(mails[0].text).toMatch(/Game: Pay me first\nBuyer: Ben/);
});

test.each([
  ['seller', () => [ana, ben, 'sent'], ['', 'From Ben']],
  ['buyer', () => [ben, ana, 'received'], ['From Ana', '']],
])(
  'a %s who leaves ends the negotiation, and after 30 days takes only their own words',
  async (_role, parties, messages) => {
    await counter(ana, await ben.offer(ad, { message: 'From Ben' }), { amount: 28, message: 'From Ana' });
    const [leaver, other, box] = parties();
    await leaver.ok('DELETE', '/me');
    expect((await other.offers(box)).map(offer => offer.status)).not.toContain('pending');
    market.wait(WORDS_KEPT_DAYS * DAY);
    await market.runJobs('chores');
    const offers = await other.offers(box);
    expect(offers.map(offer => offer.message)).toEqual(messages);
    expect(offers.filter(offer => offer.status === 'pending' || offer.otherId)).toEqual([]);
  },
);
