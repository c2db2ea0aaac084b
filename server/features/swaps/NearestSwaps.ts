import type { Cursor, Page } from '../../../src/utils/rules/paging';
import type { SwapMatch } from '../../../src/utils/rules/swapMatch';
import { PAGE_PROBE, splitPage } from '../../infra/db/paging';
import { comesAfter, comesBefore, START } from '../../infra/db/Shortlist';
import type { Side } from './sides';

export interface FoundSwap extends SwapMatch {
  mine: Side['ad'];
  theirs: Side['ad'];
}

/** More than any id, so that one number sorts by distance and then by their ad. */
const ID_SPAN = 1e10;

function cursorOf({ km, mine, theirs }: FoundSwap): Cursor {
  return { key: (km + 1) * ID_SPAN - theirs.id, id: mine.id };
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

  /** Whether no swap that is farther away can get in. */
  liesWithin(km: number): boolean {
    return this.swaps.length === PAGE_PROBE && this.swaps[PAGE_PROBE - 1].km <= km;
  }

  page(): Page<FoundSwap> {
    return splitPage(this.swaps, cursorOf);
  }
}
