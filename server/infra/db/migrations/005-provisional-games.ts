import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const games = db.schema.alterTable('games');
  const index = (name: string, on: string, columns: string[]) => db.schema.createIndex(name).on(on).columns(columns);
  const whereSet = (name: string, on: string, column: string) =>
    index(name, on, [column]).where(sql.ref(column), 'is not', null);

  const steps = [
    games.addColumn('isProvisional', 'integer', column => column.notNull().defaultTo(0)),
    games.addColumn('mergedInto', 'integer', column => column.references('games.id')),
    db.schema.alterTable('ads').addColumn('exchangePlatformId', 'text'),

    db.schema
      .createTable('gameNames')
      .addColumn('nameKey', 'text', column => column.notNull())
      .addColumn('gameId', 'integer', column => column.notNull().references('games.id'))
      .addPrimaryKeyConstraint('gameNamesKey', ['nameKey', 'gameId']),

    // The key gains the platform, and SQLite cannot alter a key.
    db.schema.alterTable('gameRequests').renameTo('formerRequests'),
    db.schema
      .createTable('gameRequests')
      .addColumn('id', 'integer', column => column.primaryKey().autoIncrement())
      .addColumn('userId', 'integer', column => column.notNull().references('users.id'))
      .addColumn('titleKey', 'text', column => column.notNull())
      .addColumn('title', 'text', column => column.notNull())
      .addColumn('platformId', 'text')
      .addColumn('gameId', 'integer', column => column.references('games.id'))
      .addColumn('wasMissing', 'integer', column => column.notNull().defaultTo(0))
      .addColumn('createdAt', 'bigint', column => column.notNull()),
    {
      execute: () =>
        sql`
          insert into "gameRequests" ("userId", "titleKey", title, "platformId", "createdAt")
          select "userId", "titleKey", title, "platformId", "createdAt" from "formerRequests" order by "createdAt"
        `.execute(db),
    },
    db.schema.dropTable('formerRequests'),
    index('oneRequestPerPlatform', 'gameRequests', ['userId', 'titleKey'])
      .expression(sql`coalesce("platformId", '')`)
      .unique(),

    index('adsByGame', 'ads', ['gameId']),
    whereSet('adsByWantedGame', 'ads', 'exchangeGameId'),
    index('offersByGame', 'offers', ['gameId']),
    whereSet('offersByOfferedGame', 'offers', 'offeredGameId'),
    whereSet('requestsByGame', 'gameRequests', 'gameId'),
    whereSet('gamesByTarget', 'games', 'mergedInto'),
    index('provisionalGames', 'games', ['id']).where(sql.ref('isProvisional'), '=', 1),
  ];
  for (const step of steps) await step.execute();
}
