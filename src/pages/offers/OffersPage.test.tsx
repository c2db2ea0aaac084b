import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const market = marketForPhone();

test('accepting one of two offers shows its address, and puts the other on hold', async () => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  for (const name of ['Ben', 'Cleo']) await (await signUp(market, name)).offer(ad);
  await launch('', ana);
  await press('Offers, 2 waiting');
  await press(/Ben/, 'link');
  await press('Accept');
  await expectText('Accept this offer?');
  await press('Accept');
  await expectText('ben@example.com');
  expect(screen.getByRole('button', { name: 'Call off' })).toBeOnTheScreen();
  await press('Back');
  await press(/Cleo/, 'link');
  await expectText(/Your ad is reserved for another deal/);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeOnTheScreen();
});

test('a buyer is led to the seller’s counter, counters it, and then waits', async () => {
  const [dora, emil] = [await signUp(market, 'Dora'), await signUp(market, 'Emil')];
  const offer = await emil.offer(await dora.publish({ priceMode: 'offers' }), { amount: 15 });
  await dora.ok('POST', `/offers/${offer.id}/counter`, { amount: 22 });
  await launch('', emil);
  await press('Offers, 1 waiting');
  await press(/Dora/, 'link');
  await expectText('Dora’s counter-offer');
  await press('Counter');
  await type('Your price', '22');
  await press('Send counter-offer');
  await expectText('Change the price, or accept the offer');
  await type('Your price', '18,50');
  await expectText('You pay 18.50 €');
  await press('Send counter-offer');
  await expectText(/Waiting for Dora to answer$/);
  expect((await meanwhile(dora.offers('received')))[0]).toMatchObject({ amount: 18.5, status: 'pending' });
});

test('Mark sold asks the buyer to confirm, and the ad leads to the deal', async () => {
  const [finn, gus] = [await signUp(market, 'Finn'), await signUp(market, 'Gus')];
  const ad = await finn.publish();
  const deal = await finn.ok('POST', `/offers/${(await gus.offer(ad)).id}/accept`);
  await launch(`ad/${ad.id}`, finn);
  await press('Mark sold');
  await expectText('Did the game go to Gus?');
  await press('Yes, to Gus');
  await press(/Sold to Gus/, 'link');
  await expectText(/Waiting for Gus to confirm$/);
  await meanwhile(gus.ok('POST', `/offers/${deal.id}/confirm`));
  await expectText('Completed');
});
