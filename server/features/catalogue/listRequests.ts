import { type Db, splitList } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { selectProvisionalGames } from './provisionalGames';
import type { GameRequest } from './requests';

/** A title on a platform. */
export interface RequestedGame {
  key: string;
  title: string;
  platformId: PlatformId | null;
  memberIds: Set<number>;
  requestIds: number[];
  /** The provisional game, if someone listed it anyway. */
  gameId: number | null;
}

type Named = Pick<GameRequest, 'title' | 'titleKey'>;
type ListedGame = Named & { id: number; platforms: string };
type Request = Named & Pick<GameRequest, 'id' | 'userId' | 'platformId' | 'gameId'>;

function selectGames(db: Db) {
  return selectProvisionalGames(db).select(['id', 'title', 'titleKey', 'platforms']).where('isRejected', '=', 0);
}

function selectRequests(db: Db) {
  return db.selectFrom('gameRequests').select(['id', 'userId', 'title', 'titleKey', 'platformId', 'gameId']);
}

function toLines(games: ListedGame[], requests: Request[]): RequestedGame[] {
  const lines = new Map<string, RequestedGame>();
  function lineFor({ title, titleKey }: Named, platformId: PlatformId | null): RequestedGame {
    const key = lineKey(titleKey, platformId);
    const line = lines.get(key) ?? { key, title, platformId, memberIds: new Set(), requestIds: [], gameId: null };
    lines.set(key, line);
    return line;
  }

  for (const game of games)
    for (const platformId of splitList<PlatformId>(game.platforms)) lineFor(game, platformId).gameId = game.id;
  const gamesById = new Map<number | null, Named>(games.map(game => [game.id, game]));
  for (const request of requests) {
    const line = lineFor(gamesById.get(request.gameId) ?? request, request.platformId);
    line.memberIds.add(request.userId);
    line.requestIds.push(request.id);
  }
  return [...lines.values()];
}

/** All requests and provisional games, for a command. */
export async function listRequests(db: Db): Promise<RequestedGame[]> {
  return toLines(await selectGames(db).orderBy('id').execute(), await selectRequests(db).orderBy('id').execute());
}

export function lineKey(titleKey: string, platformId: PlatformId | null): string {
  return `${titleKey} ${platformId ?? 'any'}`;
}

/** The lines of one title, on every platform. */
export async function requestsForTitle(db: Db, titleKey: string): Promise<RequestedGame[]> {
  const games = await selectGames(db).where('titleKey', '=', titleKey).execute();
  const requests = await selectRequests(db)
    .where(request => request('titleKey', '=', titleKey).or('gameId', 'in', [0, ...games.map(game => game.id)]))
    .orderBy('id')
    .execute();
  return toLines(games, requests);
}

export function titleKeyOf(key: string): string {
  return key.slice(0, key.lastIndexOf(' '));
}
