import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '../../../jest/phoneApp';
import { signUp } from '../../../server/testing/client';
import { writeInto } from '../../../server/testing/fixtures';
import { mustRun } from '../../../server/testing/process';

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
