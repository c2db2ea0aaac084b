import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getGenericPassword } from 'react-native-keychain';
import { expectText, launch, marketForPhone, press, type } from '#jest/phoneApp';
import { eventually } from '#server/testing/fixtures';

const market = marketForPhone();

test('a sign-in link opens the app and signs in after a tap', async () => {
  await market.visitor.ok('POST', '/auth/code', { email: 'ben+games@example.com' });
  const [link] = await eventually(() => /sign-in\?email=ben\S+/.exec(market.output()));
  await launch(link);
  await expectText('This signs you in as ben+games@example.com.');
  await press('Sign in');
  await expectText('Signed in as ben+games@example.com');
});

test('the token lives in the keychain alone, from sign-in over a restart to sign-out', async () => {
  await launch('account');
  await expectText('Beta');
  await type('E-mail address', 'Ana@Example.com ');
  await press('Send code');
  await type('Code', await market.codeFor('ana@example.com'));
  await press('Sign in');
  await expectText('ana@example.com');
  const { password: token } = await getGenericPassword({ service: 'app.gameclassifieds.session' });
  expect(JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()))).not.toContain(token);

  screen.unmount();
  await launch('account');
  await press('Sign out');
  await expectText('Send code');
  expect(await getGenericPassword({ service: 'app.gameclassifieds.session' })).toBe(false);
});
