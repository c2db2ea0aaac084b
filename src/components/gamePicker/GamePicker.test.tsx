import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { files } from '#jest/standIns/files';
import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';

const market = marketForPhone();

test('a game is listed anyway, and not without a photo', async () => {
  const ana = await signUp(market, 'Ana');
  await launch('sell', ana);
  await type('Search the catalogue', 'Moon Farmer game gear');
  await expectText('Game not found');
  await press('List it anyway');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Moon Farmer');
  await press('List it anyway');
  await expectText(/your ad needs a photo/);
  await press('Next');
  await press(/^Cartridge only/, 'radio');
  await press('Next');
  await type('Price', '30');
  await press('Step 7: Preview');
  await expectText(/^Add a photo/);

  launchCamera.mockResolvedValueOnce({
    assets: [{ uri: writeInto(market.folder, 'shot.jpg', await meanwhile(jpeg())), fileSize: 3_000 }],
  });
  await press('Take photo');
  await press('Next');
  await press('Publish');
  await screen.findByRole('link', { name: /Moon Farmer/ });
  expect(await meanwhile(ana.search('q=moon+farmer'))).toMatchObject([{ platformId: 'gamegear' }]);
});

test('a title is requested from under a list with results', async () => {
  await launch('sell', await signUp(market, 'Ben'));
  await type('Search the catalogue', 'halo');
  await expectText('Halo 3');
  await expectText('Not in the list?');
  await press('Request addition');
  await type('Title', 'Halo Wars');
  await press('Request addition');
  await expectText('Thanks. We have your request for “Halo Wars”');
  expect(await meanwhile(mustRun(market.folder, 'requests'))).toContain('Halo Wars');
});

test('after a Switch ad, a misspelt game on other platforms is found, with the platform that was typed', async () => {
  const cem = await signUp(market, 'Cem');
  const habits = { platformId: 'switch', inPerson: true, codEnabled: false, deliveryCost: '' };
  await AsyncStorage.setItem('habits', JSON.stringify({ [cem.user.id]: habits }));
  await launch('sell', cem);
  await screen.findByRole('checkbox', { name: 'Switch', checked: true });
  await type('Search the catalogue', 'eldne ring ps5');
  await expectText(/^Showing results for/);
  await press(/Elden Ring/);
  await screen.findByRole('radio', { name: 'PS5', checked: true });
});

test('a list comes from a file, which leaves no copy behind', async () => {
  await launch('sell-several', await signUp(market, 'Cem'));
  files.chosen = Buffer.from('Spiel;Preis\nBloodborne;9,50');
  await press('Paste it');
  await press('Choose a CSV file');
  expect(await screen.findByLabelText('Price of Bloodborne')).toHaveDisplayValue('9.50');
  expect(files.cache.size).toBe(0);
});

test('lines that are pasted into the search field become rows', async () => {
  await launch('sell-several', await signUp(market, 'Dana'));
  fireEvent.changeText(await screen.findByLabelText('Search the catalogue'), 'Bloodborne 9 €\nSuper Metroid SNES 40 €');
  expect(await screen.findByLabelText('Price of Super Metroid')).toHaveDisplayValue('40');
});
