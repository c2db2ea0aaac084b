import { sql } from 'kysely';
import type { Db } from './open';

/** Deleted rows stay readable in the write-ahead log until it is emptied. Returns false while another process needs it. */
export async function emptyLog(db: Db): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0].busy === 0;
}

/** Drops a large table and gives its space back. It holds the write lock throughout, so it is for upgrades only. */
export async function dropAndShrink(db: Db, table: string): Promise<void> {
  // Overwriting the table would pass all of it through the log, and the rebuilt file has none of it anyway.
  await sql`pragma secure_delete = off`.execute(db);
  await db.schema.dropTable(table).ifExists().execute();
  await sql`pragma secure_delete = on`.execute(db);
  await sql`vacuum`.execute(db);
  await emptyLog(db);
}
