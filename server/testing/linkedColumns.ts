// Kysely's introspection has no foreign keys.
import { sql } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';
import type { Db } from '#server/infra/db/schema';

/** Each `table.column` that is a foreign key to this table. */
export async function columnsLinkingTo(db: Db, table: string): Promise<string[]> {
  const links = isPostgres(db)
    ? sql<{ name: string }>`
        select t.relname || '.' || a.attname as name
        from pg_constraint k
        join pg_class t on t.oid = k.conrelid
        join pg_attribute a on a.attrelid = k.conrelid and a.attnum = any(k.conkey)
        where k.contype = 'f' and k.confrelid = ${sql.lit(table)}::regclass`
    : sql<{ name: string }>`
        select t.name || '.' || k."from" as name
        from sqlite_master t, pragma_foreign_key_list(t.name) k
        where t.type = 'table' and k."table" = ${table}`;
  return (await links.execute(db)).rows.map(row => row.name);
}

/**
 * Each `table.column` that refers to a member: a foreign key to `users`, a column named like one of those, and one
 * that holds an e-mail address or its hash.
 */
export async function memberColumns(db: Db): Promise<string[]> {
  const linkNames = (await columnsLinkingTo(db, 'users')).map(name => name.split('.')[1]);
  const refers = (name: string) => linkNames.includes(name) || /(email|mailbox|(?<!push)address)(hash)?$/i.test(name);
  const tables = await db.introspection.getTables();
  return tables.flatMap(table => table.columns.flatMap(({ name }) => (refers(name) ? `${table.name}.${name}` : [])));
}
