import { type Kysely, sql } from 'kysely';
import { link, required, serial, zero } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const [offers, users] = [db.schema.alterTable('offers'), db.schema.alterTable('users')];
  const waiting = (name: string, party: string) =>
    index(name, 'offers', [party, 'proposedBy', 'createdAt', 'id']).where(sql.ref('status'), '=', 'pending');
  const steps = [
    offers.addColumn('proposedBy', 'text', column => column.notNull().defaultTo('buyer')),
    offers.addColumn('parentOfferId', 'integer', column => column.references('offers.id')),
    offers.addColumn('isPurchase', 'integer', zero),
    offers.addColumn('completedAt', 'bigint'),
    db.schema.dropIndex('pendingOffersBySeller'),
    waiting('pendingOffersBySeller', 'sellerId'),
    waiting('pendingOffersByBuyer', 'buyerId'),

    users.addColumn('deals', 'integer', zero),
    users.addColumn('goodRatings', 'integer', zero),
    users.addColumn('badRatings', 'integer', zero),
    db.schema
      .createTable('ratings')
      .addColumn('id', 'integer', serial)
      .addColumn('offerId', 'integer', link('offers'))
      .addColumn('raterId', 'integer', link('users'))
      .addColumn('ratedId', 'integer', link('users'))
      .addColumn('positive', 'integer', required)
      .addColumn('text', 'text', required)
      .addColumn('isLatest', 'integer', required)
      .addColumn('createdAt', 'bigint', required),
    index('oneRatingPerSide', 'ratings', ['offerId', 'raterId']).unique(),
    index('ratingsByRater', 'ratings', ['raterId', 'ratedId']),
    index('ratingsOfMember', 'ratings', ['ratedId', 'isLatest', 'id']),
  ];
  for (const step of steps) await step.execute();

  // The ad's price mode at the time of the offer was not kept.
  await sql`
    update offers set "isPurchase" = 1 where type = 'price'
    and exists (select 1 from ads where ads.id = offers."adId" and "priceMode" = 'fixed' and price = offers.amount)
  `.execute(db);
  // Marking an ad sold used to mean that its accepted buyer got it.
  await sql`update offers set "completedAt" = (select "soldAt" from ads where ads.id = offers."adId") where status = 'accepted'`.execute(
    db,
  );
  await sql`
    update users set deals =
      (select count(*) from offers where "sellerId" = users.id and "completedAt" is not null) +
      (select count(*) from offers where "buyerId" = users.id and "completedAt" is not null)
  `.execute(db);
}
