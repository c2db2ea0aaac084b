import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const serial: Column = column => column.primaryKey().autoIncrement();
const key: Column = column => column.primaryKey().notNull();
const required: Column = column => column.notNull();
const optionalLink =
  (table: string): Column =>
  column =>
    column.references(`${table}.id`);
const link =
  (table: string): Column =>
  column =>
    required(optionalLink(table)(column));

export async function up(db: Kysely<unknown>): Promise<void> {
  const table = (name: string) => db.schema.createTable(name);
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const status = sql.ref<string>('status');

  const steps = [
    table('facts').addColumn('name', 'text', key).addColumn('value', 'text', required),

    table('places')
      .addColumn('id', 'integer', serial)
      .addColumn('country', 'text', required)
      .addColumn('postcode', 'text')
      .addColumn('town', 'text', required)
      .addColumn('region', 'text', required)
      .addColumn('searchKey', 'text', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required),
    index('placesByKey', 'places', ['searchKey', 'country']),

    table('games')
      .addColumn('id', 'integer', serial)
      .addColumn('titleKey', 'text', required)
      .addColumn('keyYear', 'integer', required)
      .addColumn('igdbId', 'integer', column => column.unique())
      .addColumn('revision', 'bigint', required)
      .addColumn('title', 'text', required)
      .addColumn('releaseYear', 'integer')
      .addColumn('platforms', 'text', required)
      .addColumn('coverUrl', 'text')
      .addColumn('screenshotUrls', 'text', required)
      .addColumn('videoUrls', 'text', required)
      .addColumn('description', 'text', required),
    index('gamesByTitle', 'games', ['titleKey', 'keyYear']).unique(),
    index('gamesByRevision', 'games', ['revision']).unique(),

    table('users')
      .addColumn('id', 'integer', serial)
      .addColumn('email', 'text', column => column.unique())
      .addColumn('contactEmail', 'text')
      .addColumn('displayName', 'text')
      .addColumn('placeId', 'integer', optionalLink('places'))
      .addColumn('isSample', 'integer', required)
      .addColumn('createdAt', 'bigint', required),

    table('gameRequests')
      .addColumn('userId', 'integer', link('users'))
      .addColumn('titleKey', 'text', required)
      .addColumn('title', 'text', required)
      .addColumn('platformId', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('gameRequestsKey', ['userId', 'titleKey']),

    table('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('expiresAt', 'bigint', required),
    index('sessionsByUser', 'sessions', ['userId']),

    table('signInCodes')
      .addColumn('email', 'text', key)
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    table('signInEvents')
      .addColumn('emailHash', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('at', 'bigint', required),
    index('signInEventsByEmail', 'signInEvents', ['emailHash', 'kind', 'at']),

    table('ads')
      .addColumn('id', 'integer', serial)
      .addColumn('sellerId', 'integer', link('users'))
      .addColumn('idempotencyKey', 'text')
      .addColumn('status', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('gameId', 'integer', link('games'))
      .addColumn('platformId', 'text', required)
      .addColumn('edition', 'text')
      .addColumn('condition', 'text', required)
      .addColumn('priceMode', 'text', required)
      .addColumn('price', 'integer')
      .addColumn('minOffer', 'integer')
      .addColumn('exchangeMode', 'text', required)
      .addColumn('exchangeGameId', 'integer', optionalLink('games'))
      .addColumn('topUpAmount', 'integer')
      .addColumn('topUpPayer', 'text')
      .addColumn('inPerson', 'integer', required)
      .addColumn('codEnabled', 'integer', required)
      .addColumn('deliveryCost', 'integer')
      .addColumn('placeId', 'integer', optionalLink('places'))
      .addColumn('town', 'text', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('photoIds', 'text', required)
      .addColumn('description', 'text', required),
    index('adsByRevision', 'ads', ['revision']).unique(),
    index('adsBySeller', 'ads', ['sellerId', 'status', 'id']),
    index('adsByIdempotencyKey', 'ads', ['sellerId', 'idempotencyKey'])
      .unique()
      .where('idempotencyKey', 'is not', null),

    table('photos')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'integer', link('users'))
      .addColumn('adId', 'integer', optionalLink('ads'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('thumbnail', 'blob', required)
      .addColumn('image', 'blob', required),
    index('photosByAd', 'photos', ['adId', 'createdAt']),
    index('photosByOwner', 'photos', ['ownerId', 'adId']),

    table('offers')
      .addColumn('id', 'integer', serial)
      .addColumn('adId', 'integer', link('ads'))
      .addColumn('sellerId', 'integer', link('users'))
      .addColumn('buyerId', 'integer', link('users'))
      .addColumn('status', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('gameId', 'integer', link('games'))
      .addColumn('platformId', 'text', required)
      .addColumn('condition', 'text', required)
      .addColumn('edition', 'text')
      .addColumn('type', 'text', required)
      .addColumn('amount', 'integer')
      .addColumn('offeredGameId', 'integer', optionalLink('games'))
      .addColumn('offeredPlatformId', 'text')
      .addColumn('offeredCondition', 'text')
      .addColumn('topUpAmount', 'integer')
      .addColumn('topUpPayer', 'text')
      .addColumn('handover', 'text', required)
      .addColumn('deliveryCost', 'integer')
      .addColumn('message', 'text', required),
    index('offersBySeller', 'offers', ['sellerId', 'id']),
    index('offersByBuyer', 'offers', ['buyerId', 'id']),
    index('offersByAdAndBuyer', 'offers', ['adId', 'buyerId']),
    index('pendingOffersBySeller', 'offers', ['sellerId', 'createdAt']).where(status, '=', 'pending'),
    index('onePendingOfferPerBuyer', 'offers', ['adId', 'buyerId']).unique().where(status, '=', 'pending'),
    index('oneAcceptedOfferPerAd', 'offers', ['adId']).unique().where(status, '=', 'accepted'),

    table('outbox')
      .addColumn('id', 'integer', serial)
      .addColumn('kind', 'text', required)
      .addColumn('recipient', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('attempts', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('nextAttemptAt', 'bigint', required)
      .addColumn('giveUpAt', 'bigint', required),
    index('outboxByTurn', 'outbox', ['kind', 'nextAttemptAt', 'id']),
  ];
  for (const step of steps) await step.execute();
}
