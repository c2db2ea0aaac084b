import type * as z from 'zod';
import type { Context } from '#server/context';
import { isStep } from '#server/features/notifications/activity';
import { nudge } from '#server/features/notifications/notify';
import { markSeen } from '#server/features/notifications/seen';
import { photoLinks } from '#server/features/photos/store';
import { inPassing } from '#server/infra/db/inPassing';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Row } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { seenInput } from '#src/utils/rules/offer/conversationViews';
import { type ChatMessage } from '#src/utils/rules/offer/conversationViews';
import { dropNotice } from './notices';
import type { Side } from './sides';

export function toMessage(row: Row<'messages'>, viewerId: number): ChatMessage {
  return {
    id: String(row.id),
    conversationId: String(row.conversationId),
    senderId: String(row.senderId),
    text: row.text,
    photo: row.photoId ? photoLinks(row.photoId) : null,
    createdAt: new Date(row.createdAt).toISOString(),
    key: row.senderId === viewerId ? row.idempotencyKey : null,
  };
}

/** Newest first. Unless the reader only peeks, a first page marks the messages read, as far as its newest. */
export async function listMessages(
  context: Context,
  side: Side,
  { cursor, peek }: { cursor?: Cursor; peek?: boolean },
): Promise<Page<ChatMessage>> {
  const rows = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', side.conversationId)
    .where('id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  // Only news may cost a write.
  if (!cursor && !peek && side.unread > 0 && rows.length > 0)
    await inPassing(markRead(context, side, { messageId: rows[0].id }));
  const { items, nextCursor } = splitPage(rows, byId);
  return { items: items.map(row => toMessage(row, side.memberId)), nextCursor };
}

/** As far as this message and this step. */
export function markRead(outer: Context, side: Side, { messageId, stepId }: z.output<typeof seenInput>): Promise<void> {
  return inTransaction(outer, async context => {
    const { db } = context;
    const newestId = messageId ?? 0;
    const later = db
      .selectFrom('messages')
      .select(db.fn.countAll<number>().as('count'))
      .where('conversationId', '=', side.conversationId)
      .where('id', '>', newestId)
      .where('senderId', '=', side.otherId);
    await db
      .updateTable('conversations')
      .set(`${side.role}Unread`, later)
      .where('id', '=', side.conversationId)
      // A second device may have read further meanwhile.
      .where(`${side.role}Unread`, '>', later)
      .execute();
    await dropNotice(context, side, newestId);
    const wasUnseen = await markSeen(context, side.memberId, row =>
      row('conversationId', '=', side.conversationId).and(
        row('messageId', '<=', newestId).or(isStep.and(row('id', '<=', stepId ?? 0))),
      ),
    );
    if (wasUnseen) await nudge(context, side.memberId, side.conversationId);
  });
}
