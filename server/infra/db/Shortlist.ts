import type { Cursor } from '#src/utils/rules/core/paging';
import { PAGE_PROBE } from './paging';

/** Results run from the lowest key up, and from the highest id down among equal keys. */
export function comesBefore(key: number, id: number, other: Cursor): boolean {
  return key < other.key || (key === other.key && id > other.id);
}

export function comesAfter(key: number, id: number, other: Cursor): boolean {
  return key > other.key || (key === other.key && id < other.id);
}

export const START: Cursor = { key: -1, id: 0 };
const END: Cursor = { key: Infinity, id: 0 };

/** Keeps the best page of results that follow a cursor. */
export class Shortlist {
  readonly entries: Cursor[] = [];
  /** What a result must come before to get in. */
  bar = END;

  constructor(readonly after: Cursor = START) {}

  get isFull(): boolean {
    return this.entries.length === PAGE_PROBE;
  }

  offer(key: number, id: number): void {
    const { entries, after } = this;
    if (!comesBefore(key, id, this.bar) || !comesAfter(key, id, after)) return;
    let position = entries.length;
    while (position > 0 && comesBefore(key, id, entries[position - 1])) position--;
    // An ad can arrive twice: through its game and through its edition.
    if (position > 0 && entries[position - 1].id === id) return;

    if (!this.isFull) entries.push(END);
    for (let index = entries.length - 1; index > position; index--) entries[index] = entries[index - 1];
    entries[position] = { key, id };
    if (this.isFull) this.bar = entries[PAGE_PROBE - 1];
  }
}
