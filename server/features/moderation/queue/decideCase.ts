import type { Context } from '#server/context';
import { logAction, type Ruling } from '#server/features/moderation/log';
import { hideAd } from '#server/features/moderation/takedowns/ads';
import { suspendMember } from '#server/features/moderation/takedowns/members';
import { setRatingRemoved } from '#server/features/moderation/takedowns/ratings';
import { closeCase } from '#server/features/reports/closeCases';
import type { Decision } from '#server/features/reports/reportMail';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import type { CaseRow } from './listCases';
import { findCase } from './readCase';

/** Each returns whether it took something down, which is logged there. */
const MEASURES: Record<Decision, (context: Transaction, row: CaseRow, ruling: Ruling) => Promise<boolean>> = {
  async hide(context, { kind, subjectId, adId }, ruling) {
    if (kind === 'rating') return setRatingRemoved(context, subjectId, true, ruling);
    if (adId === null) throw conflict('refusal.reportWithoutAd');
    const ad = await context.db.selectFrom('ads').select('status').where('id', '=', adId).executeTakeFirstOrThrow();
    return ad.status !== 'deleted' && hideAd(context, adId, ruling);
  },
  suspend: (context, { memberId }, ruling) => suspendMember(context, memberId, ruling),
  dismiss: async () => false,
};

/** The first decision stands. The same one again, as after a lost answer, succeeds and does nothing. */
export function decideCase(
  outer: Context,
  reportId: number,
  decision: Decision,
  why: Ruling & { moderatorId: number },
): Promise<void> {
  return inTransaction(outer, async context => {
    const row = await findCase(context, reportId, why.moderatorId);
    if (row.decision === decision) return;
    if (row.decision) throw conflict(`refusal.alreadyDecided.${row.decision}`);
    const ruling = { ...why, reportId: row.reportId };
    if (!(await MEASURES[decision](context, row, ruling)))
      await logAction(context, decision === 'hide' && row.kind === 'rating' ? 'hideRating' : decision, ruling, {
        memberId: row.memberId,
        adId: row.adId,
      });
    await closeCase(context, row.id, decision);
  });
}
