import type { Page } from '@playwright/test';
import { signUp } from '#server/testing/client';
import {
  addPhotos,
  button,
  cards,
  choose,
  doubleTap,
  field,
  goToStep,
  pickGame,
  startAd,
  tap,
  text,
  SHOW_ADS,
} from './support/actions';
import { expect, test } from './support/test';

const expectStep = (page: Page, step: number) => expect(text(page, new RegExp(`^Step ${step} of 7.*`))).toBeVisible();

/** The app undoes the browser's move and steps back itself, so this waits for both. */
async function backTo(page: Page, step: number) {
  await page.evaluate(() => history.back());
  await expectStep(page, step);
  await expect(page).toHaveURL(/\/sell/);
}

test('a slow Publish locks the form, and its late answer leaves another wizard alone', async ({ market, open }) => {
  const page = await open('/', await signUp(market, 'Ana'));
  await tap(page, 'Sell');
  await startAd(page);
  await goToStep(page, 'Preview');
  const held = [];
  await page.route('**/ads', route => void held.push(route));
  await tap(page, 'Publish');
  await expect(button(page, 'Step 3: Price')).toBeDisabled();
  await expect(button(page, 'Back')).toBeDisabled();
  await tap(page, 'Close');
  await tap(page, 'Sell');
  await pickGame(page, 'okami', 'Ōkami');
  await choose(page, 'Wii');
  await held[0].continue();
  await expect(text(page, 'Your ad is live')).toBeVisible();
  await tap(page, 'Next');
  await expectStep(page, 2);
});

test('a Publish that times out says so until it goes through', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Preview');
  await page.route('**/ads', () => {}, { times: 1 });
  await tap(page, 'Publish');
  await expect(text(page, /did not answer/)).toBeVisible({ timeout: 60_000 });
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveCount(1);
  await expect(text(page, /did not answer/)).toBeHidden();
});

test('Next scrolls to an error below the fold, each time', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'), { viewport: { width: 360, height: 560 } });
  await startAd(page);
  await choose(page, 'Any game');
  await field(page, 'Top-up (optional)').fill('10');
  const error = text(page, 'Choose who pays the top-up');
  for (let press = 0; press < 2; press++) {
    await button(page, 'Step 1: Game').hover();
    await expect(error).not.toBeInViewport();
    await tap(page, 'Next');
    await expect(error).toBeInViewport({ ratio: 1 });
  }
});

test('a sheet scrolls to its error too', async ({ open }) => {
  const page = await open('/', undefined, { viewport: { width: 360, height: 480 } });
  await tap(page, /^Filters/);
  const price = page.getByRole('dialog').locator('input[inputmode=decimal]').first();
  await price.fill('lots');
  await price.evaluate(input => {
    for (let box = input.parentElement; box; box = box.parentElement) box.scrollTop = 0;
  });
  await expect(price).not.toBeInViewport();
  await tap(page.getByRole('dialog'), SHOW_ADS);
  await expect(price).toBeInViewport();
});

for (const way of ['Sell', 'its address', 'a reload']) {
  test(`the browser’s Back goes one step back in a wizard opened by ${way}`, async ({ market, open }) => {
    const page = await open(way === 'its address' ? '/sell' : '/', await signUp(market, 'Ana'));
    if (way !== 'its address') await tap(page, 'Sell');
    await startAd(page);
    if (way === 'a reload') await page.reload();
    await expectStep(page, 4);
    for (const step of [3, 2, 1]) await backTo(page, step);
    await page.goBack();
    await expect(button(page, 'Sell')).toBeVisible();
    await expect(button(page, 'Next')).toBeHidden();
  });
}

test('Close leaves at once, and Back after publishing opens no wizard', async ({ market, open }) => {
  const page = await open('/', await signUp(market, 'Ana'));
  await tap(page, 'My ads');
  await tap(page, 'Sell');
  await startAd(page);
  await backTo(page, 3);
  await tap(page, 'Close');
  await tap(page, /Breath of the Wild.*Draft/);
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(page).toHaveURL(/my-ads/);
  await page.goBack();
  await expect(page).toHaveURL(`${market.url}/`);
});

for (const gapMs of [150, 300]) {
  test(`two taps ${gapMs} ms apart on the last Next do not publish`, async ({ market, open }) => {
    const page = await open('/sell', await signUp(market, 'Ana'));
    await startAd(page);
    await goToStep(page, 'Photos');
    await doubleTap(button(page, 'Next'), gapMs, () => expectStep(page, 7));
    await expect(button(page, 'Back')).toBeEnabled();
    expect(await market.visitor.search()).toEqual([]);
  });
}

test('a refused photo says why, and the ad goes without it', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Photos');
  await addPhotos(page, Buffer.from('no picture'));
  await expect(text(page, /^Photo 1: .*/)).toBeVisible();
  await tap(page, 'Next');
  await expect(text(page, /left out of the ad/)).toBeVisible();
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveCount(1);
});
