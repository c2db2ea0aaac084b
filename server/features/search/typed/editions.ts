import { DIGITS_OF } from '#server/infra/text/numerals';
import { joined, parseQuery, without, type Query, type TypedWord } from './query';
import { isNumber } from './terms';

/** Editions that are known without the word "edition". */
const EDITIONS = new Set(
  `gameoftheyear goty dayone steelbook platinum classics essentials hits greatesthits selects deluxe special limited
  collectors standard`.split(/\s+/),
);
const LONGEST = 4;

/** The runs of words that may name an edition, the likeliest first. None starts the text. */
export function* editionsIn({ words }: Query): Generator<TypedWord[]> {
  const said = words.findLastIndex(word => word.text === 'edition');
  for (let start = 1; start < words.length; start++) {
    for (let end = Math.min(words.length, start + LONGEST); end > start; end--) {
      if (EDITIONS.has(joined(words.slice(start, end)))) yield words.slice(start, end === said ? end + 1 : end);
    }
  }
  // "premium edition", "25th anniversary edition"
  for (let start = said - 1; start >= Math.max(1, said - 3); start--) {
    const { text, piece } = words[start];
    if ((isNumber(text) && words[start + 1].piece !== piece) || DIGITS_OF.has(text)) return;
    yield words.slice(start, said + 1);
  }
}

/** Null if the text names no edition. */
export function withoutEdition(text: string): { text: string; edition: string } | null {
  const query = parseQuery(text);
  const [edition] = editionsIn(query);
  if (!edition) return null;
  return {
    text: without(query, edition),
    edition: without(
      query,
      query.words.filter(word => !edition.includes(word)),
    ),
  };
}
