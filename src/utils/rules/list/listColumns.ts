import { platformNamed } from '#src/utils/rules/game/platformNames';
import { factsOf } from './lineFacts';
import { tokensIn, withoutTokens, type LineFacts } from './lineTokens';
import { readListLine, STRUCK_PRICE, type ListLine } from './listLine';

// Reads a table by its header row.

const COLUMNS = {
  title: /^(?:(?:spiel|game)?[ _-]?(?:titel|title|name)|spiele?|games?|artikel|item|bezeichnung|product ?name)$/,
  platform: /^(?:platt?form|system|[ck]onsole|console ?name|format)/,
  condition: /^(?:zustand|condition|cond|state|erhaltung)/,
  price: /^(?:preis|price|asking|vk|(?:verkaufs|wunsch|stück|einzel)preis|(?:unit|sale|selling|my) price|eur|€|max)/,
  copies: /^(?:anzahl|menge|stückzahl|stück$|stk|qty|quantity|copies)/,
  remark: /^(?:region|notiz|bemerkung|anmerkung|kommentar|hinweis|notes?|comments?|remarks?|info|status)/,
  negotiable: /^(?:vb|verhandelbar|negotiable|ono|offers)/,
};
type Column = keyof typeof COLUMNS;

export interface Header {
  columns: (Column | undefined)[];
  isInOtherMoney: boolean;
}

const YES = /^(?:ja|j|yes|y|x|true|wahr|1|vb|ono)$/i;
const EMPTY = /^[-–?]?$/;

/** Null unless the cells name a title and at least one more column. */
export function readHeader(cells: string[]): Header | null {
  const names = cells.map(cell =>
    cell
      .replace(/\[[^\]]*\]|[*:]/g, '')
      .trim()
      .toLowerCase(),
  );
  const columns = names.map(name => (Object.keys(COLUMNS) as Column[]).find(column => COLUMNS[column].test(name)));
  if (!columns.includes('title') || new Set(columns.filter(Boolean)).size < 2) return null;
  return { columns, isInOtherMoney: /[£$]|gbp|usd|chf/.test(names[columns.indexOf('price')] ?? '') };
}

/** Nothing, unless every digit is accounted for. In a cell of its own, a space can part the thousands. */
function priceIn(cell: string): LineFacts[] {
  const text = cell
    .replace(STRUCK_PRICE, '')
    .trim()
    .normalize('NFKC')
    .replace(/(?<=^\D*\d) (?=\d{3}(?!\d))/, '');
  if (/^[\d.,]+$/.test(text)) return [{ price: text }];
  const tokens = tokensIn(text);
  return /\d/.test(withoutTokens(text, tokens)) || tokens.filter(token => token.price ?? token.number).length > 1
    ? []
    : tokens;
}

function countIn(cell: string): LineFacts[] {
  const whole = /^(\d+)(?:[.,]0+)?$/.exec(cell);
  return whole ? [{ copies: Number(whole[1]) }] : tokensIn(cell).filter(token => token.copies);
}

/** A column with an unknown name can stand in for one that is missing. An amount there may be what was once paid. */
function unlabelledFacts(cell: string, columns: Header['columns']): LineFacts[] {
  const tokens = tokensIn(cell);
  if (withoutTokens(cell, tokens).trim() !== '') return [];
  return tokens.flatMap((token): LineFacts[] => {
    if (token.price) return columns.includes('price') ? [] : [token, { isDoubtful: true }];
    const column = token.platforms ? 'platform' : token.condition && 'condition';
    return column && !columns.includes(column) ? [token] : [];
  });
}

export function readTableRow({ columns, isInOtherMoney }: Header, cells: string[]): ListLine {
  const cell = (column: Column): string => cells[columns.indexOf(column)]?.trim() ?? '';
  const filled = cells.filter(each => each.trim());
  if (!cell('title') || filled.length === 1) return readListLine(filled.join('\t'));

  /** A cell that does not say what its column is for needs a look. */
  function read(column: Column, facts: LineFacts[], isRead: (token: LineFacts) => unknown): LineFacts[] {
    return EMPTY.test(cell(column)) || facts.some(isRead) ? facts : [...facts, { isDoubtful: true }];
  }
  const withoutNumbers = (text: string): LineFacts[] => tokensIn(text).filter(token => !token.number && !token.price);
  const platform = platformNamed(cell('platform'));
  const price = isInOtherMoney ? [] : priceIn(cell('price'));
  const facts = factsOf([
    ...read(
      'platform',
      platform
        ? [{ platforms: [platform] }, ...withoutNumbers(cell('platform')).filter(token => !token.platforms)]
        : tokensIn(cell('platform')),
      token => token.platforms,
    ),
    ...read('condition', withoutNumbers(cell('condition')), () => true),
    ...read('price', price, token => token.price ?? token.number ?? token.isNegotiable),
    ...read('copies', countIn(cell('copies')), token => token.copies !== undefined),
    ...(YES.test(cell('negotiable')) ? [{ isNegotiable: true as const }] : []),
    ...cells.flatMap((each, index) => (columns[index] ? [] : unlabelledFacts(each, columns))),
    ...cells
      .flatMap((each, index) => (columns[index] === 'remark' ? withoutNumbers(each) : []))
      .filter(token => !token.platforms && (!token.condition || token.condition === 'disc_only' || !cell('condition'))),
  ]);
  const own = Object.fromEntries(
    Object.entries(facts ?? {}).filter(([, value]) => value !== undefined && value !== null),
  );
  const { readings, looksLikeProse } = readListLine(cell('title'));
  // In a table, a number in the title's cell is no price.
  return {
    readings: readings.filter(reading => reading.cents === null).map(reading => ({ ...reading, ...own })),
    looksLikeProse,
  };
}
