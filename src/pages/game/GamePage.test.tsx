import { screen } from '@testing-library/react-native';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press } from '#jest/phoneApp';
import { sharing } from '#jest/standIns/sharing';
import { signUp, ZELDA } from '#server/testing/client';
import { serverUrl } from '#src/utils/device/serverUrl';

const market = marketForPhone();

test('an ad leads to the other copies and their prices, and from there to a sale at the usual price', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ platformId: 'switch', price: 20 });
  await (await signUp(market, 'Dana')).publish({ platformId: 'switch', price: 31 });
  await ana.ok('POST', '/me/wishlist', { gameId: ad.gameId });

  await launch(`ad/${ad.id}`, ben);
  await press('All copies and prices', 'link');
  await expectText('Asking now 25.50 €');
  await expectText('2 sellers, 20–31 €');
  await expectText('31 €');
  await press('Switch', 'radio');
  await press('Share');
  expect(sharing.offered).toMatchObject([{ message: `${ZELDA} ${serverUrl}/game/${ad.gameId}?platform=switch` }]);

  await press('Sell yours');
  await press('Next');
  await press(/^Good/, 'radio');
  await press('Next');
  await expectText('1 player wants this');
  await press('Use the usual price, 25.50 €');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('25.50');
});

test('a game without copies or prices invites a wish', async () => {
  const cleo = await signUp(market, 'Cleo');
  const { id } = await cleo.game('Hades');
  await launch(`game/${id}?platform=toaster`, cleo);
  await expectText(/^Nobody is selling it right now/);
  expect(screen.queryByText('Price guide')).toBeNull();
  await press('Add to wishlist');
  await press('No thanks');
  await expectText('1 player wants this');
  expect(await meanwhile(cleo.get('/me/wishlist'))).toMatchObject({ items: [{ gameId: id, platformId: null }] });
});

test('a link to no game says so', async () => {
  await launch('game/999999');
  await expectText('There is no game at this address');
});

test('without a connection the page can be tried again', async () => {
  cutNetwork();
  await launch('game/1');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
