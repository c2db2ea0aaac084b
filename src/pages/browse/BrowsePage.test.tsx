import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Modal, RefreshControl } from 'react-native';
import { cutNetwork, expectText, launch, marketForPhone, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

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
  await press(/^Show( \d+)? ads?$/);
  await expectText(/· 5 km ·/);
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

describe('the device’s location', () => {
  const BERLIN = { latitude: 52.5321, longitude: 13.3812 };
  const EBERSWALDE = { latitude: 52.8, longitude: 13.77 };
  const deviceIsAt = coords =>
    Geolocation.getCurrentPosition.mockImplementation((found, failed) =>
      coords ? found({ coords }) : failed({ code: 1 }),
    );
  const returnToApp = () =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
    );
  beforeEach(() => AppState.addEventListener.mockClear());

  test('is asked for anew at each return, holds through a failed fix, and its refusal is said', async () => {
    deviceIsAt(BERLIN);
    await launch();
    await press('Filters');
    await press('25 km', 'radio');
    await expectText('Your location');
    await press(/^Show( \d+)? ads?$/);
    await expectText(/· 5 km ·/);

    deviceIsAt(EBERSWALDE);
    await returnToApp();
    await expectText(/· 0 km ·/);
    expect(screen.queryByText('Hades')).toBeNull();

    Geolocation.getCurrentPosition.mockImplementation((_found, failed) => failed({ code: 3 }));
    await returnToApp();
    await expectText(/· 0 km ·/);
    expect(screen.queryByText('Hades')).toBeNull();

    deviceIsAt(null);
    await returnToApp();
    await expectText('Your location could not be found, so these ads are from everywhere.');
    await expectText('Hades');
    expect(screen.queryByText(/· \d+ km ·/)).toBeNull();

    // Closing a permission prompt is a return too.
    Geolocation.getCurrentPosition.mockClear();
    await returnToApp();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test.each([
    ['Your location', /· 0 km ·/],
    ['10115 Berlin', /· 5 km ·/],
  ])('replaces a position that 0.1.0 stored only if it was the device’s: %s', async (label, distance) => {
    await AsyncStorage.setItem('location', JSON.stringify({ lat: 52.53, lng: 13.38, label }));
    deviceIsAt(EBERSWALDE);
    await launch();
    await expectText(distance);
    await expectText(label);
  });
});

test('filters are kept over a restart', async () => {
  await launch();
  await press('Switch', 'checkbox');
  await expectText('Filters · 1');
  screen.unmount();
  await launch();
  await expectText('Hades');
  expect(screen.queryByText('Bloodborne')).toBeNull();
});
