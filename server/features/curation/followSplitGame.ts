import type { GameColumn } from '#server/features/catalogue/gameColumns';
import { currentGameId } from '#server/features/catalogue/games';
import { BY_MARKETPLACE, changeAd } from '#server/features/selling/changeAd';
import { moveWishes } from '#server/features/wishlist/wishes';
import { allRows, eachRow, idsOf, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import type { PlatformId } from '#src/utils/rules/game/platforms';

interface Split {
  fromId: number;
  toId: number;
  platforms: PlatformId[];
}

function adsBy(game: 'gameId' | 'exchangeGameId', platform: 'platformId' | 'exchangePlatformId') {
  return ({ fromId, toId, platforms }: Split): Stage =>
    eachRow({
      rows: ({ db }) => db.selectFrom('ads').selectAll().where(game, '=', fromId).where(platform, 'in', platforms),
      act: async (context, ad) =>
        changeAd(context, ad, { [game]: await currentGameId(context.db, toId) }, BY_MARKETPLACE),
    });
}

/** What names no platform stays with the old entry. A request is only ever for a provisional game. */
const FOLLOWERS: Record<Exclude<GameColumn, 'gameRequests.gameId'>, (split: Split) => Stage> = {
  'wishes.gameId': ({ fromId, toId, platforms }) =>
    allRows({
      rows: ({ db }) =>
        db.selectFrom('wishes').selectAll().where('gameId', '=', fromId).where('platformId', 'in', platforms),
      act: async (context, wishes) => moveWishes(context, wishes, await currentGameId(context.db, toId)),
    }),
  'ads.gameId': adsBy('gameId', 'platformId'),
  'ads.exchangeGameId': adsBy('exchangeGameId', 'exchangePlatformId'),
  'offerItems.gameId': ({ fromId, toId, platforms }) =>
    allRows({
      rows: ({ db }) =>
        db.selectFrom('offerItems').select('id').where('gameId', '=', fromId).where('platformId', 'in', platforms),
      act: async ({ db }, rows) =>
        db
          .updateTable('offerItems')
          .set('gameId', await currentGameId(db, toId))
          .where('id', 'in', idsOf(rows))
          .execute(),
    }),
};

/** The copies stay the same copies, so no offer ends and nobody is alerted. */
export const followSplitGame = steppedJob<Split>(
  'follow a split game',
  split => Object.values(FOLLOWERS).map(follow => follow(split)),
  {
    // Joined again meanwhile, the rows would never leave the selection.
    isWanted: async ({ db }, { fromId, toId }) => (await currentGameId(db, toId)) !== fromId,
  },
);
