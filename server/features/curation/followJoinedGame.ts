import { sql, type Expression } from 'kysely';
import type { GameColumn } from '#server/features/catalogue/gameColumns';
import { currentGameId, findGame } from '#server/features/catalogue/games';
import { moveRequest } from '#server/features/catalogue/requests';
import { enforceBar } from '#server/features/moderation/takedowns/games';
import { BY_MARKETPLACE, changeAd } from '#server/features/selling/changeAd';
import { rateAds } from '#server/features/selling/followRatings';
import { alertAcross } from '#server/features/wishlist/matchAd';
import { moveWishes } from '#server/features/wishlist/wishes';
import type { Db } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { allRows, eachRow, idsOf, oneStep, type Stage } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { correctionStages, type Correction } from './correctPlatform';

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

/** Each of these columns needs an index. */
const FOLLOWERS: Record<GameColumn, Follower> = {
  'wishes.gameId': fromId =>
    allRows({
      rows: ({ db }) => db.selectFrom('wishes').selectAll().where('gameId', '=', fromId),
      act: async (context, wishes) => moveWishes(context, wishes, await currentGameId(context.db, fromId)),
    }),
  'ads.gameId': adsBy('gameId'),
  'ads.exchangeGameId': adsBy('exchangeGameId'),
  'offerItems.gameId': fromId =>
    allRows({
      rows: ({ db }) => db.selectFrom('offerItems').select('id').where('gameId', '=', fromId),
      act: ({ db }, rows) =>
        db
          .updateTable('offerItems')
          .set('gameId', sql`${targetOf(db, fromId)}`)
          .where('id', 'in', idsOf(rows))
          .execute(),
    }),
  'gameRequests.gameId': fromId =>
    eachRow({
      rows: ({ db }) => db.selectFrom('gameRequests').selectAll().where('gameId', '=', fromId),
      act: moveRequest,
    }),
};

export const followJoinedGame = steppedJob<{ fromId: number; correction?: Correction }>(
  'follow a joined game',
  ({ fromId, correction }) => {
    const [from, into] = [() => fromId, (db: Db) => targetOf(db, fromId)];
    return [
      ...(correction ? correctionStages(fromId, correction) : []),
      // The alerts go before the rows move, while those still say which entry they were for.
      alertAcross(from, into),
      alertAcross(into, from),
      ...Object.values(FOLLOWERS).map(follow => follow(fromId)),
      rateAds(game =>
        game(
          'games.id',
          'in',
          game.selectFrom('games as gone').select('gone.mergedInto').where('gone.id', '=', fromId),
        ),
      ),
      oneStep(context => enforceAnyBar(context, fromId)),
    ];
  },
  { isWanted: async ({ db }, { fromId }) => (await currentGameId(db, fromId)) !== fromId },
);

/** A bar on either entry holds for the ads of both. */
async function enforceAnyBar(context: Transaction, fromId: number): Promise<void> {
  const game = await findGame(context.db, fromId);
  if (game?.barredReason)
    await workInSteps(context, enforceBar, {
      gameId: game.id,
      ruling: { moderatorId: null, reason: game.barredReason },
    });
}
