import { SAMPLE_PLAYER } from '#server/demo/demoMembers';
import { cards, click, signIn, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

test.use({ demo: true });

for (const { name, options, look } of LOOKS.slice(0, 1))
  test(`the demo’s player sees alerts, prices and a swap match: ${name}`, async ({ market, open }) => {
    expect(market.output()).toContain(SAMPLE_PLAYER);
    const page = await open('/wishlist', undefined, options);
    await signIn(page, market, SAMPLE_PLAYER);
    await expect(page.getByRole('link', { name: /^\d+\+? match(es)?$/ })).toBeVisible();
    await look(page, 'demo-wishlist');
    await expect.poll(() => market.output().split(`Mail to ${SAMPLE_PLAYER}`).length).toBeGreaterThan(5);
    await click(page.getByRole('tab', { name: 'Recent alerts' }));
    await expect(text(page, /E-mailed$/)).toHaveCount(4);
    await look(page, 'demo-alerts');

    await click(page.getByRole('link', { name: /^\d+\+? match(es)?$/ }));
    await expect(page.getByRole('link', { name: /^Sample seller \d+, .*wants yours/ }).first()).toBeVisible();
    await look(page, 'demo-swaps');
    await click(page.getByRole('link', { name: /^You get/ }).first());
    await click(page.getByRole('link', { name: /All copies and prices/ }));
    await expect(page.getByText(/^Sold/).filter({ visible: true }).first()).toBeVisible();
    await expect(cards(page).filter({ visible: true }).first()).toBeAttached();
    await look(page, 'demo-game');
  });
