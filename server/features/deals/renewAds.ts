import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { steppedJob, workInSteps } from '../../infra/jobs/steps';
import { ADS_PER_STEP, expiredAdsOf } from '../ads/store';
import { takeAdAction } from './adChanges';

interface Renewal {
  sellerId: number;
  /** An ad that expires later was not asked for, however late a job finishes the work. */
  askedAt: number;
}

export const renewAds = steppedJob<Renewal>('renew ads', async (context, renewal) => {
  const ads = await expiredAdsOf(context, renewal.sellerId)
    .selectAll()
    .where('expiredAt', '<=', renewal.askedAt)
    .limit(ADS_PER_STEP)
    .execute();
  for (const ad of ads) await takeAdAction(context, ad, 'resume');
  return ads.length === ADS_PER_STEP ? renewal : null;
});

/** Resumes the member's expired ads. Those that they paused themselves stay paused. */
export function renewExpiredAds(outer: Context, sellerId: number): Promise<void> {
  return inTransaction(outer, context => workInSteps(context, renewAds, { sellerId, askedAt: context.now() }));
}
