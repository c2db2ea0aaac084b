import { type Kysely, sql } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('recentActivity')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('hits', 'integer', required)
    .addColumn('endsAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('activityByEnd').on('recentActivity').column('endsAt').execute();
  // Its writes then wait for no disk. A crash of the database empties it, which only starts the counts again.
  if (isPostgres(db)) await sql`alter table "recentActivity" set unlogged`.execute(db);
}
