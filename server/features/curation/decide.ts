// What a moderator can do with a requested title or a provisional game.
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { chosenGame, findGame, insertGame, isOnPlatform, updateGame } from '#server/features/catalogue/games';
import { gamesNamed } from '#server/features/catalogue/gamesNamed';
import { requestsForTitle, titleKeyOf, type RequestedGame } from '#server/features/catalogue/listRequests';
import { allPlatforms, titleKey } from '#server/features/catalogue/record';
import { inWords, logAction, type Ruling } from '#server/features/moderation/log';
import { joinList, splitList, type Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { workInSteps } from '#server/infra/jobs/steps';
import { clearRejectedGame } from './clearRejectedGame';
import { closeRequests } from './closeRequests';
import { joinGamesIn } from './joinGames';

interface Entry {
  title: string;
  platformId: PlatformId;
  releaseYear?: number | null;
}

/** The line, with the requests of its provisional game's other platforms, since a decision is about the whole game. */
async function findLine({ db }: Transaction, key: string): Promise<RequestedGame> {
  const lines = await requestsForTitle(db, titleKeyOf(key));
  const line = lines.find(each => each.key === key);
  if (!line) throw conflict('refusal.titleSettled');
  const together = line.gameId ? lines.filter(each => each.gameId === line.gameId) : [line];
  return { ...line, requestIds: together.flatMap(each => each.requestIds) };
}

function withPlatform(game: Pick<Row<'games'>, 'platforms'>, platformId: PlatformId): string {
  return joinList(allPlatforms(splitList(game.platforms), [platformId]));
}

/** Closes the line's requests, and those that others made under the game's own title. */
async function answer(context: Transaction, line: RequestedGame, gameId: number): Promise<void> {
  const game = await chosenGame(context.db, ['gameId', gameId], ['platformId', null]);
  const alsoAnswered = (await requestsForTitle(context.db, game.titleKey)).filter(
    ({ platformId, ...other }) => !other.gameId && (!platformId || isOnPlatform(game, platformId)),
  );
  const requestIds = [line, ...alsoAnswered].flatMap(each => each.requestIds);
  await workInSteps(context, closeRequests, { requestIds, gameId });
}

/** Call `indexNewNames` first. */
export async function confirmGame(context: Transaction, key: string, entry: Entry, ruling: Ruling): Promise<void> {
  const { db } = context;
  const { title, platformId, releaseYear = null } = entry;
  const line = await findLine(context, key);
  const known = await gamesNamed(db, title, [platformId]);
  if (known.some(game => !releaseYear || game.releaseYear === releaseYear))
    throw invalid({ title: 'refusal.titleKnown' });

  const provisional = line.gameId ? await findGame(db, line.gameId) : undefined;
  // It keeps its own platforms, which ads may be on.
  if (provisional)
    await updateGame(db, provisional.id, {
      title,
      titleKey: titleKey(title),
      releaseYear,
      platforms: withPlatform(provisional, platformId),
      isProvisional: 0,
    });
  const gameId = provisional?.id ?? (await insertGame(db, { title, releaseYear, platforms: platformId }));
  await logAction(context, 'confirmGame', ruling, { gameId });
  await answer(context, line, gameId);
}

export async function mergeGame(context: Transaction, key: string, intoId: number, ruling: Ruling): Promise<void> {
  const { db } = context;
  const line = await findLine(context, key);
  const into = await chosenGame(db, ['intoGameId', intoId], ['platformId', null]);
  if (into.isProvisional) throw invalid({ intoGameId: 'refusal.targetProvisional' });

  if (line.gameId) await joinGamesIn(context, line.gameId, into.id);
  else if (line.platformId) await updateGame(db, into.id, { platforms: withPlatform(into, line.platformId) });
  await logAction(context, 'mergeGame', about(line, ruling), { gameId: into.id });
  await answer(context, line, into.id);
}

export async function rejectGame(context: Transaction, key: string, ruling: Ruling): Promise<void> {
  const line = await findLine(context, key);
  const { gameId, requestIds } = line;
  await logAction(context, 'rejectGame', gameId ? ruling : about(line, inWords(context.t, ruling)), { gameId });
  await workInSteps(context, closeRequests, { requestIds, gameId: null });
  if (!gameId) return;
  await updateGame(context.db, gameId, { isRejected: 1 });
  await workInSteps(context, clearRejectedGame, { gameId, ruling });
}

/** Names the title in the log, where no game's row will. */
function about({ title }: RequestedGame, ruling: Ruling): Ruling {
  return { ...ruling, reason: `“${title}” ${ruling.reason}`.trim() };
}
