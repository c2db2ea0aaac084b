import { copyFilters, type IndexedAd } from '#server/features/search/adKeys';
import type { AdSearch } from '#server/features/search/AdSearch';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import { REGIONS } from '#src/utils/rules/ad/copyFacts';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';

// Region, condition and rating together take one byte of an ad: the number of their combination.

type Kind = Pick<IndexedAd, 'region' | 'condition' | 'ageRating'>;

const KINDS: Kind[] = [null, ...REGIONS].flatMap(region =>
  CONDITION_IDS.flatMap(condition => [null, ...AGE_RATINGS].map(ageRating => ({ region, condition, ageRating }))),
);
const nameOf = ({ region, condition, ageRating }: Kind): string => `${region} ${condition} ${ageRating}`;
const NUMBERS = new Map(KINDS.map((kind, number) => [nameOf(kind), number]));

export function kindOf(ad: Kind): number {
  return NUMBERS.get(nameOf(ad)) ?? 0;
}

/** By number, whether that kind passes. Null if all do. */
export function kindsPassing(query: AdSearch): boolean[] | null {
  const filters = copyFilters(query);
  return filters.length === 0
    ? null
    : KINDS.map(kind => filters.every(([key, values]) => values.includes(kind[key] ?? '')));
}
