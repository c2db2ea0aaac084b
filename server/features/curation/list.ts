import type { Context } from '#server/context';
import { countAds } from '#server/features/ads/store';
import { listRequests, type RequestedGame } from '#server/features/catalogue/listRequests';
import { splitPage } from '#server/infra/db/paging';
import { comesAfter } from '#server/infra/db/Shortlist';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';

const MOST = 2 ** 31;

/** The most wanted first, and then the oldest. A provisional game can outlast its requests. */
function cursorOf({ memberIds, requestIds, gameId }: RequestedGame): Cursor {
  return { key: MOST - memberIds.size, id: MOST - (requestIds[0] ?? gameId) };
}

export async function listGameLines({ db }: Context, cursor?: Cursor): Promise<Page<GameLine>> {
  const following = (await listRequests(db))
    .map(line => ({ line, at: cursorOf(line) }))
    .filter(({ at }) => !cursor || comesAfter(at.key, at.id, cursor))
    .sort((a, b) => a.at.key - b.at.key || b.at.id - a.at.id);
  const page = splitPage(
    following.map(({ line }) => line),
    cursorOf,
  );
  const activeAds = db.selectFrom('ads').where('status', '=', 'active');
  const items: GameLine[] = [];
  for (const { key, title, platformId, memberIds, gameId } of page.items) {
    const ads = gameId ? await countAds(activeAds.where('gameId', '=', gameId)) : 0;
    items.push({ key, title, platformId, members: memberIds.size, gameId: gameId?.toString() ?? null, ads });
  }
  return { ...page, items };
}
