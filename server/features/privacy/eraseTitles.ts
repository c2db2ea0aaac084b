import { gamesJoinedTo, updateGame } from '#server/features/catalogue/games';
import { selectProvisionalGames } from '#server/features/catalogue/provisionalGames';
import type { Db } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';

/** Each takes several statements. */
const TITLES_PER_STEP = 10;
const ERASED = { title: 'A removed title', titleKey: '', platforms: '' };

/** A member uses a game that they asked for, list, want or have offered. Being the other side of an offer is no use. */
async function isInUse(db: Db, gameIds: number[]): Promise<boolean> {
  const ads = db.selectFrom('ads').select('id').where('status', '!=', 'deleted');
  const offersOf = (party: 'sellerId' | 'buyerId') =>
    db.selectFrom('offers').innerJoin('users', 'users.id', party).select('offers.id').where('email', 'is not', null);
  const uses = [
    db.selectFrom('gameRequests').select('id').where('gameId', 'in', gameIds).limit(1),
    db.selectFrom('wishes').select('id').where('gameId', 'in', gameIds).limit(1),
    ads.where('gameId', 'in', gameIds).limit(1),
    ads.where('exchangeGameId', 'in', gameIds).limit(1),
    offersOf('sellerId').where('gameId', 'in', gameIds).limit(1),
    offersOf('buyerId').where('offeredGameId', 'in', gameIds).limit(1),
  ];
  for (const use of uses) if (await use.executeTakeFirst()) return true;
  return false;
}

/**
 * Looks at a step's worth of provisional games, and erases the titles that no member uses. Their rows stay for the
 * offers that name them. Returns the id to go on after, or null.
 *
 * It looks at everybody's, so that a title that outlived its author goes with the last member who used it.
 */
export async function eraseUnusedTitles({ db }: Transaction, afterId: number): Promise<number | null> {
  const games = await selectProvisionalGames(db)
    .select('id')
    .select(game =>
      game
        .exists(game.selectFrom('gameRequests').select('gameId').whereRef('gameId', '=', 'games.id'))
        .as('isRequested'),
    )
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(ROWS_PER_STEP)
    .execute();
  const unrequested = games.filter(game => !game.isRequested);
  for (const game of unrequested.slice(0, TITLES_PER_STEP)) {
    const ids = [game, ...(await gamesJoinedTo(db, game.id))].map(({ id }) => id);
    if (!(await isInUse(db, ids))) for (const id of ids) await updateGame(db, id, ERASED);
  }
  return (unrequested[TITLES_PER_STEP - 1] ?? games[ROWS_PER_STEP - 1])?.id ?? null;
}
