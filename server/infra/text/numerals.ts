const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** From "1" to "29", which is as far as titles count. */
export const ROMAN_OF = new Map(
  Array.from({ length: 29 }, (_, index) => [
    String(index + 1),
    'x'.repeat(Math.floor((index + 1) / 10)) + ROMAN_UNITS[(index + 1) % 10],
  ]),
);
export const DIGITS_OF = new Map([...ROMAN_OF].map(([digits, roman]) => [roman, digits]));
