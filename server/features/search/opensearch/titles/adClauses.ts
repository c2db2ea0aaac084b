import { amongAny, anyOf } from '#server/features/search/opensearch/clauses';
import { CLOSENESS, closenessForAds } from '#server/features/search/typed/closeness';
import { neededOn } from '#server/features/search/typed/fitting';
import type { Clause } from '#server/infra/opensearch/FollowedIndex';
import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';
import type { FoundTitles } from './understandRemotely';

const LEAST_CLOSE = CLOSENESS.begunWords;

/** By closeness, the ads whose game, edition and platform have the typed words between them. */
export function adClauses(found: FoundTitles): (Clause | null)[] {
  const ways = Object.values(CLOSENESS).map((): Clause[] => []);
  const platformsByNeed = new Map<number, PlatformId[]>();
  for (const platform of PLATFORM_IDS) addTo(platformsByNeed, neededOn(platform, found.reading), platform);

  for (const [needed, platformId] of platformsByNeed) {
    const onPlatforms = platformsByNeed.size > 1 ? [{ terms: { platformId } }] : [];
    for (const [closeness, filters] of waysToHave(needed, found))
      ways[closeness].push({ bool: { filter: [...onPlatforms, ...filters] } });
  }
  return ways.map(clauses => (clauses.length > 0 ? anyOf(clauses) : null));
}

function* waysToHave(needed: number, { games, editions }: FoundTitles): Generator<[closeness: number, Clause[]]> {
  if (needed === 0) return yield [LEAST_CLOSE, []];

  const byCloseness = new Map<number, number[]>();
  const byWordsLeft = new Map<number, number[]>();
  for (const { id, mask, closeness } of games) {
    const left = needed & ~mask;
    if (left === 0) addTo(byCloseness, closenessForAds(closeness), id);
    else addTo(byWordsLeft, left, id);
  }
  for (const [closeness, ids] of byCloseness) yield [closeness, [amongAny('gameId', ids)]];

  const masks = [...new Set(editions.values())];
  const masksWith = (words: number): number[] => masks.filter(mask => (words & ~mask) === 0);
  const withEdition = (some: number[]): Clause =>
    amongAny(
      'edition',
      [...editions].filter(([, mask]) => some.includes(mask)).map(([name]) => name),
    );
  const enough = masksWith(needed);
  if (enough.length > 0) yield [LEAST_CLOSE, [withEdition(enough)]];

  // Games that the same editions complete share a clause, which keeps the clauses few.
  const byHelpers = new Map<string, number[][]>();
  for (const [left, ids] of byWordsLeft) {
    const helpers = masksWith(left).filter(mask => !enough.includes(mask));
    if (helpers.length > 0) addTo(byHelpers, helpers.join(), ids);
  }
  for (const [helpers, ids] of byHelpers)
    yield [LEAST_CLOSE, [amongAny('gameId', ids.flat()), withEdition(helpers.split(',').map(Number))]];
}

function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!groups.get(key)?.push(value)) groups.set(key, [value]);
}
