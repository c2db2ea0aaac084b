import { Caller, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';

const market = marketForEachTest();
const email = 'ana@example.com';

test.each(['verify', 'link'])(
  '/auth/%s refuses outdated terms without using anything up, and records the present ones',
  async way => {
    const { visitor, context } = market;
    await visitor.ok('POST', '/auth/code', { email });
    const [mail] = await market.takeMail('codes');
    expect(mail.text).toContain('you accept the terms: https://games.example/terms');
    const proof = { email, code: mail.subject.slice(0, 6), link: /link=(\S+)/.exec(mail.text)![1] };
    expect((await visitor.call('POST', `/auth/${way}`, { ...proof, termsVersion: 'earlier' })).status).toBe(409);

    const { termsVersion } = await visitor.get('/meta');
    const { token } = await visitor.ok('POST', `/auth/${way}`, { ...proof, termsVersion });
    const { profile } = await new Caller(market.url, token).get('/me/export');
    expect(profile).toMatchObject({ termsVersion, termsAcceptedAt: new Date(context.now()).toISOString() });
  },
);

test('an app that names no version accepts the one that the mail links to', async () => {
  const ana = await signUp(market, 'Ana');
  expect((await ana.get('/me/export')).profile.termsVersion).toBe((await ana.get('/legal/terms')).version);
});
