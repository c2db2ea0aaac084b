import type { Context } from '#server/context';
import { areOneGame, TITLE, titleIn } from '#server/features/catalogue/games';
import { hasBlocked } from '#server/features/members/blocks';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Alert } from '#src/utils/rules/wish/wishViews';
import { activeCards, homeOf } from './wishedAds';

/** Newest first. */
export async function listAlerts({ db, t }: Context, userId: number, cursor?: Cursor): Promise<Page<Alert>> {
  const rows = await db
    .selectFrom('alerts')
    .innerJoin('ads', 'ads.id', 'alerts.adId')
    .innerJoin('games', 'games.id', 'alerts.gameId')
    .select(['alerts.id', 'about', 'itemId', 'adId', 'alerts.status', 'reason', 'awaitsDigest', 'at', ...TITLE])
    .select(['alerts.gameId', 'ads.gameId as presentGameId', 'ads.platformId'])
    .where('userId', '=', userId)
    .where(({ not, ref }) => not(hasBlocked(userId, ref('ads.sellerId'))))
    .where('alerts.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('alerts.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  const cards = await activeCards(
    { db, t },
    items.map(row => row.adId),
    await homeOf(db, userId),
  );
  const alerts: Alert[] = [];
  for (const row of items) {
    const isSameGame = await areOneGame(db, row.gameId, row.presentGameId, row.platformId);
    const ad = cards.get(row.adId) ?? null;
    alerts.push({
      id: String(row.id),
      about: row.about,
      wishlistItemId: row.about === 'wish' ? String(row.itemId) : null,
      adId: String(row.adId),
      status: row.status,
      reason: row.reason,
      awaitsDigest: Boolean(row.awaitsDigest),
      sentAt: new Date(row.at).toISOString(),
      title: titleIn(t, row),
      isOtherGameNow: !isSameGame,
      ad: isSameGame ? ad : null,
    });
  }
  return { items: alerts, nextCursor };
}
