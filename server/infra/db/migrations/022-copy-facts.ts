import { sql, type Kysely } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';
import { zero } from './columns';

const PRICE_TRIGGERS = ['countInNewAd', 'countInChangedAd', 'countOutChangedAd', 'countOutRemovedAd'];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const name of PRICE_TRIGGERS)
    await (isPostgres(db) ? sql`drop function ${sql.id(name)} cascade` : sql`drop trigger ${sql.id(name)}`).execute(db);

  const alter = (table: string) => db.schema.alterTable(table);
  const steps = [
    db.schema.dropTable('askingPrices'),
    ...['ads', 'offerItems', 'wishes'].map(table => alter(table).addColumn('region', 'text')),
    ...['ads', 'offerItems'].map(table => alter(table).addColumn('hasManual', 'integer')),
    alter('ads').addColumn('ageRating', 'text'),
    alter('wishes').addColumn('boxedOnly', 'integer', zero),
    db.schema.dropIndex('adsByGame'),
    db.schema
      .createIndex('adsByGame')
      .on('ads')
      .columns(['gameId', 'status', 'id', 'sellerId', 'platformId', 'priceMode', 'price', 'minOffer'])
      .columns(['codEnabled', 'lat', 'lng', 'condition', 'region']),
  ];
  for (const step of steps) await step.execute();
  // No lower offer could ever be sent.
  await sql`update ads set "minOffer" = 50 where "minOffer" between 1 and 49`.execute(db);
}
