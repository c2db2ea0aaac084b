import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { preparedFolder, startServer } from '#server/testing/process';
import { saveToken } from '#src/utils/device/tokenStore';
import { App } from '../App';
import { dropRequests } from './network';
import { WaitNeedsMeanwhile } from './WaitNeedsMeanwhile';

/** One real server for a test file, and a phone with nothing stored for each test. */
export function marketForPhone(settings = async () => ({})) {
  const market = {};
  beforeAll(async () => {
    const folder = await preparedFolder();
    const server = await startServer(folder, { env: await settings() });
    Object.assign(market, server, { folder, codeFor: email => meanwhile(server.codeFor(email)) });
  });
  beforeEach(async () => {
    global.reachableServer = market.url;
    await AsyncStorage.clear();
    await saveToken(null);
  });
  afterAll(async () => {
    await market.stop('SIGKILL');
    fs.rmSync(market.folder, { recursive: true });
  });
  return market;
}

export function cutNetwork() {
  global.reachableServer = 'no network';
  void dropRequests();
}

/** Starts the app as a link would, or with null as its icon would, signed in if a member is given. */
export async function launch(path = '', member?) {
  if (member) {
    await saveToken(member.token);
    await AsyncStorage.setItem('user', JSON.stringify(member.user));
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === null ? null : `gameclassifieds://${path}`);
  render(<WaitNeedsMeanwhile />);
  render(<App />);
  // The app draws nothing until it has read the phone's storage.
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

/** Waits for work outside the app, such as another member's request, as Testing Library waits for the screen. */
export async function meanwhile(work) {
  const settled = Promise.allSettled([work]);
  await waitFor(() => settled);
  return work;
}

export async function press(name, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
