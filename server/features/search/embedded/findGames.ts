import { type PlatformId, PLATFORMS_BY_DEMAND } from '../../../../src/utils/rules/platforms';
import type { GameQuery } from '../../../../src/utils/rules/searchInput';
import { splitPage } from '../../../infra/db/paging';
import { Shortlist } from '../../../infra/db/Shortlist';
import type { GamesAsJson } from '../engine';
import type { GameIndex } from './GameIndex';
import { isSameName } from '../typed/closeness';
import { onlyPlatformOf } from '../typed/reading';

/** A page of the picker. Of the provisional games it has only the member's own. */
export function findGames(index: GameIndex, { q, platform, cursor }: GameQuery, ownIds: number[]): GamesAsJson {
  const seesProvisional = (id: number): boolean => ownIds.includes(id);
  const { reading, found, corrected } = index.search(q, { seesProvisional });
  const { needed, aboutTitle, platforms: named } = reading;
  const isInTitle = (id: number): boolean => found !== null && (found.matches.masks[id] & needed) === needed;
  const best = new Shortlist(cursor);
  const consider = (rank: number, id: number): void => {
    if (rank > best.bar.key) return;
    const own = index.games[id]?.platforms.filter(each => each === (platform ?? each)) ?? [];
    const fits = named.length === 0 || isInTitle(id) ? own.length > 0 : own.some(each => named.includes(each));
    if (fits && (!index.provisionalIds.has(id) || seesProvisional(id))) best.offer(rank, id);
  };

  const { ranks } = index;
  if (found && aboutTitle !== 0) for (const id of found.ids) consider(ranks.rank(found, id), id);
  else if (found || q.trim() === '') {
    // With no word but a platform's, only a game of that very name stands out.
    for (let id = 1; id < index.games.length; id++)
      consider(found && isSameName(found.matches.costs[id]) ? ranks.rank(found, id) : ranks.untypedRank(id), id);
  }

  const { items, nextCursor } = splitPage(best.entries, entry => entry);
  const isElsewhere = items.length === 0 && !cursor && found && found.ids.length > 0;
  return {
    items: items.map(({ id }) => index.game(id).json),
    nextCursor,
    corrected,
    platformId: onlyPlatformOf(reading),
    elsewhere: isElsewhere ? { q: reading.titleText, platforms: platformsOf(index, found.ids) } : undefined,
  };
}

function platformsOf(index: GameIndex, ids: number[]): PlatformId[] {
  const platforms = new Set(ids.flatMap(id => index.game(id).platforms));
  return PLATFORMS_BY_DEMAND.filter(platform => platforms.has(platform));
}
