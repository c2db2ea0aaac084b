import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun, startServer } from '#server/testing/process';
import { button, cards, click, field, tap, text, SHOW_ADS } from './support/actions';
import { LOOKS } from './support/looks';
import { signedInStorage } from './support/storage';
import { expect, test as plainTest } from './support/test';

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

interface Advertiser {
  url: string;
  requests: http.IncomingMessage[];
  /** The picture is sent once this settles: whole for true, as a 404 for false. */
  hasPicture: boolean | Promise<boolean>;
}

const test = plainTest.extend<{ advertiser: Advertiser }>({
  viewport: PHONE,
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  advertiser: async ({}, provide) => {
    const picture = await jpeg();
    const host = http.createServer(async (request, response) => {
      advertiser.requests.push(request);
      if (request.url !== '/picture.jpg') response.end('The shop');
      else if (await advertiser.hasPicture) response.writeHead(200, { 'content-type': 'image/jpeg' }).end(picture);
      else response.writeHead(404).end();
    });
    await once(host.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
    const advertiser: Advertiser = { url, requests: [], hasPicture: true };
    await provide(advertiser);
    host.close().closeAllConnections();
  },
  market: async ({ dataDir, advertiser }, provide) => {
    await mustRun(dataDir, 'seed', '--ads', '150');
    const env = { BANNER_IMAGE_URL: `${advertiser.url}/picture.jpg`, BANNER_LINK_URL: `${advertiser.url}/shop/` };
    const market = await startServer(dataDir, { env });
    await provide(market);
    await market.stop('SIGKILL');
  },
  baseURL: ({ market }, provide) => provide(market.url),
});

const banners = (page: Page) => page.getByRole('link', { name: /opens in a new tab/ });
const labels = (page: Page) => text(page, 'Advertisement');
const topOf = (page: Page, index: number) =>
  cards(page)
    .nth(index)
    .evaluate(card => card.getBoundingClientRect().top);

/** The room between the 8th card's row and the next, beyond that between any two rows. */
const slotHeight = (page: Page) =>
  cards(page).evaluateAll(all => {
    const boxes = all.map(card => card.getBoundingClientRect());
    const gapBefore = (index: number) => boxes[index].top - Math.max(...boxes.slice(0, index).map(box => box.bottom));
    return boxes.length > 8 ? gapBefore(8) - gapBefore(4) : null;
  });

/** Scrolls step by step, and returns the most that a card in view strayed from where the step should have put it. */
const scroll = (page: Page, distance: number) =>
  cards(page)
    .first()
    .evaluate(async (first, distance) => {
      let list = first as HTMLElement;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      // As in a browser that does not make up for changes above the view.
      list.style.overflowAnchor = 'none';
      let strayed = 0;
      for (let left = Math.abs(distance); left > 0;) {
        const card = [...list.querySelectorAll('[href^="/ad/"]')].find(one => one.getBoundingClientRect().top > 200);
        const [top, before] = [card?.getBoundingClientRect().top, list.scrollTop];
        list.scrollTop += Math.sign(distance) * 200;
        const moved = list.scrollTop - before;
        await new Promise(resolve => setTimeout(resolve, 50));
        if (card?.isConnected) strayed = Math.max(strayed, Math.abs(top! - moved - card.getBoundingClientRect().top));
        left -= distance < 0 ? 200 : moved;
      }
      return strayed;
    }, distance);

for (const viewport of [PHONE, DESKTOP])
  test(`at ${viewport.width} px a labelled banner spans the grid after every 8th card`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.goto('/');
    await banners(page).first().scrollIntoViewIfNeeded();
    await banners(page).nth(1).waitFor();
    await expect(labels(page).first()).toBeVisible();
    const boxes = await page
      .locator('a[href^="/ad/"], a[target]')
      .evaluateAll(all =>
        all
          .slice(0, 18)
          .map(link => ({ ...link.getBoundingClientRect().toJSON(), isBanner: link.hasAttribute('target') })),
      );
    expect(boxes.flatMap((box, index) => (box.isBanner ? [index] : []))).toEqual([8, 17]);
    expect(boxes[8].left).toBe(boxes[0].left);
    expect(Math.abs(boxes[8].right - boxes[7].right)).toBeLessThan(4);
    expect(boxes[8].top).toBeGreaterThan(boxes[7].bottom);
    expect(boxes[8].bottom).toBeLessThan(boxes[9].top);
  });

