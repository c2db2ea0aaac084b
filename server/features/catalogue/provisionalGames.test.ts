import { insertAll } from '#server/infra/db/bulk';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, listAnyway, storeGame } from '#server/testing/entries';
import { listRequests } from './listRequests';
import { gamesListedBy, MAX_OPEN_REQUESTS } from './requests';

const market = marketForEachTest();
const name = (member, title, platformId) => member.call('POST', '/games', { title, platformId });
const listedBy = member => gamesListedBy(market.context.db, Number(member.user.id));

let ana, ben;
beforeEach(async () => void ([ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')]));

test('a known title or other name gives the known game, and files no request', async () => {
  const game = await storeGame(market.context, 'Moon Farmer', 'switch ps4', { otherNames: 'Mondbauer' });
  for (const title of ['moon farmer', 'MONDBAUER!'])
    expect(await name(ana, title, 'ps4')).toMatchObject({ status: 200, body: { id: game.id } });
  expect(await listRequests(market.context.db)).toEqual([]);

  const { body } = await name(ana, 'Moon Farmer', 'vita');
  expect(body).toMatchObject({ provisional: true, platforms: ['vita'] });
  expect((await ana.get(`/games/${game.id}`)).platforms).toEqual(['switch', 'ps4']);
});

test('a title beats another name, and among namesakes nothing is guessed', async () => {
  await storeGame(market.context, 'Sun Miner', 'ps3', { otherNames: 'Thrones' });
  const first = await storeGame(market.context, 'Thrones', 'ps3', { releaseYear: 2012 });
  expect((await name(ana, 'Thrones', 'ps3')).body.id).toBe(first.id);
  await storeGame(market.context, 'Thrones', 'ps3', { releaseYear: 2014 });
  expect((await name(ana, 'Thrones', 'ps3')).body.provisional).toBe(true);
});

test('second taps and other members get the same provisional game, and each has one request', async () => {
  await ana.ok('POST', '/games/requests', { title: 'Moon Farmer', platformId: 'saturn' });
  const answers = await Promise.all([ana, ana, ben].map(member => name(member, 'Moon Farmer', 'saturn')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  const { id } = (await name(ben, ' moon  FARMER!', 'saturn')).body;
  expect(answers.map(({ body }) => body.id)).toEqual([id, id, id]);
  await ana.ok('POST', '/games/requests', { title: 'Moon Farmer', platformId: 'saturn' });
  expect([await listedBy(ana), await listedBy(ben)]).toEqual([[Number(id)], [Number(id)]]);
  expect((await name(ana, 'Moon Farmer', 'other')).body.id).not.toBe(id);
});

test.each([
  [{ title: ' \u200b\u3164', platformId: 'nes' }, 'title'],
  [{ title: 'x'.repeat(301), platformId: 'nes' }, 'title'],
  [{ title: 'Moon Farmer' }, 'platformId'],
])('%j is refused under its field', async (body, field) => {
  const answer = await ana.call('POST', '/games', body);
  expect([answer.status, Object.keys(answer.body.fields)]).toEqual([422, [field]]);
});

test('its ad needs a photo, also when edited, and is found at once', async () => {
  const ad = await listAnyway(ana, 'Moon Farmer', 'saturn');
  expect(await market.visitor.search('q=moon farmer')).toMatchObject([{ id: ad.id }]);
  for (const [method, path] of [
    ['POST', '/ads'],
    ['PUT', `/ads/${ad.id}`],
  ]) {
    const { status, body } = await ana.call(method, path, adFor(ad.game));
    expect([status, Object.keys(body.fields)]).toEqual([422, ['photos']]);
  }
});

test('a member at the limit can add no title, but keeps those they have', async () => {
  const { db } = market.context;
  const { body: game } = await name(ana, 'Moon Farmer', 'saturn');
  const rest = Array.from({ length: MAX_OPEN_REQUESTS - 1 }, (_, index) => `quest${index}`);
  const userId = Number(ana.user.id);
  await insertAll(
    db,
    'gameRequests',
    rest.map(title => ({ userId, title, titleKey: title, wasMissing: 1, createdAt: 0 })),
  );
  expect((await name(ana, 'Sun Miner', 'saturn')).status).toBe(409);
  expect((await name(ana, 'Moon Farmer', 'saturn')).body.id).toBe(game.id);
  expect((await name(ben, 'Sun Miner', 'saturn')).status).toBe(201);
});
