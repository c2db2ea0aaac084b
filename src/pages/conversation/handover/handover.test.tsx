import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { BY_POST, stepIn } from '#server/testing/deals';

const market = marketForPhone();

test('a buyer adds a second game, gives an address, follows the parcel and confirms', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben', { country: 'DE', postcode: '50667' })];
  await ana.publish({ ...BY_POST, title: 'Celeste', price: 10 });
  await launch(`ad/${(await ana.publish(BY_POST)).id}`, ben);
  await press('Buy for 25 €');
  await press('Add more from Ana');
  await press(/Celeste/, 'checkbox');
  await press('Go on with 1 game');
  await expectText('You pay 39 €');
  await press('Ask to buy');
  await expectText('Pending');
  const [offer] = await meanwhile(ana.offers('received'));
  await meanwhile(stepIn(ana, offer, 'accept'));

  await press('Give your address');
  await type('Full name', 'Sam Sample');
  await press('Send address');
  await expectText('Fill this in');
  await type('Street and number', 'Musterweg 12');
  await press('Send address');
  await expectText(/Waiting for Ana to send the parcel$/);
  await meanwhile(stepIn(ana, offer, 'shipment', { carrier: 'gls', trackingNumber: '12 34' }));
  expect(await screen.findByRole('link', { name: 'Track' })).toBeOnTheScreen();
  await press('I have got it');
  await expectText('Has the handover happened?');
  await press('I have got it');
  await expectText(/Waiting for Ana to confirm$/);
});
