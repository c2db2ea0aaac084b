import type { Page } from '@playwright/test';
import { signUp, ZELDA } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { button, cards, field, signIn, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

/** Keeps matching requests waiting until the returned function is called. */
async function hold(page: Page, url: RegExp) {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return release!;
}

/** A new tab of the same browser, which unlike `open` does not wait for the app. */
const newTab = (page: Page) => page.context().newPage();

for (const { name, options, look } of LOOKS) {
  test(`a shared ad shows at once where the app then draws it (${name})`, async ({ market, open }) => {
    const home = await open('/', undefined, options);
    await expect(button(home, 'Wish for a game')).toBeVisible();
    await look(home, 'empty-marketplace');

    const ana = await signUp(market, 'Ana');
    const ad = await ana.publish({ photos: [(await ana.upload(await jpeg())).id] });
    const page = await newTab(home);
    const [sendScripts, sendAd] = [await hold(page, /assets\/.*\.js/), await hold(page, /\/ads\/\d/)];
    await page.goto(`/ad/${ad.id}`, { waitUntil: 'commit' });
    const firstPrice = text(page.locator('#first-view'), '25 €');
    await expect(firstPrice).toBeVisible();
    const before = (await firstPrice.boundingBox())!;

    sendScripts();
    await expect(page.locator('#root [aria-label="Back"]')).toBeAttached();
    await expect(firstPrice).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await look(page, 'first-view');

    sendAd();
    await expect(button(page, 'Buy for 25 €')).toBeVisible();
    await expect(firstPrice).toHaveCount(0);
    const after = (await text(page.getByRole('heading', { name: ZELDA }).locator('..'), '25 €').boundingBox())!;
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(8);
  });
}

test('a visitor’s first request is the preloaded one, and an ad’s tags go with the ad', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish();
  const page = await open(`/ad/${ad.id}`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', /Zelda/);
  await tap(page, 'Back');
  await expect(page.locator('meta[property="og:title"]')).toHaveCount(0);

  const tab = await newTab(page);
  await tab.goto('/');
  await expect(cards(tab)).toHaveCount(1);
  const searches = await tab.evaluate(() =>
    performance.getEntriesByType('resource').filter(({ name }) => name.includes('/ads/search')),
  );
  expect(searches).toMatchObject([{ initiatorType: 'link' }]);

  // A member never gets the answer that was fetched for a visitor.
  await ben.offer(ad);
  await expect(text(await open(`/ad/${ad.id}`, ben), 'Waiting for Ana to answer')).toBeVisible();
});

test('a paused ad is missing to the server’s page, and still opens for its seller', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  await ana.ok('POST', `/ads/${ad.id}/pause`);
  const page = await open('/', ana);
  expect((await page.goto(`/ad/${ad.id}`))!.status()).toBe(404);
  await expect(page.getByRole('heading', { name: ZELDA })).toBeVisible();
});

test('an empty marketplace leads a visitor through sign-in to a first wish', async ({ market, open }) => {
  await signUp(market, 'Ana');
  const page = await open('/');
  await expect(text(page, /^Buy, sell and exchange used console games/)).toBeVisible();
  await tap(page, 'Wish for a game');
  await signIn(page, market, 'ana@example.com');
  await expect(field(page, 'Search the catalogue')).toBeVisible();
});
