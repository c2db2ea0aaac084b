import { DIGITS_OF } from '#server/infra/text/numerals';
import { fold } from '#server/infra/text/words';
import type { AgeRating } from '#src/utils/rules/game/ageRatings';
import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';
import type { Language } from '#src/utils/text/catalogues';

export type LocalTitles = Partial<Record<Language, string>>;
export type Texts = Partial<Record<Language, { text: string; articleUrl?: string }>>;
/** For each platform, the addresses at which its picture may be, the likeliest first. */
export type PictureMap = Partial<Record<PlatformId | 'any', string[]>>;

/** A game as an import brings it. What is missing or empty leaves the stored value alone. */
export interface GameRecord {
  title: string;
  releaseYear: number | null;
  platforms: PlatformId[];
  /** The year is the game's first anywhere, as IGDB's always is. A list gives the year on the row's platform. */
  isFirstYear?: boolean;
  igdbId?: number;
  /** Only a record of an open source has them. */
  sourceIds?: string[];
  /** Its title may be a translation of one that we have, so it can fill in a game and makes none. */
  onlyIfKnown?: boolean;
  otherNames?: string[];
  localTitles?: LocalTitles;
  texts?: Texts;
  covers?: PictureMap;
  shots?: PictureMap;
  ageRatings?: AgeRating[];
  popularity?: number;
  coverUrl?: string;
  screenshotUrls?: string[];
  videoUrls?: string[];
  description?: string;
}

/** The most screenshots, and the most videos, that a game has. */
export const MAX_URLS = 50;

const PUNCTUATION = /[\s"“”:;,.!?()[\]/•·★☆°*~–—−-]+/;

function keyWords(title: string): string[] {
  const words = fold(title)
    // Apostrophes, the dots of "R.I.P." and the comma of "40,000" part no words.
    .replace(/'|(?<=\b[a-z])\.(?=[a-z]\b)|(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/&| \+ /g, ' and ')
    .replace(/\b(?:goty|game of the year)(?: edition)?\b/, 'goty')
    .split(PUNCTUATION)
    .filter(Boolean);
  // Pokémon Red Version is Pokémon Red.
  if (words.length > 2 && words.at(-1) === 'version') words.pop();
  // The Bridge is not Bridge, but nobody means another game by "Legend of Zelda".
  return words[0] === 'the' && words.length > 2 ? words.slice(1) : words;
}

function keyOf(words: string[]): string {
  const joined = words.reduce((key, word, position) => {
    const plain = (position > 0 && word !== 'x' && DIGITS_OF.get(word)) || word;
    // I-II is not XII.
    return /^\d/.test(plain) && /\d$/.test(key) ? `${key}.${plain}` : key + plain;
  }, '');
  // A long Japanese vowel is written ō, ou or oo. This also makes Colours and Colors one word.
  return joined.replace(/(o)[ou]+|(u)u+/g, '$1$2');
}

/**
 * Ignores case, accents, punctuation, "&" for "and", long vowels and the kind of numeral, but not the signs that tell games apart,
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

/** Mega Man IV is not Mega Man 4. */
export function romanNumerals(title: string): string {
  return keyWords(title)
    .filter((word, position) => position > 0 && DIGITS_OF.has(word))
    .join('');
}

/** A reboot takes a series' bare name. A subtitle or a number names one of its games. */
export function isInstalment(title: string): boolean {
  return (
    /\S: \S/.test(title) ||
    keyWords(title)
      .slice(1)
      .some(word => /^\d+$/.test(word) || DIGITS_OF.has(word))
  );
}

const BRAND =
  /^(?:james bond(?= 007)|(?:walt )?disney(?:'s)?(?:[\W]+pixar)?|nickelodeon|dreamworks|ea sports|(?:marvel|tom clancy|sid meier|peter jackson|clive barker)'s)\W+(?=\w)/;
const AFTERWORD =
  /(?<=\w)\W+(?:(?:the|a) (?:video ?|official )?game|a telltale games series|for dreamcast|game of the movie)$/;

/** The key without the words that a box has and a list often leaves out, as in "Tom Clancy's Splinter Cell". */
export function bareKey(title: string): string {
  return titleKey(fold(title).replace(BRAND, '').replace(AFTERWORD, ''));
}

export function allPlatforms(...lists: PlatformId[][]): PlatformId[] {
  return PLATFORM_IDS.filter(platform => lists.some(list => list.includes(platform)));
}
