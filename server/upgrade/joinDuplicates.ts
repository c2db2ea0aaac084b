import type { Context } from '#server/context';
import { findGame, updateGame } from '#server/features/catalogue/games';
import { bestMatch, byCertainty, joined, type Identity } from '#server/features/catalogue/identity';
import type { GameRecord } from '#server/features/catalogue/record';
import { groupByTitle } from '#server/features/catalogue/releases';
import { joinGames, RefusedJoin } from '#server/features/curation/joinGames';
import { inTransaction } from '#server/infra/db/transaction';
import { progressPrinter } from '#server/infra/text/terminal';

type Entry = Identity & { id: number };
type Join = [fromId: number, intoId: number];

/** Joins the entries that an import would not have made apart. What fits more than one game is left to `merge`. */
export async function joinDuplicates(context: Context, starters: GameRecord[]): Promise<void> {
  const entries = await context.db
    .selectFrom('games')
    .select([
      'id',
      'title',
      'titleKey',
      'igdbId',
      'sourceIds',
      'releaseYear',
      'platforms',
      'platformYears',
      'elsewhere',
    ])
    .where('mergedInto', 'is', null)
    .where('isProvisional', '=', 0)
    // What was split stays apart.
    .where('elsewhere', '=', '')
    .orderBy('id')
    .execute();
  const names = new Set(starters.map(game => `${game.releaseYear} ${game.title}`));
  const isStarter = (entry: Entry): boolean => names.has(`${entry.releaseYear} ${entry.title}`);
  const joins = groupByTitle(entries).flatMap(({ items }) => joinsAmong(items, isStarter));
  const progress = progressPrinter('duplicate games joined');
  for (const [done, join] of joins.entries()) {
    await carryOut(context, join);
    progress(done + 1, joins.length);
  }
}

/** Starter games of two years are known to be two. */
function joinsAmong(namesakes: Entry[], isStarter: (entry: Entry) => boolean): Join[] {
  const kept: Entry[] = [];
  const joins: Join[] = [];
  for (const entry of namesakes.sort(byCertainty)) {
    const { games } = bestMatch(
      kept.filter(game => game.releaseYear === entry.releaseYear || !isStarter(game) || !isStarter(entry)),
      entry,
    );
    if (games.length === 1) {
      Object.assign(games[0], joined(games[0], entry));
      joins.push([entry.id, games[0].id]);
    } else kept.push(entry);
  }
  return joins;
}

async function carryOut(context: Context, [fromId, intoId]: Join): Promise<void> {
  // The years go first: if the process dies in between, they lead the next start to the same join.
  await inTransaction(context, async ({ db }) => {
    const [from, into] = [await findGame(db, fromId), await findGame(db, intoId)];
    if (from?.id === fromId && into) await updateGame(db, into.id, joined(into, from));
  });
  await joinGames(context, fromId, intoId).catch((error: unknown) => {
    // A second process that started meanwhile has settled this entry.
    if (!(error instanceof RefusedJoin)) throw error;
  });
}
