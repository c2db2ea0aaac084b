import { screen, waitFor } from '@testing-library/react-native';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { eventually } from '#server/testing/fixtures';

const market = marketForPhone();
const itemsOf = async member => (await member.get('/me/wishlist')).items;

test('a first game asks for consent, takes a price, and leads to its ads and alerts', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await launch('wishlist', ben);
  await press('Add a game');
  await type('Search the catalogue', 'bloodborne');
  await press(/Bloodborne/);
  await press('E-mail me');
  await press(/^Edit Bloodborne/);
  await type('Highest price (optional)', '30');
  await press('Save');
  await expectText(/up to 30 €/);

  for (const price of [22, 45]) await meanwhile(ana.publish({ title: 'Bloodborne', price }));
  await meanwhile(eventually(async () => (await ben.get('/me/alerts')).items[0]));
  await press('Recent alerts', 'tab');
  await expectText(/E-mailed$/);
  await press('Games', 'tab');
  await press(/1 from 22 €/, 'link');
  await expectText('22 €');
  expect(screen.queryByText('45 €')).toBeNull();
});

test('an item is switched off, removed and brought back as it was', async () => {
  const cleo = await signUp(market, 'Cleo');
  await cleo.ok('POST', '/me/wishlist', { gameId: (await cleo.game('Hades')).id, maxPrice: 15, maxKm: 25 });
  await launch('wishlist', cleo);
  await expectText(/^E-mail alerts are off/);
  await press('Edit Hades');
  await press('Alerts', 'switch');
  await meanwhile(eventually(async () => !(await itemsOf(cleo))[0].alertsOn));
  await press('Remove');
  await meanwhile(eventually(async () => (await itemsOf(cleo)).length === 0));
  await press('Undo');
  await expectText('Any platform · up to 15 € · within 25 km · alerts off');
  await press('Turn on e-mail alerts');
  await waitFor(() => expect(screen.queryByText(/^E-mail alerts are off/)).toBeNull());

  cutNetwork();
  await press('Edit Hades');
  await press('Remove');
  await expectText('You’re offline. Check your connection and try again');
  await expectText('None on sale now');
});

test('a visitor who adds from an ad signs in, may refuse mail, and has the game', async () => {
  const ad = await (await signUp(market, 'Dana')).publish({ title: 'Metroid Dread' });
  await launch(`ad/${ad.id}`);
  await press('Add game to wishlist');
  await type('E-mail address', 'emil@example.com');
  await press('Send code');
  await type('Code', await market.codeFor('emil@example.com'));
  await press('Sign in');
  await press('No thanks');
  await waitFor(() => expect(screen.queryByText('Get alerts by e-mail?')).toBeNull());
  await press('On your wishlist');
  await expectText('1 from 25 €');
  await expectText(/^E-mail alerts are off/);
});
