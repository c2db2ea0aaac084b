// Makes the database itself refuse some writes, as a fault halfway through a change would.
import { sql } from 'kysely';
import type { Context } from '#server/context';
import type { Tables } from '#server/infra/db/schema';

type Write = 'insert' | 'update' | 'delete';

/** `when` is a condition on `old` or `new`. Returns a function that mends it. */
export async function breakWrites(
  { db, settings }: Context,
  write: Write,
  table: keyof Tables,
  when: string = 'true',
): Promise<() => Promise<void>> {
  const name = `broken_${write}_${table}`;
  const trigger = `create trigger ${name} before ${write} on "${table}" for each row when (${when})`;
  const [statements, mending] = settings.databaseUrl
    ? [
        [
          `create function ${name}() returns trigger language plpgsql as 'begin raise ''broken''; end'`,
          `${trigger} execute function ${name}()`,
        ],
        `drop function ${name} cascade`,
      ]
    : [[`${trigger} begin select raise(abort, 'broken'); end`], `drop trigger ${name}`];
  for (const statement of statements) await sql.raw(statement).execute(db);
  return async () => void (await sql.raw(mending).execute(db));
}

export async function breakAllWrites(context: Context): Promise<void> {
  for (const { name } of await context.db.introspection.getTables())
    for (const write of ['insert', 'update', 'delete'] as const)
      await breakWrites(context, write, name as keyof Tables);
}
