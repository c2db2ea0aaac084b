import { setTimeout as sleep } from 'node:timers/promises';
import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { button, doubleTap, flickLeft, goToStep, tap, text } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const opener = page => button(page, /full screen$/);
const viewer = page => page.getByRole('dialog');
const photo = (within, number) => within.getByTestId(`__CAROUSEL_ITEM_${number - 1}__`).locator('img');
const widthOf = async target => Math.round((await target.boundingBox())?.width);
const hasLoaded = image => image.evaluate(({ naturalWidth, style }) => naturalWidth > 0 && style.opacity === '1');

async function publishPhotos(market, count, changes = {}) {
  const ana = await signUp(market, 'Ana');
  const photos = [];
  while (photos.length < count) photos.push((await ana.upload(await jpeg())).id);
  return { ana, ad: await ana.publish({ photos, ...changes }) };
}

async function expectShown(within, number, count) {
  await expect(text(within, `Seller’s photo · ${number}/${count}`)).toBeVisible();
  await expect(within.getByRole('img', { name: `Seller’s photo ${number}` })).toBeVisible();
  await expect(photo(within, number)).toBeInViewport({ ratio: 0.98 });
}

/** Drags left by a share of the width, and comes to rest before it lets go. */
async function dragSlowly(target, share) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const [from, middle] = [x + width * 0.9, y + height / 2];
  await mouse.move(from, middle);
  await mouse.down();
  await mouse.move(from - width * share, middle, { steps: 20 });
  await sleep(400);
  await mouse.move(from - width * share + 1, middle);
  await mouse.up();
}

