import { amongAny, anyOf } from '#server/features/search/opensearch/clauses';
import { countBits } from '#server/features/search/typed/closeness';
import type { Meaning } from '#server/features/search/typed/reading';
import type { Clause } from '#server/infra/opensearch/FollowedIndex';
import { asKeyword } from './gamesIndex';

/**
 * Finds every name that has all the words of one of `wants`, and at least one word. It may find a few more, since it
 * ignores the order of terms, and that keeps a text of any length far below OpenSearch's limit on clauses.
 */
export function wordsQuery(field: string, meanings: Meaning[], wants: number[]): Clause {
  const required = wants.reduce((common, wanted) => common & wanted);
  const further = Math.min(...wants.map(wanted => countBits(wanted & ~required)));
  if (required === 0 && further <= 1) return anyMeaning(field, meanings);

  const eachWordOf = (words: number): Clause[] => {
    const queries: Clause[] = [];
    for (let rest = words; rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      queries.push(
        anyMeaning(
          field,
          meanings.filter(meaning => meaning.words & bit),
        ),
      );
    }
    return queries;
  };
  const optional = further > 0 ? wants.reduce((all, wanted) => all | wanted) & ~required : 0;
  return { bool: { filter: eachWordOf(required), should: eachWordOf(optional), minimum_should_match: further } };
}

function anyMeaning(field: string, meanings: Meaning[]): Clause {
  const among = (terms: string[]): Clause => amongAny(field, [...new Set(terms.map(asKeyword))]);
  const lastTerms = (some: Meaning[]): Clause[] => {
    const last = (isBegun: boolean): string[] =>
      some.filter(meaning => meaning.isBegun === isBegun).map(({ terms }) => terms[terms.length - 1]);
    return [among(last(false)), ...[...new Set(last(true))].map(start => ({ prefix: { [field]: start } }))];
  };
  const should = lastTerms(meanings.filter(({ terms }) => terms.length === 1));
  const runs = meanings.filter(({ terms }) => terms.length > 1);
  if (runs.length > 0)
    should.push({
      bool: { filter: among(runs.map(({ terms }) => terms[0])), should: lastTerms(runs), minimum_should_match: 1 },
    });
  return anyOf(should);
}
