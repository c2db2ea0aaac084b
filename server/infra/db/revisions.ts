import { type RawBuilder, sql } from 'kysely';
import type { Db } from './schema';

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

/** The same within the statement that writes one row, which spares a round trip while the write lock is held. */
export function newRevision(table: RevisedTable): RawBuilder<number> {
  return sql`(select coalesce(max(revision), 0) + 1 from ${sql.table(table)})`;
}
