import { sql, type Kysely } from 'kysely';
import { link, required, serial, zero } from './columns';
import { keepToOwner } from './rowSecurity';

export async function up(db: Kysely<unknown>): Promise<void> {
  const alter = (table: string) => db.schema.alterTable(table);
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const steps = [
    db.schema
      .createTable('searches')
      .addColumn('id', 'integer', serial)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('terms', 'text', required)
      .addColumn('reading', 'text')
      .addColumn('seenAt', 'bigint', required)
      .addColumn('createdAt', 'bigint', required),
    index('searchesByMember', 'searches', ['userId', 'id']),
    db.schema
      .createTable('searchKeys')
      .addColumn('searchId', 'integer', column => link('searches')(column).onDelete('cascade'))
      .addColumn('key', 'text', required)
      .addColumn('south', 'double precision', required)
      .addColumn('north', 'double precision', required),
    index('searchesByKey', 'searchKeys', ['key', 'searchId', 'south', 'north']),
    index('keysBySearch', 'searchKeys', ['searchId']),

    db.schema
      .createTable('watches')
      .addColumn('id', 'integer', serial)
      .addColumn('userId', 'integer', link('users'))
      .addColumn('adId', 'integer', link('ads'))
      .addColumn('price', 'integer')
      .addColumn('createdAt', 'bigint', required),
    index('oneWatchPerAd', 'watches', ['userId', 'adId']).unique(),
    index('watchesByAd', 'watches', ['adId', 'id']),

    ...['nearLat', 'nearLng'].map(name => alter('wishes').addColumn(name, 'double precision')),
    alter('wishes').addColumn('nearName', 'text'),

    db.schema.dropIndex('oneAlertPerWish'),
    alter('alerts').renameColumn('wishId', 'itemId'),
    alter('alerts').addColumn('about', 'text', column => column.notNull().defaultTo('wish')),
    alter('alerts').addColumn('gameId', 'integer', zero),
    index('alertsByAd', 'alerts', ['adId', 'userId']),
  ];
  for (const step of steps) await step.execute();
  for (const table of ['searches', 'searchKeys', 'watches']) await keepToOwner(db, table);
  await sql`update alerts set "gameId" = coalesce(
    (select "gameId" from wishes where wishes.id = alerts."itemId"),
    (select "gameId" from ads where ads.id = alerts."adId"))`.execute(db);
}
