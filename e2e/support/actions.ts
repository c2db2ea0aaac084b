import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import type { Marketplace } from '#server/testing/client';
import { DOUBLE_TAP } from '#src/utils/hooks/doubleTap';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const text = (within: Page | Locator, content: string | RegExp) =>
  within.getByText(content, { exact: true }).filter({ visible: true });
export const cards = (page: Page) => page.getByRole('link').and(page.locator('[href^="/ad/"]'));

/** The button that applies the filters. */
export const SHOW_ADS = /^Show( [\d,+]+)? ads?$/;

/** The rows of My ads, with their prices. */
export const myAds = (page: Page) => cards(page).locator('..');

/** The rows of Offers. */
export const deals = (page: Page) => page.locator('a[href^="/conversation/"]').filter({ visible: true });
export const timeline = (page: Page) => page.getByRole('log').filter({ visible: true });
export const conversationOf = (offer: { conversationId: string }) => `/conversation/${offer.conversationId}`;

const lastClicks = new WeakMap<Page, { time: number; x: number; y: number }>();

/** One deliberate click: where the app would take it for half of a double tap, it waits as a person would. */
export async function click(target: Locator) {
  await target.hover();
  const { x, y } = await centreOf(target);
  const last = lastClicks.get(target.page());
  if (last && Math.hypot(x - last.x, y - last.y) < 4 * DOUBLE_TAP.points)
    await sleep(Math.max(0, last.time + DOUBLE_TAP.ms - Date.now()));
  // eslint-disable-next-line no-restricted-syntax -- the one place that clicks
  await target.click();
  lastClicks.set(target.page(), { time: Date.now(), x, y });
}

async function centreOf(target: Locator) {
  let box = await target.boundingBox();
  // A list can replace the element between two looks at it.
  for (; !box; box = await target.boundingBox()) await target.waitFor();
  const { x, y, width, height } = box;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on one spot. They carry their own times, so the second can wait until `between` has seen the first's effect. */
export async function doubleTap(target: Locator, gapMs: number, between: () => Promise<unknown>) {
  await sleep(DOUBLE_TAP.ms);
  await target.hover();
  const point = { ...(await centreOf(target)), button: 'left', clickCount: 1 } as const;
  const devtools = await target.page().context().newCDPSession(target.page());
  const start = Date.now();
  for (const time of [start, start + gapMs]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await devtools.send('Input.dispatchMouseEvent', { type, ...point, timestamp: time / 1000 });
    await (time === start ? between() : sleep(DOUBLE_TAP.ms));
  }
}

export const tap = (within: Page | Locator, name: string | RegExp) => click(button(within, name));
export const choose = (page: Page, name: string) => click(page.getByRole('radio', { name: new RegExp(`^${name}`) }));
export const tick = (within: Page | Locator, name: string) =>
  click(within.getByRole('checkbox', { name: new RegExp(`^${name}`) }).first());
export const goToStep = (page: Page, name: string) => tap(page, new RegExp(`^Step \\d: ${name}$`));

export const openDeal = (page: Page, words: string | RegExp = '') =>
  click(deals(page).filter({ hasText: words }).first());

/** Taps an answer to an offer, and confirms it. */
export async function answer(page: Page, name: string) {
  await tap(page, name);
  await tap(page.getByRole('dialog'), name);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Playwright's `networkidle` never comes while the stream of events is open. */
export async function networkRests(page: Page) {
  const finished = () => page.evaluate(() => performance.getEntriesByType('resource').length);
  for (let before = -1; before < (before = await finished());) await sleep(500);
}

export async function signIn(page: Page, market: Marketplace, email: string) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send code');
  await field(page, 'Code').fill(await market.codeFor(email));
  await tap(page, 'Sign in');
}

export async function fillProfile(page: Page, name: string, postcode: string) {
  await field(page, 'Display name').fill(name);
  await field(page, 'Postcode or town').fill(postcode);
  await tap(page, 'Continue');
}

export async function pickGame(page: Page, typed: string, title: string) {
  await field(page, 'Search the catalogue').fill(typed);
  // A wishlist under the picker has buttons that name the game too.
  await click(page.getByRole('button', { name: title }).filter({ hasText: title }).first());
}

/** From the picker to the Exchange step, with a fixed price. */
export async function startAd(page: Page, price = '25') {
  await pickGame(page, 'zelda breath', 'Breath of the Wild');
  await choose(page, 'Switch');
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').fill(price);
  await tap(page, 'Next');
}

export async function addPhotos(page: Page, ...buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'From library');
  await (
    await chooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** Drags a finger down from the top of the list. The page must have been opened with `hasTouch`. */
export async function pullToRefresh(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 195, y: 300 }] });
  for (let y = 330; y <= 540; y += 30)
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 195, y }] });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags a finger sideways from the middle of the target. The page must have been opened with `hasTouch`. */
export async function swipe(target: Locator, distance: number) {
  const { x, y } = await centreOf(target);
  const devtools = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + (distance * step) / 10, y }];
    await devtools.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    await sleep(30);
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** A short drag that is released in motion. Events carry their own times, so a busy machine flicks as fast. */
export async function flickLeft(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const devtools = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  const types = ['mousePressed', ...Array(12).fill('mouseMoved'), 'mouseReleased'];
  for (const [frame, type] of types.entries()) {
    const point = { x: x + width / 2 - frame * 12, y: y + height / 2 };
    await devtools.send('Input.dispatchMouseEvent', { type, ...point, button: 'left', timestamp: start + frame / 60 });
  }
}

/** As from the clipboard, into the field that has the focus. */
export async function paste(page: Page, content: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), content);
  await page.keyboard.press('Control+V');
}

/** Gives the function that tells how many taps there have been since. */
export async function countTaps(page: Page) {
  await page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  return () => page.evaluate<number>('taps');
}

export async function removeWish(page: Page, title: string) {
  await tap(page, new RegExp(`^Edit .*${title}`));
  await tap(page, 'Remove');
}
