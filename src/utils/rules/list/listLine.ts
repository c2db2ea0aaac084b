import { parseMoney } from '#src/utils/rules/core/money';
import { tokensIn, withoutTokens, type LineFacts, type Token } from './lineTokens';

// Where a title ends cannot be told without the catalogue: "Bloodborne 15" has a price, and "Yakuza 0" has none. So a line
// has several readings, and whoever knows the titles chooses.

export interface CopyReading extends Omit<LineFacts, 'price' | 'number'> {
  title: string;
  cents: number | null;
}

export interface ListLine {
  /** The longest title first. */
  readings: CopyReading[];
  /** What a line without any title, such as "PS4:", says of the lines below it. */
  heading?: Pick<LineFacts, 'platforms' | 'condition'>;
  /** Unless it is a game's very title, it is a greeting, a total or the like. */
  looksLikeProse: boolean;
}

const LONGEST_LINE = 400;
const MARKUP =
  /\[\/?(?:[biu*]|list|t[rdh]|table|size|color|url)(?:=[^\]]*)?\]|\*\*|__|\p{Extended_Pictographic}|\p{Cf}|\ufe0f/giu;
const BULLET = /^(?:[\s\-–—*•·▪►>+#=~☐✓]|\[[ x]?\])*(?:\(?\d{1,3}(?:\.\)?|\)|:| -)\s+|\d{1,3}\t+(?=.*\p{L}))?/u;
const COPIES = /^(\d{1,2}) ?[x×] +/i;
const GENERAL_WORDS =
  /\b(?:spiele|games|module|titel|meine|my|alle|all|the|und|and|nintendo|sony|microsoft|stuff)\b|[^\p{L}\p{N}]/giu;
const PROSE =
  /^(?:hallo|hello|hi|hey|moin|servus|guten|summe|gesamt\w*|insgesamt|zusammen|(?:sub)?total|sum|versand\w*|porto|postage|shipping|abholung|collection|paypal|zahlung|payment|privatverkauf|danke|thanks?|cheers|lg|vg|gru(?:ß|ss)|grüße|viele|preise|prices|alles?|all|bei|ich|i|verkaufe|selling|biete)\b|[:?]$/i;
const MOST_TITLE_WORDS = 14;
/** A number below this may be a sequel that the catalogue lacks. */
const LEAST_SURE_PRICE = 5;

const trimmed = (title: string): string => title.replace(/^[\s\])\-–—:,;|/"]+|[\s([\-–—:,;|/=>@~"]+$/g, '');

/** The facts of tokens that follow a title. Null if they cannot all be about the copy. */
export function factsOf(tokens: LineFacts[], isNextToTitle: boolean = false): Omit<CopyReading, 'title'> | null {
  const all = <Name extends keyof LineFacts>(name: Name): NonNullable<LineFacts[Name]>[] =>
    tokens.flatMap(token => (token[name] === undefined ? [] : [token[name] as NonNullable<LineFacts[Name]>]));
  const startsWithNumber = isNextToTitle && tokens[0]?.number !== undefined;
  const written = [...new Set(all('price').length > 0 ? all('price') : all('number'))];
  if (startsWithNumber && (written.join() !== tokens[0].number || tokens[0].number === '0')) return null;

  const parsed = written.length === 1 ? parseMoney(written[0]) : null;
  const cents = parsed && 'cents' in parsed ? parsed.cents : null;
  const conditions = all('condition');
  // Loose and in good shape is loose. Any other two contradict each other.
  const condition = conditions.find(each => each === 'disc_only') ?? conditions[0];
  const isUnclear =
    (written.length > 0 && cents === null) ||
    (startsWithNumber && Number(tokens[0].number) < LEAST_SURE_PRICE) ||
    (condition !== 'disc_only' && new Set(conditions).size > 1) ||
    new Set(all('platforms').map(String)).size > 1;
  return {
    cents,
    condition,
    platforms: all('platforms')[0],
    isNegotiable: all('isNegotiable')[0],
    copies: all('copies')[0],
    region: all('region')[0],
    hasManual: all('hasManual')[0],
    isDoubtful: isUnclear || all('isDoubtful')[0] || undefined,
  };
}

/** Cells are parted by tabs. */
export function readListLine(written: string): ListLine {
  const plain = written
    .slice(0, LONGEST_LINE)
    .normalize()
    .replace(/\[\/t[dh]\]/gi, '\t')
    .replace(MARKUP, '')
    .replace(/[^\S\t]+/g, ' ')
    .trim();
  const bare = plain.replace(BULLET, '');
  const copies = COPIES.exec(bare);
  const line = bare.slice(copies?.[0].length ?? 0);
  const tokens = tokensIn(line);

  // A platform or a price may also stand before the title. "Wii Sports" is read both ways.
  const starts = [0];
  for (const token of tokens)
    if (trimmed(line.slice(starts[starts.length - 1], token.start).replace(/[([]/g, '')) === '' && !token.number)
      starts.push(token.end);
  const readings = starts.flatMap(start => readingsFrom(line, start, tokens));
  if (copies) for (const reading of readings) reading.copies = Number(copies[1]);

  const isHeading = withoutTokens(line, tokens).replace(GENERAL_WORDS, '') === '' && !tokens.some(token => token.price);
  const { platforms, condition } = factsOf(tokens) ?? {};
  const shortest = readings[readings.length - 1]?.title ?? '';
  return {
    readings,
    heading: (isHeading && platforms) || line.endsWith(':') ? { platforms, condition } : undefined,
    looksLikeProse: PROSE.test(line) || shortest.split(' ').length > MOST_TITLE_WORDS,
  };
}

function readingsFrom(line: string, start: number, tokens: Token[]): CopyReading[] {
  const from = start + (/^[\s\])\-–—:,;|/]*/.exec(line.slice(start))?.[0].length ?? 0);
  const cellEnd = line.indexOf('\t', from) < 0 ? line.length : line.indexOf('\t', from);
  const brackets = [...line.matchAll(/[([]/g)].map(({ index = 0 }) => index);
  const cuts = [...new Set([cellEnd, ...brackets, ...tokens.map(token => token.start)])].filter(
    cut => cut > from && cut <= cellEnd,
  );
  return cuts
    .sort((one, other) => other - one)
    .flatMap(cut => {
      const [title, behind] = [trimmed(line.slice(from, cut)), tokens.filter(token => token.start >= cut)];
      const isNextToTitle = behind[0]?.start === cut && line.slice(from, cut).trimEnd() === title;
      const facts = factsOf([...behind, ...tokens.filter(token => token.end <= start)], isNextToTitle);
      return facts && /[\p{L}\p{N}]/u.test(title) ? { ...facts, title } : [];
    });
}
