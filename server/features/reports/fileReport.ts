import type { Context } from '#server/context';
import { holdPhotos } from '#server/features/photos/holds';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { invalid, Refusal } from '#server/infra/errors';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import type { ReportInput } from '#src/utils/rules/moderation/moderationInput';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import { addReport, addToCase, openCaseOn } from './cases';
import { parseEvidence, photosIn, withLaterMessages } from './evidence';
import { mailboxHash } from './mailbox';
import { mailReporters, receiptMail } from './reportMail';
import { SUBJECT_FINDERS, type Subject } from './subjects';

function earlierReport({ db }: Context, subject: Subject) {
  return db.selectFrom('reports').selectAll().where('caseId', '=', openCaseOn(db, subject).select('cases.id'));
}

export function fileMemberReport(outer: Context, reporterId: number, input: ReportInput): Promise<Receipt> {
  return inTransaction(outer, async context => {
    const { kind, subjectId, reason, note } = input;
    const subject = await SUBJECT_FINDERS[kind](context, subjectId, reporterId);
    const earlier = await earlierReport(context, subject).where('reporterId', '=', reporterId).executeTakeFirst();
    if (earlier) {
      if (kind === 'conversation') await extendCopy(context, earlier, subject);
      const isNews = await addNote(context, earlier, subject, input);
      return { id: String(earlier.id), message: context.t(isNews ? 'answer.noteAdded' : 'answer.alreadyReported') };
    }
    const id = await addReport(context, subject, { source: 'member', reporterId, reason, note });
    await mailReporters(context, receiptMail, [id]);
    return { id: String(id), message: context.t('answer.thanksForReport') };
  });
}

/** Returns false, and adds nothing, for a note that is empty or that the reporter has sent before. */
async function addNote(
  context: Transaction,
  first: Row<'reports'>,
  subject: Subject,
  { reason, note }: ReportInput,
): Promise<boolean> {
  const further = context.db.selectFrom('reports').select('id').where('followsId', '=', first.id);
  if (!note || note === first.note || (await further.where('note', '=', note).executeTakeFirst())) return false;
  await addToCase(context, first.caseId, subject.evidence, { source: first.source, followsId: first.id, reason, note });
  return true;
}

async function extendCopy(
  context: Transaction,
  report: { id: number; evidence: string | null },
  { evidence }: Subject,
): Promise<void> {
  const copy = withLaterMessages(parseEvidence(report.evidence) ?? evidence, evidence);
  const extended = context.db.updateTable('reports').set('evidence', JSON.stringify(copy)).where('id', '=', report.id);
  await holdPhotos(context, (await extended.returning('caseId').executeTakeFirstOrThrow()).caseId, photosIn(copy));
}

/**
 * Anyone can type any address. So the answer is the same for a repeat and for a mailbox that has had its mail, or the
 * one reported could try addresses to learn who it was. Its id is the case's for the same reason.
 */
export async function fileVisitorReport(outer: Context, input: ReportInput): Promise<Receipt> {
  const { kind, subjectId, reason, note, email } = input;
  if (kind === 'conversation') throw new Refusal(401, 'refusal.signInToReport');
  if (!email) throw invalid({ email: 'refusal.reporterEmail' });
  const mailbox = mailboxHash(email);
  return inTransaction(outer, async context => {
    const subject = await SUBJECT_FINDERS[kind](context, subjectId, 0);
    const earlier = await earlierReport(context, subject).where('mailboxHash', '=', mailbox).executeTakeFirst();
    if (earlier) await addNote(context, earlier, subject, input);
    else {
      const reporterEmail = (await hasRoomForMail(context, mailbox)) ? email : null;
      const report = {
        source: 'visitor',
        mailboxHash: mailbox,
        reporterEmail,
        visitorLanguage: context.t.language,
        reason,
        note,
      } as const;
      const id = await addReport(context, subject, report);
      if (reporterEmail) await mailReporters(context, receiptMail, [id]);
    }
    const { firstReportId } = await openCaseOn(context.db, subject).select('firstReportId').executeTakeFirstOrThrow();
    return { id: String(firstReportId), message: context.t('answer.thanksForReport') };
  });
}

async function hasRoomForMail({ db, now }: Context, mailbox: string): Promise<boolean> {
  const mailed = await db
    .selectFrom('reports')
    .select('id')
    .where('mailboxHash', '=', mailbox)
    .where('reporterEmail', 'is not', null)
    .where('createdAt', '>', now() - DAY)
    .execute();
  return mailed.length < LIMITS.receiptsToVisitorPerDay;
}
