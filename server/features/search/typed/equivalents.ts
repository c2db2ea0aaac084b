import { DIGITS_OF, ROMAN_OF } from '#server/infra/text/numerals';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

/** Short forms that no rule gives. */
const NICKNAMES = [
  ['bf', 'battlefield'],
  ['bros', 'brothers'],
  ['cp', 'cyberpunk'],
  ['dr', 'doctor'],
  ['dx', 'deluxe'],
  ['jr', 'junior'],
  ['mc', 'minecraft'],
  ['mr', 'mister'],
  ['pkmn', 'pokemon'],
  ['pt', 'part'],
  ['vol', 'volume'],
  ['vs', 'versus'],
];

const SAME = new Map<string, string[]>();
const numbers = ['0', ...DIGITS_OF.values()].map(digits => [
  digits,
  ROMAN_OF.get(digits),
  NUMBER_WORDS[Number(digits)],
]);
for (const group of [...numbers, ...NICKNAMES]) {
  const words = group.filter(word => word !== undefined);
  for (const word of words)
    SAME.set(
      word,
      words.filter(other => other !== word),
    );
}

/** Other ways to write a word: 5, V and five, or a season as 23 and 2023. */
export function equivalentsOf(word: string): string[] {
  const season = /^\d\d$/.test(word) ? `${word > '70' ? 19 : 20}${word}` : /^(?:19|20)(\d\d)$/.exec(word)?.[1];
  return [...(SAME.get(word) ?? []), ...(season ? [season] : [])];
}
