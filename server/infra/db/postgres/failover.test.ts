import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { readFact, writeFact } from '#server/infra/db/facts';
import { isAnswering } from '#server/infra/db/health';
import { signUp } from '#server/testing/client';
import { startDatabaseProxy } from '#server/testing/databaseProxy';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { holdRequest } from '#server/testing/heldRequest';
import { settingsFor } from '#server/testing/rooms';
import { ON_POSTGRES } from '#server/testing/services';
import { openPostgres } from './open';

(ON_POSTGRES ? describe : describe.skip)('PostgreSQL', () => {
  const { prepared, serve } = foldersForEachTest();
  const proxies = [];
  afterEach(() => proxies.splice(0).forEach(proxy => proxy.close()));

  async function proxyFor(folder, options?) {
    const proxy = await startDatabaseProxy((await settingsFor(folder)).DATABASE_URL, options);
    proxies.push(proxy);
    return proxy;
  }
  const statusOf = async (caller, method, path, body?) => (await caller.call(method, path, body)).status;

  test('that goes silent fails writes in time, shows in /health, and is used again once its successor answers', async () => {
    const folder = prepared();
    const proxy = await proxyFor(folder);
    const market = await serve(folder, { env: { DATABASE_URL: proxy.url } });
    const ana = await signUp(market, 'Ana');
    // These have been let in and counted, so what meets the silence is their transaction.
    const body = await ana.adBody();
    await Promise.all([1, 2, 3, 4].map(price => ana.publish({ price })));
    const held = await Promise.all([1, 2, 3, 4].map(() => holdRequest(ana, 'POST', '/ads', body)));
    await sleep(500);

    proxy.fallSilent();
    await Promise.all(held.map(request => request.release()));
    expect(await statusOf(market.visitor, 'GET', '/health')).toBe(503);
    proxy.answerNewConnections();
    expect(await Promise.all(held.map(async request => (await request.answer).status))).toEqual([503, 503, 503, 503]);

    expect(await statusOf(ana, 'POST', '/ads', body)).toBe(201);
    expect(await statusOf(market.visitor, 'GET', '/health')).toBe(200);
    expect((await ana.get('/me/ads')).items).toHaveLength(5);
  });

  test('that answers reads and has left a write unanswered is not healthy until a write succeeds', async () => {
    const proxy = await proxyFor(prepared());
    const db = await openPostgres(proxy.url);
    const write = () => db.transaction().execute(transaction => writeFact(transaction, 'openCases', 0));
    await write();
    proxy.fallSilent();
    proxy.answerNewConnections();
    await expect(write()).rejects.toMatchObject({ status: 503 });
    expect([await readFact(db, 'openCases'), await isAnswering(db)]).toEqual([0, false]);
    await write();
    expect(await isAnswering(db)).toBe(true);
    await db.destroy();
  });

  test('that is read-only for a while is read meanwhile, and written to at once afterwards', async () => {
    const folder = prepared();
    const market = await serve(folder);
    const ana = await signUp(market, 'Ana');
    const [ad, body] = [await ana.publish(), await ana.adBody()];
    const admin = new pg.Client((await settingsFor(folder)).DATABASE_URL);
    await admin.connect();
    const setReadOnly = value =>
      admin.query(`alter database ${admin.database} set default_transaction_read_only = ${value}`);

    // The setting stays with each connection that is made under it, as a standby does.
    await setReadOnly(true);
    await admin.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()`,
    );
    await eventually(async () => (await statusOf(ana, 'GET', `/ads/${ad.id}`)) === 200);
    const publishAtOnce = () => Promise.all([1, 2, 3, 4, 5, 6].map(() => statusOf(ana, 'POST', '/ads', body)));
    expect(new Set(await publishAtOnce())).toEqual(new Set([503]));

    await setReadOnly(false);
    await admin.end();
    // A connection that was opened for a read in between costs one more refusal.
    await statusOf(ana, 'POST', '/ads', body);
    expect(new Set(await publishAtOnce())).toEqual(new Set([201]));
  });

  test.each([
    ['directly', false, true],
    ['behind a pooler', true, false],
  ])('%s, statements are named only where the name is kept', async (_, asPooler, isNamed) => {
    const db = await openPostgres((await proxyFor(prepared(), { asPooler })).url);
    const { rows } = await sql`select name from pg_prepared_statements`.execute(db).finally(() => db.destroy());
    expect(rows.length > 0).toBe(isNamed);
  });
});
