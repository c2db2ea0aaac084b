// Runs stages in short transactions, so that nobody else waits for them.
import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from './job';
import { queueJobs, removeJob } from './queue';
import { inOrder, type Stage } from './stages';

const TAKE_OVER_MS = 5_000;

export interface SteppedJob<Work> extends Job<Work> {
  begin: (work: Work, context: Context) => Stage;
}

interface Options<Work> extends Pick<Job<Work>, 'every'> {
  /** Asked before each step, so that a later change can end the work. */
  isWanted?: (transaction: Transaction, work: Work) => Promise<boolean>;
}

export async function runSteps(context: Context, stage: Stage): Promise<void> {
  while (await inTransaction(context, stage)) await context.pause();
}

/** After a crash the job starts again at its first stage, so repeating a stage must do no harm. */
export function steppedJob<Work = object>(
  name: string,
  stages: (work: Work, context: Context) => Stage[],
  { every, isWanted }: Options<Work> = {},
): SteppedJob<Work> {
  function begin(work: Work, context: Context): Stage {
    const step = inOrder(stages(work, context));
    return async transaction => (!isWanted || (await isWanted(transaction, work))) && step(transaction);
  }
  return { name, lane: 'chores', every, begin, run: (context, work) => runSteps(context, begin(work, context)) };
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
  const stage = job.begin(work, transaction);
  if (!(await stage(transaction))) return;
  const [id] = await queueJobs(transaction, job, [{ payload: work, delayMs: TAKE_OVER_MS }]);
  transaction.afterCommit(async context => {
    try {
      await context.pause();
      await runSteps(context, stage);
      await inTransaction(context, last => removeJob(last, id));
    } catch (error) {
      context.log(`Job ${id} (${job.name}) will be finished later: ${(error as Error).message}`);
    }
  });
}
