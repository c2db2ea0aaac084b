import { SINGLE_ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { hideAsOperator } from '#server/testing/takedowns';
import { MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana;
beforeEach(async () => {
  ana = await signUp(market, 'Ana');
});

test.each([
  [{ price: null }, 'price'],
  [{ price: 0.49 }, 'price'],
  [{ price: 5000.01 }, 'price'],
  [{ price: '1.250' }, 'price'],
  [{ priceMode: 'offers', minOffer: 26 }, 'minOffer'],
  [{ priceMode: 'offers', minOffer: -1 }, 'minOffer'],
  [{ inPerson: false }, 'inPerson'],
  [{ codEnabled: true }, 'deliveryCost'],
  [{ codEnabled: true, deliveryCost: 50.01 }, 'deliveryCost'],
  [{ exchangeMode: 'specific' }, 'exchangeGameId'],
  [{ exchangeMode: 'specific', exchangeGameId: '99999' }, 'exchangeGameId'],
  [{ exchangeMode: 'any', topUpAmount: 10 }, 'topUpPayer'],
  [{ platformId: 'ps5' }, 'platformId'],
  [{ gameId: '99999' }, 'gameId'],
  [{ condition: 'mint' }, 'condition'],
  [{ edition: 'x'.repeat(61) }, 'edition'],
  [{ description: 'x'.repeat(2001) }, 'description'],
  [{ photos: [...'abcdefghi'] }, 'photos'],
  [{ photos: ['unknown'] }, 'photos'],
  [{ town: 'Atlantis' }, 'town'],
])('%j is refused beside %s, and nothing is stored', async (changes, field) => {
  const { status, body } = await ana.call('POST', '/ads', await ana.adBody(changes));
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect((await ana.get('/me/ads')).items).toEqual([]);
});

test.each([
  [
    { price: 0.5, minOffer: 9 },
    { price: 0.5, minOffer: null },
  ],
  [
    { priceMode: 'offers', price: null, minOffer: 0 },
    { price: null, minOffer: 0 },
  ],
  [
    { exchangeMode: 'any', topUpAmount: 0, topUpPayer: 'buyer' },
    { topUpAmount: null, topUpPayer: null },
  ],
  [
    { exchangeMode: 'off', exchangeGameId: '2', topUpAmount: 5 },
    { exchangeGameId: null, topUpAmount: null },
  ],
  [{ inPerson: false, codEnabled: true, deliveryCost: 0 }, { deliveryCost: 0 }],
  [{ town: 'Dresden' }, { town: 'Dresden' }],
  [{ edition: ' Day\n One\u001b ' }, { edition: 'Day One' }],
])('%j is stored as %j', async (changes, stored) => expect(await ana.publish(changes)).toMatchObject(stored));

test.each(['12,50', '12.50', '12,5 €', 12.5])('a price of %j is 1250 cents, also after an edit', async price => {
  const ad = await ana.publish({ price });
  expect((await ana.ok('PUT', `/ads/${ad.id}`, ad)).price).toBe(12.5);
  expect(await market.context.db.selectFrom('ads').select('price').execute()).toEqual([{ price: 1250 }]);
});

test('one idempotency key makes one ad for each member', async () => {
  const body = await ana.adBody();
  const publish = member => member.call('POST', '/ads', body, { 'Idempotency-Key': 'draft-1' });
  const answers = await Promise.all([ana, ana, ana].map(publish));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await publish(await signUp(market, 'Ben'))).status).toBe(201);
  expect(await market.visitor.search()).toHaveLength(2);
});

test('neither editing nor resuming moves an ad up', async () => {
  const older = await ana.publish();
  market.wait(MINUTE);
  const newer = await ana.publish();
  market.wait(MINUTE);
  await ana.ok('PUT', `/ads/${older.id}`, { ...older, price: 9 });
  for (const action of ['pause', 'resume']) await ana.ok('POST', `/ads/${older.id}/${action}`);
  expect(await market.visitor.search()).toMatchObject([{ id: newer.id }, { id: older.id, price: 9 }]);
});

test('an ad moves only along its state table', async () => {
  const ad = await ana.publish();
  const steps = [
    ['resume', 409, 200],
    ['pause', 200, 404],
    ['pause', 409, 404],
    ['sold', 200, 200],
    ['resume', 409, 200],
  ];
  for (const [action, status, seenByVisitor] of steps) {
    expect([action, (await ana.call('POST', `/ads/${ad.id}/${action}`)).status]).toEqual([action, status]);
    expect((await market.visitor.call('GET', `/ads/${ad.id}`)).status).toBe(seenByVisitor);
  }
  expect((await ana.call('PUT', `/ads/${ad.id}`, ad)).status).toBe(409);
  expect((await ana.get('/me/ads?status=sold')).items).toHaveLength(1);
  await ana.ok('DELETE', `/ads/${ad.id}`);
  expect((await ana.call('GET', `/ads/${ad.id}`)).status).toBe(404);
});

