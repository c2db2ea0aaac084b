import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Controls, and the marks that reverse the direction of the text after them.
const INVISIBLE = /(?![\n\t])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

// Anything but spaces, joiners, fillers, marks without a letter, and the blank Braille cell.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{Mn}\u2800]/u;

/** Text that shows nothing is empty. */
export function cleanText(text: string): string {
  const cleaned = text.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** The characters that a reader sees: a family emoji, a flag or a letter with its accents is one. */
export function lengthOf(text: string): number {
  return countGraphemes(text);
}

/** The same without the blanks. */
export function visibleLength(text: string): number {
  return [...splitGraphemes(text)].filter(character => VISIBLE.test(character)).length;
}

/** One character can be a thousand accents, so its code units are bounded too, well above what people write. */
export function fitsIn(text: string, max: number): boolean {
  return text.length <= max || (text.length <= 4 * max + 300 && lengthOf(text) <= max);
}

/** The first characters, none of them cut in half. */
export function beginningOf(text: string, length: number): string {
  return [...splitGraphemes(text)].slice(0, length).join('');
}
