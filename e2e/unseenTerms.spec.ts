// Nothing goes live that its seller has not seen.
import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import {
  addPhotos,
  button,
  cards,
  choose,
  click,
  field,
  goToStep,
  pickGame,
  startAd,
  tap,
  text,
} from './support/actions';
import { expect, test } from './support/test';

const isPublish = request => request.method() === 'POST' && request.url().endsWith('/ads');

test('one game’s terms stay with it in Sell several, where a row can change its platform', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/sell', ana);
  await startAd(page);
  await choose(page, 'A specific game');
  await tap(page, /Choose a game/);
  await pickGame(page, 'bloodborne', 'Bloodborne');
  await page.getByRole('textbox', { name: /^Top-up/ }).fill('20');
  await choose(page, 'I pay');
  await goToStep(page, 'Price');
  await choose(page, 'Open to offers');
  await goToStep(page, 'Game');
  await tap(page, 'Sell several');
  await tap(page, 'Add more');
  await pickGame(page, 'hades', 'Hades');
  await tap(page, 'Next (2)');
  await choose(page, 'Good');
  await field(page, 'Price of Hades').fill('3');
  await tap(page.getByRole('group', { name: 'Hades' }), 'Platform: Switch');
  await choose(page, 'PS4');
  await tap(page, 'Next');
  await expect(page.getByRole('listitem')).toHaveText([/offer.*Bloodborne.*You add 20/i, /^Hades.*PS4.*3 €Good$/]);
  await tap(page, 'Publish 2 games');
  await expect(cards(page)).toHaveCount(2);
  expect(await ana.search('sort=cheapest')).toMatchObject([
    { platformId: 'ps4', priceMode: 'fixed', exchangeMode: 'off' },
    { platformId: 'switch', priceMode: 'offers', exchangeMode: 'specific' },
  ]);
});

test('closing an edit asks, and a resumed one says what it holds', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open(`/ad/${(await ana.publish()).id}`, ana);
  await tap(page, 'Edit');
  await goToStep(page, 'Price');
  await field(page, 'Price').fill('5');
  await tap(page, 'Close');
  await tap(page, 'Keep for later');
  await tap(page, 'Edit');
  await expect(text(page, /^Not saved yet:\s+Price: 5 €/)).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Discard');
  await tap(page, 'Edit');
  await goToStep(page, 'Price');
  await expect(field(page, 'Price')).toHaveValue('25');
});

test('a row that is removed after a lost answer is said to be live', async ({ market, open }) => {
  const page = await open('/sell-several', await signUp(market, 'Ana'));
  await pickGame(page, 'bloodborne', 'Bloodborne');
  await tap(page, 'Next (1)');
  await tap(page, /ondition/);
  await choose(page, 'Good');
  await field(page, 'Price of Bloodborne').fill('9');
  await tap(page, 'Next');
  await page.route('**/me/ads/published*', route => route.abort());
  await page.route('**/ads', route => route.fetch().then(() => route.abort()));
  await Promise.all([page.waitForEvent('requestfailed', isPublish), tap(page, /^Publish/)]);
  await tap(page, 'Back');
  await tap(page, 'Remove Bloodborne');
  await expect(text(page, /^Bloodborne may already be live/)).toBeVisible();
  await page.unrouteAll();
  await page.goto('/my-ads');
  await expect(text(page, /^Bloodborne did go live/).first()).toBeVisible({ timeout: 15_000 });
});

test('so is a draft that is discarded during a slow Publish', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Preview');
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await page.route('**/ads', route => answered.then(() => route.continue()));
  await Promise.all([page.waitForRequest(isPublish), tap(page, 'Publish')]);
  await tap(page, 'Close');
  await tap(page, 'My ads');
  await tap(page, /^Discard draft/);
  await expect(page.getByRole('dialog')).toContainText('may be live');
  await tap(page, 'Discard');
  answer();
  await expect(cards(page).filter({ hasText: 'Breath of the Wild' })).toBeVisible();
  await expect(page.getByText(/did go live|is live/).first()).toBeVisible();
});

test('an ad that is for exchange only is not asked whether it is', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await pickGame(page, 'bloodborne', 'Bloodborne');
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await choose(page, 'Exchange only');
  await tap(page, 'Next');
  await expect(page.getByRole('radio')).toHaveText([/Any game/, /A specific game/]);
});

test('the picker starts new results at their top, and shows that it is loading', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  const results = page.getByRole('button').filter({ hasText: /\d{4} · / });
  await results.nth(15).scrollIntoViewIfNeeded();
  await field(page, 'Search the catalogue').fill('mario');
  await expect(results.first()).toContainText('Mario');
  await expect(results.first()).toBeInViewport();
  await page.route('**/games/search*', () => {});
  await field(page, 'Search the catalogue').fill('halo');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(results).toHaveCount(0);
});

test('a title can be corrected, Back leaves only its form, and another game clears the edition', async ({
  market,
  open,
}) => {
  const page = await open('/', await signUp(market, 'Ana'));
  await tap(page, 'Sell');
  await field(page, 'Search the catalogue').fill('Moon Framer ps4');
  await tap(page, 'List it anyway');
  await expect(field(page, 'Title')).toBeVisible();
  await page.goBack();
  await tap(page, 'List it anyway');
  await tap(page, 'List it anyway');
  await field(page, 'Edition (optional)').fill('Steelbook');
  await tap(page, 'Correct the title');
  await field(page, 'Title').fill('Moon Farmer');
  await click(page.getByRole('dialog').getByRole('button').last());
  await expect(text(page, 'Moon Farmer')).toBeVisible();
  await expect(field(page, 'Edition (optional)')).toHaveValue('Steelbook');
  await tap(page, /Change$/);
  await pickGame(page, 'bloodborne', 'Bloodborne');
  await expect(field(page, 'Edition (optional)')).toHaveValue('');
});

test('an upload goes on when the connection returns', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page, '50');
  await goToStep(page, 'Photos');
  await expect(text(page, /^From 50 €, buyers like/)).toBeVisible();
  await page.context().setOffline(true);
  await addPhotos(page, await jpeg());
  await expect(button(page, 'Retry photo 1')).toBeVisible({ timeout: 20_000 });
  await tap(page, 'Next');
  await expect(text(page, /^A photo waits for the connection/).first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Retry photo 1')).toBeHidden();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await goToStep(page, 'Preview');
  await expect(text(page, /^Seller’s photo/)).toBeVisible();
});

test('an eighth photo from each of two devices leaves the preview, with the error', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const photos = [];
  while (photos.length < 8) photos.push((await ana.upload(await jpeg())).id);
  const ad = await ana.publish({ photos: photos.slice(0, 7) });
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await goToStep(page, 'Photos');
  await Promise.all([page.waitForResponse('**/photos'), addPhotos(page, await jpeg())]);
  await goToStep(page, 'Preview');
  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ photos }));
  await tap(page, 'Save changes');
  await tap(page, 'Continue');
  await expect(text(page, /8 photos at most/)).toBeVisible();
  await expect(page.getByRole('heading', { name: ad.title })).toBeVisible();
});
