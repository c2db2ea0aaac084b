import type { Context } from '#server/context';
import type { Transaction } from '#server/infra/db/transaction';
import { Refusal } from '#server/infra/errors';
import { FinalFailure, type Job, type JobRow, type Lane, LANES, type Outcome } from './job';
import { holdJob } from './leases';
import { queueOnce, removeJob } from './queue';

const FIRST_RETRY_MS = 2_000;

/** Runs a claimed job once. */
export async function attemptJob(context: Context, job: Job<unknown>, row: JobRow): Promise<Outcome> {
  try {
    if (context.now() >= row.createdAt + (job.lifetime ?? Infinity)) throw new FinalFailure('it has waited too long');
    return (await job.run(context, JSON.parse(row.payload), row)) ?? 'done';
  } catch (error) {
    const isFinal = error instanceof FinalFailure || (error instanceof Refusal && error.status < 500);
    const fate = isFinal ? 'failed for good' : 'will be tried again';
    context.log(`Job ${row.id} (${row.name}) ${fate}: ${(error as Error).message}`);
    return isFinal ? 'failed' : 'delayed';
  }
}

/** Ends the claim on a job: it is removed, or put off until its next try or period. */
export async function recordOutcome(
  transaction: Transaction,
  job: Job<unknown>,
  row: JobRow,
  outcome: Outcome,
): Promise<void> {
  const { now } = transaction;
  const retryMs = Math.min(LANES[job.lane].longestRetryMs, FIRST_RETRY_MS * 2 ** (row.attempts - 1));
  if (!(await holdJob(transaction, row, now() + retryMs))) return;
  if (outcome !== 'delayed') {
    await removeJob(transaction, row.id);
    if (job.every) await queueOnce(transaction, job, job.name, job.every);
  }
  await job.onOutcome?.(transaction, JSON.parse(row.payload), outcome);
}

export function jobFor(jobs: Job<unknown>[], { name, lane }: JobRow): Job<unknown> {
  // A newer process on the same data may know it, so it is kept.
  const unknown = { name, lane: lane as Lane, run: () => Promise.reject(new Error('this version does not know it')) };
  return jobs.find(job => job.name === name) ?? unknown;
}
