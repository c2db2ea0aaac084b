import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const games = db.schema.alterTable('games');
  const steps = [
    games.addColumn('otherNames', 'text', column => column.notNull().defaultTo('')),
    games.addColumn('popularity', 'integer', column => column.notNull().defaultTo(0)),
    games.addColumn('platformYears', 'text', column => column.notNull().defaultTo('')),
    db.schema.dropIndex('gamesByTitle'),
    games.dropColumn('keyYear'),
    db.schema.createIndex('gamesByTitle').on('games').column('titleKey'),
  ];
  for (const step of steps) await step.execute();
}
