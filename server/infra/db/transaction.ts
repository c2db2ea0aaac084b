import type { Context } from '#server/context';
import { isPostgres } from './isPostgres';
import { transactionOf } from './postgres/locks';
import type { Db } from './schema';

/** The context with every query inside one transaction. It holds the write lock, so await nothing but queries. */
export interface Transaction extends Context {
  /** Runs once the transaction is on disk, before its caller goes on. */
  afterCommit: (work: (context: Context) => unknown) => void;
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

export function inTransaction<Result>(context: Context, work: Work<Result>): Promise<Result> {
  return withFollowUps(context, work, run => context.db.transaction().execute(run));
}

/**
 * On PostgreSQL, such transactions of different owners read side by side, up to their first write. So nothing that one
 * reads until then may be written by another owner's.
 */
export function inTransactionOf<Result>(context: Context, ownerId: number, work: Work<Result>): Promise<Result> {
  if (!isPostgres(context.db)) return inTransaction(context, work);
  return withFollowUps(context, work, run => transactionOf(context.db, ownerId, run));
}

async function withFollowUps<Result>(
  context: Context,
  work: Work<Result>,
  transact: (run: (db: Db) => Promise<Result>) => Promise<Result>,
): Promise<Result> {
  const followUps = new Set<(context: Context) => unknown>();
  const result = await transact(db => work({ ...context, db, afterCommit: followUp => followUps.add(followUp) }));
  for (const followUp of followUps) await followUp(context);
  return result;
}
