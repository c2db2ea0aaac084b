import { type Kysely, sql } from 'kysely';
import { required } from './columns';
import { createTrigger } from './triggers';

const KEY = '"titleKey", "platformId"';
const sameLine = (row: string): string =>
  `"titleKey" = ${row}."titleKey" and coalesce("platformId", '') = coalesce(${row}."platformId", '')`;
const ownCount = `"titleKey" = old."titleKey" and "platformId" = coalesce(old."platformId", '')`;
const UPDATE = `update of ${KEY} on "gameRequests"`;
const IS_MOVED = `old."titleKey" != new."titleKey" or coalesce(old."platformId", '') != coalesce(new."platformId", '')`;

const COUNT_IN = [
  `insert into "requestCounts" (${KEY}, members, "firstId") values (new."titleKey", coalesce(new."platformId", ''), 1, new.id)
    on conflict (${KEY}) do update set members = "requestCounts".members + 1,
      "firstId" = (select min(id) from "gameRequests" where ${sameLine('new')})`,
];
const COUNT_OUT = [
  `delete from "requestCounts" where ${ownCount} and members = 1`,
  // On PostgreSQL a statement has deleted all its rows before the first of these runs, so none may be left.
  `update "requestCounts" set members = members - 1,
    "firstId" = coalesce((select min(id) from "gameRequests" where ${sameLine('old')}), 0) where ${ownCount}`,
];

/** The requests of a provisional game that was joined to another provisional one are for that one's title. */
const OF_GAME = `(select "titleKey" from games where games.id = "gameRequests"."gameId" and "isProvisional" = 1 and "titleKey" != '')`;

/** A page of the moderators' list of titles then reads no other title's requests. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql
    .raw(
      `delete from "gameRequests" where "titleKey" != ${OF_GAME} and exists (
    select 1 from "gameRequests" twin where twin."userId" = "gameRequests"."userId" and twin.id != "gameRequests".id
      and coalesce(twin."platformId", '') = coalesce("gameRequests"."platformId", '')
      and (twin."titleKey" = ${OF_GAME} or twin."gameId" = "gameRequests"."gameId" and twin.id < "gameRequests".id))`,
    )
    .execute(db);
  await sql.raw(`update "gameRequests" set "titleKey" = ${OF_GAME} where "titleKey" != ${OF_GAME}`).execute(db);

  await db.schema
    .createTable('requestCounts')
    .addColumn('titleKey', 'text', required)
    .addColumn('platformId', 'text', required)
    .addColumn('members', 'integer', required)
    .addColumn('firstId', 'integer', required)
    .addPrimaryKeyConstraint('oneCountPerTitle', ['titleKey', 'platformId'])
    .execute();
  await db.schema.createIndex('mostRequested').on('requestCounts').columns(['members desc', 'firstId']).execute();
  await db.schema.dropIndex('requestsByTitle').execute();
  await sql`create index "requestsByLine" on "gameRequests" ("titleKey", coalesce("platformId", ''), id)`.execute(db);
  await sql
    .raw(
      `insert into "requestCounts" (${KEY}, members, "firstId")
    select "titleKey", coalesce("platformId", ''), count(*), min(id) from "gameRequests" group by ${KEY}`,
    )
    .execute(db);

  for (const trigger of [
    { name: 'countInNewRequest', after: 'insert on "gameRequests"', when: 'true', statements: COUNT_IN },
    { name: 'countInMovedRequest', after: UPDATE, when: IS_MOVED, statements: COUNT_IN },
    { name: 'countOutMovedRequest', after: UPDATE, when: IS_MOVED, statements: COUNT_OUT },
    { name: 'countOutClosedRequest', after: 'delete on "gameRequests"', when: 'true', statements: COUNT_OUT },
  ])
    await createTrigger(db, trigger);
}
