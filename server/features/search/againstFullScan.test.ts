import fc from 'fast-check';
import { seedAds } from '#server/demo/seed';
import { importPostcodes } from '#server/features/places/merge';
import { wordsOf } from '#server/infra/text/words';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { updateAd } from '#server/testing/stored';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { haversine, kmBetween, toPoint } from '#src/utils/rules/place/distance';
import { METHOD_IDS, POSTED_IDS, POSTED_WITHIN, SORTS } from '#src/utils/rules/search/searchTerms';

const market = marketForEachTest();
const ADS = 1_200;
const MOST_BLOCKED = 12;
const sometimes = value => fc.option(value, { nil: undefined, freq: 2 });
const rarely = value => fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, value);
const position = fc.record({
  lat: fc.integer({ min: 5100, max: 5350 }).map(n => n / 100),
  lng: fc.integer({ min: 1100, max: 1450 }).map(n => n / 100),
});

const hasWords = text => ad => {
  const names = `${ad.title} ${ad.otherNames}`;
  const words = wordsOf(`${names} ${names.replace(/(?<=[a-z])[A-Z]/g, ' $&')} ${ad.edition ?? ''}`);
  return text.split(' ').every(word => words.some(other => other.startsWith(word)));
};
const MEANT_BY = {
  ...Object.fromEntries(
    ['zelda', 'mar', 'the', 's', 'edition', 'steel mario', 'del', 'of war'].map(q => [q, hasWords(q)]),
  ),
  zleda: hasWords('zelda'),
  gta: hasWords('grand theft auto'),
  mariokart: hasWords('mario kart'),
  ps5: ad => ad.platformId === 'ps5',
  'mario n64': ad => hasWords('mario')(ad) && ad.platformId === 'n64',
  'deluxe playstation 4': ad => hasWords('deluxe')(ad) && ad.platformId === 'ps4',
};

const query = fc.record({
  position,
  sort: fc.constantFrom(...SORTS),
  q: sometimes(fc.constantFrom(...Object.keys(MEANT_BY))),
  gameId: fc.constantFrom(1, 7, ...Array(8).fill(undefined)),
  priceMin: sometimes(fc.integer({ min: 0, max: 15 })),
  priceMax: sometimes(fc.integer({ min: 15, max: 60 })),
  maxKm: sometimes(fc.constantFrom(10, 25, 50, 100, 400)),
  posted: sometimes(fc.constantFrom(...POSTED_IDS)),
  platforms: sometimes(fc.subarray(['switch', 'ps4', 'ps5', 'n64', 'xbox'], { minLength: 1 })),
  methods: sometimes(fc.subarray(METHOD_IDS, { minLength: 1, maxLength: 2 })),
  regions: rarely(fc.subarray([...REGIONS], { minLength: 1 })),
  conditions: rarely(fc.subarray([...CONDITION_IDS], { minLength: 1 })),
  maxAge: rarely(fc.constantFrom(0, 6, 7, 12, 18)),
});
const edit = fc.tuple(
  fc.integer({ min: 1, max: ADS }),
  fc.record({
    status: fc.constantFrom('active', 'active', 'paused'),
    price: fc.option(fc.integer({ min: 50, max: 6000 })),
    gameId: fc.integer({ min: 1, max: 20 }),
    edition: fc.constantFrom(null, 'Deluxe'),
    condition: fc.constantFrom(...CONDITION_IDS),
    region: fc.constantFrom(null, ...REGIONS),
    ageRating: fc.constantFrom(null, ...AGE_RATINGS),
  }),
);

/** Null for a visitor. Otherwise, of every four sellers, those whom the member has blocked. */
const blockedQuarters = fc.option(fc.subarray([0, 1, 2, 3]), { freq: 2 });

