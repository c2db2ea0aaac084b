import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { uploadPhoto } from '#server/testing/trading';
import { LIMITS } from '#src/utils/rules/core/limits';

const market = marketForEachTest();

test('the export is a file in the forms that people read', async () => {
  const ana = await signUp(market, 'Ana');
  const photo = await uploadPhoto(ana);
  const ad = await ana.publish({ price: 12.5, photos: [photo.id], description: 'Two\n"lines" 🎮' });
  const { headers, body } = await ana.call('GET', '/me/export');
  expect(headers.get('content-disposition')).toBe('attachment; filename="game-classifieds-data.json"');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(body.profile).toMatchObject({
    id: ana.user.id,
    email: 'ana@example.com',
    postcode: '10967',
    emailAlerts: null,
  });
  expect(body.ads).toMatchObject([
    {
      id: ad.id,
      title: ZELDA,
      price: 12.5,
      inPerson: true,
      description: ad.description,
      createdAt: ad.createdAt,
      photos: [`https://games.example${photo.url}`],
    },
  ]);
  expect(body.offers).toEqual([]);
});

test('rows over many steps come once each, whether or not their times tie', async () => {
  const ana = await signUp(market, 'Ana');
  await ana.publish();
  const { db } = market.context;
  const first = await db.selectFrom('ads').selectAll().executeTakeFirstOrThrow();
  const ids = [first.id];
  for (let n = 1; n <= 4 * ROWS_PER_STEP; n++) {
    const createdAt = first.createdAt - (n % 3 ? 7 : n);
    ids.push(first.id + n);
    await db
      .insertInto('ads')
      .values({ ...first, id: first.id + n, revision: first.revision + n, createdAt })
      .execute();
  }
  const { ads } = await ana.get('/me/export');
  expect(ads.map(ad => Number(ad.id)).sort((a, b) => a - b)).toEqual(ids);
});

test('a reported conversation shows neither while it is open nor as a conversation afterwards', async () => {
  const [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
  const { conversationId } = await ask(ben, await ana.publish());
  const { id } = await ben.ok('POST', '/reports', { conversationId, reason: 'offensive' });
  expect((await ana.get('/me/export')).reportsAboutYou).toEqual([]);
  await mo.ok('POST', `/moderation/reports/${id}/dismiss`, { reason: 'Ben is mistaken' });
  const { reportsAboutYou, decisionsAboutYou } = await ana.get('/me/export');
  expect(reportsAboutYou).toEqual([{ status: 'dismissed', decision: 'dismiss', decidedAt: expect.any(String) }]);
  expect(decisionsAboutYou).toEqual([]);
});

test('exports are limited for each member', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  for (let count = 0; count < LIMITS.exportsPerHour; count++) await ana.get('/me/export');
  expect((await ana.call('GET', '/me/export')).status).toBe(429);
  expect((await ben.call('GET', '/me/export')).status).toBe(200);
});
