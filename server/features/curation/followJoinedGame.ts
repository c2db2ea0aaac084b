import type { Expression } from 'kysely';
import type { GameColumn } from '#server/features/catalogue/gameColumns';
import { currentGameId } from '#server/features/catalogue/games';
import { moveRequest } from '#server/features/catalogue/requests';
import { BY_MARKETPLACE, changeAd } from '#server/features/selling/changeAd';
import { alertAcross } from '#server/features/wishlist/matchAd';
import { moveWishes } from '#server/features/wishlist/wishes';
import type { Db } from '#server/infra/db/schema';
import { allRows, eachRow, idsOf, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';

/** Moves the rows that name one entry to the entry that it was joined to. */
type Follower = (fromId: number) => Stage;

/** Looked up at each step, since the target may itself be joined meanwhile. */
function targetOf(db: Db, fromId: number): Expression<number | null> {
  return db.selectFrom('games').select('mergedInto').where('games.id', '=', fromId).$asScalar();
}

function adsBy(column: 'gameId' | 'exchangeGameId'): Follower {
  return fromId =>
    eachRow({
      rows: ({ db }) => db.selectFrom('ads').selectAll().where(column, '=', fromId),
      act: async (context, ad) =>
        changeAd(context, ad, { [column]: await currentGameId(context.db, fromId) }, BY_MARKETPLACE),
    });
}

function offersBy(column: 'gameId' | 'offeredGameId'): Follower {
  return fromId =>
    allRows({
      rows: ({ db }) => db.selectFrom('offers').select('id').where(column, '=', fromId),
      act: ({ db }, rows) =>
        db.updateTable('offers').set(column, targetOf(db, fromId)).where('id', 'in', idsOf(rows)).execute(),
    });
}

/** Each of these columns needs an index. */
const FOLLOWERS: Record<GameColumn, Follower> = {
  'wishes.gameId': fromId =>
    allRows({
      rows: ({ db }) => db.selectFrom('wishes').selectAll().where('gameId', '=', fromId),
      act: async (context, wishes) => moveWishes(context, wishes, await currentGameId(context.db, fromId)),
    }),
  'ads.gameId': adsBy('gameId'),
  'ads.exchangeGameId': adsBy('exchangeGameId'),
  'offers.gameId': offersBy('gameId'),
  'offers.offeredGameId': offersBy('offeredGameId'),
  'gameRequests.gameId': fromId =>
    eachRow({
      rows: ({ db }) => db.selectFrom('gameRequests').selectAll().where('gameId', '=', fromId),
      act: moveRequest,
    }),
};

export const followJoinedGame = steppedJob<{ fromId: number }>(
  'follow a joined game',
  ({ fromId }) => {
    const [from, into] = [() => fromId, (db: Db) => targetOf(db, fromId)];
    // The alerts go first, while the rows still say which entry they were for.
    return [
      alertAcross(from, into),
      alertAcross(into, from),
      ...Object.values(FOLLOWERS).map(follow => follow(fromId)),
    ];
  },
  { isWanted: async ({ db }, { fromId }) => (await currentGameId(db, fromId)) !== fromId },
);
