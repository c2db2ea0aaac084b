// States are written into the SQL, not bound, or the planner could not use the partial indexes.
import { type Expression, expressionBuilder, type ExpressionWrapper, sql, type SqlBool } from 'kysely';
import type { Tables } from '#server/infra/db/schema';
import { OFFER_LIFETIME } from '#src/utils/rules/offer/offerStates';

/** The two ways in which an offer names an ad: as what it asks for, and as what it gives. */
type AdColumn = 'adId' | 'offeredAdId';

const offer = expressionBuilder<Tables, 'offers'>();
const ad = expressionBuilder<Tables, 'ads'>();

function offersBy(column: AdColumn, adId: Expression<number | null>) {
  return ad.selectFrom('offers').where(`offers.${column}`, '=', adId);
}

export const isAccepted = offer('offers.status', '=', sql.lit('accepted'));

/** Pending and not yet expired. */
export function isWaiting(now: number): ExpressionWrapper<Tables, 'offers', SqlBool> {
  return offer.and([
    offer('offers.status', '=', sql.lit('pending')),
    offer('offers.createdAt', '>', now - OFFER_LIFETIME),
  ]);
}

/** Whether an accepted offer holds this ad, in either role. */
export function isInDeal(adId: Expression<number | null>): ExpressionWrapper<Tables, 'ads', SqlBool> {
  const holds = (column: AdColumn): Expression<SqlBool> =>
    ad.exists(offersBy(column, adId).select(`offers.${column}`).where(isAccepted));
  return ad.or([holds('adId'), holds('offeredAdId')]);
}

/** For a query that has `ads` in it. */
export const isReserved = isInDeal(ad.ref('ads.id'));

/** For a query that has `ads` in it. */
export function pendingOfferCount(now: number, column: AdColumn = 'adId') {
  return sql<number>`${offersBy(column, ad.ref('ads.id')).select(offer.fn.countAll().as('count')).where(isWaiting(now))}`;
}
