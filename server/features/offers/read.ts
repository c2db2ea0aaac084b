import { expressionBuilder, type InferResult } from 'kysely';
import type { Context } from '#server/context';
import { isInDeal, isReserved } from '#server/features/ads/offerSql';
import { blockedEitherWay } from '#server/features/members/blocks';
import { shownName, toStanding } from '#server/features/members/standing';
import type { Db, Tables } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import { otherParty, PARTIES } from '#src/utils/rules/ad/adTerms';
import { toEuros } from '#src/utils/rules/core/money';
import { isInRatingTime, statusAt } from '#src/utils/rules/offer/offerStates';
import { offerTotal } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';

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
    .innerJoin('ads', 'ads.id', 'offer.adId')
    .innerJoin('games', 'games.id', 'offer.gameId')
    .innerJoin('users as seller', 'seller.id', 'offer.sellerId')
    .innerJoin('users as buyer', 'buyer.id', 'offer.buyerId')
    .leftJoin('games as offered', 'offered.id', 'offer.offeredGameId')
    .leftJoin('ads as offeredAd', 'offeredAd.id', 'offer.offeredAdId')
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
    .select([
      'games.title',
      'games.coverUrl',
      'games.isProvisional',
      'offered.title as offeredGameTitle',
      'ads.status as adStatus',
      'ads.soldAt',
      isReserved.as('reserved'),
    ])
    .select(['offeredAd.status as offeredAdStatus', 'offeredAd.soldAt as offeredAdSoldAt'])
    .select(({ ref }) => isInDeal(ref('offer.offeredAdId')).as('isOfferedAdReserved'))
    .select(({ ref }) => blockedEitherWay(ref('offer.sellerId'), ref('offer.buyerId')).as('isBlocked'))
    .select(['seller.displayName as sellerName', 'seller.contactEmail as sellerContact', 'seller.email as sellerEmail'])
    .select(['buyer.displayName as buyerName', 'buyer.contactEmail as buyerContact', 'buyer.email as buyerEmail']);
}

export type OfferRow = InferResult<ReturnType<typeof selectOffers>>[number];

export async function findOffer({ db }: Context, id: number): Promise<OfferRow> {
  const row = await selectOffers(db).where('offer.id', '=', id).executeTakeFirst();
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
  const { title, coverUrl, platformId, condition, edition } = row;
  return {
    id: String(row.id),
    adId: String(row.adId),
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
    calledOff: row.acceptedAt !== null && row.status !== 'accepted',
    endedBecause: row.endedBecause,
    type: row.type,
    offeredAdId: row.offeredAdId ? String(row.offeredAdId) : null,
    offeredAd: row.offeredAdStatus && {
      status: row.offeredAdStatus,
      reserved: Boolean(row.isOfferedAdReserved),
      sold: row.offeredAdSoldAt !== null,
    },
    offeredGameId: row.offeredGameId ? String(row.offeredGameId) : null,
    offeredGameTitle: row.offeredGameTitle,
    offeredPlatformId: row.offeredPlatformId,
    offeredCondition: row.offeredCondition,
    handover: row.handover,
    ...payments,
    total: offerTotal(payments),
    message: row.message,
    createdAt: new Date(row.createdAt).toISOString(),
    ad: {
      title,
      coverUrl,
      platformId,
      condition,
      edition,
      status: row.adStatus,
      reserved: Boolean(row.reserved),
      sold: row.soldAt !== null,
    },
  };
}

export async function readOffer(context: Context, id: number, viewerId: number): Promise<Offer> {
  return toOffer(context, await findOffer(context, id), viewerId);
}
