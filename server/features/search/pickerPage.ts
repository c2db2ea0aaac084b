import { splitPage } from '#server/infra/db/paging';
import { type Shortlist, START } from '#server/infra/db/Shortlist';
import { type PlatformId, PLATFORMS_BY_DEMAND } from '#src/utils/rules/game/platforms';
import type { GamePage } from '#src/utils/rules/search/searchViews';
import { onlyPlatformOf, type Reading } from './typed/reading';
import type { Understood } from './typed/understand';

export type GamesAsIds = Omit<GamePage, 'items'> & { items: number[] };

/** A game is on the platform chosen, and on one that was typed unless its `mask` shows that word to be in its title. */
export function suitsPicker(platforms: PlatformId[], mask: number, reading: Reading, chosen?: PlatformId): boolean {
  const { needed, platforms: named } = reading;
  const own = platforms.filter(each => each === (chosen ?? each));
  return named.length === 0 || (mask & needed) === needed ? own.length > 0 : own.some(each => named.includes(each));
}

/** The ids of a page. `platformsFound` gives those of the games that fit the words, and is null if none does. */
export function pickerPage(
  best: Shortlist,
  { reading, corrected }: Omit<Understood<unknown>, 'found'>,
  platformsFound: (() => PlatformId[]) | null,
): GamesAsIds {
  const { items, nextCursor } = splitPage(best.entries, entry => entry);
  const others = items.length === 0 && best.after === START && platformsFound ? new Set(platformsFound()) : undefined;
  return {
    items: items.map(({ id }) => id),
    nextCursor,
    corrected,
    platformId: onlyPlatformOf(reading),
    elsewhere: others && { q: reading.titleText, platforms: PLATFORMS_BY_DEMAND.filter(each => others.has(each)) },
  };
}
