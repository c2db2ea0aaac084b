import type { Context } from '#server/context';

/** The context with every query inside one transaction. It holds the write lock, so await nothing but queries. */
export interface Transaction extends Context {
  /** Runs once the transaction is on disk, before its caller goes on. */
  afterCommit: (work: (context: Context) => unknown) => void;
}

export async function inTransaction<Result>(
  { checkCaller, ...context }: Context,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const followUps = new Set<(context: Context) => unknown>();
  const result = await context.db.transaction().execute(async db => {
    await checkCaller?.(db);
    return work({ ...context, db, afterCommit: followUp => followUps.add(followUp) });
  });
  // Without the check, since what a change has begun is finished whatever becomes of its caller.
  for (const followUp of followUps) await followUp(context);
  return result;
}
