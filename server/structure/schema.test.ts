import fs from 'node:fs';
import SQLite from 'better-sqlite3';
import { Kysely, Migrator, sql } from 'kysely';
import { MIGRATIONS } from '#server/infra/db/migrate';
import { dialectFor } from '#server/infra/db/sqlite/dialect';
import { signUp } from '#server/testing/client';
import { connectTo } from '#server/testing/dataFolder';
import { marketForEachTest } from '#server/testing/eachTest';
import { scratchFolder } from '#server/testing/fixtures';
import { testOfEmbedded } from '#server/testing/folders';
import { columnsLinkingTo } from '#server/testing/linkedColumns';
import { restoreRelease } from '#server/testing/releases/folder';
import { ON_POSTGRES } from '#server/testing/services';
// Rules that are checked against the database's own schema, so that a new table or column cannot escape them.
const market = marketForEachTest();

test('every column that refers to a game is named so that `GameColumn` finds it', async () => {
  const columns = await columnsLinkingTo(market.context.db, 'games');
  expect(columns).toContain('ads.exchangeGameId');
  expect(columns.filter(name => !/\.(gameId|\w+GameId)$/.test(name))).toEqual(['games.mergedInto']);
});

(ON_POSTGRES ? test : test.skip)(
  'no role but the owner can read a row, even one that is granted every table',
  async () => {
    const { db } = market.context;
    await signUp(market, 'Ana');
    const open = sql`select tablename from pg_tables where schemaname = current_schema() and not rowsecurity`;
    expect((await open.execute(db)).rows).toEqual([]);
    const seen = await db.transaction().execute(async transaction => {
      await sql`set local role pg_read_all_data`.execute(transaction);
      return transaction.selectFrom('users').select('email').execute();
    });
    expect(seen).toEqual([]);
  },
);

testOfEmbedded('the released migrations still build the schema that 0.2.0 had', async () => {
  const schemaOf = sqlite =>
    sqlite
      .prepare('select name, sql from sqlite_schema where sql is not null order by name')
      .all()
      // sqlite3's dump adds these words.
      .map(({ name, sql }) => [name, sql.replace('IF NOT EXISTS ', '')])
      .filter(([name]) => name !== 'unmovedPhotos');
  const folder = scratchFolder();
  restoreRelease(folder, '0.2.0');
  const [released, built] = [connectTo(folder), new SQLite(':memory:')];
  const db = new Kysely({ dialect: dialectFor(built) });
  await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('013-swaps-and-prices');
  expect(schemaOf(built)).toEqual(schemaOf(released));
  for (const sqlite of [released, built]) sqlite.close();
  fs.rmSync(folder, { recursive: true });
});
