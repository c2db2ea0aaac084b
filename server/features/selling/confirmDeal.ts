import { findAd } from '#server/features/ads/store';
import type { ItemRow } from '#server/features/offers/items';
import { completeDeal, endOffersAs } from '#server/features/offers/moveOffers';
import { announce } from '#server/features/offers/offerMail';
import { noteStep } from '#server/features/offers/progress';
import { findOffer, toOffer, type OfferRow } from '#server/features/offers/read';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { isOpen } from '#src/utils/rules/ad/adStates';
import { otherParty } from '#src/utils/rules/ad/adTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import type { Cause } from './cause';
import { BY_MARKETPLACE, BY_SELLER } from './changeAd';
import { moveAd } from './moveAd';

// Each side speaks for itself: its word sells its own copies, and only both together, or the clock, complete a deal.

/** An agreed deal that is not complete, with the member's role in it. */
export async function findDealUnderWay(context: Transaction, id: number, memberId: number): Promise<[OfferRow, Offer]> {
  const row = await findOffer(context, id);
  const offer = toOffer(context, row, memberId);
  requireUnderWay(offer);
  return [row, offer];
}

function requireUnderWay({ completed, status }: Offer): void {
  if (completed) throw conflict('refusal.dealIsComplete');
  if (status !== 'accepted') throw conflict(`refusal.offerIsNow.${status}`);
}

async function sellCopies(context: Transaction, items: ItemRow[], cause: Cause): Promise<void> {
  for (const { adId, status } of items)
    if (adId && status && isOpen(status)) await moveAd(context, await findAd(context, adId), 'sold', cause);
}

/** Saying it again changes nothing. */
export async function confirmDeal(context: Transaction, id: number, memberId: number): Promise<void> {
  const deal = await findOffer(context, id);
  const offer = toOffer(context, deal, memberId);
  const { role, confirmedBy, calledOff } = offer;
  if (confirmedBy.includes(role) && !calledOff) return;
  requireUnderWay(offer);
  // A job may have taken an ad down without ending its deal yet.
  if (deal.items.some(({ status, soldAt }) => status && soldAt === null && !isOpen(status)))
    throw conflict('refusal.otherAdGone');
  await sellCopies(context, itemsOf(deal, role), BY_SELLER);
  await noteStep(context, id, { [`${role}ConfirmedAt`]: context.now() });
  if (confirmedBy.length > 0) await completeDeal(context, deal, role);
  else await announce(context, [deal], { kind: 'confirmed', actor: role });
}

export async function disputeDeal(context: Transaction, id: number, memberId: number): Promise<void> {
  const deal = await findOffer(context, id);
  const offer = toOffer(context, deal, memberId);
  const { role, confirmedBy, disputed } = offer;
  if (disputed && !confirmedBy.includes(role)) return;
  requireUnderWay(offer);
  if (!confirmedBy.includes(otherParty(role))) throw conflict('refusal.nothingToDispute');
  await endOffersAs(context, [deal], role);
}

export async function completeUnopposed(context: Transaction, deal: OfferRow): Promise<void> {
  await sellCopies(context, deal.items, BY_MARKETPLACE);
  await completeDeal(context, deal, null);
}
