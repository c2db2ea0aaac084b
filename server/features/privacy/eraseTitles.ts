import type { GameColumn } from '#server/features/catalogue/gameColumns';
import { gamesJoinedTo, updateGame } from '#server/features/catalogue/games';
import { selectUnrequestedGames } from '#server/features/catalogue/provisionalGames';
import type { Rows } from '#server/infra/db/keyset';
import type { Db } from '#server/infra/db/schema';
import { eachRow, idsOf, type Stage } from '#server/infra/jobs/stages';

/** The mark for left-out words is the same in every language. */
const ERASED = { title: '[…]', titleKey: '', platforms: '' };

function liveAds(db: Db) {
  return db.selectFrom('ads').where('status', '!=', 'deleted');
}

function copiesOfMembers(db: Db) {
  return db
    .selectFrom('offerItems')
    .innerJoin('offers', 'offers.id', 'offerItems.offerId')
    .innerJoin('users', join =>
      join.on(row =>
        row(
          'users.id',
          '=',
          row.case().when('owner', '=', 'seller').then(row.ref('sellerId')).else(row.ref('buyerId')).end(),
        ),
      ),
    )
    .where('email', 'is not', null);
}

/** A member uses a game that they asked for, list, want or have offered. Being the other side of an offer is no use. */
const USES: Record<GameColumn, (db: Db) => Rows<object>> = {
  'gameRequests.gameId': db => db.selectFrom('gameRequests'),
  'wishes.gameId': db => db.selectFrom('wishes'),
  'ads.gameId': liveAds,
  'ads.exchangeGameId': liveAds,
  'offerItems.gameId': copiesOfMembers,
};

async function isInUse(db: Db, gameIds: number[]): Promise<boolean> {
  for (const [column, rows] of Object.entries(USES))
    if (await rows(db).select(column).where(column, 'in', gameIds).limit(1).executeTakeFirst()) return true;
  return false;
}

/**
 * Erases the provisional titles that no member uses. Their rows stay for the offers that name them. It looks at
 * everybody's, so that a title that outlived its author goes with the last member who used it.
 */
export function eraseUnusedTitles(): Stage {
  return eachRow({
    rows: ({ db }) => selectUnrequestedGames(db).select('id'),
    order: 'games.id',
    async act({ db }, game) {
      const ids = idsOf([game, ...(await gamesJoinedTo(db, game.id))]);
      if (!(await isInUse(db, ids))) for (const id of ids) await updateGame(db, id, ERASED);
    },
  });
}
