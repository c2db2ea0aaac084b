import type { PlatformId } from '../../../src/utils/rules/platforms';
import type { Db } from '../../infra/db/open';
import { splitList } from '../../infra/db/schema';
import { selectProvisionalGames } from './provisionalGames';
import { titleKey } from './record';

export interface RequestedGame {
  title: string;
  platformId: PlatformId | null;
  memberIds: Set<number>;
  /** The provisional game, if someone listed it anyway. */
  gameId: number | null;
}

/** Requests and provisional games, the most wanted first. */
export async function listRequests(db: Db): Promise<RequestedGame[]> {
  const lines = new Map<string, RequestedGame>();
  function lineFor(title: string, platformId: PlatformId | null): RequestedGame {
    // Not the stored key, which may be from an earlier release's rule.
    const key = `${titleKey(title)} ${platformId}`;
    const line = lines.get(key) ?? { title, platformId, memberIds: new Set(), gameId: null };
    lines.set(key, line);
    return line;
  }

  const games = await selectProvisionalGames(db).select(['id', 'title', 'platforms']).execute();
  const titles = new Map<number | null, string>(games.map(game => [game.id, game.title]));
  for (const { id, title, platforms } of games)
    for (const platformId of splitList<PlatformId>(platforms)) lineFor(title, platformId).gameId = id;
  for (const { userId, title, platformId, gameId } of await db
    .selectFrom('gameRequests')
    .selectAll()
    .orderBy('id')
    .execute())
    lineFor(titles.get(gameId) ?? title, platformId).memberIds.add(userId);

  return [...lines]
    .sort(([keyA, a], [keyB, b]) => b.memberIds.size - a.memberIds.size || (keyA < keyB ? -1 : 1))
    .map(([, line]) => line);
}
