import { readSettings } from '#server/settings';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { smtpForEachTest } from '#server/testing/smtpServer';
import { MINUTE } from '#src/utils/rules/core/time';
import { smtpTransport } from './smtp';

const market = marketForEachTest();
const smtp = smtpForEachTest();

function sendBySmtp(changes = {}) {
  market.context.sendMail = smtpTransport(readSettings({ ...smtp.env, ...changes }).smtp);
}

async function askForCode() {
  const { requestId } = await market.visitor.ok('POST', '/auth/code', { email: 'ana@example.com' });
  return async () => {
    await market.runJobs('codes');
    market.wait(MINUTE);
    return (await market.visitor.get(`/auth/code/${requestId}`)).delivery;
  };
}

test('an alert arrives whole, under the marketplace’s name and with its unsubscribe headers', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ana.ok('PATCH', '/me', { emailAlerts: true });
  await ana.ok('POST', '/me/wishlist', { gameId: '1' });
  sendBySmtp({ SITE_NAME: 'Spielbörse "Köln", e. V.' });
  await ben.publish();
  for (const lane of ['chores', 'alerts']) await market.runJobs(lane);
  const [mail] = smtp.taken;
  expect(mail.from.value).toEqual([{ name: 'Spielbörse "Köln", e. V.', address: 'hello@games.example' }]);
  expect([mail.to.text, mail.subject, mail.html]).toEqual([
    'ana@example.com',
    expect.stringContaining('25 €'),
    expect.stringContaining('/ad/1'),
  ]);
  expect(mail.headers.get('list').unsubscribe.url).toMatch(/^https:\/\/games\.example\/unsubscribe\//);
  expect(mail.headerLines.map(({ line }) => line)).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
});

test('what may pass or can be mended is tried again', async () => {
  const tryOnce = await askForCode();
  sendBySmtp({ SMTP_URL: smtp.env.SMTP_URL.replace('p%40ss', 'wrong') });
  expect(await tryOnce()).toBe('delayed');
  sendBySmtp();
  smtp.refusals = [
    [451, 'Greylisted'],
    [554, '5.7.1 Relay access denied'],
  ];
  expect([await tryOnce(), await tryOnce(), await tryOnce()]).toEqual(['delayed', 'delayed', 'sent']);
  expect(smtp.taken).toHaveLength(1);
});

test('an unknown recipient is final, and stays out of the log', async () => {
  sendBySmtp();
  smtp.refusals = [[550, '5.1.1 <ana@example.com> is unknown']];
  expect(await (await askForCode())()).toBe('failed');
  expect(market.logs).toEqual([expect.stringMatching(/failed for good.*550 5\.1\.1 \*\*\* is unknown/)]);
});

test('a deal’s mail keeps its order through a retry', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const offer = await ben.offer(await ana.publish());
  await market.takeMail();
  sendBySmtp();
  smtp.refusals = [[451, 'Later']];
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  await ana.ok('POST', `/offers/${offer.id}/decline`, { from: 'accepted' });
  for (let tries = 0; tries < 2; tries++, market.wait(MINUTE)) await market.runJobs('mail');
  expect(smtp.taken.map(mail => mail.subject)).toEqual([
    expect.stringMatching(/accepted/),
    expect.stringMatching(/called off/),
  ]);
});
