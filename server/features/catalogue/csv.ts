import { LIMITS } from '../../../src/utils/rules/limits';
import { platformNamed } from '../../../src/utils/rules/platformNames';
import { PLATFORM_IDS, type PlatformId } from '../../../src/utils/rules/platforms';
import { cleanLine, cleanText } from '../../../src/utils/rules/text';
import { UserError } from '../../infra/errors';
import { count } from '../../infra/text/terminal';
import { quoted, readRows } from '../../infra/text/textFile';
import { type Column, findHeader } from './csvHeader';
import { allPlatforms, type GameRecord, titleKey } from './record';

const FIRST_CONSOLE_YEAR = 1970;
const MAX_DESCRIPTION = 20_000;
const MAX_URLS = 50;
const NO_VALUE = /^(|-|–|\?|n\/?a|null|none|unknown|tba|tbd|unreleased)$/i;

export interface GamesFile {
  games: GameRecord[];
  rows: number;
  /** What was read in a way that the operator should know of. */
  notices: string[];
}

export function parseGames(text: string): GamesFile {
  const header = findHeader(text);
  const games = new Map<string, GameRecord>();
  const impossibleYearLines: number[] = [];
  let rows = 0;

  readRows(text, header.delimiter, (cells, line) => {
    const repeatsHeader = header.cells.every((name, position) => name === cells[position]);
    if (line <= header.line || repeatsHeader) return;
    if (cells.slice(header.cells.length).some(Boolean)) {
      throw new UserError(
        `it has more values than the header. Put quotes round a value that contains “${header.delimiter}”`,
      );
    }
    const game = readGame(column => cells[header.positions[column]] ?? '');
    if (game.releaseYear !== null && game.releaseYear < FIRST_CONSOLE_YEAR) {
      // Spreadsheets turn a bare year into a date in 1905.
      impossibleYearLines.push(line);
      game.releaseYear = null;
    }
    const key = `${titleKey(game.title)} ${game.releaseYear}`;
    games.set(key, combined(games.get(key), game));
    rows++;
  });
  if (rows === 0) throw new UserError('Nothing was imported.\nThe file has a header but no games');

  const notices = header.cells
    .filter((name, position) => name && !Object.values(header.positions).includes(position))
    .map(name => `The column ${quoted(name)} is not one of ours and was left out`);
  if (impossibleYearLines.length > 0) {
    notices.push(
      `Years before ${FIRST_CONSOLE_YEAR} were read as unknown on ${count(impossibleYearLines.length)} lines, first on line ${impossibleYearLines[0]}`,
    );
  }
  return { games: [...games.values()], rows, notices };
}

function readGame(cell: (column: Column) => string): GameRecord {
  const description = cleanText(cell('description'));
  if (description.length > MAX_DESCRIPTION)
    throw new UserError(`the description is over ${count(MAX_DESCRIPTION)} characters`);
  return {
    title: readTitle(cell('title')),
    platforms: readPlatforms(cell('platform')),
    releaseYear: readYear(cell('year')),
    coverUrl: readUrls(cell('cover'))[0],
    screenshotUrls: readUrls(cell('screenshots')),
    videoUrls: readUrls(cell('videos')),
    description,
  };
}

/** Undoes what lists do to titles: footnote marks, and an article moved to the end for sorting. */
function readTitle(cell: string): string {
  if (cell.length > LIMITS.titleLength) throw new UserError(`the title is over ${LIMITS.titleLength} characters`);
  const title = cleanLine(cell.normalize().replace(/(?<=\S)\[(?:note \d+|\d+|[a-z])\]/g, '')).replace(
    /^(.+), (The|A|An)$/,
    '$2 $1',
  );
  if (!title) throw new UserError('the title is empty');
  return title;
}

function readPlatforms(cell: string): PlatformId[] {
  if (!cell) throw new UserError('the platform is empty');
  return (platformNamed(cell) ? [cell] : cell.split(/[,;]|[/|](?!\s*[sx]\b)/i)).map(name => {
    const platform = platformNamed(name);
    if (!platform) throw new UserError(`${quoted(name.trim())} is not a known platform (${PLATFORM_IDS.join(', ')})`);
    return platform;
  });
}

/** A year, also as a spreadsheet writes the number (2017.0, 2,017), or a date that has one. */
function readYear(cell: string): number | null {
  if (NO_VALUE.test(cell)) return null;
  const years = cell.replace(/^([12])[.,\s'](\d{3})(?:[.,]0+)?$/, '$1$2').match(/(?<!\d)(?:1[89]|20)\d\d(?!\d)/g);
  if (years?.length !== 1) throw new UserError(`${quoted(cell)} is not a year with four digits`);
  return Number(years[0]);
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

function combined(first: GameRecord | undefined, next: GameRecord): GameRecord {
  if (!first) return next;
  const union = (field: 'screenshotUrls' | 'videoUrls'): string[] =>
    [...new Set([...(first[field] ?? []), ...(next[field] ?? [])])].slice(0, MAX_URLS);
  return {
    ...first,
    platforms: allPlatforms(first.platforms, next.platforms),
    coverUrl: first.coverUrl ?? next.coverUrl,
    screenshotUrls: union('screenshotUrls'),
    videoUrls: union('videoUrls'),
    description: first.description || next.description,
  };
}
