import { signUp } from '#server/testing/client';
import { answer, button, choose, click, field, openDeal, pickGame, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const link = (page, name) => page.getByRole('link', { name });

async function shelves(market, terms = {}) {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const hades = await ben.publish({ title: 'Hades', price: 18 });
  await ben.publish({ title: 'Celeste', price: 12 });
  return { ana, ben, hades, wanted: await ana.publish({ price: 30, exchangeMode: 'any', ...terms }) };
}

for (const { name, options, look } of LOOKS) {
  test(`one ad is swapped for another (${name})`, async ({ market, open }) => {
    const { ana, ben, hades, wanted } = await shelves(market);
    const buyer = await open(`/ad/${wanted.id}`, ben, options);
    await tap(buyer, 'Propose exchange');
    await expect(text(buyer, 'Another game')).toBeVisible();
    await look(buyer, 'ad-swap-own-ads');
    await tap(buyer, /Hades/);
    await expect(field(buyer, 'Top-up (optional)')).toHaveValue('12');
    await look(buyer, 'ad-swap-chosen');
    await tap(buyer, 'Send offer');
    await expect(link(buyer, 'Your ad for Hades')).toBeVisible();

    const seller = await open('/offers', ana, options);
    await openDeal(seller);
    await click(link(seller, 'Ben’s ad for Hades'));
    await expect(text(seller, 'Ben offers you this game in an exchange')).toBeVisible();
    await seller.goBack();
    await tap(seller, 'Accept');
    await expect(seller.getByRole('dialog')).toContainText('both ads are reserved');
    await tap(seller.getByRole('dialog'), 'Accept');
    await expect(link(seller, 'Ben’s ad for Hades · Reserved')).toBeVisible();
    await look(seller, 'ad-swap-agreed');

    await buyer.goto(`/ad/${hades.id}`);
    await expect(link(buyer, 'Reserved for an exchange with Ana')).toBeVisible();
    await look(buyer, 'ad-swap-owner');
    await tap(buyer, 'Mark sold');
    await tap(buyer, 'Yes, to Ana');
    await expect(link(buyer, 'Exchanged with Ana')).toBeVisible();
    await answer(seller, 'Mark sold');
    expect(await ana.get(`/ads/${wanted.id}`)).toMatchObject({ status: 'sold' });
  });
}

test('the picker finds an ad that is not among the newest', async ({ market, open }) => {
  const { ana, ben, hades, wanted } = await shelves(market);
  for (let count = 0; count < 5; count++) await ben.publish({ title: 'Celeste' });
  const page = await open(`/ad/${wanted.id}`, ben);
  await tap(page, 'Propose exchange');
  await expect(button(page, /Celeste/)).toHaveCount(5);
  await tap(page, /Choose a game/);
  await pickGame(page, 'hades', 'Hades');
  await expect(text(page, 'You have an ad for this game')).toBeVisible();
  await tap(page, /Hades.*Choose/);
  await tap(page, 'Send offer');
  await expect.poll(() => ana.offers('received')).toMatchObject([{ offeredAdId: hades.id }]);
});

test('for a named game only its ads are listed, and a copy without an ad can be offered', async ({ market, open }) => {
  const exchangeGameId = (await market.visitor.game('Celeste')).id;
  const { ana, ben, wanted } = await shelves(market, { exchangeMode: 'specific', exchangeGameId });
  const page = await open(`/ad/${wanted.id}`, ben);
  await tap(page, 'Propose exchange');
  await expect(button(page.getByRole('dialog'), /Choose$/)).toHaveText([/Celeste/]);
  await tap(page, 'Another copy');
  await click(page.getByRole('radiogroup', { name: 'Its platform' }).getByRole('radio').first());
  await choose(page, 'Worn');
  await tap(page, 'Send offer');
  await expect.poll(() => ana.offers('received')).toMatchObject([{ offeredAdId: null, offeredCondition: 'worn' }]);
});
