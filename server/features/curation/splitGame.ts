import { findGame, insertGame, updateGame, type Elsewhere } from '#server/features/catalogue/games';
import { platformIn } from '#server/features/catalogue/identity';
import type { PictureMap } from '#server/features/catalogue/record';
import { logAction, type Ruling } from '#server/features/moderation/log';
import { joinList, readMap, splitList, writeMap, type Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid, notFound } from '#server/infra/errors';
import { workInSteps } from '#server/infra/jobs/steps';
import type { GameSplit } from '#src/utils/rules/moderation/moderationInput';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { followSplitGame } from './followSplitGame';

type Game = Row<'games'>;

/** Gives some of a game's platforms an entry of their own, and returns its id. Imports keep the two apart from then on. */
export async function splitGame(
  context: Transaction,
  id: number,
  { platforms, releaseYear }: GameSplit,
  ruling: Ruling,
): Promise<number> {
  const { db } = context;
  const game = await findGame(db, id);
  if (!game || game.isProvisional) throw notFound('game');
  const own = splitList<PlatformId>(game.platforms);
  if (!platforms.every(platform => own.includes(platform))) throw conflict('refusal.wrongPlatform');
  const staying = own.filter(platform => !platforms.includes(platform));
  if (staying.length === 0) throw invalid({ platforms: 'invalid.splitPlatforms' });

  const isMoved = (item: string): boolean => platforms.includes(platformIn(item) as PlatformId);
  const [moved, kept] = [partOf(game, isMoved), partOf(game, item => !isMoved(item))];
  const pointingTo = (holderId: number, some: PlatformId[]): string =>
    writeMap({
      ...readMap<Elsewhere>(game.elsewhere),
      ...Object.fromEntries(some.map(platform => [platform, holderId])),
    });

  const { title, removedUrls, barredReason } = game;
  const newId = await insertGame(db, {
    ...{ ...moved, title, removedUrls, barredReason },
    releaseYear: releaseYear ?? moved.releaseYear,
    elsewhere: pointingTo(game.id, staying),
  });
  const tookTheYear = game.igdbId === null && moved.releaseYear === game.releaseYear;
  await updateGame(db, game.id, {
    ...kept,
    releaseYear: (tookTheYear && kept.releaseYear) || game.releaseYear,
    coverUrl: Object.values(readMap<PictureMap>(moved.covers))
      .flat()
      .includes(game.coverUrl ?? '')
      ? null
      : game.coverUrl,
    elsewhere: pointingTo(newId, platforms),
  });

  await logAction(context, 'splitGame', ruling, { gameId: newId });
  // A bar is lifted from its line in the log.
  if (barredReason !== null)
    await logAction(context, 'barGame', { ...ruling, reason: barredReason }, { gameId: newId });
  await workInSteps(context, followSplitGame, { fromId: game.id, toId: newId, platforms });
  return newId;
}

/** What a game holds about some of its platforms. */
function partOf(
  game: Game,
  isOwn: (item: string) => boolean,
): Pick<Game, 'platforms' | 'platformYears' | 'sourceIds' | 'covers' | 'shots' | 'releaseYear'> {
  const ofList = (list: string): string => joinList(splitList(list).filter(isOwn));
  const ofMap = (map: string): string =>
    writeMap(Object.fromEntries(Object.entries(readMap(map)).filter(([key]) => isOwn(key))));
  const platformYears = ofList(game.platformYears);
  const years = splitList(platformYears).map(release => Number(release.split(':')[1]));
  return {
    platforms: ofList(game.platforms),
    platformYears,
    sourceIds: ofList(game.sourceIds),
    covers: ofMap(game.covers),
    shots: ofMap(game.shots),
    releaseYear: years.length > 0 ? Math.min(...years) : null,
  };
}
