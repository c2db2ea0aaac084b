import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, storeGame, swapOf } from '#server/testing/entries';

const market = marketForEachTest();

let ana, own, wanted, body, ad;
beforeEach(async () => {
  ana = await signUp(market, 'Ana');
  own = await storeGame(market.context, 'Sun Miner', 'ps4 ps5');
  wanted = await storeGame(market.context, 'Moon Farmer', 'switch ps5');
  body = adFor(own, { exchangeMode: 'specific', exchangeGameId: wanted.id });
  ad = await ana.ok('POST', '/ads', { ...body, exchangePlatformId: 'ps5' });
});

const platformAfter = async changes =>
  (await ana.ok('PUT', `/ads/${ad.id}`, { ...body, ...changes })).exchangePlatformId;

test('the platform is one of the wanted game’s', async () => {
  expect(ad.exchangePlatformId).toBe('ps5');
  const answer = await ana.call('POST', '/ads', { ...body, exchangePlatformId: 'ps4' });
  expect([answer.status, Object.keys(answer.body.fields)]).toEqual([422, ['exchangePlatformId']]);
});

test('the game on another platform is refused, unless the ad names none', async () => {
  const [ben, cleo] = [await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  expect(await ben.tryOffer(ad, swapOf(wanted))).toMatchObject({
    status: 422,
    body: { fields: { offeredGameId: 'The seller exchanges only for Moon Farmer on PlayStation 5' } },
  });
  await ben.offer(ad, swapOf(wanted, { offeredPlatformId: 'ps5' }));
  expect(await platformAfter({ exchangePlatformId: null })).toBeNull();
  await cleo.offer(ad, swapOf(wanted));
});

test('an edit without the field wants any platform', async () => {
  expect(await platformAfter({ price: 20 })).toBeNull();
});

test('it goes when no game is wanted', async () => {
  expect(await platformAfter({ exchangeMode: 'any', exchangePlatformId: 'ps5' })).toBeNull();
});
