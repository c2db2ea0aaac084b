// What brings a player back: a page that shows at once, saved searches, watched ads and what is new.
import { signUp, ZELDA } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { adBodies } from '#server/testing/games';
import { button, cards, choose, click, doubleTap, field, SHOW_ADS, signIn, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const COLOGNE = { country: 'DE', postcode: '50667' };

const wholeCards = page =>
  cards(page).evaluateAll(all => {
    const list = all[0].closest('[role=main]').getBoundingClientRect();
    return all.filter(card => card.getBoundingClientRect().bottom <= list.bottom).length;
  });

test('Browse works before the app runs, and hands over what was typed without a jump', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const title of ['Hades', ZELDA]) await ana.publish({ title });
  const page = await open('/account');
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/assets/index-*.js', route => held.then(() => route.continue()));
  await page.evaluate(() => location.assign('/'));
  await expect(page.locator('#first-view .cards a')).toHaveText([/Zelda/, /Hades/]);
  const before = await cards(page).first().boundingBox();
  await page.screenshot({ path: 'test-results/screens/first-view-browse.png' });
  await field(page, 'Search games').fill('ha');
  release();
  await page.locator('#first-view').waitFor({ state: 'detached' });
  await page.keyboard.type('des');
  await expect(field(page, 'Search games')).toHaveValue('hades');
  await expect(cards(page)).toHaveText([/Hades/]);
  await field(page, 'Search games').fill('');
  await expect(cards(page)).toHaveCount(2);
  expect(await cards(page).first().boundingBox()).toEqual(before);
});

test('the app opens offline, with the last cards and their search, and needs no server for its screens', async ({
  market,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  for (const title of ['Hades', ZELDA]) await ana.publish({ title });
  const page = await open('/', undefined, { serviceWorkers: 'allow' });
  await field(page, 'Search games').fill('zelda');
  await expect(cards(page)).toHaveCount(1);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(cards(page)).toHaveText([/Zelda/]);
  await expect(field(page, 'Search games')).toHaveValue('zelda');
  await expect(text(page, 'The last results for “zelda”')).toBeVisible();
  await tap(page, 'Offers');
  await expect(field(page, 'E-mail address')).toBeVisible();
});

for (const { name, options, look } of LOOKS) {
  test(`Browse and an ad put the facts first: ${name}`, async ({ market, open }) => {
    const [ana, ben] = [await signUp(market, 'Ana', COLOGNE), await signUp(market, 'Ben')];
    for (const body of await adBodies(ana, 12)) await ana.ok('POST', '/ads', body);
    for (const price of [30, 32])
      await (await signUp(market, `Seller${price}`)).publish({ title: 'Super Metroid', price });
    const photos = [(await ana.upload(await jpeg())).id, (await ana.upload(await jpeg())).id];
    await ana.publish({ title: 'Super Metroid', price: 20, photos, exchangeMode: 'any' });
    const page = await open('/', ben, options);
    await expect(cards(page).first()).toContainText(/Köln.*\d+ km/);
    await expect.poll(() => wholeCards(page)).toBeGreaterThanOrEqual(name === 'phone' ? 5 : 8);
    await click(cards(page).first());
    for (const fact of ['Good', /^Köln · \d+ km away/, 'Below the usual 30 €'])
      await expect(text(page, fact)).toBeInViewport({ ratio: 1 });
    await look(page, 'facts-ad');
    await click(page.getByRole('link', { name: /^All copies/ }));
    await expect(text(page, '3 copies · Nearest first')).toBeVisible();
    await expect(cards(page).filter({ visible: true }).last()).toContainText(/20 €.*Good.*Ana.*Köln/);
    await look(page, 'facts-game');
  });

  test(`a visitor saves a search and watches an ad, and finds the news on Wishlist: ${name}`, async ({
    market,
    open,
  }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    const ad = await ana.publish({ title: 'Super Metroid', price: 40 });
    await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId, maxPrice: 30 });
    await ben.ok('POST', '/me/wishlist', { gameId: (await ben.game('Hades')).id });
    const page = await open('/?platforms=snes', undefined, options);
    await tap(page, 'Save search');
    await signIn(page, market, 'ben@example.com');
    await tap(page, 'E-mail me');
    await expect(button(page, 'Search saved')).toBeVisible();
    await click(cards(page));
    await click(page.getByRole('switch', { name: 'Watch this ad' }));
    await expect(page.getByRole('switch', { name: 'Watch this ad' })).toBeChecked();
    await look(page, 'watching');
    await tap(page, 'Back');

    await ana.ok('PUT', `/ads/${ad.id}/price`, { price: 35 });
    await ana.publish({ title: 'Super Metroid', price: 80, priceMode: 'offers' });
    await tap(page, /^Wishlist/);
    await expect(page.getByRole('article')).toHaveText([
      /Metroid.*Above your limit/,
      /SNES1 new ad/,
      /Metroid.*35 €/,
      /Hades/,
    ]);
    await look(page, 'wishlist-sections');
    await tap(page, 'Remove Super Metroid');
    await tap(page, 'Undo');
    await expect(page.getByRole('article')).toHaveCount(4);
    await click(text(page, '1 new ad'));
    await expect(cards(page)).toHaveText([/80 €.*Just in/, /^35 €(?!.*Just in)/]);
    await look(page, 'saved-search');
    await tap(page, /^Wishlist/);
    await expect(text(page, 'No new ads')).toBeVisible();
  });
}

