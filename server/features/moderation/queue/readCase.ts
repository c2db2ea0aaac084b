import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Case, Report } from '#src/utils/rules/moderation/moderationViews';
import type { Context } from '#server/context';
import { countAds } from '#server/features/ads/store';
import { toStanding } from '#server/features/members/standing';
import { readEvidence } from '#server/features/reports/evidence';
import { noteOf } from '#server/features/reports/screenAd';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { notFound, Refusal } from '#server/infra/errors';
import { selectCases, toCaseSummary, type CaseRow } from './listCases';
import { historyOf } from './readLog';

/** By the id of any of its reports. A case about the moderator is closed to them: even a note can tell who wrote it. */
export async function findCase({ db }: Context, reportId: number, moderatorId: number): Promise<CaseRow> {
  const caseId = db.selectFrom('reports').select('caseId').where('id', '=', reportId);
  const row = await selectCases(db).where('cases.id', '=', caseId).executeTakeFirst();
  if (!row) throw notFound('report');
  if (row.memberId === moderatorId) throw new Refusal(403, 'refusal.reportAboutYou');
  return row;
}

export async function readCase(context: Context, reportId: number, moderatorId: number): Promise<Case> {
  const { db, t } = context;
  const row = await findCase(context, reportId, moderatorId);
  const { memberId, adId } = row;
  const member = await db
    .selectFrom('users')
    .select(['email', 'addressHash', 'createdAt', 'suspendedAt', 'deals', 'goodRatings', 'badRatings'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const { cases } = await db
    .selectFrom('cases')
    .select(db.fn.countAll<number>().as('cases'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  const ad = adId
    ? await db.selectFrom('ads').select(['status', 'isHiddenWithSeller']).where('id', '=', adId).executeTakeFirst()
    : null;
  const rating =
    row.kind === 'rating'
      ? await db.selectFrom('ratings').select('removedAt').where('id', '=', row.subjectId).executeTakeFirst()
      : null;
  return {
    ...toCaseSummary(t, row),
    isRatingRemoved: rating ? rating.removedAt !== null : null,
    adStatus: ad?.status ?? null,
    isAdHiddenWithSeller: Boolean(ad?.isHiddenWithSeller),
    member: {
      ...toStanding(member.deals, member.goodRatings, member.badRatings),
      createdAt: new Date(member.createdAt).toISOString(),
      isDeleted: member.email === null,
      isForgotten: member.email === null && member.addressHash === null,
      isSuspended: member.suspendedAt !== null,
      activeAds: await countAds(db.selectFrom('ads').where('sellerId', '=', memberId).where('status', '=', 'active')),
      otherCases: cases - 1,
      history: await historyOf(context, memberId),
    },
  };
}

/** Oldest first. */
export async function listReports({ db, t }: Context, caseId: number, cursor?: Cursor): Promise<Page<Report>> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('reports as first', join =>
      join.on(row => row('first.id', '=', row.fn.coalesce('reports.followsId', 'reports.id'))),
    )
    .leftJoin('users', 'users.id', 'first.reporterId')
    .selectAll('reports')
    .select(['users.id as memberId', 'displayName'])
    .where('reports.caseId', '=', caseId)
    .where('reports.id', '>', cursor?.id ?? 0)
    .orderBy('reports.id')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return {
    items: items.map(({ id, reason, note, source, evidence, createdAt, followsId, memberId, displayName }) => ({
      id: String(id),
      reason,
      note: noteOf(t, { source, note }),
      source,
      isCounted: source !== 'edit' && followsId === null,
      // Until the erasure, only a deleted account takes a member's link away.
      reporterName: source === 'member' && !memberId && evidence ? t('member.former') : displayName,
      createdAt: new Date(createdAt).toISOString(),
      evidence: readEvidence(t, evidence),
    })),
    nextCursor,
  };
}
