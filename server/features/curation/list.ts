import type { Context } from '#server/context';
import { selectCards, toCard } from '#server/features/ads/cards';
import { isOnPlatform } from '#server/features/catalogue/games';
import { lineKey } from '#server/features/catalogue/listRequests';
import { selectProvisionalGames, selectUnrequestedGames } from '#server/features/catalogue/provisionalGames';
import { PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { splitList, type Db } from '#server/infra/db/schema';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';
import type { Translator } from '#src/utils/text/translator';

const ADS_SHOWN = 4;
const MOST = 2 ** 31;

interface Line {
  titleKey: string;
  title: string;
  platformId: PlatformId | null;
  members: number;
  /** Of its oldest request, or of its game if it has none. */
  firstId: number;
}

type Mark = Pick<Line, 'members' | 'firstId'>;

/** The most wanted first, and then the oldest. */
async function requestedLines(db: Db, after: Mark): Promise<Line[]> {
  const lines = db
    .selectFrom('requestCounts')
    .innerJoin('gameRequests', 'gameRequests.id', 'firstId')
    .select(['requestCounts.titleKey', 'title', 'gameRequests.platformId', 'members', 'firstId'])
    .orderBy('members', 'desc')
    .orderBy('firstId')
    .limit(PAGE_PROBE);
  // Two reads, since each of them can begin at its place in the index.
  return [
    ...(await lines.where('members', '=', after.members).where('firstId', '>', after.firstId).execute()),
    ...(await lines.where('members', '<', after.members).execute()),
  ];
}

/** A provisional game can outlast its requests. */
async function unrequestedLines(db: Db, after: Mark): Promise<Line[]> {
  const games = await selectUnrequestedGames(db)
    .select(['id', 'title', 'titleKey', 'platforms'])
    .where('isRejected', '=', 0)
    .where('id', '>', after.members === 0 ? after.firstId : 0)
    .orderBy('id')
    .limit(PAGE_PROBE)
    .execute();
  return games.map(({ id, platforms, ...names }) => ({
    ...names,
    platformId: splitList<PlatformId>(platforms)[0],
    members: 0,
    firstId: id,
  }));
}

export async function listGameLines({ db, t }: Context, cursor: Cursor = { key: 1, id: 0 }): Promise<Page<GameLine>> {
  const after = { members: MOST - cursor.key, firstId: MOST - cursor.id };
  const lines = await requestedLines(db, after);
  if (lines.length < PAGE_PROBE) lines.push(...(await unrequestedLines(db, after)));
  const page = splitPage(lines, ({ members, firstId }) => ({ key: MOST - members, id: MOST - firstId }));
  const games = await selectProvisionalGames(db)
    .select(['id', 'title', 'titleKey', 'platforms'])
    .select(game =>
      game
        .selectFrom('ads')
        .select(ad => ad.fn.countAll<number>().as('count'))
        .whereRef('gameId', '=', 'games.id')
        .where('status', '=', 'active')
        .as('ads'),
    )
    .where('isRejected', '=', 0)
    .where('titleKey', 'in', ['', ...page.items.map(line => line.titleKey)])
    .orderBy('id')
    .execute();
  const items = page.items.map(async ({ titleKey, title, platformId, members }): Promise<GameLine> => {
    const game = games.findLast(each => each.titleKey === titleKey && platformId && isOnPlatform(each, platformId));
    const gameId = game ? String(game.id) : null;
    return {
      key: lineKey(titleKey, platformId),
      title: game?.title ?? title,
      platformId,
      members,
      gameId,
      ads: game?.ads ?? 0,
      someAds: game?.ads ? await someAdsFor(t, db, game.id) : [],
    };
  });
  return { ...page, items: await Promise.all(items) };
}

async function someAdsFor(t: Translator, db: Db, gameId: number): Promise<GameLine['someAds']> {
  const ads = selectCards(db).where('ads.gameId', '=', gameId).where('status', '=', 'active');
  return (await ads.limit(ADS_SHOWN).execute()).map(row => toCard(t, row));
}
