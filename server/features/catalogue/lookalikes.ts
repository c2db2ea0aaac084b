import { distance } from 'fastest-levenshtein';
import { splitLines, splitList, type Db } from '#server/infra/db/schema';
import { groupBy } from '#server/infra/lists';
import { DIGITS_OF } from '#server/infra/text/numerals';
import { wordsOf } from '#server/infra/text/words';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { keysOfNames } from './gamesNamed';
import { LAUNCH_YEARS } from './launchYears';
import type { GameRecord } from './record';

// libretro lists every boxed game of a console, under all the words of its box. So where it and another source each have
// a title that the other lacks, and one is the other with more words, the two are one game: "WRC 5" and "WRC 5: FIA World
// Rally Championship".

const SMALL_WORDS = new Set('the of and a ver version edition game video'.split(' '));
/** So many words are hardly ever alike by chance. */
export const TELLING_WORDS = 4;
const [LETTERS_FOR_A_SLIP, MOST_SLIPS] = [10, 3];
const PORT_MARKS = new Set(['64', 'hd', '3d']);

interface Title {
  title: string;
  words: string[];
  keys: string[];
  /** Who has it on the console: libretro, another source, or nobody yet. */
  from: 'libretro' | 'other' | 'elsewhere';
}

export function tellingWords(title: string): string[] {
  return [...new Set(wordsOf(title).flatMap(word => (SMALL_WORDS.has(word) ? [] : (DIGITS_OF.get(word) ?? word))))];
}

/** Returns a function that gives the other titles which have all the words of one. */
export function longerTitles<Item extends { words: string[] }>(titles: Item[]): (short: Item) => Item[] {
  const withWord = groupBy(
    titles.flatMap(title => title.words.map(word => ({ word, title }))),
    each => each.word,
  );
  return short => {
    const [rarest = []] = short.words
      .map(word => withWord.get(word) ?? [])
      .sort((one, other) => one.length - other.length);
    return rarest
      .map(each => each.title)
      .filter(title => title !== short && short.words.every(word => title.words.includes(word)));
  };
}

function describe(title: string, otherNames: string[], from: Title['from']): Title {
  return { title, words: tellingWords(title), keys: keysOfNames(title, otherNames), from };
}

/** Gives each such record the stored game's title as another name, which then leads it to that game. */
export async function withLookalikes(db: Db, records: GameRecord[]): Promise<GameRecord[]> {
  const games = db.selectFrom('games').where('isProvisional', '=', 0);
  const isListed = records.some(record => record.sourceIds?.[0].startsWith('libretro:'));
  if (!isListed && !(await games.select('id').where('sourceIds', 'like', 'libretro:%').limit(1).executeTakeFirst()))
    return records;

  const rows = await games.select(['title', 'otherNames', 'platforms', 'sourceIds', 'popularity']).execute();
  const names = new Map<GameRecord, string>();
  for (const [platform, own] of groupBy(
    records.filter(record => record.platforms.length === 1),
    record => record.platforms[0],
  )) {
    const fromWhom = (row: (typeof rows)[number]): Title['from'] => {
      if (!splitList(row.platforms).includes(platform)) return 'elsewhere';
      // Among a few rows, a well-known game is unmatched only because they do not name it.
      return row.sourceIds.includes(`libretro:${platform}:`) && (isListed || row.popularity === 0)
        ? 'libretro'
        : 'other';
    };
    const isOfItsTime = (other: PlatformId): boolean => Math.abs(LAUNCH_YEARS[other] - LAUNCH_YEARS[platform]) <= 1;
    const stored = rows
      .filter(row =>
        splitList<PlatformId>(row.platforms).some(other => other === platform || (isListed && isOfItsTime(other))),
      )
      .map(row => describe(row.title, splitLines(row.otherNames), fromWhom(row)));
    const brought = own.map(record => describe(record.title, record.otherNames ?? [], isListed ? 'libretro' : 'other'));
    const pairs = pairUp(brought, stored);
    own.forEach(
      (record, index) => pairs.has(brought[index]) && names.set(record, pairs.get(brought[index])?.title ?? ''),
    );
  }
  return records.map(record =>
    names.has(record) ? { ...record, otherNames: [...(record.otherNames ?? []), names.get(record) ?? ''] } : record,
  );
}

/** From a brought title to the stored one. */
function pairUp(brought: Title[], stored: Title[]): Map<Title, Title> {
  const unmatched = (titles: Title[], others: Title[]): Set<Title> => {
    const keys = new Set(others.flatMap(other => other.keys));
    return new Set(titles.filter(title => !title.keys.some(key => keys.has(key))));
  };
  const [newcomers, lonely] = [unmatched(brought, stored), unmatched(stored, brought)];
  const longerThan = longerTitles([...brought, ...stored]);

  const pairs = new Map<Title, Title>();
  for (const short of [...newcomers, ...lonely]) {
    const longer = longerThan(short);
    // Words that several titles share name a series.
    if (longer.length !== 1 || !isSameGame(short, longer[0])) continue;
    if (newcomers.has(short) && lonely.has(longer[0])) pairs.set(short, longer[0]);
    if (lonely.has(short) && newcomers.has(longer[0])) pairs.set(longer[0], short);
  }
  const numbers = (title: Title): string => title.words.filter(word => /\d/.test(word) || word.length === 1).join();
  const unpaired = groupBy(
    [...lonely].filter(title => title.from !== 'elsewhere'),
    title => `${title.keys[0].slice(0, 3)} ${numbers(title)}`,
  );
  for (const title of newcomers) {
    const alike =
      unpaired.get(`${title.keys[0].slice(0, 3)} ${numbers(title)}`)?.filter(other => isSpeltAlike(title, other)) ?? [];
    if (alike.length === 1 && !pairs.has(title)) pairs.set(title, alike[0]);
  }
  return pairs;
}

/** Japanese titles above all are written in several ways. */
function isSpeltAlike(one: Title, other: Title): boolean {
  const [key, otherKey] = [one.keys[0], other.keys[0]];
  return one.from !== other.from && distance(key, otherKey) <= Math.min(MOST_SLIPS, key.length / LETTERS_FOR_A_SLIP);
}

function isSameGame(short: Title, long: Title): boolean {
  const further = long.words.filter(word => !short.words.includes(word) && !PORT_MARKS.has(word));
  if (short.from === long.from || further.some(word => /^\d+$/.test(word))) return false;
  if (short.from === 'elsewhere' || long.from === 'elsewhere')
    return short.words.length >= TELLING_WORDS && (further.length <= 1 || long.title.endsWith(`: ${short.title}`));
  return short.words.length > 1 || further.length === 0;
}
