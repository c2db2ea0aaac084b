// Changes to an ad, with what they do to its offers and to wishlists.
import type { Context } from '#server/context';
import { findDeal } from '#server/features/ads/deal';
import { moveAd } from '#server/features/ads/lifecycle';
import { findOwnAd, findPublished, hasRoomFor, TOO_MANY_COPIES } from '#server/features/ads/store';
import { checkNewAd, insertAd, rewriteAd } from '#server/features/ads/write';
import { declinePendingOffers } from '#server/features/offers/declineOffers';
import { completeDeal, endOffersAs } from '#server/features/offers/moveOffers';
import { isStillSameItem } from '#server/features/offers/sameItem';
import { withdrawPendingOffers } from '#server/features/offers/withdrawOffers';
import { screenAd } from '#server/features/reports/screenAd';
import { alertWishers, prepareAlerts } from '#server/features/wishlist/matchAd';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, inTransactionOf, type Transaction } from '#server/infra/db/transaction';
import { conflict, Refusal } from '#server/infra/errors';
import type { AdInput } from '#src/utils/rules/ad/adInput';
import {
  AD_CHANGED_SINCE,
  type AdAction,
  isOpen,
  ITEM_IS_RESERVED,
  type OwnerAction,
} from '#src/utils/rules/ad/adStates';
import type { Party } from '#src/utils/rules/ad/adTerms';

/** By the role of the ad's owner: `seller` in the offers on the ad, and `buyer` in those made with it. */
type Reasons = Record<Party, string>;

const WHY_OFFERS_END: Partial<Record<AdAction, Reasons>> = {
  sold: { seller: 'The game has been sold.', buyer: 'The game that was offered in exchange has been sold.' },
  delete: { seller: 'The seller deleted the ad.', buyer: 'The ad that was offered in exchange was deleted.' },
  hide: { seller: 'The ad was taken down.', buyer: 'The ad that was offered in exchange was taken down.' },
};
const ITEM_CHANGED: Reasons = {
  seller: 'The seller changed the ad’s game, platform or condition.',
  buyer: 'The ad that was offered in exchange has another game, platform or condition now.',
};
const SOLD_ELSEWHERE: Reasons = {
  seller: 'The game was sold to someone else.',
  buyer: 'The game that was offered in exchange was sold to someone else.',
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
    const checked = await checkNewAd(context, sellerId, input);
    const alertAbout = await prepareAlerts(context, checked.terms.gameId);
    const ad = await insertAd(context, checked, idempotencyKey);
    await screenAd(context, ad);
    await alertAbout(ad.id);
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
  const reasons = WHY_OFFERS_END[action];
  if (!reasons) return;
  // A sale is final. Without one, a deal cannot outlive either of its ads.
  const deal = action !== 'sold' && ad.soldAt === null && (await findDeal(context.db, ad.id));
  if (deal) await endOffersAs(context, [deal], deal.role, reasons[deal.role]);
  await endPendingOffers(context, ad.id, reasons);
}

async function endPendingOffers(context: Transaction, adId: number, reasons: Reasons): Promise<void> {
  await declinePendingOffers(context, adId, reasons.seller);
  await withdrawPendingOffers(context, adId, reasons.buyer);
}

async function sellOtherAd(context: Transaction, id: number): Promise<void> {
  const ad = await context.db
    .selectFrom('ads')
    .select(['id', 'status', 'soldAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // A suspension or an account's deletion takes ads down some steps before it ends their deals.
  if (!isOpen(ad.status)) throw conflict('The other ad of this swap is no longer available, so it cannot be completed');
  await takeAdAction(context, ad, 'sold');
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
    const deal = await findDeal(context.db, id);
    await takeAdAction(context, ad, 'sold');
    if (offerId && offerId !== deal?.id)
      throw conflict('That deal has been called off. Check the ad, then mark it sold again');
    if (!deal) return;
    if (seenOfferId !== undefined && seenOfferId !== deal.id)
      throw conflict('An offer on this ad has just been accepted. Say whether the game went to that buyer');
    if (offerId === null) return endOffersAs(context, [deal], deal.role, SOLD_ELSEWHERE[deal.role]);
    if (deal.otherAdId) await sellOtherAd(context, deal.otherAdId);
    await completeDeal(context, deal, deal.role);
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
    if (await findDeal(context.db, id)) throw conflict(ITEM_IS_RESERVED);
    await endPendingOffers(context, id, ITEM_CHANGED);
  });
}
