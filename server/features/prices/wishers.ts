import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface Wishers {
  total: number;
  /** Those who want it on this platform or on any. */
  on: (platformId: PlatformId) => number;
}

/**
 * Counts each member once, however many items they have for the game. A suspended member cannot buy, so is left out.
 * It starts from the stored counts of items, and reads only the items of those two kinds of member.
 */
export async function countWishers(db: Db, gameId: number): Promise<Wishers> {
  const suspended = db.selectFrom('users').select('id').where('suspendedAt', 'is not', null);
  const repeaters = db
    .selectFrom('wishes')
    .select('userId as id')
    .where('gameId', '=', gameId)
    .where('isRepeat', '=', sql.lit(1));
  // For a plain union, SQLite would read all members in the order of their ids.
  const members = db.selectFrom(suspended.unionAll(repeaters).as('either')).select('id').distinct();
  const exceptions = db
    .selectFrom(members.as('members'))
    // Crossed, so that SQLite starts from these members and not from all the game's items.
    .crossJoin('wishes')
    .innerJoin('users', 'users.id', 'members.id')
    .whereRef('userId', '=', 'members.id')
    .where('gameId', '=', gameId)
    .select(row => [
      row.fn.coalesce('platformId', row.val('' as const)).as('platformId'),
      row.lit<number>(-1).as('wishes'),
      row.case().when('suspendedAt', 'is', null).then(row.ref('userId')).end().as('countsOnce'),
    ]);
  // One statement, so that both parts see the same moment.
  const rows = await db
    .selectFrom('wishCounts')
    .select(row => ['platformId', 'wishes', row.lit<number | null>(null).as('countsOnce')])
    .where('gameId', '=', gameId)
    .unionAll(exceptions)
    .execute();

  const count = (some: typeof rows): number =>
    some.reduce((sum, row) => sum + row.wishes, new Set(some.flatMap(row => row.countsOnce ?? [])).size);
  return { total: count(rows), on: platformId => count(rows.filter(row => [platformId, ''].includes(row.platformId))) };
}
