import { signUp } from '#server/testing/client';
import { button, choose, field, tap, text, SHOW_ADS } from './support/actions';
import { expect, test } from './support/test';

const TABS = { Browse: '/', Wishlist: '/wishlist', Offers: '/offers', 'My ads': '/my-ads' };

for (const width of [320, 800])
  test(`Account opens from every tab and leads back to it, at ${width} px`, async ({ market, open }) => {
    const page = await open('/account', await signUp(market, 'Ana'), { viewport: { width, height: 700 } });
    await tap(page, 'Back');
    await expect(field(page, 'Search games')).toBeVisible();
    for (const [name, path] of Object.entries(TABS)) {
      await tap(page, name);
      await tap(page, 'Account');
      await expect(text(page, 'ana@example.com')).toBeVisible();
      await expect(page).toHaveURL('/account');
      await tap(page, 'Back');
      await expect(page).toHaveURL(path);
      const title = name === 'Browse' && width < 800 ? 'Game Classifieds' : name;
      await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    }
  });

test('on a narrow phone, a long place gives way to the title and to Account', async ({ open }) => {
  const page = await open('/', undefined, { viewport: { width: 320, height: 568 } });
  await expect(page.getByRole('navigation').getByRole('button')).toHaveText([
    /Browse$/,
    /Wishlist$/,
    /Sell$/,
    /Offers$/,
    /My ads$/,
  ]);
  await tap(page, 'Filters');
  await field(page, 'Postcode or town').fill('Frankfurt');
  await choose(page, '100 km');
  await tap(page, SHOW_ADS);
  await expect(button(page, 'Frankfurt am Main · 100 km')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Account')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog')).toBeHidden();
  const title = page.getByRole('heading', { name: 'Game Classifieds' });
  expect(await title.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
  await page.screenshot({ path: 'test-results/screens/browse-320.png' });
});
