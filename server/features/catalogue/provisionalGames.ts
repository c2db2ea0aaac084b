import { sql } from 'kysely';
import type { Context } from '#server/context';
import type { Db } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import { invalid } from '#server/infra/errors';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { insertGame, isOnPlatform, refuseIfBarred } from './games';
import { gamesNamed, indexNewNames } from './gamesNamed';
import { titleKey } from './record';
import { fileRequest } from './requests';

/** Those that are neither joined to another game nor erased. The flag is written out for the partial index. */
export function selectProvisionalGames(db: Db) {
  return db
    .selectFrom('games')
    .where('isProvisional', '=', sql.lit(1))
    .where('mergedInto', 'is', null)
    .where('platforms', '!=', '');
}

/** Those that have outlasted their requests. */
export function selectUnrequestedGames(db: Db) {
  return selectProvisionalGames(db).where(game =>
    game.not(game.exists(game.selectFrom('gameRequests').select('gameId').whereRef('gameId', '=', 'games.id'))),
  );
}

/** The game to list under a title. Among namesakes it does not guess: the member gets a provisional one. */
export async function gameToList(
  outer: Context,
  userId: number,
  title: string,
  platformId: PlatformId,
): Promise<{ id: number; created: boolean }> {
  await indexNewNames(outer);
  return inTransaction(outer, async context => {
    const { db } = context;
    const known = await gamesNamed(db, title, [platformId]);
    if (known.length === 1) return { id: known[0].id, created: false };

    // Another platform is no way round a bar.
    for (const game of await gamesNamed(db, title, [])) refuseIfBarred(game, 'title');
    const namesakes = await selectProvisionalGames(db)
      .select(['id', 'platforms', 'isRejected'])
      .where('titleKey', '=', titleKey(title))
      .execute();
    const earlier = namesakes.find(game => isOnPlatform(game, platformId));
    if (earlier?.isRejected) throw invalid({ title: 'refusal.titleRejected' });
    const id = earlier?.id ?? (await insertGame(db, { title, platforms: platformId, isProvisional: 1 }));
    await fileRequest(context, { userId, title, platformId, gameId: id, wasMissing: Number(known.length === 0) });
    return { id, created: !earlier };
  });
}
