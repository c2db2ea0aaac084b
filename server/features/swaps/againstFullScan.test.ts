import fc from 'fast-check';
import { seededRandom } from '#server/demo/random';
import { insertAll } from '#server/infra/db/bulk';
import { marketForEachTest } from '#server/testing/eachTest';
import { cursorField } from '#src/utils/rules/core/paging';
import { findSwaps } from './findSwaps';

const market = marketForEachTest();
const MEMBERS = 6;
const GAMES = 3;
// Neighbours, towns in several rings, both sides of the date line, and a place near the pole.
const SPOTS = [
  [52.52, 13.4],
  [52.52, 13.47],
  [52.47, 13.32],
  [52.39, 13.06],
  [52.52, 14.55],
  [51.34, 12.37],
  [50.94, 6.96],
  [-16.8, 179.98],
  [-16.8, -179.97],
  [89.9, 10],
];

const often = (usual, ...rare) =>
  fc.oneof({ weight: 7, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: fc.constantFrom(...rare) });
const member = fc.nat(MEMBERS - 1);
const game = fc.nat(GAMES - 1);
const spot = fc.constantFrom(...SPOTS);
const some = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
const anAd = fc.record({
  seller: member,
  game,
  platformId: often('ps4', 'ps5'),
  condition: often('good', 'worn'),
  status: often('active', 'paused', 'sold', 'hidden'),
  exchangeMode: fc.constantFrom('any', 'any', 'specific', 'specific', 'off'),
  wants: game,
  wantsOn: fc.constantFrom(null, null, 'ps4', 'ps5'),
  ways: fc.constantFrom('meet', 'post', 'meet post'),
  /** Null for the seller's home. */
  spot: fc.option(spot, { freq: 2 }),
  reserved: some(often(false, true), 1, 3),
});
const aWorld = fc.record({
  members: some(fc.record({ home: spot, isSuspended: often(false, true) }), MEMBERS, MEMBERS),
  ads: some(anAd, 40, 120),
  wishes: fc.uniqueArray(
    fc.record({
      member,
      game,
      platformId: fc.constantFrom(null, null, 'ps4', 'ps5'),
      maxKm: fc.constantFrom(null, null, 5, 100, 900),
      maxPrice: fc.constantFrom(null, 100),
      alertsOn: fc.nat(1),
    }),
    { size: 'max', maxLength: 24, selector: wish => `${wish.member} ${wish.game} ${wish.platformId}` },
  ),
  /** Then the rings around a member are tight, and a search can stop early. */
  areAdsAtHome: fc.boolean(),
  blocks: fc.uniqueArray(fc.tuple(member, member), { maxLength: 3, selector: String }),
  sizes: fc.record({ rowsPerRead: fc.constantFrom(3, 500), fewRows: fc.constantFrom(1, 1, 1_000) }),
});

let worlds = 0;

/** Each world has its own members and games, so earlier ones stay out of its way. */
async function build(world) {
  const { db } = market.context;
  const base = ++worlds * 1_000;
  const gameId = index => worlds * GAMES + index;
  const homes = world.members.map(({ home: [lat, lng] }, index) => ({ id: 1e6 + base + index, lat, lng }));
  await insertAll(
    db,
    'places',
    homes.map(home => ({ ...home, country: 'DE', town: 'Town', region: '', searchKey: `town${home.id}` })),
  );
  await insertAll(
    db,
    'users',
    world.members.map(({ isSuspended }, index) => ({
      id: base + index,
      email: `${base + index}@example.com`,
      placeId: homes[index].id,
      suspendedAt: isSuspended ? 1 : null,
      isSample: 0,
      createdAt: 1,
    })),
  );
  const ads = world.ads
    .flatMap(ad =>
      ad.reserved.map(reserved => ({
        ...ad,
        reserved,
        spot: (!world.areAdsAtHome && ad.spot) || world.members[ad.seller].home,
      })),
    )
    .map((ad, index) => ({ ...ad, id: base + index }));
  const row = ad => ({
    id: ad.id,
    revision: ad.id,
    sellerId: base + ad.seller,
    gameId: gameId(ad.game),
    platformId: ad.platformId,
    condition: ad.condition,
    status: ad.status,
    exchangeMode: ad.exchangeMode,
    exchangeGameId: ad.exchangeMode === 'specific' ? gameId(ad.wants) : null,
    exchangePlatformId: ad.exchangeMode === 'specific' ? ad.wantsOn : null,
    inPerson: Number(ad.ways.includes('meet')),
    codEnabled: Number(ad.ways.includes('post')),
    lat: ad.spot[0],
    lng: ad.spot[1],
    ...{ priceMode: 'fixed', price: 2_000, description: '', photoIds: '', town: 'Town', createdAt: 1, updatedAt: 1 },
  });
  await insertAll(db, 'ads', ads.map(row));
  const deal = {
    adId: ads[0].id,
    sellerId: base,
    buyerId: base + 1,
    status: 'accepted',
    type: 'exchange',
    handover: 'in_person',
  };
  const { id: offerId } = await db
    .insertInto('offers')
    .values({ ...deal, message: '', createdAt: 1 })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertAll(
    db,
    'reservations',
    ads.filter(ad => ad.reserved).map(ad => ({ adId: ad.id, offerId })),
  );
  await insertAll(
    db,
    'wishes',
    world.wishes.map(wish => ({
      userId: base + wish.member,
      gameId: gameId(wish.game),
      platformId: wish.platformId,
      maxKm: wish.maxKm,
      maxPrice: wish.maxPrice,
      alertsOn: wish.alertsOn,
      createdAt: 1,
    })),
  );
  const blocks = world.blocks.filter(([a, b]) => a !== b);
  await insertAll(
    db,
    'blocks',
    blocks.map(([a, b]) => ({ blockerId: base + a, blockedId: base + b, createdAt: 1 })),
  );
  return { base, ads };
}

