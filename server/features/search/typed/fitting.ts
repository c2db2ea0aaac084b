import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Reading } from './reading';

/** Puts a game that lacks the platform named behind those that have it, among equally close ones. */
const ON_OTHER_PLATFORM = 1_000;

/** The sets of typed words of which a game must have one: all those about the title, or all that an edition leaves. */
export function wantsOf({ aboutTitle }: Reading, editionMasks: number[]): number[] {
  return [0, ...editionMasks].map(mask => aboutTitle & ~mask);
}

export function hasAnyOf(mask: number, wants: number[]): boolean {
  for (const wanted of wants) if ((mask & wanted) === wanted) return true;
  return false;
}

/** The words that an ad's game and edition must have between them. */
export function neededOn(
  platform: PlatformId,
  { platforms, aboutTitle, needed }: Pick<Reading, 'platforms' | 'aboutTitle' | 'needed'>,
): number {
  return platforms.includes(platform) ? aboutTitle : needed;
}

/** Keeps the game that was most likely meant. A tie goes to the older entry, in whatever order they are offered. */
export class Likeliest {
  id = 0;
  private rank = Infinity;

  constructor(private readonly reading: Reading) {}

  offer(id: number, ownRank: number, platforms: PlatformId[]): void {
    const named = this.reading.platforms;
    const isElsewhere = named.length > 0 && !platforms.some(own => named.includes(own));
    const rank = ownRank + (isElsewhere ? ON_OTHER_PLATFORM : 0);
    if (rank > this.rank || (rank === this.rank && id > this.id)) return;
    this.id = id;
    this.rank = rank;
  }
}
