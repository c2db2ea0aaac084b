import type { Kysely } from 'kysely';
import { addPriceGuide } from './013-price-guide';

export async function up(db: Kysely<unknown>): Promise<void> {
  const steps = [
    // Swaps of one ad for another
    db.schema.alterTable('offers').addColumn('offeredAdId', 'integer', column => column.references('ads.id')),
  ];
  for (const step of steps) await step.execute();
  await addPriceGuide(db);
}