/** Each frame lists the fingers that are down, by their distance from the screen's middle. */
async function touch(page, ...gestures: number[][][]) {
  const devtools = await page.context().newCDPSession(page);
  for (const frames of gestures) {
    for (const [index, fingers] of frames.entries()) {
      const touchPoints = fingers.map((offset, id) => ({ id, x: 195 + offset, y: 422 }));
      await devtools.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
const frames = fingersAt => Array.from({ length: 15 }, (_, frame) => fingersAt(frame));

test('swiped offline, the gallery shows a placeholder and then every picture', async ({ market, open }) => {
  const { ad } = await publishPhotos(market, 8);
  const page = await open(`/ad/${ad.id}`);
  await expect.poll(() => hasLoaded(photo(page, 1))).toBe(true);
  await page.context().setOffline(true);
  for (const number of [2, 3, 4]) {
    await flickLeft(opener(page));
    await expect(text(page, `Seller’s photo · ${number}/8`)).toBeVisible();
  }
  await expect(text(page, 'This picture has not loaded yet').first()).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  for (let number = 4; number <= 8; number++) {
    await expectShown(page, number, 8);
    await expect.poll(() => hasLoaded(photo(page, number))).toBe(true);
    await flickLeft(opener(page));
  }
  await expect(text(page, 'This picture has not loaded yet')).toHaveCount(0);
});

test('covers and thumbnails return after an outage that the app never noticed', async ({ market, dataDir, open }) => {
  const csv = `title,platform,cover\nMoon Farmer,PS2,${market.url}/cover.jpg`;
  await mustRun(dataDir, 'import', 'games', writeInto(dataDir, 'games.csv', csv));
  const { ad } = await publishPhotos(market, 2, { title: 'Moon Farmer' });
  const page = await open('/account');
  await page.context().route(/\/games\/\d+\/cover/, async route => route.fulfill({ body: await jpeg() }));
  await page.route(/\/games\/\d+\/cover|\/photos\//, route => route.abort());
  await page.goto(`/ad/${ad.id}`);
  await expect(text(page, 'This picture has not loaded yet').first()).toBeVisible();
  await expect(page.locator('[data-lettering=PS2]').filter({ visible: true }).first()).toBeVisible();

  await page.unrouteAll();
  const cover = page.getByRole('img', { name: 'Cover of Moon Farmer' });
  for (const image of [cover, photo(page, 1), button(page, 'Show Seller’s photo 2').locator('img')]) {
    await expect(image).toHaveCSS('opacity', '1', { timeout: 45_000 });
  }
});

test('a slow drag turns the page only past half, a flick turns one, and neither is a tap', async ({ market, open }) => {
  const page = await open(`/ad/${(await publishPhotos(market, 4)).ad.id}`);
  await expectShown(page, 1, 4);
  await dragSlowly(opener(page), 0.35);
  await expectShown(page, 1, 4);
  await dragSlowly(opener(page), 0.7);
  await expectShown(page, 2, 4);
  await flickLeft(opener(page));
  await expectShown(page, 3, 4);
  await expect(viewer(page)).toHaveCount(0);
});

test('thumbnails follow the picture, which outlasts rotating', async ({ market, open }) => {
  const page = await open(`/ad/${(await publishPhotos(market, 8)).ad.id}`);
  await tap(page, 'Show Seller’s photo 4');
  await expectShown(page, 4, 8);
  for (const number of [5, 6, 7]) {
    await flickLeft(opener(page));
    await expectShown(page, number, 8);
  }
  await expect(button(page, 'Show Seller’s photo 7')).toBeInViewport({ ratio: 0.98 });

  for (const width of [1024, 600, 390]) {
    await page.setViewportSize({ width, height: 844 });
    await expect.poll(async () => (await widthOf(photo(page, 7))) - (await widthOf(opener(page)))).toBe(0);
    await expectShown(page, 7, 8);
  }
});

test('full screen, fingers pinch, double tap and turn the page', async ({ market, open }) => {
  const page = await open(`/ad/${(await publishPhotos(market, 3)).ad.id}`, undefined, { hasTouch: true });
  await opener(page).tap();
  await expectShown(viewer(page), 1, 3);
  const drag = frames(frame => [150 - frame * 20]);
  await touch(page, drag);
  await expectShown(viewer(page), 2, 3);
  const shown = photo(viewer(page), 2);

  await expect(async () => {
    await touch(page, [[0]], [[0]]);
    await expect.poll(() => widthOf(shown), { timeout: 5_000 }).toBe(3 * 390);
  }).toPass({ timeout: 30_000 });
  const { x } = await shown.boundingBox();
  await expect(async () => {
    await touch(page, drag);
    expect((await shown.boundingBox()).x).toBeLessThan(x - 100);
  }).toPass({ timeout: 30_000 });
  await expect(text(viewer(page), 'Seller’s photo · 2/3')).toBeVisible();

  await tap(page, 'Zoom out');
  await expect.poll(() => widthOf(shown)).toBe(390);
  await touch(
    page,
    frames(frame => [-40 - frame * 6, 40 + frame * 6]),
  );
  await expect.poll(() => widthOf(shown)).toBeGreaterThan(600);
  await tap(page, 'Close');
  await expect(viewer(page)).toHaveCount(0);
  await expectShown(page, 2, 3);
});

test('full screen works by mouse and by keyboard', async ({ market, open }) => {
  const { ad } = await publishPhotos(market, 3);
  const page = await open(`/ad/${ad.id}`, undefined, { viewport: { width: 1280, height: 800 } });
  await opener(page).press('Enter');
  await expectShown(viewer(page), 1, 3);
  await page.keyboard.press('ArrowRight');
  await expectShown(viewer(page), 2, 3);
  await page.keyboard.press('+');
  await expect.poll(() => widthOf(photo(viewer(page), 2))).toBe(3 * 1280);
  await page.keyboard.press('ArrowRight');
  await expect.poll(async () => (await photo(viewer(page), 2).boundingBox()).x).toBeLessThan(-1300);

  await tap(page, 'Next picture');
  await expectShown(viewer(page), 3, 3);
  await tap(page, 'Zoom in');
  await expect.poll(() => widthOf(photo(viewer(page), 3))).toBe(3 * 1280);
  await page.keyboard.press('-');
  await expectShown(viewer(page), 3, 3);
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toHaveCount(0);
  await expect(opener(page)).toBeFocused();
});

test('a double tap leaves the photo open, also in the wizard’s preview', async ({ market, open }) => {
  const { ana, ad } = await publishPhotos(market, 2);
  const page = await open(`/ad/${ad.id}`, ana);
  await tap(page, 'Edit');
  await goToStep(page, 'Preview');
  await doubleTap(opener(page), 200, () => expectShown(viewer(page), 1, 2));
  await expectShown(viewer(page), 1, 2);
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toHaveCount(0);
  await expect(button(page, /^Save/)).toBeVisible();
});
