import { sql, type Kysely } from 'kysely';
import { link, required, serial, zero } from './columns';
import { keepToOwner } from './rowSecurity';

export async function up(db: Kysely<unknown>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const whereSet = (name: string, on: string, columns: string[], set: string) =>
    index(name, on, columns).where(sql.ref(set), 'is not', null);
  const toOffers = (type: 'bigint' | 'integer' | 'text', names: string[]) =>
    names.map(name => alter('offers').addColumn(name, type));

  const additions = [
    db.schema
      .createTable('offerItems')
      .addColumn('id', 'integer', serial)
      .addColumn('offerId', 'integer', link('offers'))
      .addColumn('owner', 'text', required)
      .addColumn('adId', 'integer', column => column.references('ads.id'))
      .addColumn('gameId', 'integer', link('games'))
      .addColumn('platformId', 'text', required)
      .addColumn('condition', 'text', required)
      .addColumn('edition', 'text')
      .addColumn('price', 'integer')
      .addColumn('deliveryCost', 'integer')
      .addColumn('countedAt', 'bigint'),
    db.schema
      .createTable('reservations')
      .addColumn('adId', 'integer', column => column.primaryKey().references('ads.id'))
      .addColumn('offerId', 'integer', link('offers')),
    db.schema
      .createTable('parcels')
      .addColumn('offerId', 'integer', link('offers'))
      .addColumn('recipientId', 'integer', link('users'))
      .addColumn('name', 'text', required)
      .addColumn('street', 'text', required)
      .addColumn('postcode', 'text', required)
      .addColumn('town', 'text', required)
      .addColumn('country', 'text', required)
      .addColumn('carrier', 'text')
      .addColumn('trackingNumber', 'text')
      .addPrimaryKeyConstraint('oneParcelPerRecipient', ['offerId', 'recipientId']),
    ...toOffers('bigint', ['sellerConfirmedAt', 'buyerConfirmedAt', 'meetingAt', 'steppedAt', 'dueAt']),
    ...toOffers('text', ['meetingPlace', 'meetingBy']),
    ...toOffers('integer', ['endedByAdId']),
    ...['isMeetingAgreed', 'isMeetingReminded', 'isStalled', 'isSellerDue', 'isBuyerDue'].map(name =>
      alter('offers').addColumn(name, 'integer', zero),
    ),
    alter('messages').addColumn('photoId', 'text'),
    alter('photos').addColumn('conversationId', 'integer'),
  ];
  for (const step of additions) await step.execute();
  for (const table of ['offerItems', 'reservations', 'parcels']) await keepToOwner(db, table);
  await moveCopies(db);

  const oldIndexes = ['offersByGame', 'offersByOfferedGame', 'salesByGame', 'oneAcceptedOfferPerAd'];
  const oldSwapIndexes = ['offersByOfferedAd', 'pendingOffersByOfferedAd', 'oneAcceptedOfferPerOfferedAd'];
  const oldColumns = ['gameId', 'platformId', 'condition', 'edition'];
  const oldSwapColumns = ['offeredAdId', 'offeredGameId', 'offeredPlatformId', 'offeredCondition'];
  const rest = [
    ...[...oldIndexes, ...oldSwapIndexes].map(name => db.schema.dropIndex(name)),
    ...[...oldColumns, ...oldSwapColumns].map(name => alter('offers').dropColumn(name)),
    index('itemsByOffer', 'offerItems', ['offerId', 'adId']),
    index('itemsByAd', 'offerItems', ['adId', 'owner', 'offerId']),
    index('itemsByGame', 'offerItems', ['gameId']),
    whereSet('salesByGame', 'offerItems', ['gameId', 'platformId', 'countedAt', 'offerId'], 'countedAt'),
    index('reservationsByOffer', 'reservations', ['offerId']),
    index('parcelsByRecipient', 'parcels', ['recipientId', 'offerId']),
    whereSet('dealsDue', 'offers', ['dueAt'], 'dueAt'),
  ];
  for (const step of rest) await step.execute();
}

/** An offer held its one or two copies itself. A deal that one side completed stays completed. */
async function moveCopies(db: Kysely<unknown>): Promise<void> {
  const columns = sql`"offerId", owner, "adId", "gameId", "platformId", condition, edition`;
  const statements = [
    sql`insert into "offerItems" (${columns}, "deliveryCost", "countedAt")
      select id, 'seller', "adId", "gameId", "platformId", condition, edition, "deliveryCost",
        case when type = 'price' then "completedAt" end
      from offers order by id`,
    sql`insert into "offerItems" (${columns})
      select id, 'buyer', "offeredAdId", "offeredGameId", "offeredPlatformId", "offeredCondition",
        (select edition from ads where ads.id = offers."offeredAdId")
      from offers where "offeredGameId" is not null order by id`,
    // An edit of the edition ended no offer, and must not make a pending one unanswerable now.
    sql`update "offerItems" set edition = (select edition from ads where ads.id = "offerItems"."adId")
      where "offerId" in (select id from offers where status = 'pending')`,
    sql`insert into reservations ("adId", "offerId")
      select item."adId", max("offerId") from "offerItems" as item join offers on offers.id = "offerId"
      where status = 'accepted' and item."adId" is not null group by item."adId"`,
    sql`update offers set "sellerConfirmedAt" = "completedAt", "buyerConfirmedAt" = "completedAt"
      where "completedAt" is not null`,
    // A deal that is under way starts on its steps now. By post, the first is an address.
    sql`update offers set "steppedAt" = ${Date.now()}, "dueAt" = ${Date.now()},
      "isBuyerDue" = case when handover = 'cod' then 1 else 0 end,
      "isSellerDue" = case when handover = 'cod' and type = 'exchange' then 1 else 0 end
      where status = 'accepted' and "completedAt" is null`,
  ];
  for (const statement of statements) await statement.execute(db);
}
