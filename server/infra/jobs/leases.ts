// A claimed job's `runAt` is the end of its lease, so the job of a process that died simply comes due again.
import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { JobRow, Lane } from './job';

export const LEASE_MS = 15_000;
/** So early that the clocks of two processes may differ by several seconds. */
export const RENEW_MS = LEASE_MS / 3;

interface Exceptions {
  /** The ids of those that this process is running. */
  running?: number[];
  /** Leaves out every job that was claimed before, since a living process may still have it. */
  onlyUntried?: boolean;
}

/** Takes up to `count` due jobs of a lane, longest due first. */
export async function claimJobs(
  context: Context,
  lane: Lane,
  count: number,
  { running = [], onlyUntried = false }: Exceptions = {},
): Promise<JobRow[]> {
  // Read before the wait for the lock, in which a lease can end only because its renewal waits too.
  const time = context.now();
  const due = ({ db }: Context) =>
    db
      .selectFrom('jobs')
      .select('id')
      .where('lane', '=', lane)
      .where('runAt', '<=', time)
      .$if(onlyUntried, jobs => jobs.where('attempts', '=', 0))
      .where('id', 'not in', [0, ...running])
      .orderBy('runAt')
      .orderBy('id')
      .limit(count);
  // Looking first spares an idle worker the write lock.
  if (!(await due(context).executeTakeFirst())) return [];
  return inTransaction(context, transaction =>
    transaction.db
      .updateTable('jobs')
      .set(job => ({ runAt: transaction.now() + LEASE_MS, attempts: job('attempts', '+', 1) }))
      .where('id', 'in', due(transaction))
      .returningAll()
      .execute(),
  );
}

/** Moves a claimed job's next run. Returns false if another process has claimed it since. */
export async function holdJob({ db }: Transaction, { id, attempts }: JobRow, runAt: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ runAt })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Extends the leases of the jobs that this process is still running when it gets the write lock. */
export function renewLeases(context: Context, running: Iterable<JobRow>): Promise<void> {
  return inTransaction(context, async transaction => {
    for (const row of running) await holdJob(transaction, row, context.now() + LEASE_MS);
  });
}
