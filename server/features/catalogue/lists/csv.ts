import { type GameRecord, MAX_URLS } from '#server/features/catalogue/record';
import { UserError } from '#server/infra/errors';
import { count } from '#server/infra/text/terminal';
import { quoted, readRows } from '#server/infra/text/textFile';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine, cleanText } from '#src/utils/rules/core/text';
import { platformNamed } from '#src/utils/rules/game/platformNames';
import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';
import { type Column, findHeader, type Header } from './csvHeader';
import { readListedTitle } from './listedTitle';

const FIRST_CONSOLE_YEAR = 1970;
const MAX_DESCRIPTION = 20_000;
const MAX_PLATFORMS_SHOWN = 20;
const NO_VALUE = /^(|-|–|—|\?|#?n\/?a|null|none|unknown|tba|tbd|unreleased)$/i;

export interface GamesFile {
  /** One for each row that is not skipped. Which of them are one game is decided when they are merged. */
  games: GameRecord[];
  rows: number;
  /** What was read in a way that the operator should know of. */
  notices: string[];
}

/** How often something came up, and where first. */
interface Sightings {
  rows: number;
  firstLine: number;
  firstValue: string;
}

function sighted(earlier: Sightings | undefined, line: number, value: string): Sightings {
  return { firstLine: line, firstValue: value, ...earlier, rows: (earlier?.rows ?? 0) + 1 };
}

export function parseGames(text: string): GamesFile {
  const header = findHeader(text);
  const games: GameRecord[] = [];
  const otherPlatforms = new Map<string, Sightings>();
  let lostYears: Sightings | undefined;
  let rows = 0;

  readRows(text, header.delimiter, (cells, line) => {
    const repeatsHeader = header.cells.every((name, position) => name === cells[position]);
    if (line <= header.line || repeatsHeader) return;
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw new UserError(
        `it has more values than the header. Put quotes round a value that contains “${header.delimiter}”`,
      );
    }
    rows++;
    const cell = (column: Column): string => cells[header.positions[column]] ?? '';
    const platforms = readPlatforms(cell('platform'));
    for (const name of platforms.others)
      otherPlatforms.set(name.toLowerCase(), sighted(otherPlatforms.get(name.toLowerCase()), line, name));
    if (platforms.ours.length === 0) return;

    const year = readYear(cell('year'));
    if (year === null && !NO_VALUE.test(cell('year'))) lostYears = sighted(lostYears, line, cell('year'));
    games.push(readGame(cell, platforms.ours, year));
  });

  const leftOut = platformNotices([...otherPlatforms.values()], rows - games.length);
  if (rows === 0) throw new UserError('Nothing was imported.\nThe file has a header but no games');
  if (games.length === 0)
    throw new UserError(
      ['Nothing was imported.', ...leftOut, `The platforms are ${PLATFORM_IDS.join(', ')}`].join('\n'),
    );
  return { games, rows, notices: [...columnNotices(header), ...yearNotices(lostYears), ...leftOut] };
}

function rowCount(rows: number): string {
  return rows === 1 ? '1 row' : `${count(rows)} rows`;
}

function columnNotices({ cells, positions }: Header): string[] {
  return cells
    .filter((name, position) => name && !Object.values(positions).includes(position))
    .map(name => `The column ${quoted(name)} is not one of ours and was left out`);
}

function yearNotices(lost: Sightings | undefined): string[] {
  if (!lost) return [];
  return [
    `The year was read as unknown on ${rowCount(lost.rows)}, first on line ${lost.firstLine} (${quoted(lost.firstValue)}). A year has four digits and is ${FIRST_CONSOLE_YEAR} or later`,
  ];
}

function platformNotices(platforms: Sightings[], skippedRows: number): string[] {
  if (platforms.length === 0) return [];
  const lines = platforms
    .sort((one, other) => other.rows - one.rows)
    .slice(0, MAX_PLATFORMS_SHOWN)
    .map(
      ({ rows, firstLine, firstValue }) =>
        `  ${firstValue ? quoted(firstValue) : 'No platform'}: ${rowCount(rows)}, first on line ${firstLine}`,
    );
  if (platforms.length > lines.length) lines.push(`  …and ${count(platforms.length - lines.length)} more`);
  const skipped = skippedRows > 0 ? `Skipped ${rowCount(skippedRows)}. ` : '';
  return [`${skipped}Left out, as not on one of our platforms:`, ...lines];
}

function readGame(cell: (column: Column) => string, platforms: PlatformId[], year: number | null): GameRecord {
  const description = cleanText(cell('description'));
  if (description.length > MAX_DESCRIPTION)
    throw new UserError(`the description is over ${count(MAX_DESCRIPTION)} characters`);
  if (cell('title').length > LIMITS.titleLength)
    throw new UserError(`the title is over ${LIMITS.titleLength} characters`);
  const listed = readListedTitle(cell('title'));
  if (!listed.title) throw new UserError('the title is empty');
  const coverUrl = readUrls(cell('cover')).at(0);
  return {
    title: listed.title,
    otherNames: [...readAliases(cell('aliases')), ...listed.otherNames],
    platforms,
    releaseYear: listed.year ?? year,
    coverUrl,
    covers: coverUrl ? Object.fromEntries(platforms.map(platform => [platform, [coverUrl]])) : undefined,
    screenshotUrls: readUrls(cell('screenshots')),
    videoUrls: readUrls(cell('videos')),
    description,
  };
}

/** Bars or line breaks part the names. Semicolons do if there are neither, so that Steins;Gate can be written. */
function readAliases(cell: string): string[] {
  if (NO_VALUE.test(cell)) return [];
  return cell.split(/[|\n]/.test(cell) ? /[|\n]/ : ';').map(name => cleanLine(name.normalize()));
}

function readPlatforms(cell: string): { ours: PlatformId[]; others: string[] } {
  const whole = platformNamed(cell);
  if (whole) return { ours: [whole], others: [] };
  const parts = cell.split(/[,;\n]|[/|](?!\s*[sx]\b)/i).map(cleanLine);
  const names = [...new Set(parts)].filter(Boolean);
  // As in a list's subheadings and totals.
  if (names.length === 0) return { ours: [], others: [''] };
  return { ours: names.flatMap(name => platformNamed(name) ?? []), others: names.filter(name => !platformNamed(name)) };
}

/** A year, also as a spreadsheet writes the number (2017.0, 2,017), or the earliest of the dates that have one. */
function readYear(cell: string): number | null {
  if (/^20\d\d$/.test(cell)) return Number(cell);
  const plain = cell.replace(/^([12])[.,\s'’](\d{3})(?:[.,]0+)?$/, '$1$2').replace(/^(\d{4})[01]\d[0-3]\d$/, '$1');
  // Spreadsheets turn a bare year into a date in 1905.
  const years = (plain.match(/(?<!\d)(?:19|20)\d\d(?!\d)/g) ?? [])
    .map(Number)
    .filter(year => year >= FIRST_CONSOLE_YEAR);
  return years.length > 0 ? years.reduce((one, other) => Math.min(one, other)) : null;
}

function readUrls(cell: string): string[] {
  if (NO_VALUE.test(cell)) return [];
  const urls = cell.split(/\s+/);
  if (urls.length > MAX_URLS) throw new UserError(`a cell has more than ${MAX_URLS} addresses`);
  return urls.map(url => {
    if (!/^https?:\/\//i.test(url) || !URL.canParse(url))
      throw new UserError(`${quoted(url)} is not a web address. Addresses start with https:// and are split by spaces`);
    return new URL(url).href;
  });
}
