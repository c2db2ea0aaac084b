import { closenessOf, rankOf } from '#server/features/search/typed/closeness';
import { hasAnyOf } from '#server/features/search/typed/fitting';
import type { Reading } from '#server/features/search/typed/reading';
import { splitList } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { PackedGame } from './gamesIndex';
import { matchNames } from './matchNames';

/** A game that fits a reading, whoever is searching. */
export interface Candidate {
  id: number;
  /** The bits of the typed words that it has. */
  mask: number;
  closeness: number;
  /** Without its series, which other games can change. */
  rank: number;
  standing: number;
  platforms: PlatformId[];
  isProvisional: boolean;
}

export function candidatesAmong(games: PackedGame[], reading: Reading, wants: number[]): Candidate[] {
  const { ids, masks, costs, covered } = matchNames(
    games.map(game => game.terms),
    reading.meanings,
  );
  const titleAt = (position: number): string => games[position].title;
  const platformLists = new Map<string, PlatformId[]>();
  return ids
    .filter(position => hasAnyOf(masks[position], wants))
    .map(position => {
      const { id, shape, standing, isProvisional, platforms: listed } = games[position];
      const { telling, numerals, subtitle } = shape;
      const fit = { telling, numerals, subtitle, cost: costs[position], covered: covered[position] };
      const closeness = closenessOf(fit, reading.titleText, position, titleAt);
      const platforms = platformLists.get(listed) ?? splitList<PlatformId>(listed);
      platformLists.set(listed, platforms);
      const rank = rankOf(fit, closeness, standing);
      return { id, mask: masks[position], closeness, rank, standing, platforms, isProvisional };
    });
}
