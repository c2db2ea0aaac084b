import { signUp } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { ask } from '#server/testing/messages';
import { button, cards, signIn, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

test('a block ends a deal and closes the conversation, and the other is not told of it', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const deal = await agreeDeal(ana, ben);
  const path = `/conversation/${(await ask(ben, { id: deal.adId })).conversationId}`;
  const [hers, his] = [await open(path, ana), await open(path, ben)];
  await tap(hers, 'Block');
  await tap(hers.getByRole('dialog'), 'Block');
  await expect(text(hers, 'You have blocked this member')).toBeVisible();
  await expect(text(his, 'This conversation is closed')).toBeVisible();
  await expect(button(his, 'Rate Ana')).toBeVisible();
  await expect(his.getByText(/blocked/)).toHaveCount(0);
  expect(await ben.offers('sent')).toMatchObject([{ calledOff: true }]);

  await tap(hers, 'Unblock Ben');
  await expect(text(his, 'This conversation is closed')).toBeHidden();
});

test('Browse follows the blocks of whoever is signed in', async ({ market, open }) => {
  const [ana, ben, cleo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  await ben.publish({ title: 'Hades' });
  await cleo.publish({ title: 'Celeste' });
  await ana.ok('PUT', `/me/blocks/${ben.user.id}`);
  const page = await open('/');
  const shown = cards(page).filter({ visible: true });
  async function inAccount(work) {
    await tap(page, 'Account');
    await work();
    await tap(page, 'Back');
  }
  await expect(shown).toHaveCount(2);
  await inAccount(async () => {
    await signIn(page, market, ana.user.email);
    await expect(text(page, 'Blocked members')).toBeVisible();
  });
  await expect(shown).toHaveText([/Celeste/]);
  await inAccount(() => tap(page, 'Sign out'));
  await expect(shown).toHaveCount(2);
});

for (const { name, options, look } of LOOKS) {
  test(`blocking is accessible: ${name}`, async ({ market, open }) => {
    test.slow();
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    await ana.ok('PATCH', '/me', { displayName: 'Anastasia Wolkenstein-Rodenegg' });
    // Not the default game, whose drawn case has a clipped motif that axe takes for the ground of the price.
    const ad = await ana.publish({ title: 'Hades' });
    const { conversationId } = await ask(ben, ad);
    const page = await open(`/member/${ana.user.id}`, ben, options);
    await tap(page, 'Block');
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).hover();
    await look(page, 'block-question');
    await tap(page.getByRole('dialog'), 'Block');
    await expect(page.getByText('so their ads are not shown')).toBeVisible();
    await look(page, 'block-member');

    const pages = { ad: `/ad/${ad.id}`, conversation: `/conversation/${conversationId}`, account: '/account' };
    for (const [screen, path] of Object.entries(pages)) {
      await page.goto(path);
      await button(page, /^Unblock Anastasia/).scrollIntoViewIfNeeded();
      await expect(button(page, /^(Buy|Ask the seller|Send)/)).toHaveCount(0);
      await look(page, `block-${screen}`);
    }
  });
}
