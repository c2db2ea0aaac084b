import { sql } from 'kysely';
import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Filter } from '#server/infra/jobs/stages';
import type { WishList } from '#src/utils/rules/offer/activityViews';
import { NEWS_KEPT } from './keeping';
import { nudge } from './notify';

/** Marks the member's unseen rows that pass the filter. Returns whether there were any. */
export async function markSeen(
  { db, now }: Transaction,
  memberId: number,
  filter: Filter<'activity'>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('activity')
    .set(row => ({
      isSeen: 1,
      keptUntil: row
        .case()
        .when('kind', '=', 'message')
        .then(row.lit(now() + NEWS_KEPT))
        .else(row.ref('keptUntil'))
        .end(),
    }))
    .where('memberId', '=', memberId)
    .where('isSeen', '=', sql.lit(0))
    .where(filter)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function markListSeen(outer: Context, memberId: number, list: WishList): Promise<void> {
  return inTransaction(outer, async context => {
    if (list === 'alerts') await markSeen(context, memberId, row => row('kind', '=', 'alert'));
    else await context.db.updateTable('users').set({ swapsSeenAt: context.now() }).where('id', '=', memberId).execute();
    await nudge(context, memberId);
  });
}
