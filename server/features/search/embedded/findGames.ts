import { pickerPage, suitsPicker, type GamesAsIds } from '#server/features/search/pickerPage';
import { isSameName } from '#server/features/search/typed/closeness';
import { Shortlist } from '#server/infra/db/Shortlist';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { GameQuery } from '#src/utils/rules/search/searchInput';
import type { GameIndex } from './GameIndex';

/** A page of the picker. Of the provisional games it has only the member's own. */
export function findGames(index: GameIndex, { q, platform, cursor }: GameQuery, ownIds: number[]): GamesAsIds {
  const seesProvisional = (id: number): boolean => ownIds.includes(id);
  const { reading, found, corrected } = index.search(q, { seesProvisional });
  const best = new Shortlist(cursor);
  const consider = (rank: number, id: number): void => {
    if (rank > best.bar.key) return;
    const fits = suitsPicker(index.games[id]?.platforms ?? [], found?.matches.masks[id] ?? 0, reading, platform);
    if (fits && (!index.provisionalIds.has(id) || seesProvisional(id))) best.offer(rank, id);
  };

  const { ranks } = index;
  if (found && reading.aboutTitle !== 0) for (const id of found.ids) consider(ranks.rank(found, id), id);
  else if (found || q.trim() === '') {
    // With no word but a platform's, only a game of that very name stands out.
    for (let id = 1; id < index.games.length; id++)
      consider(found && isSameName(found.matches.costs[id]) ? ranks.rank(found, id) : ranks.untypedRank(id), id);
  }

  const platformsFound = (): PlatformId[] => found?.ids.flatMap(id => index.game(id).platforms) ?? [];
  return pickerPage(best, { reading, corrected }, found?.ids.length ? platformsFound : null);
}
