import { DIGITS_OF } from '#server/infra/text/numerals';
import { fold } from '#server/infra/text/words';
import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';

/** A game as an import brings it. What is missing or empty leaves the stored value alone. */
export interface GameRecord {
  title: string;
  releaseYear: number | null;
  platforms: PlatformId[];
  /** The year is the game's first anywhere, as IGDB's always is. A list gives the year on the row's platform. */
  isFirstYear?: boolean;
  igdbId?: number;
  otherNames?: string[];
  popularity?: number;
  coverUrl?: string;
  screenshotUrls?: string[];
  videoUrls?: string[];
  description?: string;
}

/** The most screenshots, and the most videos, that a game has. */
export const MAX_URLS = 50;

const PUNCTUATION = /[\s"“”:;,.!?()[\]/•·–—−-]+/;

function keyWords(title: string): string[] {
  const words = fold(title)
    // Apostrophes, the dots of "R.I.P." and the comma of "40,000" part no words.
    .replace(/'|(?<=\b[a-z])\.(?=[a-z]\b)|(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/&/g, ' and ')
    .split(PUNCTUATION)
    .filter(Boolean);
  // Pokémon Red Version is Pokémon Red.
  if (words.length > 2 && words.at(-1) === 'version') words.pop();
  // The Bridge is not Bridge, but nobody means another game by "Legend of Zelda".
  return words[0] === 'the' && words.length > 2 ? words.slice(1) : words;
}

function keyOf(words: string[]): string {
  return words.reduce((key, word, position) => {
    const plain = (position > 0 && word !== 'x' && DIGITS_OF.get(word)) || word;
    // I-II is not XII.
    return /^\d/.test(plain) && /\d$/.test(key) ? `${key}.${plain}` : key + plain;
  }, '');
}

/**
 * Ignores case, accents, punctuation, "&" for "and" and the kind of numeral, but not the signs that tell games apart,
 * as in N+ and N++. X stays a letter, since Mega Man X is not Mega Man 10.
 */
export function titleKey(title: string): string {
  return keyOf(keyWords(title)) || title;
}

/** The keys under which this game may be stored: its own, or for a title with X or 10, the one with 10 and the one with X. */
export function possibleKeys(title: string): string[] {
  const words = keyWords(title);
  const isTen = (word: string, position: number): boolean => position > 0 && (word === 'x' || word === '10');
  const own = keyOf(words) || title;
  if (!words.some(isTen)) return [own];
  const withTenAs = (ten: string): string => keyOf(words.map((word, position) => (isTen(word, position) ? ten : word)));
  return [...new Set([withTenAs('10'), withTenAs('x'), own])];
}

/** The words that may be a letter or a numeral, as in Mega Man V, which is not Mega Man 5. */
export function loneLetters(title: string): string {
  return keyWords(title)
    .filter(word => /^[iv]$/.test(word))
    .join('');
}

export function allPlatforms(...lists: PlatformId[][]): PlatformId[] {
  return PLATFORM_IDS.filter(platform => lists.some(list => list.includes(platform)));
}
