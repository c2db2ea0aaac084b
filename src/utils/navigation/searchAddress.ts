import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { problemsIn } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { FILTER_AGES } from '#src/utils/rules/game/ageRatings';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { adQuery } from '#src/utils/rules/search/searchInput';
import { DISTANCES_KM, METHOD_IDS, POSTED_IDS, SORTS } from '#src/utils/rules/search/searchTerms';
import { NO_FILTERS, type Search } from '#src/utils/state/browse';

/** A search under the API's names, without its defaults. It never has a position, since addresses get shared. */
export type SearchAddress = Record<string, string | undefined>;

export function addressOf({ text, filters }: Search): SearchAddress {
  const { priceMin, priceMax, maxKm, posted, platforms, methods, regions, conditions, maxAge, sort } = filters;
  const address = {
    q: text,
    priceMin,
    priceMax,
    maxKm: maxKm?.toString(),
    posted: posted ?? undefined,
    platforms: platforms.join(),
    methods: methods.join(),
    regions: regions.join(),
    conditions: conditions.join(),
    maxAge: maxAge?.toString(),
    sort: sort === NO_FILTERS.sort ? undefined : sort,
  };
  return Object.fromEntries(Object.entries(address).filter(([, value]) => value));
}

/** Each value that Filters could not have set is left out. Null if nothing remains. */
export function searchInAddress(address: SearchAddress): Search | null {
  const { q = '', priceMin = '', priceMax = '' } = address;
  const refused = problemsIn(adQuery.safeParse({ priceMin, priceMax }).error);
  const search: Search = {
    text: q.length > LIMITS.queryLength ? '' : q.trim(),
    filters: {
      priceMin: refused.priceMin ? '' : priceMin.trim(),
      priceMax: refused.priceMax ? '' : priceMax.trim(),
      maxKm: named(DISTANCES_KM, address.maxKm)[0] ?? null,
      posted: named(POSTED_IDS, address.posted)[0] ?? null,
      platforms: named(PLATFORM_IDS, address.platforms),
      methods: named(METHOD_IDS, address.methods),
      regions: named(REGIONS, address.regions),
      conditions: named(CONDITION_IDS, address.conditions),
      maxAge: named(FILTER_AGES, address.maxAge)[0] ?? null,
      sort: named(SORTS, address.sort)[0] ?? NO_FILTERS.sort,
    },
  };
  return Object.keys(addressOf(search)).length > 0 ? search : null;
}

function named<Value>(options: readonly Value[], list: string = ''): Value[] {
  return options.filter(option => list.toLowerCase().split(',').includes(String(option)));
}
