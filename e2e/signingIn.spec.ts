import { signUp } from '#server/testing/client';
import { startFakeService } from '#server/testing/fakeService';
import { eventually } from '#server/testing/fixtures';
import { startServer } from '#server/testing/process';
import { field, tap, text } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

test('the link in the mail signs in after a tap, once, also in place of another member', async ({ market, open }) => {
  const ben = await signUp(market, 'Ben');
  await market.visitor.ok('POST', '/auth/code', { email: 'ana@example.com' });
  const [link] = await eventually(() => /\/sign-in\?email=ana\S+/.exec(market.output()));
  const [page, second] = [await open(link, ben), await open(link)];
  await expect(text(page, 'This signs you in as ana@example.com, in place of ben@example.com.')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: 'test-results/screens/sign-in-link.png' });
  await tap(page, 'Sign in');
  await expect(text(page, 'Signed in as ana@example.com')).toBeVisible();
  await expect(page).not.toHaveURL(/link=/);
  expect((await ben.call('GET', '/me')).status).toBe(401);

  await tap(second, 'Sign in');
  await expect(text(second, /link has been used/)).toBeVisible();
  await tap(second, 'Use a code instead');
  await expect(field(second, 'E-mail address')).toBeVisible();
});

test('the form says when codes are not going out, and when one has', async ({ dataDir, browser }) => {
  let isRefusing = true;
  const mailgun = await startFakeService(() =>
    isRefusing ? { status: 401, body: 'Forbidden' } : { body: { message: 'Queued' } },
  );
  const env = {
    MAILGUN_API_KEY: 'key',
    MAILGUN_DOMAIN: 'mg.example.com',
    MAILGUN_URL: mailgun.url,
    PUBLIC_URL: 'https://games.example',
  };
  const market = await startServer(dataDir, { env });
  const page = await browser.newPage();
  try {
    await page.goto(`${market.url}/account`);
    await field(page, 'E-mail address').fill('ana@example.com');
    await tap(page, 'Send code');
    await expect(text(page, /not going out/)).toBeVisible();
    await expect(text(page, /We sent/)).toBeHidden();
    await page.screenshot({ path: 'test-results/screens/sign-in-delayed.png' });
    isRefusing = false;
    await expect(text(page, 'We sent a six-digit code to ana@example.com.')).toBeVisible({ timeout: 30_000 });
  } finally {
    await page.close();
    await market.stop('SIGKILL');
    mailgun.close();
  }
});

test('a code asked for in the offer sheet can be entered after the sheet was closed', async ({ market, open }) => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const page = await open(`/ad/${ad.id}`);
  await tap(page, 'Buy for 25 €');
  await field(page, 'E-mail address').fill('ben@example.com');
  await tap(page, 'Send code');
  await expect(field(page, 'Code')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, 'Buy for 25 €');
  await expect(text(page, 'We sent a six-digit code to ben@example.com.')).toBeVisible();
  await field(page, 'Code').fill(await market.codeFor('ben@example.com'));
  await tap(page, 'Sign in');
  await expect(field(page, 'Display name')).toBeVisible();
});
