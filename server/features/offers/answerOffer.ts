import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, invalid, Refusal } from '#server/infra/errors';
import { counterMismatches, keptItems, type CounterInput } from '#src/utils/rules/offer/offerInput';
import {
  actorOf,
  obstacleTo,
  OFFER_TRANSITIONS,
  type OfferAction,
  type OfferStatus,
} from '#src/utils/rules/offer/offerStates';
import { deliveryCostFor } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import { phrase } from '#src/utils/text/phrase';
import { addItems } from './items';
import { moveOffers, withdrawMirrorOffer } from './moveOffers';
import { announce } from './offerMail';
import { findOffer, toOffer, type OfferRow } from './read';
import { findChangedItem } from './sameItem';

/** The offer, once the state table lets this member take this action. */
async function answerable(
  context: Transaction,
  id: number,
  memberId: number,
  action: OfferAction,
): Promise<[OfferRow, Offer]> {
  const row = await findOffer(context, id);
  const offer = toOffer(context, row, memberId);
  const obstacle = obstacleTo(action, offer);
  if (obstacle && actorOf(action, offer) === offer.role) throw conflict(obstacle);
  // Whoever could have done this while it was pending has lost a race, and has done nothing forbidden.
  if (obstacle && actorOf(action, { ...offer, status: 'pending', calledOff: false }) === offer.role)
    throw conflict(`refusal.offerIsNow.${offer.status}`);
  if (obstacle) throw new Refusal(403, obstacle);
  if (action === 'decline' || action === 'withdraw') return [row, offer];
  // Among very many offers, this one's turn to be ended for a block or an edit may not have come yet.
  if (row.isBlocked) throw conflict('refusal.offerClosed');
  const changed = await findChangedItem(context, row.items);
  if (changed)
    throw conflict(changed.owner === 'seller' ? 'refusal.offerOlderThanAd' : 'refusal.offerOlderThanOfferedAd');
  return [row, offer];
}

export function answerOffer(
  outer: Context,
  id: number,
  memberId: number,
  action: Exclude<OfferAction, 'counter'>,
  from: OfferStatus,
): Promise<Offer> {
  return inTransaction(outer, async context => {
    const [row, offer] = await answerable(context, id, memberId, action);
    if (offer.status !== from) {
      throw new Refusal(409, `refusal.offerIsNow.${offer.status}`, {
        from: phrase('refusal.sendFrom', { status: offer.status }),
      });
    }
    await moveOffers(context, [row], action, offer.role);
    if (action === 'accept') await withdrawMirrorOffer(context, row);
    return toOffer(context, await findOffer(context, id), memberId);
  });
}

/** The new offer has its parent's handover, and those of its copies that are not dropped. */
export function counterOffer(outer: Context, id: number, memberId: number, counter: CounterInput): Promise<Offer> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    const [row, offer] = await answerable(context, id, memberId, 'counter');
    const mismatches = counterMismatches(counter, offer);
    if (Object.keys(mismatches).length > 0) throw invalid(mismatches);

    const { id: parentOfferId, ...terms } = await db
      .updateTable('offers')
      .set({ status: OFFER_TRANSITIONS.counter.to })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const { amount, topUpAmount, topUpPayer, message } = counter;
    const items = keptItems(row.items, counter.dropAdIds);
    const payment = offer.type === 'price' ? { amount } : { topUpAmount, topUpPayer };
    const made = await db
      .insertInto('offers')
      .values({
        ...terms,
        ...payment,
        deliveryCost: deliveryCostFor(offer.handover, itemsOf({ items }, 'seller')),
        message,
        parentOfferId,
        proposedBy: offer.role,
        status: 'pending',
        createdAt: now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addItems(context, made.id, items);
    await announce(context, [made], { kind: 'countered', actor: offer.role });
    return toOffer(context, await findOffer(context, made.id), memberId);
  });
}
