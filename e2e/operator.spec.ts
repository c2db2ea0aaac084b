import { signUp } from '#server/testing/client';
import { picture, writeInto } from '#server/testing/fixtures';
import { mustRun, startServer } from '#server/testing/process';
import { text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test as base } from './support/test';

const test = base.extend({
  market: async ({ dataDir }, provide) => {
    const SITE_ICON = writeInto(dataDir, 'icon.png', await picture(200, 200).png().toBuffer());
    await mustRun(dataDir, 'seed', '--ads', '300');
    const market = await startServer(dataDir, { env: { SITE_NAME: 'Pixelpost', SITE_ICON } });
    await provide(market);
    await market.stop();
  },
});

for (const { name, options, look } of LOOKS) {
  test(`the app has the operator’s name, and shows moderators what is missing: ${name}`, async ({
    market,
    dataDir,
    open,
  }) => {
    await mustRun(dataDir, 'moderator', 'add', 'mo@example.com');
    const page = await open('/', await signUp(market, 'Mo'), options);
    await expect(text(page, 'Pixelpost')).toBeVisible();
    await expect(page).toHaveTitle('Browse · Pixelpost');
    await expect(page.locator('img[src*="/icons/"]')).toHaveCount(name === 'phone' ? 0 : 1);
    await page.goto('/moderation?tab=site');
    await expect(text(page, /PUBLIC_URL/)).toBeVisible();
    await expect(page.getByRole('img', { name: /^New ads/ })).toBeVisible();
    await look(page, 'moderation-site');
  });
}