test('a hidden ad loses its photos and offers, and its owner cannot bring it back', async () => {
  const photo = await ana.upload(await jpeg());
  const ad = await ana.publish({ photos: [photo.id] });
  const ben = await signUp(market, 'Ben');
  await ben.offer(ad);
  await hideAsOperator(market.context, Number(ad.id));

  for (const path of [`/ads/${ad.id}`, photo.url, photo.thumbnailUrl])
    expect((await ben.call('GET', path)).status).toBe(404);
  for (const action of ['resume', 'pause', 'sold'])
    expect((await ana.call('POST', `/ads/${ad.id}/${action}`)).status).toBe(409);
  expect((await ana.call('PUT', `/ads/${ad.id}`, { ...ad, photos: [] })).status).toBe(409);
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined' }]);
  expect((await ana.get('/me/ads?status=paused')).items).toMatchObject([{ status: 'hidden' }]);
});

test('nothing said about an ad has coordinates, a postcode or an address', async () => {
  const ad = await ana.publish();
  const said = JSON.stringify([
    await market.visitor.get(`/ads/${ad.id}`),
    await market.visitor.search('lat=52&lng=13'),
  ]);
  expect(said).not.toMatch(/"lat"|"lng"|52\.49|10967|@/);
  expect(JSON.stringify([ad, await ana.get('/me'), await ana.get('/me/ads')])).not.toMatch(/"lat"|"lng"|52\.49/);
});

test('My ads pages through every ad once', async () => {
  for (let count = 0; count < 30; count++) await ana.publish();
  const first = await ana.get('/me/ads');
  const second = await ana.get(`/me/ads?cursor=${first.nextCursor}`);
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([24, 6, null]);
  expect(new Set([...first.items, ...second.items].map(card => card.id)).size).toBe(30);
});

test('an edit that started from an older version gets a 409, and changes nothing', async () => {
  const [ad, photo] = [await ana.publish(), await ana.upload(await jpeg())];
  await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, price: 20, photos: [photo.id] });
  const { status, body } = await ana.call('PUT', `/ads/${ad.id}`, { ...ad, description: 'From an old form' });
  expect([status, Object.keys(body.fields)]).toEqual([409, ['updatedAt']]);
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 20, photos: [photo.id], description: '' });
  expect((await ana.call('PUT', `/ads/${ad.id}`, { ...ad, updatedAt: undefined })).status).toBe(200);
});

test('an ad has the distance of its card, for a viewer who gives a position', async () => {
  const { id } = await ana.publish();
  expect((await market.visitor.get(`/ads/${id}?lat=52.53&lng=13.38`)).distanceKm).toBe(5);
  expect((await market.visitor.get(`/ads/${id}`)).distanceKm).toBeNull();
});

test('a seller’s open ads can follow them from their old place, and no others do', async () => {
  const moving = [];
  while (moving.length <= SINGLE_ROWS_PER_STEP) moving.push(await ana.publish());
  await ana.ok('POST', `/ads/${moving[0].id}/pause`);
  const staying = [
    await ana.publish({ town: 'Dresden' }),
    await ana.publish(),
    await (await signUp(market, 'Ben')).publish(),
  ];
  await ana.ok('POST', `/ads/${staying[1].id}/sold`);
  const fromPlaceId = ana.user.placeId;
  await ana.ok('PATCH', '/me', { postcode: '50667' });
  expect(await ana.get(`/me/ads/count?placeId=${fromPlaceId}`)).toEqual({ count: moving.length });

  await ana.ok('POST', '/me/ads/move', { fromPlaceId });
  const townsOf = ads => Promise.all(ads.map(async ad => (await ana.get(`/ads/${ad.id}`)).town));
  expect([await townsOf(moving), await townsOf(staying)]).toEqual([
    moving.map(() => 'Köln'),
    ['Dresden', 'Berlin', 'Berlin'],
  ]);
  expect(await market.visitor.search('lat=50.94&lng=6.96&maxKm=10')).toHaveLength(moving.length - 1);
  expect((await ana.call('PUT', `/ads/${moving[1].id}`, moving[1])).status).toBe(409);
});
