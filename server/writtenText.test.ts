import path from 'node:path';
import { signUp } from './testing/client';
import { marketForEachTest } from './testing/eachTest';
import { signUpModerator } from './testing/moderators';
import { queueOf } from './testing/reports';

// Text as people really write and paste it.
const market = marketForEachTest({ webRoot: path.join(__dirname, '../dist/web') });

const FAMILY = '👨‍👩‍👧‍👦';

test.each(['mia@example.com\u200e', '\u202amia@example.com\u202c', 'mia@exam\u00adple.com\u200b'])(
  'the pasted address %j is mia@example.com',
  async email => {
    await market.visitor.ok('POST', '/auth/code', { email });
    expect((await market.takeMail('codes'))[0].recipient).toBe('mia@example.com');
  },
);

test('length counts what a reader sees, and one character cannot be endless', async () => {
  const ana = await signUp(market, 'Ana');
  const rename = async displayName => (await ana.call('PATCH', '/me', { displayName })).body;
  const name = `Die Bergers ${FAMILY}${FAMILY} aus Kiel`;
  expect((await rename(name)).displayName).toBe(name);
  expect((await rename(FAMILY.repeat(31))).code).toBe('invalid.tooLong');
  expect((await rename(`An${'\u0301'.repeat(5_000)}`)).code).toBe('invalid.tooLong');
});

test.each(['\u200b', '\u2060 \u200d', '\u3164', '\u2800'])('the message %j is empty', async text => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const { body } = await (await signUp(market, 'Ben')).call('POST', `/ads/${ad.id}/messages`, { text });
  expect(body.fields).toEqual({ text: 'Write a message' });
});

test('dates and language codes in a new member’s ad raise no flag, and a phone number does', async () => {
  const [ana, mo] = [await signUp(market, 'Ana'), await signUpModerator(market)];
  await ana.publish({ description: 'Away 03/08/25-09/08/25\nSprachen: EN.FR.DE' });
  expect(await queueOf(mo)).toEqual([]);
  await ana.publish({ description: 'Call 0171/2345678' });
  expect(await queueOf(mo)).toHaveLength(1);
});

test('a name that runs from right to left is set apart in a mail', async () => {
  const [ana, nur] = [await signUp(market, 'Ana'), await signUp(market, 'Nur')];
  await nur.ok('PATCH', '/me', { displayName: 'نور' });
  await nur.offer(await ana.publish());
  expect((await market.takeMail())[0].text).toContain('\u2068نور\u2069');
});

test.each(['.', ')', ').', '/', '%E2%80%9D'])('a shared address that ends in %s opens the ad', async ending => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const { url, status } = await fetch(`${market.url}/ad/${ad.id}${ending}`, { headers: { accept: 'text/html' } });
  expect([status, url]).toEqual([200, `${market.url}/ad/${ad.id}`]);
});
