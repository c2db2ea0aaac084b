import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '#server/context';
import { hasBlocked } from '#server/features/members/blocks';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Db, Row, Tables } from '#server/infra/db/schema';
import { toEuros } from '#src/utils/rules/core/money';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Activity } from '#src/utils/rules/offer/activityViews';

const activity = expressionBuilder<Tables, 'activity'>();

/** Written as its partial index is. */
export const isStep = activity.and([
  activity('activity.keptUntil', 'is', null),
  activity('activity.messageId', 'is', null),
]);

/** Their messages are neither counted nor pushed. */
export function isMuted(memberId: number, otherId: Expression<number | null>): Expression<SqlBool> {
  const suspended = activity.selectFrom('users as muted').select('muted.id').where('muted.id', '=', otherId);
  return activity.or([
    hasBlocked(memberId, otherId as Expression<number>),
    activity.exists(suspended.where('muted.suspendedAt', 'is not', null)),
  ]);
}

export function selectUnseen(db: Db, memberId: number) {
  return db
    .selectFrom('activity')
    .where('activity.memberId', '=', memberId)
    .where('isSeen', '=', sql.lit(0))
    .where(row => row('kind', '!=', 'message').or(row.not(isMuted(memberId, row.ref('activity.otherId')))));
}

/** Newest first. */
export function selectSteps(
  db: Db,
  memberId: number | Expression<number>,
  conversationId: number | Expression<number>,
) {
  return db
    .selectFrom('activity')
    .where('activity.memberId', '=', memberId)
    .where('activity.conversationId', '=', conversationId)
    .where(isStep)
    .orderBy('activity.id', 'desc');
}

export function toActivity(row: Row<'activity'>): Activity {
  const text = (id: number | null): string | null => (id === null ? null : String(id));
  return {
    id: String(row.id),
    kind: row.kind,
    createdAt: new Date(row.createdAt).toISOString(),
    seen: row.isSeen === 1,
    isMine: row.isMine === 1,
    conversationId: text(row.conversationId),
    adId: text(row.adId),
    offerId: text(row.offerId),
    messageId: text(row.messageId),
    reason: row.reason,
    price: toEuros(row.price),
  };
}

/** Newest first, without what the member did themselves. */
export async function listActivity({ db }: Context, memberId: number, cursor?: Cursor): Promise<Page<Activity>> {
  const rows = await db
    .selectFrom('activity')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('isMine', '=', 0)
    .where('kind', '!=', 'changed')
    .where('id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return { items: items.map(toActivity), nextCursor };
}
