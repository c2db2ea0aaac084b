// Released migrations use this, so do not change it.
import { type Kysely, sql } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';

/** Some hosts, such as Supabase, let a public role read every new table. Without a policy, only a table's owner sees its rows. */
export async function keepToOwner<Tables>(db: Kysely<Tables>, ...tables: string[]): Promise<void> {
  if (!isPostgres(db)) return;
  for (const table of tables) await sql`alter table if exists ${sql.id(table)} enable row level security`.execute(db);
}
