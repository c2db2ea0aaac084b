import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const zero: Column = column => column.notNull().defaultTo(0);
const link =
  (table: string): Column =>
  column =>
    column.notNull().references(`${table}.id`);

export async function up(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const steps = [
    db.schema
      .createTable('conversations')
      .addColumn('id', 'integer', column => column.primaryKey().autoIncrement())
      .addColumn('adId', 'integer', link('ads'))
      .addColumn('sellerId', 'integer', link('users'))
      .addColumn('buyerId', 'integer', link('users'))
      .addColumn('lastMessageId', 'integer')
      .addColumn('sellerUnread', 'integer', zero)
      .addColumn('buyerUnread', 'integer', zero),
    index('oneConversationPerBuyer', 'conversations', ['adId', 'buyerId']).unique(),
    index('unreadBySeller', 'conversations', ['sellerId']).where(sql.ref('sellerUnread'), '>', 0),
    index('unreadByBuyer', 'conversations', ['buyerId']).where(sql.ref('buyerUnread'), '>', 0),
  ];
  for (const step of steps) await step.execute();
}
