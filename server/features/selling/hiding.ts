// A hidden ad's photos leave `photoIds`, so nothing that draws an ad can link to them.
import { fingerprintOf } from '#server/features/ads/repeats';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import type { Cause } from './cause';
import { BY_MARKETPLACE, changeAd } from './changeAd';
import { moveAd } from './moveAd';

/** Hides the ad, and notes what `bringBack` needs. */
export async function putAway(
  context: Transaction,
  ad: Row<'ads'>,
  cause: Cause,
  why: Pick<Row<'ads'>, 'hiddenReason' | 'isHiddenWithSeller'>,
): Promise<void> {
  await moveAd(context, ad, 'hide', cause, {
    ...why,
    hiddenAt: context.now(),
    hiddenFrom: ad.status,
    hiddenExpiredAt: ad.expiredAt,
    hiddenFingerprint: await fingerprintOf(context, ad),
    hiddenPhotoIds: ad.photoIds,
    photoIds: '',
  });
}

/** An ad that was deleted meanwhile stays deleted, and only stops counting as taken down. */
export async function bringBack(context: Transaction, ad: Row<'ads'>): Promise<void> {
  // 0.1.0 did not note the state. Unless the ad was sold, it was most likely active.
  const status = ad.hiddenFrom ?? (ad.soldAt === null ? 'active' : 'sold');
  const changes = {
    ...(ad.status === 'hidden' && { status, expiredAt: ad.hiddenExpiredAt, photoIds: ad.hiddenPhotoIds ?? '' }),
    isHiddenWithSeller: 0,
    hiddenAt: null,
    hiddenReason: null,
    hiddenFrom: null,
    hiddenExpiredAt: null,
    hiddenFingerprint: null,
    hiddenPhotoIds: null,
  };
  await changeAd(context, ad, changes, BY_MARKETPLACE);
}

/** Once the time to object is over, a hidden ad loses its photos and its fingerprint. */
export const clearHiddenAds = steppedJob(
  'clear hidden ads',
  () => [
    eachRow({
      rows: ({ db, now }) =>
        db
          .selectFrom('ads')
          .selectAll()
          .where('hiddenFingerprint', 'is not', null)
          .where('hiddenAt', '<', now() - OBJECTION_DAYS * DAY),
      act: (context, ad) => changeAd(context, ad, { hiddenFingerprint: null, hiddenPhotoIds: null }, BY_MARKETPLACE),
    }),
  ],
  { every: HOUR },
);
