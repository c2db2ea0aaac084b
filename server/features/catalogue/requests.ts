import type { PlatformId } from '../../../src/utils/rules/platforms';
import type { Context } from '../../context';
import type { Db } from '../../infra/db/open';
import type { Transaction } from '../../infra/db/transaction';
import { ROWS_PER_STEP } from '../../infra/jobs/steps';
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

/** Deletes a step's worth of a member's requests. Returns whether there may be more. */
export async function forgetRequests({ db }: Transaction, userId: number): Promise<boolean> {
  const some = db.selectFrom('gameRequests').select('titleKey').where('userId', '=', userId).limit(ROWS_PER_STEP);
  const deletion = db.deleteFrom('gameRequests').where('userId', '=', userId).where('titleKey', 'in', some);
  return (await deletion.executeTakeFirst()).numDeletedRows >= ROWS_PER_STEP;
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

/** The provisional games that this member's own picker shows. */
export async function gamesListedBy(db: Db, userId: number): Promise<number[]> {
  const rows = await db.selectFrom('gameRequests').select('gameId').where('userId', '=', userId).execute();
  return rows.flatMap(row => row.gameId ?? []);
}
