import { OFFER_TRANSITIONS, type OfferAction } from '../../../src/utils/rules/offerStates';
import type { Context } from '../../context';
import { isAccepted, isWaiting } from '../ads/offerSql';
import { updateAd } from '../ads/store';
import { notify } from './notify';
import { findOffer, type OfferRow } from './read';

/** Moves an offer along the state table and tells the other side. Call it inside a transaction. */
export async function moveOffer(context: Context, id: number, action: OfferAction, reason?: string): Promise<OfferRow> {
  const { actor, to } = OFFER_TRANSITIONS[action];
  await context.db.updateTable('offers').set({ status: to }).where('id', '=', id).execute();
  const row = await findOffer(context, id);
  // The ad's card may have gained or lost "Reserved".
  await updateAd(context, row.adId);
  await notify(context, row, actor === 'seller' ? 'buyer' : 'seller', reason);
  return row;
}

export async function declinePendingOffers(context: Context, adId: number, reason: string): Promise<void> {
  const offers = await context.db
    .selectFrom('offers')
    .select('id')
    .where('adId', '=', adId)
    .where(isWaiting(context.now()))
    .execute();
  for (const { id } of offers) await moveOffer(context, id, 'decline', reason);
}

export async function closeOffersOfMember(context: Context, memberId: number): Promise<void> {
  const offers = await context.db
    .selectFrom('offers')
    .innerJoin('ads', 'ads.id', 'offers.adId')
    .select(['offers.id', 'offers.sellerId'])
    .where(offer => offer.or([offer('offers.sellerId', '=', memberId), offer('offers.buyerId', '=', memberId)]))
    // A deal that ended in a sale is history, not an open offer.
    .where(offer => offer.or([isWaiting(context.now()), offer.and([isAccepted, offer('ads.status', '!=', 'sold')])]))
    .execute();
  for (const { id, sellerId } of offers) {
    await moveOffer(context, id, sellerId === memberId ? 'decline' : 'withdraw', 'They have deleted their account.');
  }
}
