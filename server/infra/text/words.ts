import { DIGITS_OF, ROMAN_OF } from './numerals';

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const APOSTROPHES = /['’‘`´ʼ]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Lower case, with no accents, trade marks or curly apostrophes. */
export function fold(text: string): string {
  return text
    .replace(/[™®©]/g, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[ßøæœłđðþı]/g, letter => PLAIN_LETTERS[letter]);
}

export function wordsOf(text: string): string[] {
  return fold(text).replace(/'/g, '').replace(/&/g, ' and ').match(WORD) ?? [];
}

/** The same for titles that differ only in spacing, punctuation or kind of numeral. */
export function squash(text: string): string {
  return wordsOf(text)
    .map(word => DIGITS_OF.get(word) ?? word)
    .join('');
}

/** Marks a term that a query word must match whole, not just start. */
export function wholeTerm(word: string): string {
  return `=${word}`;
}

/** Everything that a player might type for one of this title's words. */
export function searchTermsOf(title: string): Set<string> {
  const words = wordsOf(title);
  const terms = new Set(words);
  words.forEach((word, position) => {
    const digits = DIGITS_OF.get(word);
    if (digits && (position > 0 || word !== 'i')) terms.add(digits);
    const roman = ROMAN_OF.get(word);
    if (roman) terms.add(wholeTerm(roman));
    // "megaman", "fifa23"; whole only, or "stars" would find Star Soldier.
    if (position > 0) terms.add(wholeTerm(words[position - 1] + word));
  });
  for (const chunk of fold(title).split(/\s+/)) {
    const parts = chunk.match(WORD) ?? [];
    if (parts.length < 2) continue;
    // "Spider-Man" and "F.E.A.R." as one word, and the "aventure" of "L'Aventure".
    terms.add(parts.join(''));
    for (const part of parts) if (part.length > 2) terms.add(part);
  }
  return terms;
}
