import { mergeGames } from '#server/features/catalogue/merge';
import { joinGames } from '#server/features/curation/joinGames';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';

const market = marketForEachTest();
const KOELN = { country: 'DE', postcode: '50667' };
const wish = async (member, terms = {}) =>
  member.ok('POST', '/me/wishlist', { gameId: (await member.game(ZELDA)).id, ...terms });
const itemsOf = async member => (await member.get('/me/wishlist')).items;

test('an item is added with defaults, changed field by field, and removed', async () => {
  const ana = await signUp(market, 'Ana');
  expect(ana.user).toMatchObject({ emailAlerts: false, alertsAnswered: false });
  const item = await wish(ana);
  expect(item).toMatchObject({ game: { title: ZELDA }, platformId: null, maxPrice: null, maxKm: null, alertsOn: true });
  const change = body => ana.ok('PATCH', `/me/wishlist/${item.id}`, body);
  await change({ maxPrice: '22,50 €', maxKm: 25 });
  expect(await change({ alertsOn: false, platformId: 'wiiu' })).toMatchObject({
    maxPrice: 22.5,
    maxKm: 25,
    alertsOn: false,
  });
  await change({ maxPrice: null });
  expect(await itemsOf(ana)).toMatchObject([{ maxPrice: null, maxKm: 25, platformId: 'wiiu', alertsOn: false }]);

  await ana.ok('DELETE', `/me/wishlist/${item.id}`);
  expect(await itemsOf(ana)).toEqual([]);
  expect((await ana.call('DELETE', `/me/wishlist/${item.id}`)).status).toBe(404);
  expect(await ana.ok('PATCH', '/me', { emailAlerts: false })).toMatchObject({
    emailAlerts: false,
    alertsAnswered: true,
  });
});

test.each([
  [{ gameId: '999999' }, 'gameId'],
  [{ platformId: 'ps5' }, 'platformId'],
  [{ maxPrice: '1.250' }, 'maxPrice'],
  [{ maxKm: 0 }, 'maxKm'],
  [{ alertsOn: 'yes' }, 'alertsOn'],
])('%j is refused under %s', async (terms, field) => {
  const { status, body } = await (await signUp(market, 'Ana')).call('POST', '/me/wishlist', { gameId: '1', ...terms });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a member without a place can wish, but not within a distance', async () => {
  const ana = await signUp(market, 'Ana', null);
  expect((await ana.call('POST', '/me/wishlist', { gameId: '1', maxKm: 10 })).body.fields).toHaveProperty('maxKm');
  expect((await ana.call('POST', '/me/wishlist', { gameId: '1' })).status).toBe(201);
});

test('a double tap adds one item, no change makes a duplicate, and the 101st is refused', async () => {
  const ana = await signUp(market, 'Ana');
  const add = body => ana.call('POST', '/me/wishlist', body);
  const taps = await Promise.all([add({ gameId: '1' }), add({ gameId: '1' })]);
  expect(taps.map(({ status }) => status).sort()).toEqual([201, 409]);
  const { body: onSwitch } = await add({ gameId: '1', platformId: 'switch' });
  expect((await ana.call('PATCH', `/me/wishlist/${onSwitch.id}`, { platformId: null })).status).toBe(409);

  for (let id = 2; id < 100; id++) expect((await add({ gameId: String(id) })).status).toBe(201);
  expect(await add({ gameId: '100' })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('100') },
  });
  expect(await itemsOf(ana)).toHaveLength(100);
});

test('an item counts and lists the active ads that match it', async () => {
  const [ana, near, far] = [
    await signUp(market, 'Ana'),
    await signUp(market, 'Near'),
    await signUp(market, 'Far', KOELN),
  ];
  const matching = [
    await far.publish({ price: 22, codEnabled: true, deliveryCost: 4 }),
    await near.publish({ price: 30 }),
    await near.publish({ priceMode: 'offers', price: 45, minOffer: 30 }),
    await near.publish({ priceMode: 'offers', price: null }),
  ];
  await near.publish({ price: 30.01 });
  await near.publish({ priceMode: 'offers', price: null, minOffer: 31 });
  await near.publish({ price: 5, platformId: 'wiiu' });
  await near.publish({ price: 5, title: 'Hades' });
  await far.publish({ price: 5 });
  await ana.publish({ price: 5 });
  await near.ok('POST', `/ads/${(await near.publish({ price: 5 })).id}/pause`);

  const item = await wish(ana, { platformId: 'switch', maxPrice: 30, maxKm: 25 });
  expect(item.onSale).toEqual({ count: 4, lowestPrice: 22 });
  const { items } = await ana.get(`/me/wishlist/${item.id}/ads`);
  expect(items.map(card => [card.id, card.distanceKm > 400])).toEqual(
    matching.map((ad, index) => [ad.id, index === 0]),
  );
});

test('an item’s ads come in pages, each once', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ids = [];
  while (ids.length < 30) ids.unshift((await ben.publish()).id);
  const path = `/me/wishlist/${(await wish(ana)).id}/ads`;
  const first = await ana.get(path);
  const second = await ana.get(`${path}?cursor=${first.nextCursor}`);
  expect([[...first.items, ...second.items].map(card => card.id), second.nextCursor]).toEqual([ids, null]);
});

test('items follow a merge without becoming duplicates, and the other entry’s ads alert', async () => {
  await mergeGames(market.context.db, [{ title: 'Zelda BotW', releaseYear: 2017, platforms: ['switch'] }]);
  const [ana, ben, cem, seller] = [
    await signUp(market, 'Ana'),
    await signUp(market, 'Ben'),
    await signUp(market, 'Cem'),
    await signUp(market, 'Seller'),
  ];
  const [double, zelda] = [await ana.game('Zelda BotW'), await ana.game(ZELDA)];
  const kept = [await wish(ana), await wish(ben, { gameId: double.id, maxPrice: 30 }), await wish(cem)];
  await wish(ana, { gameId: double.id });
  await cem.ok('PATCH', '/me', { emailAlerts: true });
  await seller.publish({ title: 'Zelda BotW' });
  await joinGames(market.context, Number(double.id), Number(zelda.id));

  expect([await itemsOf(ana), await itemsOf(ben), await itemsOf(cem)]).toMatchObject(
    kept.map(({ id }) => [{ id, gameId: zelda.id, onSale: { count: 1 } }]),
  );
  await market.runJobs('chores');
  expect((await market.takeMail('alerts')).map(mail => mail.recipient)).toEqual(['cem@example.com']);
  expect(await market.visitor.search(`gameId=${double.id}`)).toHaveLength(1);
});

test('deleting an account erases its wishlist and alerts, and stops those on their way', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ana.ok('PATCH', '/me', { emailAlerts: true });
  await wish(ana);
  await ben.publish();
  await market.runJobs('chores');
  expect(await market.takeMail('alerts')).toHaveLength(1);
  await ben.publish();
  await market.runJobs('chores');
  await ana.ok('DELETE', '/me');

  const { db } = market.context;
  expect(await market.takeMail('alerts')).toEqual([]);
  expect([
    await db.selectFrom('wishes').selectAll().execute(),
    await db.selectFrom('alerts').selectAll().execute(),
  ]).toEqual([[], []]);
  expect(await db.selectFrom('users').select('id').where('unsubscribeToken', 'is not', null).execute()).toEqual([]);
});
