import { type PlatformId, WRONG_PLATFORM } from '../../../src/utils/rules/platforms';
import type { Game, GameSummary } from '../../../src/utils/rules/views';
import type { Db } from '../../infra/db/open';
import { type Row, splitList } from '../../infra/db/schema';
import { invalid, notFound } from '../../infra/errors';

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

export async function readGame(db: Db, id: number): Promise<Game> {
  const row = await db.selectFrom('games').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('game');
  return {
    ...toGameSummary(row),
    screenshotUrls: splitList(row.screenshotUrls),
    videoUrls: splitList(row.videoUrls),
    description: row.description,
    fromIgdb: row.igdbId !== null,
  };
}

/** Refuses, under the given field names, a game that is not in the catalogue or a platform that it is not on. */
export async function checkGameChoice(
  db: Db,
  [gameField, gameId]: [string, number],
  platform?: [field: string, id: PlatformId],
): Promise<void> {
  const game = await db.selectFrom('games').select('platforms').where('id', '=', gameId).executeTakeFirst();
  if (!game) throw invalid({ [gameField]: 'Choose a game from the catalogue' });
  if (platform && !splitList(game.platforms).includes(platform[1])) throw invalid({ [platform[0]]: WRONG_PLATFORM });
}
