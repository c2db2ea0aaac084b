import { otherParty, type Party } from '../../../src/utils/rules/adTerms';
import { OFFER_TRANSITIONS, type OfferAction } from '../../../src/utils/rules/offerStates';
import type { Row } from '../../infra/db/schema';
import type { Transaction } from '../../infra/db/transaction';
import { updateAd } from '../ads/store';
import { countDeal } from '../members/standing';
import { announce, type OfferParties } from './offerMail';

export const MOVED_OFFER_FIELDS = ['offers.id', 'adId', 'offers.sellerId', 'buyerId', 'offers.status'] as const;
type MovedOffer = OfferParties & Pick<Row<'offers'>, 'adId' | 'status'>;

/** Moves offers along the state table, and tells the other side of each. */
export async function moveOffers(
  context: Transaction,
  offers: MovedOffer[],
  action: Exclude<OfferAction, 'counter'>,
  actor: Party,
  reason?: string,
): Promise<void> {
  if (offers.length === 0) return;
  const { to } = OFFER_TRANSITIONS[action];
  const ids = offers.map(offer => offer.id);
  await context.db
    .updateTable('offers')
    .set({ status: to, ...(to === 'accepted' && { acceptedAt: context.now() }) })
    .where('id', 'in', ids)
    .execute();
  // The ad's card gains or loses "Reserved".
  for (const { adId, status } of offers) if (status === 'accepted' || to === 'accepted') await updateAd(context, adId);
  await announce(context, offers, { status: to, reader: otherParty(actor), reason });
}

/** Final. The buyer is told, since that is when they think of rating. */
export async function completeDeal(context: Transaction, deal: OfferParties): Promise<void> {
  const { db, now } = context;
  await db.updateTable('offers').set({ completedAt: now() }).where('id', '=', deal.id).execute();
  await countDeal(db, [deal.sellerId, deal.buyerId]);
  await announce(context, [deal], { status: 'completed', reader: 'buyer' });
}
