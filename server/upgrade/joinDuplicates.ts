import type { Context } from '#server/context';
import { findGame, updateGame } from '#server/features/catalogue/games';
import { bestMatch, byCertainty, type Identity, joined } from '#server/features/catalogue/identity';
import { groupByTitle } from '#server/features/catalogue/releases';
import { joinGames, RefusedJoin } from '#server/features/curation/joinGames';
import { inTransaction } from '#server/infra/db/transaction';
import { progressPrinter } from '#server/infra/text/terminal';

type Entry = Identity & { id: number };
type Join = [fromId: number, intoId: number];

/** Joins the entries that an import would not have made apart. What fits more than one game is left to `merge`. */
export async function joinDuplicates(context: Context): Promise<void> {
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
  const joins = groupByTitle(entries).flatMap(({ items }) => joinsAmong(items));
  const progress = progressPrinter('duplicate games joined');
  for (const [done, join] of joins.entries()) {
    await carryOut(context, join);
    progress(done + 1, joins.length);
  }
}

function joinsAmong(namesakes: Entry[]): Join[] {
  const kept: Entry[] = [];
  const joins: Join[] = [];
  for (const entry of namesakes.sort(byCertainty)) {
    const { games } = bestMatch(kept, entry);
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
