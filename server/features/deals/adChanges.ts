// Changes to an ad, with what they do to its offers and to wishlists.
import type { AdInput } from '../../../src/utils/rules/adInput';
import { AD_CHANGED_SINCE, type AdAction, ITEM_IS_RESERVED, type OwnerAction } from '../../../src/utils/rules/adStates';
import type { Context } from '../../context';
import type { Row } from '../../infra/db/schema';
import { inTransaction, inTransactionOf, type Transaction } from '../../infra/db/transaction';
import { conflict, Refusal } from '../../infra/errors';
import { moveAd } from '../ads/lifecycle';
import { isAccepted } from '../ads/offerSql';
import { findOwnAd, findPublished, hasRoomFor, TOO_MANY_COPIES } from '../ads/store';
import { insertAd, rewriteAd } from '../ads/write';
import { screenAd } from '../reports/screenAd';
import { alertWishers } from '../wishlist/matchAd';
import { declinePendingOffers } from './declineOffers';
import { completeDeal, MOVED_OFFER_FIELDS, moveOffers } from './moveOffers';
import { isStillSameItem } from './sameItem';

const WHY_OFFERS_END: Partial<Record<AdAction, string>> = {
  sold: 'The game has been sold.',
  delete: 'The seller deleted the ad.',
  hide: 'The ad was taken down.',
};

export function publishAd(
  outer: Context,
  sellerId: number,
  input: AdInput,
  idempotencyKey?: string,
): Promise<{ id: number; created: boolean }> {
  return inTransactionOf(outer, sellerId, async context => {
    const earlier = idempotencyKey && (await findPublished(context, sellerId, idempotencyKey));
    if (earlier) return { id: earlier, created: false };
    const ad = await insertAd(context, sellerId, input, idempotencyKey);
    await screenAd(context, ad);
    await alertWishers(context, ad.id);
    return { id: ad.id, created: true };
  });
}

export async function takeAdAction(
  context: Transaction,
  ad: Pick<Row<'ads'>, 'id' | 'status' | 'soldAt'>,
  action: OwnerAction,
): Promise<void> {
  await moveAd(context, ad, action);
  if (action === 'resume') await alertWishers(context, ad.id);
  await endOffersOn(context, ad, action);
}

/** Ends the offers that cannot outlast this action, if there are any. */
export async function endOffersOn(
  context: Transaction,
  ad: Pick<Row<'ads'>, 'id' | 'soldAt'>,
  action: AdAction,
): Promise<void> {
  const reason = WHY_OFFERS_END[action];
  if (!reason) return;
  // A sale is final. Without one, a deal cannot outlive its ad.
  if (action !== 'sold' && ad.soldAt === null)
    await moveOffers(context, await acceptedOffers(context, ad.id), 'decline', 'seller', reason);
  await declinePendingOffers(context, ad.id, reason);
}

function acceptedOffers({ db }: Context, adId: number) {
  return db.selectFrom('offers').select(MOVED_OFFER_FIELDS).where('adId', '=', adId).where(isAccepted).execute();
}

/** `offerId` is the deal that the seller says it went to, null for none, or undefined for whichever is accepted. */
export function sellAd(
  outer: Context,
  id: number,
  sellerId: number,
  offerId?: number | null,
  seenOfferId?: number | null,
): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, sellerId);
    const deal = (await acceptedOffers(context, id)).at(0);
    await takeAdAction(context, ad, 'sold');
    if (offerId && offerId !== deal?.id)
      throw conflict('That deal has been called off. Check the ad, then mark it sold again');
    if (!deal) return;
    if (seenOfferId !== undefined && seenOfferId !== deal.id)
      throw conflict('An offer on this ad has just been accepted. Say whether the game went to that buyer');
    if (offerId === null) return moveOffers(context, [deal], 'decline', 'seller', 'The game was sold to someone else.');
    await completeDeal(context, deal);
  });
}

export function changeOwnAd(
  outer: Context,
  id: number,
  memberId: number,
  action: Exclude<OwnerAction, 'sold'>,
): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, memberId);
    if (action === 'resume' && ad.status === 'paused' && !(await hasRoomFor(context, ad)))
      throw conflict(TOO_MANY_COPIES);
    await takeAdAction(context, ad, action);
  });
}

/** `seenVersion` is the `updatedAt` of the ad that the seller started from. */
export function editAd(
  outer: Context,
  id: number,
  sellerId: number,
  input: AdInput,
  seenVersion?: string,
): Promise<void> {
  return inTransaction(outer, async context => {
    const ad = await findOwnAd(context, id, sellerId);
    if (seenVersion && Date.parse(seenVersion) !== ad.updatedAt)
      throw new Refusal(409, AD_CHANGED_SINCE, { updatedAt: AD_CHANGED_SINCE });
    await screenAd(context, await rewriteAd(context, ad, input));
    await alertWishers(context, id, ad);
    if (await isStillSameItem(context, input, ad)) return;
    if ((await acceptedOffers(context, id)).length > 0) throw conflict(ITEM_IS_RESERVED);
    await declinePendingOffers(context, id, 'The seller changed the ad’s game, platform or condition.');
  });
}
