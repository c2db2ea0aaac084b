// A deleted member's ratings. Each function does a step's worth, and returns an id to go on from, or null.
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';

/** The ratings still count, or leaving would be a way to change another member's record. */
export async function eraseRatingTexts(
  { db }: Transaction,
  raterId: number,
  fromRatedId: number,
): Promise<number | null> {
  const ratings = await db
    .selectFrom('ratings')
    .select(['id', 'ratedId'])
    .where('raterId', '=', raterId)
    .where('ratedId', '>=', fromRatedId)
    .where('text', '!=', '')
    .orderBy('ratedId')
    .limit(ROWS_PER_STEP)
    .execute();
  await db
    .updateTable('ratings')
    .set({ text: '' })
    .where('id', 'in', [0, ...ratings.map(rating => rating.id)])
    .execute();
  return ratings[ROWS_PER_STEP - 1]?.ratedId ?? null;
}

export async function deleteReceivedRatings({ db }: Transaction, ratedId: number): Promise<number | null> {
  const some = db.selectFrom('ratings').select('id').where('ratedId', '=', ratedId).limit(ROWS_PER_STEP);
  const { numDeletedRows } = await db.deleteFrom('ratings').where('id', 'in', some).executeTakeFirstOrThrow();
  if (Number(numDeletedRows) === ROWS_PER_STEP) return 0;
  await db.updateTable('users').set({ goodRatings: 0, badRatings: 0 }).where('id', '=', ratedId).execute();
  return null;
}
