import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press } from '#jest/phoneApp';
import { phone } from '#jest/standIns/push';
import { openLink } from '#jest/system';
import { signUp } from '#server/testing/client';
import { column } from '#server/testing/dataFolder';
import { ask } from '#server/testing/messages';
import { startFcm } from '#server/testing/pushServices';

let fcm;
const market = marketForPhone(async () => (fcm = await startFcm()).env);
afterAll(() => fcm.close());

const pushTokens = () => column(market.folder, 'select pushAddress from sessions where pushAddress is not null');

async function sellerNamed(name) {
  const seller = await signUp(market, name);
  return { seller, ad: await seller.publish() };
}

test('permission is asked for after a first ad, a tap opens the conversation, and a sign-out ends it', async () => {
  const { seller, ad } = await sellerNamed('Ana');
  const ben = await signUp(market, 'Ben');
  await launch('my-ads', seller);
  await expectText('Hear of offers at once?');
  expect(phone.asked).toBe(0);
  await press('Allow push');
  await waitFor(() => expect(pushTokens()).toEqual(['first:token']));
  phone.token = 'renewed:token';
  act(() => phone.onNewToken());
  await waitFor(() => expect(pushTokens()).toEqual(['renewed:token']));

  await meanwhile(ask(ben, ad, 'Still there?'));
  await waitFor(() => expect(fcm.messages).toMatchObject([{ token: 'renewed:token' }]));
  act(() => phone.onTap(fcm.messages[0]));
  await expectText('Still there?');

  await openLink('gameclassifieds://account');
  await press('Sign out');
  await waitFor(() => expect([pushTokens(), phone.token]).toEqual([[], null]));
});

test('a refusal is not asked again, and Account says where to change it', async () => {
  phone.answer = 'blocked';
  await launch('my-ads', (await sellerNamed('Cleo')).seller);
  await press('Allow push');
  await waitFor(() => expect(screen.queryByText('Allow push')).toBeNull());
  await openLink('gameclassifieds://account');
  await expectText(/This device blocks push/);
  expect([phone.asked, pushTokens()]).toEqual([1, []]);
});

test('a tap that starts the app opens its screen', async () => {
  const { seller, ad } = await sellerNamed('Dana');
  const { conversationId } = await ask(await signUp(market, 'Eva'), ad, 'From a cold start');
  phone.startedBy = { data: { path: `/conversation/${conversationId}` } };
  await launch(null, seller);
  await expectText('From a cold start');
});
