import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, press } from '../../../jest/phoneApp';
import { signUp } from '../../../server/testing/client';

const market = marketForPhone();

test('accepting one of two offers shows its address, and leaves the other only Decline', async () => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  for (const name of ['Ben', 'Cleo']) await (await signUp(market, name)).offer(ad);
  await launch('', ana);
  await press('Offers, 2 pending');
  await press('Accept');
  await expectText('Accept this offer?');
  await press('Accept');
  await expectText('ben@example.com');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(screen.getAllByRole('button', { name: 'Decline' })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Call off' })).toBeOnTheScreen();
});
