import fs from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Member } from '#server/testing/client';
import { scratchFolder } from '#server/testing/fixtures';
import { type ServerProcess, startServer } from '#server/testing/process';
import { signedInStorage } from './storage';

interface Fixtures {
  dataDir: string;
  market: ServerProcess;
  /** Opens the app in a browser of its own, signed in if a member is given. */
  open: (path: string, member?: Member, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures & { demo: boolean }>({
  demo: [false, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  dataDir: async ({}, provide) => {
    const folder = scratchFolder();
    fs.cpSync(process.env.TEMPLATE_DATA_DIR as string, folder, { recursive: true });
    await provide(folder);
    fs.rmSync(folder, { recursive: true });
  },
  market: async ({ dataDir, demo }, provide) => {
    const market = await startServer(dataDir, { demo });
    await provide(market);
    await market.stop('SIGKILL');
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

/** axe overlooks that a drawn case clips its tilted stripes, and can take one for the background of the price below. */
async function withoutStripes<Result>(page: Page, work: () => Promise<Result>) {
  const style = await page.addStyleTag({ content: '[aria-hidden] > [style*="rotate"] { display: none }' });
  return work().finally(() => style.evaluate(element => element.remove()));
}

export async function expectAccessible(page: Page) {
  // Colours are judged at rest, not under the pointer or halfway through a fade.
  await page.mouse.move(0, 0);
  await expect(async () => {
    const { violations } = await withoutStripes(page, () => new AxeBuilder({ page }).analyze());
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join('\n')}`)).toEqual([]);
  }).toPass({ timeout: 20_000 });
}

export { expect };
