// What a moderator can do with a requested title or a provisional game.
import { chosenGame, findGame, insertGame, isOnPlatform, updateGame } from '#server/features/catalogue/games';
import { gamesNamed } from '#server/features/catalogue/gamesNamed';
import { requestsForTitle, titleKeyOf, type RequestedGame } from '#server/features/catalogue/listRequests';
import { allPlatforms, titleKey } from '#server/features/catalogue/record';
import { logAction, type Ruling } from '#server/features/moderation/log';
import { joinList, splitList, type Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { workInSteps } from '#server/infra/jobs/steps';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { phrase, type Phrase } from '#src/utils/text/phrase';
import { clearRejectedGame } from './clearRejectedGame';
import { closeRequests } from './closeRequests';
import { correctPlatform, type Correction } from './correctPlatform';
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

function correctionOf({ platformId: from }: RequestedGame, to: PlatformId | null): Correction | undefined {
  return from && to && from !== to ? { from, to } : undefined;
}

/** Puts a game on a platform, in place of the one that was wrong. */
async function setPlatform(
  { db }: Transaction,
  gameId: number,
  platformId: PlatformId,
  wrong?: PlatformId,
): Promise<void> {
  const own = splitList<PlatformId>((await findGame(db, gameId))?.platforms ?? '').filter(each => each !== wrong);
  await updateGame(db, gameId, { platforms: joinList(allPlatforms(own, [platformId])) });
}

/** Closes the line's requests, and those that others made under the game's own title. */
async function answer(
  context: Transaction,
  line: RequestedGame,
  gameId: number,
  correction?: Correction,
): Promise<void> {
  const game = await chosenGame(context.db, ['gameId', gameId], ['platformId', null]);
  const alsoAnswered = (await requestsForTitle(context.db, game.titleKey)).filter(
    ({ platformId, ...other }) => !other.gameId && (!platformId || isOnPlatform(game, platformId)),
  );
  const requestIds = [line, ...alsoAnswered].flatMap(each => each.requestIds);
  await workInSteps(context, closeRequests, { requestIds, gameId, correction });
}

/** Call `indexNewNames` first. A title that the catalogue has on other platforms is that game, unless its year is another. */
export async function confirmGame(context: Transaction, key: string, entry: Entry, ruling: Ruling): Promise<Phrase> {
  const { db } = context;
  const { title, platformId, releaseYear = null } = entry;
  const line = await findLine(context, key);
  const couldBeIt = (game: Row<'games'>): boolean =>
    !releaseYear || game.releaseYear === releaseYear || (game.releaseYear === null && !isOnPlatform(game, platformId));
  const known = (await gamesNamed(db, title, [])).filter(couldBeIt);
  if (known.length > 1 || known.some(game => isOnPlatform(game, platformId)))
    throw invalid({ title: 'refusal.titleKnown' });
  if (known.length === 1) {
    await mergeLine(context, line, known[0].id, platformId, ruling);
    return phrase('answer.platformAdded', { title: known[0].title, platform: platformName(context.t, platformId) });
  }

  const correction = correctionOf(line, platformId);
  const gameId = line.gameId ?? (await insertGame(db, { title, releaseYear, platforms: platformId }));
  if (line.gameId) {
    await updateGame(db, gameId, { title, titleKey: titleKey(title), releaseYear, isProvisional: 0 });
    await setPlatform(context, gameId, platformId, correction?.from);
    if (correction) await workInSteps(context, correctPlatform, { gameId, correction });
  }
  await logAction(context, 'confirmGame', ruling, { gameId });
  await answer(context, line, gameId, correction);
  return 'answer.gameConfirmed';
}

/** `chosen` is one of the game's platforms, to which the line moves, or the line's own, which the game gains. */
export async function mergeGame(
  context: Transaction,
  key: string,
  { intoGameId, platformId: chosen }: { intoGameId: number; platformId?: PlatformId | null },
  ruling: Ruling,
): Promise<void> {
  const line = await findLine(context, key);
  const into = await chosenGame(context.db, ['intoGameId', intoGameId], ['platformId', null]);
  if (into.isProvisional) throw invalid({ intoGameId: 'refusal.targetProvisional' });
  const platformId = chosen ?? line.platformId;
  const isMeant = !platformId || isOnPlatform(into, platformId) || chosen === line.platformId;
  if (!isMeant) throw invalid({ platformId: 'invalid.mergePlatform' });
  await mergeLine(context, line, into.id, platformId, ruling);
}

async function mergeLine(
  context: Transaction,
  line: RequestedGame,
  intoId: number,
  platformId: PlatformId | null,
  ruling: Ruling,
): Promise<void> {
  const correction = correctionOf(line, platformId);
  if (platformId) await setPlatform(context, intoId, platformId);
  if (platformId && line.gameId) await setPlatform(context, line.gameId, platformId, correction?.from);
  if (line.gameId) await joinGamesIn(context, line.gameId, intoId, correction);
  await logAction(context, 'mergeGame', ruling, { gameId: intoId, title: line.title });
  await answer(context, line, intoId, correction);
}

export async function rejectGame(context: Transaction, key: string, ruling: Ruling): Promise<void> {
  const line = await findLine(context, key);
  const { gameId, requestIds } = line;
  await logAction(context, 'rejectGame', ruling, gameId ? { gameId } : { title: line.title });
  await workInSteps(context, closeRequests, { requestIds, gameId: null });
  if (!gameId) return;
  await updateGame(context.db, gameId, { isRejected: 1 });
  await workInSteps(context, clearRejectedGame, { gameId, ruling });
}
