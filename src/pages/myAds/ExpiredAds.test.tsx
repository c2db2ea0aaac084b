import { screen } from '@testing-library/react-native';
import { cutNetwork, expectText, launch, marketForPhone, meanwhile, press } from '#jest/phoneApp';
import { signUp } from '#server/testing/client';
import { ENGLISH } from '#server/testing/english';
import { expireInFolder } from '#server/testing/expiry';
import { longDate } from '#src/utils/format/time';

const market = marketForPhone();

async function sellerWithExpiredAd(name) {
  const seller = await signUp(market, name);
  const [expired, resting] = [await seller.publish({ title: 'Hades' }), await seller.publish()];
  await seller.ok('POST', `/ads/${resting.id}/pause`);
  await expireInFolder(market.folder, [expired]);
  return { seller, expired, resting };
}

test('Renew all brings back the expired ad, and leaves the one that was paused', async () => {
  const { seller, resting } = await sellerWithExpiredAd('Ana');
  await launch('my-ads?tab=paused', seller);
  await expectText('1 ad has expired');
  await expectText(/Zelda/);
  expect(screen.getAllByText('Expired')).toHaveLength(1);
  await press('Renew all');
  await screen.findByRole('tab', { name: 'Active', selected: true });
  await expectText('Hades');
  expect(screen.queryByText('Renew all')).toBeNull();
  expect((await meanwhile(seller.get('/me/ads?status=paused'))).items).toMatchObject([{ id: resting.id }]);
});

test('the owner sees when an ad expired, and its new date after renewing it', async () => {
  const { seller, expired } = await sellerWithExpiredAd('Ben');
  const dates = async () => (await meanwhile(seller.get(`/ads/${expired.id}`))).own;
  await launch(`ad/${expired.id}`, seller);
  await expectText(`Your ad · Expired on ${longDate(ENGLISH, (await dates()).expiredAt)}`);
  await press('Renew');
  await expectText('Pause');
  await expectText(`Your ad · Expires on ${longDate(ENGLISH, (await dates()).expiresAt)}`);
});

test('Renew all without a connection says so, and stays on offer', async () => {
  await launch('my-ads', (await sellerWithExpiredAd('Cleo')).seller);
  await expectText('1 ad has expired');
  cutNetwork();
  await press('Renew all');
  await expectText(/Check your connection/);
  await expectText('Renew all');
});
