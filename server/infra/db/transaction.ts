import type { Context } from '../../context';

/** The context with every query inside one transaction. It holds the write lock, so await nothing but queries. */
export interface Transaction extends Context {
  /** Runs once the transaction is on disk, before its caller goes on. */
  afterCommit: (work: (context: Context) => unknown) => void;
}

export async function inTransaction<Result>(
  context: Context,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const followUps = new Set<(context: Context) => unknown>();
  const result = await context.db
    .transaction()
    .execute(db => work({ ...context, db, afterCommit: followUp => followUps.add(followUp) }));
  for (const followUp of followUps) await followUp(context);
  return result;
}
