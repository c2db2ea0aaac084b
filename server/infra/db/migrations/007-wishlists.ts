import { type Kysely, sql } from 'kysely';
import { link, required, serial } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const steps = [
    db.schema.alterTable('users').addColumn('emailAlerts', 'integer'),
    db.schema.alterTable('users').addColumn('unsubscribeToken', 'text'),
    index('usersByUnsubscribeToken', 'users', ['unsubscribeToken'])
      .unique()
      .where(sql.ref('unsubscribeToken'), 'is not', null),

    db.schema
      .createTable('wishes')
      .addColumn('id', 'integer', serial)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('gameId', 'integer', link('games'))
      .addColumn('platformId', 'text')
      .addColumn('maxPrice', 'integer')
      .addColumn('maxKm', 'integer')
      .addColumn('alertsOn', 'integer', required)
      .addColumn('createdAt', 'bigint', required),
    index('oneWishPerPlatform', 'wishes', ['userId', 'gameId'])
      .expression(sql`coalesce("platformId", '')`)
      .unique(),
    index('wishesByGame', 'wishes', ['gameId', 'id']),

    db.schema
      .createTable('alerts')
      .addColumn('id', 'integer', serial)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('adId', 'integer', link('ads'))
      .addColumn('wishId', 'integer', required)
      .addColumn('status', 'text', required)
      .addColumn('reason', 'text')
      .addColumn('awaitsDigest', 'integer', required)
      .addColumn('at', 'bigint', required),
    index('oneAlertPerWish', 'alerts', ['adId', 'userId', 'wishId']).unique(),
    index('alertsByMember', 'alerts', ['userId', 'id']),
    index('alertsByStatus', 'alerts', ['userId', 'status', 'at']),
    index('alertsForDigest', 'alerts', ['userId', 'at']).where(sql.ref('awaitsDigest'), '=', 1),

    // Holds all that a wish is compared with, so that counting a game's ads reads no row.
    db.schema.dropIndex('adsByGame'),
    index('adsByGame', 'ads', [
      'gameId',
      'status',
      'id',
      'sellerId',
      'platformId',
      'priceMode',
      'price',
      'minOffer',
      'codEnabled',
      'lat',
      'lng',
    ]),
  ];
  for (const step of steps) await step.execute();
}
