import type { Context } from '../../context';

/** The same context with every query inside one transaction. */
export function inTransaction<Result>(context: Context, work: (context: Context) => Promise<Result>): Promise<Result> {
  return context.db.transaction().execute(db => work({ ...context, db }));
}
