import { insertAll } from '#server/infra/db/bulk';
import { photoForm, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { hideAsOperator } from '#server/testing/takedowns';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const SCAM = 'Pay in advance by gift card and I will post it';
const market = marketForEachTest();
let ana, ben;
beforeEach(async () => void ([ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')]));

const tryAd = async (member, changes?) => (await member.call('POST', '/ads', await member.adBody(changes))).status;
const hide = ad => hideAsOperator(market.context, Number(ad.id));

test('a hidden ad cannot be repeated by anyone, even once it is deleted, until the time to object is over', async () => {
  const ad = await ana.publish({ description: SCAM });
  await hide(ad);
  expect(await tryAd(ana, { description: ` ${SCAM.toUpperCase()}!` })).toBe(422);
  await ana.ok('DELETE', '/me');
  expect(await tryAd(ben, { description: SCAM })).toBe(422);
  const { id } = await ben.publish();
  expect((await ben.call('PUT', `/ads/${id}`, await ben.adBody({ description: SCAM }))).status).toBe(422);

  market.wait((OBJECTION_DAYS + 1) * DAY);
  await market.runJobs('chores');
  expect(await tryAd(await signUp(market, 'Cleo'), { description: SCAM })).toBe(201);
});

test.each(['', 'Good condition, works fine'])(
  'a plain ad (“%s”) is a repeat only for its seller',
  async description => {
    await hide(await ana.publish({ description }));
    const otherGame = { description, title: 'Hades' };
    expect([await tryAd(ana, { description }), await tryAd(ben, { description }), await tryAd(ana, otherGame)]).toEqual(
      [422, 201, 201],
    );
  },
);

test('a plain ad is known by its photos', async () => {
  const withPhoto = async (member, width) => ({ photos: [(await member.upload(await jpeg(width, 100))).id] });
  await hide(await ana.publish(await withPhoto(ana, 100)));
  expect([await tryAd(ben, await withPhoto(ben, 100)), await tryAd(ana, await withPhoto(ana, 200))]).toEqual([
    422, 201,
  ]);
});

async function fillUp(count: number = LIMITS.activeAdsForOneGame) {
  const [body, ads] = [await ana.adBody(), []];
  while (ads.length < count) ads.push(await ana.ok('POST', '/ads', body));
  return ads;
}

test('no way of listing an ad passes the limit for one game', async () => {
  const [paused, other] = [await ana.publish(), await ana.publish({ title: 'Hades' })];
  await ana.ok('POST', `/ads/${paused.id}/pause`);
  const [first] = await fillUp();
  expect([await tryAd(ana), await tryAd(ben)]).toEqual([422, 201]);
  expect((await ana.call('PUT', `/ads/${other.id}`, await ana.adBody())).status).toBe(422);
  expect((await ana.call('POST', `/ads/${paused.id}/resume`)).status).toBe(409);
  await ana.ok('PUT', `/ads/${first.id}`, await ana.adBody({ price: 20 }));
  await ana.ok('POST', `/ads/${first.id}/sold`);
  await ana.ok('POST', `/ads/${paused.id}/resume`);
});

test('Renew all renews what has room, and says so when nothing has', async () => {
  await fillUp();
  const other = await ana.publish({ title: 'Hades' });
  market.wait(AD_LIFETIME);
  await market.runJobs('chores');
  await fillUp(LIMITS.activeAdsForOneGame - 5);
  await ana.ok('POST', '/me/ads/renew');
  expect((await ana.get('/me/ads')).expiredCount).toBe(LIMITS.activeAdsForOneGame - 5);
  expect((await ana.get(`/ads/${other.id}`)).status).toBe('active');
  expect((await ana.call('POST', '/me/ads/renew')).status).toBe(409);
});

test('a member’s photos are limited', async () => {
  const [ownerId, adId] = [Number(ana.user.id), Number((await ana.publish()).id)];
  const rows = Array.from({ length: LIMITS.photosPerMember - 1 }, (_, id) => ({
    id: `p${id}`,
    ownerId,
    adId,
    createdAt: 0,
  }));
  await insertAll(market.context.db, 'photos', rows);
  await ana.upload(await jpeg());
  expect((await ana.call('POST', '/photos', photoForm(await jpeg()))).status).toBe(429);
});
