import { signUp, signUpMany, ZELDA } from '#server/testing/client';
import { completeDeal } from '#server/testing/deals';
import { button, cards, choose, click, field, pickGame, tap, text, SHOW_ADS } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

test.describe('with the demo’s pictures', () => {
  test.use({ demo: true });
  for (const { name, options, look } of LOOKS)
    test(`a game’s page and the wizard’s guide are accessible: ${name}`, async ({ market, open }) => {
      const [ana, ben, cleo, dan] = await signUpMany(market, 'Player', 4);
      const game = await ana.game(ZELDA);
      await completeDeal(ana, ben, { platformId: 'switch', price: 22.5 });
      await completeDeal(cleo, dan, { platformId: 'switch', price: 27.5 });
      await completeDeal(ana, dan, { platformId: 'switch', price: 35 });
      await ana.publish({ platformId: 'switch', price: 30 });
      await ben.ok('POST', '/me/wishlist', { gameId: game.id });
      const bare = await ana.ok('POST', '/games', { title: 'A sample title', platformId: 'ps5' });
      await ana.ok('POST', '/me/wishlist', { gameId: bare.id });

      const page = await open(`/game/${game.id}`, cleo, options);
      await expect(page.getByRole('group', { name: 'Switch' })).toContainText('Sold for');
      await look(page, 'game');
      await choose(page, 'Switch');
      await tap(page, 'Sell yours');
      await tap(page, 'Next');
      await choose(page, 'Good');
      await tap(page, 'Next');
      await expect(button(page, /^Use the usual price/)).toBeVisible();
      await look(page, 'wizard-price-guide');
      await page.goto(`/game/${bare.id}`);
      await expect(text(page, /^Nobody is selling it/)).toBeVisible();
      await look(page, 'game-bare');
    });
});

test('an ad leads to every copy, newest first without a place and nearest first with one', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const near = await ana.publish({ platformId: 'switch', price: 20 });
  const ben = await signUp(market, 'Ben', { country: 'DE', postcode: '50667' });
  const far = await ben.publish({ platformId: 'wiiu', price: 30 });
  await ben.publish({ title: 'Hades' });

  const visit = await open(`/ad/${near.id}`);
  await click(visit.getByRole('link', { name: 'All copies and prices' }));
  const copiesOn = page => page.getByRole('main').filter({ hasText: 'Price guide' }).locator(cards(page));
  await expect(copiesOn(visit)).toHaveText([/20 €.*Ana/]);
  await choose(visit, 'All platforms');
  await expect(copiesOn(visit)).toHaveText([/30 €/, /20 €/]);
  await expect(text(visit, '2 copies · Newest first')).toBeVisible();
  await tap(visit, 'About the game');
  await expect(button(visit, 'About the game')).toBeHidden();
  await choose(visit, 'Wii U');
  await expect(copiesOn(visit)).toHaveText([/30 €/]);
  await expect(visit).toHaveURL(new RegExp(`/game/${far.gameId}\\?.*platform=wiiu`));
  await visit.reload();
  await expect(copiesOn(visit)).toHaveText([/30 €/]);
  await expect(visit).toHaveTitle(new RegExp(ZELDA));
  await tap(visit, 'Set location');
  await field(visit, 'Postcode or town').fill('50667');
  await tap(visit, 'Done');
  await expect(copiesOn(visit)).toHaveText([/30 €.*· 0 km/]);

  const atHome = await open(`/game/${near.gameId}`, ana);
  await expect(copiesOn(atHome)).toHaveText([/20 €/, /30 €.*\d+ km/]);

  const page = await open('/', undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.5, longitude: 13.4 },
  });
  await tap(page, 'Filters');
  await tap(page, 'Use my location');
  await expect(text(page, 'Your location')).toBeVisible();
  await tap(page, SHOW_ADS);
  await expect(cards(page).first()).toContainText(/\d+ km/);
  await page.goto(`/game/${near.gameId}`);
  await expect(copiesOn(page)).toHaveText([/20 €.*km/, /30 €.*km/]);
});

test('“Sell yours” leaves another draft alone, and a late guide moves no field', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const { gameId } = await ben.publish({ platformId: 'switch', price: 18 });
  const page = await open('/sell', ana);
  await pickGame(page, 'hades', 'Hades');
  await expect(page).toHaveURL(/draft=/);
  const otherDraft = page.url();

  await page.goto(`/game/${gameId}?platform=switch`);
  await tap(page, 'Sell yours');
  let answer = () => {};
  const held = new Promise<void>(resolve => (answer = resolve));
  await page.route('**/market?platform=switch', route => held.then(() => route.continue()));
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').hover();
  const before = await field(page, 'Price').boundingBox();
  answer();
  await tap(page, 'Use the usual price, 18 €');
  await expect(field(page, 'Price')).toHaveValue('18');
  expect(await field(page, 'Price').boundingBox()).toEqual(before);

  await page.context().setOffline(true);
  await expect(button(page, /^Use the usual price/)).toBeHidden();
  await page.context().setOffline(false);
  await page.goto(otherDraft);
  await expect(text(page, 'Hades').first()).toBeVisible();
});
