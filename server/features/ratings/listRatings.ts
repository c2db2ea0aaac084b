import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Rating } from '#src/utils/rules/member/memberViews';
import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';

/** The ratings that count for a member, newest first. */
export async function listRatings({ db, t }: Context, ratedId: number, cursor?: Cursor): Promise<Page<Rating>> {
  const rows = await db
    .selectFrom('ratings')
    .innerJoin('offers', 'offers.id', 'ratings.offerId')
    .innerJoin('users as rater', 'rater.id', 'ratings.raterId')
    .select(['ratings.id', 'positive', 'text', 'ratings.createdAt', 'raterId', 'rater.displayName'])
    .select(['offers.sellerId', 'offers.status', 'offers.completedAt'])
    .where('ratedId', '=', ratedId)
    .where('isLatest', '=', 1)
    .where('isCounted', '=', 1)
    .where('ratings.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('ratings.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return {
    items: items.map(row => ({
      id: String(row.id),
      positive: Boolean(row.positive),
      text: row.text,
      createdAt: new Date(row.createdAt).toISOString(),
      raterId: row.displayName === null ? null : String(row.raterId),
      raterName: shownName(t, row.displayName),
      raterRole: row.raterId === row.sellerId ? 'seller' : 'buyer',
      completed: row.completedAt !== null,
      calledOff: row.status !== 'accepted',
    })),
    nextCursor,
  };
}
