import { type Cursor, PAGE_SIZE } from '../../../src/utils/rules/paging';
import { PLATFORM_IDS } from '../../../src/utils/rules/platforms';
import { adQuery } from '../../../src/utils/rules/searchInput';
import { DISTANCES_KM } from '../../../src/utils/rules/searchTerms';
import type { Miss, WayOn } from '../../../src/utils/rules/searchViews';
import { type AdIndex, PLATFORM_SHIFT } from './AdIndex';
import type { AdSearch } from './AdSearch';
import { textCriteria, understandForAds } from './adText';
import { findAds } from './findAds';
import type { GameIndex } from './GameIndex';
import type { FoundGames } from './GameRanks';
import { onlyPlatformOf } from './typed/reading';
import type { Understood } from './typed/understand';

const OTHER_PLATFORMS = 3;
const UNFILTERED = adQuery.parse({ sort: 'newest' });

export interface AdResults {
  found: Cursor[];
  corrected?: string;
  miss?: Miss;
}

interface Index {
  ads: AdIndex;
  games: GameIndex;
}

/** One text, understood once, to run with any filters until the next one is prepared. */
interface TextSearch extends Partial<Understood<FoundGames>> {
  run: (query: AdSearch) => Cursor[];
}

function prepare({ ads, games }: Index, q: string, now: number): TextSearch {
  if (q.trim() === '') return { run: query => findAds(ads, query, null, now) };
  const understood = understandForAds(ads, games, q);
  const text = understood.found && textCriteria(ads, games, understood.found);
  return { ...understood, run: query => (text ? findAds(ads, query, text, now) : []) };
}

export function searchAds(index: Index, query: AdSearch, now: number): AdResults {
  const search = prepare(index, query.q, now);
  const found = search.run(query);
  const isMiss = found.length === 0 && !query.cursor;
  return {
    found,
    corrected: search.corrected,
    miss: isMiss ? explainMiss(index, { ...query, q: search.corrected ?? query.q }, search, now) : undefined,
  };
}

function counted(found: Cursor[]): Pick<WayOn, 'count' | 'more'> {
  return { count: Math.min(found.length, PAGE_SIZE), more: found.length > PAGE_SIZE };
}

function explainMiss(index: Index, asked: AdSearch, search: TextSearch, now: number): Miss {
  // Only counts are needed, and this order is the quickest to fill a page in.
  const query: AdSearch = { ...asked, sort: 'newest' };
  const { reading, found } = search;
  if (found === null) return { reason: 'unknown', waysOn: [] };
  const meant =
    found?.reading.aboutTitle && found.ids.length > 0 ? index.games.game(index.games.best(found)) : undefined;
  const about = { game: meant && JSON.parse(meant.json), platformId: reading && onlyPlatformOf(reading) };
  const farther = widerDistance(query, search);

  const namesPlatform = Boolean(reading?.aboutTitle && reading.platforms.length > 0);
  const q = reading && namesPlatform ? reading.titleText : query.q;
  const anyPlatform = namesPlatform ? prepare(index, q, now) : search;
  const everywhere = anyPlatform.run({ ...UNFILTERED, gameId: query.gameId, notSellers: query.notSellers });
  if (everywhere.length === 0) return { ...about, reason: 'unlisted', waysOn: [] };

  const mayChangePlatform = reading?.aboutTitle && (namesPlatform || query.platforms?.length);
  const waysOn = [...(mayChangePlatform ? otherPlatforms(index.ads, { ...query, q }, anyPlatform) : []), ...farther];
  return {
    ...about,
    reason: 'filtered',
    waysOn: waysOn.length > 0 ? waysOn : [{ kind: 'all', q, ...counted(everywhere) }],
  };
}

/** The nearest of the usual distances, or else any, at which there are ads. */
function widerDistance(query: AdSearch, { run }: TextSearch): WayOn[] {
  const { q, maxKm: tried } = query;
  const anywhere = tried === undefined ? [] : run({ ...query, maxKm: undefined });
  if (anywhere.length === 0) return [];
  for (const maxKm of DISTANCES_KM.filter(km => km > (tried ?? 0))) {
    const found = run({ ...query, maxKm });
    if (found.length > 0) return [{ kind: 'distance', q, maxKm, ...counted(found) }];
  }
  return [{ kind: 'distance', q, ...counted(anywhere) }];
}

/** The platforms of the best ads that pass the other filters. */
function otherPlatforms(ads: AdIndex, query: AdSearch, { run }: TextSearch): WayOn[] {
  const best = run({ ...query, platforms: undefined });
  const platforms = new Set(best.map(({ id }) => PLATFORM_IDS[ads.columns.traits[id] >> PLATFORM_SHIFT]));
  return [...platforms]
    .slice(0, OTHER_PLATFORMS)
    .map((platformId): WayOn => ({
      kind: 'platform',
      q: query.q,
      platformId,
      ...counted(run({ ...query, platforms: [platformId] })),
    }))
    .sort((a, b) => b.count - a.count);
}
