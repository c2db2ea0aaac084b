import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PlatformId } from '../../../src/utils/rules/platforms';
import type { Db } from '../../infra/db/open';

/** Few enough that other requests hardly wait while they are read. */
export const WISHES_PER_READ = 1_000;

export interface Wishers {
  total: number;
  /** Those who want it on this platform or on any. */
  on: (platformId: PlatformId) => number;
}

/** Counts each member once, however many items they have for the game. A suspended member cannot buy, so is left out. */
export async function countWishers(db: Db, gameId: number): Promise<Wishers> {
  const everyone = new Set<number>();
  const byPlatform = new Map<PlatformId | null, Set<number>>();
  for (let afterId = 0; ;) {
    const wishes = await db
      .selectFrom('wishes')
      .innerJoin('users', 'users.id', 'wishes.userId')
      .select(['wishes.id', 'userId', 'platformId', 'suspendedAt'])
      .where('gameId', '=', gameId)
      .where('wishes.id', '>', afterId)
      .orderBy('wishes.id')
      .limit(WISHES_PER_READ)
      .execute();
    for (const { userId, platformId, suspendedAt } of wishes) {
      if (suspendedAt !== null) continue;
      everyone.add(userId);
      byPlatform.set(platformId, (byPlatform.get(platformId) ?? new Set<number>()).add(userId));
    }
    if (wishes.length < WISHES_PER_READ) break;
    afterId = wishes[wishes.length - 1].id;
    await nextTurn();
  }
  const onAny = byPlatform.get(null) ?? new Set();
  return {
    total: everyone.size,
    on: platformId => onAny.size + [...(byPlatform.get(platformId) ?? [])].filter(id => !onAny.has(id)).length,
  };
}
