import { signUp, ZELDA } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import {
  addPhotos,
  button,
  cards,
  choose,
  click,
  doubleTap,
  field,
  fillProfile,
  goToStep,
  pickGame,
  signIn,
  startAd,
  tap,
  text,
  tick,
} from './support/actions';
import { myAds } from './support/actions';
import { expect, test } from './support/test';

test('checks 1 and 2: a new member signs in from Sell and publishes', async ({ market, open }) => {
  const page = await open('/');
  await expect(page.getByText(/^Buy, sell and exchange used console games/)).toBeVisible();
  await tap(page, 'Sell');
  await expect(page.getByRole('heading', { name: 'Sign in to sell a game' })).toBeVisible();
  await signIn(page, market, 'ana@example.com');
  await fillProfile(page, 'Ana', '99999');
  await expect(page.getByText('Try typing the town')).toBeVisible();
  await fillProfile(page, 'Ana', '10967');
  await startAd(page);
  for (let step = 4; step < 7; step++) await tap(page, 'Next');
  await doubleTap(button(page, 'Publish'), 150, async () => {});

  await expect(page.getByRole('tab', { name: 'Active', selected: true })).toBeVisible();
  await expect(myAds(page)).toHaveText([/Breath of the Wild.*Switch · Good.*25 €/]);
  await tap(page, 'Browse');
  await expect(cards(page)).toHaveText([/25 €.*Breath of the Wild/]);
  expect(await market.visitor.search()).toHaveLength(1);
});

test('check 3: cash on delivery without a cost blocks publishing', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await tap(page, 'Next');
  await tick(page, 'Cash on delivery');
  await goToStep(page, 'Preview');
  await expect(text(page, 'Delivery cost required')).toBeVisible();
  await expect(button(page, 'Publish')).toBeHidden();
});

test.describe('with the demo’s pictures', () => {
  test.use({ demo: true });

  test('check 4: the preview fills itself from the catalogue', async ({ market, open }) => {
    const page = await open('/sell', await signUp(market, 'Ana'));
    await startAd(page);
    await goToStep(page, 'Preview');
    const named = name => page.getByRole('img', { name });
    for (const picture of [named(`Cover of ${ZELDA}`), named('Screenshot 1').locator('img').first()]) {
      await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
    }
    await expect(page.getByText('Link wakes after a hundred years')).not.toContainText('when you feel ready');
    await tap(page, 'Show more');
    await expect(page.getByText('when you feel ready')).toBeVisible();
  });
});

test('check 5: a top-up needs its payer', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await choose(page, 'A specific game');
  await tap(page, /Choose a game/);
  await pickGame(page, 'okami', 'Ōkami');
  await field(page, 'Top-up (optional)').fill('10');
  await tap(page, 'Next');
  await expect(text(page, 'Choose who pays the top-up')).toBeVisible();
  await choose(page, 'The buyer pays');
  await expect(text(page, 'Choose who pays the top-up')).toBeHidden();
  await goToStep(page, 'Preview');
  await expect(text(page, 'The buyer adds 10 €')).toBeVisible();
});

test('a draft survives a restart, cannot be published offline, and sets up the next one', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page, '12,5 €');
  await goToStep(page, 'Handover');
  await tick(page, 'Cash on delivery');
  await field(page, 'Delivery cost').fill('3,90');
  await page.reload();
  await expect(field(page, 'Delivery cost')).toHaveValue('3,90');
  await page.goto('/my-ads');
  await tap(page, /Breath of the Wild.*Draft/);
  await goToStep(page, 'Preview');

  await page.context().setOffline(true);
  await expect(page.getByText('Your draft is saved on this device')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await page.context().setOffline(false);
  await tap(page, 'Publish');
  await expect(myAds(page)).toHaveText([/12\.50 €/]);
  await expect(text(page, 'Drafts on this device')).toBeHidden();

  await tap(page, 'Sell');
  await expect(page.getByRole('checkbox', { name: 'Switch', exact: true })).toBeChecked();
  await startAd(page);
  await tap(page, 'Next');
  await expect(field(page, 'Delivery cost')).toHaveValue('3,90');
});

