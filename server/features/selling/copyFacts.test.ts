import { signUp, signUpMany } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { updateGame } from '#server/features/catalogue/games';
import { followRatings } from './followRatings';

const market = marketForEachTest();
const METROID = { title: 'Super Metroid', region: 'pal', hasManual: true, ageRating: 'usk6' };

test('an ad shows what its copy is, and an edit that leaves the facts out keeps them', async () => {
  const ana = await signUp(market, 'Ana');
  const { id } = await ana.publish(METROID);
  await ana.ok('PUT', `/ads/${id}`, await ana.adBody({ title: METROID.title, price: 30 }));
  expect(await market.visitor.get(`/ads/${id}`)).toMatchObject({ region: 'pal', hasManual: true, ageRating: 'usk6' });
  await ana.ok('PUT', `/ads/${id}`, await ana.adBody({ title: 'Hades' }));
  expect(await market.visitor.get(`/ads/${id}`)).toMatchObject({ region: null, hasManual: null, ageRating: null });
});

test.each([{ region: 'ntsc_j' }, { hasManual: false }])('a deal guards %j', async change => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const { adId } = await agreeDeal(ana, ben, METROID);
  expect((await ana.call('PUT', `/ads/${adId}`, await ana.adBody({ ...METROID, ...change }))).status).toBe(409);
});

test('the catalogue’s rating wins over the seller’s, also when it comes later', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const ad = await ana.publish(METROID);
  const offer = await ben.offer(ad);
  expect(await ben.search('maxAge=6')).toHaveLength(1);
  await updateGame(market.context.db, Number(ad.gameId ?? ad.game.id), { ageRatings: 'usk12' });
  await followRatings(market.context);
  expect((await ana.publish(METROID)).ageRating).toBe('usk12');
  expect([(await ben.search('maxAge=6')).length, (await ben.search('maxAge=12')).length]).toEqual([0, 2]);
  expect(await ben.offers('sent')).toMatchObject([{ id: offer.id, status: 'pending' }]);
});

test('an offer for a game rated 18 needs the buyer’s word on their age', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const ad = await ana.publish({ title: 'Bloodborne', priceMode: 'offers', ageRating: 'usk18' });
  expect(Object.keys((await ben.tryOffer(ad)).body.fields)).toEqual(['isAdult']);
  const offer = await ben.offer(ad, { isAdult: true, amount: 20 });
  await ana.ok('POST', `/offers/${offer.id}/counter`, { amount: 22 });
  expect((await ana.offers('received'))[0].items).toMatchObject([{ ageRating: 'usk18' }]);
});

test('a wish for a boxed PAL copy counts no other', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  const gameId = (await ben.game(METROID.title)).id;
  await ben.ok('POST', '/me/wishlist', { gameId, region: 'pal', boxedOnly: true });
  for (const change of [{ region: 'ntsc_j' }, { region: null }, { condition: 'disc_only' }, { price: 60 }])
    await ana.publish({ ...METROID, ...change });
  expect((await ben.get('/me/wishlist')).items).toMatchObject([{ onSale: { count: 1, lowestPrice: 60 } }]);
  await market.runJobs('chores');
  expect((await ben.get('/me/alerts')).items).toHaveLength(1);
});

test('an ad promises no minimum offer that a buyer cannot send', async () => {
  const ana = await signUp(market, 'Ana');
  const body = await ana.adBody({ priceMode: 'offers', price: null, minOffer: 0.1 });
  expect(Object.keys((await ana.call('POST', '/ads', body)).body.fields)).toEqual(['minOffer']);
});

test('the guide parts the grades, counts a seller once, and can leave the caller out', async () => {
  const [flooder, ...others] = await signUpMany(market, 'Player', 4);
  for (let copy = 0; copy < 4; copy++) await flooder.publish({ ...METROID, price: 300 });
  for (const [index, seller] of others.entries()) await seller.publish({ ...METROID, price: 21 + index });
  await others[0].publish({ ...METROID, condition: 'disc_only', price: 9 });
  const path = `/games/${(await flooder.game(METROID.title)).id}/market`;
  expect((await flooder.get(path)).grades).toMatchObject({
    loose: { asking: { count: 1, median: 9 } },
    boxed: { asking: { count: 4, median: 22.5 } },
    sealed: { asking: null },
  });
  expect((await flooder.get(`${path}?withoutOwn=true`)).grades.boxed.asking).toMatchObject({ count: 3, high: 23 });
});
