import { createHmac, hash, randomBytes } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { link, required, serial, zero } from './columns';
import { keepToOwner } from './rowSecurity';

interface Tables {
  facts: { name: string; value: string };
  users: { id: number; email: string | null; addressHash: string | null };
  moderationLog: { id: number; action: string; title: string | null; reason: string };
}

export async function up(db: Kysely<Tables>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  const whereSet = (name: string, on: string, columns: string[], set: string = columns[0]) =>
    db.schema.createIndex(name).on(on).columns(columns).where(sql.ref(set), 'is not', null);
  const steps = [
    // Deleted accounts
    db.schema.dropIndex('usersBySuspendedEmail'),
    alter('users').renameColumn('suspendedEmailHash', 'addressHash'),
    alter('users').addColumn('wordsKeptUntil', 'bigint'),
    whereSet('usersByAddress', 'users', ['addressHash']),
    whereSet('usersByKeptWords', 'users', ['wordsKeptUntil']),
    whereSet('suspendedUsers', 'users', ['suspendedAt']),
    whereSet('rememberedUsers', 'users', ['id'], 'addressHash').where(sql.ref('email'), 'is', null),

    // Sessions and addresses
    alter('sessions').addColumn('browser', 'text'),
    alter('sessions').addColumn('system', 'text'),
    alter('sessions').addColumn('seenAt', 'bigint'),
    db.schema
      .createTable('addressChanges')
      .addColumn('id', 'integer', serial)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('purpose', 'text', required)
      .addColumn('address', 'text', required)
      .addColumn('seed', 'text')
      .addColumn('wrongTries', 'integer', zero)
      .addColumn('expiresAt', 'bigint', required),
    db.schema.createIndex('addressChangesByUser').on('addressChanges').column('userId'),
    db.schema.createIndex('addressChangesByAddress').on('addressChanges').column('address'),

    // Ratings
    alter('ratings').addColumn('removedAt', 'bigint'),
    alter('ratings').addColumn('isCounted', 'integer', zero),
    whereSet('dealsByPair', 'offers', ['sellerId', 'buyerId', 'acceptedAt'], 'acceptedAt'),

    // Moderation
    alter('reports').addColumn('followsId', 'integer'),
    whereSet('reportsByFollowed', 'reports', ['followsId']),
    alter('games').addColumn('barredReason', 'text'),
    alter('moderationLog').addColumn('ratingId', 'integer'),
    alter('moderationLog').addColumn('title', 'text'),
  ];
  for (const step of steps) await step.execute();
  await keepToOwner(db, 'addressChanges');
  await hashAddresses(db);
  await countRatings(db);
  await separateTitles(db);
}

/** Only a suspended account had a hash, and it had no key. */
async function hashAddresses(db: Kysely<Tables>): Promise<void> {
  const users = await db.selectFrom('users').select(['id', 'email', 'addressHash']).execute();
  if (users.length === 0) return;
  const key = randomBytes(32).toString('base64url');
  await db
    .insertInto('facts')
    .values({ name: 'addressKey', value: JSON.stringify(key) })
    .execute();
  for (const { id, email, addressHash } of users) {
    const plain = email ? hash('sha256', email.replace(/\+[^@]*/, ''), 'base64url') : addressHash;
    const keyed = plain && createHmac('sha256', key).update(plain).digest('base64url');
    await db.updateTable('users').set({ addressHash: keyed }).where('id', '=', id).execute();
  }
}

/** A suspended member's ratings no longer count. */
async function countRatings(db: Kysely<Tables>): Promise<void> {
  await sql`update ratings set "isCounted" = 1
    where "isLatest" = 1 and "raterId" not in (select id from users where "suspendedAt" is not null)`.execute(db);
  const counted = (positive: number) =>
    sql`(select count(*) from ratings where "ratedId" = users.id and "isCounted" = 1 and positive = ${sql.lit(positive)})`;
  await sql`update users set "goodRatings" = ${counted(1)}, "badRatings" = ${counted(0)}
    where id in (select "ratedId" from ratings where "isLatest" = 1 and "isCounted" = 0)`.execute(db);
}

/** The log had a requested title in quotes before the reason. */
async function separateTitles(db: Kysely<Tables>): Promise<void> {
  const entries = db.selectFrom('moderationLog').select(['id', 'reason']);
  for (const { id, reason: both } of await entries.where('action', 'in', ['mergeGame', 'rejectGame']).execute()) {
    const [, title, reason = ''] = /^“(.*?)”(?: (.*))?$/s.exec(both) ?? [];
    if (title) await db.updateTable('moderationLog').set({ title, reason }).where('id', '=', id).execute();
  }
}
