import fs from 'node:fs/promises';
import Papa from 'papaparse';
import { codeOf, UserError } from '#server/infra/errors';
import { count } from './terminal';

export const MAX_FILE_BYTES = 200 * 1024 * 1024;
const MAX_PROBLEMS_SHOWN = 20;

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new UserError('The file is not UTF-8 text. Save it as UTF-8 (“CSV UTF-8” in a spreadsheet) and try again');
  }
}

export async function readTextFile(file: string): Promise<string> {
  const stats = await fs.stat(file).catch((error: unknown) => {
    throw codeOf(error) === 'ENOENT' ? new UserError(`There is no file ${file}`) : error;
  });
  if (stats.isDirectory()) throw new UserError(`${file} is a folder, not a file`);
  if (stats.size > MAX_FILE_BYTES)
    throw new UserError(`${file} is over the limit of ${MAX_FILE_BYTES / 1024 / 1024} MB`);
  return decodeText(await fs.readFile(file));
}

/**
 * Calls `read` for each row that is not blank. If it throws a UserError for any row, the whole file is refused
 * with the lines and causes; so read everything first and write afterwards.
 */
export function readRows(text: string, delimiter: string, read: (cells: string[], line: number) => void): void {
  const problems: string[] = [];
  let problemCount = 0;
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      try {
        if (errors.length > 0) throw new UserError('a quoted value is not closed properly');
        const cells = data.map(cell => cell.trim());
        if (cells.some(Boolean)) read(cells, line);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        if (problemCount++ < MAX_PROBLEMS_SHOWN) problems.push(`Line ${line}: ${error.message}`);
      }
      for (; offset < meta.cursor; offset++) if (text[offset] === '\n') line++;
    },
  });
  if (problemCount > problems.length) problems.push(`…and ${count(problemCount - problems.length)} more`);
  if (problemCount > 0) throw new UserError(['Nothing was imported.', ...problems].join('\n'));
}

/** A cell's value for a message. */
export function quoted(cell: string): string {
  return `“${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}”`;
}
