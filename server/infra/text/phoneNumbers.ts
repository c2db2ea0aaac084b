// Ads are full of digits: prices, years, barcodes, serials and versions. So a run of them is a phone number only if it
// begins as one is dialled, has the shape of a North American one, or is announced as one.
const DIGITS = { least: 9, leastAnnounced: 7, most: 15 };
/** How many characters before a run can say what it is. */
const LABEL_LENGTH = 24;
const PHONE = '☎';

/** Digits with what may part a number's groups. Every repeat is bounded, which keeps the time linear in the text. */
const RUN = /[(+]{0,2} ?\d(?:[ ()./-]{0,3}\d){0,60}/g;
const PHONE_WORD =
  /(?:[☎📞📱]|(?<!\p{L})(?:call|text|sms|t[eé]l|telefoo?n|(?:tele)?phone|mobile?|cell|handy|whats ?app|wa|telegram|signal|viber))(?: (?:me|us|on|at|is|number|no|nr)){0,3}[ .:]{0,3}(?=[(+\d])/giu;
/** A code's name, or its own first part, as in CUSA-12345. */
const CODE_BEFORE =
  /(?:(?<!\p{L})(?:ean|upc|gtin|isbn|barcode|serial|s\/n|code|model|versions?)[ .:#]*|\p{L}-?|\d,)$/iu;
const NORTH_AMERICAN = /^(?:1[ .-])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[.-])\d{3}[.-]\d{4}(?!\d)/;
/** A country's code, or a trunk zero that is not a decimal's or padding. */
const DIALLED = /(?<=^|[ (])(?:\+ ?[1-9]|00 ?[1-9]|0 ?[1-9])/;
const DATE = /(?<![\d.])(?:\d\d?([./-])\d\d?\1|\d\d?[./])(?:19|20)\d\d(?!\d)/g;
/** With a year of two digits, day and month must be possible, and no further pair may follow as in 06.12.11.10.09. */
const SHORT_DATE =
  /(?<!\d|\+[\d ()./-]{1,24})(?=\d\d?([./-]))(?<!\d\1)(?:[0-2]?\d|3[01])\1(?:[0-2]?\d|3[01])\1\d\d(?!\1?\d)/g;
const YEARS = /^(?:(?:19|20)\d\d\D*)+$/;

/** UPC and EAN codes end in a check digit, and are written whole or with their first digit apart. */
function isBarcode(run: string): boolean {
  const digits = [...run.replace(/\D/g, '')].reverse();
  if (![12, 13].includes(digits.length) || !/^(?:\d+|\d[ -][\d -]+)$/.test(run)) return false;
  return digits.reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 === 0;
}

/** Such as 06 08 11 13 14, the years of a sports game: short numbers that rise in small steps. */
function isSeries(groups: string[]): boolean {
  const steps = groups.slice(1).map((group, index) => Number(group) - Number(groups[index]));
  return steps.length > 1 && steps.every(step => step > 0 && step < 10);
}

/** Versions and prices have full stops inside and other marks between. */
function isDecimalList(run: string): boolean {
  return run.split(/[ /-]+/).filter(item => item.includes('.')).length > 1;
}

/** A number may be followed by a price or a time, so it is enough that its first groups have the right length. */
function beginsWithNumber(run: string, leastDigits: number): boolean {
  const groups = run.match(/\d+/g) ?? [];
  if (isSeries(groups) || isDecimalList(run) || YEARS.test(run)) return false;
  let length = 0;
  return groups.some(group => (length += group.length) >= leastDigits && length <= DIGITS.most);
}

function holdsPhoneNumber(run: string, before: string): boolean {
  if (before.endsWith(PHONE)) return beginsWithNumber(run, DIGITS.leastAnnounced);
  const isCode = /^\d/.test(run) && CODE_BEFORE.test(before);
  if (isCode || isBarcode(run)) return false;
  const start = run.search(DIALLED);
  return NORTH_AMERICAN.test(run) || (start >= 0 && beginsWithNumber(run.slice(start), DIGITS.least));
}

export function hasPhoneNumber(typed: string): boolean {
  const text = typed
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(DATE, ';')
    .replace(SHORT_DATE, ';')
    .replace(PHONE_WORD, PHONE);
  return [...text.matchAll(RUN)].some(({ 0: found, index }) => {
    const run = found.trimStart();
    const start = index + found.length - run.length;
    return holdsPhoneNumber(run, text.slice(Math.max(0, start - LABEL_LENGTH), start));
  });
}
