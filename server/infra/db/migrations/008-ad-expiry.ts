import { type Kysely, sql } from 'kysely';
import { DAY } from '#src/utils/rules/core/time';

const LIFETIME = 60 * DAY;
/** Earlier versions promised no expiry and recorded no resumes, so an old ad may have been put back only yesterday. */
const GRACE = 14 * DAY;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const column of ['expiresAt', 'expiredAt'])
    await db.schema.alterTable('ads').addColumn(column, 'bigint').execute();
  const earliest = Date.now() + GRACE;
  // Search holds neither date, so the revisions can stay.
  await sql`
    update ads
    set "expiresAt" = case when "createdAt" > ${earliest - LIFETIME} then "createdAt" + ${LIFETIME} else ${earliest} end
    where status = 'active'`.execute(db);

  const dated = (name: string, date: string, before: string[] = []) =>
    db.schema
      .createIndex(name)
      .on('ads')
      .columns([...before, date])
      .where(sql.ref(date), 'is not', null);
  const steps = [
    dated('adsByExpiry', 'expiresAt'),
    dated('expiringAdsBySeller', 'expiresAt', ['sellerId']),
    dated('expiredAdsBySeller', 'expiredAt', ['sellerId']),

    db.schema
      .createTable('expiryNotices')
      .addColumn('sellerId', 'integer', column => column.primaryKey().references('users.id'))
      .addColumn('openedAt', 'bigint', column => column.notNull())
      .addColumn('dueAt', 'bigint', column => column.notNull()),
    db.schema.createIndex('expiryNoticesByTurn').on('expiryNotices').column('dueAt'),
  ];
  for (const step of steps) await step.execute();
}
