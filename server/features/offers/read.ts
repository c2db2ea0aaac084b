import { expressionBuilder, type InferResult } from 'kysely';
import type { Context } from '#server/context';
import { blockedEitherWay } from '#server/features/members/blocks';
import { shownName, toStanding } from '#server/features/members/standing';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import { idsOf } from '#server/infra/jobs/stages';
import { groupBy } from '#server/infra/lists';
import { otherParty, PARTIES } from '#src/utils/rules/ad/adTerms';
import { toEuros } from '#src/utils/rules/core/money';
import { isInRatingTime, statusAt } from '#src/utils/rules/offer/offerStates';
import { offerTotal } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { readItems, toItem, type ItemRow } from './items';
import { progressOf } from './progress';

const outer = expressionBuilder<Tables & { offer: Tables['offers'] }, 'offer'>();

/** Between the same two members, in either role. A member has one rating of another, and it is about their latest deal. */
const hasLaterDeal = outer.or(
  PARTIES.map(role =>
    outer.exists(
      outer
        .selectFrom('offers as later')
        .select('later.id')
        .whereRef('later.sellerId', '=', `offer.${role}Id`)
        .whereRef('later.buyerId', '=', `offer.${otherParty(role)}Id`)
        .whereRef('later.acceptedAt', '>=', 'offer.acceptedAt')
        .where(row =>
          row(row.refTuple('later.acceptedAt', 'later.id'), '>', row.refTuple('offer.acceptedAt', 'offer.id')),
        ),
    ),
  ),
);

export function selectOffers(db: Db) {
  return db
    .selectFrom('offers as offer')

    .innerJoin('users as seller', 'seller.id', 'offer.sellerId')
    .innerJoin('users as buyer', 'buyer.id', 'offer.buyerId')

    .leftJoin('offers as parent', 'parent.id', 'offer.parentOfferId')
    .leftJoin('ratings as bySeller', join =>
      join.onRef('bySeller.offerId', '=', 'offer.id').onRef('bySeller.raterId', '=', 'offer.sellerId'),
    )
    .leftJoin('ratings as byBuyer', join =>
      join.onRef('byBuyer.offerId', '=', 'offer.id').onRef('byBuyer.raterId', '=', 'offer.buyerId'),
    )
    .selectAll('offer')
    .select(['parent.amount as parentAmount', 'parent.topUpAmount as parentTopUp', 'parent.topUpPayer as parentPayer'])
    .select([
      'bySeller.positive as sellerRating',
      'bySeller.text as sellerRatingText',
      'bySeller.removedAt as sellerRatingRemovedAt',
    ])
    .select([
      'byBuyer.positive as buyerRating',
      'byBuyer.text as buyerRatingText',
      'byBuyer.removedAt as buyerRatingRemovedAt',
    ])
    .select(hasLaterDeal.as('hasLaterDeal'))
    .select(['seller.deals as sellerDeals', 'seller.goodRatings as sellerGood', 'seller.badRatings as sellerBad'])
    .select(['buyer.deals as buyerDeals', 'buyer.goodRatings as buyerGood', 'buyer.badRatings as buyerBad'])

    .select(({ ref }) => blockedEitherWay(ref('offer.sellerId'), ref('offer.buyerId')).as('isBlocked'))
    .select(['seller.displayName as sellerName', 'seller.contactEmail as sellerContact', 'seller.email as sellerEmail'])
    .select(['buyer.displayName as buyerName', 'buyer.contactEmail as buyerContact', 'buyer.email as buyerEmail']);
}

type Offers = ReturnType<typeof selectOffers>;
export type OfferRow = InferResult<Offers>[number] & { items: ItemRow[]; parcels: Row<'parcels'>[] };

