import type { Locator, Page } from '@playwright/test';
import type { Marketplace } from '../../server/testing/client';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const text = (within: Page | Locator, content: string | RegExp) =>
  within.getByText(content, { exact: true }).filter({ visible: true });
export const cards = (page: Page) => page.getByRole('link').and(page.locator('[href^="/ad/"]'));

export const tap = (within: Page | Locator, name: string | RegExp) => button(within, name).click();
export const choose = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
export const tick = (within: Page | Locator, name: string) =>
  within
    .getByRole('checkbox', { name: new RegExp(`^${name}`) })
    .first()
    .click();
export const goToStep = (page: Page, name: string) => tap(page, new RegExp(`^Step \\d: ${name}$`));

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
  await page.getByRole('button', { name: title }).first().click();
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

/** The carousel turns only if released in motion. Events carry their own times, so a busy machine flicks as fast. */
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
