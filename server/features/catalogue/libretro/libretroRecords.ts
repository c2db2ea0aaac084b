import { titleKey, type GameRecord } from '#server/features/catalogue/record';
import { groupBy } from '#server/infra/lists';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Console } from './consoles';
import type { DatEntry } from './datFile';
import { joinRegionalTwins } from './regionalTwins';
import { readRowName, type RowName } from './rowName';

// Turns a console's rows, one for each region, disc and revision, into games.

/** Where the title is English, the likeliest on a European shelf first. */
const ENGLISH_REGIONS = ['Europe', 'UK', 'World', 'USA', 'Australia', 'Canada'];
/** These give a game a code of their own, as well as a title. */
const RETITLING_REGIONS = ['Asia', 'China', 'Taiwan', 'Korea'];
/** Their logo is on the box, and libretro makes it part of the title on some consoles only. */
const STUDIO = /^(?:DreamWorks|Nickelodeon|Disney-Pixar|Shonen Jump's) (?=\w)/;
const FOREIGN = ENGLISH_REGIONS.length;
/** A third of the pictures are missing, so other regions' are tried too. */
const PICTURE_TRIES = 3;
const EDITION =
  /(?::| –)? (?:the )?(?:game of the year(?: edition)?|goty|(?:\S+ ){1,2}edition|director's cut|platinum|essentials|classics)$/i;

interface Row extends RowName {
  name: string;
  key: string;
  code?: string;
  year?: number;
  rank: number;
}

/** `years` are the entries of the console's file in `releaseyear`. Pictures are left out without `picturesUrl`. */
export function libretroRecords(
  console: Console,
  entries: DatEntry[],
  years: DatEntry[],
  picturesUrl?: string,
): GameRecord[] {
  const rows = readRows(console, entries, years).sort(
    (one, other) => one.rank - other.rank || one.name.length - other.name.length || (one.name < other.name ? -1 : 1),
  );
  const titles = new Set(rows.map(row => row.key));
  for (const row of rows) row.key = keyWithoutEdition(row.title, titles) ?? row.key;

  // A code ties the regions of a game, and a title ties its codes.
  const byCode = groupBy(rows, row => row.code ?? `=${row.key}`);
  const byTitle = groupBy([...byCode.values()], same => same[0].key);
  const byRank = (game: Row[]): Row[] => game.sort((one, other) => one.rank - other.rank);
  return joinRegionalTwins([...byTitle.values()].map(groups => byRank(groups.flat()))).map(game =>
    toRecord(console, byRank(game), picturesUrl),
  );
}

function readRows({ gameCode }: Console, entries: DatEntry[], years: DatEntry[]): Row[] {
  const yearOf = new Map(years.flatMap(entry => joinKeys(entry).map(key => [key, entry.releaseyear])));
  return entries.flatMap(entry => {
    const read = readRowName(entry.name ?? '', entry['rom.name']);
    if (!read || read.title.length > LIMITS.titleLength) return [];
    const year =
      entry.releaseyear ??
      joinKeys(entry)
        .map(key => yearOf.get(key))
        .find(Boolean);
    return {
      ...read,
      name: entry.name ?? '',
      key: titleKey(read.title),
      code: gameCode?.exec(entry.serial ?? '')?.[1],
      year: /^(?:19[7-9]|20\d)\d$/.test(year ?? '') ? Number(year) : undefined,
      rank: rankOf(read),
    };
  });
}

function joinKeys(entry: DatEntry): string[] {
  return [entry['rom.crc'], entry['rom.serial'] ?? entry.serial].flatMap(key => key?.toUpperCase() ?? []);
}

function rankOf({ regions, languages }: RowName): number {
  const rank = ENGLISH_REGIONS.findIndex(region => regions.includes(region));
  if (rank >= 0 && (languages.length === 0 || languages.includes('En'))) return rank;
  return regions.includes('Germany') ? FOREIGN : FOREIGN + 1;
}

/** Only if the console has the plain game too, or the edition's name may be the game's own. */
function keyWithoutEdition(title: string, titles: Set<string>): string | undefined {
  if (!EDITION.test(title)) return undefined;
  const words = title.split(' ');
  const cuts = words.map((_word, index) => words.length - index - 1).filter(cut => cut > 0);
  return cuts
    .filter(
      cut =>
        EDITION.exec(` ${words.slice(cut).join(' ')}`)?.index === 0 &&
        !words.slice(cut, -1).some(word => /^(?:\d+|[IVX]+)$|:$/.test(word)),
    )
    .map(cut => titleKey(words.slice(0, cut).join(' ')))
    .find(key => titles.has(key));
}

function toRecord(console: Console, rows: Row[], picturesUrl?: string): GameRecord {
  const { platformId } = console;
  const plain = rows.filter(row => titleKey(row.title) === row.key);
  const [main] = plain.length > 0 ? plain : rows;
  const english = rows.filter(row => row.rank < FOREIGN);
  const german = plain.find(
    row => row.regions.includes('Germany') && !english.some(other => other.key === row.key) && row.key !== main.key,
  );
  const years = rows.flatMap(row => row.year ?? []);
  const pictures = (folder: string): GameRecord['covers'] =>
    picturesUrl
      ? { [platformId]: namesToTry([...plain, ...rows]).map(name => pictureUrl(picturesUrl, console, folder, name)) }
      : undefined;
  return {
    sourceIds: [...new Set(rows.map(row => `libretro:${platformId}:${row.code ?? row.key}`))].sort(),
    // Where no code ties the regions, a foreign title is often a game that we have under its English one.
    onlyIfKnown:
      english.length === 0 &&
      !rows.some(row => row.code && !row.regions.every(region => RETITLING_REGIONS.includes(region))),
    title: main.title.replace(STUDIO, ''),
    otherNames: [...new Set(rows.map(row => row.title))],
    localTitles: german && { de: german.title },
    releaseYear: years.length > 0 ? Math.min(...years) : null,
    platforms: [platformId],
    covers: pictures('Named_Boxarts'),
    shots: pictures('Named_Snaps'),
  };
}

/** One from each region before a second from any. */
function namesToTry(rows: Row[]): string[] {
  const firsts = [...groupBy(rows, row => row.rank).values()].map(([first]) => first);
  const english = firsts.filter(row => row.rank < FOREIGN);
  return [...new Set([...english, ...rows].map(row => row.name))].slice(0, PICTURE_TRIES);
}

function pictureUrl(base: string, { name: system }: Console, folder: string, name: string): string {
  return [base, ...[system, folder, `${name.replace(/[&*/:`<>?\\|"]/g, '_')}.png`].map(encodeURIComponent)].join('/');
}
