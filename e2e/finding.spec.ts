import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import {
  button,
  cards,
  choose,
  click,
  field,
  flickLeft,
  pullToRefresh,
  tap,
  text,
  tick,
  SHOW_ADS,
} from './support/actions';
import { expect, expectAccessible, test } from './support/test';

async function publishNearAndFar(market) {
  await (
    await signUp(market, 'Near', { country: 'DE', postcode: '10967' })
  ).publish({ title: 'Hades', price: 30, exchangeMode: 'any' });
  await (await signUp(market, 'Far', { country: 'DE', postcode: '16225' })).publish({ title: 'Bloodborne', price: 9 });
}

async function playVideo(page) {
  // The player's address is answered here, so nothing leaves the machine.
  await page.route('https://www.youtube-nocookie.com/embed/abcdefghijk*', route =>
    route.fulfill({ contentType: 'text/html', body: 'Playing' }),
  );
  await expect(button(page, 'Play video')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await tap(page, 'Play video');
  await expect(page.frameLocator('iframe').getByText('Playing')).toBeVisible();
}

test('check 6: a 25 km filter keeps the ad at 5 km and drops the one at 40 km', async ({ market, open }) => {
  await publishNearAndFar(market);
  const page = await open('/', undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.53219, longitude: 13.38461 },
  });
  await tap(page, 'Filters');
  await tap(page, 'Use my location');
  await expect(text(page, 'Your location')).toBeVisible();
  const request = page.waitForRequest(/lat=/);
  await tap(page, SHOW_ADS);
  expect((await request).url()).toMatch(/lat=52\.53&lng=13\.38$/);
  await expect(cards(page)).toHaveText([/40 km/, /5 km/]);

  await tap(page, 'Filters');
  await choose(page, '25 km');
  await tap(page, SHOW_ADS);
  await expect(cards(page)).toHaveText([/Hades.*5 km/]);
});

test('check 7: with location denied, the distance filter works from a postcode', async ({ market, open }) => {
  await publishNearAndFar(market);
  const page = await open('/', undefined, { permissions: [] });
  await tap(page, 'Filters');
  await expect(field(page, 'Postcode or town')).toBeVisible();
  await choose(page, '10 km');
  await expect(page.getByText('did not share its location')).toBeVisible();
  await tap(page, SHOW_ADS);
  await expect(page.getByText('Searching by distance needs a place')).toBeVisible();
  await field(page, 'Postcode or town').fill('10115');
  await tap(page, SHOW_ADS);
  await expect(cards(page)).toHaveText([/Hades.*5 km/]);
});

test('check 11: offline, a pull to refresh keeps the cards under a banner', async ({ market, open }) => {
  await publishNearAndFar(market);
  const page = await open('/', undefined, { hasTouch: true });
  await expect(cards(page)).toHaveCount(2);
  await page.context().setOffline(true);
  await pullToRefresh(page);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, 'Filters')).toBeDisabled();
  await expectAccessible(page);

  await (await signUp(market, 'Late')).publish();
  await page.context().setOffline(false);
  await expect(cards(page)).toHaveCount(3);
  await expect(page.getByText('You’re offline')).toBeHidden();

  await page.route(/\/(ads|meta|health)/, route => route.abort());
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(cards(page)).toHaveCount(3);
});

test('text, price, method, platform and sort narrow the list', async ({ market, open }) => {
  await publishNearAndFar(market);
  const page = await open('/');
  await field(page, 'Search games').fill('blood');
  await expect(cards(page)).toHaveText([/Bloodborne/]);
  await tap(page, 'Clear search');
  await tick(page, 'Switch');
  await expect(cards(page)).toHaveText([/Exchange.*Hades/]);

  await tap(page, 'Filters · 1');
  await tap(page, 'Reset');
  await field(page, 'Price to').fill('1.250');
  await tap(page, SHOW_ADS);
  await expect(page.getByText('Do you mean 1250 € or 1.25 €?')).toBeVisible();
  await field(page, 'Price to').fill('9,50');
  await choose(page, 'Cheapest');
  await choose(page, '24 hours');
  await tap(page, SHOW_ADS);
  await expect(cards(page)).toHaveText([/Bloodborne/]);

  await tap(page, 'Filters · 3');
  await tick(page.getByRole('dialog'), 'Exchange');
  await tap(page, SHOW_ADS);
  await expect(text(page, 'No ads match these filters')).toBeVisible();
  await tap(page, 'Reset filters');
  await expect(cards(page)).toHaveCount(2);
});

test('the list pages on as it scrolls, and Back returns to the same card', async ({ market, dataDir, open }) => {
  await mustRun(dataDir, 'seed', '--ads', '80');
  const page = await open('/');
  const oldest = cards(page).and(page.locator('[href="/ad/1"]'));
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await click(oldest);
  await expect(text(page, 'From the seller')).toBeVisible();
  // Stay as a reader would: a covered list re-measures itself a moment later, and an instant Back would outrun that.
  await page.waitForTimeout(1_000);
  await page.goBack();
  await expect(oldest).toBeInViewport();

  const [first] = await market.visitor.search('platforms=ps4');
  await tick(page, 'PS4');
  await expect(page.locator(`[href="/ad/${first.id}"]`)).toBeInViewport();
});

test('an ad’s link can be shared and reloaded, with gallery, video and the seller’s words as text', async ({
  market,
  dataDir,
  open,
}) => {
  const csv = `title,platform,cover,videos\nMoon Farmer,PS2,${market.url}/missing.png,https://youtu.be/abcdefghijk`;
  await mustRun(dataDir, 'import', 'games', writeInto(dataDir, 'games.csv', csv));
  const ana = await signUp(market, 'Ana');
  const description = '<img src=x onerror=alert(1)> & <b>bold</b>';
  const photos = [(await ana.upload(await jpeg())).id, (await ana.upload(await jpeg())).id];
  const ad = await ana.publish({ title: 'Moon Farmer', description, photos });

  const page = await open('/', undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(cards(page).locator('img[src$="/thumbnail"]')).toBeVisible();
  await click(cards(page));
  await tap(page, 'Share');
  await expect(text(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page).toHaveURL(`/ad/${ad.id}`);
  await expect(page).toHaveTitle(/^Moon Farmer/);
  await expect(text(page, description)).toBeVisible();

  await flickLeft(page.getByRole('img', { name: 'Seller’s photo 1' }));
  await expect(text(page, 'Seller’s photo · 2/2')).toBeVisible();

  await playVideo(page);
  await tap(page, 'Back');
  await expect(cards(page)).toHaveCount(1);

  const owner = await open(`/ad/${ad.id}`, ana);
  await playVideo(owner);
  await tap(owner, 'Edit');
  await expect(owner.locator('iframe')).toHaveCount(0);
});
