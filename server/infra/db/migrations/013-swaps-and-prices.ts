import { type Kysely, sql } from 'kysely';
import { addPriceGuide } from './013-price-guide';
import { addSwapMatches } from './013-swap-matches';
import { addWishCounts } from './013-wish-counts';

export async function up(db: Kysely<unknown>): Promise<void> {
  const byOfferedAd = (name: string, columns: string[]) =>
    db.schema
      .createIndex(name)
      .on('offers')
      .columns(['offeredAdId', ...columns])
      .where('offeredAdId', 'is not', null);
  const steps = [
    // The sitemap, which skips the ads that have ended and reads no row
    db.schema
      .createIndex('activeAdsById')
      .on('ads')
      .columns(['id', 'updatedAt', 'status'])
      .where(sql.ref('status'), '=', 'active'),

    // Swaps of one ad for another
    db.schema.alterTable('offers').addColumn('offeredAdId', 'integer', column => column.references('ads.id')),
    byOfferedAd('offersByOfferedAd', ['sellerId']),
    byOfferedAd('pendingOffersByOfferedAd', ['id']).where(sql.ref('status'), '=', 'pending'),
    byOfferedAd('oneAcceptedOfferPerOfferedAd', []).unique().where(sql.ref('status'), '=', 'accepted'),
  ];
  for (const step of steps) await step.execute();
  await addSwapMatches(db);
  await addPriceGuide(db);
  await addWishCounts(db);
}
