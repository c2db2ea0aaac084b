import { signUp } from '#server/testing/client';
import { button, cards, choose, field, tap, text, tick, SHOW_ADS } from './support/actions';
import { expect, test } from './support/test';

const search = (page, typed) => field(page, 'Search games').fill(typed);

test('Browse names a corrected spelling, and says why a search found nothing', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Bloodborne' });
  for (let copy = 0; copy < 3; copy++) await ana.publish({ platformId: 'switch' });
  const page = await open('/');
  await search(page, 'bloodbrone');
  await expect(page.getByRole('status')).toHaveText(/^Showing results for “bloodborne”$/i);
  await expect(cards(page)).toHaveText([/Bloodborne/]);

  await search(page, 'metroid dread');
  await expect(text(page, 'Nobody is selling Metroid Dread right now')).toBeVisible();
  await search(page, 'dreamcast');
  await expect(text(page, 'Nobody is selling Dreamcast games right now')).toBeVisible();
  await search(page, 'wqjvxzk');
  await expect(text(page, 'We know no game called “wqjvxzk”')).toBeVisible();
  await tap(page, 'Show all ads');
  await expect(cards(page)).toHaveCount(4);

  await search(page, 'zelda ps4');
  await expect(text(page, 'No ads for “zelda” on PS4')).toBeVisible();
  await tap(page, '3 ads on Switch');
  await expect(cards(page)).toHaveCount(3);
  await expect(page).toHaveURL('/?q=zelda&platforms=switch');
  await expect(page.getByRole('status')).toBeHidden();
});

test('a miss offers a wider distance, or to drop the filters, and keeps the query', async ({ market, open }) => {
  const far = await signUp(market, 'Far', { country: 'DE', postcode: '16225' });
  for (const title of ['Hades', 'Hades', 'Bloodborne']) await far.publish({ title });
  const page = await open('/?q=hades');
  await tap(page, 'Filters');
  await field(page, 'Postcode or town').fill('10115');
  await choose(page, '10 km');
  await tap(page, SHOW_ADS);
  await expect(text(page, 'No ads for “hades” match these filters')).toBeVisible();
  await tap(page, '2 ads within 50 km');
  await expect(cards(page)).toHaveCount(2);
  await expect(page).toHaveURL('/?q=hades&maxKm=50');

  await page.goto('/?q=hades&priceMax=5');
  await tap(page, '2 ads without filters');
  await expect(cards(page)).toHaveCount(2);
  await expect(page).toHaveURL('/?q=hades');

  await page.goto('/?priceMax=5');
  await expect(text(page, 'No ads match these filters')).toBeVisible();
  await expect(button(page, 'Reset filters')).toBeVisible();
});

test('the default order is Best match while there is text, and is sent as no sort', async ({ open }) => {
  const page = await open('/?sort=cheapest');
  await tap(page, 'Filters · 1');
  await expect(page.getByRole('radio', { name: 'Newest' })).toBeVisible();
  await tap(page, 'Close');
  await search(page, 'hades');
  await expect(page).toHaveURL(/q=hades/);
  await tap(page, 'Filters · 1');
  await choose(page, 'Best match');
  const [request] = await Promise.all([page.waitForRequest(/ads\/search/), tap(page, SHOW_ADS)]);
  expect(new URL(request.url()).search).toBe('?q=hades');
});

test('Filters unfolds every platform, and a rare one that is chosen stays in view', async ({ open }) => {
  const page = await open('/');
  const platforms = page.getByRole('group', { name: 'Platforms' });
  await tap(page, 'Filters');
  await expect(platforms.getByRole('checkbox')).toHaveCount(10);
  await tap(page, 'More platforms');
  await expect(platforms.getByRole('checkbox')).toHaveCount(30);
  await tick(platforms, 'Mega Drive');
  await tap(page, SHOW_ADS);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Mega Drive']);
  await expect(page.getByRole('checkbox', { checked: true })).toBeInViewport();
});