test('a publish whose answer was lost makes one ad, with the latest changes', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Preview');
  await page.route('**/ads', route => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/ads')),
    tap(page, 'Publish'),
  ]);
  await goToStep(page, 'Price');
  await field(page, 'Price').fill('30');
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(myAds(page)).toHaveText([/30 €/]);
});

test('a failing upload is retried three times, then offers a button', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Photos');
  let tries = 0;
  await page.route('**/photos', route => route.fulfill({ status: 500, json: { message: `Try ${++tries} failed` } }));
  await addPhotos(page, await jpeg());
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  await expect(button(page, 'Retry photo 1')).toBeVisible();
  expect(tries).toBe(4);
  await tap(page, 'Next');
  await expect(page.getByText('A photo was not uploaded: Try 4 failed')).toBeVisible();

  await page.unroute('**/photos');
  await tap(page, 'Retry photo 1');
  await addPhotos(page, ...Array(9).fill(await jpeg()));
  await expect(text(page, 'Photos (8 of 8)')).toBeVisible();
  await expect(button(page, 'From library')).toBeDisabled();
  await tap(page, 'Next');
  await tap(page, 'Publish');
  await click(cards(page));
  await expect(text(page, 'Seller’s photo · 1/8')).toBeVisible();
});

test('the owner edits, pauses, resumes and deletes an ad', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ price: '12,50' });
  const page = await open(`/ad/${ad.id}`, ana);
  await tap(page, 'Edit');
  await field(page, 'Edition (optional)').fill('Steelbook');
  await goToStep(page, 'Price');
  await expect(field(page, 'Price')).toHaveValue('12.50');
  await goToStep(page, 'Handover');
  await tap(page, 'Change');
  await field(page, 'Postcode or town').fill('koeln');
  await click(button(page, /^Köln/).first());
  await goToStep(page, 'Preview');
  await tap(page, 'Save changes');
  await tap(page, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(text(page, 'Nintendo Switch · 2017 · Steelbook')).toBeVisible();
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 12.5, town: 'Köln', status: 'paused' });

  await page.goto('/my-ads');
  await click(page.getByRole('tab', { name: 'Paused' }));
  await click(cards(page));
  await tap(page, 'Resume');
  await expect(button(page, 'Pause')).toBeVisible();
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(page.getByRole('heading', { name: 'My ads' })).toBeVisible();
  await page.goto(`/ad/${ad.id}`);
  await expect(text(page, 'This ad is no longer available')).toBeVisible();
});

test('the picker takes a request for a missing game, and says when search is down', async ({
  market,
  dataDir,
  open,
}) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await field(page, 'Search the catalogue').fill('Moon Farmer 9');
  await expect(text(page, 'Game not found')).toBeVisible();
  await tap(page, 'Request addition');
  await expect(page.getByText('We have your request')).toBeVisible();
  expect(await mustRun(dataDir, 'requests')).toContain('1\tMoon Farmer 9');

  await page.route('**/games/search*', route => route.fulfill({ status: 503, json: { message: 'Busy' } }));
  await field(page, 'Search the catalogue').fill('halo');
  await expect(text(page, 'Search unavailable, try again')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(button(page, /Halo 3(?!:)/)).toBeVisible();
});

test('an ended session asks for sign-in where the member is, and signing in leads back to the draft', async ({
  market,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/', ana);
  // The stream would tell of it before Publish does.
  await page.route('/me/events', () => {});
  await page.goto('/sell');
  await startAd(page, '41');
  await goToStep(page, 'Preview');
  await ana.ok('POST', '/auth/signout');
  await tap(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'Sign in to sell a game' })).toBeVisible();
  await signIn(page, market, 'ana@example.com');
  await tap(page, 'Publish');
  await expect(myAds(page)).toHaveText([/41 €/]);
});
