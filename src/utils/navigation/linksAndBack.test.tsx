import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { cutNetwork, expectText, launch, marketForPhone, press } from '#jest/phoneApp';
import { openLink, pressSystemBack, testOn } from '#jest/system';
import { signUp } from '#server/testing/client';
import { eventually } from '#server/testing/fixtures';
import { serverUrl } from '#src/utils/device/serverUrl';

const market = marketForPhone();
let ben, hades, bloodborne;
beforeAll(async () => {
  const ana = await signUp(market, 'Ana');
  ben = await signUp(market, 'Ben');
  hades = await ana.publish({ title: 'Hades', priceMode: 'offers', description: 'Escaped twice' });
  bloodborne = await ana.publish({ title: 'Bloodborne', description: 'Never finished' });
});

async function expectBrowse() {
  await screen.findByRole('button', { name: 'Filters' });
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Share' })).toBeNull());
}

test('a link starts the app on its ad, over Browse, also when the phone is slow to tell of it', async () => {
  jest.mocked(Linking.getInitialURL).mockImplementationOnce(() => sleep(1_000, `gameclassifieds://ad/${hades.id}`));
  await launch();
  await expectText('Escaped twice');
  await press('Back');
  await expectBrowse();
});

test('a start without a link shows Browse', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(null);
  await launch();
  await expectBrowse();
});

test('a link to an ad that is gone says so, and one to no page leaves the app as it is', async () => {
  await launch('ad/999999');
  await expectText('This ad is no longer available');
  await press('Browse other ads');
  await openLink('gameclassifieds://no/such/page');
  await expectBrowse();
});

test('links that arrive while the app runs open their ads, and no sheet stays on top', async () => {
  await launch('', ben);
  await press('Filters');
  await openLink(`gameclassifieds://ad/${hades.id}`);
  await press('Propose price');
  expect(screen.queryByText('Sort by')).toBeNull();
  await screen.findByLabelText('Your price');
  await openLink(`gameclassifieds://ad/${bloodborne.id}`);
  await expectText('Never finished');
  expect(screen.queryByLabelText('Your price')).toBeNull();
});

testOn('android')('Back closes the sheet, then leaves the ad, and only then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await launch(`ad/${hades.id}`, ben);
  await press('Propose price');
  await screen.findByLabelText('Your price');
  await pressSystemBack();
  expect(screen.queryByLabelText('Your price')).toBeNull();
  await expectText('Escaped twice');
  await pressSystemBack();
  await expectBrowse();
  expect(exit).not.toHaveBeenCalled();
  await pressSystemBack();
  expect(exit).toHaveBeenCalledTimes(1);
});

test('the link in an offer’s mail opens its conversation, which then opens offline too', async () => {
  const cleo = await signUp(market, 'Cleo');
  await ben.offer(await cleo.publish({ priceMode: 'offers' }), { amount: 17 });
  const [, path] = await eventually(() => /Mail to cleo[^]*(\/conversation\/\d+)/.exec(market.output()));
  await launch('', cleo);
  await expectBrowse();
  await openLink(serverUrl + path);
  await screen.findByRole('button', { name: 'Accept' });
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toMatch(/chat:\d/));
  screen.unmount();

  cutNetwork();
  await launch(path.slice(1));
  await expectText(/17 €/);
});
