// Ads are full of digits: prices, years, barcodes, serials and versions. So a run of them is a phone number only if it
// begins as one is dialled, has the shape of a North American one, or is announced as one.
const MIN_DIGITS = 9;
const MAX_DIGITS = 15;
/** A local number that is announced can be this short. */
const MIN_ANNOUNCED_DIGITS = 7;
/** How many characters before a run can name it. */
const LABEL_LENGTH = 24;

/** Digits with what may part a number's groups. One that begins inside a word, as in CUSA-12345, is a serial. */
const RUN = /(?<![\p{L}\d]-|\p{L}|\d[.,]?)\(?\+? ?\(?\d(?:[ ()./-]{0,3}\d){5,30}/gu;
const PHONE_WORD =
  /(?<!\p{L})(call|text|sms|tel|tél|telefoo?n|(?:tele)?phone|mobile?|cell|handy|anrufen|whats ?app|wa|telegram|signal|viber)(?: (?:me|us|on|at|is|number|no|nr|unter))*[ .:]{0,3}(?=[(+\d]|$)/giu;
const CODE_WORD = /(?<!\p{L})(?:ean|upc|gtin|isbn|jan|barcode|serial|s\/n|code|model|part|versions?)\P{L}*$/iu;
const NORTH_AMERICAN = /^(?:1[ .-])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[.-])\d{3}[.-]\d{4}$/;
const DATE = /(?<![\d.])(?:\d\d?([./-])\d\d?\1(?:19|20)?\d\d|\d\d?[./](?:19|20)\d\d)(?!\d|[./-]\d)/g;
const YEARS = /^(?:(?:19|20)\d\d\D*)+$/;

/** UPC and EAN codes end in a check digit, and are written whole or with their first digit apart. */
function isBarcode(run: string, digits: string): boolean {
  if (![12, 13].includes(digits.length) || !/^(?:\d+|\d[ -][\d -]+)$/.test(run)) return false;
  return [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 === 0;
}

/** Such as 01 02 03 04 05, the parts of a series. */
function isCounting(groups: string[]): boolean {
  return groups.length > 2 && groups.every((group, index) => Number(group) === Number(groups[0]) + index);
}

/** Versions and prices have full stops inside and other marks between. */
function isDecimalList(run: string): boolean {
  return run.split(/[ /-]+/).filter(item => item.includes('.')).length > 1;
}

function isPhoneNumber(run: string, before: string): boolean {
  const groups = run.match(/\d+/g) ?? [];
  const digits = groups.join('');
  if (CODE_WORD.test(before) || YEARS.test(run) || isCounting(groups) || isDecimalList(run)) return false;
  if (before.endsWith('☎')) return digits.length >= MIN_ANNOUNCED_DIGITS;
  if (digits.length < MIN_DIGITS || isBarcode(run, digits)) return false;
  // A number may be followed by a price or a time, so it is enough that some first groups make one.
  const fits = groups.some((_, last) => {
    const { length } = groups.slice(0, last + 1).join('');
    return length >= MIN_DIGITS && length <= MAX_DIGITS;
  });
  return fits && (/^\(?(?:\+|0)/.test(run) || NORTH_AMERICAN.test(run));
}

export function hasPhoneNumber(typed: string): boolean {
  const text = typed
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(DATE, ';')
    .replace(PHONE_WORD, '☎')
    .replace(/[☎📞📱][ :]*/gu, '☎');
  return [...text.matchAll(RUN)].some(({ 0: run, index }) =>
    isPhoneNumber(run.trim(), text.slice(Math.max(0, index - LABEL_LENGTH), index)),
  );
}
