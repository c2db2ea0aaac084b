// Works from what is stored and not from what an import brought, so a second run finishes an interrupted one.
import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import { gamesNamed, indexNewNames } from '#server/features/catalogue/gamesNamed';
import { selectProvisionalGames } from '#server/features/catalogue/provisionalGames';
import { announceArrivals } from '#server/features/catalogue/requestMail';
import { type GameRequest, gamesAskedFor, MAX_OPEN_REQUESTS } from '#server/features/catalogue/requests';
import { inBatches } from '#server/infra/db/bulk';
import { type Db, splitList } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import { joinGames, RefusedJoin } from './joinGames';

export interface Settled<Result> {
  result: Result;
  /** Provisional games that were joined to the catalogue's. */
  joined: number;
  closed: number;
}

/** Makes a change to the catalogue, then closes the requests that it answers and tells their members. */
export async function settlingRequests<Result>(
  context: Context,
  change: () => Promise<Result>,
): Promise<Settled<Result>> {
  await indexNewNames(context);
  await noteMissingGames(context.db);
  const result = await change();
  await indexNewNames(context);
  const joined = await joinProvisionalGames(context);

  const members = await context.db.selectFrom('gameRequests').select('userId').distinct().execute();
  let closed = 0;
  for (const { userId } of members) closed += await closeRequestsOf(context, userId);
  return { result, joined, closed };
}

/** 0.1.0 did not record whether the catalogue had a title, and closed no request. */
async function noteMissingGames(db: Db): Promise<void> {
  const missing: number[] = [];
  for (const request of await db.selectFrom('gameRequests').selectAll().where('wasMissing', '=', 0).execute())
    if ((await gamesAskedFor(db, request)).length === 0) missing.push(request.id);
  await inBatches(db, missing, async (transaction, ids) => {
    await transaction.updateTable('gameRequests').set({ wasMissing: 1 }).where('id', 'in', ids).execute();
  });
}

async function joinProvisionalGames(context: Context): Promise<number> {
  const { db } = context;
  let joined = 0;
  for (const game of await selectProvisionalGames(db).select(['id', 'title', 'platforms']).execute()) {
    const matches = await gamesNamed(db, game.title, splitList(game.platforms));
    // A wrong join is worse than a duplicate, so namesakes are left to the operator.
    if (matches.length !== 1) continue;
    try {
      await joinGames(context, game.id, matches[0].id);
      joined++;
    } catch (error) {
      // Meanwhile it was merged elsewhere, or erased with an account.
      if (!(error instanceof RefusedJoin)) throw error;
    }
  }
  return joined;
}

/** A request with a provisional game stays open as long as that game is provisional. */
async function answersTo(db: Db, request: GameRequest): Promise<number[]> {
  if (request.gameId === null) return (await gamesAskedFor(db, request)).map(game => game.id);
  const game = await findGame(db, request.gameId);
  return game && !game.isProvisional ? [game.id] : [];
}

async function closeRequestsOf(outer: Context, userId: number): Promise<number> {
  const answers = new Map<number, number[]>();
  for (const request of await outer.db.selectFrom('gameRequests').selectAll().where('userId', '=', userId).execute()) {
    const gameIds = await answersTo(outer.db, request);
    if (gameIds.length > 0 && answers.size < MAX_OPEN_REQUESTS) answers.set(request.id, gameIds);
  }
  if (answers.size === 0) return 0;

  return inTransaction(outer, async context => {
    // Of two imports that end together, only the one that deletes a request tells of it.
    const closed = await context.db
      .deleteFrom('gameRequests')
      .where('id', 'in', [...answers.keys()])
      .returning(['id', 'platformId', 'gameId', 'wasMissing'])
      .execute();
    const news = closed.filter(request => request.wasMissing);
    const arrivals = news.flatMap(({ id, platformId }) =>
      (answers.get(id) ?? []).map(gameId => ({ gameId, platformId })),
    );
    const hadListed = news.some(request => request.gameId !== null);
    await announceArrivals(context, userId, arrivals, hadListed);
    return closed.length;
  });
}
