import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();

test('a session lasts 90 days', async () => {
  const ana = await signUp(market, 'Ana');
  market.wait(90 * DAY - 1);
  expect((await ana.call('GET', '/me')).status).toBe(200);
  market.wait(1);
  expect((await ana.call('GET', '/me')).status).toBe(401);
});

test.each([
  [{ displayName: 'A' }, 'displayName'],
  [{ displayName: '\u200b\u200b\u200b' }, 'displayName'],
  [{ displayName: '\u3164\u3164' }, 'displayName'],
  [{ displayName: '\u2800 \u115f\uffa0' }, 'displayName'],
  [{ displayName: 'A\u200d\u0301' }, 'displayName'],
  [{ displayName: 'x'.repeat(31) }, 'displayName'],
  [{ contactEmail: 'a@b.com\nBcc: c@d.com' }, 'contactEmail'],
  [{ contactEmail: 'a@b.com,c@d.com' }, 'contactEmail'],
  [{ country: 'Germany', postcode: '10115' }, 'country'],
  [{ country: 'NL' }, 'postcode'],
  [{ town: 'Atlantis' }, 'town'],
])('the profile refuses %j', async (changes, field) => {
  const { status, body } = await (await signUp(market, 'Ana')).call('PATCH', '/me', changes);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a name and a place come before a first ad or offer', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const ben = await signUp(market, 'Ben', null);
  expect((await ben.tryOffer(ad)).body.fields).toHaveProperty('displayName');
  await ben.ok('PATCH', '/me', { displayName: 'Ben' });
  expect((await ben.call('POST', '/ads', await ben.adBody())).body.fields).toHaveProperty('placeId');
});

test.each(['Jo', 'Zoë', '山田', 'राम', '👩‍🚀 Kim'])('the display name %j is kept', async displayName => {
  expect(await (await signUp(market, 'Ana')).ok('PATCH', '/me', { displayName })).toMatchObject({ displayName });
});