test('a phone on its side still shows whole ads', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const body of await adBodies(ana, 6)) await ana.ok('POST', '/ads', body);
  const page = await open('/', undefined, { viewport: { width: 844, height: 390 } });
  await expect.poll(() => wholeCards(page)).toBeGreaterThanOrEqual(4);
  await page.screenshot({ path: 'test-results/screens/browse-sideways.png' });
});

test('Browse marks what has come since the last visit', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Hades' });
  const page = await open('/');
  await expect(cards(page)).toHaveCount(1);
  await page.waitForFunction(() => localStorage.visits);
  await ana.publish();
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  for (let loads = 0; loads < 2; loads++) {
    await page.reload();
    await expect(cards(page)).toHaveText([/Just in/, /^(?!.*Just in)/]);
  }
});

test('a miss offers a wider distance, and its wish watches the place that was searched', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ana.publish({ title: 'Hades' });
  const page = await open('/', ben);
  await tap(page, 'Filters');
  await expect(button(page, 'Show 1 ad')).toBeVisible();
  await tap(page, 'Change');
  await field(page, 'Postcode or town').fill('50667');
  await choose(page, '25 km');
  await tap(page, SHOW_ADS);
  await expect(button(page, '1 ad at any distance')).toBeVisible();
  await field(page, 'Search games').fill('bloodborne');
  await expect(page.getByRole('link', { name: 'About Bloodborne' })).toBeVisible();
  await tap(page, 'Add Bloodborne to wishlist');
  await expect(text(page, /within 25 km of .*Köln/)).toBeVisible();
});

test('the full-screen photo counts quick taps, and Back closes only it', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const photos = [];
  while (photos.length < 4) photos.push((await ana.upload(await jpeg())).id);
  const ad = await ana.publish({ photos });
  const page = await open('/');
  await click(cards(page));
  await tap(page, /full screen/i);
  const viewer = page.getByRole('dialog');
  await doubleTap(button(viewer, /^Next/), 100, async () => {});
  await expect(text(viewer, /3\/4$/)).toBeVisible();
  await page.goBack();
  await expect(viewer).toBeHidden();
  await expect(page).toHaveURL(`/ad/${ad.id}`);
});

test('Browse has the new ads on a return from another tab, and a platform’s name links to no game', async ({
  market,
  open,
}) => {
  const page = await open('/');
  await tap(page, 'Wishlist');
  await (await signUp(market, 'Ana')).publish({ title: 'Bloodborne' });
  await tap(page, 'Browse');
  await expect(cards(page)).toHaveCount(1);
  const gameLink = page.locator('a[href^="/game/"]');
  await field(page, 'Search games').fill('bloodborne');
  await expect(gameLink).toBeVisible();
  await field(page, 'Search games').fill('ps4 games');
  await expect(page).toHaveURL(/ps4/);
  await expect(cards(page)).toHaveCount(1);
  await expect(gameLink).toBeHidden();
});
