import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const market = marketForPhone();

test('choosing one of my ads suggests the top-up, which never replaces one that I typed', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const wanted = await ana.publish({ price: 30, exchangeMode: 'any' });
  await ben.publish({ title: 'Hades', price: 18 });
  const celeste = await ben.publish({ title: 'Celeste', price: 35 });
  await launch(`ad/${wanted.id}`, ben);
  await press('Propose exchange');
  await press('Send offer');
  await expectText('Choose the game you offer');
  await press(/Hades/);
  await expectText('You pay 12 €');
  await type('Top-up (optional)', '10');
  await press('Change');
  await press(/Celeste/);
  expect(screen.getByText('You pay 10 €')).toBeOnTheScreen();
  await press('Send offer');
  await expectText('Your ad for Celeste');
  expect(await meanwhile(ana.offers('received'))).toMatchObject([{ offeredAdId: celeste.id, total: 10 }]);
});

test('the offered ad shows its deal, and marking it sold asks the other side', async () => {
  const [cleo, dan] = [await signUp(market, 'Cleo'), await signUp(market, 'Dan')];
  const [wanted, own] = [await cleo.publish({ exchangeMode: 'any' }), await dan.publish({ title: 'Hades' })];
  const offer = await dan.offer(wanted, { type: 'exchange', offeredAdId: own.id });
  await cleo.ok('POST', `/offers/${offer.id}/accept`);
  await launch(`ad/${own.id}`, dan);
  await expectText('Reserved for an exchange with Cleo');
  await press('Mark sold');
  await expectText(/Cleo is asked to confirm/);
  await press('Yes, to Cleo');
  await press(/Exchanged with Cleo/, 'link');
  await expectText(/Waiting for Cleo to confirm$/);
  expect(await meanwhile(cleo.get(`/ads/${wanted.id}`))).toMatchObject({ status: 'active', reserved: true });
});
