import { updateGame } from '#server/features/catalogue/games';
import { type Db, joinList, splitList } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { IgdbRecord } from './igdbGames';

/**
 * Takes from stored games the platforms whose ports were cancelled, and returns how many. A game keeps a platform that
 * an ad names, and never loses them all. Call it inside a transaction.
 */
export async function dropCancelledPorts(db: Db, records: IgdbRecord[]): Promise<number> {
  let dropped = 0;
  for (const { igdbId, title, cancelledPlatforms } of records) {
    if (cancelledPlatforms.length === 0) continue;
    const game = await db
      .selectFrom('games')
      .select(['id', 'platforms'])
      .where('igdbId', '=', igdbId)
      .where('mergedInto', 'is', null)
      .executeTakeFirst();
    if (!game) continue;

    // A port that came out after all may have an entry of its own, which was merged into the same game.
    const released = records.flatMap(record => (record.title === title ? record.platforms : []));
    const stored = splitList<PlatformId>(game.platforms);
    const kept: PlatformId[] = [];
    for (const platform of stored) {
      const isCancelled = cancelledPlatforms.includes(platform) && !released.includes(platform);
      if (!isCancelled || (await isInAnAd(db, game.id, platform))) kept.push(platform);
    }
    if (kept.length === 0 || kept.length === stored.length) continue;

    await updateGame(db, game.id, { platforms: joinList(kept) });
    dropped += stored.length - kept.length;
  }
  return dropped;
}

async function isInAnAd(db: Db, gameId: number, platformId: PlatformId): Promise<boolean> {
  // The ads of an entry that was just joined to this one may still be on their way.
  const joined = await db.selectFrom('games').select('id').where('mergedInto', '=', gameId).execute();
  const ids = [gameId, ...joined.map(game => game.id)];
  const ads = db.selectFrom('ads').select('id').limit(1);
  const selling = ads.where('gameId', 'in', ids).where('platformId', '=', platformId);
  const wanting = ads.where('exchangeGameId', 'in', ids).where('exchangePlatformId', '=', platformId);
  return Boolean((await selling.executeTakeFirst()) ?? (await wanting.executeTakeFirst()));
}
