import { PLATFORM_IDS, type PlatformId } from '../../../src/utils/rules/platforms';
import { fold } from '../../infra/text/words';

/** A game as an import brings it. What is missing or empty leaves the stored value alone. */
export interface GameRecord {
  title: string;
  releaseYear: number | null;
  platforms: PlatformId[];
  igdbId?: number;
  otherNames?: string[];
  popularity?: number;
  coverUrl?: string;
  screenshotUrls?: string[];
  videoUrls?: string[];
  description?: string;
}

/** Ignores case, accents and punctuation, but not the signs that tell games apart, as in N+ and N++. */
export function titleKey(title: string): string {
  return fold(title).replace(/[\s'"“”:;,.!?–—−-]+/g, '') || title;
}

export function allPlatforms(...lists: PlatformId[][]): PlatformId[] {
  return PLATFORM_IDS.filter(platform => lists.some(list => list.includes(platform)));
}
