import { isSameArea } from './geometry';
import { postcodeKey, townKey } from './keys';
import { type Found, foundAmong, NOTHING, type PlaceReader, type RankedPlace, SUGGESTIONS } from './ranking';
import { liesIn, searchTowns, startInOrder } from './searchTowns';

const COUNTRIES_WITH_ONE_POSTCODE = 100;
// Each finds a postcode, or the first part to which GeoNames cuts it, in a longer text.
const POSTCODE_PARTS = [
  /\b([a-z]{1,2}\d[a-z\d]?) ?\d[a-z][a-z\d]\b/i, // British and Canadian: SW1A 1AA, k1a0b1
  /\b([a-z]\d[\dw]) ?[a-z][a-z\d]{3}\b/i, // Irish: D02 X285
  /\b([a-z]{1,2}\d[a-z\d]*)\b/i,
  /(?<![a-z\d])(\d[\d -]*\d)/i, // 811 01, 1000-001, and the Dutch 2741 JV
  /\b(\d{4,})/, // 10001-1234
];

/** Places by a postcode or its start, or by a postcode and a town as on an envelope. */
export async function searchPostcodes(read: PlaceReader, typed: string): Promise<Found> {
  // Only the whole text may be the start of a longer key: "2741 JV" is not on its way to 27412.
  const key = postcodeKey(typed);
  const started = await read(key, `${key}\uffff`, SUGGESTIONS);
  if (started.length > 0) {
    const exact = await read(key, key, COUNTRIES_WITH_ONE_POSTCODE);
    return foundAmong(exact, [...exact, ...started]);
  }
  const postcodes = await postcodesWithin(read, typed);
  const name = townWithin(typed);
  if (name) return reconcile(postcodes, name, await searchTowns(read, name));
  return postcodes.length > 0 ? foundAmong(postcodes) : NOTHING;
}

async function postcodesWithin(read: PlaceReader, typed: string): Promise<RankedPlace[]> {
  for (const pattern of POSTCODE_PARTS) {
    const part = pattern.exec(typed)?.[1];
    const places = part ? await read(postcodeKey(part), postcodeKey(part), COUNTRIES_WITH_ONE_POSTCODE) : [];
    if (places.length > 0) return places;
  }
  return [];
}

function townWithin(typed: string): string | null {
  const name = typed
    .replace(/\b\d{4} [A-Z]{2}\b(?= \p{Lu}\p{Ll})/u, ' ') // The letters of a Dutch postcode
    .replace(/[a-z]*\d[a-z\d]{0,3}(?![\p{L}\d])|\d/giu, ' ')
    .replace(/^[\s,-]+/, '');
  return townKey(name).length > 2 ? name : null;
}

/** The town says which country's postcode is meant, and shows when it is one that we do not have. */
function reconcile(postcodes: RankedPlace[], name: string, towns: Found): Found {
  if (postcodes.length === 0) return towns;
  const key = townKey(name);
  const agreeing = postcodes.filter(
    place =>
      startInOrder(key.split(' '), townKey(place.town).split(' ')) ||
      liesIn(place, key) ||
      towns.named.some(town => isSameArea(town, place)),
  );
  if (agreeing.length > 0) return foundAmong(agreeing);
  if (towns.named.length === 0) return foundAmong(postcodes);
  const isAbroad = postcodes.every(place => place.country !== towns.named[0].country);
  return isAbroad ? towns : foundAmong([towns.named[0], ...postcodes]);
}
