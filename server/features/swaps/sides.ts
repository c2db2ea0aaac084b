// Reads ads as the rule for swaps needs them.
import { type Expression, expressionBuilder, sql } from 'kysely';
import { isReserved } from '#server/features/ads/offerSql';
import { blockedEitherWay } from '#server/features/members/blocks';
import { WISHED_AD_FIELDS } from '#server/features/wishlist/wishedAds';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import { groupBy } from '#server/infra/lists';
import type { SwapAd, SwapSide } from './swapMatch';

export interface Side extends SwapSide {
  ad: SwapAd & Pick<Row<'ads'>, 'id'>;
}

const ad = expressionBuilder<Tables, 'ads'>();

/** Written into the SQL, not bound, or the planner could not use the partial indexes. */
export const isUpForSwap = ad.and([
  ad('ads.status', '=', sql.lit('active')),
  ad('ads.exchangeMode', '!=', sql.lit('off')),
]);

/** A test of rows that are found by other columns. The sum keeps the planner from looking up every id for every row. */
export function isAmong(column: 'ads.gameId' | 'ads.exchangeGameId' | 'wishes.gameId', ids: number[]) {
  return ad(sql<number>`${sql.ref(column)} + 0`, 'in', ids);
}

/** One seller's ads for one game are copies of each other if they agree in all of these. */
const ALIKE_IN = [
  'platformId',
  'condition',
  'edition',
  'region',
  'exchangeMode',
  'exchangeGameId',
  'exchangePlatformId',
  'inPerson',
  'codEnabled',
  'lat',
  'lng',
] as const;

/** Those of the ads that can be swapped. The oldest unreserved copy stands for all, or 50 copies would be 50 matches. */
function selectSwappable(db: Db, ids: number[] | Expression<number>) {
  const oldestFreeCopy = db
    .selectFrom('ads')
    .select('ads.id')
    .where(isUpForSwap)
    .where('ads.sellerId', '=', sql.ref<number>('shown.sellerId'))
    .where('ads.gameId', '=', sql.ref<number>('shown.gameId'))
    .where(ad.and(ALIKE_IN.map(name => ad(`ads.${name}`, 'is not distinct from', sql.ref<never>(`shown.${name}`)))))
    .where(ad.not(isReserved))
    .orderBy('ads.id')
    .limit(1);
  return (
    db
      .selectFrom('ads as shown')
      .innerJoin('users', 'users.id', 'shown.sellerId')
      .leftJoin('places', 'places.id', 'users.placeId')
      .select(WISHED_AD_FIELDS.map(name => `shown.${name}` as const))
      .select(['shown.id', 'exchangeMode', 'exchangeGameId', 'exchangePlatformId', 'inPerson'])
      .select(['places.lat as homeLat', 'places.lng as homeLng'])
      .where('shown.id', 'in', ids)
      .where('shown.id', '=', oldestFreeCopy)
      // The ads of a member who is suspended or has left go in steps, so some may still be active.
      .where('users.suspendedAt', 'is', null)
      .where('users.email', 'is not', null)
  );
}

type SwappableRow = Side['ad'] & { homeLat: number | null; homeLng: number | null };

function toSide(row: SwappableRow, wishes: Side['wishes']): Side {
  const { homeLat: lat, homeLng: lng } = row;
  return {
    ad: row,
    wishes: row.exchangeMode === 'any' ? wishes : [],
    home: lat === null || lng === null ? null : { lat, lng },
  };
}

function selectWishes(db: Db) {
  return db.selectFrom('wishes').select(['userId', 'gameId', 'platformId', 'maxKm', 'region', 'boxedOnly']);
}

export async function readOwnSides(db: Db, memberId: number, gameIds: number[]): Promise<Side[]> {
  const own = db.selectFrom('ads').select('id').where(isUpForSwap).where('sellerId', '=', memberId);
  const ids = own.where('gameId', 'in', gameIds).$asScalar();
  const wishes = await selectWishes(db).where('userId', '=', memberId).execute();
  return (await selectSwappable(db, ids).execute()).map(row => toSide(row, wishes));
}

/** The ads that are open to this member, each with its seller's wishes for the `offered` games. */
export async function readOtherSides(db: Db, memberId: number, ids: number[], offered: number[]): Promise<Side[]> {
  const rows = await selectSwappable(db, ids)
    .where(({ not, ref }) => not(blockedEitherWay(memberId, ref('shown.sellerId'))))
    .execute();
  const sellerIds = [0, ...new Set(rows.map(row => row.sellerId))];
  const wishes = await selectWishes(db)
    .where('userId', 'in', sellerIds)
    .where(isAmong('wishes.gameId', offered))
    .execute();
  const bySeller = groupBy(wishes, wish => wish.userId);
  return rows.map(row => toSide(row, bySeller.get(row.sellerId) ?? []));
}

/** The games for which a side might swap. */
export function gamesWantedBy({ ad: { exchangeGameId }, wishes }: Side): number[] {
  return exchangeGameId === null ? wishes.map(wish => wish.gameId) : [exchangeGameId];
}
