import { signUp } from '#server/testing/client';
import { writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { button, cards, click, conversationOf, doubleTap, field, tap, text, SHOW_ADS } from './support/actions';
import { expect, test } from './support/test';

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
const topOf = async target => (await target.boundingBox()).y;

async function importGame(dataDir, title) {
  const csv = `title,platform,description\n${title},PS2,Grow turnips on the moon.`;
  await mustRun(dataDir, 'import', 'games', writeInto(dataDir, 'games.csv', csv));
}

test('an ad shows how far away it is', async ({ market, open }) => {
  await (await signUp(market, 'Ana')).publish();
  const page = await open('/');
  await tap(page, 'Filters');
  await field(page, 'Postcode or town').fill('10115');
  await tap(page, SHOW_ADS);
  await expect(cards(page)).toHaveText([/5 km/]);
  await click(cards(page));
  await expect(text(page, /^Berlin · 5 km away/)).toBeVisible();
});

for (const viewport of [PHONE, DESKTOP]) {
  test(`at ${viewport.width} px the seller’s text comes first, and the price at most twice`, async ({
    market,
    dataDir,
    open,
  }) => {
    await importGame(dataDir, 'Moon Farmer');
    const ana = await signUp(market, 'Ana');
    for (const priceMode of ['fixed', 'offers']) {
      const ad = await ana.publish({ title: 'Moon Farmer', description: 'Played once.', priceMode });
      const page = await open(`/ad/${ad.id}`, undefined, { viewport });
      await expect(page.getByRole('heading', { level: 2 })).toHaveText(['From the seller', 'About the game']);
      expect(await topOf(text(page, 'Played once.'))).toBeLessThan(await topOf(text(page, 'About the game')));
      expect((await page.getByRole('main').innerText()).match(/25 €/g).length).toBeLessThanOrEqual(2);
    }
  });
}

test('long words wrap, in an ad and in an offer', async ({ market, dataDir, open }) => {
  const word = length => 'W'.repeat(length);
  await importGame(dataDir, `Moon ${word(50)}`);
  const ana = await signUp(market, word(30));
  const ad = await ana.publish({ title: `Moon ${word(50)}`, edition: word(60), description: word(200) });
  const offer = await (await signUp(market, 'M'.repeat(30))).offer(ad, { message: word(200) });

  for (const path of [`/ad/${ad.id}`, conversationOf(offer)]) {
    const page = await open(path, ana, { viewport: { width: 320, height: 640 } });
    await expect(text(page, word(200))).toBeVisible();
    for (const each of await text(page.getByRole('main'), /WWW|MMM/).all()) {
      const { x, width } = await each.boundingBox();
      expect(x + width).toBeLessThanOrEqual(320);
    }
  }
});

test('a desktop keeps its navigation, with the buttons beside the price', async ({ market, open }) => {
  const ad = await (await signUp(market, 'Ana')).publish({ priceMode: 'offers' });
  const page = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'), { viewport: DESKTOP });
  const price = text(page.getByRole('main'), '25 € or offer');
  expect((await topOf(button(page, 'Propose price'))) - (await topOf(price))).toBeLessThan(300);

  await tap(page, 'Propose price');
  await field(page, 'Your price').fill('19');
  await page.setViewportSize(PHONE);
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expect(field(page, 'Your price')).toHaveValue('19');
  await page.setViewportSize(DESKTOP);
  await tap(page, 'Close');
  await tap(page.getByRole('navigation'), 'My ads');
  await expect(page).toHaveURL(/my-ads/);
});

for (const gapMs of [150, 300]) {
  test(`two taps ${gapMs} ms apart neither confirm Delete or Mark sold nor undo Pause`, async ({ market, open }) => {
    const ana = await signUp(market, 'Ana');
    const ad = await ana.publish();
    const page = await open(`/ad/${ad.id}`, ana);
    const status = async () => (await ana.get(`/ads/${ad.id}`)).status;

    for (const name of ['Delete', 'Mark sold']) {
      const confirm = button(page.getByRole('dialog'), name);
      // Hovering waits until the sheet has come to rest, with its button where the finger is.
      await doubleTap(button(page, name), gapMs, () => confirm.hover());
      await tap(page, 'Cancel');
      expect(await status()).toBe('active');
    }

    await doubleTap(button(page, 'Pause'), gapMs, () => expect(button(page, 'Resume')).toBeEnabled());
    await expect(button(page, 'Resume')).toBeEnabled();
    expect(await status()).toBe('paused');
  });
}

test('deleting a reserved ad warns that the deal ends, also if it was accepted elsewhere', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish();
  const offer = await ben.offer(ad);
  const page = await open(`/ad/${ad.id}`, ana);
  await expect(text(page, /^1 pending offer · /)).toBeVisible();
  await ana.ok('POST', `/offers/${offer.id}/accept`);

  await tap(page, 'Delete');
  await expect(text(page, 'Delete this ad and call off its deal?')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('gets an e-mail, and no longer sees your e-mail address');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(text(page, 'Ad deleted')).toBeVisible();
  const [ended] = await ben.offers('sent');
  expect(ended.calledOff).toBe(true);
  expect(ended).not.toHaveProperty('contactEmail');
});
