import type { InferResult } from 'kysely';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { CaseStatus } from '#src/utils/rules/moderation/moderationTerms';
import type { CaseSummary } from '#src/utils/rules/moderation/moderationViews';
import type { Translator } from '#src/utils/text/translator';
import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import { noteOf } from '#server/features/reports/screenAd';
import { PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Db } from '#server/infra/db/schema';

export function selectCases(db: Db) {
  return db
    .selectFrom('cases')
    .innerJoin('reports', 'reports.id', 'cases.firstReportId')
    .innerJoin('users', 'users.id', 'cases.memberId')
    .selectAll('cases')
    .select(['reports.id as reportId', 'reason', 'note', 'source', 'displayName']);
}

export type CaseRow = InferResult<ReturnType<typeof selectCases>>[number];

export function toCaseSummary(t: Translator, row: CaseRow): CaseSummary {
  return {
    id: String(row.reportId),
    kind: row.kind,
    status: row.status,
    ...(row.adId !== null && { adId: String(row.adId) }),
    ...(row.kind === 'conversation' && { conversationId: String(row.subjectId) }),
    ...(row.kind === 'rating' && { ratingId: String(row.subjectId) }),
    memberId: String(row.memberId),
    memberName: shownName(t, row.displayName),
    title: row.title,
    reportCount: row.reportCount,
    reason: row.reason,
    note: noteOf(t, row),
    createdAt: new Date(row.openedAt).toISOString(),
  };
}

/** Open cases come most reported first, decided ones latest first, and equals oldest first. */
export async function listCases(
  { db, t }: Context,
  moderatorId: number,
  status: CaseStatus,
  cursor?: Cursor,
): Promise<Page<CaseSummary>> {
  const rank = status === 'open' ? 'reportCount' : 'decidedAt';
  const cases = selectCases(db).where('status', '=', status).where('memberId', '!=', moderatorId);
  // Two seeks, since one condition with `or` would walk through all of the cursor's equals that came before it.
  const equal = cursor
    ? await cases
        .where(rank, '=', cursor.key)
        .where('cases.id', '>', cursor.id)
        .orderBy('cases.id')
        .limit(PAGE_PROBE)
        .execute()
    : [];
  const lower = await cases
    .where(rank, '<', cursor?.key ?? Number.MAX_SAFE_INTEGER)
    .orderBy(rank, 'desc')
    .orderBy('cases.id')
    .limit(PAGE_PROBE - equal.length)
    .execute();
  const { items, nextCursor } = splitPage([...equal, ...lower], row => ({ key: row[rank] ?? 0, id: row.id }));
  return { items: items.map(id => toCaseSummary(t, id)), nextCursor };
}
