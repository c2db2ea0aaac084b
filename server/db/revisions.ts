import type { Db } from './open';

/**
 * Every write to an ad or a game gives its row the table's next revision, inside the transaction.
 * The search index follows these numbers, so it also sees what other processes wrote.
 */
export async function nextRevision(db: Db, table: 'ads' | 'games'): Promise<number> {
  const { last } = await db
    .selectFrom(table)
    .select(row => row.fn.max<number | null>('revision').as('last'))
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}
