import type { InferResult } from 'kysely';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { LogEntry } from '#src/utils/rules/moderation/moderationViews';
import type { Translator } from '#src/utils/text/translator';
import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';

const HISTORY_LENGTH = 10;

function selectEntries({ db }: Context) {
  return db
    .selectFrom('moderationLog as entry')
    .leftJoin('users as moderator', 'moderator.id', 'entry.moderatorId')
    .leftJoin('users as member', 'member.id', 'entry.memberId')
    .leftJoin('ads', 'ads.id', 'entry.adId')
    .leftJoin('games', join => join.on(row => row('games.id', '=', row.fn.coalesce('entry.gameId', 'ads.gameId'))))
    .leftJoin('ratings', 'ratings.id', 'entry.ratingId')
    .selectAll('entry')
    .select(['moderator.displayName as moderatorName', 'member.displayName as memberName', 'member.email'])
    .select(['games.title as gameTitle', 'barredReason', 'removedAt'])
    .select(['member.suspendedAt', 'ads.status as adStatus', 'ads.hiddenAt', 'ads.isHiddenWithSeller'])
    .orderBy('entry.id', 'desc');
}

type EntryRow = InferResult<ReturnType<typeof selectEntries>>[number];

/** An entry from before the restriction that is now in force was undone already. */
function canUndo({
  action,
  at,
  adStatus,
  hiddenAt,
  isHiddenWithSeller,
  suspendedAt,
  removedAt,
  barredReason,
}: EntryRow): boolean {
  if (action === 'barGame') return barredReason !== null;
  if (action === 'hideRating') return removedAt !== null && removedAt <= at;
  if (action === 'suspend') return suspendedAt !== null && suspendedAt <= at;
  return action === 'hide' && adStatus === 'hidden' && !isHiddenWithSeller && hiddenAt !== null && hiddenAt <= at;
}

/** A moderator needs no display name. */
function memberNameIn(t: Translator, { action, memberId: id, memberName, email }: EntryRow): string | null {
  if (id === null) return null;
  if (memberName || !email) return shownName(t, memberName);
  return t(action === 'addModerator' || action === 'removeModerator' ? 'answer.moderator' : 'answer.member', { id });
}

function toEntry(t: Translator, row: EntryRow): LogEntry {
  const text = (id: number | null): string | null => (id === null ? null : String(id));
  return {
    id: String(row.id),
    action: row.action,
    moderatorName:
      row.moderatorId === null ? null : (row.moderatorName ?? t('answer.moderator', { id: row.moderatorId })),
    memberId: text(row.memberId),
    memberName: memberNameIn(t, row),
    adId: text(row.adId),
    gameId: text(row.gameId),
    ratingId: text(row.ratingId),
    title: [row.title, row.gameTitle].filter(Boolean).join(' → ') || null,
    reportId: text(row.reportId),
    reason: row.reason,
    at: new Date(row.at).toISOString(),
    canUndo: canUndo(row),
  };
}

/** Newest first. It leaves out dismissals of reports about the reader, whose remarks may name a reporter. */
export async function listLog(context: Context, readerId: number, cursor?: Cursor): Promise<Page<LogEntry>> {
  const rows = await selectEntries(context)
    .where('entry.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .where(entry => entry('action', '!=', 'dismiss').or('entry.memberId', 'is distinct from', readerId))
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return { items: items.map(row => toEntry(context.t, row)), nextCursor };
}

export async function historyOf(context: Context, memberId: number): Promise<LogEntry[]> {
  return (await selectEntries(context).where('entry.memberId', '=', memberId).limit(HISTORY_LENGTH).execute()).map(
    row => toEntry(context.t, row),
  );
}
