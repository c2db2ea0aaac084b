import fc from 'fast-check';
import { ACCESS, setScene } from './testing/accessScene';
import { signUp } from './testing/client';
import { marketForEachTest } from './testing/eachTest';

const REFUSAL = {
  code: expect.stringMatching(/^\w+\.\w/),
  params: expect.any(Object),
  message: expect.stringMatching(/^[^{]+ [^{]+$/),
  fields: expect.any(Object),
};

const market = marketForEachTest({ demo: true });

test('no input makes a route fail with a 500 or without a message', async () => {
  const { seller, other, moderator, body, pathOf } = await setScene(market);
  const routes = ACCESS.map(([route]) => route).filter(route => !/signout|DELETE|sold|demo|suspend|hide/.test(route));
  const names = [
    ...Object.keys(body),
    ...'q lat lng maxKm cursor platforms country postcode placeId displayName from offeredGameId priceMin box key maxPrice alertsOn emailAlerts note memberId conversationId releaseYear termsVersion'.split(
      ' ',
    ),
  ];
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('1', '9999999999', '\0', 'exchange', '1_1', 1e308),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...routes),
      fc.dictionary(fc.constantFrom(...names), value, { maxKeys: 2 }),
      fc.option(value, { freq: 2 }),
      fc.nat(3),
      async (route, changes, junk, turn) => {
        const [method, pattern] = route.split(' ');
        const path =
          turn === 0 ? pattern.replace(':id', encodeURIComponent(`x${JSON.stringify(junk)}`)) : pathOf(pattern);
        const caller = pattern.startsWith('/moderation') ? moderator : turn % 2 ? seller : other;
        const answer = await (method === 'GET'
          ? caller.call(
              method,
              `${path}?${new URLSearchParams(Object.entries(changes).map(([name, each]) => [name, typeof each === 'string' ? each : JSON.stringify(each)]))}`,
            )
          : caller.call(method, path, turn === 1 ? junk : { ...body, ...changes }));
        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 400) expect(answer.body).toEqual(REFUSAL);
      },
    ),
    { seed: 8, numRuns: 2_000, endOnFailure: true },
  );
  expect(market.logs).toEqual([]);
});

test.each([
  ['broken JSON', '/ads', 'application/json', '{"a":', 400],
  ['deep JSON', '/ads', 'application/json', '['.repeat(30_000) + ']'.repeat(30_000), 422],
  ['XML', '/ads', 'text/xml', '<ad/>', 415],
  ['a broken address', '/ads/%E0%A4%A/pause', 'text/plain', '', 400],
  ['a form without a boundary', '/photos', 'multipart/form-data', 'x', 422],
  [
    'a cut form',
    '/photos',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc',
    422,
  ],
])('%s is refused with a message', async (_name, path, type, body, status) => {
  const { token } = await signUp(market, 'Ana');
  const response = await fetch(market.url + path, {
    method: 'POST',
    headers: { 'content-type': type, authorization: `Bearer ${token}` },
    body,
  });
  expect([response.status, await response.json()]).toEqual([status, REFUSAL]);
});
