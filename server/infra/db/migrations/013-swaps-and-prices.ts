import type { Kysely } from 'kysely';
import { addSwapMatches } from './013-swap-matches';

export async function up(db: Kysely<unknown>): Promise<void> {
  const steps = [
    // Swaps of one ad for another
    db.schema.alterTable('offers').addColumn('offeredAdId', 'integer', column => column.references('ads.id')),
  ];
  for (const step of steps) await step.execute();
  await addSwapMatches(db);
}
