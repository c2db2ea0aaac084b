import { screen, waitFor } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, press, type } from '#jest/phoneApp';
import { keychain } from '#jest/standIns/keychain';

const market = marketForPhone();

async function signIn(email) {
  await launch('account');
  await type('E-mail address', email);
  await press('Send code');
  await type('Code', await market.codeFor(email));
  await press('Sign in');
  await expectText(email);
}

test('the token is kept for this device alone, under 0.1.0’s name, until sign-out', async () => {
  await signIn('ana@example.com');
  expect(Object.fromEntries(keychain.entries)).toEqual({
    'app.gameclassifieds.session': {
      username: 'session',
      password: expect.stringMatching(/^\S{20,}$/),
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
  });
  screen.unmount();
  await launch('account');
  await press('Sign out');
  await waitFor(() => expect(keychain.entries.size).toBe(0));
});

test('a write that fails is told, and the session lasts until the app closes', async () => {
  keychain.failsWrites = true;
  await signIn('ben@example.com');
  await expectText(/^Could not save to this device/);
  await press('Back');
  await press('My ads');
  await expectText('You have nothing for sale right now');
  screen.unmount();
  await launch('account');
  await expectText('Send code');
});

test('a start with the keychain locked does not erase the token', async () => {
  await signIn('cleo@example.com');
  screen.unmount();
  keychain.isLocked = true;
  await launch();
  await screen.findByRole('button', { name: 'Filters' });
  screen.unmount();
  keychain.isLocked = false;
  await launch('account');
  await expectText('cleo@example.com');
});
