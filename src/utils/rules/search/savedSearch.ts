import { z } from 'zod';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { saying } from '#src/utils/rules/core/fields';
import { toEuros } from '#src/utils/rules/core/money';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { adQuery, placeLabel, type AdQuery } from './searchInput';
import { METHOD_IDS, POSTED_IDS, SORTS } from './searchTerms';

const termsView = z.object({
  q: z.string(),
  gameId: z.string().nullable(),
  priceMin: z.number().nullable(),
  priceMax: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  label: z.string(),
  maxKm: z.number().nullable(),
  posted: z.enum(POSTED_IDS).nullable(),
  platforms: z.array(z.enum(PLATFORM_IDS)),
  methods: z.array(z.enum(METHOD_IDS)),
  regions: z.array(z.enum(REGIONS)),
  conditions: z.array(z.enum(CONDITION_IDS)),
  maxAge: z.number().nullable(),
  sort: z.enum(SORTS).nullable(),
});
export type SearchTerms = z.output<typeof termsView>;

export const savedSearchView = termsView.extend({
  id: z.string(),
  /** Other members' ads that it finds and that were posted after `seenAt`. */
  newCount: z.number(),
  seenAt: z.string(),
  createdAt: z.string(),
});
export type SavedSearch = z.output<typeof savedSearchView>;

const value = z.union([z.string(), z.number(), z.array(z.string()), z.null()], saying('invalid.searchTerm'));
export const asParams = (terms: object): Record<string, string> =>
  Object.fromEntries(
    Object.entries(terms).flatMap(([name, each]) => (String(each ?? '') ? [[name, String(each)]] : [])),
  );

/** Equal searches give equal terms. A position is kept only where the results depend on it. */
function termsOf(query: AdQuery, label: string): SearchTerms {
  const position = query.maxKm !== undefined || query.sort === 'nearest' ? query.position : null;
  const ordered = <Value>(all: readonly Value[], some: Value[] = []): Value[] =>
    all.filter(each => some.includes(each));
  return {
    q: query.q.trim(),
    gameId: query.gameId?.toString() ?? null,
    priceMin: toEuros(query.priceMin),
    priceMax: toEuros(query.priceMax),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    label: position ? label : '',
    maxKm: query.maxKm ?? null,
    posted: query.posted ?? null,
    platforms: ordered(PLATFORM_IDS, query.platforms),
    methods: ordered(METHOD_IDS, query.methods),
    regions: ordered(REGIONS, query.regions),
    conditions: ordered(CONDITION_IDS, query.conditions),
    maxAge: query.maxAge ?? null,
    sort: query.sort ?? null,
  };
}

/** A search's parameters as JSON. They are checked as those of `GET /ads/search` are. */
export const searchToSave = z
  .object(Object.fromEntries(Object.keys(termsView.shape).map(name => [name, value.optional()])))
  .transform((terms): unknown => asParams(terms))
  .pipe(z.intersection(adQuery, z.object({ label: placeLabel })) as z.ZodType<AdQuery & { label: string }>)
  .transform(({ label, ...query }) => termsOf(query, label));

export function queryOf(terms: SearchTerms): AdQuery {
  return adQuery.parse(asParams(terms));
}

export function isSameSearch(one: SearchTerms, other: SearchTerms): boolean {
  const key = (terms: SearchTerms): string => JSON.stringify(queryOf({ ...terms, q: terms.q.toLowerCase() }));
  return key(one) === key(other);
}
