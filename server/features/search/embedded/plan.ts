import { ageKey, NO_PRICE } from '#server/features/search/adKeys';
import { PAGE_PROBE } from '#server/infra/db/paging';
import type { AdIndex } from './AdIndex';
import type { Criteria } from './scan';
import { sourceOf, type Source } from './Source';

/** Opening a list costs about as much as checking this many ads. */
const LIST_COST = 8;

/**
 * Picks the source that should need the fewest checks. Any source gives the same results,
 * so a poor estimate (it takes the filters as independent) costs only time.
 */
export function cheapestSource(index: AdIndex, criteria: Criteria, filtered: Source[]): Source {
  const { highestAge, lowestPrice, highestPrice } = criteria;
  const total = Math.max(1, index.byAge.size);
  const share = {
    age: highestAge === ageKey(0) ? 1 : index.byAge.countBetween(0, highestAge) / total,
    price: highestPrice === NO_PRICE ? 1 : index.byPrice.countBetween(lowestPrice, highestPrice) / total,
    distance: 1,
  };
  const expectedMatches = filtered.reduce(
    (matches, { size }) => (matches * size) / total,
    total * share.age * share.price,
  );

  const costOf = ({ order, size, listCount }: Source): number => {
    if (size === 0) return 0;
    // A list that runs in the order of the results is left as soon as the page is full.
    const part = order === criteria.sortBy ? Math.min(1, PAGE_PROBE / expectedMatches) : 1;
    return listCount * LIST_COST + size * share[order] * part;
  };
  return [...filtered, sourceOf([index.byAge]), sourceOf([index.byPrice])].reduce((best, source) =>
    costOf(source) < costOf(best) ? source : best,
  );
}
