import { addressedTo, type Ruling } from '#server/features/moderation/log';
import { recount } from '#server/features/ratings/counting';
import { closeCasesOn } from '#server/features/reports/closeCases';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { logAndTell } from './takedownMail';

/** Returns false, and does nothing, if the rating is already so, or has gone with an account. */
export async function setRatingRemoved(
  context: Transaction,
  ratingId: number,
  isRemoved: boolean,
  decided: Ruling,
): Promise<boolean> {
  const { db, now } = context;
  const rating = await db.selectFrom('ratings').selectAll().where('id', '=', ratingId).executeTakeFirst();
  if (!rating || (rating.removedAt !== null) === isRemoved) return false;
  if ([rating.raterId, rating.ratedId].includes(decided.moderatorId ?? 0)) throw conflict('refusal.decideOwnRating');
  await db
    .updateTable('ratings')
    .set({ removedAt: isRemoved ? now() : null })
    .where('id', '=', ratingId)
    .execute();
  await recount(context, [ratingId]);
  const ruling = await addressedTo(context, rating.raterId, decided);
  await logAndTell(context, isRemoved ? 'hideRating' : 'restoreRating', ruling, { memberId: rating.raterId, ratingId });
  if (isRemoved) await closeCasesOn(context, 'rating', ratingId);
  return true;
}
