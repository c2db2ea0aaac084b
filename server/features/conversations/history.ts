import type { Context } from '#server/context';
import { inPassing } from '#server/infra/db/inPassing';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Row } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { ChatMessage } from '#src/utils/rules/offer/conversationViews';
import { dropNotice } from './notices';
import type { Side } from './sides';

export function toMessage(row: Row<'messages'>, viewerId: number): ChatMessage {
  return {
    id: String(row.id),
    conversationId: String(row.conversationId),
    senderId: String(row.senderId),
    text: row.text,
    createdAt: new Date(row.createdAt).toISOString(),
    key: row.senderId === viewerId ? row.idempotencyKey : null,
  };
}

/** Newest first. A first page marks the conversation read, as far as its newest message. */
export async function listMessages(context: Context, side: Side, cursor?: Cursor): Promise<Page<ChatMessage>> {
  const rows = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', side.conversationId)
    .where('id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  // An open conversation is polled, so only news may cost a write.
  if (!cursor && side.unread > 0 && rows.length > 0) await inPassing(markRead(context, side, rows[0].id));
  const { items, nextCursor } = splitPage(rows, byId);
  return { items: items.map(row => toMessage(row, side.memberId)), nextCursor };
}

function markRead(outer: Context, side: Side, newestId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const { db } = context;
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
  });
}
