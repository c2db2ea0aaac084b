import { factsOf, type SaidFacts } from './lineFacts';
import { tokensIn, type Token } from './lineTokens';
import { readRemark, type Remark } from './listRemark';

// Where a title ends cannot be told without the catalogue: "Bloodborne 15" has a price, and "Yakuza 0" has none. So a line
// has several readings, and whoever knows the titles chooses.

export interface CopyReading extends SaidFacts {
  title: string;
}

export interface ListLine {
  /** The longest title first. */
  readings: CopyReading[];
  /** What it says of other lines, if it turns out to name no game. */
  remark?: Remark;
  /** Unless it is a game's very title, it is a greeting, a total or the like. */
  looksLikeProse: boolean;
}

const LONGEST_LINE = 400;
const MARKUP =
  /\[\/?(?:[biu*]|list|t[rdh]|table|size|color|url)(?:=[^\]]*)?\]|\*\*|__|\p{Extended_Pictographic}|\p{Cf}|\ufe0f/giu;
export const STRUCK_PRICE = /(?:\[s\]|~~)[\d€.,\s-]+(?:\[\/s\]|~~)/gi;
const DOT_LEADER = / ?[._]{4,} ?/g;
const BULLET = /^(?:[\s\-–—*•·▪►>+#=~☐✓]|\[[ x]?\])*(?:\(?\d{1,3}(?:\.\)?|\)|:| -)\s+|\d{1,3}\t+(?=.*\p{L}))?/u;
/** As a chat app copies it: "[09/03, 19:02] Mia: " or "09.03.25, 19:02 - Mia: ". */
const CHAT_STAMP =
  /^(?:\[[\d\s.,/:apm]*\d:\d\d[\d\s.,/:apm]*\]|[\d./]+,? \d{1,2}:\d\d(?: [ap]m)? -) (?:[^:]{1,30}: )?/i;
const NUMBER_WORDS = ['two|zwei', 'three|drei', 'four|vier'];
const COPIES = new RegExp(String.raw`^(?:(\d{1,2}) ?[x×]|(\d|${NUMBER_WORDS.join('|')})(?: ?mal| copies of)) +`, 'i');
/** How a sentence leads up to a title, as in "I also have". */
const LEAD_IN =
  /^(?:(?:i|i['’]ve|we|also|and|plus|oh|ach|then|next|lastly|finally|first(?:ly)?|have|got|found|there(?:['’]s| is)|selling|(?:a |one )?copy of|ich|wir|und|dann|dazu|noch|auch|au(?:ß|ss)erdem|habe?|hätte|gibt es|verkaufe|biete),? )+/i;
const ABOUT_THE_SALE =
  /\b(?:for sale|to sell|get rid of|post is|tracked|wts|fs:|(?:zu )?verkaufen|\w*sammlung\w*|preisliste|price list|(?:komplett|gesamt|paket)preis|regards|grüßen?|sent from|gesendet)(?!\w)/i;
const PROSE =
  /^(?:ab \d+|edit|update|hallo|hello|hi|hey|moin|servus|guten|summe|gesamt\w*|insgesamt|zusammen|(?:sub)?total|sum|versand\w*|porto|postage|shipping|(?:selbst)?abholung|collection|pick ?up|(?:good )?(?:morning|afternoon|evening)|paypal|zahlung|payment|privatverkauf|danke|thanks?|cheers|lg|vg|gru(?:ß|ss)|grüße|viele|preise|prices|alles?|all|bei|ich|i|verkaufe|selling|biete)\b|[a-zäöüß]\?$|:$/i;
const GOES_ON_ABOUT_ALL = /[.!] (?:all|alles?|everything|jedes) /i;
const MOST_TITLE_WORDS = 14;

const trimmed = (title: string): string => title.replace(/^[\s\])\-–—:,;|/"]+|[\s([\-–—:,;|/=>@~"?]+$/g, '');

/** Cells are parted by tabs. */
export function readListLine(written: string): ListLine {
  const plain = written
    .slice(0, LONGEST_LINE)
    .normalize()
    .replace(/\[\/t[dh]\]/gi, '\t')
    .replace(STRUCK_PRICE, '')
    .replace(MARKUP, '')
    .replace(DOT_LEADER, ' - ')
    .replace(/[^\S\t]+/g, ' ')
    .trim();
  const bare = plain.replace(CHAT_STAMP, '').replace(BULLET, '');
  const copies = COPIES.exec(bare);
  const line = bare.slice(copies?.[0].length ?? 0);
  const tokens = tokensIn(line);

  // A platform or a price may also stand before the title. "Wii Sports" is read both ways.
  const starts = [0];
  for (const token of tokens)
    if (trimmed(line.slice(starts[starts.length - 1], token.start).replace(/[([]/g, '')) === '' && !token.number)
      starts.push(token.end);
  const hasPrice = tokens.some(token => token.price);
  const leadIn = hasPrice ? (LEAD_IN.exec(line)?.[0].length ?? 0) : 0;
  const readings = [...starts, ...(leadIn > 0 ? [leadIn] : [])].flatMap(start => readingsFrom(line, start, tokens));
  if (copies) for (const reading of readings) reading.copies = numberMeant(copies[1] ?? copies[2]);

  const shortest = readings[readings.length - 1]?.title ?? '';
  const isWordy = shortest.split(' ').length > MOST_TITLE_WORDS / (/[.!] /.test(shortest) ? 2 : 1);
  const isAboutTheSale = ABOUT_THE_SALE.test(shortest) || (ABOUT_THE_SALE.test(line) && !hasPrice);
  return {
    readings,
    remark: readRemark(line),
    looksLikeProse: PROSE.test(line.slice(leadIn)) || GOES_ON_ABOUT_ALL.test(line) || isWordy || isAboutTheSale,
  };
}

function numberMeant(text: string): number {
  return Number(text) || 2 + NUMBER_WORDS.findIndex(words => words.split('|').includes(text.toLowerCase()));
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
