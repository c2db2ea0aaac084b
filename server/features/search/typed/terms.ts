// What an index holds for a name. This folder knows no index, so any can be put behind it.
import { DIGITS_OF } from '#server/infra/text/numerals';
import { fold, wordsOf } from '#server/infra/text/words';

/** Each term, with a bit for each of the name's words that it stands for. */
export type Terms = Map<string, number>;

export const ARTICLES = new Set(['the', 'a', 'an']);
const SMALL_WORDS = new Set([...ARTICLES, 'of', 'and', 'part']);
/** A title's words have the lower bits, and all other names share the rest. */
const TITLE_BITS = 20;
const ALL_BITS = 30;
const MAX_INITIALS = 7;

// A term that is no word has a mark in front, so that nothing typed is its start.
export const nameTerm = (words: string[]): string => `=${sameName(words)}`;
export const partInitialsTerm = (letters: string): string => `^${letters}`;
export const initialsTerm = (letters: string): string => `~${letters}`;
export const yearTerm = (year: number | string): string => `@${year}`;
export const versionTerm = (series: string, letters: string): string => `$${series} ${letters}`;
export const UNNUMBERED = '#';

export function isWordTerm(term: string): boolean {
  return !'=^~@#$'.includes(term[0]);
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Words, with numbers apart from letters: "fifa23" and "FIFA 23" give the same. */
export function tokensOf(text: string): string[] {
  return wordsOf(text).flatMap(word => word.match(/\d+|\D+/g) ?? []);
}

/** The same for names that differ only in spacing, a leading article or the kind of numeral. */
function sameName(words: string[]): string {
  return (
    words
      .slice(words.length > 1 && ARTICLES.has(words[0]) ? 1 : 0)
      .map(word => DIGITS_OF.get(word) ?? word)
      .join(' ')
      // I-II is not XII.
      .replace(/(?<!\d) | (?!\d)/g, '')
  );
}

interface Word {
  text: string;
  bit: number;
  /** Words between two spaces share a chunk; those of the main title, or of one subtitle, share a part. */
  chunk: number;
  part: number;
  isNumeral: boolean;
}

function wordsIn(name: string, firstBit: number, lastBit: number): Word[] {
  const words: Word[] = [];
  let chunk = 0;
  name.split(/:|\s[-–—/]\s|[([]/).forEach((text, part) => {
    for (const piece of text.split(/\s+/)) {
      chunk++;
      for (const token of tokensOf(piece.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))) {
        const isNumeral = words.length > 0 && (isNumber(token) || DIGITS_OF.has(token));
        words.push({ text: token, bit: 1 << Math.min(firstBit + words.length, lastBit), chunk, part, isNumeral });
      }
    }
  });
  return words;
}

export function bitsOf(words: { bit: number }[]): number {
  return words.reduce((bits, word) => bits | word.bit, 0);
}

const lettersOf = (words: Word[]): string => words.map(word => word.text[0]).join('');

/** Runs of words other than numerals, which end wherever `belongTogether` says no. */
function runsOf(words: Word[], belongTogether: (a: Word, b: Word) => boolean): Word[][] {
  const runs: Word[][] = [];
  words.forEach((word, position) => {
    if (isNumber(word.text)) return;
    const before = words[position - 1];
    if (before && !isNumber(before.text) && belongTogether(before, word)) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs.filter(run => run.length > 1);
}

function addName(terms: Terms, name: string, words: Word[]): void {
  const add = (term: string, bits: number): unknown => terms.set(term, (terms.get(term) ?? 0) | bits);
  add(nameTerm(tokensOf(name)), bitsOf(words));
  for (const word of words) add(word.text, word.bit);
  // Spider-Man, F.E.A.R. and LittleBigPlanet as one word each.
  for (const run of runsOf(words, (a, b) => a.chunk === b.chunk)) add(run.map(word => word.text).join(''), bitsOf(run));
  // The "aventure" of "L'Aventure".
  for (const [, start, rest] of fold(name).matchAll(/(\p{L}+)'(\p{L}{3,})/gu)) add(rest, terms.get(start + rest) ?? 0);

  // The P of "p5".
  words.forEach((word, position) => words[position + 1]?.isNumeral && add(initialsTerm(word.text[0]), word.bit));

  const areLetters = (a: Word, b: Word): boolean => !a.isNumeral && !b.isNumeral;
  for (const run of runsOf(words, (a, b) => a.part === b.part && areLetters(a, b))) {
    const ways = [run, ARTICLES.has(run[0].text) ? run.slice(1) : [], run.filter(word => !SMALL_WORDS.has(word.text))];
    for (const way of ways) if (way.length > 1) add(partInitialsTerm(lettersOf(way)), bitsOf(run));
  }
  for (const run of runsOf(words, areLetters)) {
    for (let start = 0; start < run.length; start++) {
      for (let end = start + 2; end <= Math.min(run.length, start + MAX_INITIALS); end++) {
        const some = run.slice(start, end);
        add(initialsTerm(lettersOf(some)), bitsOf(some));
      }
    }
  }
}

/** One of a pair of versions goes by two letters: the SW of Pokémon Sword, or the BD of Pokémon Brilliant Diamond. */
function addVersion(terms: Terms, [series, ...rest]: Word[]): void {
  const own = rest.filter(word => word.text !== 'version');
  if (own.length === 0 || own.length > 2 || own.some(word => word.isNumeral)) return;
  terms.set(versionTerm(series.text, own.length === 1 ? own[0].text.slice(0, 2) : lettersOf(own)), bitsOf(rest));
}

export interface Named {
  title: string;
  otherNames: string[];
  releaseYear: number | null;
}

/** Which of a title's words are which, as bits. */
export interface Shape {
  /** All but the small words. */
  telling: number;
  numerals: number;
  subtitle: number;
}

export function describeGame({ title, otherNames, releaseYear }: Named): {
  terms: Terms;
  shape: Shape;
  series: string;
} {
  const terms: Terms = new Map();
  const words = wordsIn(title, 0, TITLE_BITS - 1);
  addName(terms, title, words);
  for (const name of otherNames) addName(terms, name, wordsIn(name, TITLE_BITS, ALL_BITS - 1));
  addVersion(terms, words);
  const numerals = bitsOf(words.filter(word => word.isNumeral));
  if (numerals === 0) terms.set(UNNUMBERED, 0);
  // FIFA 23 came out in 2022, and is not "fifa 2022".
  if (releaseYear && !words.some(word => /^(\d\d|\d{4})$/.test(word.text))) terms.set(yearTerm(releaseYear), 0);

  const telling = words.filter(word => !SMALL_WORDS.has(word.text));
  const subtitle = telling.filter(word => word.part > 0 && word.part === words.at(-1)?.part);
  const series = telling.slice(0, 2).filter(word => word.part === 0 && !word.isNumeral);
  return {
    terms,
    series: series.map(word => word.text).join(''),
    shape: { telling: bitsOf(telling) || bitsOf(words), numerals, subtitle: bitsOf(subtitle) },
  };
}

/** An edition is found by its words alone. */
export function editionTerms(name: string): Terms {
  const terms: Terms = new Map();
  addName(terms, name, wordsIn(name, 0, ALL_BITS - 1));
  return new Map([...terms].filter(([term]) => isWordTerm(term)));
}

/** The terms of the catalogue's names. */
export interface Vocabulary {
  has: (term: string) => boolean;
  hasStart: (letters: string) => boolean;
}
