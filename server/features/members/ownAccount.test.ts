import { changeAddress, Member, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { everythingStored } from '#server/testing/stored';
import { publishWithPhotos, uploadPhoto } from '#server/testing/trading';
import { unzipped } from '#server/testing/unzipped';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();

const FIREFOX = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

async function signInWith(agent, email = 'ana@example.com') {
  await market.visitor.ok('POST', '/auth/code', { email });
  const code = await market.codeFor(email);
  const { body } = await market.visitor.call('POST', '/auth/verify', { email, code }, { 'user-agent': agent });
  return new Member(market.url, body.token, body.user);
}

test('a member sees their devices, and signs out the others', async () => {
  const [browser, ben] = [await signInWith(FIREFOX), await signUp(market, 'Ben')];
  const android = await signInWith('okhttp/4.12.0');
  await signInWith('GameClassifieds/1 CFNetwork/3826.500 Darwin/24.4.0');
  market.wait(2 * DAY);
  await android.get('/me');
  const { items } = await browser.get('/me/sessions');
  expect(items).toMatchObject([
    { browser: 'Firefox', system: 'Linux', isCurrent: true },
    { browser: null, system: 'Android', isCurrent: false, seenAt: new Date(market.context.now()).toISOString() },
    { browser: null, system: 'iOS', seenAt: items[2].createdAt },
  ]);
  await android.ok('POST', '/me/email', { email: 'thief@example.com' });
  await browser.ok('DELETE', '/me/sessions');
  expect(await Promise.all([browser, android, ben].map(async each => (await each.call('GET', '/me')).status))).toEqual([
    200, 401, 200,
  ]);
  expect(await market.takeMail('codes')).toEqual([]);
});

test('a new sign-in address needs its code, the old one is told, and the account moves', async () => {
  const ana = await signUp(market, 'Ana');
  await ana.ok('POST', '/me/email', { email: 'Anna@Example.com' });
  const code = await market.codeFor('anna@example.com');
  await ana.ok('POST', '/me/email', { email: 'anna@example.com' });
  expect((await ana.get('/me')).email).toBe('ana@example.com');
  expect(await ana.ok('POST', '/me/email/confirm', { code })).toMatchObject({
    email: 'anna@example.com',
    contactEmail: 'anna@example.com',
  });
  market.wait(1_000);
  expect(await market.takeMail()).toMatchObject([
    { recipient: 'ana@example.com', text: expect.stringContaining('anna@example.com') },
  ]);
  expect(await everythingStored(market.context)).not.toContain('"ana@example.com');
  expect((await signInWith(FIREFOX, 'anna@example.com')).user.id).toBe(ana.user.id);
  expect((await signInWith(FIREFOX)).user.id).not.toBe(ana.user.id);
});

test('a code ends after five wrong tries or ten minutes, and serves one member and purpose', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const confirm = async (code, member = ana, path = '/me/email') =>
    (await member.call('POST', `${path}/confirm`, { code })).status;
  const newCode = () =>
    ana.ok('POST', '/me/email', { email: 'new@example.com' }).then(() => market.codeFor('new@example.com'));
  const first = await newCode();
  expect([await confirm(first, ben), await confirm(first, ana, '/me/contact-email')]).toEqual([422, 422]);
  for (let tries = 0; tries < 5; tries++) await confirm(first === '000000' ? '000001' : '000000');
  expect(await confirm(first)).toBe(422);
  const second = await newCode();
  market.wait(10 * MINUTE);
  expect([await confirm(second), await confirm(await newCode())]).toEqual([422, 200]);
});

test('only its owner learns that an address has an account or is suspended', async () => {
  const [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
  await expect(changeAddress(market, ana, 'ben@example.com')).rejects.toThrow(/confirm gave 409.*addressTaken/);
  await mo.ok('POST', `/moderation/members/${ben.user.id}/suspend`, { reason: 'Scam' });
  await expect(changeAddress(market, ana, 'ben+2@example.com')).rejects.toThrow(/confirm gave 409.*addressSuspended/);
});

test('a contact address counts only once it is confirmed, and stays when the sign-in address changes', async () => {
  const ana = await signUp(market, 'Ana');
  expect((await ana.call('PATCH', '/me', { contactEmail: 'victim@example.com' })).status).toBe(422);
  await changeAddress(market, ana, 'trade@example.com', '/me/contact-email');
  expect((await changeAddress(market, ana, 'anna@example.com')).contactEmail).toBe('trade@example.com');
  expect((await ana.ok('PATCH', '/me', { contactEmail: 'anna@example.com' })).contactEmail).toBe('anna@example.com');
});

test('the download holds the member’s own photos', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const { gallery } = await publishWithPhotos(ana, 2);
  await uploadPhoto(ben);
  const { data, files } = unzipped(await ana.get('/me/export.zip'));
  expect(data.ads).toHaveLength(1);
  expect(Object.keys(files).sort()).toEqual(gallery.map(({ id }) => `photos/${id}.jpg`).sort());
  expect(Buffer.from(files[`photos/${gallery[0].id}.jpg`]).equals(await ana.get(gallery[0].url))).toBe(true);
});
