// What both engines filter and sort by. Cursors hold these keys, so a cursor of one engine is good for the other.
import type { Row } from '#server/infra/db/schema';
import type { AdField } from '#src/utils/rules/ad/adInput';
import { AGE_RATINGS, ageOf } from '#src/utils/rules/game/ageRatings';
import { FARTHEST_KM, haversineOfKm, toPoint, type Point } from '#src/utils/rules/place/distance';
import { METHOD_IDS, POSTED_WITHIN, type Method } from '#src/utils/rules/search/searchTerms';
import type { AdSearch } from './AdSearch';

/** The key that each field of the ad form goes into, or null if search has no use for it. */
export interface KeyOfField {
  gameId: 'gameId';
  platformId: 'platformId';
  edition: 'edition';
  condition: 'condition';
  region: 'region';
  hasManual: null;
  ageRating: 'ageRating';
  priceMode: 'methods';
  price: 'price';
  minOffer: 'price';
  exchangeMode: 'methods';
  exchangeGameId: null;
  exchangePlatformId: null;
  topUpAmount: null;
  topUpPayer: null;
  inPerson: 'methods';
  codEnabled: 'methods';
  deliveryCost: null;
  placeId: 'location';
  town: 'location';
  description: null;
  photos: null;
}

/** Each engine says where it keeps every one of these. */
export type AdKey = NonNullable<KeyOfField[AdField]> | 'age' | 'sellerId';

export const INDEXED_AD_FIELDS = [
  'id',
  'revision',
  'status',
  'createdAt',
  'sellerId',
  'gameId',
  'platformId',
  'edition',
  'condition',
  'region',
  'ageRating',
  'priceMode',
  'price',
  'minOffer',
  'exchangeMode',
  'inPerson',
  'codEnabled',
  'lat',
  'lng',
] as const;
export type IndexedAd = Pick<Row<'ads'>, (typeof INDEXED_AD_FIELDS)[number]>;

/** Counting stops one above this. */
export const MOST_COUNTED = 10_000;

export const NO_PRICE = 2 ** 30;
/** Above every age key. In the order of best match, each closeness has a range of keys this long to itself. */
export const FAR_FUTURE = 1e13;
/** Turns a haversine into a whole number that still tells neighbouring places apart. */
export const DISTANCE_SCALE = 1e14;
export const SORT_KEYS = { newest: 'age', cheapest: 'price', nearest: 'distance' } as const;
const RINGS_KM = [8, 24, 72, 216, 648];

/** A time as a sort key: the newer, the lower. */
export function ageKey(time: number): number {
  return FAR_FUTURE - time;
}

export function distanceKey(haversine: number): number {
  return Math.floor(haversine * DISTANCE_SCALE);
}

export function methodsOf(ad: IndexedAd): Method[] {
  const offered = {
    sale: ad.priceMode !== 'swap',
    exchange: ad.exchangeMode !== 'off',
    cod: ad.codEnabled,
    in_person: ad.inPerson,
  };
  return METHOD_IDS.filter(method => offered[method]);
}

/** The values that an ad may have in each, for the filters that are set. */
export function copyFilters({
  regions,
  conditions,
  maxAge,
}: AdSearch): [key: 'region' | 'condition' | 'ageRating', values: readonly string[]][] {
  const filters: ReturnType<typeof copyFilters> = [];
  if (regions?.length) filters.push(['region', regions]);
  if (conditions?.length) filters.push(['condition', conditions]);
  if (maxAge !== undefined) filters.push(['ageRating', AGE_RATINGS.filter(rating => ageOf(rating) <= maxAge)]);
  return filters;
}

export interface KeyRanges {
  lowestPrice: number;
  highestPrice: number;
  highestAge: number;
}

export function keyRanges({ priceMin, priceMax, posted, postedAfter = -1 }: AdSearch, now: number): KeyRanges {
  return {
    lowestPrice: priceMin ?? 0,
    // An ad without a price is outside every range.
    highestPrice: priceMax ?? (priceMin === null ? NO_PRICE : NO_PRICE - 1),
    highestAge: ageKey(Math.max(postedAfter + 1, posted ? now - POSTED_WITHIN[posted] : 0)),
  };
}

export interface Area {
  centre: Point;
  km: number;
  /** The haversine of `km`. An ad is inside if its own is lower. */
  limit: number;
}

/** The first area that fills a page has the results, or else the last. Null is everywhere. */
export function areasToTry({ position, sort, maxKm, cursor }: AdSearch): (Area | null)[] {
  if (!position || (sort !== 'nearest' && maxKm === undefined)) return [null];
  const centre = toPoint(position);
  const widest = maxKm ?? FARTHEST_KM;
  const rings = sort === 'nearest' ? RINGS_KM.filter(km => km < widest).map(km => circle(centre, km)) : [];
  return [...rings.filter(ring => ring.limit * DISTANCE_SCALE > (cursor?.key ?? 0)), circle(centre, widest)];
}

/** The filter compares the rounded figure on the card, so 25 km reaches to just under 25.5. */
function circle(centre: Point, shownKm: number): Area {
  const km = Math.floor(shownKm) + 0.5;
  return { centre, km, limit: haversineOfKm(km) };
}
