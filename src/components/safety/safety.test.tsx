import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { column } from '#server/testing/dataFolder';
import { ask } from '#server/testing/messages';

const market = marketForPhone();
const NOTE = 'What should we know? (optional)';
const blocksOf = async member => (await meanwhile(member.get('/me/blocks'))).items.map(block => block.displayName);

test('a visitor reports an ad, and a failure loses no words', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  await launch(`ad/${ad.id}`);
  await press('Report');
  await press('Send report');
  await expectText('Choose a reason');
  await expectText(/^Enter an e-mail address/);
  await press('Wrong game', 'radio');
  await type(NOTE, 'It is the sequel');
  await type('Your e-mail address', 'vera@example.com');
  cutNetwork();
  await press('Send report');
  await expectText(/^You’re offline/);
  global.reachableServer = market.url;
  await press('Send report');
  await expectText('Report sent');
  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
  expect(column(market.folder, 'select note from reports')).toEqual(['It is the sequel']);
});

test('a member reports a conversation, blocks from the receipt, and unblocks', async () => {
  const [ben, cleo] = [await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  const { conversationId } = await ask(cleo, await ben.publish(), 'Pay first');
  await launch(`conversation/${conversationId}`, ben);
  await press('Report');
  await press('Offensive', 'radio');
  expect(screen.queryByRole('radio', { name: 'Wrong game' })).toBeNull();
  await press('Send report');
  await expectText('Block Cleo too?');
  await press('Block');
  await expectText('You have blocked this member');
  expect(await blocksOf(ben)).toEqual(['Cleo']);
  await press('Unblock Cleo');
  await screen.findByRole('button', { name: 'Block' });
  expect(await blocksOf(ben)).toEqual([]);
});

test('a block takes the member’s ads out of Browse and off the phone', async () => {
  const [dana, eli] = [await signUp(market, 'Dana'), await signUp(market, 'Eli')];
  await eli.publish({ title: 'Hades' });
  await launch('', dana);
  await press(/Hades/, 'link');
  await waitFor(async () => expect(await AsyncStorage.getItem('cachedPage')).toContain('Hades'));
  await press(/^Eli/, 'link');
  await press('Block');
  await expectText('Block Eli?');
  await press('Block');
  await expectText('You have blocked Eli, so their ads are not shown');
  await waitFor(async () => expect(await AsyncStorage.getItem('cachedPage')).not.toContain('Hades'));
  await press('Back');
  await expectText(/^You have blocked this seller/);
  expect(screen.queryByRole('button', { name: /^Buy|Ask the seller/ })).toBeNull();
});

test('Account lists blocks for as long as there are any', async () => {
  const [finn, gus] = [await signUp(market, 'Finn'), await signUp(market, 'Gus')];
  await gus.publish();
  await finn.ok('PUT', `/me/blocks/${gus.user.id}`);
  await launch('account', finn);
  await expectText('Blocked members');
  await press('Unblock Gus');
  await waitFor(() => expect(screen.queryByText('Blocked members')).toBeNull());
  expect(await blocksOf(finn)).toEqual([]);
});
