import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('offers').addColumn('acceptedAt', 'bigint').execute();
  // The true time was not kept.
  await sql`update offers set "acceptedAt" = "createdAt" where status = 'accepted'`.execute(db);
}
