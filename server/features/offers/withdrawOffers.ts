import { isWaiting } from '#server/features/ads/offerSql';
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP, steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { lastOfferId } from './declineOffers';
import { endOffersAs, MOVED_OFFER_FIELDS } from './moveOffers';

interface Withdrawing {
  offeredAdId: number;
  reason: string;
  /** Later offers were made with the ad as it is now. */
  lastOfferId: number;
  afterId: number;
}

export const withdrawOffers = steppedJob<Withdrawing>('withdraw offers', async (context, work) => {
  const offers = await context.db
    .selectFrom('offers')
    .select([...MOVED_OFFER_FIELDS, 'proposedBy'])
    .where('offeredAdId', '=', work.offeredAdId)
    .where('id', '>', work.afterId)
    .where('id', '<=', work.lastOfferId)
    .where(isWaiting(context.now()))
    .orderBy('id')
    .limit(ROWS_PER_STEP)
    .execute();
  await endOffersAs(context, offers, 'buyer', work.reason);
  return offers.length < ROWS_PER_STEP ? null : { ...work, afterId: offers[ROWS_PER_STEP - 1].id };
});

/** Ends the pending offers in which this ad is the copy offered. */
export async function withdrawPendingOffers(context: Transaction, offeredAdId: number, reason: string): Promise<void> {
  await workInSteps(context, withdrawOffers, {
    offeredAdId,
    reason,
    lastOfferId: await lastOfferId(context),
    afterId: 0,
  });
}
