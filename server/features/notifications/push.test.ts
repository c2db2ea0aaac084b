import { isPushService } from '#server/infra/push/webPush';
import { readSettings } from '#server/settings';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask, read, write } from '#server/testing/messages';
import { startFcm, startPushService } from '#server/testing/pushServices';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

const env = {};
let service, fcm;
beforeAll(async () => {
  [service, fcm] = [await startPushService(), await startFcm()];
  Object.assign(env, fcm.env, { PUSH_HOSTS: service.host });
});
afterAll(() => [service, fcm].forEach(each => each.close()));

const market = marketForEachTest({ env });
let ana, ben, ad;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  ad = await ana.publish({ title: 'Hades' });
  fcm.messages.length = 0;
});

async function browserOf(member) {
  const browser = service.subscribe((await member.get('/meta')).push.webKey);
  await member.ok('PUT', '/me/push', browser.subscription);
  return browser;
}

async function pushAfter(ms = 3_000) {
  await market.runJobs('chores');
  market.wait(ms);
  await market.runJobs('push');
}

test('an offer, a message and an answer reach the other side’s browser encrypted, in their language and without the words', async () => {
  const [anas, bens] = [await browserOf(ana), await browserOf(ben)];
  await ben.ok('PATCH', '/me', { language: 'de' });
  const { id, conversationId } = await ben.offer(ad, { message: 'Secret' });
  await pushAfter();
  await write(ben, conversationId, 'Secret');
  await ana.ok('POST', `/offers/${id}/accept`);
  await pushAfter();
  const about = { title: 'Hades', path: `/conversation/${conversationId}`, tag: `conversation-${conversationId}` };
  expect(anas.notices).toEqual([
    { ...about, body: 'Ben made an offer' },
    { ...about, body: 'Ben has written to you' },
  ]);
  expect(bens.notices).toEqual([{ ...about, body: 'Ana hat angenommen' }]);
});

test('what was seen in time is not pushed, and a burst is pushed once', async () => {
  const browser = await browserOf(ana);
  const { conversationId } = await ask(ben, ad);
  await read(ana, conversationId);
  await pushAfter();
  expect(browser.notices).toEqual([]);
  for (let count = 0; count < 5; count++) await write(ben, conversationId);
  await pushAfter();
  expect(browser.notices).toHaveLength(1);
});

test('each switch stops its own kind, and alerts keep the day’s cap', async () => {
  const browser = await browserOf(ben);
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId });
  await ben.ok('PATCH', '/me', { pushDeals: false });
  await ask(ana, await ben.publish());
  for (let price = 1; price <= LIMITS.alertsPerDay + 2; price++) await ana.publish({ title: 'Hades', price });
  await pushAfter();
  expect(browser.notices.map(notice => notice.path.split('/')[1])).toEqual(Array(LIMITS.alertsPerDay).fill('ad'));
  market.wait(DAY);
  await ben.ok('PATCH', '/me', { pushWishes: false });
  await ana.publish({ title: 'Hades', price: 99 });
  await pushAfter();
  expect(browser.notices).toHaveLength(LIMITS.alertsPerDay);
});

test.each([
  ['a sign-out', () => ana.ok('POST', '/auth/signout')],
  ['DELETE /me/push', () => ana.ok('DELETE', '/me/push')],
  ['another member on the same device', browser => ben.ok('PUT', '/me/push', browser.subscription)],
  ['a block', () => ana.ok('PUT', `/me/blocks/${ben.user.id}`)],
])('%s ends it, even for what is queued', async (_name, end) => {
  const browser = await browserOf(ana);
  await ask(ben, ad);
  await end(browser);
  await pushAfter();
  expect(browser.tries).toBe(0);
});

test.each([
  [[503, 429], { tries: 4, notices: 2 }],
  [[410], { tries: 1, notices: 0 }],
  [[404], { tries: 1, notices: 0 }],
  [[307], { tries: 2, notices: 1 }],
])('after the answers %j, two pushes come to %j', async (failures, expected) => {
  const [browser, other] = [await browserOf(ana), await browserOf(await signUp(market, 'Ana'))];
  browser.failures.push(...failures);
  const { conversationId } = await ask(ben, ad);
  for (let round = 0; round < 3; round++) await pushAfter(MINUTE);
  await write(ben, conversationId);
  await pushAfter();
  expect({ tries: browser.tries, notices: browser.notices.length }).toEqual(expected);
  expect(other.notices).toHaveLength(2);
});

// These are only named, and refused before anything is sent.
test.each([
  'https://push.example.invalid/x',
  'http://fcm.googleapis.com/x',
  'https://fcm.googleapis.com:8443/x',
  'https://fcm.googleapis.com.example.invalid/x',
  'https://fcm.googleapis.com@example.invalid/x',
  'https://example.invalid/.push.apple.com',
])('the address %s is refused', async endpoint => {
  const { subscription } = service.subscribe('');
  expect((await ana.call('PUT', '/me/push', { ...subscription, endpoint })).body.code).toBe('refusal.pushHost');
});

test('the browsers’ own services are allowed, and a key off the curve is not', async () => {
  for (const host of [
    'fcm.googleapis.com',
    'updates.push.services.mozilla.com',
    'wns2-db5p.notify.windows.com',
    'web.push.apple.com',
  ])
    expect(isPushService(`https://${host}/x`, [])).toBe(true);
  const { endpoint, keys } = service.subscribe('').subscription;
  expect((await ana.call('PUT', '/me/push', { endpoint, keys: { ...keys, p256dh: 'B'.repeat(87) } })).status).toBe(422);
});

test('a phone gets it through FCM, with one access token until that is refused', async () => {
  await ana.ok('PUT', '/me/push', { token: 'sample:token' });
  const grants = fcm.grants;
  const { conversationId } = await ask(ben, ad, 'Secret');
  await pushAfter();
  fcm.failures.push([503, 'UNAVAILABLE'], [401, 'UNAUTHENTICATED']);
  await write(ben, conversationId);
  for (let round = 0; round < 3; round++) await pushAfter(MINUTE);
  const message = {
    token: 'sample:token',
    notification: { title: 'Hades', body: 'Ben has written to you' },
    data: { path: `/conversation/${conversationId}` },
  };
  expect(fcm.messages).toMatchObject([message, message]);
  expect(fcm.grants - grants).toBe(2);
});

test.each([
  [404, 'UNREGISTERED', 0],
  [400, 'INVALID_ARGUMENT', 1],
])('after FCM’s %i %s, the next push arrives %i times', async (status, code, count) => {
  await ana.ok('PUT', '/me/push', { token: 'sample:token' });
  fcm.failures.push([status, code]);
  const { conversationId } = await ask(ben, ad);
  await pushAfter();
  await write(ben, conversationId);
  await pushAfter(MINUTE);
  expect(fcm.messages).toHaveLength(count);
});

test('a wrong FCM_CREDENTIALS stops the start, and names the setting', () => {
  expect(() => readSettings({ FCM_CREDENTIALS: __filename })).toThrow(/^FCM_CREDENTIALS: .*not the JSON key/);
});
