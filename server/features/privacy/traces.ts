// What stays of a member outside the tables.
import type { Transaction } from '#server/infra/db/transaction';
import { upkeepOf } from '#server/infra/db/upkeepOf';
import type { Job } from '#server/infra/jobs/job';
import { localHour } from '#server/infra/jobs/localTime';
import { queueJobs, queueOnce } from '#server/infra/jobs/queue';
import { eraseSavedMail, savedMailFolder } from '#server/infra/mail/savedMail';

/** Lets a mail that was being saved at the moment of deletion reach the disk first. */
const TRACES_DELAY_MS = 1_000;
/** In the server's time zone. */
const QUIET_HOUR = 4;

export const eraseTraces: Job<string> = {
  name: 'erase traces',
  lane: 'chores',
  async run({ db, settings }, tag, { createdAt }) {
    await eraseSavedMail(savedMailFolder(settings.dataDir), tag, createdAt);
    if (!(await upkeepOf(db).emptyLog())) throw new Error('another process is using the database’s log');
  },
};

export const eraseFragments: Job<object> = {
  name: 'erase fragments',
  lane: 'chores',
  run: ({ db }) => upkeepOf(db).eraseFragments(),
};

export async function queueTraceErasure(context: Transaction, tag: string): Promise<void> {
  await queueJobs(context, eraseTraces, [{ payload: tag, delayMs: TRACES_DELAY_MS }]);
  await queueFragmentErasure(context);
}

/** Writes may wait for it, so all of a day's deletions share one run at night. */
export async function queueFragmentErasure(context: Transaction): Promise<void> {
  const now = context.now();
  const night = localHour(now, QUIET_HOUR, now < localHour(now, QUIET_HOUR) ? 0 : 1);
  await queueOnce(context, eraseFragments, `${eraseFragments.name} ${night}`, night - now);
}
