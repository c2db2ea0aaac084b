// Released migrations use these, so add to them and change none.
import { type Kysely, sql } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';

interface Trigger {
  name: string;
  /** Such as `insert on ads`. */
  after: string;
  /** A condition on `old` or `new`. */
  when: string;
  statements: string[];
}

/** The two databases take the same statements, but PostgreSQL wants them in a function. */
export async function createTrigger(db: Kysely<unknown>, { name, after, when, statements }: Trigger): Promise<void> {
  const head = `create trigger "${name}" after ${after} for each row when (${when})`;
  const body = statements.map(statement => `${statement};`).join(' ');
  const steps = isPostgres(db)
    ? [
        `create or replace function "${name}"() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
        `${head} execute function "${name}"()`,
      ]
    : [`${head} begin ${body} end`];
  for (const step of steps) await sql.raw(step).execute(db);
}
