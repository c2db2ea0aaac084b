import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import {
  addPhotos,
  button,
  cards,
  choose,
  field,
  goToStep,
  pickGame,
  signIn,
  startAd,
  tap,
  text,
  tick,
} from './support/actions';
import { expect, test } from './support/test';

const search = (page, typed) => field(page, 'Search the catalogue').fill(typed);
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a title can be requested from under a list that has results, once for each platform', async ({
  market,
  dataDir,
  open,
}) => {
  const page = await open('/sell', await signUp(market, 'Ana'), { viewport: { width: 320, height: 568 } });
  await expect(button(page, /\d{4} · /).first()).toBeVisible();
  await search(page, 'halo');
  await expect(button(page, /Halo 3(?!:)/)).toBeVisible();
  for (const reachable of [text(page, 'Not in the list?'), button(page, 'List it anyway')])
    await expect(reachable).toBeInViewport({ ratio: 1 });
  for (const platform of ['Xbox 360', 'Xbox One']) {
    await tap(page, 'Request addition');
    await expect(field(page, 'Title')).toHaveValue('halo');
    await field(page, 'Title').fill('Halo Wars');
    await choose(page, platform);
    await tap(page, 'Request addition');
    await expect(text(page, `Thanks. We have your request for “Halo Wars” on ${platform}`)).toBeVisible();
  }
  expect((await mustRun(dataDir, 'requests')).match(/Halo Wars/g)).toHaveLength(2);
});

test('a game that is listed anyway needs a photo, goes live, and is in its member’s picker alone', async ({
  market,
  open,
}) => {
  await signUp(market, 'Ben');
  const page = await open('/sell', await signUp(market, 'Ana'));
  await search(page, 'moon farmer');
  await tap(page, 'List it anyway');
  await field(page, 'Title').fill(' ');
  await tap(page, 'List it anyway');
  await expect(text(page, /^(Enter the title|Choose a platform)$/)).toHaveCount(2);
  await field(page, 'Title').fill('Moon Farmer');
  await tap(page, 'More platforms');
  await choose(page, 'Saturn');
  // The first try gets through, and its answer is lost.
  await page.route('**/games', route => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'List it anyway');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await tap(page, 'List it anyway');

  await expect(page.getByText('your ad needs a photo')).toBeVisible();
  await expect(radio(page, 'Saturn')).toBeChecked();
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').fill('40');
  await goToStep(page, 'Preview');
  await expect(page.getByRole('alert')).toContainText('Add a photo');
  await addPhotos(page, await jpeg());
  await tap(page, 'Next');
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveText([/Moon Farmer.*Saturn/]);
  expect(await market.visitor.search('q=moon+farmer')).toHaveLength(1);

  await tap(page, 'Sell');
  await search(page, 'moon farmer');
  await expect(button(page, /Moon Farmer/)).toHaveText([/Not yet in the catalogue/]);
  await tap(page, 'Close');
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await signIn(page, market, 'ben@example.com');
  await expect(button(page, 'Sign out')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Sell');
  await search(page, 'moon farmer');
  await expect(text(page, 'Game not found')).toBeVisible();
});

test('a known title can be listed on a platform that the catalogue lacks', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await search(page, 'Bloodborne ps3');
  await expect(text(page, 'Game not found on PS3')).toBeVisible();
  await tap(page, 'List it anyway');
  await expect(field(page, 'Title')).toHaveValue('Bloodborne');
  await expect(radio(page, 'PS3')).toBeChecked();
  await tap(page, 'Back');
  await tap(page, 'Show it on PS4');
  await expect(field(page, 'Search the catalogue')).toHaveValue(/^bloodborne$/i);
  await tap(page, /Bloodborne/);

  await tap(page, 'Another platform');
  await choose(page, 'Xbox One');
  await tap(page, 'List it anyway');
  await expect(button(page, /Bloodborne.*Xbox One · Not yet in the catalogue/)).toBeVisible();
});

test('the last ad’s platform hides no game, and gives way to one that is typed', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveCount(1);

  for (const [typed, title, platform] of [
    ['elden ring', 'Elden Ring', null],
    ['ring', 'Elden Ring', null],
    ['hades', 'Hades', 'Switch'],
    ['hades ps5', 'Hades', 'PS5'],
  ]) {
    await page.goto('/sell');
    await expect(page.getByRole('checkbox', { name: 'Switch', exact: true })).toBeChecked();
    const tenthGame = button(page, /\d{4} · /).nth(9);
    await expect(tenthGame).toBeVisible();
    await search(page, typed);
    await expect(tenthGame).toBeHidden();
    await tap(page, new RegExp(`^${title} \\d{4}`));
    await expect(button(page, 'Next')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveText(platform ? [platform] : []);
  }
});

test('the picker names a corrected spelling, and narrows to any of the thirty platforms', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await search(page, 'minecarft');
  await expect(page.getByRole('status')).toHaveText(/^Showing results for “minecraft”$/i);
  await tap(page, 'More platforms');
  await tap(page, 'Search all platforms');
  await tap(page, 'More platforms');
  await expect(page.getByRole('checkbox')).toHaveCount(30);
  await tick(page, 'Game Gear');
  await expect(page.getByRole('checkbox', { name: 'Game Gear', checked: true })).toBeInViewport();
  await expect(text(page, 'Game not found on Game Gear')).toBeVisible();
  await tap(page, /^Show it on/);
  await expect(button(page, /Minecraft/).first()).toBeVisible();
});

test('an exchange for a named game keeps its platform, from the draft to the offer', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/sell', ana);
  await startAd(page);
  await choose(page, 'A specific game');
  await tap(page, /Choose a game/);
  await expect(button(page, 'Name it anyway')).toBeVisible();
  await tick(page, 'PS5');
  await pickGame(page, 'hades', 'Hades');
  await page.reload();
  await expect(radio(page, 'PS5')).toBeChecked();
  await goToStep(page, 'Preview');
  await expect(text(page, 'Exchange for Hades on PS5')).toBeVisible();
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveCount(1);

  const [ad] = await ana.search();
  const buyer = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'));
  await expect(text(buyer, 'Exchange for Hades on PS5')).toBeVisible();
  await tap(buyer, 'Propose exchange');
  await expect(buyer.getByRole('radiogroup', { name: 'Its platform' }).getByRole('radio')).toHaveText(['PS5']);
  await choose(buyer, 'Good');
  await tap(buyer, 'Send offer');
  await expect(text(buyer, 'Hades (PS5, Good)')).toBeVisible();
});
