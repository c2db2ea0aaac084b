import { mergeGames } from '#server/features/catalogue/merge';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();
const titles = async (q, more = '') =>
  (await market.visitor.get(`/games/search?q=${encodeURIComponent(q)}${more}`)).items.map(game => game.title);

test.each([
  ['pokemon', 'Pokémon X'],
  ['POKÉMON', 'Pokémon X'],
  ['okami', 'Ōkami'],
  ['assassins creed odyssey', "Assassin's Creed Odyssey"],
  ['assassin’s creed 2', "Assassin's Creed II"],
  ['spiderman', "Marvel's Spider-Man"],
  ['spider man', "Marvel's Spider-Man"],
  ['spiderm', "Marvel's Spider-Man"],
  ['megaman', 'Mega Man 2'],
  ['mega man ii', 'Mega Man 2'],
  ['ratchet and clank', 'Ratchet & Clank: Rift Apart'],
  ['ragnarok', 'God of War Ragnarök'],
  ['wild bre zel', 'The Legend of Zelda: Breath of the Wild'],
  ['fifa23', 'FIFA 23'],
  ['god of war', 'God of War'],
  ['final fantasy 7', 'Final Fantasy VII'],
  ['final fantasy x', 'Final Fantasy X'],
])('the picker answers %j with %j first', async (q, title) => expect((await titles(q))[0]).toBe(title));

test.each([
  ['final fantasy 11', ['Final Fantasy XI']],
  ['final fantasy xv', ['Final Fantasy XV']],
  ['lda', []],
  ['%', []],
  ["' or 1=1 --", []],
])('%j finds only %j', async (q, found) => expect(await titles(q)).toEqual(found));

test('the picker narrows by platform, and sees a game the moment it is imported', async () => {
  expect(await titles('halo', '&platform=xbox360')).toEqual(['Halo 3']);
  await mergeGames(market.context.db, [{ title: 'Halo Wars', releaseYear: 2009, platforms: ['xbox360'] }]);
  expect(await titles('halo', '&platform=xbox360')).toEqual(['Halo 3', 'Halo Wars']);
});

test('Browse matches words across title and edition', async () => {
  const ana = await signUp(market, 'Ana');
  const [steelbook] = [
    await ana.publish({ edition: 'Steelbook' }),
    await ana.publish(),
    await ana.publish({ title: 'Hades', edition: 'Steelbook' }),
  ];
  expect(await market.visitor.search('q=steel+zelda')).toMatchObject([{ id: steelbook.id }]);
});

test.each(['newest', 'cheapest', 'nearest'])(
  '45 ads at one price, with one published between pages, show once each by %s',
  async sort => {
    const ana = await signUp(market, 'Ana');
    const ids = [];
    while (ids.length < 45) ids.unshift((await ana.publish()).id);
    const path = `/ads/search?sort=${sort}&lat=52.53&lng=13.38`;
    const first = await market.visitor.get(path);
    await ana.publish();
    const second = await market.visitor.get(`${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(card => card.id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  },
);

test('cheapest puts an ad without a price last, and no price range holds it', async () => {
  const ana = await signUp(market, 'Ana');
  for (const terms of [{ price: 20 }, { price: null }, { price: 5 }, { price: null, minOffer: 10 }])
    await ana.publish({ priceMode: 'offers', ...terms });
  const prices = async query => (await market.visitor.search(query)).map(card => card.price ?? card.minOffer);
  expect(await prices('sort=cheapest')).toEqual([5, 10, 20, null]);
  expect(await prices('sort=cheapest&priceMin=0')).toEqual([5, 10, 20]);
  expect(await prices('priceMin=5,01&priceMax=10')).toEqual([10]);
});

test('the distance filter compares the rounded figure on the card', async () => {
  await (await signUp(market, 'Ana')).publish();
  const northBy = km => market.visitor.search(`lat=${52.49 + km / 111.195}&lng=13.42&maxKm=10`);
  expect(await northBy(10.4)).toMatchObject([{ distanceKm: 10 }]);
  expect(await northBy(10.6)).toEqual([]);
});

test('the date filter follows the clock', async () => {
  await (await signUp(market, 'Ana')).publish();
  market.wait(DAY + 1);
  expect([
    (await market.visitor.search('posted=24h')).length,
    (await market.visitor.search('posted=7d')).length,
  ]).toEqual([0, 1]);
});

test.each([
  ['sort=nearest', 'lat'],
  ['maxKm=10&lat=&lng=', 'lat'],
  ['lat=52', 'lng'],
  ['lat=91&lng=0', 'lat'],
  ['priceMin=9&priceMax=5', 'priceMax'],
  ['platforms=ps9', 'platforms'],
  ['cursor=zzz', 'cursor'],
  ['q=a&q=b', 'q'],
  [`q=${'a'.repeat(301)}`, 'q'],
])('the query %s is refused', async (query, field) => {
  const { status, body } = await market.visitor.call('GET', `/ads/search?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});
