import { startBonsaiProxy } from '#server/testing/bonsaiProxy';
import { signUp } from '#server/testing/client';
import { inDatabase } from '#server/testing/dataFolder';
import { jpeg } from '#server/testing/fixtures';
import { startServer } from '#server/testing/process';
import { removeIndexes, untilIndexed } from '#server/testing/searchIndexes';
import { addPhotos, cards, choose, field, goToStep, tap, text } from './support/actions';
import { test as base, expect } from './support/test';

const ADDRESS = process.env.TEST_BONSAI_URL;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  bonsai: async ({}, provide) => {
    const proxy = await startBonsaiProxy(ADDRESS);
    await provide(proxy);
    proxy.close();
  },
  market: async ({ dataDir, bonsai }, provide) => {
    const market = await startServer(dataDir, { env: { BONSAI_URL: bonsai.url } });
    await provide(market);
    await market.stop('SIGKILL');
    await inDatabase(dataDir, db => removeIndexes(db, ADDRESS));
  },
});

test('with OpenSearch away, Browse keeps its page and a game can still be listed', async ({
  market,
  bonsai,
  dataDir,
  open,
}) => {
  const indexed = () => inDatabase(dataDir, db => untilIndexed(db, ADDRESS));
  await indexed();
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Hades' });
  await indexed();
  const page = await open('/', ana);
  await expect(cards(page)).toHaveText([/Hades/]);
  await page.waitForFunction(() => Object.values(localStorage).some(value => value.includes('Hades')));

  bonsai.trouble = () => 'drop';
  await page.reload();
  await expect(page.getByText(/Could not update/)).toBeVisible();
  await expect(cards(page)).toHaveText([/Hades/]);

  await tap(page, 'Sell');
  await field(page, 'Search the catalogue').fill('Moon Farmer saturn');
  await expect(text(page, 'Search unavailable, try again')).toBeVisible();
  await tap(page, 'List it anyway');
  await expect(field(page, 'Title')).toHaveValue('Moon Farmer');
  await tap(page, 'List it anyway');
  await expect(page.getByText('your ad needs a photo')).toBeVisible();
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').fill('40');
  await goToStep(page, 'Preview');
  await addPhotos(page, await jpeg());
  await tap(page, 'Next');
  await tap(page, 'Publish');
  await expect(cards(page).filter({ hasText: 'Moon Farmer' })).toBeVisible();

  bonsai.trouble = () => undefined;
  await indexed();
  await page.goto('/');
  await expect(cards(page)).toHaveText([/Moon Farmer/, /Hades/]);
});
