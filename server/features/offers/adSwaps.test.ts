import { joinGames } from '#server/features/curation/joinGames';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { breakWrites } from '#server/testing/brokenWrites';
import { signUp, ZELDA } from '#server/testing/client';
import { rate } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { ENGLISH } from '#server/testing/english';
import { nthGame } from '#server/testing/games';
import { signUpModerator } from '#server/testing/moderators';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
const SWAPS = { exchangeMode: 'any' };
let ana, ben, cleo, zelda, hades, celeste;
beforeEach(async () => {
  [ana, ben, cleo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  zelda = await ana.publish(SWAPS);
  hades = await ben.publish({ ...SWAPS, title: 'Hades', condition: 'worn' });
  celeste = await cleo.publish({ ...SWAPS, title: 'Celeste' });
});

const giving = own => ({ type: 'exchange', offeredAdId: own.id });
const tryAccept = (member, offer) => member.call('POST', `/offers/${offer.id}/accept`);
const accept = (member, offer) => member.ok('POST', `/offers/${offer.id}/accept`);
const agreeSwap = async () => accept(ana, await ben.offer(zelda, giving(hades)));
const reservedIds = async () => (await market.visitor.search()).filter(card => card.reserved).map(card => card.id);
const mailTo = (mails, member) => mails.filter(mail => mail.recipient === member.user.email).map(mail => mail.text);
const moderate = async path => (await signUpModerator(market)).ok('POST', `/moderation/${path}`, { reason: 'Scams' });
const editHades = changes => ben.call('PUT', `/ads/${hades.id}`, { ...hades, updatedAt: undefined, ...changes });

test('the offer copies the ad’s game, platform and condition, and a counter and the export keep the ad', async () => {
  const offer = await ben.offer(zelda, giving(hades));
  const copy = { offeredAdId: hades.id, offeredGameId: hades.gameId, offeredPlatformId: hades.platformId };
  expect(offer).toMatchObject({ ...copy, offeredCondition: 'worn', offeredAd: { status: 'active', reserved: false } });
  const counter = await ana.ok('POST', `/offers/${offer.id}/counter`, { topUpAmount: 4, topUpPayer: 'buyer' });
  expect(counter).toMatchObject(copy);
  expect((await ben.get(`/ads/${hades.id}`)).own).toMatchObject({ pendingSwaps: 1, pendingOffers: 0 });
  expect((await ben.get('/me/export')).offers).toMatchObject([{ offeredAdId: hades.id }, { offeredAdId: hades.id }]);
});

test('only an open, free ad of one’s own that fits and is as it was seen can be offered', async () => {
  const refusal = async (ad, terms) => (await ben.tryOffer(ad, terms)).body.fields?.offeredAdId;
  expect(await refusal(zelda, giving(celeste))).toBe('Choose one of your own ads');
  expect(await refusal(zelda, giving({ id: '999' }))).toBe('Choose one of your own ads');
  expect(await refusal(zelda, { ...giving(hades), offeredCondition: 'good' })).toMatch('Choose it again');
  const named = await ana.publish({ exchangeMode: 'specific', exchangeGameId: celeste.gameId });
  expect(await refusal(named, giving(hades))).toBe('The seller exchanges only for Celeste');
  await accept(ben, await cleo.offer(hades));
  expect(await refusal(zelda, giving(hades))).toBe('Your ad is reserved for another deal');
  await ben.ok('POST', `/ads/${hades.id}/sold`);
  expect(await refusal(zelda, giving(hades))).toBe('Your ad is sold, so it cannot be offered');
});

test('accepting reserves both ads, and calling off frees both', async () => {
  expect(await reservedIds()).toEqual([]);
  const deal = await agreeSwap();
  expect(await reservedIds()).toEqual([hades.id, zelda.id]);
  expect((await ben.get(`/ads/${hades.id}`)).own.deal).toEqual({
    offerId: deal.id,
    conversationId: deal.conversationId,
    buyerName: 'Ana',
    copies: 1,
    role: 'buyer',
    otherAdId: zelda.id,
  });
  expect((await ana.get(`/ads/${zelda.id}`)).own.deal).toMatchObject({ buyerName: 'Ben', otherAdId: hades.id });
  expect(await ana.tryOffer(hades)).toMatchObject({
    status: 409,
    body: { message: 'You already have a deal on this ad' },
  });
  expect(await editHades({ condition: 'good' })).toMatchObject({
    status: 409,
    body: { message: ENGLISH('invalid.itemIsReserved') },
  });
  expect(mailTo(await market.takeMail(), ben)).toEqual([expect.stringContaining('Both ads are now reserved')]);

  await ana.ok('POST', `/offers/${deal.id}/decline`, { from: 'accepted' });
  expect(await reservedIds()).toEqual([]);
  expect(mailTo(await market.takeMail(), ben)).toEqual([expect.stringContaining('Neither ad is reserved')]);
});

test('a copy in a deal is in no other, whether it was asked for or offered', async () => {
  const [onHades, withHades] = [await cleo.offer(hades), await ben.offer(celeste, giving(hades))];
  const withZelda = await ana.offer(celeste, giving(zelda));
  const deal = await agreeSwap();
  expect((await tryAccept(ben, onHades)).body.message).toMatch('Your ad is reserved for another deal');
  for (const offer of [withHades, withZelda])
    expect((await tryAccept(cleo, offer)).body.message).toMatch('The offered game is reserved for someone else');
  const forced = market.context.db
    .insertInto('reservations')
    .values({ adId: Number(hades.id), offerId: Number(withHades.id) });
  // Not toThrow: SQLite's errors get their class from the first test file of a worker, so are no Error in later ones.
  await expect(forced.execute()).rejects.toMatchObject({ message: expect.stringMatching(/unique/i) });

  await ben.ok('POST', `/offers/${deal.id}/withdraw`, { from: 'accepted' });
  expect(await accept(cleo, withHades)).toMatchObject({ status: 'accepted' });
});

test('two members who offer for each other’s ad and accept at once have one deal, and nothing left to answer', async () => {
  const [bens, anas] = await Promise.all([ben.offer(zelda, giving(hades)), ana.offer(hades, giving(zelda))]);
  await market.takeMail();
  const answers = await Promise.all([tryAccept(ana, bens), tryAccept(ben, anas)]);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  for (const member of [ana, ben]) expect(await member.get('/me/inbox')).toMatchObject({ pending: 0 });
  expect(await market.takeMail()).toMatchObject([{ subject: expect.stringContaining('was accepted') }]);
});

test.each(['seller', 'buyer'])(
  'the %s completes the swap, which sells both ads once and ends their offers',
  async role => {
    for (const ad of [zelda, hades]) await cleo.offer(ad);
    await ana.offer(celeste, giving(zelda));
    await ben.offer(celeste, giving(hades));
    const deal = await agreeSwap();
    const sides = [
      [ana, zelda],
      [ben, hades],
    ];
    const [[first, firstAd], [second, secondAd]] = role === 'seller' ? sides : sides.reverse();
    await rate(second, deal, true);
    await market.takeMail();

    await first.ok('POST', `/ads/${firstAd.id}/sold`, { offerId: deal.id });
    await second.ok('POST', `/ads/${secondAd.id}/sold`, { offerId: deal.id });
    for (const ad of [zelda, hades])
      expect(await cleo.get(`/ads/${ad.id}`)).toMatchObject({ status: 'sold', sellerStanding: { deals: 1 } });
    expect(await market.visitor.search()).toMatchObject([{ id: celeste.id }]);
    expect(await cleo.offers('sent')).toMatchObject([{ status: 'declined' }, { status: 'declined' }]);
    expect(await cleo.offers('received')).toMatchObject([{ status: 'withdrawn' }, { status: 'withdrawn' }]);
    const mails = await market.takeMail();
    expect(mailTo(mails, first)).toEqual([expect.stringContaining('is complete')]);
    expect(mailTo(mails, second)).toEqual([expect.stringContaining('confirmed the handover')]);
    expect(
      mailTo(mails, cleo)
        .map(text => text.split('\n\n')[1])
        .sort(),
    ).toEqual([
      ...Array(2).fill('The game has been sold.'),
      ...Array(2).fill('The game that was offered in exchange has been sold.'),
    ]);

    await ben.ok('DELETE', `/ads/${hades.id}`);
    expect((await ana.offers('received'))[0]).toMatchObject({
      completed: true,
      status: 'accepted',
      offeredAd: { sold: true },
    });
  },
);

test('selling the wanted ad to someone else frees the offered one', async () => {
  await agreeSwap();
  await ana.ok('POST', `/ads/${zelda.id}/sold`, { offerId: null });
  expect(await market.visitor.search()).toMatchObject([{ id: celeste.id }, { id: hades.id, reserved: false }]);
});

test.each([
  ['is sold to someone else', () => ben.ok('POST', `/ads/${hades.id}/sold`, { offerId: null }), 'sold'],
  ['is deleted', () => ben.ok('DELETE', `/ads/${hades.id}`), 'was deleted'],
  ['is hidden', () => moderate(`ads/${hades.id}/hide`), 'taken down'],
  ['loses its owner to a suspension', () => moderate(`members/${ben.user.id}/suspend`), 'suspended'],
  ['loses its owner for good', () => ben.ok('DELETE', '/me'), 'deleted their account'],
])('when the offered ad %s, its deal and the offers made with it end', async (_name, happen, reason) => {
  await ben.offer(celeste, giving(hades));
  await agreeSwap();
  await market.takeMail();
  await happen();
  expect(await ana.offers('received')).toMatchObject([{ status: 'withdrawn', calledOff: true }]);
  expect(await cleo.offers('received')).toMatchObject([{ status: 'withdrawn' }]);
  expect(await reservedIds()).toEqual([]);
  const mails = await market.takeMail();
  for (const member of [ana, cleo]) expect(mailTo(mails, member)).toEqual([expect.stringContaining(reason)]);
});

test('a block calls the swap off and frees both ads', async () => {
  await agreeSwap();
  expect(await reservedIds()).toHaveLength(2);
  await ben.ok('PUT', `/me/blocks/${ana.user.id}`);
  expect(await reservedIds()).toEqual([]);
});

test('a swap whose other ad is already down cannot be completed before it is called off', async () => {
  await agreeSwap();
  await market.context.db.updateTable('ads').set({ status: 'hidden' }).where('id', '=', Number(hades.id)).execute();
  expect((await ana.call('POST', `/ads/${zelda.id}/sold`)).body.message).toMatch('no longer available');
  expect(await ana.get(`/ads/${zelda.id}`)).toMatchObject({ status: 'active' });
});

test('an expired offered ad keeps its offer, and only those who were offered it can open it', async () => {
  market.wait(AD_LIFETIME - DAY);
  const offer = await ben.offer(zelda, giving(hades));
  market.wait(2 * DAY);
  await market.runJobs('chores');
  expect(await ana.get(`/ads/${hades.id}`)).toMatchObject({ status: 'paused', offeredToMeStatus: 'pending' });
  expect((await cleo.call('GET', `/ads/${hades.id}`)).status).toBe(404);
  await accept(ana, offer);
  await ben.ok('POST', `/offers/${offer.id}/confirm`);
  expect(await ben.get(`/ads/${hades.id}`)).toMatchObject({ status: 'sold' });
});

test('a new price or a merge of the offered ad’s game keeps the offer', async () => {
  const offer = await ben.offer(zelda, giving(hades));
  expect((await editHades({ price: 9 })).status).toBe(200);
  await joinGames(market.context, Number(hades.gameId), Number(celeste.gameId));
  expect(await accept(ana, offer)).toMatchObject({ offeredGameId: celeste.gameId, offeredAdId: hades.id });
});

test('another condition ends any number of offers in steps, and none can be accepted meanwhile', async () => {
  await ben.offer(zelda, giving(hades));
  let last;
  for (let n = 0; n < ROWS_PER_STEP + 5; n++) {
    last = await ben.offer(await ana.ok('POST', '/ads', { ...zelda, ...(await nthGame(ana, n)) }), giving(hades));
  }
  await market.takeMail();
  const mend = await breakWrites(market.context, 'update', 'offers', `old.id = ${last.id}`);
  await editHades({ condition: 'good' });
  await mend();
  expect((await tryAccept(ana, last)).body.message).toMatch(
    'the offered ad’s game, platform, condition or edition changed',
  );
  await ben.offer(celeste, giving(hades));

  market.wait(MINUTE);
  await market.runJobs('chores');
  expect([(await ana.get('/me/inbox')).pending, (await cleo.get('/me/inbox')).pending]).toEqual([0, 1]);
  expect(mailTo(await market.takeMail(), ana)).toHaveLength(ROWS_PER_STEP + 6);
});

test('the ads to offer are the newest free ones, or every free copy of one game', async () => {
  const offerable = async query => (await ben.get(`/me/ads/offerable?${query}`)).items.map(card => card.id);
  const newer = [];
  while (newer.length < LIMITS.newestAdsToOffer + 2) newer.unshift((await ben.publish({ title: ZELDA })).id);
  await ben.ok('POST', `/ads/${newer[0]}/pause`);
  expect(await offerable('')).toEqual(newer.slice(1, -1));
  expect(await offerable(`gameId=${zelda.gameId}`)).toEqual(newer.slice(1));
  expect(await offerable(`gameId=${hades.gameId}&platformId=${hades.platformId}`)).toEqual([hades.id]);
  expect(await offerable(`gameId=${zelda.gameId}&platformId=ps5`)).toEqual([]);
  await agreeSwap();
  expect(await offerable(`gameId=${hades.gameId}`)).toEqual([]);
});
