import { type Kysely, sql } from 'kysely';
import { addPriceGuide } from './013-price-guide';

export async function up(db: Kysely<unknown>): Promise<void> {
  const steps = [
    // The sitemap, which skips the ads that have ended and reads no row
    db.schema
      .createIndex('activeAdsById')
      .on('ads')
      .columns(['id', 'updatedAt', 'status'])
      .where(sql.ref('status'), '=', 'active'),

    // Swaps of one ad for another
    db.schema.alterTable('offers').addColumn('offeredAdId', 'integer', column => column.references('ads.id')),
  ];
  for (const step of steps) await step.execute();
  await addPriceGuide(db);
}
