import { unknownPlace } from '#src/utils/rules/place/placeTerms';
import type { Place } from '#src/utils/rules/place/placeViews';
import { phrase } from '#src/utils/text/phrase';
import type { Db, Row } from '#server/infra/db/schema';
import { invalid } from '#server/infra/errors';
import { rivalsOf, type Found } from './ranking';
import { searchPlaces } from './search';

type PlaceRow = Row<'places'>;

interface Where {
  /** The place must be in this country. */
  country?: string;
  /** Where to look first, if no country is given. */
  usualCountry?: string | null;
}

export function toPlace({ id, country, postcode, town, region, lat, lng }: PlaceRow): Place {
  return { id: String(id), country, postcode, town, region, lat, lng };
}

export async function placeById(db: Db, id: number): Promise<PlaceRow> {
  const place = await db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
  if (!place) throw invalid({ placeId: 'refusal.unlistedPlace' });
  return place;
}

/** The one place with this postcode or name, or by far the likeliest. Anything less is refused under the field's name. */
export async function resolvePlace(db: Db, field: 'postcode' | 'town', typed: string, where: Where): Promise<PlaceRow> {
  const { named, meant } = await searchFrom(db, typed, where);
  if (meant) return meant;
  if (named.length === 0) throw invalid({ [field]: unknownPlace(typed) });
  const [best] = named;
  const rivals = rivalsOf(named);
  if (rivals.some(rival => rival.country !== best.country))
    throw invalid({ country: phrase('refusal.severalCountries', { typed }) });
  throw invalid({
    [field]: rivals[0].postcode
      ? phrase('refusal.postcodeElsewhere', { postcode: rivals[0].postcode, town: rivals[0].town, typed: best.town })
      : phrase('refusal.severalTowns', { typed }),
  });
}

async function searchFrom(db: Db, typed: string, { country, usualCountry }: Where): Promise<Found> {
  if (country || !usualCountry) return searchPlaces(db, typed, country);
  const atHome = await searchPlaces(db, typed, usualCountry);
  // Digits alone that are no postcode at home are a slip, not a move abroad.
  if (!/\p{L}/u.test(typed)) return atHome;
  const anywhere = await searchPlaces(db, typed);
  // A text of several parts can tell its country. A bare name is the one at home, if there is one.
  const isToldByText = /[\d,(]/.test(typed) && anywhere.meant !== null;
  return atHome.named.length === 0 || isToldByText ? anywhere : atHome;
}
