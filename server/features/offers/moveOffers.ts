import { sql } from 'kysely';
import { isWaiting } from '#server/features/ads/offerSql';
import { countDeal } from '#server/features/members/standing';
import { raiseRevisions } from '#server/infra/db/revisions';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { idsOf } from '#server/infra/jobs/stages';
import { groupBy } from '#server/infra/lists';
import type { Party } from '#src/utils/rules/ad/adTerms';
import type { EndReason, StepKind } from '#src/utils/rules/offer/activityViews';
import { actorOf, confirmers, OFFER_TRANSITIONS, type OfferAction } from '#src/utils/rules/offer/offerStates';
import { release, reserve } from './items';
import { announce, announceTo, type OfferParties } from './offerMail';
import { eraseWhereabouts, noteStep, planDeal } from './progress';
import type { OfferRow } from './read';
import { tellOfAds } from './tellOfAd';

export const MOVED_OFFER_FIELDS = [
  'offers.id',
  'conversationId',
  'offers.adId',
  'sellerConfirmedAt',
  'buyerConfirmedAt',
  'offers.sellerId',
  'buyerId',
  'offers.status',
] as const;
type MovedOffer = OfferParties & Pick<Row<'offers'>, 'status' | `${Party}ConfirmedAt`>;

/** Why an offer ends although nobody chose that, and which of its ads is the cause. */
export interface Why {
  reason?: EndReason;
  adId?: number;
}

/** Moves offers along the state table, and tells the other side of each. */
export async function moveOffers(
  context: Transaction,
  offers: MovedOffer[],
  action: Exclude<OfferAction, 'counter'>,
  actor: Party,
  { reason, adId: endedByAdId }: Why = {},
): Promise<void> {
  if (offers.length === 0) return;
  const { to } = OFFER_TRANSITIONS[action];
  const ids = offers.map(offer => offer.id);
  await context.db
    .updateTable('offers')
    .set({ status: to, endedBecause: reason, endedByAdId, ...(to === 'accepted' && { acceptedAt: context.now() }) })
    .where('id', 'in', ids)
    .execute();
  const deals = idsOf(offers.filter(({ status }) => status === 'accepted' || to === 'accepted'));
  if (deals.length > 0) {
    // The ads' cards gain or lose "Reserved".
    const adIds = await (to === 'accepted' ? reserve : release)(context, deals);
    await raiseRevisions(context.db, 'ads', adIds);
    await tellOfAds(context, adIds, { kind: 'changed' });
    for (const id of deals) await (to === 'accepted' ? noteStep : eraseWhereabouts)(context, id);
  }
  const kindOf = (offer: MovedOffer): StepKind =>
    offer.status !== 'accepted' ? to : confirmers(offer).length > 0 && !reason ? 'disputed' : 'calledOff';
  for (const [kind, some] of groupBy(offers, kindOf)) await announce(context, some, { kind, actor, reason });
}

/** Ends each of these open offers as this party could have ended it by hand. */
export async function endOffersAs(
  context: Transaction,
  offers: (MovedOffer & Pick<Row<'offers'>, 'proposedBy'>)[],
  actor: Party,
  why?: Why,
): Promise<void> {
  for (const action of ['decline', 'withdraw'] as const) {
    const theirs = offers.filter(offer => actorOf(action, { ...offer, calledOff: false }) === actor);
    await moveOffers(context, theirs, action, actor, why);
  }
}

/** An offer of the same ads the other way round is settled by this deal. Both know of it, so no mail goes out. */
export async function withdrawMirrorOffer(context: Transaction, deal: OfferRow): Promise<void> {
  if (deal.type !== 'exchange') return;
  const otherCopies = context.db
    .selectFrom('offerItems')
    .select('offerId')
    .where('offerId', '=', sql.ref<number>('offers.id'))
    .where(item =>
      item('offerItems.adId', 'is', null).or(
        'offerItems.adId',
        'not in',
        deal.items.flatMap(each => each.adId ?? []),
      ),
    );
  const mirrors = await context.db
    .updateTable('offers')
    .set({ status: OFFER_TRANSITIONS.withdraw.to, endedBecause: 'agreedOtherWay' })
    .where('sellerId', '=', deal.buyerId)
    .where('buyerId', '=', deal.sellerId)
    .where('type', '=', 'exchange')
    .where(({ not, exists }) => not(exists(otherCopies)))
    .where(isWaiting(context.now()))
    .returningAll()
    .execute();
  await announce(context, mirrors, { kind: 'withdrawn', actor: 'buyer', reason: 'agreedOtherWay', isQuiet: true });
}

/** Final. `actor` is whose word completed it. Both are told if it was the clock, since that is when they think of rating. */
export async function completeDeal(context: Transaction, deal: OfferRow, actor: Party | null): Promise<void> {
  const { db, now } = context;
  await planDeal(context, deal.id, { completedAt: now() });
  if (deal.items.length === 1)
    await db.updateTable('offerItems').set({ countedAt: now() }).where('offerId', '=', deal.id).execute();
  await countDeal(db, [deal.sellerId, deal.buyerId]);
  if (actor) await announce(context, [deal], { kind: 'completed', actor });
  else await announceTo(context, deal, { seller: 'unopposed', buyer: 'unopposed' });
}
