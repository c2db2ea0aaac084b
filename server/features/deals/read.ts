import type { InferResult } from 'kysely';
import { otherParty } from '../../../src/utils/rules/adTerms';
import { toEuros } from '../../../src/utils/rules/money';
import { type OfferBox, statusAt } from '../../../src/utils/rules/offerStates';
import { offerTotal } from '../../../src/utils/rules/offerTerms';
import type { Cursor, Page } from '../../../src/utils/rules/paging';
import type { Inbox, Offer } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import type { Db } from '../../infra/db/open';
import { byId, PAGE_PROBE, splitPage } from '../../infra/db/paging';
import { notFound } from '../../infra/errors';
import { isReserved, isWaiting } from '../ads/offerSql';

function selectOffers(db: Db) {
  return db
    .selectFrom('offers as offer')
    .innerJoin('ads', 'ads.id', 'offer.adId')
    .innerJoin('games', 'games.id', 'offer.gameId')
    .innerJoin('users as seller', 'seller.id', 'offer.sellerId')
    .innerJoin('users as buyer', 'buyer.id', 'offer.buyerId')
    .leftJoin('games as offered', 'offered.id', 'offer.offeredGameId')
    .selectAll('offer')
    .select([
      'games.title',
      'games.coverUrl',
      'offered.title as offeredGameTitle',
      'ads.status as adStatus',
      'ads.soldAt',
      isReserved.as('reserved'),
    ])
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
export function toOffer(row: OfferRow, viewerId: number, now: number): Offer {
  if (viewerId !== row.sellerId && viewerId !== row.buyerId) throw notFound('offer');
  const role = viewerId === row.sellerId ? 'seller' : 'buyer';
  const other = otherParty(role);
  const payments = {
    amount: toEuros(row.amount),
    topUpAmount: toEuros(row.topUpAmount),
    topUpPayer: row.topUpPayer,
    deliveryCost: toEuros(row.deliveryCost),
  };
  const { title, coverUrl, platformId, condition, edition } = row;
  return {
    id: String(row.id),
    adId: String(row.adId),
    buyerId: String(row.buyerId),
    role,
    otherName: row[`${other}Name`] ?? 'A former member',
    contactEmail: row.status === 'accepted' ? (row[`${other}Contact`] ?? undefined) : undefined,
    status: statusAt(row, now),
    calledOff: row.acceptedAt !== null && row.status !== 'accepted',
    type: row.type,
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

export async function listOffers(
  { db, now }: Context,
  memberId: number,
  box: OfferBox,
  cursor?: Cursor,
): Promise<Page<Offer>> {
  const rows = await selectOffers(db)
    .where(box === 'received' ? 'offer.sellerId' : 'offer.buyerId', '=', memberId)
    .where('offer.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('offer.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return { items: items.map(row => toOffer(row, memberId, now())), nextCursor };
}

export function readInbox({ db, now }: Context, memberId: number): Promise<Inbox> {
  return db
    .selectFrom('offers')
    .select(row => row.fn.countAll<number>().as('pending'))
    .where('sellerId', '=', memberId)
    .where(isWaiting(now()))
    .executeTakeFirstOrThrow();
}
