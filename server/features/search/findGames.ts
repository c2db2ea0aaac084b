import { type PlatformId, PLATFORMS_BY_DEMAND } from '../../../src/utils/rules/platforms';
import type { GameQuery } from '../../../src/utils/rules/searchInput';
import type { GamePage } from '../../../src/utils/rules/searchViews';
import { splitPage } from '../../infra/db/paging';
import type { GameIndex, IndexedGame } from './GameIndex';
import { Shortlist } from './Shortlist';
import { CLOSENESS, untypedRankOf } from './typed/closeness';
import { onlyPlatformOf } from './typed/reading';

type GamesAsJson = Omit<GamePage, 'items'> & { items: string[] };

/** A page of the picker. Of the provisional games it has only the member's own. */
export function findGames(index: GameIndex, { q, platform, cursor }: GameQuery, ownIds: number[]): GamesAsJson {
  const seesProvisional = (id: number): boolean => ownIds.includes(id);
  const { reading, found, corrected } = index.search(q, { seesProvisional });
  const { needed, aboutTitle, platforms: named } = reading;
  const isOn = (game: IndexedGame, isInTitle: boolean): boolean => {
    if (isInTitle || named.length === 0) return !platform || game.platforms.includes(platform);
    return game.platforms.some(own => named.includes(own) && own === (platform ?? own));
  };

  const best = new Shortlist(cursor);
  const isInTitle = (id: number): boolean => found !== null && (found.matches.masks[id] & needed) === needed;
  if (found && aboutTitle !== 0) {
    for (const id of found.ids) if (isOn(index.game(id), isInTitle(id))) best.offer(index.rankOf(found, id), id);
  } else if (found || q.trim() === '') {
    // With no word but a platform's, only a game of that very name stands out.
    index.games.forEach((game, id) => {
      if (!game || (game.isProvisional && !seesProvisional(id))) return;
      const isNamed = found && isInTitle(id) && index.closenessOf(found, id) <= CLOSENESS.sameName;
      const rank = isNamed ? index.rankOf(found, id) : untypedRankOf(game);
      if (rank <= best.bar.key && isOn(game, isInTitle(id))) best.offer(rank, id);
    });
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
