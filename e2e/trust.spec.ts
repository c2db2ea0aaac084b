import { signUp, signUpMany } from '#server/testing/client';
import { completeDeal, rate } from '#server/testing/deals';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { button, cards, choose, click, field, openDeal, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const WORDS = 'What should others know? (optional)';

test('a seller’s page opens from their ad, and from its shared link', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await rate(ben, await completeDeal(ana, ben), false, '<b>Late</b>');
  const ad = await ana.publish();
  const page = await open(`/ad/${ad.id}`, undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await click(page.getByRole('link', { name: 'Ana 1 deal · 1 bad rating' }));
  await expect(text(page, '<b>Late</b>')).toBeVisible();
  await click(button(page, 'Share').last());
  await expect(text(page, 'Link copied')).toBeVisible();

  const response = await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  expect(response?.status()).toBe(200);
  await expect(page).toHaveURL(`/member/${ana.user.id}`);
  await expect(page).toHaveTitle(/^Ana/);
  await click(page.getByRole('link', { name: 'Ben' }));
  await expect(text(page, 'Ben has nothing on sale right now')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(`/member/${ana.user.id}`);

  await ana.ok('DELETE', '/me');
  await page.reload();
  await expect(text(page, 'There is no member at this address')).toBeVisible();
});

test('a rating keeps its words, and outlives a lost answer', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await completeDeal(ana, ben);
  const page = await open('/offers', ben);
  await openDeal(page);
  await tap(page, 'Rate Ana');
  await expect(page.getByText('public and final')).toBeVisible();
  await choose(page, 'Good');
  await field(page, WORDS).fill('On time');
  await tap(page, 'Close');
  await expect(field(page, WORDS)).toBeHidden();
  await tap(page, 'Rate Ana');
  await expect(field(page, WORDS)).toHaveValue('On time');

  await page.route('**/rating', route => route.fetch().then(() => route.abort()));
  await tap(page, 'Publish rating');
  await expect(text(page, 'Your rating: good')).toBeVisible();
  await expect(field(page, WORDS)).toBeHidden();
  expect((await ben.get(`/members/${ana.user.id}/ratings`)).items).toMatchObject([{ text: 'On time' }]);
});

test('the sheet of ratings scrolls on past the first page', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const buyer of await signUpMany(market, 'Buyer', PAGE_SIZE + 1))
    await rate(buyer, await completeDeal(ana, buyer), true, `Words of ${buyer.user.displayName}`);
  const page = await open(`/member/${ana.user.id}`);
  await tap(page, 'Show all ratings');
  await page.getByRole('dialog').getByRole('link').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(text(page, 'Words of Buyer1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

for (const { name: size, options, look: inBothSchemes } of LOOKS) {
  test(`ratings and the member page are accessible: ${size}`, async ({ market, open }) => {
    test.slow();
    const ana = await signUp(market, 'Ana');
    await ana.ok('PATCH', '/me', { displayName: 'Anastasia Wolkenstein-Rodenegg' });
    const [ben, ...buyers] = await signUpMany(market, 'Buyer', 5);
    const texts = ['Just as described, and well packed. '.repeat(8), '', 'Came an hour late.', 'Friendly and on time.'];
    for (const [index, buyer] of buyers.entries())
      await rate(buyer, await completeDeal(ana, buyer), index !== 2, texts[index]);
    await completeDeal(ana, ben);
    for (const title of ['Hades', 'Celeste', 'Elden Ring']) await ana.publish({ title });

    const page = await open('/offers', ben, options);
    await openDeal(page);
    const look = name => inBothSchemes(page, `trust-${name}`);
    await tap(page, /^Rate Anastasia/);
    await choose(page, 'Good');
    await look('rate');
    await page.goto(`/member/${ana.user.id}`);
    await expect(cards(page).filter({ visible: true })).toHaveCount(3);
    await expect(text(page, 'Came an hour late.')).toBeVisible();
    await look('member');
    await tap(page, 'Show all ratings');
    await expect(page.getByText('Just as described')).toBeVisible();
    await look('ratings');
    await tap(page, 'Close');
    await click(cards(page).filter({ visible: true }).first());
    await page.getByRole('link', { name: /^Anastasia/ }).scrollIntoViewIfNeeded();
    await look('ad');
    await page.goto('/account?part=profile');
    await tap(page, /Your member page/);
    await expect(text(page, 'You have nothing on sale right now')).toBeVisible();
    await look('own');
  });
}
