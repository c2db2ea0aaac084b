import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';

const market = marketForPhone();

async function pick(typed, title) {
  await type('Search the catalogue', typed);
  await press(title);
}

test('two copies go out on shared terms, from habits, after a slip and a restart', async () => {
  const ana = await signUp(market, 'Ana');
  const habits = { platformId: 'switch', inPerson: true, codEnabled: true, deliveryCost: '4' };
  await AsyncStorage.setItem('habits', JSON.stringify({ [ana.user.id]: habits }));
  await launch('sell', ana);
  await pick('bloodb', /Bloodborne/);
  await press('Sell several');
  await pick('elden', /Elden Ring(?! Nightreign)/);
  await expectText('Added Elden Ring on PS4');
  await press('Undo');
  await pick('bloodb', /Bloodborne/);
  await expectText('Next (2)');

  screen.unmount();
  await launch('my-ads');
  await press(/Draft · 2 games/);
  await press('Next');
  expect(await screen.findAllByText('Price required')).toHaveLength(2);
  await press('Good', 'radio');
  await press('Remove Bloodborne');
  await type('Price of Bloodborne', '10');
  await press('Undo');
  await press('Condition: Good');
  await press(/^Disc only/, 'radio');
  await userEvent.paste(screen.getAllByLabelText('Price of Bloodborne')[1], '7,50');
  await press('Next');
  await press(/^Also exchange them/, 'checkbox');
  await press('Publish 2 games');
  await expectText('2 ads are live');
  await waitFor(() => expect(screen.getAllByRole('link', { name: /Bloodborne/ })).toHaveLength(2));
  expect(await meanwhile(ana.search('methods=cod&sort=cheapest'))).toMatchObject([
    { price: 7.5, condition: 'disc_only', exchangeMode: 'any' },
    { price: 10, condition: 'good', exchangeMode: 'any' },
  ]);

  screen.unmount();
  await launch('sell-several');
  await pick('elden', /Elden Ring(?! Nightreign)/);
  await press('Next (1)');
  await press('Condition: not chosen');
  await press(/^Worn/, 'radio');
  await type('Price of Elden Ring', '20');
  await press('Next');
  await screen.findByRole('checkbox', { name: /^Also exchange them/, checked: true });
});

test('a shelf is its member’s alone, and is discarded as one draft', async () => {
  const [ben, cem] = [await signUp(market, 'Ben'), await signUp(market, 'Cem')];
  const storedRows = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('draft:'));
  await launch('sell-several?draft=shelf', ben);
  await pick('bloodb', /Bloodborne/);
  await pick('elden', /Elden Ring(?! Nightreign)/);
  await expectText('Next (2)');

  screen.unmount();
  await launch('sell-several?draft=shelf', cem);
  await expectText('Pick your games one after another');

  screen.unmount();
  await launch('my-ads', ben);
  await press('Discard draft of Bloodborne and 1 more');
  expect(await meanwhile(storedRows())).toHaveLength(2);
  await press('Discard');
  await waitFor(async () => expect(await storedRows()).toEqual([]));
});
