import type { BrowserContextOptions, Page } from '@playwright/test';
import { COLOUR_RULES, expectAccessible } from './axe';
import { expect } from './test';

const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };
/** Tells when the app has taken up another theme. */
const drawnColours = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('#root [style*="color"]')].map(each => each.getAttribute('style')).join(),
  );

/** Both widths. `look` runs axe and saves a picture in light and in dark. */
export const LOOKS = Object.entries(VIEWPORTS).map(([name, viewport]) => ({
  name,
  options: { viewport } satisfies BrowserContextOptions,
  async look(page: Page, screen: string) {
    await expectAccessible(page);
    await page.screenshot({ path: `test-results/screens/${name}-light-${screen}.png` });
    const light = await drawnColours(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => drawnColours(page), { intervals: [20] }).not.toBe(light);
    await expectAccessible(page, COLOUR_RULES);
    await page.screenshot({ path: `test-results/screens/${name}-dark-${screen}.png` });
    await page.emulateMedia({ colorScheme: 'light' });
  },
}));
