import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Modal, Share } from 'react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { jpeg, writeInto } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';

const market = marketForPhone();
let ana;
beforeAll(async () => {
  ana = await signUp(market, 'Ana');
});

test('a link opens the ad, and a buyer proposes a price', async () => {
  const ad = await ana.publish({ priceMode: 'offers', codEnabled: true, deliveryCost: 4 });
  await launch(`ad/${ad.id}`, await signUp(market, 'Ben'));
  await press('Propose price');
  await type('Your price', '19,50');
  await press(/Cash on delivery/, 'radio');
  await expectText('You pay 23.50 €');
  await press('Send offer');
  await expectText('Pending');
  expect(await meanwhile(ana.offers('received'))).toMatchObject([{ amount: 19.5, handover: 'cod' }]);
});

test('the video plays in a web view with the app’s origin, and the link can be shared', async () => {
  await mustRun(
    market.folder,
    'import',
    'games',
    writeInto(
      market.folder,
      'games.csv',
      'title,platform,videos\nMoon Farmer,ps2,https://www.youtube.com/watch?v=abcdefghijk',
    ),
  );
  const ad = await ana.publish({ title: 'Moon Farmer' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch(`ad/${ad.id}`);
  await press('Play video');
  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({
    html: expect.stringContaining('/embed/abcdefghijk'),
    baseUrl: 'https://app.gameclassifieds',
  });
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(new RegExp(`/ad/${ad.id}$`));
  expect(screen.queryByText('Propose price')).toBeNull();
});

const LAYOUT = { nativeEvent: { layout: { width: 360, height: 270 } } };

async function launchWithPhotos() {
  const photos = [(await ana.upload(await jpeg())).id, (await ana.upload(await jpeg())).id];
  const ad = await ana.publish({ photos });
  await launch(`ad/${ad.id}`);
  fireEvent(await screen.findByRole('button', { name: /full screen/ }), 'layout', LAYOUT);
  return ad;
}

test('a photo that fails leaves a placeholder, and is asked for again', async () => {
  const { gallery } = await launchWithPhotos();
  const photo = () =>
    screen.UNSAFE_queryAllByType(Image).find(image => image.props.source.uri.endsWith(gallery[0].url));
  fireEvent(photo(), 'error');
  await expectText('This picture has not loaded yet');
  await expectText('Seller’s photo · 1/2');

  await waitFor(() => expect(photo()).toBeDefined());
  fireEvent(photo(), 'load');
  expect(screen.queryByText('This picture has not loaded yet')).toBeNull();
});

test('a photo opens full screen, and Back closes it on the picture that was reached', async () => {
  await launchWithPhotos();
  await press(/full screen/);
  fireEvent(screen.getByRole('button', { name: 'Close' }), 'layout', LAYOUT);
  expect(screen.getAllByLabelText('Seller’s photo 1')).toHaveLength(2);
  await press('Next picture');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  await expectText('Seller’s photo · 2/2');
});
