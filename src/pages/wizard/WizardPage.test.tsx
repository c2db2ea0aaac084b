import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, ScrollView, View } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';

const market = marketForPhone();

async function reachPrice(name) {
  const member = await signUp(market, name);
  await launch('', member);
  await press('Sell');
  await type('Search the catalogue', 'bloodb');
  await press(/Bloodborne/);
  await press('Next');
  await press(/^Good/, 'radio');
  await press('Next');
  return member;
}

test('a seller lists a game with a camera photo, across a restart', async () => {
  const ana = await reachPrice('Ana');
  await press('Next');
  await expectText('Price required');
  await type('Price', '12,50');
  await press('Step 6: Photos');

  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
  await press('Take photo');
  await expectText(/Allow access to the camera/);
  launchCamera.mockResolvedValueOnce({
    assets: [{ uri: writeInto(market.folder, 'shot.jpg', await meanwhile(jpeg())), fileSize: 3_000 }],
  });
  await press('Take photo');
  await press('Next');
  await screen.findByRole('button', { name: 'Publish' });

  screen.unmount();
  await launch('my-ads');
  await press(/Draft/);
  await press('Publish');
  await expectText('Your ad is live');
  await screen.findByRole('link', { name: /Bloodborne/ });
  expect(await meanwhile(ana.search())).toMatchObject([
    { title: 'Bloodborne', price: 12.5, thumbnailUrl: expect.stringContaining('/photos/') },
  ]);
});

test('the system’s Back goes one step back, and leaves from the first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await reachPrice('Ben');
  const back = () => act(async () => listen.mock.calls.findLast(([, handler]) => handler()));
  await back();
  await expectText(/^Step 2 of 7/);
  await back();
  await expectText(/^Step 1 of 7/);
  await back();
  await screen.findByRole('button', { name: 'Sell' });
});

test('each refused Next scrolls to the error', async () => {
  await reachPrice('Cem');
  const { measureLayout } = View.prototype;
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  for (const presses of [1, 2]) {
    jest.mocked(measureLayout).mockImplementationOnce((_within, measured) => measured(0, 900, 300, 100));
    await press('Next');
    await waitFor(() => expect(scrollTo.mock.calls).toEqual(Array(presses).fill([{ y: 840 }])));
  }
});
