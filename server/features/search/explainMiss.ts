import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { adQuery } from '#src/utils/rules/search/searchInput';
import { DISTANCES_KM } from '#src/utils/rules/search/searchTerms';
import type { Miss, WayOn } from '#src/utils/rules/search/searchViews';
import type { AdSearch } from './AdSearch';
import type { FoundAd, SearchEngine, TextSearch } from './engine';
import { onlyPlatformOf } from './typed/reading';

const OTHER_PLATFORMS = 3;
const UNFILTERED = adQuery.parse({ sort: 'newest' });

function counted(found: FoundAd[]): Pick<WayOn, 'count' | 'more'> {
  return { count: Math.min(found.length, PAGE_SIZE), more: found.length > PAGE_SIZE };
}

/** Says why a search found nothing, by running the nearest other searches. */
export async function explainMiss(
  engine: SearchEngine,
  asked: AdSearch,
  search: TextSearch,
  now: number,
): Promise<Omit<Miss, 'game'> & { gameId?: number }> {
  // Only counts are needed, and this order is the quickest to fill a page in.
  const query: AdSearch = { ...asked, sort: 'newest' };
  const { reading, isUnknown } = await search.meaning();
  if (isUnknown) return { reason: 'unknown', waysOn: [] };

  const namesPlatform = Boolean(reading?.aboutTitle && reading.platforms.length > 0);
  const q = reading && namesPlatform ? reading.titleText : query.q;
  const anyPlatform = namesPlatform ? engine.adsAbout(q, now) : search;
  const [gameId, farther, everywhere] = await Promise.all([
    search.likeliestGame(),
    widerDistance(query, search),
    anyPlatform.run({ ...UNFILTERED, gameId: query.gameId, notSellers: query.notSellers }),
  ]);
  const about = { gameId, platformId: reading && onlyPlatformOf(reading) };
  if (everywhere.length === 0) return { ...about, reason: 'unlisted', waysOn: [] };

  const mayChangePlatform = reading?.aboutTitle && (namesPlatform || query.platforms?.length);
  const waysOn = [...(mayChangePlatform ? await otherPlatforms({ ...query, q }, anyPlatform) : []), ...farther];
  return {
    ...about,
    reason: 'filtered',
    waysOn: waysOn.length > 0 ? waysOn : [{ kind: 'all', q, ...counted(everywhere) }],
  };
}

/** The nearest of the usual distances, or else any, at which there are ads. */
async function widerDistance(query: AdSearch, { run }: TextSearch): Promise<WayOn[]> {
  const { q, maxKm: tried } = query;
  const anywhere = tried === undefined ? [] : await run({ ...query, maxKm: undefined });
  if (anywhere.length === 0) return [];
  for (const maxKm of DISTANCES_KM.filter(km => km > (tried ?? 0))) {
    const found = await run({ ...query, maxKm });
    if (found.length > 0) return [{ kind: 'distance', q, maxKm, ...counted(found) }];
  }
  return [{ kind: 'distance', q, ...counted(anywhere) }];
}

/** The platforms of the best ads that pass the other filters. */
async function otherPlatforms(query: AdSearch, { run }: TextSearch): Promise<WayOn[]> {
  const best = await run({ ...query, platforms: undefined });
  const platforms = [...new Set(best.map(ad => ad.platformId))].slice(0, OTHER_PLATFORMS);
  const waysOn = await Promise.all(
    platforms.map(async (platformId): Promise<WayOn> => {
      const found = await run({ ...query, platforms: [platformId] });
      return { kind: 'platform', q: query.q, platformId, ...counted(found) };
    }),
  );
  return waysOn.sort((a, b) => b.count - a.count);
}
