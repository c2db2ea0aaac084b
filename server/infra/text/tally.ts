import { count } from './terminal';

export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
}

export function emptyTally(): Tally {
  return { added: 0, updated: 0, unchanged: 0 };
}

export function tallyText({ added, updated, unchanged }: Tally): string {
  return `${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged`;
}

export function addTo(total: Tally, { added, updated, unchanged }: Tally): void {
  total.added += added;
  total.updated += updated;
  total.unchanged += unchanged;
}
