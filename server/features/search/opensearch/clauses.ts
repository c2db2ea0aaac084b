import type { Clause } from '#server/infra/opensearch/FollowedIndex';

/** OpenSearch's limit for one `terms` query. */
const MOST_TERMS = 65_536;

export function anyOf(clauses: Clause[]): Clause {
  return { bool: { should: clauses, minimum_should_match: 1 } };
}

/** Like a `terms` query, for any number of values. */
export function amongAny(field: string, values: (string | number)[]): Clause {
  if (values.length <= MOST_TERMS) return { terms: { [field]: values } };
  const should = [amongAny(field, values.slice(0, MOST_TERMS)), amongAny(field, values.slice(MOST_TERMS))];
  return anyOf(should);
}
