import { countAds } from '#server/features/ads/store';
import { joinGames } from '#server/features/curation/joinGames';
import { parsePostcodes } from '#server/features/places/geonames';
import { importPostcodes } from '#server/features/places/merge';
import { signUp, signUpMany } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, storeGame } from '#server/testing/entries';
import { POSTCODES } from '#server/testing/fixtures';
import { signUpModerator } from '#server/testing/moderators';
import { LIMITS } from '#src/utils/rules/core/limits';
import { MINUTE } from '#src/utils/rules/core/time';
import { followPlaces } from './followPlaces';

const market = marketForEachTest();
const MOST = LIMITS.activeAdsForOneGame;

let ana, mo, game;
beforeEach(async () => {
  [ana, mo] = [await signUp(market, 'Ana'), await signUpModerator(market)];
  game = await storeGame(market.context, 'Moon Farmer', 'ps4');
});

async function list(entry, count) {
  const ads = [];
  while (ads.length < count) ads.push(await ana.ok('POST', '/ads', adFor(entry, { price: 1 + ads.length })));
  return ads;
}

async function expectLimitKeptAndSaid(paused) {
  const copies = status => market.context.db.selectFrom('ads').where('status', '=', status);
  expect([await countAds(copies('active')), await countAds(copies('paused'))]).toEqual([MOST, paused]);
  market.wait(MINUTE);
  const mails = (await market.takeMail()).filter(mail => mail.subject === 'Some of your ads are paused');
  expect(mails).toMatchObject([{ recipient: 'ana@example.com', text: expect.stringContaining('Moon Farmer') }]);
}

test('a restored ad that would be one copy too many comes back paused', async () => {
  const [hidden] = await list(game, MOST);
  await mo.ok('POST', `/moderation/ads/${hidden.id}/hide`, { reason: 'A mistake' });
  await ana.ok('POST', '/ads', adFor(game, { price: 99 }));
  await mo.ok('POST', `/moderation/ads/${hidden.id}/restore`, {});
  expect(await ana.get(`/ads/${hidden.id}`)).toMatchObject({ status: 'paused', own: { expiresAt: null } });
  await expectLimitKeptAndSaid(1);
});

test('a merge keeps the limit too', async () => {
  const twin = await storeGame(market.context, 'Mondbauer', 'ps4');
  await Promise.all([list(game, MOST - 1), list(twin, 3)]);
  await joinGames(market.context, Number(twin.id), Number(game.id));
  await expectLimitKeptAndSaid(2);
});

test('ads follow a place whose position is corrected, and alert those who are now near', async () => {
  const ben = await signUp(market, 'Ben', { country: 'DE', postcode: '16225' });
  await ben.ok('PATCH', '/me', { emailAlerts: true });
  await ben.ok('POST', '/me/wishlist', { gameId: game.id, maxKm: 10 });
  const [ad] = await list(game, 1);
  await market.runJobs('chores');

  await importPostcodes(market.context.db, parsePostcodes(POSTCODES.replace('52.49\t13.42', '52.79\t13.76')));
  await followPlaces(market.context);
  expect(await ben.search('lat=52.8&lng=13.77&maxKm=10')).toMatchObject([{ id: ad.id, distanceKm: 1 }]);
  expect((await ana.get(`/ads/${ad.id}`)).updatedAt).toBe(ad.updatedAt);
  await market.runJobs('chores');
  expect(await market.takeMail('alerts')).toMatchObject([{ recipient: 'ben@example.com' }]);
});

test('a merge alerts each entry’s wishers of the other’s ads, and nobody of what they have had all along', async () => {
  const twin = await storeGame(market.context, 'Mondbauer', 'ps4');
  const ads = { game: await list(game, 1), twin: await list(twin, 1) };
  await market.runJobs('chores');
  const wishers = await signUpMany(market, 'Wisher', 2);
  for (const [index, entry] of [game, twin].entries()) {
    await wishers[index].ok('PATCH', '/me', { emailAlerts: true });
    await wishers[index].ok('POST', '/me/wishlist', { gameId: entry.id });
  }
  await joinGames(market.context, Number(twin.id), Number(game.id));
  await market.runJobs('chores');
  expect(await market.takeMail('alerts')).toHaveLength(2);
  const alerts = await Promise.all(wishers.map(async wisher => (await wisher.get('/me/alerts')).items));
  expect(alerts).toMatchObject([
    [{ adId: ads.twin[0].id, status: 'sent' }],
    [{ adId: ads.game[0].id, status: 'sent' }],
  ]);
});
