// States are written into the SQL, not bound, or the planner could not use the partial indexes.
import { expressionBuilder, sql, type Expression, type ExpressionWrapper, type SqlBool } from 'kysely';
import type { Tables } from '#server/infra/db/schema';
import type { Party } from '#src/utils/rules/ad/adTerms';
import { OFFER_LIFETIME } from '#src/utils/rules/offer/offerStates';

const offer = expressionBuilder<Tables, 'offers'>();
const ad = expressionBuilder<Tables, 'ads'>();

export const isAccepted = offer('offers.status', '=', sql.lit('accepted'));

/** Pending and not yet expired. */
export function isWaiting(now: number): ExpressionWrapper<Tables, 'offers', SqlBool> {
  return offer.and([
    offer('offers.status', '=', sql.lit('pending')),
    offer('offers.createdAt', '>', now - OFFER_LIFETIME),
  ]);
}

/** For a query that has `ads` in it: whether an accepted offer holds the ad, in either role. */
export const isReserved = ad.exists(
  ad.selectFrom('reservations').select('reservations.adId').whereRef('reservations.adId', '=', 'ads.id'),
);

/** Finds the offers on an ad, or with `buyer` those made with it, from the ad's side. */
export function isAmongOffersOf(adId: number, owner: Party): Expression<SqlBool> {
  const items = offer.selectFrom('offerItems').select('offerId');
  return offer('offers.id', 'in', items.where('offerItems.adId', '=', adId).where('owner', '=', owner));
}

/** Tests offers that are found otherwise, since a popular ad has many. */
export function holdsAnyOf(adIds: number[]): Expression<SqlBool> {
  const items = offer.selectFrom('offerItems').select('offerId').whereRef('offerId', '=', 'offers.id');
  return offer.exists(items.where(sql<number>`"offerItems"."adId" + 0`, 'in', adIds));
}

/** For a query that has `ads` in it. */
export function pendingOfferCount(now: number, owner: Party = 'seller') {
  return sql<number>`${ad
    .selectFrom('offerItems')
    .innerJoin('offers', 'offers.id', 'offerItems.offerId')
    .select(offer.fn.countAll().as('count'))
    .whereRef('offerItems.adId', '=', 'ads.id')
    .where('owner', '=', owner)
    .where(isWaiting(now))}`;
}
