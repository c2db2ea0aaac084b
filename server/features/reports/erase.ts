import { releasePhotos } from '#server/features/photos/holds';
import type { Transaction } from '#server/infra/db/transaction';
import { allRows, idsOf, oneStep, type Stage, stagesForEach } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { HOUR } from '#src/utils/rules/core/time';
import { mailboxHash } from './mailbox';

const NO_VISITOR = { reporterEmail: null, visitorLanguage: null, mailboxHash: null };

function eraseCase(caseId: number): Stage[] {
  return [
    releasePhotos(caseId),
    allRows({
      rows: ({ db }) => db.selectFrom('reports').select('id').where('caseId', '=', caseId),
      order: 'reports.id',
      act: ({ db }, reports) =>
        db
          .updateTable('reports')
          .set({ ...NO_VISITOR, reporterId: null, note: '', evidence: null })
          .where('id', 'in', idsOf(reports))
          .execute(),
    }),
    oneStep(({ db }) =>
      db.updateTable('cases').set({ title: null, keptUntil: null }).where('id', '=', caseId).execute(),
    ),
  ];
}

/** Once nobody can object any more, a case keeps only its subject, reasons, dates and decision. */
export const eraseEvidence = steppedJob(
  'erase evidence',
  () => [
    stagesForEach({
      rows: ({ db, now }) => db.selectFrom('cases').select('id').where('keptUntil', '<=', now()),
      stages: ({ id }) => eraseCase(id),
    }),
  ],
  { every: HOUR },
);

/** Unlinks a deleted member's reports, which still count. */
export function forgetReporter(memberId: number): Stage {
  return allRows({
    rows: ({ db }) => db.selectFrom('reports').select('id').where('reporterId', '=', memberId),
    act: ({ db }, reports) =>
      db.updateTable('reports').set({ reporterId: null }).where('id', 'in', idsOf(reports)).execute(),
  });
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
