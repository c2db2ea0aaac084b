import { updateGame } from '#server/features/catalogue/games';
import { platformYearsOf } from '#server/features/catalogue/identity';
import { readListedTitle } from '#server/features/catalogue/lists/listedTitle';
import { withOtherNames } from '#server/features/catalogue/otherNames';
import { titleKey, type GameRecord } from '#server/features/catalogue/record';
import { BEST_KNOWN } from '#server/features/catalogue/starter/starterGames';
import { inBatches } from '#server/infra/db/bulk';
import { readFact, writeFact } from '#server/infra/db/facts';
import { splitList, writeMap, type Db, type Row } from '#server/infra/db/schema';
import { progressPrinter } from '#server/infra/text/terminal';

const GAMES_PER_BATCH = 500;

/** Gives each game today's key. A starter sentence moves to `texts`, where Wikipedia's paragraph can replace it. */
export async function rekeyGames(db: Db, starters: GameRecord[]): Promise<void> {
  const sentences = new Set(starters.map(game => game.texts?.en?.text));
  // An erased or joined provisional title has no key.
  const games = await db
    .selectFrom('games')
    .select(['id', 'title', 'titleKey', 'description'])
    .where('titleKey', '!=', '')
    .execute();
  const outdated = games.filter(game => game.titleKey !== titleKey(game.title) || sentences.has(game.description));
  await inBatches(db, outdated, async (transaction, batch) => {
    for (const { id, title, description } of batch)
      await updateGame(transaction, id, {
        titleKey: titleKey(title),
        ...(sentences.has(description) && { description: '', texts: writeMap({ en: { text: description } }) }),
      });
  });
}

/** Reads the titles that 0.1.0 stored as an import now reads a list's. */
export async function rereadTitles(db: Db, starters: GameRecord[]): Promise<void> {
  const firstYears = new Set(starters.slice(0, BEST_KNOWN).map(game => `${titleKey(game.title)} ${game.releaseYear}`));
  const progress = progressPrinter('titles upgraded');
  const rekeyBatch = async (transaction: Db): Promise<number> => {
    const upTo = (await readFact<number>(transaction, 'gamesRekeyedUpTo')) ?? 0;
    const games = await transaction
      .selectFrom('games')
      .selectAll()
      .where('id', '>', upTo)
      .where('isProvisional', '=', 0)
      .orderBy('id')
      .limit(GAMES_PER_BATCH)
      .execute();
    for (const game of games) await updateGame(transaction, game.id, reread(game, firstYears));
    await writeFact(transaction, 'gamesRekeyedUpTo', games.at(-1)?.id ?? upTo);
    return games.length;
  };
  for (let total = 0, done; (done = await db.transaction().execute(rekeyBatch));) progress((total += done));
}

function reread(game: Row<'games'>, firstYears: Set<string>): Partial<Row<'games'>> {
  const listed = game.igdbId ? undefined : readListedTitle(game.title);
  const title = listed?.title || game.title;
  const releaseYear = listed?.year ?? game.releaseYear;
  const key = titleKey(title);
  const isFirstYear = game.igdbId !== null || firstYears.has(`${key} ${releaseYear}`);
  return {
    title,
    titleKey: key,
    releaseYear,
    platformYears: platformYearsOf({ releaseYear, isFirstYear }, splitList(game.platforms)),
    otherNames: withOtherNames(title, game.otherNames, listed?.otherNames ?? []),
  };
}

/** A member who asked for one game on one platform in two writings keeps one request. */
export async function rekeyRequests(db: Db): Promise<void> {
  const requests = await db.selectFrom('gameRequests').selectAll().orderBy('id').execute();
  const outdated = requests.filter(request => request.titleKey !== titleKey(request.title));
  await inBatches(db, outdated, async (transaction, batch) => {
    for (const { id, userId, title, platformId } of batch) {
      const twin = await transaction
        .selectFrom('gameRequests')
        .select('id')
        .where('userId', '=', userId)
        .where('titleKey', '=', titleKey(title))
        .where('platformId', platformId === null ? 'is' : '=', platformId)
        .where('id', '!=', id)
        .executeTakeFirst();
      const change = twin
        ? transaction.deleteFrom('gameRequests').where('id', '=', id)
        : transaction.updateTable('gameRequests').set('titleKey', titleKey(title)).where('id', '=', id);
      await change.execute();
    }
  });
}
