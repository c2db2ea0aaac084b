// What PostgreSQL says about itself. Other applications' schemas in the same database are left out.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';

const APPLICATION = 'game-classifieds';
/** The name that this process’s connections give. */
export const THIS_PROCESS = `${APPLICATION} ${randomUUID()}`;

export async function tableNames(db: Db): Promise<string[]> {
  const query = sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  return (await query.execute(db)).rows.map(row => row.name);
}

export async function hasTable(db: Db, name: string): Promise<boolean> {
  return (await tableNames(db)).includes(name);
}

export async function foreignKeys(db: Db): Promise<{ table: string; name: string; definition: string }[]> {
  const query = sql<{ table: string; name: string; definition: string }>`
    select owner.relname as "table", conname as name, pg_get_constraintdef(link.oid) as definition
    from pg_constraint link join pg_class owner on owner.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::text::regnamespace`;
  return (await query.execute(db)).rows;
}

/** Whether another server or command of ours is connected to this database. */
export async function isUsedByOthers(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name like ${`${APPLICATION} %`}
      and application_name != current_setting('application_name')`.execute(db);
  return rows.length > 0;
}
