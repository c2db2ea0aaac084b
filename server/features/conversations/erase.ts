import { markSeen } from '#server/features/notifications/seen';
import { allRows, idsOf, type Stage } from '#server/infra/jobs/stages';
import { PARTIES } from '#src/utils/rules/ad/adTerms';

/** Erases a deleted member's messages. */
export function eraseMessages(senderId: number): Stage {
  return allRows({
    rows: ({ db }) => db.selectFrom('messages').select(['id', 'conversationId']).where('senderId', '=', senderId),
    async act(context, messages) {
      const { db } = context;
      await db.deleteFrom('messages').where('id', 'in', idsOf(messages)).execute();
      const touched = db
        .updateTable('conversations')
        .where('id', 'in', [...new Set(messages.map(message => message.conversationId))]);
      await touched
        .set(conversation => ({
          lastMessageId: conversation
            .selectFrom('messages')
            .select(message => message.fn.max('messages.id').as('id'))
            .whereRef('conversationId', '=', 'conversations.id'),
        }))
        .execute();
      // All that the other side has not read is going.
      for (const role of PARTIES) {
        const readers = await touched
          .set(`${role}Unread`, 0)
          .where(`${role}Id`, '!=', senderId)
          .returning(['id', `${role}Id as memberId`])
          .execute();
        for (const { id, memberId } of readers)
          await markSeen(context, memberId, row => row('conversationId', '=', id).and('kind', '=', 'message'));
      }
    },
  });
}
