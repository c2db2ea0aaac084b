import { sql } from 'kysely';
import { inTransaction } from '#server/infra/db/transaction';
import { startInMemory } from '#server/testing/inMemory';
import { ON_POSTGRES } from '#server/testing/services';
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR } from '#src/utils/rules/core/time';

let market;
afterEach(() => market.close());

const ask = (index, forwarded?) =>
  market.visitor.call(
    'POST',
    '/auth/code',
    { email: `p${index}@example.com` },
    forwarded && { 'x-forwarded-for': forwarded },
  );

test('with TRUST_PROXY=false, sign-in is limited by network address, which a header cannot change', async () => {
  market = await startInMemory({ env: { TRUST_PROXY: 'false' } });
  for (let index = 0; index < 200; index++) expect((await ask(index, `192.0.2.${index}`)).status).toBe(200);
  const { status, headers, body } = await ask(200, '192.0.2.200');
  expect([status, headers.has('retry-after'), body.message]).toEqual([
    429,
    true,
    expect.stringContaining('Try again in'),
  ]);
});

test.each([undefined, 'true', '1', '127.0.0.1, ::1'])(
  'with TRUST_PROXY=%s, each client of the proxy has its own allowance',
  async TRUST_PROXY => {
    market = await startInMemory({ env: { TRUST_PROXY } });
    const remaining = [];
    // The proxy appends the real address to whatever the client claimed.
    for (const forwarded of ['192.0.2.1', '192.0.2.2', '192.0.2.99, 192.0.2.1'])
      remaining.push((await ask(0, forwarded)).headers.get('x-ratelimit-remaining'));
    expect(remaining).toEqual(['199', '199', '198']);
  },
);

test.each([
  ['names its clients', '192.0.2.1', '192.0.2.2', 429],
  ['names nobody', undefined, undefined, 200],
])(
  'by default, behind a local proxy that %s, a stranger’s requests block nobody else',
  async (_name, stranger, me, last) => {
    market = await startInMemory();
    for (let index = 0; index < 200; index++) await ask(index, stranger);
    expect([(await ask(200, stranger)).status, (await ask(201, me)).status]).toEqual([last, 200]);
  },
);

const stored = () => market.context.db.selectFrom('recentActivity').selectAll().execute();

test('a flood that is already refused is not counted in the database, and the next hour starts afresh', async () => {
  market = await startInMemory();
  const refused = () => market.visitor.call('POST', '/reports', {}, { 'x-forwarded-for': '192.0.2.1' });
  for (let index = 0; index < LIMITS.reportsPerHour; index++) expect((await refused()).status).toBe(422);
  market.wait(HOUR - 1);
  for (let index = 0; index < 5; index++) expect((await refused()).status).toBe(429);
  expect(await stored()).toMatchObject([{ hits: LIMITS.reportsPerHour }]);
  market.wait(1);
  expect([(await refused()).status, await stored()]).toMatchObject([422, [{ hits: 1 }]]);
});

test('a network address is stored as a hash that differs between marketplaces, and is cleared', async () => {
  const keys = [];
  for (const isLast of [false, true]) {
    market = await startInMemory();
    await ask(0, '192.0.2.1');
    keys.push(...(await stored()).map(row => row.key));
    if (!isLast) await market.close();
  }
  expect(new Set(keys).size).toBe(2);
  await market.runJobs('chores');
  expect(await stored()).toHaveLength(1);
  market.wait(HOUR);
  await market.runJobs('chores');
  expect(await stored()).toEqual([]);
});

(ON_POSTGRES ? test : test.skip)('on PostgreSQL, a count does not wait for the write lock', async () => {
  market = await startInMemory();
  const answer = await inTransaction(market.context, () =>
    market.visitor.call('POST', '/reports', {}, { 'x-forwarded-for': '192.0.2.1' }),
  );
  expect([answer.status, await stored()]).toMatchObject([422, [{ hits: 1 }]]);
});

(ON_POSTGRES ? test.skip : test)('on SQLite, the writes after a count wait for the disk again', async () => {
  market = await startInMemory();
  await ask(0, '192.0.2.1');
  expect((await sql`pragma synchronous`.execute(market.context.db)).rows).toEqual([{ synchronous: 2 }]);
});
