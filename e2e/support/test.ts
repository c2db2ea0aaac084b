import fs from 'node:fs';
import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Member } from '#server/testing/client';
import { preparedFolder, type PrintingMarketplace, startServer } from '#server/testing/process';
import { serveHere } from './serveHere';
import { signedInStorage } from './storage';

interface Fixtures {
  dataDir: string;
  market: PrintingMarketplace;
  /** Opens the app in a browser of its own, signed in if a member is given. */
  open: (path: string, member?: Member, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures & { demo: boolean }>({
  demo: [false, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  dataDir: async ({}, provide) => {
    const folder = await preparedFolder();
    await provide(folder);
    fs.rmSync(folder, { recursive: true });
  },
  market: async ({ dataDir, demo }, provide) => {
    const market = await (demo ? startServer(dataDir, { demo }) : serveHere(dataDir));
    await provide(market);
    await market.stop();
  },
  open: async ({ browser, market }, provide) => {
    const problems: string[] = [];
    await provide(async (path, member, options) => {
      const context = await browser.newContext({
        baseURL: market.url,
        storageState: member && signedInStorage(market.url, member),
        ...options,
      });
      await context.route(
        url => url.protocol !== 'blob:' && url.origin !== market.url,
        route => {
          problems.push(`Asked an outside host for ${route.request().url()}`);
          return route.abort();
        },
      );
      const page = await context.newPage();
      page.on('pageerror', error => problems.push(String(error.stack)));
      page.on(
        'console',
        message => /Content Security Policy|script-src/.test(message.text()) && problems.push(message.text()),
      );
      waitForAppAfterLoads(page);
      await page.goto(path);
      return page;
    });
    if (test.info().status !== 'passed')
      for (const [index, page] of browser
        .contexts()
        .flatMap(context => context.pages())
        .entries())
        await page.screenshot({ path: test.info().outputPath(`page-${index}.png`) });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(problems).toEqual([]);
  },
});

/** A shared page shows its title and price before the app runs, which a test must not take for the app's. */
function waitForAppAfterLoads(page: Page) {
  const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)];
  const handedOver = async <Result>(result: Result) => {
    await page.locator('#first-view').waitFor({ state: 'detached' });
    return result;
  };
  page.goto = (...args) => goto(...args).then(handedOver);
  page.reload = (...args) => reload(...args).then(handedOver);
}

export { expectAccessible } from './axe';
export { expect };
