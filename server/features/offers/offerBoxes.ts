import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '#server/context';
import { isAccepted } from '#server/features/ads/offerSql';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Tables } from '#server/infra/db/schema';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { OFFER_LIFETIME, type OfferBox } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { loadOffers, selectOffers, toOffer, type OfferRow } from './read';

export interface BoxQuery {
  box: OfferBox;
  /** `negotiations` has only the latest offer of each, and first those that wait for the member. */
  view: 'all' | 'negotiations';
  adId?: number;
  cursor?: Cursor;
}

export const ROLE_IN_BOX: Record<OfferBox, Party> = { received: 'seller', sent: 'buyer' };

/** The state is written into the SQL, or the planner could not use the partial indexes. */
function waitsFor(role: Party, now: number): Expression<SqlBool> {
  const offer = expressionBuilder<{ offer: Tables['offers'] }, 'offer'>();
  return offer.and([
    offer('offer.status', '=', sql.lit('pending')),
    offer('offer.proposedBy', '=', otherParty(role)),
    offer('offer.createdAt', '>', now - OFFER_LIFETIME),
  ]);
}

/** Among the waiting offers a cursor's key is a time, and among the others 0. */
export async function listOffers(context: Context, memberId: number, query: BoxQuery): Promise<Page<Offer>> {
  const { box, view, adId, cursor } = query;
  const [role, now] = [ROLE_IN_BOX[box], context.now()];
  const inBox = selectOffers(context.db)
    .where(`offer.${role}Id`, '=', memberId)
    .$if(adId !== undefined, all =>
      all.where(
        'offer.id',
        'in',
        context.db
          .selectFrom('offerItems')
          .select('offerId')
          .where('adId', '=', adId ?? 0)
          .where('owner', '=', 'seller'),
      ),
    )
    .limit(PAGE_PROBE);

  let waiting: OfferRow[] = [];
  if (view === 'negotiations' && cursor?.key !== 0) {
    const { key, id } = cursor ?? { key: Number.MAX_SAFE_INTEGER, id: 0 };
    waiting = await loadOffers(
      context.db,
      inBox
        .where(waitsFor(role, now))
        .where(offer => offer(offer.refTuple('offer.createdAt', 'offer.id'), '<', offer.tuple(key, id)))
        .orderBy('offer.createdAt', 'desc')
        .orderBy('offer.id', 'desc'),
    );
  }
  const others =
    waiting.length === PAGE_PROBE
      ? []
      : await loadOffers(
          context.db,
          inBox
            .$if(view === 'negotiations', all =>
              all.where('offer.status', '!=', 'countered').where(offer => offer.not(waitsFor(role, now))),
            )
            .where('offer.id', '<', cursor?.key === 0 ? cursor.id : Number.MAX_SAFE_INTEGER)
            .orderBy('offer.id', 'desc'),
        );
  const { items, nextCursor } = splitPage([...waiting, ...others], row =>
    waiting.includes(row) ? { key: row.createdAt, id: row.id } : byId(row),
  );
  return { items: items.map(row => toOffer(context, row, memberId)), nextCursor };
}

/** The offers that wait for the member's answer, without those that a reservation keeps from being accepted. */
export function selectWaiting({ db, now }: Context, memberId: number, role: Party) {
  return db
    .selectFrom('offers as offer')
    .where(`offer.${role}Id`, '=', memberId)
    .where(waitsFor(role, now()))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offerItems')
            .innerJoin('reservations', 'reservations.adId', 'offerItems.adId')
            .select('offerItems.id')
            .whereRef('offerItems.offerId', '=', 'offer.id'),
        ),
      ),
    );
}

export function selectAgreed({ db }: Context, memberId: number, role: Party) {
  return db.selectFrom('offers').where(`${role}Id`, '=', memberId).where(isAccepted).where('completedAt', 'is', null);
}
