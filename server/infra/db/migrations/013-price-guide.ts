// The part of migration 013 that the price guide reads.
import { type Kysely, sql } from 'kysely';
import { isPostgres } from '#server/infra/db/isPostgres';
import { required } from './columns';
import { createTrigger } from './triggers';

const KEY = '"gameId", "platformId", price';
const OLD_PRICE = '"gameId" = old."gameId" and "platformId" = old."platformId" and price = old.price';
const UPDATE = `update of status, ${KEY} on ads`;

const COUNT_IN = {
  when: `new.status = 'active' and new.price is not null`,
  statements: [
    `insert into "askingPrices" (${KEY}, copies) values (new."gameId", new."platformId", new.price, 1)
      on conflict (${KEY}) do update set copies = "askingPrices".copies + 1`,
  ],
};
const COUNT_OUT = {
  when: `old.status = 'active' and old.price is not null`,
  statements: [
    `delete from "askingPrices" where ${OLD_PRICE} and copies = 1`,
    `update "askingPrices" set copies = copies - 1 where ${OLD_PRICE}`,
  ],
};

export async function addPriceGuide(db: Kysely<unknown>): Promise<void> {
  const table = db.schema
    .createTable('askingPrices')
    .addColumn('gameId', 'integer', required)
    .addColumn('platformId', 'text', required)
    .addColumn('price', 'integer', required)
    .addColumn('copies', 'integer', required)
    .addPrimaryKeyConstraint('oneRowPerPrice', ['gameId', 'platformId', 'price']);
  await (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)).execute();
  await sql`
    insert into "askingPrices" (${sql.raw(KEY)}, copies)
    select ${sql.raw(KEY)}, count(*) from ads where status = 'active' and price is not null
    group by ${sql.raw(KEY)}`.execute(db);

  // Triggers, so that no way of writing an ad can forget the counts, and publishing needs no further round trip.
  await createTrigger(db, { name: 'countInNewAd', after: 'insert on ads', ...COUNT_IN });
  await createTrigger(db, { name: 'countInChangedAd', after: UPDATE, ...COUNT_IN });
  await createTrigger(db, { name: 'countOutChangedAd', after: UPDATE, ...COUNT_OUT });
  await createTrigger(db, { name: 'countOutRemovedAd', after: 'delete on ads', ...COUNT_OUT });

  await db.schema
    .createIndex('salesByGame')
    .on('offers')
    .columns(['gameId', 'platformId', 'completedAt', 'id'])
    .where(sql.ref('completedAt'), 'is not', null)
    .where(sql.ref('type'), '=', 'price')
    .execute();
}
