import { isWaiting } from '#server/features/ads/offerSql';
import { countDeal } from '#server/features/members/standing';
import { grouped } from '#server/features/places/lists';
import { raiseRevision } from '#server/infra/db/revisions';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Party } from '#src/utils/rules/ad/adTerms';
import type { EndReason } from '#src/utils/rules/offer/activityViews';
import { actorOf, OFFER_TRANSITIONS, type OfferAction } from '#src/utils/rules/offer/offerStates';
import { announce, type OfferParties } from './offerMail';
import { tellOfAd } from './tellOfAd';

export const MOVED_OFFER_FIELDS = [
  'offers.id',
  'conversationId',
  'adId',
  'offeredAdId',
  'offers.sellerId',
  'buyerId',
  'offers.status',
] as const;
type MovedOffer = OfferParties & Pick<Row<'offers'>, 'offeredAdId' | 'status'>;

/** Moves offers along the state table, and tells the other side of each. */
export async function moveOffers(
  context: Transaction,
  offers: MovedOffer[],
  action: Exclude<OfferAction, 'counter'>,
  actor: Party,
  reason?: EndReason,
): Promise<void> {
  if (offers.length === 0) return;
  const { to } = OFFER_TRANSITIONS[action];
  const ids = offers.map(offer => offer.id);
  await context.db
    .updateTable('offers')
    .set({ status: to, endedBecause: reason, ...(to === 'accepted' && { acceptedAt: context.now() }) })
    .where('id', 'in', ids)
    .execute();
  // The ads' cards gain or lose "Reserved".
  for (const { adId, offeredAdId } of offers.filter(({ status }) => status === 'accepted' || to === 'accepted')) {
    for (const id of offeredAdId ? [adId, offeredAdId] : [adId]) {
      await raiseRevision(context.db, 'ads', id);
      await tellOfAd(context, id, { kind: 'changed' });
    }
  }
  for (const [wasDeal, some] of grouped(offers, offer => offer.status === 'accepted'))
    await announce(context, some, { kind: wasDeal ? 'calledOff' : to, actor, reason });
}

/** Ends each of these open offers as this party could have ended it by hand. */
export async function endOffersAs(
  context: Transaction,
  offers: (MovedOffer & Pick<Row<'offers'>, 'proposedBy'>)[],
  actor: Party,
  reason?: EndReason,
): Promise<void> {
  for (const action of ['decline', 'withdraw'] as const) {
    const theirs = offers.filter(offer => actorOf(action, { ...offer, calledOff: false }) === actor);
    await moveOffers(context, theirs, action, actor, reason);
  }
}

/** An offer of the same two ads the other way round is settled by this deal. Both know of it, so no mail goes out. */
export async function withdrawMirrorOffer(context: Transaction, deal: MovedOffer): Promise<void> {
  if (!deal.offeredAdId) return;
  const mirrors = await context.db
    .updateTable('offers')
    .set({ status: OFFER_TRANSITIONS.withdraw.to, endedBecause: 'agreedOtherWay' })
    .where('adId', '=', deal.offeredAdId)
    .where('buyerId', '=', deal.sellerId)
    .where('offeredAdId', '=', deal.adId)
    .where(isWaiting(context.now()))
    .returningAll()
    .execute();
  await announce(context, mirrors, { kind: 'withdrawn', actor: 'buyer', reason: 'agreedOtherWay', isQuiet: true });
}

/** Final. The other side is told, since that is when they think of rating. */
export async function completeDeal(context: Transaction, deal: OfferParties, actor: Party): Promise<void> {
  const { db, now } = context;
  await db.updateTable('offers').set({ completedAt: now() }).where('id', '=', deal.id).execute();
  await countDeal(db, [deal.sellerId, deal.buyerId]);
  await announce(context, [deal], { kind: 'completed', actor });
}
