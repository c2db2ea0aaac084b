import { wordsOf } from '#server/infra/text/words';
import { splitCountryPrefix } from './countries';

const LONG_FORMS: Record<string, string> = { saint: 'st', sankt: 'st', sint: 'st' };

/** Köln, Koeln and Koln have one key, and so have Sankt Pölten and St. Poelten. */
export function townKey(name: string): string {
  return wordsOf(name)
    .map(word => LONG_FORMS[word] ?? word)
    .join(' ')
    .replace(/([aou])e+/g, '$1');
}

/** The key of a name without what only tells it from its namesakes: "am Main", "(Saale)", "-sur-Mer". */
export function shortTownKey(name: string): string {
  return townKey(name.replace(/(?<=\p{L}.)(\s*[(/,]|[ -]\p{Ll}+[ .'’-]+\p{L}).*/u, ''));
}

/** The mark keeps postcodes and towns apart in one index. */
export function postcodeKey(postcode: string): string {
  // Most are plain digits, and an import has too many to fold each.
  return `#${/^\d+$/.test(postcode) ? postcode : wordsOf(postcode).join('')}`;
}

/** Some files write the country before each postcode ("L-4906"), and people may leave it out. */
export function storedPostcodeKey({ country, postcode }: { country: string; postcode: string }): string {
  const prefixed = splitCountryPrefix(postcode);
  return postcodeKey(prefixed?.country === country ? prefixed.rest : postcode);
}
