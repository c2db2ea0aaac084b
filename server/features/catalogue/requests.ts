import type { PlatformId } from '../../../src/utils/rules/platforms';
import type { Context } from '../../context';
import type { Db } from '../../infra/db/open';
import { titleKey } from './record';

export async function requestGame(
  { db, now }: Context,
  userId: number,
  title: string,
  platformId: PlatformId | null,
): Promise<void> {
  await db
    .insertInto('gameRequests')
    .values({ userId, titleKey: titleKey(title), title, platformId, createdAt: now() })
    .onConflict(clash => clash.columns(['userId', 'titleKey']).doUpdateSet({ platformId }))
    .execute();
}

export interface RequestedGame {
  title: string;
  platformId: PlatformId | null;
  members: number;
}

/** The most wanted first. */
export function listRequests(db: Db): Promise<RequestedGame[]> {
  return db
    .selectFrom('gameRequests')
    .select(({ fn }) => [fn.min('title').as('title'), 'platformId', fn.countAll<number>().as('members')])
    .groupBy(['titleKey', 'platformId'])
    .orderBy('members', 'desc')
    .orderBy('titleKey')
    .execute();
}
