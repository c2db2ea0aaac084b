// The part of migration 013 that says how many want a game.
import { type Kysely, sql } from 'kysely';
import { required, zero } from './columns';
import { createTrigger } from './triggers';

const KEY = '"gameId", "platformId"';
const OLD_KEY = `"gameId" = old."gameId" and "platformId" = coalesce(old."platformId", '')`;
const UPDATE = `update of ${KEY} on wishes`;

const MARK_REPEATS = `update wishes set "isRepeat" = 1 where exists (
  select 1 from wishes other
  where other."userId" = wishes."userId" and other."gameId" = wishes."gameId" and other.id != wishes.id)`;

const COUNT_IN = {
  when: 'true',
  statements: [
    `insert into "wishCounts" (${KEY}, wishes) values (new."gameId", coalesce(new."platformId", ''), 1)
      on conflict (${KEY}) do update set wishes = "wishCounts".wishes + 1`,
    `${MARK_REPEATS} and id = new.id`,
  ],
};
const COUNT_OUT = {
  when: 'true',
  statements: [
    `delete from "wishCounts" where ${OLD_KEY} and wishes = 1`,
    `update "wishCounts" set wishes = wishes - 1 where ${OLD_KEY}`,
  ],
};

export async function addWishCounts(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('wishCounts')
    .addColumn('gameId', 'integer', required)
    .addColumn('platformId', 'text', required)
    .addColumn('wishes', 'integer', required)
    .addPrimaryKeyConstraint('oneCountPerPlatform', ['gameId', 'platformId'])
    .execute();
  await sql`
    insert into "wishCounts" (${sql.raw(KEY)}, wishes)
    select "gameId", coalesce("platformId", ''), count(*) from wishes group by ${sql.raw(KEY)}`.execute(db);

  await db.schema.alterTable('wishes').addColumn('isRepeat', 'integer', zero).execute();
  await sql.raw(MARK_REPEATS).execute(db);
  await db.schema
    .createIndex('repeatedWishes')
    .on('wishes')
    .columns(['gameId', 'isRepeat', 'userId'])
    .where(sql.ref('isRepeat'), '=', 1)
    .execute();

  await createTrigger(db, { name: 'countInNewWish', after: 'insert on wishes', ...COUNT_IN });
  await createTrigger(db, { name: 'countInChangedWish', after: UPDATE, ...COUNT_IN });
  await createTrigger(db, { name: 'countOutChangedWish', after: UPDATE, ...COUNT_OUT });
  await createTrigger(db, { name: 'countOutRemovedWish', after: 'delete on wishes', ...COUNT_OUT });
}
