import type { Updateable } from 'kysely';
import { insertRevised, updateRevised } from '#server/infra/db/revisions';
import { splitList, type Db, type Row, type Tables } from '#server/infra/db/schema';
import { invalid, notFound } from '#server/infra/errors';
import type { Game, GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { phrase } from '#src/utils/text/phrase';
import { titleKey } from './record';

export function toGameSummary(
  row: Pick<Row<'games'>, 'id' | 'title' | 'platforms' | 'releaseYear' | 'coverUrl' | 'isProvisional'>,
): GameSummary {
  return {
    id: String(row.id),
    title: row.title,
    platforms: splitList(row.platforms),
    releaseYear: row.releaseYear,
    coverUrl: row.coverUrl,
    ...(row.isProvisional ? { provisional: true } : {}),
  };
}

/** The entry that an id stands for: itself, or the one that it was joined to. */
export async function findGame(db: Db, id: number): Promise<Row<'games'> | undefined> {
  const row = await db.selectFrom('games').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.mergedInto) return findGame(db, row.mergedInto);
  // An erased title keeps its row for the offers that name it.
  return row?.isProvisional && row.platforms === '' ? undefined : row;
}

export async function currentGameId(db: Db, id: number): Promise<number> {
  return (await findGame(db, id))?.id ?? id;
}

/** Two entries that were joined are one game, also while rows still name the one that went. */
export async function areOneGame(db: Db, id: number, otherId: number): Promise<boolean> {
  return id === otherId || (await currentGameId(db, id)) === (await currentGameId(db, otherId));
}

export function isOnPlatform(game: Pick<Row<'games'>, 'platforms'>, platformId: PlatformId): boolean {
  return splitList(game.platforms).includes(platformId);
}

export async function readGame(db: Db, id: number): Promise<Game> {
  const row = await findGame(db, id);
  if (!row) throw notFound('game');
  return {
    ...toGameSummary(row),
    screenshotUrls: splitList(row.screenshotUrls),
    videoUrls: splitList(row.videoUrls),
    description: row.description,
    fromIgdb: row.igdbId !== null,
    barredReason: row.barredReason,
  };
}

/** Refuses, under the given field names, a game that is not in the catalogue or a platform that it is not on. */
export async function chosenGame(
  db: Db,
  [gameField, gameId]: [string, number],
  [platformField, platformId]: [string, PlatformId | null],
): Promise<Row<'games'>> {
  const game = await findGame(db, gameId);
  if (!game || game.isRejected) throw invalid({ [gameField]: 'invalid.catalogueGame' });
  if (platformId && !isOnPlatform(game, platformId)) throw invalid({ [platformField]: 'refusal.wrongPlatform' });
  return game;
}

export function refuseIfBarred({ barredReason }: Pick<Row<'games'>, 'barredReason'>, field: string): void {
  if (barredReason !== null) throw invalid({ [field]: phrase('invalid.gameBarred', { reason: barredReason }) });
}

export function updateGame(db: Db, id: number, changes: Updateable<Tables['games']>): Promise<void> {
  return updateRevised(db, 'games', id, changes);
}

export async function insertGame(
  db: Db,
  game: Pick<Row<'games'>, 'title' | 'platforms'> & Partial<Pick<Row<'games'>, 'releaseYear' | 'isProvisional'>>,
): Promise<number> {
  return (await insertRevised(db, 'games', { ...NO_DETAILS, ...game, titleKey: titleKey(game.title) })).id;
}

export function gamesJoinedTo(db: Db, id: number): Promise<Pick<Row<'games'>, 'id' | 'isProvisional'>[]> {
  return db.selectFrom('games').select(['id', 'isProvisional']).where('mergedInto', '=', id).execute();
}

/** The columns of a game of which nothing is known yet. */
export const NO_DETAILS = {
  igdbId: null,
  platformYears: '',
  coverUrl: null,
  screenshotUrls: '',
  videoUrls: '',
  description: '',
  otherNames: '',
  popularity: 0,
  isProvisional: 0,
  isRejected: 0,
  barredReason: null,
  mergedInto: null,
};
