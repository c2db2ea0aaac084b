// Finds the ads that may match, by their games alone and from covering indexes. The rule has the last word.
import { expressionBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { PAGE_PROBE } from '#server/infra/db/paging';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import { chunksOf } from '#server/infra/lists';
import { FARTHEST_KM, type Position } from '#src/utils/rules/place/distance';
import { type Area, areaAround } from './area';
import { isAmong, isUpForSwap } from './sides';

/** What some ads of one member offer and ask for, and where they are. */
export interface Interest {
  offered: number[];
  wanted: number[];
  positions: Position[];
}

export interface Sizes {
  /** Few enough that other requests hardly wait while they are read. */
  rowsPerRead: number;
  /** A side with fewer rows is read whole. */
  fewRows: number;
}

const FIRST_RING_KM = 10;
/** About as many candidates as fill a page, since some fail the rule and some lie in an area's corners. */
const ENOUGH = 1.5 * PAGE_PROBE;
/** Up to so many games are looked up in a wishlist one by one. For more, it is quicker to go through the wishlist. */
const FEW_GAMES = 3;
const ad = expressionBuilder<Tables, 'ads'>();

/**
 * Starts from the side with fewer rows: those who want the offered games, or the ads for the wanted ones. Where both
 * are many, so are the matches, and it reads outwards in rings until one holds the page.
 * `reach` gives the distance beyond which no match can get on the page any more.
 */
export async function* candidateIds(
  db: Db,
  interest: Interest,
  { rowsPerRead, fewRows }: Sizes,
  reach: () => number,
): AsyncGenerator<number[]> {
  const supply = await countUpTo(db, adsFor(db, interest.wanted).select('gameId'), fewRows);
  if (supply === 0) return;
  const suitors = selectSuitors(db, interest.offered);
  if ((await countUpTo(db, suitors, supply)) < supply) {
    const sellerIds = new Set((await suitors.execute()).map(row => row.userId));
    return yield* adsOfSellers(db, [...sellerIds], interest.wanted, rowsPerRead);
  }

  let inner: Area | null = null;
  const waiting: number[] = [];
  for (let km = supply < fewRows ? FARTHEST_KM : FIRST_RING_KM, seen = 0; ;) {
    const outer = areaAround(interest.positions, km);
    for await (const ids of adsInRing(db, interest, outer, inner, rowsPerRead)) {
      waiting.push(...ids);
      seen += ids.length;
      // Too few to fill a page wait for more, which saves reads. The empty list gives others their turn.
      yield seen < PAGE_PROBE ? [] : waiting.splice(0);
    }
    if (km >= reach()) return yield waiting;
    inner = outer;
    km = Math.min(reach(), widened(km, seen));
  }
}

/** The radius that would hold enough candidates, if they are spread as evenly as those seen so far. */
function widened(km: number, seen: number): number {
  return Math.ceil(km * Math.max(1.3, Math.sqrt(ENOUGH / (seen + 1))));
}

function adsFor(db: Db, gameIds: number[]) {
  return db.selectFrom('ads').where(isUpForSwap).where('ads.gameId', 'in', gameIds);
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

async function* adsOfSellers(db: Db, sellerIds: number[], wanted: number[], perRead: number): AsyncGenerator<number[]> {
  for (const some of chunksOf(sellerIds, perRead)) {
    const ads = db.selectFrom('ads').select('id').where(isUpForSwap).where('sellerId', 'in', some);
    yield (await ads.where(isAmong('ads.gameId', wanted)).execute()).map(({ id }) => id);
  }
}

type Mark = Pick<Row<'ads'>, 'gameId' | 'lat' | 'id'>;

async function* adsInRing(
  db: Db,
  { offered, wanted }: Interest,
  outer: Area,
  inner: Area | null,
  perRead: number,
): AsyncGenerator<number[]> {
  const wishes = ad.selectFrom('wishes').select('wishes.userId').whereRef('wishes.userId', '=', 'ads.sellerId');
  // Selected and not filtered by, so that the limit also bounds the wishlists that one read looks into.
  const isKeen = ad.or([
    ad('exchangeGameId', 'is not', null),
    ad.exists(
      offered.length <= FEW_GAMES
        ? wishes.where('wishes.gameId', 'in', offered)
        : wishes.where(isAmong('wishes.gameId', offered)),
    ),
  ]);
  for (let last: Mark | undefined; ;) {
    const fromGameId = last?.gameId ?? 0;
    let query = adsFor(
      db,
      wanted.filter(gameId => gameId >= fromGameId),
    )
      .select(['gameId', 'lat', 'id', isKeen.as('isKeen')])
      .where(isIn(outer))
      .where(ad.or([ad('exchangeMode', '=', sql.lit('any')), isAmong('ads.exchangeGameId', offered)]));
    if (inner) query = query.where(ad.not(isIn(inner)));
    if (last) query = query.where(comesAfter(last));
    const rows = await query.orderBy('gameId').orderBy('lat').orderBy('id').limit(perRead).execute();
    yield rows.filter(row => row.isKeen).map(({ id }) => id);
    if (rows.length < perRead) return;
    last = rows[rows.length - 1];
  }
}

function isIn({ south, north, west, east }: Area) {
  return ad.and([ad.between('lat', south, north), ad.between('lng', west, east)]);
}

/** Among the ads for the mark's game and later ones. */
function comesAfter({ gameId, lat, id }: Mark) {
  return ad.or([ad('gameId', '!=', gameId), ad('lat', '>', lat), ad('lat', '=', lat).and('id', '>', id)]);
}
