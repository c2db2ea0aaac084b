import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { runSteps } from '#server/infra/jobs/steps';
import { MINUTE } from '#src/utils/rules/core/time';
import { openNotices, settleDueNotices } from './expiryNotices';
import { moveAd } from './lifecycle';
import { ADS_PER_STEP } from './store';

/** A server that is asked to stop waits for its running jobs, so a long backlog is shared among many runs. */
export const STEPS_PER_RUN = 100;

/** Pauses the ads whose time is up. Like any pause, it leaves their offers and deals as they are. */
export const expireAds: Job<object> = {
  name: 'expire ads',
  lane: 'chores',
  every: MINUTE,
  run: context => runSteps(context, step, STEPS_PER_RUN),
};

async function step(context: Transaction, stepsLeft: number): Promise<number | null> {
  const now = context.now();
  // No notice goes out while an ad is overdue, so a backlog of any length gives each seller one mail.
  const didWork = (await pauseDueAds(context, now)) || (await settleDueNotices(context, now));
  if (!didWork) return null;
  if (stepsLeft > 1) return stepsLeft - 1;
  await queueJobs(context, expireAds, [{ payload: {}, sequence: expireAds.name }]);
  return null;
}

async function pauseDueAds(context: Transaction, now: number): Promise<boolean> {
  const ads = await context.db
    .selectFrom('ads')
    .select(['id', 'status', 'sellerId'])
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(ADS_PER_STEP)
    .execute();
  if (ads.length === 0) return false;
  await openNotices(context, [...new Set(ads.map(ad => ad.sellerId))], now);
  for (const ad of ads) await moveAd(context, ad, 'expire');
  return true;
}
