import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import type { Message } from '#server/infra/mail/transport';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { REPORT_REASONS } from '#src/utils/rules/moderation/moderationTerms';
import { parseEvidence } from './evidence';

export type Decision = NonNullable<Row<'cases'>['decision']>;

const LIFETIME = 7 * DAY;

const OUTCOMES: Record<Decision, string> = {
  hide: 'A moderator has acted on it: the ad is no longer on the marketplace.',
  suspend: 'A moderator has acted on it: the member has been suspended, and their ads taken down.',
  dismiss: 'A moderator has looked at it and has taken no action.',
};

const FOR_VISITORS =
  'This address was typed into a report on Game Classifieds. If that was not you, ignore this message. ' +
  `We write to one address about ${LIMITS.receiptsToVisitorPerDay} reports a day at most.`;

function findReport({ db }: Context, id: number) {
  return db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'reports.caseId')
    .innerJoin('users as reported', 'reported.id', 'cases.memberId')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .select(['kind', 'subjectId', 'decision', 'reason', 'evidence', 'reporterEmail', 'reports.createdAt'])
    .select(['reporter.email as memberEmail', 'reported.email as reportedEmail'])
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow();
}
type FoundReport = Awaited<ReturnType<typeof findReport>>;

/** A visitor's address may be a stranger's, so mail to it holds nothing that anyone typed, nor a link to it. */
function toReporter(report: FoundReport, subject: string, paragraphs: string[]): Message | null {
  const { memberEmail, reporterEmail, reportedEmail } = report;
  const recipient = memberEmail ?? reporterEmail;
  if (!recipient) return null;
  const evidence = memberEmail ? parseEvidence(report.evidence) : null;
  const facts = [
    `Reported: ${report.kind} ${report.subjectId}, on ${new Date(report.createdAt).toISOString().slice(0, 10)}`,
    evidence?.ad && `Game: ${evidence.ad.title}`,
    evidence && `Member: ${evidence.displayName}`,
    `Reason: ${REPORT_REASONS[report.reason]}`,
  ];
  const [news, ...rest] = paragraphs;
  const text = [news, facts.filter(Boolean).join('\n'), ...rest, ...(memberEmail ? [] : [FOR_VISITORS])].join('\n\n');
  return { recipient, subject, text, mentions: evidence && reportedEmail ? [reportedEmail] : [] };
}

export const receiptMail = mailJob<number>({
  name: 'report receipt',
  lane: 'mail',
  lifetime: LIFETIME,
  compose: async (context, reportId) =>
    toReporter(await findReport(context, reportId), 'We have received your report', [
      'Thank you for your report. A moderator will look at it, and we will e-mail you the decision.',
      'The member is not told who reported them.',
    ]),
});

export const outcomeMail = mailJob<number>({
  name: 'report decision',
  lane: 'mail',
  lifetime: LIFETIME,
  async compose(context, reportId) {
    const report = await findReport(context, reportId);
    const contact = context.settings.operator.email ?? `the address at ${context.publicUrl()}${PAGE_PATHS.Imprint}`;
    return (
      report.decision &&
      toReporter(report, 'The decision on your report', [
        `Thank you for your report. ${OUTCOMES[report.decision]}`,
        `If you disagree, write to ${contact} and name report ${reportId}.`,
      ])
    );
  },
});

/** A report's receipt goes out before its decision. */
export async function mailReporters(context: Transaction, mail: Job<number>, reportIds: number[]): Promise<void> {
  await queueJobs(
    context,
    mail,
    reportIds.map(id => ({ payload: id, sequence: `report mail ${id}` })),
  );
}
