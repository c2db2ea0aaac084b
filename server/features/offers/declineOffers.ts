import { isWaiting } from '#server/features/ads/offerSql';
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP, steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { MOVED_OFFER_FIELDS, moveOffers } from './moveOffers';

interface Declining {
  adId: number;
  reason: string;
  /** Later offers were made on the ad as it is now. */
  lastOfferId: number;
  afterBuyerId: number;
}

export const declineOffers = steppedJob<Declining>('decline offers', async (context, work) => {
  const offers = await context.db
    .selectFrom('offers')
    .select(MOVED_OFFER_FIELDS)
    .where('adId', '=', work.adId)
    .where('buyerId', '>', work.afterBuyerId)
    .where(isWaiting(context.now()))
    .orderBy('buyerId')
    .limit(ROWS_PER_STEP)
    .execute();
  await moveOffers(
    context,
    offers.filter(offer => offer.id <= work.lastOfferId),
    'decline',
    'seller',
    work.reason,
  );
  return offers.length < ROWS_PER_STEP ? null : { ...work, afterBuyerId: offers[ROWS_PER_STEP - 1].buyerId };
});

export async function lastOfferId({ db }: Transaction): Promise<number> {
  const { last } = await db
    .selectFrom('offers')
    .select(offer => offer.fn.max<number | null>('id').as('last'))
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export async function declinePendingOffers(context: Transaction, adId: number, reason: string): Promise<void> {
  await workInSteps(context, declineOffers, { adId, reason, lastOfferId: await lastOfferId(context), afterBuyerId: 0 });
}
