import { fold } from '#server/infra/text/words';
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
export const CLOSENESS = { identical: 0, asTyped: 1, sameName: 2, allWords: 3, wholeWords: 4, begunWords: 5 } as const;

/** A title against a text. `covered` has a bit for each of the title's words that the text stands for. */
export interface Fit extends Shape {
  cost: number;
  covered: number;
}

export function isSameName(cost: number): boolean {
  return cost < COST.sameName / 2;
}

/** With its signs, which tell N+ from N++, and its kind of numeral. */
function spelling(text: string): string {
  return fold(text).replace(/[\s'"“”:;,.!?–—−-]+/g, '');
}

function closenessOfName(title: string, text: string): number {
  if (title === text) return CLOSENESS.identical;
  return spelling(title) === spelling(text) ? CLOSENESS.asTyped : CLOSENESS.sameName;
}

function closenessOfWords({ cost, telling, covered }: Fit): number {
  if (cost >= COST.begun) return CLOSENESS.begunWords;
  return (telling & ~covered) === 0 ? CLOSENESS.allWords : CLOSENESS.wholeWords;
}

/** The title is asked for only if it is needed, which is rare. */
export function closenessOf(fit: Fit, text: string, id: number, titleOf: (id: number) => string): number {
  return isSameName(fit.cost) ? closenessOfName(titleOf(id), text) : closenessOfWords(fit);
}

/** Capitals and punctuation make no ad the closer one. */
export function closenessForAds(closeness: number): number {
  return Math.max(CLOSENESS.asTyped, closeness);
}

// The weights below are in one unit, in which a game that everybody knows is about 90 ahead of an unknown one.
const RANKS_PER_UNIT = 4;
const RANKS_PER_CLOSENESS = 100_000;
const UNKNOWN = 400;
const LARGE_SERIES = 16;

/** The lower, the better known: by its ratings, then by how widely it came out. A short title decides a tie. */
export function standingOf(title: string, popularity: number, platformCount: number): number {
  const fame = 10 * Math.log2(1 + popularity) + 6 * Math.min(platformCount, 5);
  return Math.round(RANKS_PER_UNIT * (UNKNOWN - fame) + Math.min(title.length, 60) / 2);
}

/** A long series is a sign of fame too, and the only one that a plain list of titles gives. */
const SERIES_FAME = Array.from({ length: LARGE_SERIES + 1 }, (_, size) => Math.round(16 * Math.log2(size || 1)));

export function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The lower, the likelier that this is the game meant. Its series is still to be taken into account. */
export function rankOf(fit: Fit, closeness: number, standing: number): number {
  const { telling, numerals, subtitle, cost, covered } = fit;
  const left = telling & ~covered;
  const firstWord = telling & -telling;
  const doubt =
    (Math.max(0, cost) % COST.begun) +
    (cost >= 2 * COST.begun ? 40 : 0) +
    (left === 0 ? 0 : 30 + 5 * Math.min(countBits(left & ~numerals), 8)) +
    (left & firstWord ? 8 : 0) +
    (left & numerals ? 2 : 0) +
    (left !== 0 && (subtitle === 0 || (subtitle & left) !== 0) ? 12 : 0);
  // Initials spell out many an unknown title, so that alone must not put it above a famous one.
  const step = closeness === CLOSENESS.allWords ? CLOSENESS.wholeWords : closeness;
  return step * RANKS_PER_CLOSENESS + standing + RANKS_PER_UNIT * doubt;
}

export function rankInSeries(rank: number, seriesSize: number): number {
  return rank - RANKS_PER_UNIT * SERIES_FAME[Math.min(seriesSize, LARGE_SERIES)];
}

/** The rank of a game that no word was about, which follows those that one was. */
export function untypedRankOf(standing: number): number {
  return (CLOSENESS.begunWords + 1) * RANKS_PER_CLOSENESS + standing;
}
