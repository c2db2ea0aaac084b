import Geolocation from '@react-native-community/geolocation';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';
import { cutNetwork, expectText, launch, marketForPhone, press, type } from '../../../jest/phoneApp';
import { signUp } from '../../../server/testing/client';

const market = marketForPhone();
beforeAll(async () => {
  await (await signUp(market, 'Near', { country: 'DE', postcode: '10967' })).publish({ title: 'Hades' });
  await (await signUp(market, 'Far', { country: 'DE', postcode: '16225' })).publish({ title: 'Bloodborne' });
});

test.each([
  [
    'the device’s location',
    found => found({ coords: { latitude: 52.5321, longitude: 13.3812 } }),
    () => expectText('Your location'),
  ],
  [
    'a postcode, when location is refused',
    (_found, refused) => refused({ code: 1 }),
    () => type('Postcode or town', '10115'),
  ],
])('the distance filter works from %s', async (_name, answer, giveLocation) => {
  Geolocation.getCurrentPosition.mockImplementation(answer);
  await launch();
  await expectText('Bloodborne');
  await press('Filters');
  await press('25 km', 'radio');
  await giveLocation();
  await press('Apply');
  await expectText('5 km');
  expect(screen.queryByText('Bloodborne')).toBeNull();
});

test('the system’s back button closes the sheet', async () => {
  await launch();
  await press('Filters');
  await expectText('Sort by');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Sort by')).toBeNull();
});

test('offline, the cards stay after a pull and after a restart', async () => {
  await launch();
  await expectText('Hades');
  cutNetwork();
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await expectText(/You’re offline/);
  screen.unmount();
  await launch();
  await expectText('Hades');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Filters' })).toBeDisabled());
});
