import type { Context } from '#server/context';
import { selectUnseen } from '#server/features/notifications/activity';
import { selectAgreed, selectWaiting } from '#server/features/offers/offerBoxes';
import type { Party } from '#src/utils/rules/ad/adTerms';
import type { Inbox } from '#src/utils/rules/offer/offerViews';

/** The numbers on the tabs. */
export async function readInbox(context: Context, memberId: number): Promise<Inbox> {
  const { db } = context;
  const count = db.fn.countAll<number>().as('count');
  const waiting = (role: Party) => selectWaiting(context, memberId, role);
  const unseen = selectUnseen(db, memberId);
  const conversations = unseen
    .select('conversationId')
    .where('conversationId', 'is not', null)
    .union(waiting('seller').select('conversationId'))
    .union(waiting('buyer').select('conversationId'))
    .union(selectAgreed(context, memberId, 'seller').select('conversationId').where('isSellerDue', '=', 1))
    .union(selectAgreed(context, memberId, 'buyer').select('conversationId').where('isBuyerDue', '=', 1));
  const { received, sent, seenAt, ...counts } = await db
    .selectFrom('users')
    .select(user => [
      waiting('seller').select(count).as('received'),
      waiting('buyer').select(count).as('sent'),
      unseen
        .select(row => row.fn.count('conversationId').distinct().as('count'))
        .where('kind', '=', 'message')
        .as('unread'),
      db.selectFrom(conversations.as('rows')).select(count).as('unseen'),
      unseen.select(count).where('conversationId', 'is', null).as('wishHits'),
      user.fn.coalesce('swapsSeenAt', 'users.createdAt').as('seenAt'),
    ])
    .where('users.id', '=', memberId)
    .$castTo<Record<'received' | 'sent' | 'unread' | 'unseen' | 'wishHits' | 'seenAt', number>>()
    .executeTakeFirstOrThrow();
  return { ...counts, pending: received + sent, received, sent, swapsSeenAt: new Date(seenAt).toISOString() };
}
