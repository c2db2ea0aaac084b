import { screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { launch, marketForPhone, press, type } from '#jest/phoneApp';
import { pressSystemBack } from '#jest/system';
import { signUp, signUpMany } from '#server/testing/client';
import { ADDRESS, agreeDeal, BY_POST, completeDeal, rate } from '#server/testing/deals';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';

const market = marketForPhone();
let ben;
const paths = {};
const chat = offer => `conversation/${offer.conversationId}`;

async function dealByPost(seller, buyer) {
  const offer = await buyer.offer(await seller.publish(BY_POST), { handover: 'cod' });
  return seller.ok('POST', `/offers/${offer.id}/accept`);
}

beforeAll(async () => {
  const ana = await signUp(market, 'Ana');
  ben = await signUp(market, 'Ben');
  await mustRun(market.folder, 'moderator', 'add', ben.user.email);
  const theirs = await ana.publish({ title: 'Hades', priceMode: 'offers', exchangeMode: 'any' });
  const fixed = await ana.publish({ title: 'Bloodborne', photos: [(await ana.upload(await jpeg())).id] });
  const own = await ben.publish({ title: 'Celeste', priceMode: 'offers' });
  const [incoming, outgoing] = [await dealByPost(ana, ben), await dealByPost(ben, ana)];
  await ana.ok('PUT', `/offers/${outgoing.id}/address`, ADDRESS);
  await ana.ok('POST', '/games/requests', { title: 'Moss Garden', platformId: 'switch' });
  await ben.ok('POST', '/me/wishlist', { gameId: theirs.gameId });
  for (const buyer of await signUpMany(market, 'Buyer', 4))
    await rate(buyer, await completeDeal(ana, buyer), true, 'Fine');
  Object.assign(paths, {
    game: `game/${theirs.gameId}`,
    'an ad open to offers': `ad/${theirs.id}`,
    'a fixed ad': `ad/${fixed.id}`,
    'my ad': `ad/${own.id}`,
    edit: `sell?ad=${own.id}`,
    member: `member/${ana.user.id}`,
    'my offer': chat(await ben.offer(await ana.publish())),
    'their offer': chat(await ana.offer(own, { amount: 10 })),
    'a meeting': chat(await agreeDeal(ana, ben)),
    'a parcel to me': chat(incoming),
    'my parcel': chat(outgoing),
    'a done deal': chat(await completeDeal(ana, ben)),
    titles: 'moderation?tab=games',
    browse: '',
  });
});

const pick = async () => {
  await type('Search the catalogue', 'bloodb');
  await press(/Bloodborne/);
};
const openSheets = () => screen.UNSAFE_queryAllByType(Modal).length;

/** An iPhone has no Back, so there the sheet's own button must do the same. */
const goBack = () => (Platform.OS === 'android' ? pressSystemBack() : press('Close'));

test.each(
  [
    ['browse', 'Filters'],
    ['wishlist', 'Add'],
    ['wishlist', 'Edit Hades'],
    ['game', /Berlin/],
    ['an ad open to offers', 'Propose price'],
    ['an ad open to offers', 'Propose exchange', /Choose a game|Another game/],
    ['a fixed ad', /^Buy/],
    ['a fixed ad', 'Report'],
    ['my ad', 'Mark sold'],
    ['my ad', 'Delete'],
    ['edit', /Change$/],
    ['edit', /^Step 5/, 'Change'],
    ['edit', /^Step 3/, () => type('Asking price (optional)', '19'), 'Close'],
    ['sell-several', pick, 'Next (1)', 'Condition: not chosen'],
    ['sell-several', pick, 'Next (1)', 'Photos of Bloodborne'],
    ['my-ads', 'Select', 'Select all shown', 'Delete'],
    ['member', 'Show all ratings'],
    ['member', 'Choose several'],
    ['my offer', 'Withdraw'],
    ['my offer', 'Block'],
    ['their offer', 'Accept'],
    ['their offer', 'Counter'],
    ['their offer', 'Decline'],
    ['a meeting', 'Propose a meeting'],
    ['a meeting', 'I have got it'],
    ['a parcel to me', 'Give your address'],
    ['my parcel', 'Mark sent'],
    ['a done deal', 'Rate Ana'],
    ['titles', /^Confirm Moss/],
    ['titles', /^Merge Moss/],
    ['titles', /^Reject Moss/],
    ['titles', 'Correct a game'],
    ['account', 'Delete account'],
  ].map(([place, ...steps]) => ({ place, steps, opener: steps.pop() })),
)('on $place, going back closes the sheet of $opener and nothing else', async ({ place, steps, opener }) => {
  await launch(paths[place] ?? place, ben);
  for (const step of steps) await (typeof step === 'function' ? step() : press(step));
  const before = openSheets();
  await press(opener);
  await waitFor(() => expect(openSheets()).toBe(before + 1));
  await goBack();
  await waitFor(() => expect(openSheets()).toBe(before));
  expect(screen.getAllByRole('button', { name: opener }).at(-1)).toBeOnTheScreen();
});
