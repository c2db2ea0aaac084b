import { kmBetween, type Position, toPoint } from '../../../src/utils/rules/distance';
import { unknownPlace } from '../../../src/utils/rules/placeTerms';
import type { Place } from '../../../src/utils/rules/views';
import { readFact } from '../../infra/db/facts';
import type { Db } from '../../infra/db/open';
import type { Row } from '../../infra/db/schema';
import { invalid } from '../../infra/errors';
import { postcodeKey, townKey } from './keys';

type PlaceRow = Row<'places'>;

const SUGGESTIONS = 8;
const SAME_TOWN_KM = 15;
// Prices are in euros, so a town in these countries is the likelier one.
const EURO_COUNTRIES = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(' ');

export function toPlace({ id, country, postcode, town, region, lat, lng }: PlaceRow): Place {
  return { id: String(id), country, postcode, town, region, lat, lng };
}

export function isSameTown(a: Position, b: Position): boolean {
  return kmBetween(toPoint(a), toPoint(b)) <= SAME_TOWN_KM;
}

export async function placeById(db: Db, id: number): Promise<PlaceRow> {
  const place = await db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
  if (!place) throw invalid({ placeId: 'Choose a place from the list' });
  return place;
}

/** Keys to try in turn for what a person typed: a postcode, a town, or both as on an envelope. */
function keysFor(typed: string): string[] {
  const text = typed.trim().replace(/^[a-z]{1,2}-(?=\d)/i, '');
  const town = townKey(
    text
      .replace(/\d+/g, ' ')
      .split(',')
      .find(part => part.trim()) ?? '',
  );
  if (!/\d/.test(text)) return town ? [town] : [];
  // Files have only the first part of a Dutch ("2741 JV") or British ("SW1A 1AA") postcode.
  const postcodes = [text, /\d[\d\s-]*\d/.exec(text)?.[0], /^[a-z]\w+(?=\s)/i.exec(text)?.[0].match(/^.*\d.*$/)?.[0]];
  return [
    ...postcodes.flatMap(postcode => (postcode ? postcodeKey(postcode) : [])),
    ...(town.length > 2 ? [town] : []),
  ];
}

/** Places that start with what was typed: exact names first, then countries whose postcodes are imported. */
export async function searchPlaces(db: Db, typed: string, country?: string): Promise<PlaceRow[]> {
  const homeCountries = (await readFact<string[]>(db, 'postcodeCountries')) ?? [];
  for (const [attempt, key] of keysFor(typed).entries()) {
    // Only the whole text may be the start of a longer key: "2741 JV" is not on its way to 27412.
    const last = attempt === 0 ? `${key}\uffff` : key;
    const places = await db
      .selectFrom('places')
      .selectAll()
      .where('searchKey', '>=', key)
      .where('searchKey', '<=', last)
      .$if(country !== undefined, query => query.where('country', '=', country ?? ''))
      .orderBy(place => place('searchKey', '=', key), 'desc')
      .orderBy(place => place('country', 'in', ['', ...homeCountries]), 'desc')
      .orderBy(place => place('country', 'in', EURO_COUNTRIES), 'desc')
      .orderBy(place => place.fn('length', ['searchKey']))
      .orderBy('searchKey')
      .orderBy('id')
      .limit(SUGGESTIONS)
      .execute();
    if (places.length > 0) return places;
  }
  return [];
}

/** The one place with this postcode or name. Anything less certain is refused under the field's name. */
export async function resolvePlace(
  db: Db,
  field: 'postcode' | 'town',
  typed: string,
  country?: string,
): Promise<PlaceRow> {
  const keys = keysFor(typed);
  const [place, ...others] = (await searchPlaces(db, typed, country)).filter(found => keys.includes(found.searchKey));
  if (!place) throw invalid({ [field]: unknownPlace(typed) });
  const rivals = others.filter(other => !isSameTown(other, place));
  if (rivals.some(rival => rival.country !== place.country))
    throw invalid({ country: `“${typed}” is in several countries. Give the country too` });
  if (rivals.length > 0)
    throw invalid({
      [field]: `Several towns are called ${place.town}. Give the postcode, or choose one from the list`,
    });
  return place;
}
