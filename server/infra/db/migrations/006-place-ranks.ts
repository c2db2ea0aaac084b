import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const places = db.schema.alterTable('places');
  const steps = [
    places.addColumn('population', 'integer', column => column.notNull().defaultTo(0)),
    places.addColumn('isRetired', 'integer', column => column.notNull().defaultTo(0)),
  ];
  for (const step of steps) await step.execute();
}
