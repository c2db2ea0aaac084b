// Finds games by an exact title or other name. `gameNames` follows the games' revisions, so no writer has to know of it.
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Context } from '#server/context';
import { numberFact, readFact, writeFact } from '#server/infra/db/facts';
import { nextRevision } from '#server/infra/db/revisions';
import { splitLines, splitList, type Db, type Row, type Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { allRows } from '#server/infra/jobs/stages';
import { runSteps } from '#server/infra/jobs/steps';
import { chunksOf, groupBy } from '#server/infra/lists';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { isOnPlatform } from './games';
import { bareKey, titleKey } from './record';

const INDEXED_UP_TO = 'namesIndexedUpTo';
const ROWS_PER_STATEMENT = 1_000;

export function keysOfTitle(title: string): string[] {
  return [titleKey(title), bareKey(title)];
}

export function keysOfNames(title: string, otherNames: string[]): string[] {
  return [...new Set([title, ...otherNames].flatMap(keysOfTitle))];
}

function keysOf(game: Pick<Row<'games'>, 'title' | 'otherNames'>): string[] {
  return keysOfNames(game.title, splitLines(game.otherNames));
}

async function indexedRevision(db: Db): Promise<number> {
  return (await readFact<number>(db, INDEXED_UP_TO)) ?? 0;
}

type Named = Pick<
  Row<'games'>,
  'id' | 'title' | 'titleKey' | 'otherNames' | 'sourceIds' | 'isProvisional' | 'revision'
>;

async function indexNames({ db }: Transaction, games: Named[]): Promise<void> {
  const rows = games.flatMap(game =>
    (game.isProvisional ? [] : [...keysOf(game), ...splitList(game.sourceIds)])
      .filter(key => key !== game.titleKey)
      .map(nameKey => ({ nameKey, gameId: game.id })),
  );
  for (const some of chunksOf(rows, ROWS_PER_STATEMENT))
    await db
      .insertInto('gameNames')
      .values(some)
      .onConflict(clash => clash.doNothing())
      .execute();
  await writeFact(db, INDEXED_UP_TO, games[games.length - 1].revision);
}

/** Call it before `gamesNamed`, outside any transaction. */
export async function indexNewNames(context: Context): Promise<void> {
  const next = await nextRevision(context.db, 'games');
  if ((await indexedRevision(context.db)) + 1 >= next) return;
  const newGames = allRows({
    // Read in each step, so that requests which index side by side share the work.
    rows: ({ db }) =>
      db
        .selectFrom('games')
        .select(['id', 'title', 'titleKey', 'otherNames', 'sourceIds', 'isProvisional', 'revision'])
        .where('revision', '>', numberFact(db, INDEXED_UP_TO))
        .where('revision', '<', next)
        .orderBy('revision'),
    act: indexNames,
  });
  await runSteps(context, newGames);
}

/** The confirmed games with this title on all these platforms, or else those with it as another name. */
export async function gamesNamed(db: Db, title: string, platforms: PlatformId[]): Promise<Row<'games'>[]> {
  const key = titleKey(title);
  const byOtherName = db.selectFrom('gameNames').select('gameId').where('nameKey', '=', key);
  const candidates = await db
    .selectFrom('games')
    .selectAll()
    .where(game => game.or([game('titleKey', '=', key), game('id', 'in', byOtherName)]))
    .execute();
  const games = candidates.filter(
    game =>
      !game.isProvisional &&
      game.mergedInto === null &&
      platforms.every(platform => isOnPlatform(game, platform)) &&
      // The index keeps names that a game has lost.
      keysOf(game).includes(key),
  );
  const titled = games.filter(game => titleKey(game.title) === key);
  return titled.length > 0 ? titled : games;
}

/** Every confirmed entry that has or once had one of these keys or sources' ids, also one that was merged away. */
export async function entriesWithKeys(db: Db, keys: string[]): Promise<Row<'games'>[]> {
  const games = db.selectFrom('games').selectAll().where('isProvisional', '=', 0);
  const found: Row<'games'>[] = [];
  for (const some of chunksOf([...new Set(keys)], ROWS_PER_STATEMENT)) {
    const named = db.selectFrom('gameNames').select('gameId').where('nameKey', 'in', some);
    found.push(...(await games.where('titleKey', 'in', some).execute()));
    found.push(...(await games.where('id', 'in', named).execute()));
  }
  return [...new Map(found.map(game => [game.id, game])).values()];
}

/** The confirmed games of many titles at once and on any platform, by their keys. */
export async function gamesByKeys(db: Db, keys: string[]): Promise<Map<string, Row<'games'>[]>> {
  const games = (await entriesWithKeys(db, keys)).filter(game => game.mergedInto === null);
  const named = games.flatMap(game => keysOf(game).map(key => ({ key, game })));
  return new Map([...groupBy(named, each => each.key)].map(([key, same]) => [key, same.map(each => each.game)]));
}

/** For a query of `games`: this part of a key is in the title or in another name. */
export function hasInAName(keyPart: string): Expression<SqlBool> {
  const { eb, or, selectFrom } = expressionBuilder<Tables, 'games'>();
  const pattern = `%${keyPart}%`;
  const byOtherName = selectFrom('gameNames')
    .select('gameId')
    .where('nameKey', 'like', pattern)
    // Sources' ids are no names.
    .where('nameKey', 'not like', '%:%');
  return or([eb('games.titleKey', 'like', pattern), eb('games.id', 'in', byOtherName)]);
}

/** The confirmed games with this text in a name, the shortest titles first. It reads every game, so it is for commands. */
export async function gamesContaining(context: Context, text: string, limit: number): Promise<Row<'games'>[]> {
  await indexNewNames(context);

  return context.db
    .selectFrom('games')
    .selectAll()
    .where(hasInAName(titleKey(text)))
    .where('isProvisional', '=', 0)
    .where('mergedInto', 'is', null)
    .orderBy(game => game.fn('length', ['titleKey']))
    .orderBy('id')
    .limit(limit)
    .execute();
}
