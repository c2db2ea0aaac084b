import type { Context } from '#server/context';
import { selectCards, toCardFrom } from '#server/features/ads/cards';
import { hasBlocked } from '#server/features/members/blocks';
import { hasPublicPage } from '#server/features/members/publicPage';
import { toStanding } from '#server/features/members/standing';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { notFound } from '#server/infra/errors';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Member } from '#src/utils/rules/member/memberViews';
import type { Position } from '#src/utils/rules/place/distance';

export async function readMember({ db }: Context, id: number, viewerId: number): Promise<Member> {
  const row = await db
    .selectFrom('users')
    .leftJoin('places', 'places.id', 'users.placeId')
    .select(['displayName', 'town', 'createdAt', 'deals', 'goodRatings', 'badRatings', 'suspendedAt'])
    .select(hasPublicPage(db, id).as('isPublic'))
    .select(hasBlocked(viewerId, id).as('isBlocked'))
    .where('users.id', '=', id)
    .executeTakeFirst();
  const isPublic = Boolean(row?.isPublic) && row?.suspendedAt === null;
  if (!row?.displayName || !(isPublic || id === viewerId)) throw notFound('member');
  return {
    id: String(id),
    displayName: row.displayName,
    town: row.town,
    createdAt: new Date(row.createdAt).toISOString(),
    isPublic,
    isBlocked: Boolean(row.isBlocked),
    ...toStanding(row.deals, row.goodRatings, row.badRatings),
  };
}

export async function listActiveAds(
  { db, t }: Context,
  sellerId: number,
  from: Position | null,
  cursor?: Cursor,
): Promise<Page<Card>> {
  const rows = await selectCards(db)
    .select(['lat', 'lng'])
    .where('sellerId', '=', sellerId)
    .where('status', '=', 'active')
    .where('ads.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('ads.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return {
    items: items.map(row => toCardFrom(t, from, row)),
    nextCursor,
  };
}
