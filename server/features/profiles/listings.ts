import type { Context } from '#server/context';
import { selectListings, toListing } from '#server/features/ads/cards';
import { isReserved } from '#server/features/ads/offerSql';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Cursor, Page } from '#src/utils/rules/core/paging';

export interface ListingQuery {
  ids?: number[];
  /** Only those on the viewer's wishlist, the newest copy of each game. */
  wished?: boolean;
  cursor?: Cursor;
}

/** A member's active ads with their terms, for putting several into one offer. */
export async function listListings(
  { db, t }: Context,
  sellerId: number,
  viewerId: number,
  { ids, wished, cursor }: ListingQuery,
): Promise<Page<Listing>> {
  const active = selectListings(db).where('sellerId', '=', sellerId).where('status', '=', 'active');
  if (ids)
    return {
      items: (await active.where('ads.id', 'in', ids).execute()).map(row => toListing(t, row)),
      nextCursor: null,
    };
  if (wished) {
    const wanted = db
      .selectFrom('wishes')
      .innerJoin('ads', 'ads.gameId', 'wishes.gameId')
      .select(row => row.fn.max('ads.id').as('id'))
      .where('userId', '=', viewerId)
      .where('sellerId', '=', sellerId)
      .where('status', '=', 'active')
      .where(row => row('wishes.platformId', 'is', null).or('wishes.platformId', '=', row.ref('ads.platformId')))
      .where(row => row.not(isReserved))
      .groupBy('ads.gameId');
    const rows = await selectListings(db).where('ads.id', 'in', wanted).limit(LIMITS.gamesOnOneSide).execute();
    return { items: rows.map(row => toListing(t, row)), nextCursor: null };
  }
  const newest = active.where('ads.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER).orderBy('ads.id', 'desc');
  const { items, nextCursor } = splitPage(await newest.limit(PAGE_PROBE).execute(), byId);
  return { items: items.map(row => toListing(t, row)), nextCursor };
}
