import type { Context } from '#server/context';
import { TITLE, titleIn } from '#server/features/catalogue/games';
import { hasBlocked } from '#server/features/members/blocks';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Alert } from '#src/utils/rules/wish/wishViews';
import { activeCards, homeOf } from './wishedAds';

/** Newest first. An alert that still waits to be sent is not in the log yet. */
export async function listAlerts({ db, t }: Context, userId: number, cursor?: Cursor): Promise<Page<Alert>> {
  const rows = await db
    .selectFrom('alerts')
    .innerJoin('ads', 'ads.id', 'alerts.adId')
    .innerJoin('games', 'games.id', 'ads.gameId')
    .select(['alerts.id', 'wishId', 'adId', 'alerts.status', 'reason', 'at', ...TITLE])
    .where('userId', '=', userId)
    .where('alerts.status', '!=', 'queued')
    .where(({ not, ref }) => not(hasBlocked(userId, ref('ads.sellerId'))))
    .where('alerts.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('alerts.id', 'desc')
    .limit(PAGE_PROBE)
    .$narrowType<{ status: Alert['status'] }>()
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  const cards = await activeCards(
    { db, t },
    items.map(row => row.adId),
    await homeOf(db, userId),
  );
  return {
    items: items.map(({ id, wishId, adId, status, reason, at, ...game }) => ({
      id: String(id),
      wishlistItemId: String(wishId),
      adId: String(adId),
      status,
      reason,
      sentAt: new Date(at).toISOString(),
      title: titleIn(t, game),
      ad: cards.get(adId) ?? null,
    })),
    nextCursor,
  };
}
