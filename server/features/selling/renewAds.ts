import type { Context } from '#server/context';
import { countAds, expiredAdsOf } from '#server/features/ads/store';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { BY_SELLER } from './changeAd';
import { hasRoomFor, TOO_MANY_COPIES } from './copyLimit';
import { moveAd } from './moveAd';

interface Renewal {
  sellerId: number;
  /** An ad that expires later was not asked for, however late a job finishes the work. */
  askedAt: number;
}

export const renewAds = steppedJob<Renewal>('renew ads', ({ sellerId, askedAt }) => [
  eachRow({
    rows: context => expiredAdsOf(context, sellerId).selectAll().where('expiredAt', '<=', askedAt),
    order: 'ads.expiredAt',
    act: async (context, ad) => (await hasRoomFor(context, ad)) && moveAd(context, ad, 'resume', BY_SELLER),
  }),
]);

/** Resumes the member's expired ads as far as there is room. Those that they paused themselves stay paused. */
export async function renewExpiredAds(outer: Context, sellerId: number): Promise<void> {
  const askedAt = outer.now();
  const waiting = expiredAdsOf(outer, sellerId).where('expiredAt', '<=', askedAt);
  const before = await countAds(waiting);
  await inTransaction(outer, context => workInSteps(context, renewAds, { sellerId, askedAt }));
  if (before > 0 && (await countAds(waiting)) === before) throw conflict(TOO_MANY_COPIES);
}
