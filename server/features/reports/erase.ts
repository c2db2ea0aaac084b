import { releasePhotos } from '#server/features/photos/holds';
import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';
import { HOUR } from '#src/utils/rules/core/time';
import { mailboxHash } from './mailbox';

const NO_VISITOR = { reporterEmail: null, mailboxHash: null };

/** How far the erasure of a case with many reports has come. */
interface Progress {
  caseId?: number;
  afterId?: number;
}

/** Once nobody can object any more, a case keeps only its subject, reasons, dates and decision. */
export const eraseEvidence: Job<Progress> = {
  ...steppedJob<Progress>('erase evidence', async (context, progress) => {
    const { db, now } = context;
    const due = db.selectFrom('cases').select('id').where('keptUntil', '<=', now());
    const caseId = (await due.orderBy('keptUntil').orderBy('id').limit(1).executeTakeFirst())?.id;
    if (!caseId) return null;
    if (await releasePhotos(context, caseId)) return progress;

    const some = db
      .selectFrom('reports')
      .select('id')
      .where('caseId', '=', caseId)
      .where('id', '>', (progress.caseId === caseId && progress.afterId) || 0)
      .orderBy('id')
      .limit(ROWS_PER_STEP);
    const erased = await db
      .updateTable('reports')
      .set({ ...NO_VISITOR, reporterId: null, note: '', evidence: null })
      .where('id', 'in', some)
      .returning('id')
      .execute();
    if (erased.length === ROWS_PER_STEP) return { caseId, afterId: Math.max(...erased.map(row => row.id)) };
    await db.updateTable('cases').set({ title: null, keptUntil: null }).where('id', '=', caseId).execute();
    return {};
  }),
  every: HOUR,
};

/** Unlinks a step's worth of a deleted member's reports, which still count. Returns whether there may be more. */
export async function forgetReporter({ db }: Transaction, memberId: number): Promise<boolean> {
  const some = db.selectFrom('reports').select('id').where('reporterId', '=', memberId).limit(ROWS_PER_STEP);
  const unlink = db.updateTable('reports').set({ reporterId: null }).where('id', 'in', some);
  return (await unlink.executeTakeFirst()).numUpdatedRows >= ROWS_PER_STEP;
}

/** The same for what they reported while signed out. An address is stored only a few times a day. */
export async function forgetVisitor({ db }: Transaction, email: string): Promise<void> {
  await db
    .updateTable('reports')
    .set(NO_VISITOR)
    .where('mailboxHash', '=', mailboxHash(email))
    .where('reporterEmail', '=', email)
    .execute();
}
