import type { BrowserContextOptions, Page } from '@playwright/test';
import { COLOUR_RULES, expectAccessible } from './axe';
import { expectNothingCutOff } from './cutOff';
import { expect } from './test';

const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };
/** Tells when the app has taken up another theme. */
const drawnColours = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('#root [style*="color"]')].map(each => each.getAttribute('style')).join(),
  );

/** As when the browser's own setting changes. */
async function setBrowserLanguage(page: Page, language: string) {
  await page.evaluate(tag => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** German has the longer words, so it is what must fit on a phone, and on a small one. */
async function lookInGerman(page: Page, screen: string) {
  const viewport = page.viewportSize()!;
  await setBrowserLanguage(page, 'de');
  await expectAccessible(page);
  for (const width of [viewport.width, 320]) {
    await page.setViewportSize({ ...viewport, width });
    await expectNothingCutOff(page, `${screen} at ${width} px`);
    await page.screenshot({ path: `test-results/screens/${width}-german-${screen}.png` });
  }
  await page.setViewportSize(viewport);
  await setBrowserLanguage(page, 'en');
}

/** Both widths. `look` runs axe and saves a picture in light and in dark. A phone's dark look is in German. */
export const LOOKS = Object.entries(VIEWPORTS).map(([name, viewport]) => ({
  name,
  options: { viewport } satisfies BrowserContextOptions,
  async look(page: Page, screen: string) {
    await expectAccessible(page);
    await page.screenshot({ path: `test-results/screens/${name}-light-${screen}.png` });
    const light = await drawnColours(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => drawnColours(page), { intervals: [20] }).not.toBe(light);
    if (name === 'phone') await lookInGerman(page, screen);
    else {
      await expectAccessible(page, COLOUR_RULES);
      await page.screenshot({ path: `test-results/screens/${name}-dark-${screen}.png` });
    }
    await page.emulateMedia({ colorScheme: 'light' });
  },
}));
