import fc from 'fast-check';
import { buildApp } from '#server/app';
import { seedAds } from '#server/demo/seed';
import { importPostcodes } from '#server/features/places/merge';
import { inTransaction } from '#server/infra/db/transaction';
import { Caller, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ON_OPENSEARCH } from '#server/testing/services';
import { updateAd } from '#server/testing/stored';
import { kmBetween, toPoint } from '#src/utils/rules/place/distance';
import { METHOD_IDS, POSTED_IDS, SORTS } from '#src/utils/rules/search/searchTerms';

const ADS = 400;
const TEXTS = [
  ...['zelda', 'mario', 'mario kart', 'mar', 'the', 's', 'god of war', 'final fantasy 7', 'zleda', 'gta', 'qqqq', '%'],
  ...['ps5', 'mario n64', 'zelda ps4', 'deluxe', 'edition', 'steel mario', 'deluxe playstation 4'],
];
const sometimes = value => fc.option(value, { nil: undefined, freq: 2 });
const seldom = value => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });
const nearby = fc.record({
  lat: fc.integer({ min: 5100, max: 5350 }).map(n => n / 100),
  lng: fc.integer({ min: 1100, max: 1450 }).map(n => n / 100),
});
const FAR = [
  { lat: 90, lng: 0 },
  { lat: 0, lng: 0 },
  { lat: -52.5, lng: -166.6 },
  { lat: 52, lng: 180 },
];
const query = fc.record({
  position: fc.oneof({ weight: 6, arbitrary: nearby }, { weight: 1, arbitrary: fc.constantFrom(...FAR) }),
  sort: sometimes(fc.constantFrom(...SORTS)),
  q: sometimes(fc.constantFrom(...TEXTS)),
  gameId: fc.constantFrom(1, 7, ...Array(12).fill(undefined)),
  priceMin: seldom(fc.integer({ min: 0, max: 15 })),
  priceMax: seldom(fc.integer({ min: 15, max: 60 })),
  maxKm: sometimes(fc.constantFrom(0, 10, 25.7, 50, 100, 400, 9_000, 20_000, 25_000)),
  posted: seldom(fc.constantFrom(...POSTED_IDS)),
  platforms: seldom(fc.subarray(['switch', 'ps4', 'ps5', 'n64', 'xbox'], { minLength: 1 })),
  methods: seldom(fc.subarray(METHOD_IDS, { minLength: 1, maxLength: 2 })),
});
// Few values, so that many ads tie.
const edit = fc.tuple(
  fc.integer({ min: 1, max: ADS }),
  fc.record({
    status: fc.constantFrom('active', 'active', 'paused'),
    price: fc.constantFrom(null, 1500, 2000),
    minOffer: fc.constantFrom(null, 1500),
    createdAt: fc.constantFrom(1_700_000_000_000, 1_700_000_000_001),
    gameId: fc.integer({ min: 1, max: 20 }),
    edition: fc.constantFrom(null, 'Deluxe'),
  }),
);

(ON_OPENSEARCH ? describe : describe.skip)('on one database', () => {
  let embedded, embeddedUrl;
  afterEach(() => (embedded.server.closeAllConnections(), embedded.close()));
  const market = marketForEachTest();
  beforeEach(async () => {
    const { context } = market;
    embedded = await buildApp({ ...context, settings: { ...context.settings, bonsaiUrl: null } });
    embeddedUrl = await embedded.listen({ host: '127.0.0.1', port: 0 });
  });
  const change = (id, changes) => inTransaction(market.context, transaction => updateAd(transaction, id, changes));

  async function samePages(filters, token = undefined) {
    const params = Object.entries(filters)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value ?? ''))}`)
      .join('&');
    const pages = [];
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
      const [expected, page] = await Promise.all(
        [embeddedUrl, market.url].map(url => new Caller(url, token).get(`/ads/search?${params}&cursor=${cursor}`)),
      );
      expect(page).toEqual(expected);
      pages.push(page);
    }
    return pages;
  }

  test('both engines give the same pages, cursors and misses, between random edits', async () => {
    const { context } = market;
    const places = fc
      .sample(nearby, { seed: 5, numRuns: 40 })
      .map((at, index) => ({ country: 'DE', postcode: `9${index}`, town: `Town ${index}`, region: '', ...at }));
    await importPostcodes(context.db, places);
    await seedAds(context, ADS);
    const member = await signUp(market, 'Ana');
    const sellers = await context.db.selectFrom('ads').select('sellerId').distinct().orderBy('sellerId').execute();
    for (const { sellerId } of sellers.slice(0, 3)) await member.ok('PUT', `/me/blocks/${sellerId}`);
    const seen = new Set();

    await fc.assert(
      fc.asyncProperty(query, fc.array(edit, { maxLength: 2 }), fc.boolean(), async (wanted, edits, asMember) => {
        for (const [id, changes] of edits) await change(id, changes);
        const { position, ...filters } = wanted;
        const pages = await samePages({ ...position, ...filters }, asMember ? member.token : undefined);
        if (pages.length > 1) seen.add(filters.sort ?? (filters.q ? 'best match' : 'newest'));
        seen.add(pages[0].miss?.reason);
      }),
      { seed: 13, numRuns: 200, endOnFailure: true },
    );
    expect([...seen]).toEqual(expect.arrayContaining([...SORTS, 'best match', 'unknown', 'filtered']));
  });

  test('they agree on ads within a hair of the rounded distance', async () => {
    await seedAds(market.context, 30);
    const viewer = { lat: 52, lng: 13 };
    const edge = viewer.lat + ((25.5 / 6371) * 180) / Math.PI;
    const offsets = [1e-4, 1e-7, 1e-9, 1e-12].flatMap(degrees => [degrees, -degrees]);
    const spots = offsets.map(offset => ({ lat: edge + offset, lng: viewer.lng }));
    for (let id = 1; id <= 30; id++)
      await change(id, id <= 8 ? { status: 'active', ...spots[id - 1] } : { status: 'paused' });

    const [{ items }] = await samePages({ ...viewer, maxKm: 25, sort: 'nearest' });
    expect(items).toHaveLength(spots.filter(spot => kmBetween(toPoint(viewer), toPoint(spot)) === 25).length);
    expect(items).toHaveLength(4);
  });

  test('they agree on cursors that no page gave', async () => {
    await seedAds(market.context, 40);
    for (const sort of ['', ...SORTS])
      for (const cursor of ['0_0', '999999999999999_9999999999', '30000000000000_1']) {
        const path = `/ads/search?q=the&lat=52&lng=13&sort=${sort}&cursor=${cursor}`;
        expect(await market.visitor.get(path)).toEqual(await new Caller(embeddedUrl).get(path));
      }
  });
});
