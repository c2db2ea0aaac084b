import { platformsCalled } from '#src/utils/rules/game/platformNames';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { isNumber, tokensOf } from './terms';

/** A word has one bit of a mask. */
const MAX_WORDS = 30;
const LONGEST_PLATFORM_NAME = 4;

export interface TypedWord {
  text: string;
  bit: number;
  /** Which of the text's pieces between spaces it is from. */
  piece: number;
}

export interface PlatformName {
  words: TypedWord[];
  platforms: PlatformId[];
}

/** A search text, cut into words. */
export interface Query {
  pieces: string[];
  words: TypedWord[];
  platformNames: PlatformName[];
}

export function joined(words: TypedWord[]): string {
  return words.map(word => word.text).join('');
}

/** With no space between them. */
export function isFollowedByNumber(word: TypedWord, words: TypedWord[]): boolean {
  const next = words.at(words.indexOf(word) + 1);
  return next?.piece === word.piece && isNumber(next.text);
}

export function parseQuery(text: string): Query {
  const pieces = text.trim().split(/\s+/);
  const words: TypedWord[] = [];
  pieces.forEach((typed, piece) => {
    for (const token of tokensOf(typed))
      if (words.length < MAX_WORDS) words.push({ text: token, bit: 1 << words.length, piece });
  });
  return { pieces, words, platformNames: platformNamesIn(words) };
}

/** The longest name counts: "wii u" is not the Wii. */
function platformNamesIn(words: TypedWord[]): PlatformName[] {
  const names: PlatformName[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + LONGEST_PLATFORM_NAME); end > start; end--) {
      const run = words.slice(start, end);
      const [first, last] = [run[0], run[run.length - 1]];
      // "sonic 3 ds" is not for the 3DS, and "ds3" is Dark Souls.
      if ((isNumber(first.text) && first.piece !== last.piece) || isFollowedByNumber(last, words)) continue;
      const platforms = platformsCalled(joined(run));
      if (!platforms) continue;
      names.push({ words: run, platforms });
      start = end - 1;
      break;
    }
  }
  return names;
}

/** The text with some words put otherwise, or left out for ''. The other pieces stay as they were typed. */
export function rewritten({ pieces, words }: Query, changes: Map<TypedWord, string>): string {
  return pieces
    .flatMap((typed, piece) => {
      const own = words.filter(word => word.piece === piece);
      return own.some(word => changes.has(word)) ? own.map(word => changes.get(word) ?? word.text) : typed;
    })
    .filter(Boolean)
    .join(' ');
}

export function without(query: Query, words: TypedWord[]): string {
  return rewritten(query, new Map(words.map(word => [word, ''])));
}
