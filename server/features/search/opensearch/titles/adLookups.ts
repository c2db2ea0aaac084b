// What understanding a text needs to know of the active ads.
import { amongAny } from '#server/features/search/opensearch/clauses';
import type { Reading } from '#server/features/search/typed/reading';
import { editionTerms } from '#server/features/search/typed/terms';
import type { Ask } from './ask';
import { matchNames } from './matchNames';
import type { EditionMasks } from './understandRemotely';
import { wordsQuery } from './wordsQuery';

const VALUES_PER_STEP = 1_000;

export async function editionsFor(ask: Ask, { meanings }: Reading): Promise<EditionMasks> {
  const editions: EditionMasks = new Map();
  for await (const names of valuesAmongAds(ask, 'edition', wordsQuery('editionTerms', meanings, [0]))) {
    const { ids, masks } = matchNames(names.map(editionTerms), meanings);
    for (const position of ids) editions.set(names[position], masks[position]);
  }
  return editions;
}

export async function gamesWithAds(ask: Ask, among: number[]): Promise<number[]> {
  const ids: number[] = [];
  for await (const some of valuesAmongAds(ask, 'gameId', amongAny('gameId', among))) ids.push(...some.map(Number));
  return ids;
}

/** Each distinct value once, however many there are. */
async function* valuesAmongAds(ask: Ask, field: string, filter: object): AsyncGenerator<string[]> {
  type Key = { value: string };
  for (let after: Key | undefined; ;) {
    const composite: object = { size: VALUES_PER_STEP, sources: [{ value: { terms: { field } } }], after };
    const { aggregations } = await ask<{ values: { buckets: { key: Key }[]; after_key?: Key } }>('ads', {
      size: 0,
      query: { bool: { filter } },
      aggs: { values: { composite } },
    });
    const { buckets, after_key: last } = aggregations.values;
    yield buckets.map(bucket => bucket.key.value);
    if (buckets.length < VALUES_PER_STEP) return;
    after = last;
  }
}
