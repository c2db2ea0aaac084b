import type { Listing } from '#src/utils/rules/ad/cardViews';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import type { Page } from '#src/utils/rules/core/paging';
import { priceGap } from '#src/utils/rules/offer/swapTerms';

// Matches come as pairs of ads. A member's pairs make one card, which suggests the most even trade among them.

/** So many games of one side are weighed against one of the other. */
const MOST_FOR_ONE = 3;
/** Of the games that match one ad, the first few are tried in every combination. */
const TRIED = 8;

export interface Trade {
  mine: Listing[];
  theirs: Listing[];
  /** Its first pair. */
  swap: Swap;
}

export interface MemberMatches {
  id: string;
  swaps: Swap[];
}

/** In the order of each member's first match, on the page where that is. */
export function byMember(pages: Page<Swap>[]): Page<MemberMatches>[] {
  const members = new Map<string, MemberMatches>();
  return pages.map(({ items, nextCursor }) => ({
    nextCursor,
    items: items.flatMap(swap => {
      const known = members.get(swap.otherId);
      known?.swaps.push(swap);
      if (known) return [];
      const member = { id: swap.otherId, swaps: [swap] };
      members.set(member.id, member);
      return [member];
    }),
  }));
}

export function tradeOf(swaps: Swap[]): Trade {
  const distinct = (side: 'mine' | 'theirs'): Listing[] => [
    ...new Map(swaps.map(swap => [swap[side].id, swap[side]])).values(),
  ];
  return { mine: distinct('mine'), theirs: distinct('theirs'), swap: swaps[0] };
}

function combinations(swaps: Swap[], most: number): Swap[][] {
  if (most === 0) return [];
  return swaps.flatMap((first, index) => [
    [first],
    ...combinations(swaps.slice(index + 1), most - 1).map(rest => [first, ...rest]),
  ]);
}

/** Nobody wants two copies of a game. */
function isSensible({ mine, theirs }: Trade): boolean {
  const hasNoTwins = (ads: Listing[]): boolean => new Set(ads.map(ad => ad.gameId)).size === ads.length;
  return hasNoTwins(mine) && hasNoTwins(theirs);
}

/** One game for one or several, with the least money between them. Among equals, the fewest games. */
export function evenTrade(swaps: Swap[]): Trade {
  const around = (side: 'mine' | 'theirs'): Swap[][] =>
    [...new Set(swaps.map(swap => swap[side].id))].flatMap(id =>
      combinations(swaps.filter(swap => swap[side].id === id).slice(0, TRIED), MOST_FOR_ONE),
    );
  const unevenness = ({ mine, theirs }: Trade): number => Math.abs(priceGap(theirs, mine) ?? Number.MAX_SAFE_INTEGER);
  const size = ({ mine, theirs }: Trade): number => mine.length + theirs.length;
  return [...around('theirs'), ...around('mine')]
    .filter(pairs => pairs.every(pair => pair.handover === pairs[0].handover))
    .map(tradeOf)
    .filter(isSensible)
    .sort((one, other) => unevenness(one) - unevenness(other) || size(one) - size(other))[0];
}