function kilometres(from, to) {
  const [[lat1, lng1], [lat2, lng2]] = [from, to].map(point => point.map(degrees => (degrees * Math.PI) / 180));
  const cosine = Math.sin(lat1) * Math.sin(lat2) + Math.cos(lat1) * Math.cos(lat2) * Math.cos(lng2 - lng1);
  return Math.round(6371 * Math.acos(Math.min(1, cosine)));
}

/** Tries every pair, and shares no code with the server. */
function fullScan({ members, wishes, blocks }, ads, me) {
  const free = ads.filter(
    ad => ad.status === 'active' && ad.exchangeMode !== 'off' && !ad.reserved && !members[ad.seller].isSuspended,
  );
  const terms = ad =>
    [
      ad.seller,
      ad.game,
      ad.platformId,
      ad.condition,
      ad.ways,
      ad.spot,
      ad.exchangeMode === 'specific' && [ad.wants, ad.wantsOn],
    ].join('|');
  const shown = free.filter(ad => free.find(other => terms(other) === terms(ad)) === ad);
  const takes = (ad, other) =>
    ad.exchangeMode === 'specific'
      ? ad.wants === other.game && [null, other.platformId].includes(ad.wantsOn)
      : wishes
          .filter(wish => wish.member === ad.seller && wish.game === other.game)
          .filter(wish => [null, other.platformId].includes(wish.platformId))
          .some(
            wish =>
              other.ways.includes('post') ||
              kilometres(members[ad.seller].home, other.spot) <= (wish.maxKm ?? Infinity),
          );
  const isInReach = (ad, other) => {
    const own = wishes.filter(
      wish => ad.exchangeMode === 'any' && wish.member === ad.seller && wish.game === other.game,
    );
    return kilometres(ad.spot, other.spot) <= Math.max(100, ...own.map(wish => wish.maxKm ?? 0));
  };
  return shown
    .filter(mine => mine.seller === me)
    .flatMap(mine =>
      shown
        .filter(theirs => theirs.seller !== me && takes(mine, theirs) && takes(theirs, mine))
        .filter(theirs =>
          mine.ways
            .split(' ')
            .some(
              way =>
                theirs.ways.includes(way) && (way === 'post' || isInReach(mine, theirs) || isInReach(theirs, mine)),
            ),
        )
        .filter(theirs => !blocks.some(pair => pair.includes(me) && pair.includes(theirs.seller)))
        .map(theirs => ({ km: kilometres(mine.spot, theirs.spot), theirs: theirs.id, mine: mine.id })),
    )
    .sort((a, b) => a.km - b.km || b.theirs - a.theirs || b.mine - a.mine);
}

/** Returns how many matches there are. */
async function expectFullScan(world, { base, ads }, me) {
  const found = [];
  let cursor;
  do {
    const page = await findSwaps(market.context, base + me, cursor, world.sizes);
    found.push(...page.items.map(({ km, theirs, mine }) => ({ km, theirs: theirs.id, mine: mine.id })));
    cursor = cursorField.parse(page.nextCursor ?? undefined);
  } while (cursor);
  expect(found).toEqual(fullScan(world, ads, me));
  return found.length;
}

test('every page of matches is that of a full scan, whichever side the search starts from', async () => {
  let mostMatches = 0;
  await fc.assert(
    fc.asyncProperty(aWorld, async world => {
      const built = await build(world);
      for (let me = 0; me < MEMBERS; me++) mostMatches = Math.max(mostMatches, await expectFullScan(world, built, me));
    }),
    { seed: 14, numRuns: 12, endOnFailure: true },
  );
  expect(mostMatches).toBeGreaterThan(48);
});

test('a search among many scattered matches stops early, and misses no nearer one', async () => {
  const random = seededRandom(14);
  const terms = {
    platformId: 'ps4',
    condition: 'good',
    status: 'active',
    exchangeMode: 'specific',
    wantsOn: null,
    ways: 'meet',
    reserved: [null],
  };
  const scattered = Array.from({ length: 300 }, () => [random.between(51.5, 53.5), random.between(12, 15)]);
  const world = {
    members: SPOTS.slice(0, 2).map(home => ({ home })),
    ads: [
      { ...terms, seller: 0, game: 0, wants: 1 },
      ...scattered.map(spot => ({ ...terms, seller: 1, game: 1, wants: 0, spot })),
    ],
    wishes: [],
    blocks: [],
    sizes: { rowsPerRead: 20, fewRows: 1 },
  };
  expect(await expectFullScan(world, await build(world), 0)).toBe(218);
});
