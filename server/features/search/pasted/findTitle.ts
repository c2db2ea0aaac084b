import { isOnPlatform } from '#server/features/catalogue/games';
import { keysOfNames } from '#server/features/catalogue/gamesNamed';
import { titleKey } from '#server/features/catalogue/record';
import { withoutEdition } from '#server/features/search/typed/editions';
import { isNumber, tokensOf } from '#server/features/search/typed/terms';
import { splitLines, type Row } from '#server/infra/db/schema';
import { DIGITS_OF } from '#server/infra/text/numerals';
import { wordsOf } from '#server/infra/text/words';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { tokensIn } from '#src/utils/rules/list/lineTokens';
import type { CopyReading } from '#src/utils/rules/list/listLine';

// Which game a pasted line means, and whether that is sure.

export type GameRow = Row<'games'>;

export interface Finding {
  reading: CopyReading;
  /** The likeliest first. */
  games: GameRow[];
  isSure: boolean;
  edition?: string;
}

/** Searches as the picker does, and gives the games with the text that was read in place of a misspelt one. */
export type SearchGames = (text: string, platform?: PlatformId) => Promise<{ games: GameRow[]; corrected?: string }>;

/** Each search costs a millisecond or more, and a line's further readings are ever less likely. */
const MOST_SEARCHES = 3;

function onPlatform(games: GameRow[], { platforms }: CopyReading): GameRow[] {
  return platforms ? games.filter(game => platforms.some(platform => isOnPlatform(game, platform))) : games;
}

/** A reading whose title is one of a game's names, on the platform that it says. */
export function findExactly(readings: CopyReading[], named: Map<string, GameRow[]>): Finding | undefined {
  const findings = readings.map(reading => {
    const key = titleKey(reading.title);
    const all = named.get(key) ?? [];
    const games = onPlatform(all, reading);
    const titled = games.filter(game => game.titleKey === key);
    return { reading, all, games: titled.length > 0 ? titled : games };
  });
  // A longer title that is known on another platform is not a shorter one with a price.
  const longest = findings.find(({ all }) => all.length > 0);
  return longest?.games.length
    ? { reading: longest.reading, games: longest.games, isSure: longest.games.length === 1 }
    : undefined;
}

/** The readings in which the title has nothing that is plainly about the copy. */
export function plainReadings(readings: CopyReading[]): CopyReading[] {
  const isPlain = ({ title }: CopyReading): boolean =>
    !/[([]/.test(title) && tokensIn(title).every(token => token.number);
  const plain = readings.filter(isPlain);
  return plain.length > 0 ? plain : readings.slice(-1);
}

export async function findBySearch(readings: CopyReading[], search: SearchGames): Promise<Finding> {
  const plain = plainReadings(readings).slice(0, MOST_SEARCHES);
  let doubtful: Finding | undefined;
  for (const reading of plain) {
    const { games: found, corrected } = await search(
      reading.title,
      reading.platforms?.length === 1 ? reading.platforms[0] : undefined,
    );
    const games = onPlatform(found, reading);
    if (games.length === 0) continue;
    const edition = corrected && !withoutEdition(corrected) ? withoutEdition(reading.title) : null;
    const [typed, read] = [edition?.text ?? reading.title, corrected ?? reading.title];
    // A correction that leaves words out may have left out what tells the game.
    const isWhole = wordsOf(read).join('').length >= 0.8 * wordsOf(typed).join('').length;
    const finding = {
      reading,
      games,
      edition: edition?.edition,
      isSure: !doubtful && isWhole && isPlainSlip(typed, read) && standsOut(read, games),
    };
    if (finding.isSure) return finding;
    doubtful ??= finding;
  }
  if (doubtful) return doubtful;
  // On another platform, or without a remark behind a dash or a comma, it may be there after all.
  const reading = plain[plain.length - 1];
  for (const text of new Set([plain[0].title, reading.title, reading.title.split(/, | [-–] /)[0]])) {
    const { games } = await search(text);
    if (games.length > 0) return { reading: text === plain[0].title ? plain[0] : reading, games, isSure: false };
  }
  return { reading: plain[0], games: [], isSure: false };
}

const LEAST_CORRECTED_LETTERS = 4;

/** One word of some length has changed. With more, or with "WW2" for "MW2", another game is as likely. */
function isPlainSlip(typed: string, read: string): boolean {
  const said = tokensOf(typed);
  const changed = tokensOf(read).filter(word => !said.includes(word));
  return changed.length <= 1 && changed.every(word => word.length >= LEAST_CORRECTED_LETTERS);
}

const wordsIn = (text: string): string[] =>
  tokensOf(text).flatMap(word => (word === 'the' ? [] : (DIGITS_OF.get(word) ?? word)));

/** The first is the only one, or all others are it with more words. But "Yakuza" does not say "Yakuza 0". */
function standsOut(typed: string, [first, ...others]: GameRow[]): boolean {
  const [said, own] = [wordsIn(typed), wordsIn(first.title)];
  const isExtension = (game: GameRow): boolean =>
    wordsIn(game.title).length > own.length && own.every(word => wordsIn(game.title).includes(word));
  if (keysOfNames(first.title, splitLines(first.otherNames)).includes(titleKey(typed)))
    return !others.some(game => game.titleKey === first.titleKey);
  const lacksNumber = said.every((word, index) => word === own[index]) && isNumber(own[said.length] ?? '');
  // The last word of a search may be only begun, and "FIFA 2" is not FIFA 23.
  const isNumberCut = said.some(
    word => isNumber(word) && !own.includes(word) && own.some(other => other.startsWith(word)),
  );
  return !lacksNumber && !isNumberCut && others.every(isExtension);
}
