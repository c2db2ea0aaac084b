import Papa from 'papaparse';
import { type Header, readHeader, readTableRow } from '#src/utils/rules/list/listColumns';
import { readListLine, type ListLine } from '#src/utils/rules/list/listLine';

export interface ListRow extends ListLine {
  /** As it was pasted. */
  text: string;
  /** Where it starts in the list. */
  offset: number;
  isHeader?: true;
}

const DELIMITERS = ['\t', ';', '|', ','];
const LINES_SEARCHED = 30;

function cellsOf(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
}

/** The one that a header row has, or else that nearly all lines have equally often. */
function delimiterOf(text: string): string | undefined {
  const lines = text.split('\n', LINES_SEARCHED).filter(line => line.trim());
  const isInAll = (delimiter: string): boolean => {
    const counts = lines.map(line => cellsOf(line, delimiter).length);
    // A comma before a space or between digits is punctuation.
    const isPunctuation = delimiter === ',' && !lines.some(line => /[^\d\s],\S/.test(line));
    return !isPunctuation && counts.filter(count => count > 1 && count === counts.at(-1)).length >= 0.8 * lines.length;
  };
  return (
    DELIMITERS.find(delimiter => lines.some(line => readHeader(cellsOf(line, delimiter)))) ?? DELIMITERS.find(isInAll)
  );
}

/** A row of a table can span lines. A quote that is never closed must not swallow the lines below it. */
function* rowsOf(text: string, delimiter?: string): Generator<{ text: string; offset: number; cells: string[] }> {
  const lines = text.split('\n');
  for (let [at, offset] = [0, 0]; at < lines.length;) {
    const isWhole = (count: number): boolean =>
      Papa.parse(lines.slice(at, at + count).join('\n'), { delimiter }).errors.length === 0;
    const count = delimiter && lines[at].includes('"') ? [1, 2, 3, 4, 5].find(isWhole) : 1;
    const row = lines.slice(at, at + (count ?? 1)).join('\n');
    const cells = delimiter && count ? cellsOf(row, delimiter) : row.split(delimiter ?? /\t|; | \| /);
    if (/[\p{L}\p{N}]/u.test(row))
      yield { text: row.trim(), offset, cells: cells.map(cell => cell.replace(/\s+/g, ' ')) };
    at += count ?? 1;
    offset += row.length + 1;
  }
}

const SMALL_NUMBER = /^\s*\d{1,3}(?:[.,]\d\d?)?\s*$/;
/** A column of numbers that are all below this counts copies. */
const LEAST_USUAL_PRICE = 5;

/** Without a header, only the whole column tells whether its first cells number the rows, count copies or are prices. */
function firstCellReader(text: string, delimiter: string = '\t'): (cells: string[]) => string[] {
  const startsWithNumber = (cells: string[]): boolean => cells.length > 1 && SMALL_NUMBER.test(cells[0]);
  const numbers = text
    .split('\n', LINES_SEARCHED)
    .map(line => cellsOf(line, delimiter))
    .filter(startsWithNumber)
    .map(([first]) => Number(first.replace(',', '.')));
  const steps = numbers.filter((number, index) => index === 0 || number === numbers[index - 1] + 1);
  if (steps.length >= 0.8 * numbers.length) return cells => cells;
  const arePrices = numbers.some(number => number >= LEAST_USUAL_PRICE);
  return cells => (startsWithNumber(cells) ? [...cells.slice(1), cells[0].trim() + (arePrices ? ' €' : 'x')] : cells);
}

/** `text` has plain line ends. */
export function* listRows(text: string): Generator<ListRow> {
  let header: Header | null = null;
  const delimiter = delimiterOf(text);
  const isTable = delimiter && text.split('\n', LINES_SEARCHED).some(line => readHeader(cellsOf(line, delimiter)));
  const withFirstCell = firstCellReader(text, delimiter);
  for (const { cells, ...row } of rowsOf(text, delimiter)) {
    const asHeader = readHeader(cells);
    header = asHeader ?? header;
    if (asHeader) yield { ...row, readings: [], looksLikeProse: false, isHeader: true };
    else if (header) yield { ...row, ...readTableRow(header, cells) };
    // What stands above a header is most likely the table's title.
    else yield { ...row, ...readListLine(withFirstCell(cells).join('\t')), ...(isTable && { looksLikeProse: true }) };
  }
}
