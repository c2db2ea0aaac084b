import type { Meaning } from '#server/features/search/typed/reading';
import type { Terms } from '#server/features/search/typed/terms';
import { WordIndex, type WordMatches } from '#server/features/search/WordIndex';

/** Costs the names that OpenSearch found, as the embedded engine does. Their positions serve as ids. */
export function matchNames(names: Iterable<[term: string, bits: number]>[], meanings: Meaning[]): WordMatches {
  const whole = new Set(meanings.flatMap(meaning => meaning.terms));
  const starts = [...new Set(meanings.filter(meaning => meaning.isBegun).flatMap(({ terms }) => terms.slice(-1)))];
  const index = new WordIndex();
  names.forEach((terms, position) => {
    const relevant: Terms = new Map();
    for (const [term, bits] of terms)
      if (whole.has(term) || starts.some(start => term.startsWith(start))) relevant.set(term, bits);
    index.change(position, undefined, relevant);
  });
  return index.match(meanings);
}
