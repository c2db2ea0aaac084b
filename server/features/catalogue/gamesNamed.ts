// Finds games by an exact title or other name. `gameNames` follows the games' revisions, so no writer has to know of it.
import type { Context } from '#server/context';
import { readFact, writeFact } from '#server/infra/db/facts';
import { nextRevision } from '#server/infra/db/revisions';
import { type Db, type Row, splitLines } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP, runSteps } from '#server/infra/jobs/steps';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { isOnPlatform } from './games';
import { titleKey } from './record';

const INDEXED_UP_TO = 'namesIndexedUpTo';

function keysOf(game: Pick<Row<'games'>, 'title' | 'otherNames'>): string[] {
  return [game.title, ...splitLines(game.otherNames)].map(name => titleKey(name));
}

async function indexedRevision(db: Db): Promise<number> {
  return (await readFact<number>(db, INDEXED_UP_TO)) ?? 0;
}

async function indexSome({ db }: Transaction, lastRevision: number): Promise<number | null> {
  const games = await db
    .selectFrom('games')
    .select(['id', 'title', 'titleKey', 'otherNames', 'isProvisional', 'revision'])
    .where('revision', '>', await indexedRevision(db))
    .orderBy('revision')
    .limit(ROWS_PER_STEP)
    .execute();
  if (games.length === 0) return null;
  for (const game of games) {
    const keys = game.isProvisional ? [] : keysOf(game).filter(key => key !== game.titleKey);
    if (keys.length === 0) continue;
    await db
      .insertInto('gameNames')
      .values(keys.map(nameKey => ({ nameKey, gameId: game.id })))
      .onConflict(clash => clash.doNothing())
      .execute();
  }
  const { revision } = games[games.length - 1];
  await writeFact(db, INDEXED_UP_TO, revision);
  return revision < lastRevision ? lastRevision : null;
}

/** Call it before `gamesNamed`, outside any transaction. */
export async function indexNewNames(context: Context): Promise<void> {
  const lastRevision = (await nextRevision(context.db, 'games')) - 1;
  if ((await indexedRevision(context.db)) < lastRevision) await runSteps(context, indexSome, lastRevision);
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

/** The confirmed games with this text in a name, the shortest titles first. It reads every game, so it is for commands. */
export async function gamesContaining(context: Context, text: string, limit: number): Promise<Row<'games'>[]> {
  await indexNewNames(context);
  const pattern = `%${titleKey(text)}%`;
  const byOtherName = context.db.selectFrom('gameNames').select('gameId').where('nameKey', 'like', pattern);
  return context.db
    .selectFrom('games')
    .selectAll()
    .where(game => game.or([game('titleKey', 'like', pattern), game('id', 'in', byOtherName)]))
    .where('isProvisional', '=', 0)
    .where('mergedInto', 'is', null)
    .orderBy(game => game.fn('length', ['titleKey']))
    .orderBy('id')
    .limit(limit)
    .execute();
}
