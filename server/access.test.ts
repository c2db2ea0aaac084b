import fc from 'fast-check';
import { Caller, photoForm, signUp } from './testing/client';
import { marketForEachTest } from './testing/eachTest';
import { jpeg } from './testing/fixtures';

const market = marketForEachTest({ demo: true });

// The owner owns whatever the route names: the ad, or the side of the offer that may take the action.
const TABLE = [
  // route, visitor, another member, owner
  ['GET /health', 200, 200, 200],
  ['GET /meta', 200, 200, 200],
  ['GET /openapi.json', 200, 200, 200],
  ['GET /places', 200, 200, 200],
  ['GET /games/search', 200, 200, 200],
  ['GET /games/:id', 200, 200, 200],
  ['GET /ads/search', 200, 200, 200],
  ['GET /ads/:id', 200, 200, 200],
  ['GET /members/:id', 200, 200, 200],
  ['GET /members/:id/ads', 200, 200, 200],
  ['GET /members/:id/ratings', 200, 200, 200],
  ['GET /photos/:id', 200, 200, 200],
  ['GET /photos/:id/thumbnail', 200, 200, 200],
  ['GET /demo/art/:id/:picture', 200, 200, 200],
  ['GET /demo/banner', 200, 200, 200],
  ['POST /auth/code', 200, 200, 200],
  ['POST /auth/verify', 422, 422, 422],
  ['GET /auth/code/:id', 404, 404, 404],
  ['POST /auth/link', 422, 422, 422],
  ['POST /auth/signout', 401, 204, 204],
  ['GET /me', 401, 200, 200],
  ['PATCH /me', 401, 200, 200],
  ['DELETE /me', 401, 204, 204],
  ['GET /me/ads', 401, 200, 200],
  ['GET /me/ads/count', 401, 422, 422],
  ['GET /me/ads/published', 401, 422, 422],
  ['POST /me/ads/move', 401, 204, 204],
  ['POST /me/ads/renew', 401, 204, 204],
  ['GET /me/offers', 401, 200, 200],
  ['GET /me/inbox', 401, 200, 200],
  ['GET /me/conversations', 401, 200, 200],
  ['PUT /ads/:id/conversation', 401, 200, 403],
  ['POST /ads/:id/messages', 401, 201, 403],
  ['PUT /offers/:id/conversation', 401, 404, 200],
  ['GET /conversations/:id', 401, 404, 200],
  ['GET /conversations/:id/messages', 401, 404, 200],
  ['POST /conversations/:id/messages', 401, 404, 201],
  ['GET /me/wishlist', 401, 200, 200],
  ['POST /me/wishlist', 401, 201, 201],
  ['GET /me/wishlist/:id', 401, 404, 200],
  ['PATCH /me/wishlist/:id', 401, 404, 200],
  ['DELETE /me/wishlist/:id', 401, 404, 204],
  ['GET /me/wishlist/:id/ads', 401, 404, 200],
  ['GET /me/alerts', 401, 200, 200],
  ['GET /unsubscribe/:token', 404, 404, 404],
  ['POST /unsubscribe/:token', 404, 404, 404],
  ['POST /games', 401, 201, 200],
  ['POST /games/requests', 401, 201, 201],
  ['POST /photos', 401, 201, 201],
  ['POST /ads', 401, 201, 201],
  ['PUT /ads/:id', 401, 403, 200],
  ['DELETE /ads/:id', 401, 403, 204],
  ['POST /ads/:id/pause', 401, 403, 200],
  ['POST /ads/:id/resume', 401, 403, 200],
  ['POST /ads/:id/sold', 401, 403, 200],
  ['POST /ads/:id/offers', 401, 201, 403],
  ['POST /offers/:id/rating', 401, 422, 422],
  ['POST /offers/:id/accept', 401, 404, 200],
  ['POST /offers/:id/counter', 401, 404, 201],
  ['POST /offers/:id/decline', 401, 404, 200],
  ['POST /offers/:id/withdraw', 401, 404, 200],
] as const;

async function setScene() {
  const [seller, buyer, other] = [
    await signUp(market, 'Seller'),
    await signUp(market, 'Buyer'),
    await signUp(market, 'Other'),
  ];
  const [photo, ad] = [await seller.upload(await jpeg()), await seller.publish({ priceMode: 'offers' })];
  const offer = await buyer.offer(ad, { message: 'Private words' });
  await buyer.ok('POST', `/ads/${ad.id}/messages`, { text: 'Private words in a message' });
  await seller.ok('POST', '/me/wishlist', { gameId: '2' });
  const body = {
    ...ad,
    email: 'new@example.com',
    code: '000000',
    fromPlaceId: '1',
    title: 'A game',
    text: 'Some words',
    type: 'price',
    amount: 24,
    handover: 'in_person',
  };
  const pathOf = pattern =>
    pattern
      .replace(':picture', '1')
      .replace(':id', { photos: photo.id, ads: ad.id, offers: offer.id }[pattern.split('/')[1]] ?? '1');
  return { seller, buyer, other, ad, offer, body, pathOf };
}

