import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';
import type { Party } from '#src/utils/rules/ad/adTerms';
import { isStillOpen } from '#src/utils/rules/offer/offerStates';
import { MOVED_OFFER_FIELDS, moveOffers } from './moveOffers';

const LEAVING = {
  seller: 'decline',
  buyer: 'withdraw',
} as const;

/** Looks at a step's worth of a member's offers in one role, ends those that are open, and returns the ids of all. */
export async function endOpenOffers(
  context: Transaction,
  memberId: number,
  role: Party,
  afterId: number,
  reason: string,
): Promise<number[]> {
  const { db, now } = context;
  const offers = await db
    .selectFrom('offers')
    .innerJoin('ads', 'ads.id', 'offers.adId')
    .select([...MOVED_OFFER_FIELDS, 'offers.createdAt', 'soldAt'])
    .where(`offers.${role}Id`, '=', memberId)
    .where('offers.id', '>', afterId)
    .orderBy('offers.id')
    .limit(ROWS_PER_STEP)
    .execute();
  const open = offers.filter(offer => isStillOpen(offer, now()));
  await moveOffers(context, open, LEAVING[role], role, reason);
  return offers.map(offer => offer.id);
}

/**
 * For a deleted member, ends a step's worth of their offers in one role and erases their words from them.
 * Returns the id to go on after, or null.
 */
export async function leaveOffers(
  context: Transaction,
  memberId: number,
  role: Party,
  afterId: number,
): Promise<number | null> {
  const ids = await endOpenOffers(context, memberId, role, afterId, 'They have deleted their account.');
  const theirs = context.db.updateTable('offers').where('id', 'in', [0, ...ids]);
  await theirs.set({ message: '' }).where('proposedBy', '=', role).execute();
  if (role === 'seller') await theirs.set({ edition: null }).execute();
  return ids[ROWS_PER_STEP - 1] ?? null;
}
