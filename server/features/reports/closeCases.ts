import type { Transaction } from '#server/infra/db/transaction';
import { allRows, eachRow, idsOf } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { DAY } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';
import { changeOpenCount } from './cases';
import { type Decision, mailReporters, outcomeMail } from './reportMail';

export const tellReporters = steppedJob<{ caseId: number }>('tell reporters', ({ caseId }) => [
  allRows({
    rows: ({ db }) =>
      db.selectFrom('reports').select(['id', 'reporterId', 'reporterEmail', 'isAnswered']).where('caseId', '=', caseId),
    order: 'reports.id',
    async act(context, reports) {
      const ids = idsOf(reports.filter(row => !row.isAnswered && (row.reporterId || row.reporterEmail)));
      if (ids.length > 0)
        await context.db.updateTable('reports').set({ isAnswered: 1 }).where('id', 'in', ids).execute();
      await mailReporters(context, outcomeMail, ids);
    },
  }),
]);

/** Records the decision and tells the reporters. Does nothing to a case that has been decided. */
export async function closeCase(context: Transaction, caseId: number, decision: Decision): Promise<void> {
  const decidedAt = context.now();
  const status = decision === 'dismiss' ? 'dismissed' : 'actioned';
  const { numUpdatedRows } = await context.db
    .updateTable('cases')
    .set({ status, decision, decidedAt, keptUntil: decidedAt + OBJECTION_DAYS * DAY })
    .where('id', '=', caseId)
    .where('decidedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await changeOpenCount(context, -1);
  await workInSteps(context, tellReporters, { caseId });
}

/** Hiding answers the reports on the ad or rating. One on a conversation about an ad may call for more, and stays open. */
export async function closeCasesOn(context: Transaction, kind: 'ad' | 'rating', subjectId: number): Promise<void> {
  const open = await context.db
    .selectFrom('cases')
    .select('id')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .where('decidedAt', 'is', null)
    .executeTakeFirst();
  if (open) await closeCase(context, open.id, 'hide');
}

export const closeMemberCases = steppedJob<{ memberId: number; openedBy: number }>(
  'close a member’s cases',
  ({ memberId, openedBy }) => [
    eachRow({
      rows: ({ db }) =>
        db
          .selectFrom('cases')
          .select('id')
          .where('memberId', '=', memberId)
          .where('decidedAt', 'is', null)
          .where('openedAt', '<=', openedBy),
      act: (context, { id }) => closeCase(context, id, 'suspend'),
    }),
  ],
);

/** A suspension answers all that has been reported about the member so far. */
export function closeCasesOnMember(context: Transaction, memberId: number): Promise<void> {
  return workInSteps(context, closeMemberCases, { memberId, openedBy: context.now() });
}