/** The spec's rules, applied to every row with no index. */
function expectedIds(
  ads,
  {
    position: viewer,
    sort,
    q,
    gameId,
    priceMin,
    priceMax,
    maxKm,
    posted,
    platforms,
    methods,
    regions,
    conditions,
    maxAge,
  },
) {
  const priceOf = ad => ad.price ?? ad.minOffer ?? Infinity;
  const key = {
    newest: ad => -ad.createdAt,
    cheapest: priceOf,
    nearest: ad => haversine(toPoint(viewer), toPoint(ad)),
  }[sort];
  return ads
    .filter(ad => ad.status === 'active')
    .filter(ad => !gameId || ad.gameId === gameId)
    .filter(ad => !q || MEANT_BY[q](ad))
    .filter(
      ad =>
        (priceMin ?? priceMax) === undefined ||
        (priceOf(ad) >= (priceMin ?? 0) * 100 && priceOf(ad) <= (priceMax ?? 5000) * 100),
    )
    .filter(ad => !maxKm || kmBetween(toPoint(viewer), toPoint(ad)) <= maxKm)
    .filter(ad => !posted || ad.createdAt >= market.context.now() - POSTED_WITHIN[posted])
    .filter(ad => !platforms || platforms.includes(ad.platformId))
    .filter(ad => (!regions || regions.includes(ad.region)) && (!conditions || conditions.includes(ad.condition)))
    .filter(ad => maxAge === undefined || (ad.ageRating && Number(/\d+/.exec(ad.ageRating)) <= maxAge))
    .filter(
      ad =>
        !methods ||
        methods.some(
          method =>
            ({ sale: true, exchange: ad.exchangeMode !== 'off', cod: ad.codEnabled, in_person: ad.inPerson })[method],
        ),
    )
    .sort((a, b) => key(a) - key(b) || b.id - a.id)
    .map(ad => ad.id);
}

test('any filters, paged to the end between random edits, give what a full scan gives', async () => {
  const { context, visitor } = market;
  const places = fc
    .sample(position, { seed: 5, numRuns: 80 })
    .map((at, index) => ({ country: 'DE', postcode: `9${index}`, town: `Town ${index}`, region: '', ...at }));
  await importPostcodes(context.db, places);
  // In two goes, so that ids and dates are out of step.
  await seedAds(context, ADS / 2);
  await seedAds(context, ADS / 2);
  const member = await signUp(market, 'Ana');
  const sellers = await context.db.selectFrom('ads').select('sellerId').distinct().orderBy('sellerId').execute();
  const blocked = new Set();
  async function setBlocks(quarters) {
    for (const [index, { sellerId }] of sellers.slice(0, MOST_BLOCKED).entries()) {
      const isWanted = quarters.includes(index % 4);
      if (isWanted !== blocked.has(sellerId)) await member.ok(isWanted ? 'PUT' : 'DELETE', `/me/blocks/${sellerId}`);
      blocked[isWanted ? 'add' : 'delete'](sellerId);
    }
  }
  let [longest, mostLeftOut] = [0, 0];

  await fc.assert(
    fc.asyncProperty(query, fc.array(edit, { maxLength: 4 }), blockedQuarters, async (wanted, edits, quarters) => {
      if (quarters) await setBlocks(quarters);
      for (const [id, changes] of edits) await updateAd(context, id, changes);
      const ads = await context.db
        .selectFrom('ads')
        .innerJoin('games', 'games.id', 'gameId')
        .selectAll('ads')
        .select(['title', 'otherNames'])
        .execute();
      const { position: viewer, ...filters } = wanted;
      const params = Object.entries({ ...viewer, ...filters })
        .map(([name, value]) => `${name}=${value ?? ''}`)
        .join('&');

      const cards = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await (quarters ? member : visitor).get(`/ads/search?${params}&cursor=${cursor}`);
        if (page.nextCursor) expect(page.items).toHaveLength(PAGE_SIZE);
        cards.push(...page.items);
        cursor = page.nextCursor;
      }
      const shown = ads.filter(ad => !quarters || !blocked.has(ad.sellerId));
      expect(cards.map(card => Number(card.id))).toEqual(expectedIds(shown, wanted));
      expect(await (quarters ? member : visitor).get(`/ads/count?${params}`)).toEqual({ count: cards.length });
      mostLeftOut = Math.max(mostLeftOut, expectedIds(ads, wanted).length - cards.length);
      const byId = new Map(
        ads.map(ad => [String(ad.id), [ad.title, ad.price && ad.price / 100, kmBetween(toPoint(viewer), toPoint(ad))]]),
      );
      expect(cards.map(card => [card.title, card.price, card.distanceKm])).toEqual(
        cards.map(card => byId.get(card.id)),
      );
      longest = Math.max(longest, cards.length);
    }),
    { seed: 11, numRuns: 300, endOnFailure: true },
  );
  expect(longest).toBeGreaterThan(500);
  expect(mostLeftOut).toBeGreaterThan(PAGE_SIZE);
});
