export type ParsedMoney = { cents: number } | { error: string };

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
  if (/^[-−]/.test(text)) return { error: 'An amount cannot be negative' };

  const plain = PLAIN.exec(text);
  if (plain && /\d/.test(text)) return toCents(plain[1], plain[2]);

  if (typeof input === 'string') {
    const tail = THREE_DIGIT_TAIL.exec(text);
    if (tail) {
      return {
        error: `Do you mean ${tail[1]}${tail[2]} € or ${tail[1]}.${tail[2].slice(0, 2)} €? Type the one you mean`,
      };
    }
    const grouped = GROUPED.exec(text);
    if (grouped) return toCents(grouped[1].replace(/\D/g, ''), grouped[3]);
  }
  return { error: /^\d*[.,]\d+$/.test(text) ? 'Use two decimals at most' : 'Enter an amount, such as 12.50' };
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

/** The text that an amount has in a form field; `parseMoney` reads it back unchanged. */
export function moneyText(euros: number | null): string {
  if (euros === null) return '';
  return Number.isInteger(euros) ? String(euros) : euros.toFixed(2);
}

export function formatMoney(euros: number): string {
  return `${moneyText(euros)} €`;
}
