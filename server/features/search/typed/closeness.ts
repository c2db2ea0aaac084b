import { fold } from '../../../infra/text/words';
import type { Shape } from './terms';

/** What a way of reading a word adds to a title's cost. The first two are large enough to decide its closeness. */
export const COST = {
  sameName: -1_000_000,
  begun: 10_000,
  respaced: 2,
  equivalent: 6,
  initials: 10,
  innerInitials: 10,
  slip: 60,
  unfinished: 50,
} as const;

/** How well a text fits a title, best first. */
export const CLOSENESS = { asTyped: 0, sameName: 1, allWords: 2, wholeWords: 3, begunWords: 4 } as const;

export interface Title extends Shape {
  title: string;
  /** From `baseRank`. */
  rank: number;
  /** Shared by the titles that start alike. */
  series: { size: number };
}

/** With its signs, which tell N+ from N++, and its kind of numeral. */
function spelling(text: string): string {
  return fold(text).replace(/[\s'"“”:;,.!?–—−-]+/g, '');
}

/** `covered` has a bit for each of the title's words that the text stands for. */
export function closenessOf({ title, telling }: Title, text: string, cost: number, covered: number): number {
  if (cost < COST.sameName / 2) return spelling(title) === spelling(text) ? CLOSENESS.asTyped : CLOSENESS.sameName;
  if (cost >= COST.begun) return CLOSENESS.begunWords;
  return (telling & ~covered) === 0 ? CLOSENESS.allWords : CLOSENESS.wholeWords;
}

const LARGE_SERIES = 16;
const RANKS_PER_CLOSENESS = 100_000;
const UNKNOWN = 400;

/** A title's place when nothing is typed: the well known first, and then those that came out widely. */
export function baseRank(title: string, popularity: number, platformCount: number): number {
  const fame = 10 * Math.log2(1 + popularity) + 6 * Math.min(platformCount, 5);
  return Math.round(4 * Math.max(0, UNKNOWN - fame) + Math.min(title.length, 60) / 2);
}

/** A long series is a sign of fame too, and the only one that a plain list of titles gives. */
function standingOf({ rank, series }: Title): number {
  return rank - Math.round(64 * Math.log2(Math.min(series.size, LARGE_SERIES)));
}

/** The rank of a game that no word was about, which follows those that one was. */
export function untypedRankOf(game: Title): number {
  return (CLOSENESS.begunWords + 2) * RANKS_PER_CLOSENESS + game.rank;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The lower, the likelier that this is the game meant. */
export function rankOf(game: Title, text: string, cost: number, covered: number): number {
  const { telling, numerals, subtitle } = game;
  const closeness = closenessOf(game, text, cost, covered);
  const left = telling & ~covered;
  const doubt =
    (Math.max(0, cost) % COST.begun) +
    (left === 0 ? 0 : 30 + 5 * Math.min(countBits(left & ~numerals), 8)) +
    (left & telling & -telling ? 8 : 0) +
    (left & numerals ? 2 : 0) +
    (left !== 0 && (subtitle === 0 || (subtitle & left) !== 0) ? 12 : 0) +
    (cost >= 2 * COST.begun ? 40 : 0);
  // Initials spell out many an unknown title, so that alone must not put it above a famous one.
  const step = closeness === CLOSENESS.allWords ? CLOSENESS.wholeWords : closeness;
  return (game.title === text ? 0 : (1 + step) * RANKS_PER_CLOSENESS) + standingOf(game) + 4 * doubt;
}
