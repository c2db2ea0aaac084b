import type { Db } from '../../infra/db/open';
import { emptyTally } from '../../infra/text/tally';
import { mergeBatch } from './merge';
import { titleKey } from './record';
import { STARTER_GAMES } from './starterGames';

/** Gives a folder, new or used, the starter games that it lacks. Call it inside a transaction. */
export async function addStarterGames(db: Db): Promise<void> {
  const keys = STARTER_GAMES.map(game => titleKey(game.title));
  const described = await db
    .selectFrom('games')
    .select(['id', 'description'])
    .where('titleKey', 'in', keys)
    .where('description', '!=', '')
    .execute();
  await mergeBatch(db, STARTER_GAMES, emptyTally());
  // What the operator imported stays. A row that this changes has just had its revision set by the merge.
  for (const { id, description } of described)
    await db.updateTable('games').set({ description }).where('id', '=', id).execute();
}
