import type { Transaction } from '#server/infra/db/transaction';
import { eachRow, type Stage } from '#server/infra/jobs/stages';

// Which ratings count, and the totals in the members' rows that follow from them.

/** Call it after anything that may decide whether these ratings count. */
export async function recount({ db }: Transaction, ids: number[]): Promise<void> {
  const ratings = await db
    .selectFrom('ratings')
    .innerJoin('users as rater', 'rater.id', 'ratings.raterId')
    .select(['ratings.id', 'ratedId', 'positive', 'isLatest', 'removedAt', 'isCounted', 'suspendedAt'])
    .where('ratings.id', 'in', ids)
    .execute();
  for (const { id, ratedId, positive, isLatest, removedAt, suspendedAt, isCounted: was } of ratings) {
    const isCounted = Number(isLatest === 1 && removedAt === null && suspendedAt === null);
    if (isCounted === was) continue;
    await db.updateTable('ratings').set({ isCounted }).where('id', '=', id).execute();
    const total = positive ? 'goodRatings' : 'badRatings';
    await db
      .updateTable('users')
      .set(total, user => user(total, '+', isCounted - was))
      .where('id', '=', ratedId)
      .execute();
  }
}

/** For a member who has been suspended or reinstated. */
export function recountRatingsBy(raterId: number): Stage {
  return eachRow({
    rows: ({ db }) => db.selectFrom('ratings').select(['id', 'ratedId']).where('raterId', '=', raterId),
    order: 'ratings.ratedId',
    act: (context, { id }) => recount(context, [id]),
  });
}
