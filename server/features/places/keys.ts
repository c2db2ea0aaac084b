import { wordsOf } from '../../infra/text/words';

const LONG_FORMS: Record<string, string> = { saint: 'st', sankt: 'st', sint: 'st' };

/** Köln, Koeln and Koln have one key, and so have Sankt Pölten and St. Poelten. */
export function townKey(name: string): string {
  return wordsOf(name)
    .map(word => LONG_FORMS[word] ?? word)
    .join(' ')
    .replace(/([aou])e+/g, '$1');
}

/** The mark keeps postcodes and towns apart in one index. */
export function postcodeKey(postcode: string): string {
  return `#${wordsOf(postcode).join('')}`;
}
