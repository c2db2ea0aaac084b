import type { Context } from '#server/context';
import { operatorAddress } from '#server/features/members/operatorAddress';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { translatorForReader } from '#server/infra/mail/readers';
import type { Message } from '#server/infra/mail/transport';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import type { Translator } from '#src/utils/text/translator';
import { readEvidence } from './evidence';

export type Decision = NonNullable<Row<'cases'>['decision']>;

const LIFETIME = 7 * DAY;

function findReport({ db }: Context, id: number) {
  return db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .innerJoin('users as reported', 'reported.id', 'cases.memberId')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select(['kind', 'subjectId', 'decision', 'reason', 'evidence', 'reporterEmail', 'reports.createdAt'])
    .select([
      'visitorLanguage',
      'reporter.language',
      'reporter.email as memberEmail',
      'reported.email as reportedEmail',
    ])
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow();
}
interface Wording {
  subject: string;
  news: string;
  closing: string;
}

/** A visitor's address may be a stranger's, so mail to it holds nothing that anyone typed, nor a link to it. */
async function toReporter(
  context: Context,
  reportId: number,
  word: (t: Translator, decision: Decision | 'hideRating' | null) => Wording | null,
): Promise<Message | null> {
  const report = await findReport(context, reportId);
  const { memberEmail, reporterEmail, reportedEmail } = report;
  const recipient = memberEmail ?? reporterEmail;
  const t = translatorForReader(context, report.language ?? report.visitorLanguage);
  const wording = word(t, report.kind === 'rating' && report.decision === 'hide' ? 'hideRating' : report.decision);
  if (!recipient || !wording) return null;

  const evidence = memberEmail ? readEvidence(t, report.evidence) : null;
  const facts = [
    t(`mail.report.about.${report.kind}`, {
      id: report.subjectId,
      date: new Date(report.createdAt).toLocaleDateString(t('time.locale'), { dateStyle: 'long' }),
    }),
    evidence?.ad && t('mail.report.game', { title: evidence.ad.title }),
    evidence && t('mail.report.member', { name: evidence.displayName }),
    t('account.reason', { reason: t(`reportReason.${report.reason}`) }),
  ];
  const text = paragraphs(
    wording.news,
    facts.filter(Boolean).join('\n'),
    wording.closing,
    !memberEmail &&
      t('mail.report.forVisitors', { site: context.settings.siteName, max: LIMITS.receiptsToVisitorPerDay }),
  );
  return { recipient, subject: wording.subject, text, mentions: evidence && reportedEmail ? [reportedEmail] : [] };
}

export const receiptMail = mailJob<number>({
  name: 'report receipt',
  lane: 'mail',
  lifetime: LIFETIME,
  compose: (context, id) =>
    toReporter(context, id, t => ({
      subject: t('mail.report.received'),
      news: t('mail.report.thanks'),
      closing: t('mail.report.staysSecret'),
    })),
});

export const outcomeMail = mailJob<number>({
  name: 'report decision',
  lane: 'mail',
  lifetime: LIFETIME,
  compose: (context, id) =>
    toReporter(
      context,
      id,
      (t, decision) =>
        decision && {
          subject: t('mail.report.decided'),
          news: t(`mail.report.outcome.${decision}`),
          closing: t('mail.report.objection', { contact: operatorAddress(t, context), id }),
        },
    ),
});

/** A report's receipt goes out before its decision. */
export async function mailReporters(context: Transaction, mail: Job<number>, reportIds: number[]): Promise<void> {
  await queueJobs(
    context,
    mail,
    reportIds.map(id => ({ payload: id, sequence: `report mail ${id}` })),
  );
}
