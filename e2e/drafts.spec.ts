import type { Page } from '@playwright/test';
import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { button, choose, field, goToStep, startAd, tap, text } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const CHANGED = 'This ad has changed since you began to edit it';

const change = async (member, ad, changes) =>
  member.ok('PUT', `/ads/${ad.id}`, await member.adBody({ platformId: ad.platformId, ...changes }));

async function setPrice(page: Page, price: string) {
  await goToStep(page, 'Price');
  await field(page, 'Price').fill(price);
  await goToStep(page, 'Preview');
}

async function save(page: Page) {
  await tap(page, 'Save changes');
  await expect(button(page, 'Edit')).toBeVisible();
}

/** Presses the button, lets the server do the work, and drops its answer. */
async function loseAnswer(page: Page, label: string) {
  const isWrite = request => request.method() !== 'GET';
  await page.route(/\/ads(\/\d+)?$/, route =>
    isWrite(route.request()) ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await Promise.all([page.waitForEvent('requestfailed', isWrite), tap(page, label)]);
  await page.unrouteAll();
}

async function publishUnheard(market, open) {
  const ana = await signUp(market, 'Ana');
  const page = await open('/sell', ana);
  await startAd(page);
  await goToStep(page, 'Preview');
  await loseAnswer(page, 'Publish');
  return { ana, page, ad: (await ana.search())[0] };
}

test('another condition declines offers only after a question, also one that came meanwhile', async ({
  market,
  open,
}) => {
  const [ana, ben, cem] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cem')];
  const ad = await ana.publish();
  await ben.offer(ad);
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await tap(page, 'Next');
  await choose(page, 'Worn');
  await expect(text(page, /will decline 1 pending offer/)).toBeVisible();
  await cem.offer(ad);
  await goToStep(page, 'Preview');
  await tap(page, 'Save changes');
  await expect(text(page, 'Decline 2 pending offers?')).toBeVisible();
  await tap(page, 'Not now');
  expect(await ben.offers('sent')).toMatchObject([{ status: 'pending' }]);
  await tap(page, 'Save changes');
  await tap(page, 'Save and decline');
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined' }]);
});

test('a reserved ad says at once that its item cannot change', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish();
  await ana.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await expect(text(page, /Call that deal off before/)).toBeVisible();
  await tap(page, 'Next');
  await choose(page, 'Worn');
  await tap(page, 'Next');
  await expect(text(page, /Change this back/)).toBeVisible();
});

test('an abandoned edit carries only its own changes over to the newer ad', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  const page = await open(`/ad/${ad.id}`, ana);
  await tap(page, 'Edit');
  await field(page, 'Edition (optional)').fill('Steelbook');
  await tap(page, 'Close');
  await tap(page, 'Keep for later');
  const photos = [(await ana.upload(await jpeg())).id];
  await change(ana, ad, { price: 40, photos });
  await tap(page, 'Edit');
  await expect(text(page, 'Kept from the ad: Price, Photos.')).toBeVisible();
  await tap(page, 'Continue');
  await goToStep(page, 'Preview');
  await save(page);
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 40, photos, edition: 'Steelbook' });
});

test('a stale save is refused, and the seller settles what both sides changed', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await setPrice(page, '30');
  await change(ana, ad, { price: 40, description: 'With the map' });
  await Promise.all([page.waitForResponse(response => response.status() === 409), tap(page, 'Save changes')]);
  await expect(text(page, CHANGED)).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(/As on the ad.*40 €/);
  await expectAccessible(page);
  await choose(page, 'As in your draft');
  await tap(page, 'Continue');
  await save(page);
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 30, description: 'With the map' });
});

test('an edit from 0.1.0 is taken as stale, and can be discarded', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await field(page, 'Edition (optional)').fill('Steelbook');
  await expect(text(page, 'Draft saved')).toBeVisible();
  // At the reload, since the open page may still save the draft again.
  await page.addInitScript(key => {
    const { value } = JSON.parse(localStorage[key]);
    localStorage[key] = JSON.stringify({ ...value, base: undefined, sent: undefined });
  }, `draft:ad-${ad.id}`);
  await change(ana, ad, { price: 40 });
  await page.reload();
  await expect(page.getByRole('radio')).toHaveText([/None/, /Steelbook/, /40 €/, /25 €/]);
  await tap(page, 'Discard draft');
  await expect(field(page, 'Edition (optional)')).toHaveValue('');
});

test('a save whose answer was lost is not taken for someone else’s', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  const page = await open(`/sell?ad=${ad.id}`, ana);
  await setPrice(page, '30,5');
  await loseAnswer(page, 'Save changes');
  await setPrice(page, '25');
  await save(page);
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 25 });
});

test('a leftover draft leaves its edited and paused ad alone, and keeps what was typed since', async ({
  market,
  open,
}) => {
  const { ana, page, ad } = await publishUnheard(market, open);
  await change(ana, ad, { price: 40 });
  await ana.ok('POST', `/ads/${ad.id}/pause`);
  await goToStep(page, 'Game');
  await field(page, 'Edition (optional)').fill('Steelbook');
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(text(page, 'This draft is already published, and its ad is paused')).toBeVisible();
  await expect(text(page, 'Your ad is live')).toBeHidden();
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 40, edition: null });
  await tap(page, 'Continue');
  await save(page);
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ price: 40, edition: 'Steelbook', status: 'paused' });
});

test('My ads knows that a leftover draft is published', async ({ market, open }) => {
  const { page } = await publishUnheard(market, open);
  await page.goto('/my-ads');
  await tap(page, /Already published/);
  await tap(page, 'View ad');
  await expect(button(page, 'Edit')).toBeVisible();
  await page.goto('/my-ads');
  await expect(page.getByRole('link', { name: /Breath of the Wild/ })).toBeVisible();
  await expect(text(page, 'Drafts on this device')).toBeHidden();
});

test('a leftover draft says that its ad is sold', async ({ market, open }) => {
  const { ana, page, ad } = await publishUnheard(market, open);
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  await tap(page, 'Publish');
  await expect(text(page, /already published. Its ad is sold/)).toBeVisible();
});
