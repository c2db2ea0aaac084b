import { signUp } from '#server/testing/client';
import { eventually, jpeg } from '#server/testing/fixtures';
import { cards, choose, click, pickGame, tap, text } from './support/actions';
import { expect, test } from './support/test';

test('without a cover, the seller’s photo takes its place, and a drawn case carries its title as part of the picture', async ({
  market,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Bloodborne' });
  await ana.publish({ title: 'Hades', photos: [(await ana.upload(await jpeg())).id] });
  const page = await open('/');
  await expect(cards(page)).toHaveCount(2);
  expect(await cards(page).first().locator('img').boundingBox()).toMatchObject({ width: 72, height: 96 });
  await expect(page.getByText('Hades')).toHaveCount(1);
  await expect(page.getByText('Bloodborne')).toHaveCount(1);
  await expect(page.locator('[data-lettering=Bloodborne]')).toBeVisible();
});

test('a loose copy is worded by its platform on cards, ads, offers and in mail', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const loose = { title: 'Hades', condition: 'disc_only' };
  const other = await ana.ok('POST', '/games', { title: 'Moon Farmer', platformId: 'other' });
  const photos = [(await ana.upload(await jpeg())).id];
  await ana.publish({ ...loose, gameId: other.id, platformId: 'other', photos });
  await ana.publish({ ...loose, platformId: 'ps5' });
  await ana.publish({ ...loose, platformId: 'switch', exchangeMode: 'any' });

  const page = await open('/', ben);
  await expect(cards(page)).toHaveText([/Switch · Cartridge only/, /PS5 · Disc only/, /Other console · Game only/]);
  await click(cards(page).first());
  await expect(text(page, 'The cartridge without its case or box')).toBeVisible();
  await tap(page, 'Propose exchange');
  await tap(page, /Choose a game/);
  await pickGame(page, 'metroid dread', 'Metroid Dread');
  await choose(page, 'Cartridge only');
  await tap(page, 'Send offer');
  await expect(text(page, 'Metroid Dread (Switch, Cartridge only)')).toBeVisible();
  await eventually(() => market.output().includes('New offer for'));
  expect(market.output()).toContain('Exchange for: Metroid Dread (Switch, Cartridge only)');

  await page.goto('/sell');
  await pickGame(page, 'metroid dread', 'Metroid Dread');
  await tap(page, 'Next');
  await expect(page.getByRole('radio').last()).toHaveText(/^Cartridge only/);
});
