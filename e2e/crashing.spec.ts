import { signUp } from '#server/testing/client';
import { button, tap, text } from './support/actions';
import { expect, test } from './support/test';

test('a screen that crashes does not blame the connection, and one that cannot be downloaded does', async ({
  market,
  open,
}) => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const page = await open('/');
  await page.route(/\/ads\/\d/, route => route.fulfill({ json: { ...ad, game: null } }));
  await page.goto(`/ad/${ad.id}`);
  await expect(text(page, 'This screen stopped because of a fault in the app')).toBeVisible();

  await page.unrouteAll();
  await page.route(/assets\/AdPage/, route => route.abort());
  await tap(page, 'Try again');
  await expect(text(page, 'This screen could not be downloaded. Check your connection')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(button(page, 'Buy for 25 €')).toBeVisible();
});
