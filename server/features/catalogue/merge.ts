import type { PlatformId } from '../../../src/utils/rules/platforms';
import { inBatches, insertAll } from '../../infra/db/bulk';
import type { Db } from '../../infra/db/open';
import { nextRevision } from '../../infra/db/revisions';
import { joinLines, joinList, type Row, splitList } from '../../infra/db/schema';
import { emptyTally, type Tally } from '../../infra/text/tally';
import type { Progress } from '../../infra/text/terminal';
import { allPlatforms, type GameRecord, titleKey } from './record';

/** Without an id until it is inserted. */
type Game = Omit<Row<'games'>, 'id'> & { id?: number };

export async function mergeGames(db: Db, records: GameRecord[], progress?: Progress): Promise<Tally> {
  const tally = emptyTally();
  await inBatches(db, records, (transaction, batch) => mergeBatch(transaction, batch, tally), progress);
  return tally;
}

/** Adds new games and fills in known ones. No game loses its id or a platform, so no ad breaks. Call it inside a transaction. */
export async function mergeBatch(db: Db, records: GameRecord[], tally: Tally): Promise<void> {
  if (records.length === 0) return;
  const keys = records.map(record => titleKey(record.title));
  const igdbIds = records.map(record => record.igdbId ?? 0);
  const stored: Game[] = await db
    .selectFrom('games')
    .selectAll()
    .where(game => game.or([game('titleKey', 'in', keys), game('igdbId', 'in', igdbIds)]))
    .execute();
  const byIgdbId = new Map(stored.map(game => [game.igdbId, game]));
  const byTitle = new Map<string, Game[]>();
  const remember = (game: Game): unknown => byTitle.set(game.titleKey, [...(byTitle.get(game.titleKey) ?? []), game]);
  stored.forEach(remember);

  let revision = await nextRevision(db, 'games');
  const added: Game[] = [];
  for (const [position, record] of records.entries()) {
    const game = byIgdbId.get(record.igdbId ?? 0) ?? namesake(byTitle.get(keys[position]) ?? [], record);
    if (!game) {
      const blank = blankGame(record, keys[position], revision++);
      added.push(Object.assign(blank, changesFor(blank, record)));
      remember(blank);
      tally.added++;
      continue;
    }
    const changes = changesFor(game, record);
    Object.assign(game, changes);
    const isChanged = Object.keys(changes).length > 0;
    tally[isChanged ? 'updated' : 'unchanged']++;
    if (isChanged && game.id)
      await db
        .updateTable('games')
        .set({ ...changes, revision: revision++ })
        .where('id', '=', game.id)
        .execute();
  }
  await insertAll(db, 'games', added);
}

function namesake(games: Game[], { releaseYear, platforms, igdbId }: GameRecord): Game | undefined {
  const sameYear =
    games.find(game => game.keyYear === (releaseYear ?? 0)) ?? games.find(game => game.releaseYear === releaseYear);
  if (sameYear || !igdbId) return sameYear;
  // Lists often give a region's or a port's year, or none, where IGDB gives the first release.
  return games.find(
    game =>
      game.igdbId === null &&
      splitList<PlatformId>(game.platforms).some(platform => platforms.includes(platform)) &&
      (game.releaseYear === null || releaseYear === null || Math.abs(game.releaseYear - releaseYear) <= 1),
  );
}

function blankGame({ title, releaseYear }: GameRecord, key: string, revision: number): Game {
  const empty = { igdbId: null, platforms: '', coverUrl: null, screenshotUrls: '', videoUrls: '', description: '' };
  const unrated = { otherNames: '', popularity: 0, isProvisional: 0, mergedInto: null };
  return { ...unrated, titleKey: key, keyYear: releaseYear ?? 0, title, releaseYear, revision, ...empty };
}

function changesFor(game: Game, record: GameRecord): Partial<Game> {
  // A second IGDB entry with the same title and year only adds its platforms.
  const isTwin = record.igdbId && game.igdbId && record.igdbId !== game.igdbId;
  const wanted: Partial<Game> = {
    platforms: joinList(allPlatforms(splitList(game.platforms), record.platforms)),
    ...(record.igdbId && !isTwin && { igdbId: record.igdbId, title: record.title, releaseYear: record.releaseYear }),
    ...(!isTwin && {
      coverUrl: record.coverUrl,
      screenshotUrls: joinList(record.screenshotUrls ?? []),
      videoUrls: joinList(record.videoUrls ?? []),
      description: record.description,
      popularity: record.popularity,
      otherNames: joinLines(record.otherNames ?? []),
    }),
  };
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value && value !== game[field as keyof Game]),
  );
}
