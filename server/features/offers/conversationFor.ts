import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';

/** An ad and a buyer have one conversation, whichever way leads to it. */
export async function findConversation({ db }: Context, adId: number, buyerId: number): Promise<number | undefined> {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where('adId', '=', adId)
    .where('buyerId', '=', buyerId)
    .executeTakeFirst();
  return row?.id;
}

/** Returns its id, and begins it if need be. */
export async function conversationFor(
  context: Transaction,
  subject: Pick<Row<'conversations'>, 'adId' | 'sellerId' | 'buyerId'> & { askedAt?: number },
): Promise<number> {
  const known = await findConversation(context, subject.adId, subject.buyerId);
  return (
    known ?? (await context.db.insertInto('conversations').values(subject).returning('id').executeTakeFirstOrThrow()).id
  );
}
