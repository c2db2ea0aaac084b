import { firstIndexWhere } from '#server/features/search/bisect';
import { copiedInto, roomFor } from '#server/features/search/columns';
import { comesAfter } from '#server/infra/db/Shortlist';
import type { Cursor } from '#src/utils/rules/core/paging';
import type { AdColumns, Order } from './AdColumns';

/** Ids of ads in one order, best last, so that a new ad is usually just appended. */
export class AdList {
  size = 0;
  private ids = new Int32Array(4);
  private sorted = 0;

  constructor(
    private readonly columns: AdColumns,
    readonly order: Order,
    /** If all of its ads are at one. */
    readonly spot?: number,
  ) {}

  add(id: number): void {
    if (this.size === this.ids.length) this.ids = copiedInto(new Int32Array(roomFor(this.size)), this.ids);
    this.ids[this.size++] = id;
    if (this.sorted === this.size - 1 && (this.size === 1 || this.compare(this.ids[this.size - 2], id) < 0))
      this.sorted++;
  }

  /** Call it before the ad's columns change. */
  remove(id: number): void {
    const position = this.countAfter({ key: this.columns[this.order][id], id });
    this.ids.copyWithin(position, position + 1, this.size);
    this.sorted = --this.size;
  }

  /** The first `size` entries are the list. */
  inOrder(): Int32Array {
    const { ids, size } = this;
    if (this.sorted === size) return ids;
    // Merged in from the back, so that each id of a long list moves once, and none is sorted again.
    const waiting = ids.slice(this.sorted, size).sort((a, b) => this.compare(a, b));
    for (let index = waiting.length - 1, end = this.sorted; index >= 0; index--) {
      const id = waiting[index];
      const position = firstIndexWhere(end, at => this.compare(ids[at], id) > 0);
      ids.copyWithin(position + index + 1, position, end);
      ids[position + index] = id;
      end = position;
    }
    this.sorted = size;
    return ids;
  }

  /** How many ads come after this place in the results. They are the list's first entries. */
  countAfter(place: Cursor): number {
    const ids = this.inOrder();
    const keys = this.columns[this.order];
    return firstIndexWhere(this.size, index => !comesAfter(keys[ids[index]], ids[index], place));
  }

  countBetween(lowestKey: number, highestKey: number): number {
    return this.countAfter({ key: lowestKey, id: Infinity }) - this.countAfter({ key: highestKey, id: 0 });
  }

  private compare(a: number, b: number): number {
    const keys = this.columns[this.order];
    return keys[b] - keys[a] || a - b;
  }
}
