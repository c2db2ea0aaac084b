import type { Db } from '#server/infra/db/schema';
import { splitCountryPrefix } from './countries';
import { type Found, NOTHING, placeReader } from './ranking';
import { searchPostcodes } from './searchPostcodes';
import { searchTowns } from './searchTowns';

/** Reads what a person typed: a postcode, a town, or both. */
export async function searchPlaces(db: Db, typed: string, country?: string): Promise<Found> {
  const text = typed.trim();
  const read = await placeReader(db, country);
  if (!/\d/.test(text)) return searchTowns(read, text);

  const prefixed = splitCountryPrefix(text);
  const asWritten = prefixed?.hasDash ? NOTHING : await searchPostcodes(read, text);
  // "NL 2741" names its country, where "DE1" is a postcode in Derby.
  const startsWithPostcode = asWritten.places.some(place => /^#[a-z]/.test(place.searchKey));
  if (prefixed && !startsWithPostcode && (country ?? prefixed.country) === prefixed.country) {
    const found = await searchPostcodes(await placeReader(db, prefixed.country), prefixed.rest);
    if (found.places.length > 0) return found;
  }
  // A few names have a digit, such as 2e Exloërmond.
  return asWritten.places.length > 0 ? asWritten : searchTowns(read, text);
}
