// States are written into the SQL, not bound, or the planner could not use the partial indexes.
import { expressionBuilder, type ExpressionWrapper, sql, type SqlBool } from 'kysely';
import { OFFER_LIFETIME } from '../../../src/utils/rules/offerStates';
import type { Tables } from '../../infra/db/schema';

const offer = expressionBuilder<Tables, 'offers'>();
const offersOnAd = expressionBuilder<Tables, 'ads'>().selectFrom('offers').whereRef('offers.adId', '=', 'ads.id');

export const isAccepted = offer('offers.status', '=', sql.lit('accepted'));

/** Pending and not yet expired. */
export function isWaiting(now: number): ExpressionWrapper<Tables, 'offers', SqlBool> {
  return offer.and([
    offer('offers.status', '=', sql.lit('pending')),
    offer('offers.createdAt', '>', now - OFFER_LIFETIME),
  ]);
}

/** For a query that has `ads` in it. */
export const isReserved = expressionBuilder<Tables, 'ads'>().exists(offersOnAd.select('offers.adId').where(isAccepted));

/** For a query that has `ads` in it. */
export function pendingOfferCount(now: number) {
  return sql<number>`${offersOnAd.select(offer.fn.countAll().as('count')).where(isWaiting(now))}`;
}
