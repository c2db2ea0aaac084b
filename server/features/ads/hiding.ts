// A hidden ad's photos leave `photoIds`, so nothing that draws an ad can link to them.
import { deletePhotos, setPhotosHidden } from '#server/features/photos/store';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { steppedJob } from '#server/infra/jobs/steps';
import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { moveAd } from './lifecycle';
import { fingerprintOf } from './repeats';
import { ADS_PER_STEP, updateAd } from './store';

/** Hides the ad, and notes what `bringBack` needs. Its offers are the caller's to end. */
export async function putAway(context: Transaction, ad: Row<'ads'>, isHiddenWithSeller: number = 0): Promise<void> {
  await moveAd(context, ad, 'hide', {
    isHiddenWithSeller,
    hiddenAt: context.now(),
    hiddenFrom: ad.status,
    hiddenExpiredAt: ad.expiredAt,
    hiddenFingerprint: await fingerprintOf(context, ad),
    hiddenPhotoIds: ad.photoIds,
    photoIds: '',
  });
  if (ad.photoIds) await setPhotosHidden(context, ad.id, true);
}

/** An ad that was deleted meanwhile stays deleted, and only stops counting as taken down. */
export async function bringBack(context: Transaction, ad: Row<'ads'>): Promise<void> {
  // 0.1.0 did not note the state. Unless the ad was sold, it was most likely active.
  const status = ad.hiddenFrom ?? (ad.soldAt === null ? 'active' : 'sold');
  await updateAd(context, ad.id, {
    ...(ad.status === 'hidden' && {
      status,
      expiresAt: status === 'active' ? context.now() + AD_LIFETIME : null,
      expiredAt: ad.hiddenExpiredAt,
      photoIds: ad.hiddenPhotoIds ?? '',
    }),
    isHiddenWithSeller: 0,
    hiddenAt: null,
    hiddenReason: null,
    hiddenFrom: null,
    hiddenExpiredAt: null,
    hiddenFingerprint: null,
    hiddenPhotoIds: null,
  });
  if (ad.hiddenPhotoIds) await setPhotosHidden(context, ad.id, false);
}

/** Once the time to object is over, a hidden ad loses its photos and its fingerprint. */
export const clearHiddenAds: Job<object> = {
  ...steppedJob<object>('clear hidden ads', async context => {
    const ads = await context.db
      .selectFrom('ads')
      .select('id')
      .where('hiddenFingerprint', 'is not', null)
      .where('hiddenAt', '<', context.now() - OBJECTION_DAYS * DAY)
      .limit(ADS_PER_STEP)
      .execute();
    for (const { id } of ads) {
      await updateAd(context, id, { hiddenFingerprint: null, hiddenPhotoIds: null });
      await deletePhotos(context, photo => photo('adId', '=', id));
    }
    return ads.length === ADS_PER_STEP ? {} : null;
  }),
  every: HOUR,
};
