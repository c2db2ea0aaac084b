import { signUp } from '#server/testing/client';
import { listForSwap, wishFor } from '#server/testing/swaps';
import { answer, button, cards, click, field, pickGame, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const waysToSwaps = page => page.getByRole('link', { name: /^\d+\+? match(es)?$/ }).filter({ visible: true });

test('two members complete a matched swap, from a wish to both ads being sold', async ({ market, open }) => {
  test.slow();
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben', { country: 'DE', postcode: '10115' })];
  const anas = await listForSwap(ana, 'Hades', 'Bloodborne', { price: 30 });
  const bens = await listForSwap(ben, 'Bloodborne', null, { price: 22 });

  const buyer = await open('/wishlist', ben);
  await expect(button(buyer, 'Add a game')).toBeVisible();
  await expect(waysToSwaps(buyer)).toHaveCount(0);
  const addButton = await button(buyer, 'Add').boundingBox();
  await tap(buyer, 'Add a game');
  await pickGame(buyer, 'hades', 'Hades');
  await tap(buyer, 'No thanks');
  await expect(waysToSwaps(buyer)).toBeVisible();
  await expect.poll(() => button(buyer, 'Add').boundingBox()).toEqual(addButton);
  await click(waysToSwaps(buyer));

  await click(buyer.getByRole('link', { name: /^Ana, \d+ km away, has the game you want and wants yours/ }));
  await expect(buyer).toHaveURL(`/member/${ana.user.id}`);
  await buyer.goBack();
  await click(buyer.getByRole('link', { name: /^You get/ }));
  await expect(buyer).toHaveURL(`/ad/${anas.id}`);
  await buyer.goBack();
  await expect(buyer).toHaveURL('/swaps');
  await tap(buyer.getByRole('article'), 'Propose exchange');
  await expect(field(buyer, 'Top-up (optional)')).toHaveValue('8');
  await tap(buyer, 'Send offer');
  await expect(text(buyer, /Waiting for Ana to answer$/)).toBeVisible();

  const seller = await open('/my-ads', ana);
  await click(waysToSwaps(seller));
  await tap(seller, 'Answer');
  await tap(seller, 'Accept');
  await expect(seller.getByRole('dialog')).toContainText('You get 8 €');
  await tap(seller.getByRole('dialog'), 'Accept');
  await expect(seller.getByRole('dialog')).toBeHidden();
  await seller.goto('/my-ads');
  await expect(waysToSwaps(seller)).toHaveCount(0);
  await click(cards(seller).filter({ visible: true }).last());
  await tap(seller, 'Mark sold');
  await tap(seller, /^Yes, .* Ben$/);
  await expect(text(buyer, /Ana says that the handover has happened$/)).toBeVisible();
  await answer(buyer, 'Mark sold');
  for (const [owner, ad] of [
    [ana, anas],
    [ben, bens],
  ])
    await expect.poll(async () => (await owner.get(`/ads/${ad.id}`)).status).toBe('sold');
});

for (const { name, options, look } of LOOKS)
  test(`swap matches: ${name}`, async ({ market, open }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben', { country: 'DE', postcode: '10115' })];
    const own = await listForSwap(ana, 'The Legend of Zelda: Breath of the Wild', null, { price: 35 });
    const wanted = await listForSwap(ben, 'Elden Ring', null, { priceMode: 'offers', price: null, minOffer: 20 });
    await listForSwap(ben, 'Hades', null, { price: 18, edition: 'Collector’s Edition' });
    await wishFor(ben, 'Breath of the Wild');
    for (const title of ['Hades', 'Elden Ring']) await wishFor(ana, title);
    await ana.offer(wanted, { type: 'exchange', offeredAdId: own.id });

    const page = await open('/wishlist', ana, options);
    await expect(waysToSwaps(page)).toContainText('2 matches');
    await expect(text(page, /^Your wishlist is private/)).toBeVisible();
    await look(page, 'wishlist-with-swaps');
    await click(waysToSwaps(page));
    await expect(text(page, 'Waiting for Ben to answer')).toBeVisible();
    await look(page, 'swaps');
  });

test('an open match follows its ad', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const { id } = await listForSwap(ana, 'Hades', 'Bloodborne', { price: 30 });
  await listForSwap(ben, 'Bloodborne', 'Hades', { price: 22 });
  const page = await open('/swaps', ben);
  await expect(text(page, '30 €')).toBeVisible();
  await ana.ok('PUT', `/ads/${id}/price`, { price: 26 });
  await expect(text(page, '26 €')).toBeVisible();
  await ana.ok('DELETE', `/ads/${id}`);
  await expect(page.getByRole('article')).toHaveCount(0);
});
