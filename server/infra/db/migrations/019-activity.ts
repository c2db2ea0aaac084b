import { sql, type Kysely } from 'kysely';
import { link, required, serial, zero } from './columns';
import { keepToOwner } from './rowSecurity';

interface Tables {
  jobs: { id: number; name: string; payload: string; createdAt: number };
}

export async function up(db: Kysely<Tables>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const whereSet = (name: string, on: string, columns: string[], set: string) =>
    index(name, on, columns).where(sql.ref(set), 'is not', null);
  const agreed = (name: string, party: string) =>
    index(name, 'offers', [party]).where(sql.ref('status'), '=', 'accepted').where(sql.ref('completedAt'), 'is', null);
  const steps = [
    db.schema
      .createTable('activity')
      .addColumn('id', 'integer', serial)
      .addColumn('memberId', 'integer', link('users'))
      .addColumn('kind', 'text', required)
      .addColumn('isMine', 'integer', zero)
      .addColumn('isSeen', 'integer', zero)
      .addColumn('otherId', 'integer', column => column.references('users.id'))
      .addColumn('conversationId', 'integer')
      .addColumn('adId', 'integer')
      .addColumn('offerId', 'integer')
      .addColumn('messageId', 'integer')
      .addColumn('reason', 'text')
      .addColumn('price', 'integer')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('keptUntil', 'bigint'),
    index('activityByMember', 'activity', ['memberId', 'id']),
    index('unseenActivity', 'activity', ['memberId', 'conversationId']).where(sql.ref('isSeen'), '=', 0),
    index('stepsByConversation', 'activity', ['memberId', 'conversationId', 'id'])
      .where(sql.ref('keptUntil'), 'is', null)
      .where(sql.ref('messageId'), 'is', null),
    whereSet('activityToClear', 'activity', ['keptUntil'], 'keptUntil'),

    alter('conversations').addColumn('activeAt', 'bigint'),
    whereSet('activeBySeller', 'conversations', ['sellerId', 'activeAt', 'id'], 'activeAt'),
    whereSet('activeByBuyer', 'conversations', ['buyerId', 'activeAt', 'id'], 'activeAt'),
    alter('offers').addColumn('conversationId', 'integer', zero),
    alter('offers').addColumn('endedBecause', 'text'),
    agreed('agreedBySeller', 'sellerId'),
    agreed('agreedByBuyer', 'buyerId'),

    alter('users').addColumn('pushDeals', 'integer', column => column.notNull().defaultTo(1)),
    alter('users').addColumn('pushWishes', 'integer', column => column.notNull().defaultTo(1)),
    alter('users').addColumn('swapsSeenAt', 'bigint'),
    alter('sessions').addColumn('pushAddress', 'text'),
    alter('sessions').addColumn('pushKeys', 'text'),
    whereSet('pushDevices', 'sessions', ['userId'], 'pushAddress'),
    whereSet('sessionsByPushAddress', 'sessions', ['pushAddress'], 'pushAddress'),
  ];
  for (const step of steps) await step.execute();
  await keepToOwner(db, 'activity');
  await giveOffersConversations(db);
  await noteUnreadMessages(db);
  await noteQueuedMail(db);
}

async function giveOffersConversations(db: Kysely<Tables>): Promise<void> {
  const same = sql`conversations."adId" = offers."adId" and conversations."buyerId" = offers."buyerId"`;
  await sql`insert into conversations ("adId", "sellerId", "buyerId")
    select distinct "adId", "sellerId", "buyerId" from offers
    where not exists (select 1 from conversations where ${same})`.execute(db);
  await sql`update offers set "conversationId" = (select id from conversations where ${same})`.execute(db);
  await sql`update conversations set "activeAt" = (select max(at) from (
    select coalesce("completedAt", "acceptedAt", "createdAt") as at from offers where ${same}
    union all select "createdAt" from messages where messages.id = conversations."lastMessageId") as times)`.execute(
    db,
  );
}

async function noteUnreadMessages(db: Kysely<Tables>): Promise<void> {
  for (const [role, other] of [
    ['seller', 'buyer'],
    ['buyer', 'seller'],
  ])
    await sql`insert into activity ("memberId", kind, "otherId", "conversationId", "adId", "messageId", "createdAt")
      select ${sql.ref(`${role}Id`)}, 'message', ${sql.ref(`${other}Id`)}, id, "adId", "lastMessageId", "activeAt"
      from conversations where ${sql.ref(`${role}Unread`)} > 0 and "lastMessageId" is not null`.execute(db);
}

/** A queued offer mail held its news itself, and now names the row that does. */
async function noteQueuedMail(db: Kysely<Tables>): Promise<void> {
  const jobs = await db.selectFrom('jobs').selectAll().where('name', '=', 'offer mail').orderBy('id').execute();
  for (const { id, payload, createdAt } of jobs) {
    const { offerId, status, reader, reason = null } = JSON.parse(payload);
    const [own, other] = (reader === 'seller' ? ['sellerId', 'buyerId'] : ['buyerId', 'sellerId']).map(name =>
      sql.ref(name),
    );
    const ending = sql`case when "acceptedAt" is null then cast(${status} as text) else 'calledOff' end`;
    const made = sql`case when "parentOfferId" is null then 'offered' else 'countered' end`;
    const kind =
      { pending: made, declined: ending, withdrawn: ending }[status as string] ?? sql`cast(${status} as text)`;
    const { rows } = await sql<{ id: number }>`
      insert into activity ("memberId", kind, "otherId", "conversationId", "adId", "offerId", reason, "createdAt")
      select ${own}, ${kind}, ${other}, "conversationId", "adId", id, cast(${reason} as text), cast(${createdAt} as bigint)
      from offers where id = ${offerId} returning id`.execute(db);
    await db
      .updateTable('jobs')
      .set({ payload: JSON.stringify(rows[0]?.id ?? 0) })
      .where('id', '=', id)
      .execute();
  }
}
