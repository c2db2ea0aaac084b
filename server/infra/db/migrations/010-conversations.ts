import { type Kysely, sql } from 'kysely';
import { link, required, serial, zero } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const whereSet = (name: string, on: string, columns: string[], set: string) =>
    index(name, on, columns).where(sql.ref(set), 'is not', null);
  const pair = ['readerId', 'senderId'];
  const steps = [
    db.schema.alterTable('ads').addColumn('hiddenAt', 'bigint'),

    db.schema
      .createTable('conversations')
      .addColumn('id', 'integer', serial)
      .addColumn('adId', 'integer', link('ads'))
      .addColumn('sellerId', 'integer', link('users'))
      .addColumn('buyerId', 'integer', link('users'))
      .addColumn('askedAt', 'bigint')
      .addColumn('lastMessageId', 'integer')
      .addColumn('sellerUnread', 'integer', zero)
      .addColumn('buyerUnread', 'integer', zero),
    index('oneConversationPerBuyer', 'conversations', ['adId', 'buyerId']).unique(),
    index('unreadBySeller', 'conversations', ['sellerId']).where(sql.ref('sellerUnread'), '>', 0),
    index('unreadByBuyer', 'conversations', ['buyerId']).where(sql.ref('buyerUnread'), '>', 0),
    index('conversationsBySeller', 'conversations', ['sellerId', 'lastMessageId']),
    index('conversationsByBuyer', 'conversations', ['buyerId', 'lastMessageId']),
    whereSet('askedByBuyer', 'conversations', ['buyerId', 'askedAt'], 'askedAt'),

    db.schema
      .createTable('messages')
      .addColumn('id', 'integer', serial)
      .addColumn('conversationId', 'integer', link('conversations'))
      .addColumn('senderId', 'integer', link('users'))
      .addColumn('text', 'text', required)
      .addColumn('idempotencyKey', 'text')
      .addColumn('createdAt', 'bigint', required),
    index('messagesByConversation', 'messages', ['conversationId', 'id']),
    index('messagesBySender', 'messages', ['senderId', 'createdAt']),
    whereSet(
      'oneMessagePerKey',
      'messages',
      ['conversationId', 'senderId', 'idempotencyKey'],
      'idempotencyKey',
    ).unique(),

    db.schema
      .createTable('messageNotices')
      .addColumn('conversationId', 'integer', link('conversations'))
      .addColumn('readerId', 'integer', link('users'))
      .addColumn('senderId', 'integer', link('users'))
      .addColumn('untoldId', 'integer')
      .addColumn('takenId', 'integer')
      .addColumn('dueAt', 'bigint', required)
      .addColumn('mailedAt', 'bigint')
      .addPrimaryKeyConstraint('oneNoticePerReader', ['conversationId', 'readerId']),
    whereSet('untoldNotices', 'messageNotices', [...pair, 'dueAt'], 'untoldId'),
    whereSet('takenNotices', 'messageNotices', [...pair, 'takenId'], 'takenId'),
    whereSet('mailedNotices', 'messageNotices', [...pair, 'mailedAt'], 'mailedAt'),
  ];
  for (const step of steps) await step.execute();

  // The time of a takedown was not kept.
  await sql`update ads set "hiddenAt" = "updatedAt" where status = 'hidden'`.execute(db);
}
