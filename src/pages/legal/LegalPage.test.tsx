import { screen } from '@testing-library/react-native';
import { cutNetwork, expectText, launch, marketForPhone, press, type } from '#jest/phoneApp';
import { files } from '#jest/standIns/files';
import { signUp } from '#server/testing/client';
import { unzipped } from '#server/testing/unzipped';

const market = marketForPhone();

test('the terms open from a sign-in sheet, which keeps what was typed', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  await launch(`ad/${ad.id}`);
  await press(/^Buy/);
  await type('E-mail address', 'ben@example.com');
  await expectText('By continuing you accept the terms.');
  await press('Terms', 'link');
  await expectText('What is forbidden');
  await press('Back');
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('ben@example.com');
});

test('a page that cannot be loaded offers another try', async () => {
  cutNetwork();
  await launch('privacy');
  await expectText('Try again');
});

test('a member’s data goes to “Save as” as a file, and no copy stays behind', async () => {
  await launch('account', await signUp(market, 'Cleo'));
  files.outcome = 'failed';
  await press('Download my data');
  await expectText(/could not be saved/);
  files.outcome = 'saved';
  await press('Download my data');
  await expectText('Your data is downloaded');
  expect(unzipped(files.saved.get('game-classifieds-data.zip')).data.profile.email).toBe('cleo@example.com');
  expect(files.cache.size).toBe(0);
});
