import Papa from 'papaparse';
import { UserError } from '#server/infra/errors';
import { wordsOf } from '#server/infra/text/words';

const COLUMN_NAMES = {
  title: ['title', 'gametitle', 'gamename', 'productname', 'name', 'game'],
  platform: ['platform', 'platforms', 'platformname', 'console', 'consolename', 'system'],
  aliases: ['aliases', 'alias', 'othernames', 'alternativenames', 'alternatenames', 'alsoknownas', 'aka'],
  year: ['year', 'releaseyear', 'yearofrelease', 'released', 'releasedate'],
  cover: ['cover', 'coverurl'],
  screenshots: ['screenshots', 'screenshot', 'screenshoturls'],
  videos: ['videos', 'video', 'videourls'],
  description: ['description', 'summary'],
};
export type Column = keyof typeof COLUMN_NAMES;

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;
const OTHER_FORMATS = { JSON: /^\s*(\{\s*["}]|\[\s*[[{"\]])/, 'XML or HTML': /^\s*<(\?xml|!doctype|html|table)/i };

export interface Header {
  line: number;
  delimiter: string;
  cells: string[];
  /** Each column's position, or -1. */
  positions: Record<Column, number>;
}

/** The header is the first line that names both required columns. It also shows which separator the file uses. */
export function findHeader(text: string): Header {
  const format = Object.entries(OTHER_FORMATS).find(([, start]) => start.test(text))?.[0];
  if (format)
    throw new UserError(
      `Nothing was imported.\nThe file is ${format}, not CSV. Export it as CSV, with the columns “title” and “platform”`,
    );
  for (const [index, line] of text.split('\n', LINES_SEARCHED).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(cell => cell.trim());
      const names = cells.map(cell => wordsOf(cell).join(''));
      const positionOf = (aliases: string[]): number =>
        names.indexOf(aliases.find(alias => names.includes(alias)) ?? aliases[0]);
      const positions = Object.fromEntries(
        Object.entries(COLUMN_NAMES).map(([column, aliases]) => [column, positionOf(aliases)]),
      ) as Header['positions'];
      if (positions.title < 0 || positions.platform < 0) continue;

      const repeated = Object.values(positions).find(
        position => position >= 0 && names.lastIndexOf(names[position]) !== position,
      );
      if (repeated !== undefined)
        throw new UserError(`Nothing was imported.\nLine ${index + 1}: two columns are named “${cells[repeated]}”`);
      return { line: index + 1, delimiter, cells, positions };
    }
  }
  throw new UserError(
    `Nothing was imported.\nNone of the first ${LINES_SEARCHED} lines is a header with the columns “title” and “platform”`,
  );
}
