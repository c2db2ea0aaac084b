import { signUp } from '#server/testing/client';
import { writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { button, cards, choose, click, field, pullToRefresh, tap, text, tick, SHOW_ADS } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const SEARCH = /\/ads\/search/;
const fail = route => route.fulfill({ status: 500, json: { message: 'The server broke' } });

async function publishInTwoCities(market) {
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Hades', price: 30 });
  await (await signUp(market, 'Ben', { country: 'DE', postcode: '50667' })).publish({ title: 'Bloodborne', price: 9 });
  return ana;
}

async function setPostcode(page, postcode) {
  await field(page, 'Postcode or town').fill(postcode);
  await tap(page, SHOW_ADS);
  await expect(page.getByRole('dialog')).toBeHidden();
}

const stored = page => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a restart measures from where the device is now, or says that it cannot', async ({ market, open }) => {
  await publishInTwoCities(market);
  const page = await open('/', undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.53, longitude: 13.38 },
  });
  await tap(page, 'Filters');
  await choose(page, '25 km');
  await expect(text(page, 'Your location')).toBeVisible();
  await tap(page, SHOW_ADS);
  await expect(cards(page)).toHaveText([/Hades.*5 km/]);

  await page.context().setGeolocation({ latitude: 50.98, longitude: 6.99 });
  await page.reload();
  await expect(cards(page)).toHaveText([/Bloodborne.*5 km/]);
  expect(await stored(page)).not.toContain('50.98');

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await expect(page.getByText('Your location could not be found')).toBeVisible();
  await expect(cards(page)).toHaveText([/Köln/, /Berlin/]);
  await expectAccessible(page);
});

test('a postcode is measured from its exact centre', async ({ market, dataDir, open }) => {
  const row = 'DE\t17291\tPrenzlau\tBrandenburg\tBB\t\t\t\t\t53.3149\t13.8649\t4\n';
  await mustRun(dataDir, 'import', 'places', writeInto(dataDir, 'DE.txt', row));
  await (await signUp(market, 'Ana', { country: 'DE', postcode: '17291' })).publish();
  const page = await open('/');
  await tap(page, 'Filters');
  await setPostcode(page, '17291');
  await expect(cards(page)).toHaveText([/\D0 km/]);
});

