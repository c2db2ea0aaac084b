import type { Transaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';
import { PARTIES } from '#src/utils/rules/ad/adTerms';

/** Erases a step's worth of a deleted member's messages. Returns true if there may be more. */
export async function eraseMessages({ db }: Transaction, senderId: number): Promise<boolean> {
  const some = db.selectFrom('messages').select('id').where('senderId', '=', senderId).limit(ROWS_PER_STEP);
  const erased = await db.deleteFrom('messages').where('id', 'in', some).returning('conversationId').execute();
  if (erased.length === 0) return false;

  const touched = db
    .updateTable('conversations')
    .where('id', 'in', [...new Set(erased.map(row => row.conversationId))]);
  await touched
    .set(conversation => ({
      lastMessageId: conversation
        .selectFrom('messages')
        .select(message => message.fn.max('messages.id').as('id'))
        .whereRef('conversationId', '=', 'conversations.id'),
    }))
    .execute();
  // All that the other side has not read is going.
  for (const role of PARTIES) await touched.set(`${role}Unread`, 0).where(`${role}Id`, '!=', senderId).execute();
  return erased.length === ROWS_PER_STEP;
}
