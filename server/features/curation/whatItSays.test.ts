import { signUp } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { uploadPhoto } from '#server/testing/trading';
import { MINUTE } from '#src/utils/rules/core/time';

// A moderator's action on a title does what its sheet says.
const market = marketForEachTest();

let ana, ben, mo;
beforeEach(async () => {
  [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
});

const addTitle = (title, platformId, member = ana) => member.ok('POST', '/games', { title, platformId });
const lines = async () => (await mo.get('/moderation/games')).items;
const rule = async (action, body) =>
  mo.call('POST', `/moderation/games/${action}`, { key: (await lines())[0].key, ...body });
const platformsOf = async ({ id }) => (await ana.get(`/games/${id}`)).platforms;

async function listAnyway(title, platformId, member = ana) {
  const { id } = await addTitle(title, platformId, member);
  return member.publish({ gameId: id, platformId, photos: [(await uploadPhoto(member)).id] });
}

async function mailTo(name) {
  market.wait(MINUTE);
  return (await market.takeMail()).filter(mail => mail.recipient === `${name}@example.com`).map(mail => mail.text);
}

test('a rejected title leaves an ad that only wanted it, whose deal stays', async () => {
  const wanted = { exchangeMode: 'specific', exchangeGameId: (await addTitle('A toaster', 'ps5')).id };
  const deal = await agreeDeal(ana, ben, { ...wanted, topUpAmount: 5, topUpPayer: 'buyer' });
  await ana.publish(wanted);
  await market.takeMail();
  await rule('reject', { grounds: ['notAGame'] });
  expect(await ben.get(`/ads/${deal.adId}`)).toMatchObject({
    status: 'active',
    reserved: true,
    exchangeMode: 'off',
    exchangeGame: null,
    topUpAmount: null,
  });
  expect(await mailTo('ana')).toEqual([
    expect.stringMatching(/“A toaster”, so your ad no longer asks.*not a console game/s),
  ]);
  expect((await ana.publish()).status).toBe('active');
});

test('whoever wished for a rejected title is told, and restoring its ad brings it back into the queue', async () => {
  const ad = await listAnyway('Moon Farmer', 'ps5');
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId });
  expect((await lines())[0].someAds).toEqual([{ id: ad.id, thumbnailUrl: ad.gallery[0].thumbnailUrl }]);
  await rule('reject', { reason: 'Unknown' });
  expect([await lines(), await mailTo('ben')]).toEqual([[], [expect.stringContaining('left your wishlist')]]);
  await mo.ok('POST', `/moderation/ads/${ad.id}/restore`);
  expect(await lines()).toMatchObject([{ title: 'Moon Farmer', ads: 1 }]);
});

test('a merge into a game that lacks the platform needs a choice, and moves the ads or adds the platform', async () => {
  const game = await ana.game('Mario Kart 8 Deluxe');
  const ad = await listAnyway('Mario Kart 8 Delux', 'ps5');
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId, platformId: 'ps5' });
  await ben.offer(ad);
  for (const platformId of [undefined, 'n64'])
    expect((await rule('merge', { intoGameId: game.id, platformId })).body.code).toBe('invalid.mergePlatform');
  await rule('merge', { intoGameId: game.id, platformId: 'switch' });
  expect(await platformsOf(game)).toEqual(['switch']);
  expect(await ben.search('platforms=switch')).toMatchObject([{ id: ad.id, gameId: game.id }]);
  expect((await ben.get('/me/wishlist')).items).toMatchObject([{ gameId: game.id, platformId: 'switch' }]);
  expect((await mailTo('ben')).join()).toContain('corrected the game’s platform');
  expect((await mo.get('/moderation/log')).items[0]).toMatchObject({
    title: 'Mario Kart 8 Delux → Mario Kart 8 Deluxe',
    reason: '',
  });

  await listAnyway('Mario Kart 8 Dx', 'switch2');
  await rule('merge', { intoGameId: game.id, platformId: 'switch2' });
  expect((await platformsOf(game)).sort()).toEqual(['switch', 'switch2']);
});

test('a corrected platform is the only one in the game, its ads and the mail, and a deal stays', async () => {
  const ad = await listAnyway('moon farmer', 'ps5');
  await ana.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
  await market.takeMail();
  await rule('confirm', { title: 'Moon Farmer', platformId: 'ps4' });
  expect(await ben.get(`/ads/${ad.id}`)).toMatchObject({
    platformId: 'ps4',
    reserved: true,
    game: { platforms: ['ps4'] },
  });
  expect(await mailTo('ana')).toEqual([expect.stringMatching(/- Moon Farmer: PlayStation 4\n/)]);
});

test('one title on two platforms is one game, and so is a known game on a new one', async () => {
  const ads = [await listAnyway('Moon Farmer', 'ps5'), await listAnyway('Moon Farmer', 'switch', ben)];
  for (const platformId of ['ps5', 'switch']) await rule('confirm', { title: 'Moon Farmer', platformId });
  expect(await ana.search('q=moon farmer')).toMatchObject([{ gameId: ads[0].gameId }, { gameId: ads[0].gameId }]);

  const [known, port] = [await ana.game('Bloodborne'), await listAnyway('Bloodborne', 'ps5')];
  expect((await rule('confirm', { title: 'Bloodborne', platformId: 'ps5' })).body.message).toMatch(/now on PS5 too/);
  expect((await ana.get(`/ads/${port.id}`)).gameId).toBe(known.id);
});

test('a barred game’s ads are hidden, and whoever tries to list or offer it reads why', async () => {
  const ad = await ana.publish({ title: 'Bloodborne' });
  const wanted = await ben.publish({ exchangeMode: 'any' });
  const path = `/moderation/games/${ad.gameId}`;
  await mo.ok('POST', `${path}/bar`, { reason: 'On the index.' });
  const why = /cannot be listed here. On the index./;
  await expect(ana.publish({ title: 'Bloodborne', price: 30 })).rejects.toThrow(why);
  await expect(addTitle('Bloodborne', 'ps5')).rejects.toThrow(why);
  const copy = { offeredGameId: ad.gameId, offeredPlatformId: 'ps4', offeredCondition: 'good' };
  await expect(ana.offer(wanted, { type: 'exchange', ...copy })).rejects.toThrow(why);
  expect((await ana.get(`/ads/${ad.id}`)).own.hiddenReason).toBe('On the index.');
  expect((await mo.call('POST', `/moderation/ads/${ad.id}/restore`)).status).toBe(409);

  await mo.ok('POST', `${path}/unbar`);
  await mo.ok('POST', `/moderation/ads/${ad.id}/restore`);
  expect(await ben.search('q=bloodborne')).toHaveLength(1);
});

test('a merge is no way round a bar', async () => {
  const [game, ad] = [await ana.game('Bloodborne'), await listAnyway('Bloodburn', 'ps4')];
  await mo.ok('POST', `/moderation/games/${game.id}/bar`, { grounds: ['illegalGame'] });
  await rule('merge', { intoGameId: game.id });
  expect((await ana.get(`/ads/${ad.id}`)).status).toBe('hidden');
});
