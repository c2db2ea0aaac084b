import type { Context } from '#server/context';
import { isAmongOffersOf } from '#server/features/ads/offerSql';
import { selectSteps, selectUnseen, toActivity } from '#server/features/notifications/activity';
import { ROLE_IN_BOX, selectAgreed, selectWaiting } from '#server/features/offers/offerBoxes';
import { loadOffers, selectOffers, toOffer } from '#server/features/offers/read';
import { PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { idsOf } from '#server/infra/jobs/stages';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Negotiation } from '#src/utils/rules/offer/conversationViews';
import type { OfferBox } from '#src/utils/rules/offer/offerStates';
import { selectSummaries, toSummary } from './read';

// The one list of Offers.

/** Added to a conversation's time, it ranks that above all others. */
const COMES_FIRST = 1e14;

export interface NegotiationQuery {
  box?: OfferBox;
  adId?: number;
  cursor?: Cursor;
}

/** Agreed deals, and offers that wait for the member. States are written out for the partial indexes. */
function comingFirst(context: Context, memberId: number, role: Party) {
  const agreed = selectAgreed(context, memberId, role);
  return selectWaiting(context, memberId, role).select('conversationId').unionAll(agreed.select('conversationId'));
}

/** A page's worth from each role and each of the two groups, so that the cost does not grow with the member's past. */
async function ranked(context: Context, memberId: number, { box, adId, cursor }: NegotiationQuery): Promise<Cursor[]> {
  const found: Cursor[] = [];
  for (const bonus of [COMES_FIRST, 0]) {
    const { key, id } = cursor ?? { key: Number.MAX_SAFE_INTEGER, id: 0 };
    if (key < bonus || found.length >= PAGE_PROBE) continue;
    for (const role of box ? [ROLE_IN_BOX[box]] : PARTIES) {
      const rows = await context.db
        .selectFrom('conversations')
        .select(['id', 'activeAt'])
        .where('id', bonus ? 'in' : 'not in', comingFirst(context, memberId, role))
        // The first group is found by its ids, and must not be looked for among all of the member's.
        .$if(!bonus, all => all.where(`${role}Id`, '=', memberId))
        .$if(adId !== undefined, all =>
          all.where(row =>
            row('adId', '=', adId ?? 0).or(
              'id',
              'in',
              context.db
                .selectFrom('offers')
                .select('conversationId')
                .where(isAmongOffersOf(adId ?? 0, 'seller')),
            ),
          ),
        )
        .where('activeAt', 'is not', null)
        .where(row => row(row.refTuple('activeAt', 'id'), '<', row.tuple(key - bonus, id)))
        .orderBy('activeAt', 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_PROBE)
        .execute();
      found.push(...rows.map(row => ({ id: row.id, key: bonus + (row.activeAt ?? 0) })));
    }
  }
  return found.sort((a, b) => b.key - a.key || b.id - a.id);
}

export async function listNegotiations(
  context: Context,
  memberId: number,
  query: NegotiationQuery,
): Promise<Page<Negotiation>> {
  const { db, t } = context;
  const { items: places, nextCursor } = splitPage(await ranked(context, memberId, query), place => place);
  if (places.length === 0) return { items: [], nextCursor };
  const rows = await selectSummaries(db, memberId)
    .select(({ selectFrom, exists, ref }) => [
      selectFrom('offers')
        .select(offer => offer.fn.max('offers.id').as('id'))
        .whereRef('offers.adId', '=', 'conversation.adId')
        .whereRef('offers.buyerId', '=', 'conversation.buyerId')
        .as('offerId'),
      selectSteps(db, memberId, ref('conversation.id')).select('activity.id').limit(1).as('stepId'),
      exists(
        selectUnseen(db, memberId).select('activity.id').where('activity.conversationId', '=', ref('conversation.id')),
      ).as('hasUnseen'),
    ])
    .where('conversation.id', 'in', idsOf(places))
    .execute();
  const offers = await loadOffers(
    db,
    selectOffers(db).where(
      'offer.id',
      'in',
      rows.map(row => row.offerId ?? 0),
    ),
  );
  const steps = await db
    .selectFrom('activity')
    .selectAll()
    .where(
      'id',
      'in',
      rows.map(row => row.stepId ?? 0),
    )
    .execute();
  const items = places.flatMap(({ id, key: rank }) =>
    rows
      .filter(row => row.conversationId === id)
      .map(row => {
        const [offer, step] = [
          offers.find(each => each.id === row.offerId),
          steps.find(each => each.id === row.stepId),
        ];
        return {
          ...toSummary(t, row, memberId),
          offer: offer ? toOffer(context, offer, memberId) : null,
          step: step ? toActivity(step) : null,
          hasUnseen: Boolean(row.hasUnseen),
          rank,
        };
      }),
  );
  return { items, nextCursor };
}
