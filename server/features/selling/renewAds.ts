import type { Context } from '#server/context';
import { ADS_PER_STEP, countAds, expiredAdsOf, hasRoomFor, TOO_MANY_COPIES } from '#server/features/ads/store';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { takeAdAction } from './adChanges';

interface Renewal {
  sellerId: number;
  /** An ad that expires later was not asked for, however late a job finishes the work. */
  askedAt: number;
  /** The last ad that was looked at, since one that has no room stays expired. */
  after?: [expiredAt: number, id: number];
}

export const renewAds = steppedJob<Renewal>('renew ads', async (context, renewal) => {
  const [expiredAt, id] = renewal.after ?? [0, 0];
  const due = expiredAdsOf(context, renewal.sellerId)
    .selectAll()
    .orderBy('expiredAt')
    .orderBy('id')
    .limit(ADS_PER_STEP);
  // Two reads, since each of them can begin at its place in the index however many ads expired in one moment.
  const ads = await due.where('expiredAt', '=', expiredAt).where('id', '>', id).execute();
  if (ads.length === 0)
    ads.push(...(await due.where('expiredAt', '>', expiredAt).where('expiredAt', '<=', renewal.askedAt).execute()));
  for (const ad of ads) if (await hasRoomFor(context, ad)) await takeAdAction(context, ad, 'resume');
  const last = ads.at(-1);
  return last ? { ...renewal, after: [last.expiredAt ?? 0, last.id] } : null;
});

/** Resumes the member's expired ads as far as there is room. Those that they paused themselves stay paused. */
export async function renewExpiredAds(outer: Context, sellerId: number): Promise<void> {
  const askedAt = outer.now();
  const waiting = expiredAdsOf(outer, sellerId).where('expiredAt', '<=', askedAt);
  const before = await countAds(waiting);
  await inTransaction(outer, context => workInSteps(context, renewAds, { sellerId, askedAt }));
  if (before > 0 && (await countAds(waiting)) === before) throw conflict(TOO_MANY_COPIES);
}
