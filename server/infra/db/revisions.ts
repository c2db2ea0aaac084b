import type { Db } from './open';

export type RevisedTable = 'ads' | 'games';

export function selectNewestRevision(db: Db, table: RevisedTable) {
  return db.selectFrom(table).select(row => row.fn.max<number | null>('revision').as('newest'));
}

/**
 * Every write to an ad or a game gives its row the table's next revision, inside the transaction.
 * The search index follows these numbers, so it also sees what other processes wrote.
 */
export async function nextRevision(db: Db, table: RevisedTable): Promise<number> {
  const { newest } = await selectNewestRevision(db, table).executeTakeFirstOrThrow();
  return (newest ?? 0) + 1;
}
