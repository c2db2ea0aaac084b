import fc from 'fast-check';
import { signUp, signUpMany, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { LIMITS } from '#src/utils/rules/core/limits';

const market = marketForEachTest();
const saved = async member => (await member.get('/me/searches')).items;

test('a search is saved once, and counts other members’ ads until it is seen', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  await ben.publish({ title: 'Super Metroid' });
  const terms = { platforms: ['snes'], maxKm: 10, lat: 52.49, lng: 13.42, priceMax: '40,50' };
  const { id } = await ana.ok('POST', '/me/searches', terms);
  expect(await ana.ok('POST', '/me/searches', { ...terms, platforms: 'SNES' })).toMatchObject({ id, priceMax: 40.5 });
  market.wait(1_000);
  for (const seller of [ana, ben]) for (const title of ['Super Metroid', 'Hades']) await seller.publish({ title });
  expect(await saved(ana)).toMatchObject([{ id, platforms: ['snes'], newCount: 1 }]);
  await ana.ok('POST', `/me/searches/${id}/seen`);
  expect(await saved(ana)).toMatchObject([{ newCount: 0 }]);
  await ana.ok('DELETE', `/me/searches/${id}`);
  expect(await saved(ana)).toEqual([]);
});

test('a search keeps no position that it does not need, and is checked as any other', async () => {
  const ana = await signUp(market, 'Ana');
  expect(await ana.ok('POST', '/me/searches', { q: 'zelda', lat: 52, lng: 13, label: 'Here' })).toMatchObject({
    lat: null,
    label: '',
  });
  for (const [terms, field] of [
    [{ maxKm: 10 }, 'lat'],
    [{ platforms: ['toaster'] }, 'platforms'],
    [{ q: {} }, 'q'],
  ])
    expect(Object.keys((await ana.call('POST', '/me/searches', terms)).body.fields).join()).toContain(field);
  for (let priceMax = 1; priceMax < LIMITS.savedSearches; priceMax++)
    await ana.ok('POST', '/me/searches', { priceMax });
  expect((await ana.call('POST', '/me/searches', { q: 'one more' })).status).toBe(409);
});

test('whatever is saved, it alerts of just the ads that come to be among its results', async () => {
  const sometimes = value => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
  const texts = [
    'zelda',
    'botw',
    'zleda',
    'mar',
    'mariokart',
    'gta 5',
    'ps4',
    'wii sports',
    'mario switch',
    'steelbook',
    'h',
    'switch games',
    '!!',
  ];
  const search = fc.record({
    q: fc.option(fc.constantFrom(...texts), { nil: undefined, freq: 4 }),
    platforms: sometimes(fc.subarray(['switch', 'ps4', 'wii', 'snes'], { minLength: 1 })),
    priceMax: sometimes(fc.constantFrom(10, 20)),
    methods: sometimes(fc.subarray(['exchange', 'cod'], { minLength: 1 })),
    conditions: sometimes(fc.constant(['good'])),
    regions: sometimes(fc.constant(['pal'])),
    maxKm: sometimes(fc.constantFrom(2, 10, 600)),
  });
  const terms = fc.record({
    title: fc.constantFrom(
      ZELDA,
      'Mario Kart 8 Deluxe',
      'Grand Theft Auto V',
      'Wii Sports',
      'Mario Kart Wii',
      'Hades',
      'Super Metroid',
    ),
    price: fc.constantFrom(10, 15, 30),
    condition: fc.constantFrom('good', 'worn'),
    region: fc.constantFrom('pal', null),
    edition: fc.constantFrom(null, null, 'Steelbook'),
    exchangeMode: fc.constantFrom('off', 'any'),
    codEnabled: fc.boolean(),
    deliveryCost: fc.constant(3),
  });
  const sellers = [
    await signUp(market, 'Near', { country: 'DE', postcode: '10115' }),
    await signUp(market, 'Far', { country: 'DE', postcode: '50667' }),
  ];
  await sellers[0].publish({ edition: 'Steelbook' });
  const members = await signUpMany(market, 'Player', 3);
  const searches = [];
  for (const [index, each] of fc.sample(search, { seed: 25, numRuns: 60 }).entries()) {
    const params = JSON.parse(JSON.stringify({ ...each, lat: 52.49, lng: 13.42 }));
    const { id } = await members[index % 3].ok('POST', '/me/searches', params);
    searches.push({ id: Number(id), query: new URLSearchParams(params) });
  }

  // A full scan: every search is run after every change.
  async function results() {
    const found = await Promise.all(searches.map(({ query }) => market.visitor.search(String(query))));
    return searches.flatMap(({ id }, index) => found[index].map(ad => `${id} ${ad.id}`));
  }
  const [ads, owed] = [[], new Set()];
  let before = await results();
  for (const [index, changes] of fc.sample(terms, { seed: 25, numRuns: 40 }).entries()) {
    const seller = sellers[index % 2];
    if (index < 20) ads.push(await seller.publish(changes));
    else await seller.ok('PUT', `/ads/${ads[index - 20].id}`, await seller.adBody(changes));
    await market.runJobs('chores');
    const now = await results();
    for (const pair of now) if (!before.includes(pair)) owed.add(pair);
    before = now;
  }
  const alerts = await market.context.db.selectFrom('alerts').select(['itemId', 'adId']).execute();
  expect(alerts.map(({ itemId, adId }) => `${itemId} ${adId}`).sort()).toEqual([...owed].sort());
  expect(owed.size).toBeGreaterThan(100);
}, 600_000);
