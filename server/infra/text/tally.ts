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
