import type { PlatformId } from '../../../src/utils/rules/platforms';
import type { Db } from '../../infra/db/open';

export interface Wishers {
  total: number;
  /** Those who want it on this platform or on any. */
  on: (platformId: PlatformId) => number;
}

/** Counts each member once, however many items they have for the game. A suspended member cannot buy, so is left out. */
export async function countWishers(db: Db, gameId: number): Promise<Wishers> {
  // Only a suspended member has this hash, and it has an index.
  const suspended = db.selectFrom('users').select('id').where('suspendedEmailHash', 'is not', null);
  const wishes = db.selectFrom('wishes').where('gameId', '=', gameId).where('userId', 'not in', suspended);
  const onAny = wishes.where('platformId', 'is', null);
  const particular = wishes
    .where('platformId', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('wishes as other')
            .select('other.userId')
            .where('other.gameId', '=', gameId)
            .where('other.platformId', 'is', null)
            .whereRef('other.userId', '=', 'wishes.userId'),
        ),
      ),
    );

  const count = db.fn.countAll<number>().as('count');
  const any = await onAny.select(count).executeTakeFirstOrThrow();
  const byPlatform = await particular.select(['platformId', count]).groupBy('platformId').execute();
  const others = await particular
    .select(db.fn.count<number>('userId').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return {
    total: any.count + others.count,
    on: platformId => any.count + (byPlatform.find(row => row.platformId === platformId)?.count ?? 0),
  };
}
