import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';
import type { Context } from '#server/context';
import type { Db } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { invalid } from '#server/infra/errors';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { insertGame, isOnPlatform, refuseIfBarred, updateGame } from './games';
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
    // The same title, with other capitals, accents or signs.
    if (earlier && (await requestersOf(db, earlier.id))[0] === userId)
      await respell(context, earlier.id, userId, title);
    const id = earlier?.id ?? (await insertGame(db, { title, platforms: platformId, isProvisional: 1 }));
    await fileRequest(context, { userId, title, platformId, gameId: id, wasMissing: Number(known.length === 0) });
    return { id, created: !earlier };
  });
}

/** Its author first. */
async function requestersOf(db: Db, gameId: number): Promise<number[]> {
  const requests = await db
    .selectFrom('gameRequests')
    .select('userId')
    .where('gameId', '=', gameId)
    .orderBy('id')
    .limit(2)
    .execute();
  return requests.map(request => request.userId);
}

async function respell({ db }: Transaction, id: number, userId: number, title: string): Promise<void> {
  const names = { title, titleKey: titleKey(title) };
  await updateGame(db, id, names);
  await db.updateTable('gameRequests').set(names).where('gameId', '=', id).where('userId', '=', userId).execute();
}

const MOST_SLIPS = 3;

/**
 * Mends a slip in the title of the member's own provisional game, on all of its ads. Returns the game to list under. That is
 * another if the title is taken or quite different, or if others have a stake in the old one.
 */
export async function correctTitle(
  outer: Context,
  userId: number,
  id: number,
  title: string,
  platformId: PlatformId,
): Promise<number> {
  await indexNewNames(outer);
  await inTransaction(outer, async context => {
    const { db } = context;
    const key = titleKey(title);
    const game = await selectProvisionalGames(db)
      .select('titleKey')
      .where('id', '=', id)
      .where('isRejected', '=', 0)
      .executeTakeFirst();
    if (!game || distance(game.titleKey, key) > MOST_SLIPS || (await requestersOf(db, id)).join() !== String(userId))
      return;
    const obstacles = [
      db.selectFrom('offerItems').select('id').where('gameId', '=', id),
      db.selectFrom('games').select('id').where('titleKey', '=', key),
      db.selectFrom('gameNames').select('gameId as id').where('nameKey', '=', key),
      db.selectFrom('gameRequests').select('id').where('userId', '=', userId).where('titleKey', '=', key),
    ];
    for (const rows of obstacles) if (await rows.executeTakeFirst()) return;
    await respell(context, id, userId, title);
  });
  return (await gameToList(outer, userId, title, platformId)).id;
}
