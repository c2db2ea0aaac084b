import { PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { comesAfter, comesBefore, START } from '#server/infra/db/Shortlist';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { FARTHEST_KM } from '#src/utils/rules/place/distance';
import type { Side } from './sides';
import type { SwapMatch } from './swapMatch';

export interface FoundSwap extends SwapMatch {
  mine: Side['ad'];
  theirs: Side['ad'];
}

/** More than any id, so that one number sorts by distance and then by their ad. */
const ID_SPAN = 1e10;

function cursorOf({ km, mine, theirs }: FoundSwap): Cursor {
  return { key: (km + 1) * ID_SPAN - theirs.id, id: mine.id };
}

/** The ids that an ad must have to get on the page from some place: `above < id <= upTo`. */
export interface IdRange {
  above: number;
  upTo: number;
}

/** How far a place is from the nearest and the farthest of the member's own ads. */
export interface Span {
  nearestKm: number;
  farthestKm: number;
}

/** Keeps the page that follows a cursor: nearest first, then by their newest ad, then by the member's own newest. */
export class NearestSwaps {
  private readonly swaps: FoundSwap[] = [];

  constructor(private readonly after: Cursor = START) {}

  offer(swap: FoundSwap): void {
    const { swaps } = this;
    const { key, id } = cursorOf(swap);
    if (!comesAfter(key, id, this.after)) return;
    let position = swaps.length;
    while (position > 0 && comesBefore(key, id, cursorOf(swaps[position - 1]))) position--;
    swaps.splice(position, 0, swap);
    if (swaps.length > PAGE_PROBE) swaps.pop();
  }

  /** No swap that is farther away than this can get in. */
  get reachKm(): number {
    return this.swaps[PAGE_PROBE - 1]?.km ?? FARTHEST_KM;
  }

  idsThatFit({ nearestKm, farthestKm }: Span): IdRange {
    const last = this.swaps[PAGE_PROBE - 1];
    return {
      above: last ? Math.max(0, (nearestKm + 1) * ID_SPAN - cursorOf(last).key - 1) : 0,
      upTo: Math.min(ID_SPAN, (farthestKm + 1) * ID_SPAN - this.after.key),
    };
  }

  page(): Page<FoundSwap> {
    return splitPage(this.swaps, cursorOf);
  }
}
