import { haversine, type Position, toPoint } from '../../../src/utils/rules/distance';
import { inBatches, insertAll } from '../../infra/db/bulk';
import { readFact, writeFact } from '../../infra/db/facts';
import type { Db } from '../../infra/db/open';
import type { Row } from '../../infra/db/schema';
import { emptyTally, type Tally } from '../../infra/text/tally';
import type { Progress } from '../../infra/text/terminal';
import type { PostcodeRow } from './geonames';
import { postcodeKey, townKey } from './keys';
import { isSameTown } from './lookup';

type NewPlace = Omit<Row<'places'>, 'id'>;

/** Stores each postcode once, at the centre of its rows, and makes the file's place names searchable as towns. */
export async function importPostcodes(db: Db, rows: PostcodeRow[], progress?: Progress): Promise<Tally> {
  const townName = (row: PostcodeRow): string => `${row.country} ${row.region} ${row.town}`;
  const towns = grouped(rows, townName);
  const postcodes = [...grouped(rows, row => `${row.country} ${postcodeKey(row.postcode)}`).values()].map(
    (group): NewPlace => {
      const centre = centreOf(group);
      const offCentre = (row: PostcodeRow): number => haversine(toPoint(row), toPoint(centre));
      // The name with the most postcodes is the town among the villages; failing that, the most central one.
      const size = (row: PostcodeRow): number => towns.get(townName(row))?.length ?? 0;
      const [{ country, postcode, town, region }] = group.sort(
        (a, b) => size(b) - size(a) || offCentre(a) - offCentre(b),
      );
      return { country, postcode, town, region, searchKey: postcodeKey(postcode), ...centre };
    },
  );
  const names = [...towns.values()].flatMap(clusters).map((group): NewPlace => {
    const [{ country, town, region }] = group;
    return { country, postcode: null, town, region, searchKey: townKey(town), ...centreOf(group) };
  });

  const tally = await mergePlaces(db, [...postcodes, ...names], progress);
  const known = (await readFact<string[]>(db, 'postcodeCountries')) ?? [];
  await writeFact(db, 'postcodeCountries', [...new Set([...known, ...postcodes.map(place => place.country)])]);
  return tally;
}

/** Counts postcodes. A stored postcode keeps its id and takes the new name and centre; a stored town stays as it is. */
async function mergePlaces(db: Db, places: NewPlace[], progress?: Progress): Promise<Tally> {
  const tally = emptyTally();
  const nameOf = (place: NewPlace): string => `${place.country} ${place.searchKey}`;
  await inBatches(
    db,
    places,
    async (transaction, batch) => {
      const keys = batch.map(place => place.searchKey);
      const stored = grouped(
        await transaction.selectFrom('places').selectAll().where('searchKey', 'in', keys).execute(),
        nameOf,
      );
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

function grouped<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** One region can have several villages of one name, far apart. A city's postcodes lie close to each other. */
function clusters(rows: PostcodeRow[]): PostcodeRow[][] {
  const groups: PostcodeRow[][] = [];
  for (const row of rows) {
    if (!groups.find(group => group.some(other => isSameTown(other, row)))?.push(row)) groups.push([row]);
  }
  return groups;
}

function centreOf(rows: Position[]): Position {
  const mean = (axis: keyof Position): number =>
    Number((rows.reduce((sum, row) => sum + row[axis], 0) / rows.length).toFixed(4));
  return { lat: mean('lat'), lng: mean('lng') };
}
