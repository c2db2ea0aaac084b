import { bringBack, putAway } from '#server/features/ads/hiding';
import { findAd, updateAd } from '#server/features/ads/store';
import { isSuspended } from '#server/features/members/suspension';
import type { Ruling } from '#server/features/moderation/log';
import { closeCasesOnAd } from '#server/features/reports/closeCases';
import { endOffersOn } from '#server/features/selling/adChanges';
import { alertWishers } from '#server/features/wishlist/matchAd';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { logAndTell } from './takedownMail';

/** Hiding and restoring their own ad would let a moderator clear the reports on it. */
async function findOthersAd(context: Transaction, adId: number, { moderatorId }: Ruling): Promise<Row<'ads'>> {
  const ad = await findAd(context, adId);
  if (ad.sellerId === moderatorId) throw conflict('Your own ad is for another moderator to decide on');
  return ad;
}

/** Returns false, and does nothing, if the ad was already hidden for itself. */
export async function hideAd(context: Transaction, adId: number, ruling: Ruling): Promise<boolean> {
  const ad = await findOthersAd(context, adId, ruling);
  if (ad.status === 'hidden' && !ad.isHiddenWithSeller) return false;
  if (ad.status !== 'hidden') await putAway(context, ad);
  // One that a suspension took down no longer comes back with its seller, and its time to object starts anew.
  await updateAd(context, adId, { hiddenReason: ruling.reason, hiddenAt: context.now(), isHiddenWithSeller: 0 });
  await endOffersOn(context, ad, 'hide');
  await logAndTell(context, 'hide', ruling, { memberId: ad.sellerId, adId });
  await closeCasesOnAd(context, adId);
  return true;
}

/** Returns false, and does nothing, unless the ad was hidden for itself. A suspended seller's ad waits for them. */
export async function restoreAd(context: Transaction, adId: number, ruling: Ruling): Promise<boolean> {
  const ad = await findOthersAd(context, adId, ruling);
  if (ad.status !== 'hidden' || ad.isHiddenWithSeller) return false;
  if (await isSuspended(context, ad.sellerId)) {
    await updateAd(context, adId, { hiddenReason: null, isHiddenWithSeller: 1 });
  } else {
    await bringBack(context, ad);
    await alertWishers(context, adId);
  }
  await logAndTell(context, 'restore', ruling, { memberId: ad.sellerId, adId });
  return true;
}
