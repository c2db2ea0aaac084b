import { inBatches, insertAll } from '#server/infra/db/bulk';
import { readFact, writeFact } from '#server/infra/db/facts';
import type { Db, Row } from '#server/infra/db/schema';
import { groupBy } from '#server/infra/lists';
import { emptyTally, type Tally } from '#server/infra/text/tally';
import type { Progress } from '#server/infra/text/terminal';
import { isSameTown, kmApart } from './geometry';
import type { PostcodeRow } from './geonames';
import { highest } from './lists';
import { planPlaces, type FalseTown, type NewPlace, type Plan } from './plan';

type Keyed = Pick<NewPlace, 'country' | 'searchKey'>;

const nameOf = (place: Keyed): string => `${place.country} ${place.searchKey}`;

/** Stores each postcode once, at the centre of its rows, and makes the file's place names searchable as towns. */
export async function importPostcodes(db: Db, rows: PostcodeRow[], progress?: Progress): Promise<Tally> {
  const countries = [...new Set(rows.map(row => row.country))];
  const knownTowns = await db
    .selectFrom('places')
    .select(['country', 'town', 'region', 'lat', 'lng', 'population'])
    .where('country', 'in', ['', ...countries])
    .where('population', '>', 0)
    .execute();
  const plan = planPlaces(rows, knownTowns);

  await retireFalseTowns(db, plan);
  const tally = await mergePlaces(db, [...plan.postcodes, ...plan.towns], progress);
  // Under the lock, or two imports at once would each drop the other's country.
  await db.transaction().execute(async transaction => {
    const known = (await readFact<string[]>(transaction, 'postcodeCountries')) ?? [];
    await writeFact(transaction, 'postcodeCountries', [...new Set([...known, ...countries])]);
  });
  return tally;
}

async function storedLike(db: Db, places: Keyed[]): Promise<Map<string, Row<'places'>[]>> {
  const keys = places.map(place => place.searchKey);
  const stored = db.selectFrom('places').selectAll().where('searchKey', 'in', keys).where('isRetired', '=', 0);
  return groupBy(await stored.execute(), nameOf);
}

/** Counts postcodes. A stored postcode keeps its id and takes the new name and centre; a stored town stays as it is. */
async function mergePlaces(db: Db, places: NewPlace[], progress?: Progress): Promise<Tally> {
  const tally = emptyTally();
  await inBatches(
    db,
    places,
    async (transaction, batch) => {
      const stored = await storedLike(transaction, batch);
      const added: NewPlace[] = [];
      for (const place of batch) {
        const match = stored.get(nameOf(place))?.find(other => place.postcode !== null || isSameTown(other, place));
        if (!match) added.push(place);
        if (place.postcode === null) continue;
        const isChanged = match && (match.town !== place.town || match.lat !== place.lat || match.lng !== place.lng);
        if (isChanged) await transaction.updateTable('places').set(place).where('id', '=', match.id).execute();
        tally[match ? (isChanged ? 'updated' : 'unchanged') : 'added']++;
      }
      await insertAll(transaction, 'places', added);
    },
    progress,
  );
  return tally;
}

/** Release 0.1.0 stored companies and strays as towns. Whoever chose one keeps it, under the real town's name. */
async function retireFalseTowns(db: Db, { towns, falseTowns }: Plan): Promise<void> {
  const realTowns = groupBy(towns, nameOf);
  const retire = async (transaction: Db, place: Row<'places'>, namesakes: FalseTown[]): Promise<void> => {
    if (place.population > 0 || realTowns.get(nameOf(place))?.some(town => isSameTown(town, place))) return;
    const nearest = highest(namesakes, town => -kmApart(town, place));
    if (!nearest || !isSameTown(nearest, place)) return;
    const changes = { isRetired: 1, town: nearest.realTown };
    await transaction.updateTable('places').set(changes).where('id', '=', place.id).execute();
  };
  await inBatches(db, [...groupBy(falseTowns, nameOf)], async (transaction, batch) => {
    const stored = await storedLike(
      transaction,
      batch.map(([, [town]]) => town),
    );
    for (const [name, namesakes] of batch)
      for (const place of stored.get(name) ?? []) await retire(transaction, place, namesakes);
  });
}
