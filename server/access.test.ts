import { HOUR } from '#src/utils/rules/core/time';
import { ACCESS, setScene } from './testing/accessScene';
import { Caller, photoForm } from './testing/client';
import { marketForEachTest } from './testing/eachTest';
import { jpeg } from './testing/fixtures';

const market = marketForEachTest({ demo: true });

test('the table has every route', () => {
  const routes = market.routes.map(({ method, url }) => `${method} ${url}`).filter(route => !route.startsWith('HEAD'));
  expect(routes.sort()).toEqual(ACCESS.map(([route]) => route).sort());
});

test.each(ACCESS)(
  '%s: visitor %d, member %d, blocked %d, suspended %d, moderator %d, owner %d',
  async (route, ...expected) => {
    const { seller, buyer, other, blocked, suspended, moderator, ad, body, pathOf } = await setScene(market);
    const [method, pattern] = route.split(' ');
    if (pattern.endsWith('resume')) await seller.ok('POST', `/ads/${ad.id}/pause`);
    const payload = method === 'GET' ? undefined : pattern === '/photos' ? photoForm(await jpeg()) : body;

    const owner = pattern.endsWith('withdraw') ? buyer : seller;
    const answers = [];
    for (const caller of [
      new Caller(market.url, 'forged'),
      market.visitor,
      other,
      blocked,
      suspended,
      moderator,
      owner,
    ]) {
      answers.push(await caller.call(method, pathOf(pattern), payload));
      // Or they would share one address's wrong codes.
      market.wait(HOUR);
    }
    expect(answers.map(({ status }) => status)).toEqual([expected[0], ...expected]);
    expect(JSON.stringify(answers.slice(0, -1).map(answer => answer.body))).not.toMatch(
      /(seller|buyer)@|Private words/,
    );
  },
);

test('an idempotency key names its ad to the seller alone', async () => {
  const { seller, other, body } = await setScene(market);
  const { body: ad } = await seller.call('POST', '/ads', body, { 'idempotency-key': 'k' });
  expect(await seller.get('/me/ads/published?key=k')).toEqual({ adId: ad.id });
  expect(await other.get('/me/ads/published?key=k')).toEqual({ adId: null });
});

test('neither party can take the other’s action', async () => {
  const { seller, buyer, offer } = await setScene(market);
  for (const [member, action] of [
    [buyer, 'accept'],
    [buyer, 'decline'],
    [seller, 'withdraw'],
  ]) {
    expect((await member.call('POST', `/offers/${offer.id}/${action}`)).status).toBe(403);
  }
});

test('offers are limited for each member, not for their household', async () => {
  const { buyer, other, ad } = await setScene(market);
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
  const expected = ACCESS.filter(([route]) => route !== 'GET /openapi.json').map(([route, visitor]) => [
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
