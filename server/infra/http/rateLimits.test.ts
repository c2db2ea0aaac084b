import { startInMemory } from '../../testing/inMemory';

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
