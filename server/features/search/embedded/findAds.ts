import { areasToTry, FAR_FUTURE, keyRanges, SORT_KEYS } from '#server/features/search/adKeys';
import type { AdSearch } from '#server/features/search/AdSearch';
import { PAGE_PROBE } from '#server/infra/db/paging';
import { Shortlist } from '#server/infra/db/Shortlist';
import type { Cursor } from '#src/utils/rules/core/paging';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { methodBits, type AdIndex } from './AdIndex';
import type { TextCriteria } from './adText';
import { kindsPassing } from './copyKinds';
import { cheapestSource } from './plan';
import { scan, type Criteria } from './scan';
import { sourceOf, unionOf, type Source } from './Source';
import { Tally } from './Tally';

/** The ids and sort keys of one page of ads, and of one more if there is one. */
export function findAds(ads: AdIndex, query: AdSearch, text: TextCriteria | null, now: number): Cursor[] {
  const criteria = criteriaOf(query, text, now);
  if (!text) return findAmong(ads, query, criteria, []);
  if (query.sort || !text.isAboutTitle) return findAmong(ads, query, criteria, [unionOf(text.sources)]);

  // Each closeness is searched in turn, and has a range of keys to itself.
  const found: Cursor[] = [];
  for (const [closeness, source] of text.sources.entries()) {
    const first = closeness * FAR_FUTURE;
    const after =
      query.cursor && query.cursor.key >= first ? { ...query.cursor, key: query.cursor.key - first } : undefined;
    if (source.size === 0 || found.length >= PAGE_PROBE || (after && after.key >= FAR_FUTURE)) continue;
    for (const { key, id } of findAmong(ads, { ...query, cursor: after }, { ...criteria, closeness }, [source]))
      found.push({ key: first + key, id });
  }
  return found.slice(0, PAGE_PROBE);
}

export function countAds(ads: AdIndex, asked: AdSearch, text: TextCriteria | null, now: number): number {
  const query = { ...asked, sort: undefined };
  const [area] = areasToTry(query);
  const tally = new Tally();
  const sources = sourcesOf(ads, query, text ? [unionOf(text.sources)] : []);
  collect(ads, { ...criteriaOf(query, text, now), area }, sources, tally);
  return tally.ids.size;
}

function sourcesOf(ads: AdIndex, query: AdSearch, byText: Source[]): Source[] {
  const filtered = [...byText];
  if (query.gameId) filtered.push(ads.ofGames([query.gameId]));
  if (query.platforms?.length)
    filtered.push(sourceOf([...new Set(query.platforms)].map(platform => ads.byPlatform(platform))));
  return filtered;
}

function collect(ads: AdIndex, criteria: Criteria, filtered: Source[], best: Shortlist): Shortlist {
  const { area } = criteria;
  const near = area && (criteria.sortBy === 'distance' ? ads.grid.spotBySpot(area, best) : ads.grid.cellByCell(area));
  const source = cheapestSource(ads, criteria, near ? [...filtered, near] : filtered);
  for (const list of source.lists()) scan(ads, list, criteria, best);
  return best;
}

function findAmong(ads: AdIndex, query: AdSearch, criteria: Criteria, byText: Source[]): Cursor[] {
  const filtered = sourcesOf(ads, query, byText);
  let found: Cursor[] = [];
  for (const area of areasToTry(query))
    if (found.length < PAGE_PROBE)
      found = collect(ads, { ...criteria, area }, filtered, new Shortlist(query.cursor)).entries;
  return found;
}

function criteriaOf(query: AdSearch, text: TextCriteria | null, now: number): Criteria {
  const { platforms, methods, sort = 'newest' } = query;
  const { lowestPrice, highestPrice, highestAge } = keyRanges(query, now);
  return {
    sortBy: SORT_KEYS[sort],
    gameId: query.gameId,
    notSellers: query.notSellers.length > 0 ? new Set(query.notSellers) : null,
    platforms: platforms?.length ? PLATFORM_IDS.map(platform => platforms.includes(platform)) : null,
    kinds: kindsPassing(query),
    methodBits: methods?.length ? methodBits(methods) : -1,
    lowestPrice,
    highestPrice,
    highestAge,
    text,
    closeness: null,
    area: null,
  };
}
