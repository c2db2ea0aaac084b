import type { Transaction } from '../../../infra/db/transaction';
import { bringBack, putAway } from '../../ads/hiding';
import { findAd, updateAd } from '../../ads/store';
import { endOffersOn } from '../../deals/adChanges';
import { isSuspended } from '../../members/suspension';
import { closeCasesOnAd } from '../../reports/closeCases';
import { alertWishers } from '../../wishlist/matchAd';
import type { Ruling } from '../log';
import { logAndTell } from './takedownMail';

/** Returns false, and does nothing, if the ad was already hidden for itself. */
export async function hideAd(context: Transaction, adId: number, ruling: Ruling): Promise<boolean> {
  const ad = await findAd(context, adId);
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
  const ad = await findAd(context, adId);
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
