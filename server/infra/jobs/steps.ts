// Work that can be of any size is done in short transactions, so that nobody else waits for it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from './job';
import { queueJobs, removeJob } from './queue';

/** As many rows as one step changes within a few milliseconds. */
export const ROWS_PER_STEP = 100;
const TAKE_OVER_MS = 5_000;

/** Does a bounded part of the work and returns what is left, or null. Repeating a step must do no harm. */
type Step<Work> = (transaction: Transaction, work: Work) => Promise<Work | null>;

export interface SteppedJob<Work> extends Job<Work> {
  step: Step<Work>;
}

export async function runSteps<Work>(context: Context, step: Step<Work>, work: Work): Promise<void> {
  const next = (rest: Work): Promise<Work | null> => inTransaction(context, transaction => step(transaction, rest));
  for (let rest: Work | null = work; rest !== null; rest = await next(rest)) await nextTurn();
}

export function steppedJob<Work>(name: string, step: Step<Work>): SteppedJob<Work> {
  return { name, lane: 'chores', step, run: (context, work) => runSteps(context, step, work) };
}

/**
 * Does the first step in this transaction, which is usually all, and the others before its caller goes on.
 * If the process dies or fails in between, a queued job finishes the work.
 */
export async function workInSteps<Work>(
  transaction: Transaction,
  job: SteppedJob<Work>,
  work: NoInfer<Work>,
): Promise<void> {
  const rest = await job.step(transaction, work);
  if (rest === null) return;
  const [id] = await queueJobs(transaction, job, [{ payload: rest, delayMs: TAKE_OVER_MS }]);
  transaction.afterCommit(async context => {
    try {
      await runSteps(context, job.step, rest);
      await inTransaction(context, last => removeJob(last, id));
    } catch (error) {
      context.log(`Job ${id} (${job.name}) will be finished later: ${(error as Error).message}`);
    }
  });
}
