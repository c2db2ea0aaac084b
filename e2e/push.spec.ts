import sharp from 'sharp';
import { signUp } from '#server/testing/client';
import { button, tap, text } from './support/actions';
import { findChromium } from '../scripts/chromium.cjs';
import { expect, test } from './support/test';

test.use({ channel: 'chromium', launchOptions: { executablePath: findChromium({ whole: true }) } });

test('the web app has a manifest whose icons are what it says', async ({ open }) => {
  const page = await open('/', undefined, { serviceWorkers: 'allow' });
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest.display, manifest.start_url]).toEqual([[], 'standalone', '/']);
  expect(manifest.icons.map(icon => icon.sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
  expect(
    (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors.filter(
      ({ errorId }) => errorId !== 'in-incognito',
    ),
  ).toEqual([]);
});

test('Chromium shows a push, and a later one about the same conversation takes its place', async ({ market, open }) => {
  const page = await open('/', undefined, { permissions: ['notifications'], serviceWorkers: 'allow' });
  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise(resolve =>
    devtools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first.registrationId),
    ),
  );
  await page.evaluate(() => navigator.serviceWorker.ready);
  await devtools.send('ServiceWorker.enable');
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, body, data }) => [
        title,
        body,
        data,
      ]),
    );
  for (const body of ['Ben made an offer', 'Ben withdrew the offer']) {
    const data = JSON.stringify({ title: 'Hades', body, path: '/conversation/1', tag: 'conversation-1' });
    await devtools.send('ServiceWorker.deliverPushMessage', {
      origin: market.url,
      registrationId: await registered,
      data,
    });
    await expect.poll(shown).toEqual([['Hades', body, '/conversation/1']]);
  }
});

test('push is offered after a first offer and never at the start, and “Not now” lasts', async ({ market, open }) => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const page = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'));
  await tap(page, 'Buy for 25 €');
  await expect(button(page, 'Allow push')).toHaveCount(0);
  await tap(page, 'Ask to buy');
  await expect(text(page, 'Hear the answer at once?')).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/push-question.png' });
  await tap(page, 'Not now');
  await page.reload();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(button(page, 'Allow push')).toHaveCount(0);
  await page.goto('/account');
  await expect(button(page, 'Allow push on this device')).toBeVisible();
});
