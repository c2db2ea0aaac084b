import { platformsCalled } from '#src/utils/rules/game/platformNames';
import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface NamedGame {
  title: string;
  platformId?: PlatformId;
}

/** As in "Super Nintendo Entertainment System". */
const LONGEST_PLATFORM_NAME = 4;

/** A search read as a title, and a platform if its last words name one. */
export function namedGame(text: string, chosen?: PlatformId): NamedGame {
  const words = text.trim().split(/\s+/);
  for (let cut = Math.max(1, words.length - LONGEST_PLATFORM_NAME); cut < words.length; cut++) {
    const named = platformsCalled(words.slice(cut).join(' '));
    if (named?.length === 1) return { title: words.slice(0, cut).join(' '), platformId: named[0] };
  }
  return { title: text.trim(), platformId: chosen };
}
