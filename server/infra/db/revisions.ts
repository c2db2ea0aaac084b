// Every write to an ad or a game gives its row the table's next revision. The search index follows these numbers, so it
// also sees what other processes wrote. ESLint refuses any write to the two tables that does not go through this file.
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import { insertAll } from './bulk';
import type { Db, Row, Tables } from './schema';

export type RevisedTable = 'ads' | 'games';
export type NewRow<Table extends RevisedTable> = Omit<Insertable<Tables[Table]>, 'revision'>;

export function selectNewestRevision(db: Db, table: RevisedTable) {
  return db.selectFrom(table).select(row => row.fn.max<number | null>('revision').as('newest'));
}

export async function nextRevision(db: Db, table: RevisedTable): Promise<number> {
  const { newest } = await selectNewestRevision(db, table).executeTakeFirstOrThrow();
  return (newest ?? 0) + 1;
}

/** The same within the statement that writes one row, which spares a round trip while the write lock is held. */
function newRevision(table: RevisedTable): RawBuilder<number> {
  return sql`(select coalesce(max(revision), 0) + 1 from ${sql.table(table)})`;
}

/** Has search read the rows again, for a change that lies in another table. */
export async function raiseRevisions(db: Db, table: RevisedTable, ids: number[]): Promise<void> {
  const first = await nextRevision(db, table);
  const places = ids.map((id, index) => sql`when ${sql.lit(id)} then ${sql.lit(first + index)}`);
  const revision = sql<number>`case id ${sql.join(places, sql` `)} end`;
  if (ids.length > 0) await db.updateTable(table).set({ revision }).where('id', 'in', ids).execute();
}

export async function updateRevised<Table extends RevisedTable>(
  db: Db,
  table: Table,
  id: number,
  changes: Updateable<Tables[Table]>,
): Promise<void> {
  await db
    .updateTable(table as RevisedTable)
    .set({ ...changes, revision: newRevision(table) })
    .where('id', '=', id)
    .execute();
}

export async function insertRevised<Table extends RevisedTable>(
  db: Db,
  table: Table,
  row: NewRow<Table>,
): Promise<Row<Table>> {
  const insert = db.insertInto(table as RevisedTable).values({ ...row, revision: newRevision(table) } as never);
  return (await insert.returningAll().executeTakeFirstOrThrow()) as unknown as Row<Table>;
}

/** For rows that all have the same fields in the same order. */
export async function insertAllRevised<Table extends RevisedTable>(
  db: Db,
  table: Table,
  rows: NewRow<Table>[],
): Promise<void> {
  const first = await nextRevision(db, table);
  await insertAll(
    db,
    table,
    rows.map((row, index) => ({ ...row, revision: first + index }) as never),
  );
}
