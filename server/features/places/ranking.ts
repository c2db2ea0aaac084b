import { sql } from 'kysely';
import { readFact } from '#server/infra/db/facts';
import type { Db, Row } from '#server/infra/db/schema';
import { EURO_COUNTRIES } from './countries';
import { isSameTown } from './geometry';

/** `weight` says how likely it is that a member means this place. */
export type RankedPlace = Row<'places'> & { weight: number };

export interface Found {
  /** What to offer, best first. */
  places: RankedPlace[];
  /** The places that the text names in full, best first, and does not merely start. */
  named: RankedPlace[];
  /** The one of those to take when none is picked. */
  meant: RankedPlace | null;
}

export const NOTHING: Found = { places: [], named: [], meant: null };
export const SUGGESTIONS = 8;

// Added to every population, so that villages count as of like size whether theirs is known or not.
const VILLAGE = 2000;
const HOME_FACTOR = 50;
const EURO_FACTOR = 10;
const CLEAR_LEAD = 5;
/** What any place in a country whose postcodes are imported weighs at least. */
export const HOME_VILLAGE_WEIGHT = VILLAGE * HOME_FACTOR;

/** The weightiest offered places whose keys lie in a range. */
export type PlaceReader = (from: string, to: string, limit: number) => Promise<RankedPlace[]>;

export async function placeReader(db: Db, country: string | undefined): Promise<PlaceReader> {
  const homeCountries = (await readFact<string[]>(db, 'postcodeCountries')) ?? [];
  const weight = sql<number>`(population + ${sql.lit(VILLAGE)}) * case
    when country in (${sql.join(['', ...homeCountries])}) then ${sql.lit(HOME_FACTOR)}
    when country in (${sql.join(EURO_COUNTRIES)}) then ${sql.lit(EURO_FACTOR)}
    else 1 end`;
  return (from, to, limit) =>
    db
      .selectFrom('places')
      .selectAll()
      .select(weight.as('weight'))
      .where('searchKey', '>=', from)
      .where('searchKey', '<=', to)
      .where('isRetired', '=', 0)
      .$if(country !== undefined, query => query.where('country', '=', country ?? ''))
      .orderBy('weight', 'desc')
      .orderBy('searchKey')
      .orderBy('id')
      .limit(limit)
      .execute();
}

/** Of namesakes, best first, those that could be meant as well as the first. */
export function rivalsOf([best, ...others]: RankedPlace[]): RankedPlace[] {
  return others.filter(
    other =>
      // Nothing says which country a postcode is in, whatever the size of its town.
      (other.postcode !== null || other.weight * CLEAR_LEAD > best.weight) && !isSameTown(other, best),
  );
}

export function foundAmong(named: RankedPlace[], offered: RankedPlace[] = named): Found {
  const places: RankedPlace[] = [];
  for (const place of offered) {
    if (places.length === SUGGESTIONS) break;
    if (!places.some(other => isRepeat(place, other))) places.push(place);
  }
  return { places, named, meant: named.length > 0 && rivalsOf(named).length === 0 ? named[0] : null };
}

function isRepeat(a: RankedPlace, b: RankedPlace): boolean {
  return a.searchKey === b.searchKey && a.country === b.country && isSameTown(a, b);
}
