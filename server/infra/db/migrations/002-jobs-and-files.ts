// The photos' bytes wait in `unmovedPhotos` for server/upgrade, which can be interrupted and go on.
import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  const table = (name: string) => db.schema.createTable(name);
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);

  const steps = [
    table('jobs')
      .addColumn('id', 'integer', column => column.primaryKey().autoIncrement())
      .addColumn('name', 'text', required)
      .addColumn('lane', 'text', required)
      .addColumn('sequence', 'text')
      .addColumn('runAt', 'bigint')
      .addColumn('attempts', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('payload', 'text', required),
    index('jobsByTurn', 'jobs', ['lane', 'runAt', 'id']),
    index('jobsBySequence', 'jobs', ['sequence', 'id']),

    // Codes last ten minutes and their counts an hour, so none is carried over.
    db.schema.dropTable('signInCodes'),
    db.schema.dropTable('signInEvents'),
    table('signInCodes')
      .addColumn('email', 'text', key)
      .addColumn('seed', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    table('signInRequests')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', required)
      .addColumn('networkHash', 'text', required)
      .addColumn('linkHash', 'text', required)
      .addColumn('delivery', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    index('signInRequestsByEmail', 'signInRequests', ['email']),
    table('wrongCodes')
      .addColumn('emailHash', 'text', required)
      .addColumn('networkHash', 'text', required)
      .addColumn('at', 'bigint', required),
    index('wrongCodesByEmail', 'wrongCodes', ['emailHash']),
    index('sessionsByExpiry', 'sessions', ['expiresAt']),

    db.schema.dropIndex('photosByAd'),
    db.schema.dropIndex('photosByOwner'),
    db.schema.alterTable('photos').renameTo('unmovedPhotos'),
    table('photos')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'integer', column => column.notNull().references('users.id'))
      .addColumn('adId', 'integer', column => column.references('ads.id'))
      .addColumn('createdAt', 'bigint', required),
    index('photosByAd', 'photos', ['adId', 'createdAt']),
    index('photosByOwner', 'photos', ['ownerId', 'adId']),

    db.schema.alterTable('ads').addColumn('soldAt', 'bigint'),
  ];
  for (const step of steps) await step.execute();

  await sql`insert into photos select id, "ownerId", "adId", "createdAt" from "unmovedPhotos"`.execute(db);
  await sql`update ads set "soldAt" = "updatedAt" where status = 'sold'`.execute(db);
  await queueWaitingMail(db);
  await db.schema.dropTable('outbox').execute();
}

async function queueWaitingMail(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ memberId: number; subject: string; text: string; createdAt: number }>`
    select users.id as "memberId", subject, text, outbox."createdAt"
    from outbox join users on users.email = outbox.recipient
    where kind = 'offer' order by outbox.id`.execute(db);
  // A name in ready text could not be erased with its account.
  const unnamed = (text: string): string => text.replace(/^.*?(?= (made an|withdrew their) offer for )/, 'A member');
  const sequences = new Set<string>();
  for (const { memberId, subject, text, createdAt } of rows) {
    const sequence = `offer mail ${memberId}`;
    const payload = JSON.stringify({ memberId, subject: unnamed(subject), text: unnamed(text) });
    const runAt = sequences.has(sequence) ? null : createdAt;
    sequences.add(sequence);
    await sql`
      insert into jobs (name, lane, sequence, "runAt", attempts, "createdAt", payload)
      values ('written offer mail', 'mail', ${sequence}, ${runAt}, 0, ${createdAt}, ${payload})`.execute(db);
  }
}