for (const leave of ['Sign out', 'Delete account'])
  test(`${leave} leaves no place or search for the next person`, async ({ market, open }) => {
    await publishInTwoCities(market);
    const page = await open('/', await signUp(market, 'Cem'));
    await tap(page, 'Filters');
    await choose(page, '25 km');
    await tap(page, 'Change');
    await setPostcode(page, '10115');
    await field(page, 'Search games').fill('hade');
    await expect(cards(page)).toHaveText([/Hades.*5 km/]);
    await expect(page).toHaveURL(/q=hade/);
    await tap(page, 'Account');
    await tap(page, leave);
    if (leave === 'Delete account') await tap(page.getByRole('dialog'), leave);
    await expect(field(page, 'E-mail address')).toBeVisible();

    await page.goBack();
    await expect(cards(page)).toHaveText([/Köln/, /Berlin/]);
    await expect(page).toHaveURL('/');
    await expect(field(page, 'Search games')).toHaveValue('');
    await expect(button(page, 'Set location')).toBeVisible();
    expect(await stored(page)).not.toMatch(/hade\b|10115|52\.53|(distanceKm|maxKm)\\":\d/);
  });

test('filters are kept, and are in the address with the text but not the place', async ({ market, open }) => {
  await publishInTwoCities(market);
  const page = await open('/');
  const entries = await page.evaluate(() => history.length);
  await tick(page, 'Switch');
  await tap(page, 'Filters · 1');
  await choose(page, '25 km');
  await setPostcode(page, '10115');
  await field(page, 'Search games').pressSequentially('hades', { delay: 150 });
  await expect(page).toHaveURL('/?q=hades&maxKm=25&platforms=switch');
  expect(await page.evaluate(() => history.length)).toBe(entries);
  await click(cards(page));
  await expect(button(page, 'Share')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/?q=hades&maxKm=25&platforms=switch');

  const friend = await open(page.url());
  await expect(field(friend, 'Search games')).toHaveValue('hades');
  await expect(text(friend, 'No place is set, so these ads are from everywhere.')).toBeVisible();
  await expect(cards(friend)).toHaveText([/Hades.*Berlin/]);
  await tap(friend, 'Choose a place');
  await setPostcode(friend, '01097');
  await expect(text(friend, 'No ads for “hades” match these filters')).toBeVisible();

  await page.goto('/');
  await expect(page).toHaveURL('/?maxKm=25&platforms=switch');
  await expect(cards(page)).toHaveText([/Hades.*5 km/]);
});

test('bad values in an address are ignored', async ({ market, open }) => {
  await publishInTwoCities(market);
  const bad = `q=${'x'.repeat(500)}&priceMin=abc&priceMax=-1&maxKm=7&posted=%E0&methods=x&lat=52&lng=13&cursor=1`;
  const page = await open(`/?${bad}&platforms=amiga,ps4&sort=cheapest`);
  await expect(cards(page)).toHaveText([/Bloodborne.*Köln/]);
  await expect(page).toHaveURL('/?platforms=ps4&sort=cheapest');
});

test('a search that hangs or fails shows so, and mends itself', async ({ market, open }) => {
  await publishInTwoCities(market);
  const page = await open('/');
  await expect(cards(page)).toHaveCount(2);
  const held = [];
  await page.route(SEARCH, route => held.push(route));
  await field(page, 'Search games').fill('blood');
  await expect(page.getByRole('progressbar', { name: 'Loading ads' })).toBeVisible();
  await expect(cards(page)).toHaveCount(0);

  await page.route(SEARCH, fail);
  await Promise.all(held.map(fail));
  await expect(text(page, 'The server broke')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  await page.unroute(SEARCH);
  await expect(cards(page)).toHaveText([/Bloodborne/]);
});

for (const [path, list] of [
  ['/', SEARCH],
  ['/my-ads', /\/me\/ads/],
  ['/offers', /\/me\/negotiations/],
] as const)
  test(`${path} says that a refresh failed or that it is offline`, async ({ market, open }) => {
    const ana = await signUp(market, 'Ana');
    await (await signUp(market, 'Ben')).offer(await ana.publish({ title: 'Hades' }));
    const page = await open(path, ana, { hasTouch: true });
    const title = text(page, /Hades/).last();
    await expect(title).toBeVisible();
    const place = await title.boundingBox();

    await page.context().setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    // Browse also puts its platform chips away.
    if (path !== '/') expect(await title.boundingBox()).toEqual(place);
    await expectAccessible(page);
    await page.context().setOffline(false);
    await expect(page.getByText('You’re offline')).toBeHidden();
    expect(await title.boundingBox()).toEqual(place);

    await page.route(list, fail);
    await expect(async () => {
      await pullToRefresh(page);
      await expect(page.getByText('Could not update')).toBeVisible({ timeout: 2_000 });
    }).toPass();
    await page.unroute(list);
    await expect(page.getByText('Could not update')).toBeHidden();
  });

test('a next page that fails says so and comes by itself', async ({ dataDir, open }) => {
  await mustRun(dataDir, 'seed', '--ads', '40');
  const page = await open('/');
  await page.route(/cursor=/, fail);
  await page.reload();
  await scrollTo(page, text(page, 'The server broke'));
  await page.unroute(/cursor=/);
  await expect(text(page, 'The server broke')).toBeHidden();
  await scrollTo(page, page.locator('[href="/ad/1"]'));
});

async function scrollTo(page, target) {
  await expect(cards(page).first()).toBeVisible();
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
}

test('an ad seen to be gone leaves Browse and the cached page, and the list keeps its place', async ({
  market,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  const ads = [];
  while (ads.length < 14) ads.push(await ana.publish());
  const page = await open('/');
  const card = ad => page.locator(`[href="/ad/${ad.id}"]`);
  await scrollTo(page, card(ads[0]));

  for (const [ad, method, action, shown] of [
    [ads[0], 'POST', '/sold', 'Sold'],
    [ads[1], 'DELETE', '', 'This ad is no longer available'],
    [ads[2], 'POST', '/pause', 'This ad is no longer available'],
  ]) {
    await ana.ok(method, `/ads/${ad.id}${action}`);
    await click(card(ad));
    await expect(text(page, shown).first()).toBeVisible();
    await page.goBack();
    await expect(card(ad)).toHaveCount(0);
    await expect(card(ads[3])).toBeInViewport();
    await expect(card(ads[13])).not.toBeInViewport();
    expect(await stored(page)).not.toContain(`{\\"id\\":\\"${ad.id}\\"`);
  }
  expect(await stored(page)).toContain(`{\\"id\\":\\"${ads[3].id}\\"`);
});

test('an error in Filters goes when its own field is corrected', async ({ open }) => {
  const page = await open('/', undefined, { permissions: [] });
  await tap(page, 'Filters');
  await choose(page, '10 km');
  await field(page, 'Price from').fill('20');
  await field(page, 'Price to').fill('10');
  await tap(page, SHOW_ADS);
  const [place, price] = [page.getByText('needs a place'), page.getByText('cannot be below')];
  await expect(place).toBeVisible();
  await field(page, 'Postcode or town').fill('10115');
  await expect(place).toBeHidden();
  await expect(price).toBeVisible();
  await field(page, 'Price from').fill('5');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(0);
});
