import type { Insertable } from 'kysely';
import { holdPhotos } from '#server/features/photos/holds';
import { readFact, writeFact } from '#server/infra/db/facts';
import type { Db, Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Evidence } from '#src/utils/rules/moderation/moderationViews';
import { photosIn } from './evidence';
import type { Subject } from './subjects';

export type NewReport = Omit<Insertable<Tables['reports']>, 'caseId' | 'evidence' | 'createdAt'>;

/** Kept as a count, so that showing it costs the same for any queue. */
export async function countOpenCases(db: Db): Promise<number> {
  return (await readFact<number>(db, 'openCases')) ?? 0;
}

export async function changeOpenCount({ db }: Transaction, change: number): Promise<void> {
  await writeFact(db, 'openCases', (await countOpenCases(db)) + change);
}

/** Each party to a conversation can report the other, which makes two cases. */
export function openCaseOn(db: Db, { kind, subjectId, memberId }: Omit<Subject, 'evidence' | 'adId'>) {
  return db
    .selectFrom('cases')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .where('memberId', '=', memberId)
    .where('decidedAt', 'is', null);
}

async function openCase(context: Transaction, { evidence, ...subject }: Subject): Promise<{ id: number }> {
  await changeOpenCount(context, 1);
  return context.db
    .insertInto('cases')
    .values({ ...subject, title: evidence.ad?.title, status: 'open', openedAt: context.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Adds a report to its subject's open case, or opens one. Returns the report's id. */
export async function addReport(context: Transaction, subject: Subject, report: NewReport): Promise<number> {
  const { db } = context;
  const { id: caseId } =
    (await openCaseOn(db, subject).select('id').executeTakeFirst()) ?? (await openCase(context, subject));
  const id = await addToCase(context, caseId, subject.evidence, report);
  await db
    .updateTable('cases')
    .set(row => ({
      reportCount: row('reportCount', '+', 1),
      firstReportId: row.fn.coalesce('firstReportId', row.val(id)),
    }))
    .where('id', '=', caseId)
    .execute();
  return id;
}

/** Without counting it, which is all that an edit or a further note needs. Returns its id. */
export async function addToCase(
  context: Transaction,
  caseId: number,
  evidence: Evidence,
  report: NewReport,
): Promise<number> {
  const { id } = await context.db
    .insertInto('reports')
    .values({ ...report, caseId, evidence: JSON.stringify(evidence), createdAt: context.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await holdPhotos(context, caseId, photosIn(evidence));
  return id;
}
