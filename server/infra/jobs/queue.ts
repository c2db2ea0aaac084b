import type { Context } from '#server/context';
import type { Db } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from './job';

export interface Entry<Payload> {
  payload: Payload;
  /** Jobs that name one sequence run singly, in the order in which they were queued. */
  sequence?: string;
  delayMs?: number;
}

const wakeWorker = (context: Context): void => context.jobsQueued();

/** Queues work in the transaction of the change that calls for it, and returns the jobs' ids. */
export async function queueJobs<Payload>(
  transaction: Transaction,
  { name, lane }: Job<Payload>,
  entries: Entry<Payload>[],
): Promise<number[]> {
  if (entries.length === 0) return [];
  const { db, now, afterCommit } = transaction;
  const begun = await begunSequences(db, [...new Set(entries.flatMap(entry => entry.sequence ?? []))]);
  const rows = entries.map(({ payload, sequence, delayMs = 0 }) => {
    const runAt = sequence && begun.has(sequence) ? null : now() + delayMs;
    if (sequence) begun.add(sequence);
    return {
      name,
      lane,
      payload: JSON.stringify(payload),
      sequence: sequence ?? null,
      runAt,
      attempts: 0,
      createdAt: now(),
    };
  });
  afterCommit(wakeWorker);
  return (await db.insertInto('jobs').values(rows).returning('id').execute()).map(row => row.id);
}

async function begunSequences(db: Db, sequences: string[]): Promise<Set<string | null>> {
  if (sequences.length === 0) return new Set();
  const rows = await db.selectFrom('jobs').select('sequence').distinct().where('sequence', 'in', sequences).execute();
  return new Set(rows.map(row => row.sequence));
}

/** Takes a job off the queue, and lets the next of its sequence run. */
export async function removeJob({ db, now }: Transaction, id: number): Promise<void> {
  const removed = await db.deleteFrom('jobs').where('id', '=', id).returning('sequence').executeTakeFirst();
  if (!removed?.sequence) return;
  const next = db.selectFrom('jobs').select('id').where('sequence', '=', removed.sequence).orderBy('id').limit(1);
  await db.updateTable('jobs').set({ runAt: now() }).where('id', '=', next).where('runAt', 'is', null).execute();
}

/** Does nothing if a job of this sequence is already queued. */
export async function queueUnlessQueued<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  entry: Entry<Payload> & { sequence: string },
): Promise<void> {
  if ((await begunSequences(transaction.db, [entry.sequence])).size === 0) await queueJobs(transaction, job, [entry]);
}

/** The same for a job that needs no payload. */
export function queueOnce(transaction: Transaction, job: Job<object>, key: string, delayMs: number = 0): Promise<void> {
  return queueUnlessQueued(transaction, job, { payload: {}, sequence: key, delayMs });
}

export function queuePeriodicJobs(outer: Context, jobs: Job<unknown>[]): Promise<void> {
  return inTransaction(outer, async transaction => {
    for (const job of jobs) if (job.every) await queueOnce(transaction, job, job.name);
  });
}
