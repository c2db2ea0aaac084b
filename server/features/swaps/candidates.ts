import type { SelectQueryBuilder } from 'kysely';
import { PAGE_PROBE } from '#server/infra/db/paging';
import type { Db, Tables } from '#server/infra/db/schema';
import { chunksOf } from '#server/infra/lists';
import { FARTHEST_KM } from '#src/utils/rules/place/distance';
import { type Area, areaAround } from './area';
import type { Candidate, Interest, Opening } from './interest';
import { adsFor, Ring } from './Ring';
import { isAmong, isUpForSwap } from './sides';

export interface Sizes {
  /** Few enough that other requests hardly wait while they are read. */
  rowsPerRead: number;
  /** A side or a ring with fewer rows is read whole. */
  fewRows: number;
}
type Batches = AsyncGenerator<Candidate[]>;

const FIRST_RING_KM = 10;
/** About as many candidates as fill a page, since some fail the rule and some lie in an area's corners. */
const ENOUGH = 1.5 * PAGE_PROBE;

/**
 * Starts from the side with fewer rows: those who want the offered games, or the ads for the wanted ones. Where both
 * are many, so are the matches, and it reads outwards in rings until one holds the page.
 */
export async function* findCandidates(db: Db, interest: Interest, sizes: Sizes, opening: Opening): Batches {
  const supply = await countUpTo(db, adsFor(db, interest.wanted).select('gameId'), sizes.fewRows);
  if (supply === 0) return;
  const hasFewerSuitors = async (than: number): Promise<boolean> =>
    (await countUpTo(db, selectSuitors(db, interest.offered), than)) < than;
  if (!(await hasFewerSuitors(supply))) {
    const firstKm = supply < sizes.fewRows ? FARTHEST_KM : FIRST_RING_KM;
    if (yield* outwards(db, interest, sizes, opening, { firstKm, givesUp: hasFewerSuitors })) return;
  }
  const sellerIds = new Set((await selectSuitors(db, interest.offered).execute()).map(row => row.userId));
  for (const some of chunksOf([...sellerIds], sizes.rowsPerRead)) {
    const ads = db.selectFrom('ads').select(['id', 'lat', 'lng']).where(isUpForSwap).where('sellerId', 'in', some);
    yield ads.where(isAmong('ads.gameId', interest.wanted)).execute();
  }
}

interface Course {
  firstKm: number;
  /** Asked with the number of rows that were read without filling the page. */
  givesUp: (rows: number) => Promise<boolean>;
}

/**
 * A crowded ring is made thinner. One that is a kilometre wide has few places, whose newest ads come first.
 * Returns false if it gave up.
 */
async function* outwards(
  db: Db,
  interest: Interest,
  sizes: Sizes,
  opening: Opening,
  { firstKm, givesUp }: Course,
): AsyncGenerator<Candidate[], boolean> {
  let inner: Area | null = null;
  let [doneKm, crowdedKm, km] = [-1, Infinity, firstKm];
  for (let mostRows = sizes.fewRows, seen = 0; ;) {
    const ring: Ring = new Ring(db, interest, areaAround(interest.positions, km), inner);
    const rows = await countUpTo(db, ring.ads().select('gameId'), mostRows);
    if (rows === mostRows && km > doneKm + 1) {
      crowdedKm = km;
      // Rows grow with the area, and a town is small.
      km = doneKm + Math.ceil((km - doneKm) / 4);
      continue;
    }
    const batches = rows === mostRows ? ring.placeByPlace(sizes.rowsPerRead, opening) : ring.whole(sizes.rowsPerRead);
    if (rows > 0)
      for await (const batch of batches) {
        seen += batch.length;
        yield batch;
      }
    if (km >= opening.reachKm()) return true;
    // Where few of the rows are matches, more of them must be read anyway.
    if (seen < ENOUGH) mostRows += rows;
    if (rows > 0 && mostRows > 2 * sizes.fewRows && (await givesUp(mostRows))) return false;
    if (km >= crowdedKm || rows > 0) crowdedKm = Infinity;
    [inner, doneKm] = [ring.outer, km];
    km = Math.min(opening.reachKm(), widened(km, seen), Math.ceil((km + crowdedKm) / 2));
  }
}

/** The radius that would hold enough candidates, if they are spread as evenly as those seen so far. */
function widened(km: number, seen: number): number {
  return Math.ceil((km + 1) * Math.max(1.3, Math.sqrt(ENOUGH / (seen + 1))));
}

/** Those who wish for one of the games or name it in an ad, once for each time. */
function selectSuitors(db: Db, gameIds: number[]) {
  return db
    .selectFrom('wishes')
    .select('userId')
    .where('gameId', 'in', gameIds)
    .unionAll(
      db.selectFrom('ads').select('sellerId as userId').where(isUpForSwap).where('exchangeGameId', 'in', gameIds),
    );
}

async function countUpTo(db: Db, rows: SelectQueryBuilder<Tables, never, object>, most: number): Promise<number> {
  const counted = db.selectFrom(rows.limit(most).as('rows')).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}
