// What follows from a change to an ad. Only changeAd.ts calls this.
import { findDeal } from '#server/features/ads/deal';
import { openNotice } from '#server/features/ads/expiryNotices';
import { endPendingOffers, type Reasons } from '#server/features/offers/endOffers';
import { endOffersAs } from '#server/features/offers/moveOffers';
import { isStillSameItem } from '#server/features/offers/sameItem';
import { tellOfAds } from '#server/features/offers/tellOfAd';
import { attachPhotos, deletePhotos, setPhotosHidden } from '#server/features/photos/store';
import { screenAd } from '#server/features/reports/screenAd';
import { alertWishers } from '#server/features/wishlist/matchAd';
import { splitList, type Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import type { AdStatus } from '#src/utils/rules/ad/adStates';
import type { Cause } from './cause';

type Ad = Row<'ads'>;

const WHY_OFFERS_END: Partial<Record<AdStatus, Reasons>> = {
  sold: { seller: 'sold', buyer: 'offeredSold' },
  deleted: { seller: 'deleted', buyer: 'offeredDeleted' },
  hidden: { seller: 'hidden', buyer: 'offeredHidden' },
};
const ITEM_CHANGED: Reasons = { seller: 'changed', buyer: 'offeredChanged' };

/** `before` is null for a new ad. */
export async function setOff(
  context: Transaction,
  ad: Ad,
  before: Ad | null,
  { isEdit, ...cause }: Cause & { isEdit: boolean },
): Promise<void> {
  await followWithPhotos(context, ad, before);
  if (isEdit) await screenAd(context, ad, before);
  await alertWishers(context, ad, before);
  if (before) {
    await followWithOffers(context, ad, before, cause);
    await followWithConversations(context, ad, before);
  }
  if (ad.expiredAt !== null && before?.status === 'active') await openNotice(context, before, ad.expiredAt);
}

function photosOf(ad: Ad | null): string[] {
  return ad ? [...splitList(ad.photoIds), ...splitList(ad.hiddenPhotoIds ?? '')] : [];
}

async function followWithPhotos(context: Transaction, ad: Ad, before: Ad | null): Promise<void> {
  const [now, then] = [photosOf(ad), photosOf(before)];
  if (then.some(id => !now.includes(id)))
    await deletePhotos(photo => photo('adId', '=', ad.id).and('id', 'not in', ['', ...now]))(context);
  if (now.some(id => !then.includes(id))) await attachPhotos(context, ad, now);
  if (Boolean(ad.hiddenPhotoIds) !== Boolean(before?.hiddenPhotoIds))
    await setPhotosHidden(context, ad.id, Boolean(ad.hiddenPhotoIds));
}

async function followWithOffers(context: Transaction, ad: Ad, before: Ad, { by, reason }: Cause): Promise<void> {
  const usual = ad.status !== before.status && WHY_OFFERS_END[ad.status];
  if (usual) {
    const reasons = reason ? { seller: reason, buyer: reason } : usual;
    // A sale is final. Without one, a deal cannot outlive either of its ads.
    const deal = ad.soldAt === null && (await findDeal(context.db, ad.id));
    if (deal) await endOffersAs(context, [deal], deal.role, { reason: reasons[deal.role], adId: ad.id });
    await endPendingOffers(context, ad.id, reasons);
  } else if ((by === 'seller' && ad.ageRating !== before.ageRating) || !(await isStillSameItem(context, ad, before))) {
    // A moderator's correction is about the same copy, so it leaves a deal alone.
    if (by === 'seller' && (await findDeal(context.db, ad.id))) throw conflict('invalid.itemIsReserved');
    await endPendingOffers(context, ad.id, reason ? { seller: reason, buyer: reason } : ITEM_CHANGED);
  }
}

/** A new price and the ad's end are lines in its conversations. Of any other change their screens just hear. */
function followWithConversations(context: Transaction, ad: Ad, before: Ad): Promise<void> {
  const ending = ad.status !== before.status && WHY_OFFERS_END[ad.status]?.seller;
  if (ending) return tellOfAds(context, [ad.id], { kind: 'adEnded', reason: ending });
  const isNewPrice = ad.price !== null && ad.price !== before.price;
  return tellOfAds(context, [ad.id], isNewPrice ? { kind: 'priceChanged', price: ad.price } : { kind: 'changed' });
}
