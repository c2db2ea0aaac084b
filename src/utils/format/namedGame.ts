import { consoleCalled, platformsCalled } from '#src/utils/rules/game/platformNames';
import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface NamedGame {
  title: string;
  platformId?: PlatformId;
}

/** As in "Super Nintendo Entertainment System". */
const LONGEST_PLATFORM_NAME = 4;

/** Many a box has one of these at the end of its title. */
const ENDS_TITLES = /^(?:3?DS|Wii(?: U)?|Nintendo 3DS)$/;

/** A search read as a title, and a platform if its last words name one. `known` are the titles that it found. */
export function namedGame(text: string, chosen?: PlatformId, known: string[] = []): NamedGame {
  const words = text.trim().split(/\s+/);
  // A title that is known from another platform keeps the catalogue's spelling.
  const asKnown = (title: string): string | undefined => known.find(each => each.toLowerCase() === title.toLowerCase());
  const whole = asKnown(words.join(' '));
  for (let cut = Math.max(1, words.length - LONGEST_PLATFORM_NAME); cut < words.length; cut++) {
    const ending = words.slice(cut).join(' ');
    if (!platformsCalled(ending)) continue;
    const rest = words
      .slice(0, cut)
      .join(' ')
      .replace(/ (?:for|on|für)$/i, '');
    const title = whole ?? (ENDS_TITLES.test(ending) && !asKnown(rest) ? words.join(' ') : (asKnown(rest) ?? rest));
    return { title, platformId: consoleCalled(ending) ?? chosen };
  }
  return { title: whole ?? text.trim(), platformId: chosen };
}