test('the table has every route', () => {
  const routes = market.routes.map(({ method, url }) => `${method} ${url}`).filter(route => !route.startsWith('HEAD'));
  expect(routes.sort()).toEqual(TABLE.map(([route]) => route).sort());
});

test.each(TABLE)('%s: visitor %d, another member %d, owner %d', async (route, ...expected) => {
  const { seller, buyer, other, ad, body, pathOf } = await setScene();
  const [method, pattern] = route.split(' ');
  if (pattern.endsWith('resume')) await seller.ok('POST', `/ads/${ad.id}/pause`);
  const payload = method === 'GET' ? undefined : pattern === '/photos' ? photoForm(await jpeg()) : body;

  const answers = [];
  for (const caller of [
    new Caller(market.url, 'forged'),
    market.visitor,
    other,
    pattern.endsWith('withdraw') ? buyer : seller,
  ]) {
    answers.push(await caller.call(method, pathOf(pattern), payload));
  }
  expect(answers.map(({ status }) => status)).toEqual([expected[0], ...expected]);
  expect(JSON.stringify(answers.slice(0, 3).map(answer => answer.body))).not.toMatch(/(seller|buyer)@|Private words/);
});

test('an idempotency key names its ad to the seller alone', async () => {
  const { seller, other, body } = await setScene();
  const { body: ad } = await seller.call('POST', '/ads', body, { 'idempotency-key': 'k' });
  expect(await seller.get('/me/ads/published?key=k')).toEqual({ adId: ad.id });
  expect(await other.get('/me/ads/published?key=k')).toEqual({ adId: null });
});

test('neither party can take the other’s action', async () => {
  const { seller, buyer, offer } = await setScene();
  for (const [member, action] of [
    [buyer, 'accept'],
    [buyer, 'decline'],
    [seller, 'withdraw'],
  ]) {
    expect((await member.call('POST', `/offers/${offer.id}/${action}`)).status).toBe(403);
  }
});

test('no input makes a route fail with a 500 or without a message', async () => {
  const { seller, other, body, pathOf } = await setScene();
  const routes = TABLE.map(([route]) => route).filter(route => !/signout|DELETE|sold|demo/.test(route));
  const names = [
    ...Object.keys(body),
    ...'q lat lng maxKm cursor platforms country postcode placeId displayName from offeredGameId priceMin box key maxPrice alertsOn emailAlerts'.split(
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
        const caller = turn % 2 ? seller : other;
        const answer = await (method === 'GET'
          ? caller.call(
              method,
              `${path}?${new URLSearchParams(Object.entries(changes).map(([name, each]) => [name, typeof each === 'string' ? each : JSON.stringify(each)]))}`,
            )
          : caller.call(method, path, turn === 1 ? junk : { ...body, ...changes }));
        expect(answer.status).toBeLessThan(500);
        if (answer.status >= 400)
          expect(answer.body).toEqual({ message: expect.stringMatching(/\w/), fields: expect.any(Object) });
      },
    ),
    { seed: 8, numRuns: 1_500, endOnFailure: true },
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
  expect([response.status, await response.json()]).toEqual([
    status,
    { message: expect.any(String), fields: expect.any(Object) },
  ]);
});

test('offers are limited for each member, not for their household', async () => {
  const { buyer, other, ad } = await setScene();
  for (let sent = 1; sent < 300; sent++) expect((await buyer.tryOffer(ad)).status).toBe(409);
  expect([(await buyer.tryOffer(ad)).status, (await other.tryOffer(ad)).status]).toEqual([429, 201]);
});

test('the OpenAPI document has every route, with who may call it and what it takes and gives', async () => {
  const { paths } = await market.visitor.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      security.length === 1,
    ]),
  );
  const expected = TABLE.filter(([route]) => route !== 'GET /openapi.json').map(([route, visitor]) => [
    route,
    visitor === 401,
  ]);
  expect(described.sort()).toEqual(expected.sort());
  expect(paths['/ads/search'].get.parameters.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['q', 'maxKm', 'cursor']),
  );
  expect(JSON.stringify(paths['/ads/search'].get.responses[200])).toContain('distanceKm');
  expect(JSON.stringify(paths['/ads'].post.requestBody)).toMatch(/gameId.*deliveryCost/);
  expect(paths['/photos'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['photo']);
});

test('/health asks the database', async () => {
  await market.context.db.schema.dropTable('facts').execute();
  expect((await market.visitor.call('GET', '/health')).status).toBe(503);
});
