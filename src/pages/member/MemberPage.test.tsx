import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { sharing } from '#jest/standIns/sharing';
import { signUp, signUpMany } from '#server/testing/client';
import { completeDeal, rate } from '#server/testing/deals';
import { serverUrl } from '#src/utils/device/serverUrl';

const market = marketForPhone();

test('an ad leads to its seller, with their ratings, their other ads and a link to share', async () => {
  const ana = await signUp(market, 'Ana');
  for (const [index, buyer] of (await signUpMany(market, 'Buyer', 4)).entries())
    await rate(buyer, await completeDeal(ana, buyer), index > 0, `Words ${index}`);
  const ad = await ana.publish();
  await ana.publish({ title: 'Hades' });

  await launch(`ad/${ad.id}`);
  await press(/4 deals · 3 good ratings, 1 bad/, 'link');
  await expectText(/^Berlin · Member since/);
  await expectText('Hades');
  await expectText('Words 3');
  await press('Share');
  expect(sharing.offered).toMatchObject([{ message: `Ana ${serverUrl}/member/${ana.user.id}` }]);

  expect(screen.queryByText('Words 0')).toBeNull();
  await press('Show all ratings');
  await expectText('Words 0');
  await press(/Buyer1/, 'link');
  await expectText('Buyer1 has nothing on sale right now');
});

test('Account leads to one’s own page, which says while it is not public', async () => {
  await launch('account', await signUp(market, 'Cleo'));
  await press(/Profile/);
  await press(/Your member page/);
  await expectText(/^Only you can see this page/);
  await expectText('You have nothing on sale right now');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a link to nobody says so', async () => {
  await launch('member/999');
  await expectText('There is no member at this address');
});

test('a buyer rates a completed deal', async () => {
  const [dana, eli] = [await signUp(market, 'Dana'), await signUp(market, 'Eli')];
  await completeDeal(dana, eli);
  await launch('offers', eli);
  await press(/Dana/, 'link');
  await press('Rate Dana');
  await press('Publish rating');
  await expectText('Choose good or bad');
  await press('Good', 'radio');
  await type('What should others know? (optional)', 'On time');
  await press('Publish rating');
  await expectText('Your rating: good');
  expect((await meanwhile(eli.get(`/members/${dana.user.id}/ratings`))).items).toMatchObject([{ text: 'On time' }]);
});
