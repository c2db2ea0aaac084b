import type { Context } from '#server/context';
import { requireName } from '#server/features/members/profile';
import { tellParties } from '#server/features/notifications/notify';
import { sendPhoto } from '#server/features/photos/store';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, Refusal } from '#server/infra/errors';
import { otherParty } from '#src/utils/rules/ad/adTerms';
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR } from '#src/utils/rules/core/time';
import type { ChatMessage } from '#src/utils/rules/offer/conversationViews';
import { toMessage } from './history';
import { planMail } from './messageMail';
import { raiseNotice } from './notices';
import type { Presence } from './Presence';
import { closedBecause, type Side } from './sides';

export interface Draft {
  text: string;
  photoId?: string | null;
  idempotencyKey: string | null;
}

export async function sendMessage(
  context: Transaction,
  side: Side,
  draft: Draft,
  presence: Pick<Presence, 'hasOpen'>,
): Promise<{ message: ChatMessage; created: boolean }> {
  const { db, now } = context;
  const { conversationId, memberId: senderId, otherId: readerId } = side;
  // Before any check: a sender whose answer was lost must learn that the message arrived.
  const earlier = await findSent(context, side, draft);
  if (earlier) return { message: toMessage(earlier, senderId), created: false };

  await requireName(context, senderId);
  const obstacle = await closedBecause(context, side);
  if (obstacle) throw conflict(obstacle);
  await checkPace(context, senderId);
  if (draft.photoId) await sendPhoto(context, draft.photoId, senderId, conversationId);

  const row = await db
    .insertInto('messages')
    .values({ ...draft, conversationId, senderId, createdAt: now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  const unread = `${otherParty(side.role)}Unread` as const;
  await db
    .updateTable('conversations')
    .set({ lastMessageId: row.id })
    .set(unread, conversation => conversation(unread, '+', 1))
    .where('id', '=', conversationId)
    .execute();
  const [sellerId, buyerId] = side.role === 'seller' ? [senderId, readerId] : [readerId, senderId];
  await tellParties(context, [{ conversationId, adId: side.adId, sellerId, buyerId, messageId: row.id }], {
    kind: 'message',
    actor: side.role,
  });
  if (await raiseNotice(context, row, readerId, await presence.hasOpen(context, conversationId, readerId)))
    await planMail(context, { readerId, senderId });
  return { message: toMessage(row, senderId), created: true };
}

async function findSent({ db }: Context, side: Side, { idempotencyKey }: Draft): Promise<Row<'messages'> | undefined> {
  if (idempotencyKey === null) return undefined;
  return db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', side.conversationId)
    .where('senderId', '=', side.memberId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

/** Counted here and not by route, since two routes send and a repeat is never refused. */
async function checkPace({ db, now }: Context, senderId: number): Promise<void> {
  const { count } = await db
    .selectFrom('messages')
    .select(db.fn.countAll<number>().as('count'))
    .where('senderId', '=', senderId)
    .where('createdAt', '>', now() - HOUR)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.chatMessagesPerHour) throw new Refusal(429, 'refusal.tooManyMessages');
}
