import { screen, waitFor } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { listForSwap, wishFor } from '#server/testing/swaps';

const market = marketForPhone();

test('My ads leads to a match, whose offer is sent as suggested and then shows as pending', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await listForSwap(ana, 'Hades', 'Bloodborne', { price: 30 });
  const mine = await listForSwap(ben, 'Bloodborne', 'Hades', { price: 22 });
  await launch('my-ads', ben);
  await press('1 match', 'link');
  await expectText('Ana, close by, has the game you want and wants yours');
  await expectText('In person · Suggested top-up: you pay 8 €');
  await press('Propose exchange');
  await press('Send offer');
  await expectText(/Waiting for Ana to answer$/);
  expect(await meanwhile(ana.offers('received'))).toMatchObject([
    { offeredAdId: mine.id, topUpAmount: 8, topUpPayer: 'buyer' },
  ]);

  await press('Back');
  await press('Open the conversation');
  await expectText('Your offer');
});

test('the way from Wishlist goes and comes with the wish', async () => {
  const [cleo, dana] = [await signUp(market, 'Cleo'), await signUp(market, 'Dana')];
  await listForSwap(cleo, 'Metroid Dread', 'Elden Ring');
  await listForSwap(dana, 'Elden Ring', null);
  await wishFor(dana, 'Metroid Dread');
  await launch('wishlist', dana);
  await expectText(/an exchange match shows the other player the one game/);
  await screen.findByRole('link', { name: '1 match' });
  await press('Edit Metroid Dread');
  await press('Remove');
  await waitFor(() => expect(screen.queryByRole('link', { name: '1 match' })).toBeNull());
  await press('Undo');
  await screen.findByRole('link', { name: '1 match' });
});

test('without matches, the page says where they come from', async () => {
  await launch('swaps', await signUp(market, 'Emil'));
  await expectText(/^A match shows here/);
  await press('Show your wishlist');
  await expectText('Add a game');
});