test('the link opens in a new tab, and its host learns nothing of the page', async ({ page, context, advertiser }) => {
  await page.goto('/?sort=price');
  const opened = context.waitForEvent('page');
  await click(banners(page).first());
  const shop = await opened;
  await expect(shop).toHaveURL(`${advertiser.url}/shop/`);
  expect(await shop.evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
  const asked = advertiser.requests.filter(({ url }) => url !== '/favicon.ico');
  expect(new Set(asked.map(({ url, headers }) => `${url} ${headers.referer} ${headers.origin}`))).toEqual(
    new Set(['/picture.jpg undefined undefined', '/shop/ undefined undefined']),
  );
});

test('a picture that comes late moves no card, and cannot be tapped before', async ({ page, advertiser }) => {
  let send!: (found: boolean) => void;
  advertiser.hasPicture = new Promise(resolve => (send = resolve));
  await page.goto('/', { waitUntil: 'commit' });
  await labels(page).first().waitFor();
  const top = await topOf(page, 8);
  await expect(page.locator('a[target]').filter({ visible: true })).toHaveCount(0);
  send(true);
  await banners(page).first().waitFor();
  expect(await topOf(page, 8)).toBe(top);
});

test('a picture that never comes leaves no gap', async ({ page, advertiser }) => {
  advertiser.hasPicture = new Promise(() => {});
  await page.clock.install();
  await page.goto('/', { waitUntil: 'commit' });
  await expect.poll(() => slotHeight(page)).toBeGreaterThan(0);
  await page.clock.fastForward(10_000);
  await expect.poll(() => slotHeight(page)).toBe(0);
});

test('a missing picture leaves no gap, offline too, and is tried again online', async ({
  page,
  context,
  advertiser,
}) => {
  advertiser.hasPicture = false;
  await page.goto('/');
  await expect.poll(() => advertiser.requests.length).toBeGreaterThan(0);
  await expect(labels(page)).toHaveCount(0);
  await expect.poll(() => slotHeight(page)).toBe(0);
  await context.setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  expect(await slotHeight(page)).toBe(0);
  advertiser.hasPicture = true;
  await context.setOffline(false);
  await expect(banners(page).first()).toBeVisible();
});

test('no card jumps on the way down or up, and Back from an ad keeps the place', async ({ page }) => {
  await page.goto('/');
  await banners(page).first().waitFor();
  expect(await scroll(page, 9_000)).toBeLessThan(2);
  const href = await cards(page).evaluateAll(all =>
    all.find(card => card.getBoundingClientRect().top > 180)!.getAttribute('href'),
  );
  const card = page.locator(`[href="${href}"]`);
  await card.hover();
  const place = await card.boundingBox();
  await click(card);
  await expect(page).toHaveURL(href!);
  await page.goBack();
  await expect.poll(() => card.boundingBox()).toEqual(place);
  expect(await scroll(page, -9_000)).toBeLessThan(2);
});

test('there is none in a sheet, the wizard or My ads', async ({ browser, market }) => {
  const ana = await signUp(market, 'Ana');
  for (let count = 0; count < 9; count++) await ana.publish();
  const page = await browser.newPage({ storageState: signedInStorage(market.url, ana) });
  await page.goto('/');
  await banners(page).first().waitFor();
  await tap(page, 'Filters');
  await expect(button(page.getByRole('dialog'), SHOW_ADS)).toBeVisible();
  await expect(text(page.getByRole('dialog'), 'Advertisement')).toHaveCount(0);
  await page.goto('/my-ads');
  await expect.poll(() => slotHeight(page)).toBe(0);
  await page.goto('/sell');
  await field(page, 'Search the catalogue').waitFor();
  await expect(banners(page)).toHaveCount(0);
  await page.close();
});

plainTest('without the settings there is no slot', async ({ dataDir, open }) => {
  await mustRun(dataDir, 'seed', '--ads', '20');
  const page = await open('/');
  await expect.poll(() => slotHeight(page)).toBe(0);
});

plainTest.describe('the demo', () => {
  plainTest.use({ demo: true });

  plainTest('draws a sample that says it is one', async ({ open }) => {
    for (const { options, look } of LOOKS) {
      const page = await open('/', undefined, options);
      const sample = page.getByRole('link', { name: /^Sample banner/ }).first();
      await sample.waitFor();
      await sample.evaluate(link => link.scrollIntoView({ block: 'center' }));
      await look(page, 'banner');
      await page.close();
    }
  });
});
