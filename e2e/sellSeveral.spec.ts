import type { Page } from '@playwright/test';
import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { LIMITS } from '#src/utils/rules/core/limits';
import {
  addPhotos,
  button,
  cards,
  choose,
  click,
  countTaps,
  doubleTap,
  field,
  pickGame,
  tap,
  text,
  tick,
} from './support/actions';
import { LOOKS } from './support/looks';
import { addShelfRows } from './support/storage';
import { expect, test } from './support/test';

const [KART, ODYSSEY, BLOODBORNE] = ['Mario Kart 8 Deluxe', 'Super Mario Odyssey', 'Bloodborne'];
const row = (page: Page, title: string) => page.getByRole('group', { name: title, exact: true });
const price = (page: Page, title: string) => field(page, `Price of ${title}`);
const isPublish = request => request.method() === 'POST' && request.url().endsWith('/ads');
const pricesOn = async market => (await market.visitor.search('sort=cheapest')).map(ad => [ad.title, ad.price]);

/** Types with the keyboard, so it works only while the field keeps its focus. */
async function pick(page: Page, title: string) {
  await expect(field(page, 'Search the catalogue')).toBeFocused();
  await expect(field(page, 'Search the catalogue')).toHaveValue('');
  await page.keyboard.insertText(title);
  const results = page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
  await expect(
    page
      .getByRole('button')
      .filter({ hasText: /\d{4} · / })
      .first(),
  ).toContainText(title);
  await click(results.first());
}

/** From the picker to the last step, at 10 €, 11 € and so on. */
async function fillShelf(page: Page, titles: string[]) {
  for (const title of titles) await pick(page, title);
  await tap(page, `Next (${titles.length})`);
  await choose(page, 'Good');
  for (const [index, title] of titles.entries()) await price(page, title).fill(String(10 + index));
  await tap(page, 'Next');
}

