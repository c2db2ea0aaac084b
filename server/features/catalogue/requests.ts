import type { PlatformId } from '#src/utils/rules/game/platforms';
import { phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import type { Db, Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { gamesNamed, indexNewNames } from './gamesNamed';
import { titleKey } from './record';

/** For each member. Every provisional game comes with a request, so this bounds those too. */
export const MAX_OPEN_REQUESTS = 2_000;

export type GameRequest = Row<'gameRequests'>;

export function gamesAskedFor(
  db: Db,
  { title, platformId }: Pick<GameRequest, 'title' | 'platformId'>,
): Promise<Row<'games'>[]> {
  return gamesNamed(db, title, platformId ? [platformId] : []);
}

/** A title that the catalogue has is filed too: the member may mean a namesake. */
export async function requestGame(
  outer: Context,
  userId: number,
  title: string,
  platformId: PlatformId | null,
): Promise<void> {
  await indexNewNames(outer);
  await inTransaction(outer, async context => {
    const known = await gamesAskedFor(context.db, { title, platformId });
    await fileRequest(context, { userId, title, platformId, gameId: null, wasMissing: Number(known.length === 0) });
  });
}

/** A member has one request for a title and platform, however often they ask. */
export async function fileRequest(
  { db, now }: Transaction,
  request: Omit<GameRequest, 'id' | 'titleKey' | 'createdAt'>,
): Promise<void> {
  const { userId, platformId, gameId } = request;
  const key = titleKey(request.title);
  const own = db.selectFrom('gameRequests').where('userId', '=', userId);
  const sameTitle = await own.select(['id', 'platformId']).where('titleKey', '=', key).execute();
  const earlier = sameTitle.find(row => row.platformId === platformId);
  if (earlier) {
    if (gameId) await db.updateTable('gameRequests').set({ gameId }).where('id', '=', earlier.id).execute();
    return;
  }
  const { open } = await own.select(row => row.fn.countAll<number>().as('open')).executeTakeFirstOrThrow();
  if (open >= MAX_OPEN_REQUESTS) throw conflict(phrase('refusal.tooManyTitles', { count: open }));
  await db
    .insertInto('gameRequests')
    .values({ ...request, titleKey: key, createdAt: now() })
    .execute();
}

/** Follows the request's game into another. If that is provisional too, the request is from now on for its title. */
export async function moveRequest({ db }: Transaction, request: GameRequest): Promise<void> {
  const { id, userId, platformId } = request;
  const into = await db
    .selectFrom('games as from')
    .innerJoin('games', 'games.id', 'from.mergedInto')
    .select(['games.id', 'games.titleKey', 'games.isProvisional'])
    .where('from.id', '=', request.gameId)
    .executeTakeFirstOrThrow();
  const key = into.isProvisional ? into.titleKey : request.titleKey;
  await db
    .deleteFrom('gameRequests')
    .where(twin => twin.and({ userId, titleKey: key, platformId }))
    .where('id', '!=', id)
    .execute();
  await db.updateTable('gameRequests').set({ gameId: into.id, titleKey: key }).where('id', '=', id).execute();
}

/** The provisional games that this member's own picker shows. */
export async function gamesListedBy(db: Db, userId: number): Promise<number[]> {
  const rows = await db.selectFrom('gameRequests').select('gameId').where('userId', '=', userId).execute();
  return rows.flatMap(row => row.gameId ?? []);
}
