import type { Compilable } from 'kysely';
import type { Db } from './schema';

export type Prepared<Row> = (parameters?: readonly unknown[]) => Promise<Row[]>;

/** Compiles a query once for a hot path. Each call gives new values for its parameters, in their order in the SQL. */
export function prepare<Row>(db: Db, query: Compilable<Row>): Prepared<Row> {
  const compiled = query.compile();
  return async (parameters = compiled.parameters) => (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
}