/** Lets the server make the nth ad, and drops its answer. The app hears nothing more until the routes are lifted. */
async function publishLosing(page: Page, nth: number) {
  let count = 0;
  await page.route('**/me/ads/published*', route => route.abort());
  await page.route('**/ads', route =>
    isPublish(route.request()) && ++count === nth ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await Promise.all([page.waitForEvent('requestfailed', isPublish), tap(page, /^Publish/)]);
}

test('ten games take at most 30 taps, from the Sell tab to My ads', async ({ market, open }) => {
  const shelf = [
    [KART],
    [ODYSSEY],
    ['The Legend of Zelda: Breath of the Wild'],
    ['Pokémon Sword'],
    ['Elden Ring', 'PS4'],
    ['Red Dead Redemption 2'],
    [BLOODBORNE],
    ['Halo Infinite', 'Xbox One'],
    ['Forza Horizon 5'],
    ['Final Fantasy XIII', 'PS3'],
  ];
  const page = await open('/', await signUp(market, 'Ana'));
  const tapsSoFar = await countTaps(page);
  await tap(page, 'Sell');
  await tap(page, 'Sell several');
  await expect(text(page, 'Pick your games one after another')).toBeVisible();
  for (const [title, platform] of shelf) {
    await pick(page, title);
    if (platform) await choose(page, platform);
  }
  await tap(page, 'Next (10)');
  await choose(page, 'Good');
  for (const title of [KART, BLOODBORNE, 'Elden Ring']) {
    await tap(row(page, title), 'Condition: Good');
    await click(page.getByRole('dialog').getByRole('radio', { name: /^Worn/ }));
  }
  await click(price(page, KART));
  for (const index of shelf.keys()) {
    await page.keyboard.insertText(String(10 + index));
    await page.keyboard.press('Enter');
  }
  await tap(page, 'Next');
  await tap(page, 'Publish 10 games');
  await expect(cards(page)).toHaveCount(10);
  await expect(page).toHaveURL(/my-ads/);
  await expect(text(page, 'Drafts on this device')).toBeHidden();

  const taps = await tapsSoFar();
  console.log(`Ten games took ${taps} taps`);
  expect(taps).toBeGreaterThan(2 * shelf.length);
  expect(taps).toBeLessThanOrEqual(30);
  const ads = await market.visitor.search('sort=cheapest');
  expect(ads.map(ad => [ad.title, ad.price])).toEqual(shelf.map(([title], index) => [title, 10 + index]));
  expect(ads.map(ad => ad.platformId).join()).toBe('switch,switch,switch,switch,ps4,ps4,ps4,xboxone,xboxone,ps3');
  expect(ads.filter(ad => ad.condition === 'worn')).toHaveLength(3);
});

test('after a lost answer and a restart, the rest is published and nothing twice', async ({ market, open }) => {
  const page = await open('/sell-several', await signUp(market, 'Ana'));
  await fillShelf(page, [KART, ODYSSEY, BLOODBORNE]);
  await publishLosing(page, 2);
  await expect(button(page, 'Publish 2 games')).toBeVisible();
  await page.unrouteAll();
  await page.goto('/my-ads');
  await tap(page, /^Bloodborne.*Draft/);
  await expect(price(page, BLOODBORNE)).toHaveValue('12');
  await tap(page, 'Next');
  await doubleTap(button(page, 'Publish 1 game'), 100, async () => {});
  await expect(cards(page)).toHaveCount(3);
  expect(await pricesOn(market)).toEqual([
    [KART, 10],
    [ODYSSEY, 11],
    [BLOODBORNE, 12],
  ]);
});

for (const isChangedElsewhere of [false, true]) {
  test(`a row edited after a lost answer ${isChangedElsewhere ? 'undoes no change from elsewhere' : 'is one ad with the latest terms'}`, async ({
    market,
    open,
  }) => {
    const ana = await signUp(market, 'Ana');
    const page = await open('/sell-several', ana);
    await fillShelf(page, [KART, ODYSSEY]);
    await publishLosing(page, 1);
    await tap(page, 'Back');
    await price(page, KART).fill('5');
    const [{ id }] = await ana.search();
    if (isChangedElsewhere) await ana.ok('PUT', `/ads/${id}`, await ana.adBody({ title: KART, price: 7 }));
    await page.unrouteAll();
    await page.reload();
    await expect(text(row(page, KART), /already published/)).toBeVisible();
    await tap(page, 'Next');
    await tap(page, 'Publish 2 games');
    await expect(cards(page)).toHaveCount(2);
    expect(await pricesOn(market)).toEqual([
      [KART, isChangedElsewhere ? 7 : 5],
      [ODYSSEY, 11],
    ]);
    await expect(button(page, /Already published/)).toHaveCount(Number(isChangedElsewhere));
  });
}

test('a shelf is filled in offline, and published once the connection is back', async ({ market, open }) => {
  const page = await open('/sell-several', await signUp(market, 'Ana'));
  for (const title of [KART, ODYSSEY]) await pick(page, title);
  await page.context().setOffline(true);
  await tap(page, 'Next (2)');
  await choose(page, 'Good');
  for (const title of [KART, ODYSSEY]) await price(page, title).fill('9');
  await tap(page, 'Next');
  await expect(button(page, 'Publish 2 games')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Publish 2 games')).toBeEnabled();
  await tap(page, 'Publish 2 games');
  await expect(cards(page)).toHaveCount(2);
});

test('a refused row stays with its reason, and a merged game is published as what it became', async ({
  market,
  dataDir,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  const body = await ana.adBody({ title: KART });
  for (let count = 0; count < LIMITS.activeAdsForOneGame; count++) await ana.ok('POST', '/ads', body);
  const { message, fields } = (await ana.call('POST', '/ads', body)).body;
  const page = await open('/sell-several', ana);
  await pick(page, KART);
  await field(page, 'Search the catalogue').fill('Yharnam Nights ps4');
  await tap(page, 'List it anyway');
  await expect(field(page, 'Title')).toHaveValue('Yharnam Nights');
  await tap(page, 'List it anyway');
  await pick(page, ODYSSEY);
  await tap(page, 'Next (3)');
  await choose(page, 'Good');
  for (const title of [KART, 'Yharnam Nights', ODYSSEY]) await price(page, title).fill('9');
  await tap(page, 'Next');
  await expect(text(row(page, 'Yharnam Nights'), /^Add a photo/)).toBeVisible();
  await mustRun(dataDir, 'merge', (await ana.game('Yharnam Nights')).id, (await ana.game(BLOODBORNE)).id);
  await page.reload();
  await tap(page, `Photos of ${BLOODBORNE}`);
  await addPhotos(page, await jpeg());
  await tap(page, 'Done');
  await expect(text(page, /1 photo$/)).toBeVisible();
  await tap(page, 'Next');
  await tap(page, 'Publish 3 games');
  const reason = text(row(page, KART), String(Object.values(fields ?? {})[0] ?? message));
  await expect(reason).toBeVisible();
  await page.reload();
  await expect(reason).toBeVisible();
  expect(await ana.search('priceMax=9')).toMatchObject([
    { title: ODYSSEY, thumbnailUrl: null },
    { title: BLOODBORNE, thumbnailUrl: expect.any(String) },
  ]);
});

test('a full shelf asks for few guides, takes no more games, and scrolls to a far error', async ({ market, open }) => {
  const page = await open('/sell-several', await signUp(market, 'Ana'));
  await fillShelf(page, [KART, ODYSSEY]);
  const rows = Array.from({ length: LIMITS.gamesOnShelf - 2 }, (_, index) => ({ gameId: String(1 + (index % 100)) }));
  await addShelfRows(page, rows.with(-20, { gameId: '1', price: '' }));
  const guides = new Set();
  page.on('request', request => request.url().includes('/market') && guides.add(request.url()));
  await page.reload();
  await expect(text(page, 'No prices for this game yet').first()).toBeVisible();
  expect(guides.size).toBeLessThanOrEqual(12);
  await tap(page, 'Next');
  await expect(text(page, 'Price required')).toBeInViewport();
  await tap(page, 'Add more');
  await expect(text(page, /^A list holds 200 games/)).toBeVisible();
});

for (const { name, options, look } of LOOKS) {
  test(`each step can be read and used: ${name}`, async ({ market, open }) => {
    const ana = await signUp(market, 'Ana');
    for (const asked of [20, 24, 31])
      await (await signUp(market, `Seller${asked}`)).publish({ title: KART, price: asked });
    const page = await open('/sell', ana, options);
    await pickGame(page, 'mario kart 8', KART);
    await look(page, 'several-entry');
    await tap(page, 'Sell several');
    await expect(button(page, 'Next (1)')).toBeVisible();
    await pick(page, BLOODBORNE);
    await pick(page, 'Halo Infinite');
    await look(page, 'several-pick');
    await choose(page, 'Xbox One');
    await tap(page, 'Next (3)');
    await tap(page, 'Use 24 €');
    await expect(price(page, KART)).toHaveValue('24');
    await choose(page, 'Good');
    await tap(page, 'Next');
    await expect(text(row(page, BLOODBORNE), 'Price required')).toBeInViewport();
    await look(page, 'several-rows');
    await price(page, BLOODBORNE).fill('8');
    await tap(page, 'Remove Halo Infinite');
    await tap(page, 'Next');
    await tick(page, 'Cash on delivery');
    await tap(page, 'Publish 2 games');
    await expect(text(page, 'Delivery cost required')).toBeInViewport();
    await look(page, 'several-terms');
    await tap(page, 'Close');
    await page.goto('/my-ads');
    await expect(button(page, /Draft · 2 games/)).toBeVisible();
    await look(page, 'several-draft');
  });
}
