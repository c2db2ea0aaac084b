import type { Updateable } from 'kysely';
import type { Context } from '#server/context';
import { findGame, gamesJoinedTo, updateGame } from '#server/features/catalogue/games';
import { withOtherNames } from '#server/features/catalogue/otherNames';
import { withoutRemoved } from '#server/features/catalogue/pictures/slots';
import { allPlatforms } from '#server/features/catalogue/record';
import { joinList, readMap, splitLines, splitList, writeMap, type Row, type Tables } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';
import { workInSteps } from '#server/infra/jobs/steps';
import { strictestRatings, type AgeRating } from '#src/utils/rules/game/ageRatings';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Correction } from './correctPlatform';
import { followJoinedGame } from './followJoinedGame';

type Game = Row<'games'>;

export class RefusedJoin extends UserError {}

/** Makes two entries one, and returns the one that stays. Repeating it does no harm. */
export function joinGames(outer: Context, fromId: number, intoId: number): Promise<Game> {
  return inTransaction(outer, context => joinGamesIn(context, fromId, intoId));
}

export async function joinGamesIn(
  context: Transaction,
  fromId: number,
  intoId: number,
  correction?: Correction,
): Promise<Game> {
  const [from, into] = [await requireGame(context, fromId), await requireGame(context, intoId)];
  if (fromId === intoId) throw new RefusedJoin('Give two different games');
  if (from.id !== fromId && from.id !== into.id)
    throw new RefusedJoin(`Game ${fromId} is already merged into game ${from.id}, ${from.title}`);
  if (into.id === fromId) throw new RefusedJoin(`Game ${intoId} is already merged into game ${fromId}, ${from.title}`);
  if (into.isProvisional && !from.isProvisional)
    throw new RefusedJoin(`Game ${into.id} is provisional. Merge it into game ${from.id} instead`);

  if (from.id !== into.id) await joinRows(context, from, into);
  await workInSteps(context, followJoinedGame, { fromId, correction });
  return requireGame(context, into.id);
}

async function requireGame({ db }: Context, id: number): Promise<Game> {
  const game = await findGame(db, id);
  if (!game) throw new RefusedJoin(`There is no game ${id}`);
  return game;
}

async function joinRows({ db }: Transaction, from: Game, into: Game): Promise<void> {
  // An IGDB id is unique. If the target has its own, the old row keeps this one, and so leads a sync to the target.
  if (into.igdbId === null) await updateGame(db, from.id, { igdbId: null });
  await updateGame(db, into.id, gainsOf(into, from));
  // A member's words have served their purpose, and nothing would erase them from here with the account.
  const withoutOwnWords = { title: into.title, titleKey: '' };
  for (const { id, isProvisional } of [from, ...(await gamesJoinedTo(db, from.id))])
    await updateGame(db, id, { mergedInto: into.id, ...(isProvisional ? withoutOwnWords : {}) });
}

function gainsOf(into: Game, from: Game): Updateable<Tables['games']> {
  const names = from.isProvisional ? [] : [from.title, ...splitLines(from.otherNames)];
  const platforms = allPlatforms(splitList(into.platforms), splitList(from.platforms));
  const both = (map: 'localTitles' | 'texts' | 'covers' | 'shots'): string =>
    writeMap({ ...readMap(from[map]), ...readMap(into[map]) });
  const removed = [...new Set([into, from].flatMap(game => splitList(game.removedUrls)))];
  const pictures = {
    coverUrl: into.coverUrl ?? from.coverUrl,
    screenshotUrls: into.screenshotUrls || from.screenshotUrls,
    covers: both('covers'),
    shots: both('shots'),
  };
  const elsewhere = Object.entries({ ...readMap(from.elsewhere), ...readMap(into.elsewhere) });
  return {
    ...withoutRemoved(pictures, removed),
    removedUrls: joinList(removed),
    platforms: joinList(platforms),
    elsewhere: writeMap(
      Object.fromEntries(elsewhere.filter(([platform]) => !platforms.includes(platform as PlatformId))),
    ),
    localTitles: both('localTitles'),
    texts: both('texts'),
    ageRatings: joinList(strictestRatings([into, from].flatMap(game => splitList<AgeRating>(game.ageRatings)))),
    otherNames: withOtherNames(into.title, into.otherNames, names),
    igdbId: into.igdbId ?? from.igdbId,
    releaseYear: into.releaseYear ?? from.releaseYear,
    videoUrls: into.videoUrls || from.videoUrls,
    description: into.description || from.description,
    barredReason: into.barredReason ?? from.barredReason,
    popularity: Math.max(into.popularity, from.popularity),
  };
}
