import { phrase, type Phrase } from '#src/utils/text/phrase';

export type ParsedMoney = { cents: number } | { error: Phrase };

const CURRENCY = /^(?:€|euros?|eur)\s*|\s*(?:€|euros?|eur)$/gi;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const THREE_DIGIT_TAIL = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Reads an amount in euros as people type it. A JSON number is never ambiguous, so it skips the guessing. */
export function parseMoney(input: string | number): ParsedMoney {
  const text = String(input)
    .trim()
    .replace(CURRENCY, '')
    .replace(/[.,][-–]$/, '');
  if (/^[-−]/.test(text)) return { error: 'invalid.amountNegative' };

  const plain = PLAIN.exec(text);
  if (plain && /\d/.test(text)) return toCents(plain[1], plain[2]);

  if (typeof input === 'string') {
    const tail = THREE_DIGIT_TAIL.exec(text);
    if (tail) {
      return {
        error: phrase('invalid.amountAmbiguous', {
          whole: Number(tail[1] + tail[2]),
          decimal: Number(`${tail[1]}.${tail[2].slice(0, 2)}`),
        }),
      };
    }
    const grouped = GROUPED.exec(text);
    if (grouped) return toCents(grouped[1].replace(/\D/g, ''), grouped[3]);
  }
  return { error: /^\d*[.,]\d+$/.test(text) ? 'invalid.amountDecimals' : 'invalid.amountFormat' };
}

function toCents(euros: string, fraction: string = ''): ParsedMoney {
  return { cents: Number(euros) * 100 + Number(fraction.padEnd(2, '0')) };
}

export function toEuros(cents: number): number;
export function toEuros(cents: number | null): number | null;
export function toEuros(cents: number | null): number | null {
  return cents === null ? null : cents / 100;
}

export function centsOf(euros: number): number {
  return Math.round(euros * 100);
}
