import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const market = marketForPhone();
let ana, ben, ad, id;
beforeAll(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
});
beforeEach(async () => {
  ad = await ana.publish();
  ({ id } = await ben.ok('PUT', `/ads/${ad.id}/conversation`));
});

const say = (member, text) => member.ok('POST', `/conversations/${id}/messages`, { text });
const stored = async () => (await ana.get(`/conversations/${id}/messages`)).items.map(({ text }) => text).reverse();
const turnApp = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)),
  );

async function write(text) {
  await type('Message', text);
  await press('Send');
}

test('a buyer asks from the ad, and gets answers, also after the app was in the background', async () => {
  AppState.addEventListener.mockClear();
  await launch(`ad/${ad.id}`, ben);
  await press('Ask the seller');
  await expectText(/^Never pay in advance/);
  await write('Is the case included?');
  await waitFor(async () => expect(await stored()).toEqual(['Is the case included?']));
  await meanwhile(say(ana, 'Yes'));
  await expectText('Yes');

  await turnApp('background');
  await meanwhile(say(ana, 'And the map'));
  await turnApp('active');
  await expectText('And the map');
});

test('after a restart, a message that failed goes out, and one half typed is still there', async () => {
  await launch(`conversation/${id}`, ben);
  await expectText(/^Never pay in advance/);
  cutNetwork();
  await write('First');
  await expectText(/^Not sent/);
  await type('Message', 'Second');
  await meanwhile(AsyncStorage.getAllKeys());
  screen.unmount();

  global.reachableServer = market.url;
  await launch(`conversation/${id}`, ben);
  await waitFor(async () => expect(await stored()).toEqual(['First']));
  await expectText('First');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
  await press('Send');
  await waitFor(async () => expect(await stored()).toEqual(['First', 'Second']));
  await waitFor(() => expect(screen.queryByText(/^(Not sent|Sending)/)).toBeNull());
});

test('what another member left unsent on this phone is neither shown nor sent', async () => {
  const value = { key: 'left', seat: `${ben.user.id}:${id}`, text: 'Ben’s words', order: 1 };
  await AsyncStorage.setItem('outbox:unsent:left', JSON.stringify({ version: 1, value }));
  await launch(`conversation/${id}`, ana);
  await write('Ana’s words');
  await waitFor(async () => expect(await stored()).toEqual(['Ana’s words']));
  expect(screen.queryByText('Ben’s words')).toBeNull();
});

test('news waits behind a button while the reader has scrolled back', async () => {
  await say(ana, 'Earlier');
  await launch(`conversation/${id}`, ben);
  const size = { width: 360, height: 600 };
  fireEvent.scroll(await screen.findByLabelText('Messages'), {
    nativeEvent: { contentOffset: { x: 0, y: 300 }, contentSize: size, layoutMeasurement: size },
  });
  await meanwhile(say(ana, 'Later'));
  await expectText('1 new');
  expect(screen.queryByText('Later')).toBeNull();
  await press('1 new');
  await expectText('Later');
});

test('the offer’s buttons make way for the keyboard, and come back', async () => {
  await ben.offer(ad);
  const keyboard = jest.mocked(useKeyboardState);
  const usual = keyboard.getMockImplementation();
  keyboard.mockImplementation(select => select({ isVisible: true }));
  await launch(`conversation/${id}`, ana);
  await expectText('Ben’s offer');
  fireEvent(screen.getByLabelText('Message'), 'focus');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  fireEvent(screen.getByLabelText('Message'), 'blur');
  await press('Accept');
  await press('Accept');
  await expectText('ben@example.com');
  keyboard.mockImplementation(usual);
});
