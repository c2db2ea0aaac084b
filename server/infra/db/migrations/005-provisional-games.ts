import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const games = db.schema.alterTable('games');
  const steps = [
    games.addColumn('isProvisional', 'integer', column => column.notNull().defaultTo(0)),
    games.addColumn('mergedInto', 'integer', column => column.references('games.id')),
    db.schema.alterTable('gameRequests').addColumn('gameId', 'integer', column => column.references('games.id')),
    db.schema.alterTable('ads').addColumn('exchangePlatformId', 'text'),
  ];
  for (const step of steps) await step.execute();
}
