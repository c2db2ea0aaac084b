import type { BrowserContextOptions, Page } from '@playwright/test';
import { expectAccessible } from './test';

const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };

/** Both widths in light and dark. `look` runs axe and saves a picture. */
export const LOOKS = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${size}, ${colorScheme}`,
    options: { viewport, colorScheme } satisfies BrowserContextOptions,
    async look(page: Page, screen: string) {
      await expectAccessible(page);
      await page.screenshot({ path: `test-results/screens/${size}-${colorScheme}-${screen}.png` });
    },
  })),
);
