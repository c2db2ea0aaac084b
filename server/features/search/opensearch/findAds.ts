import {
  areasToTry,
  copyFilters,
  DISTANCE_SCALE,
  FAR_FUTURE,
  keyRanges,
  MOST_COUNTED,
  SORT_KEYS,
  type Area,
} from '#server/features/search/adKeys';
import type { AdSearch } from '#server/features/search/AdSearch';
import type { FoundAd } from '#server/features/search/engine';
import { PAGE_PROBE } from '#server/infra/db/paging';
import type { Clause, FollowedIndex } from '#server/infra/opensearch/FollowedIndex';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Position } from '#src/utils/rules/place/distance';
import { anyOf } from './clauses';
import type { AdText } from './textSeam';

/** `haversine` of the rules, step for step, so that both engines agree to the last bit. */
const HAVERSINE = `double x = (double) params.x - doc['x'].value, y = (double) params.y - doc['y'].value,
  z = (double) params.z - doc['z'].value, haversine = (x * x + y * y + z * z) / 4;`;
const IS_INSIDE = `${HAVERSINE} return haversine < (double) params.limit;`;
const DISTANCE_KEY = `${HAVERSINE} return Math.floor(haversine * ${DISTANCE_SCALE}.0);`;
/** More than OpenSearch's own distances differ from those. */
const MARGIN_KM = 0.25;

/** How results are ordered, and how a cursor's key and the values that OpenSearch sorts by give each other. */
interface Order {
  sort: object[];
  scoring?: Clause;
  keyOf: (values: number[]) => number;
  valuesOf: (key: number) => number[];
}

/** The ids and sort keys of one page of ads, and of one more if there is one. */
export async function findAds(
  index: FollowedIndex,
  query: AdSearch,
  text: AdText | null,
  now: number,
): Promise<FoundAd[]> {
  if (fitsNothing(text)) return [];
  const { cursor } = query;
  const isByCloseness = text?.reading?.aboutTitle && !query.sort;

  let found: FoundAd[] = [];
  for (const area of areasToTry(query)) {
    const order = isByCloseness ? byCloseness(text.clauses) : byKey(query, area);
    const { hits } = await index.search({
      query: { bool: { must: order.scoring, ...conditionsOf(query, isByCloseness ? null : text, area, now) } },
      sort: [...order.sort, { id: 'desc' }],
      search_after: cursor && [...order.valuesOf(cursor.key), cursor.id],
      size: PAGE_PROBE,
      stored_fields: '_none_',
      docvalue_fields: ['platformId'],
    });
    found = hits.hits.map(({ sort, fields }) => ({
      key: order.keyOf(sort),
      id: sort[sort.length - 1],
      platformId: fields.platformId[0] as PlatformId,
    }));
    if (found.length === PAGE_PROBE) break;
  }
  return found;
}

export async function countAds(
  index: FollowedIndex,
  query: AdSearch,
  text: AdText | null,
  now: number,
): Promise<number> {
  if (fitsNothing(text)) return 0;
  const [area] = areasToTry({ ...query, sort: undefined });
  const { hits } = await index.search({
    query: { bool: conditionsOf(query, text, area, now) },
    size: 0,
    track_total_hits: MOST_COUNTED + 1,
  });
  return hits.total?.value ?? 0;
}

function fitsNothing(text: AdText | null): boolean {
  return text !== null && (text.isUnknown || !text.clauses.some(Boolean));
}

function conditionsOf(query: AdSearch, text: AdText | null, area: Area | null, now: number): object {
  const { position, notSellers } = query;
  return {
    filter: [
      ...filtersOf(query, now),
      ...(text ? [anyOf(text.clauses.filter(clause => clause !== null))] : []),
      ...(area && position ? within(position, area) : []),
    ],
    must_not: notSellers.length > 0 ? { terms: { sellerId: notSellers } } : undefined,
  };
}

function filtersOf(query: AdSearch, now: number): Clause[] {
  const { gameId, platforms, methods, priceMin, priceMax, posted, postedAfter } = query;
  const { lowestPrice, highestPrice, highestAge } = keyRanges(query, now);
  const filters: Clause[] = [];
  if (gameId) filters.push({ term: { gameId } });
  if (platforms?.length) filters.push({ terms: { platformId: platforms } });
  if (methods?.length) filters.push(anyOf([...new Set(methods)].map(method => ({ term: { methods: method } }))));
  if ((priceMin ?? priceMax) !== null) filters.push({ range: { price: { gte: lowestPrice, lte: highestPrice } } });
  for (const [key, values] of copyFilters(query)) filters.push({ terms: { [key]: values } });
  if (posted || postedAfter) filters.push({ range: { age: { lte: highestAge } } });
  return filters;
}

function within({ lat, lng }: Position, { centre, km, limit }: Area): Clause[] {
  if (limit === Infinity) return [];
  return [
    { geo_distance: { distance: `${km + MARGIN_KM}km`, location: { lat, lon: lng } } },
    { script: { script: { source: IS_INSIDE, params: { ...centre, limit } } } },
  ];
}

function byKey({ sort = 'newest' }: AdSearch, area: Area | null): Order {
  const field = SORT_KEYS[sort];
  const script = { source: DISTANCE_KEY, params: area?.centre };
  return {
    sort: [field === 'distance' ? { _script: { type: 'number', script, order: 'asc' } } : { [field]: 'asc' }],
    keyOf: ([key]) => key,
    valuesOf: key => [key],
  };
}

/** The closer the title, the higher a whole score, and then the newest first. */
function byCloseness(clauses: AdText['clauses']): Order {
  const top = clauses.length;
  const queries = clauses.flatMap((filter, closeness) =>
    filter ? { constant_score: { filter, boost: top - closeness } } : [],
  );
  return {
    sort: [{ _score: 'desc' }, { age: 'asc' }],
    scoring: { dis_max: { queries } },
    keyOf: ([score, age]) => (top - score) * FAR_FUTURE + age,
    valuesOf: key => [top - Math.floor(key / FAR_FUTURE), key % FAR_FUTURE],
  };
}
