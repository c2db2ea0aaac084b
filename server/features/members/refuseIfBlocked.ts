import type { Phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { conflict } from '#server/infra/errors';
import { blockedEitherWay, hasBlocked, holds } from './blocks';

/** What to tell a member whom a block stops, or null. Only its maker learns that it is a block. */
export async function blockObstacle(
  { db }: Context,
  memberId: number,
  otherId: number,
  neutral: Phrase,
): Promise<Phrase | null> {
  if (!(await holds(db, blockedEitherWay(memberId, otherId)))) return null;
  return (await holds(db, hasBlocked(memberId, otherId))) ? 'refusal.youBlocked' : neutral;
}

export async function refuseIfBlocked(
  context: Context,
  memberId: number,
  otherId: number,
  neutral: Phrase,
): Promise<void> {
  const obstacle = await blockObstacle(context, memberId, otherId, neutral);
  if (obstacle) throw conflict(obstacle);
}
