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