export async function loadOffers(db: Db, offers: Offers): Promise<OfferRow[]> {
  const rows = await offers.execute();
  if (rows.length === 0) return [];
  const items = groupBy(await readItems(db, idsOf(rows)), item => item.offerId);
  const posted = idsOf(rows.filter(row => row.status === 'accepted' && row.handover === 'cod'));
  const parcels =
    posted.length > 0 ? await db.selectFrom('parcels').selectAll().where('offerId', 'in', posted).execute() : [];
  return rows.map(row => ({
    ...row,
    items: items.get(row.id) ?? [],
    parcels: parcels.filter(each => each.offerId === row.id),
  }));
}

export async function findOffer({ db }: Context, id: number): Promise<OfferRow> {
  const [row] = await loadOffers(db, selectOffers(db).where('offer.id', '=', id));
  if (!row) throw notFound('offer');
  return row;
}

/** The offer as one of its two parties sees it. To anyone else it does not exist. */
export function toOffer(context: Pick<Context, 'now' | 't'>, row: OfferRow, viewerId: number): Offer {
  const now = context.now();
  if (viewerId !== row.sellerId && viewerId !== row.buyerId) throw notFound('offer');
  const role = viewerId === row.sellerId ? 'seller' : 'buyer';
  const other = otherParty(role);
  const payments = {
    amount: toEuros(row.amount),
    topUpAmount: toEuros(row.topUpAmount),
    topUpPayer: row.topUpPayer,
    deliveryCost: toEuros(row.deliveryCost),
  };
  const myRating = row[`${role}Rating`];
  const otherExists = row[`${other}Email`] !== null;
  const items = row.items.map(item => toItem(context.t, item));
  const [{ adId, ad, title, coverUrl, platformId, condition, edition }] = items;
  const given = items.find(item => item.owner === 'buyer');
  const progress = progressOf(row);
  const calledOff = row.acceptedAt !== null && row.status !== 'accepted';
  return {
    id: String(row.id),
    adId: String(adId),
    items,
    ...progress,
    endedByAdId: row.endedByAdId?.toString() ?? null,
    buyerId: String(row.buyerId),
    conversationId: String(row.conversationId),
    role,
    proposedBy: row.proposedBy,
    parentOfferId: row.parentOfferId ? String(row.parentOfferId) : null,
    parent: row.parentOfferId
      ? { amount: toEuros(row.parentAmount), topUpAmount: toEuros(row.parentTopUp), topUpPayer: row.parentPayer }
      : null,
    isPurchase: Boolean(row.isPurchase),
    completed: row.completedAt !== null,
    // A block changes nothing here, or it would be a way out of a deserved rating.
    canRate: myRating === null && otherExists && !row.hasLaterDeal && isInRatingTime(row, now),
    myRating:
      myRating === null
        ? null
        : {
            positive: Boolean(myRating),
            text: row[`${role}RatingText`] ?? '',
            isRemoved: row[`${role}RatingRemovedAt`] !== null,
          },
    otherId: otherExists ? String(row[`${other}Id`]) : null,
    otherName: shownName(context.t, row[`${other}Name`]),
    otherStanding: toStanding(row[`${other}Deals`], row[`${other}Good`], row[`${other}Bad`]),
    contactEmail: row.status === 'accepted' && !row.isBlocked ? (row[`${other}Contact`] ?? undefined) : undefined,
    status: statusAt(row, now),
    calledOff,
    disputed: calledOff && progress.confirmedBy.length > 0 && !row.endedBecause,
    endedBecause: row.endedBecause,
    offeredAdId: given?.adId ?? null,
    offeredAd: given?.ad ?? null,
    offeredGameId: given?.gameId ?? null,
    offeredGameTitle: given?.title ?? null,
    offeredPlatformId: given?.platformId ?? null,
    offeredCondition: given?.condition ?? null,
    ...payments,
    total: offerTotal(payments),
    message: row.message,
    createdAt: new Date(row.createdAt).toISOString(),
    // A seller's copy always has an ad.
    ad: { title, coverUrl, platformId, condition, edition, ...(ad as NonNullable<typeof ad>) },
  };
}

export async function readOffer(context: Context, id: number, viewerId: number): Promise<Offer> {
  return toOffer(context, await findOffer(context, id), viewerId);
}
