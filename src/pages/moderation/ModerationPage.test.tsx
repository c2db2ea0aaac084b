import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { expectText, launch, marketForPhone, meanwhile, press, type } from '#jest/phoneApp';
import { signUp, ZELDA } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { queueOf, report } from '#server/testing/reports';
import { serverUrl } from '#src/utils/device/serverUrl';

const market = marketForPhone();

/** The phone's stored profile is from before the role was given. */
async function moderatorNamed(name) {
  const member = await signUp(market, name);
  await mustRun(market.folder, 'moderator', 'add', member.user.email);
  return member;
}

test('a moderator goes from Account to a case, hides the ad and restores it from the log', async () => {
  const [mo, ana, ben] = [await moderatorNamed('Mo'), await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const photo = await ana.upload(await jpeg());
  const ad = await ana.publish({ description: 'Pay first', photos: [photo.id] });
  await report(ben, { adId: ad.id, note: 'Wants money up front' });
  await report(market.visitor, { adId: ad.id, email: 'visitor@example.com' });

  await launch('account', mo);
  await press('Moderation');
  await press(/Ad by Ana, 2 reports/, 'link');
  await expectText('Wants money up front');
  expect(screen.getAllByText('Pay first')).toHaveLength(1);
  expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source)).toContainEqual({
    uri: serverUrl + photo.thumbnailUrl,
    headers: { Authorization: `Bearer ${mo.token}` },
  });

  await press('Hide ad');
  await press('Hide and send');
  await expectText('Give a reason');
  await type('Reason', 'Asks for prepayment');
  await press('Hide and send');
  await expectText('Ad taken down');
  expect(await meanwhile(queueOf(mo))).toEqual([]);

  await press('Done');
  await expectText('No report is waiting');
  await press('Log', 'tab');
  await expectText('“Asks for prepayment”');
  await press(`Restore ad: ${ZELDA}`);
  await press('Restore and send');
  await expectText('Restored an ad');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Restore ad/ })).toBeNull());
  expect(await meanwhile(ben.get(`/ads/${ad.id}`))).toMatchObject({ status: 'active' });
});

test('a requested title is confirmed with a corrected spelling', async () => {
  const [nia, cleo] = [await moderatorNamed('Nia'), await signUp(market, 'Cleo')];
  await cleo.ok('POST', '/games/requests', { title: 'moss gardn', platformId: 'switch' });
  await launch('moderation?tab=games', nia);
  await press('Confirm moss gardn on Switch');
  await type('Title', 'Moss Garden');
  await type('Year of release (optional)', '19');
  await press('Add to the catalogue');
  await expectText('Enter a year, such as 2017');
  await type('Year of release (optional)', '2019');
  await press('Add to the catalogue');
  await expectText('No title is waiting');
  expect(await meanwhile(cleo.game('Moss Garden'))).toMatchObject({ title: 'Moss Garden', releaseYear: 2019 });
});

test('a member finds no way in', async () => {
  const dana = await signUp(market, 'Dana');
  await launch('moderation/case/1', dana);
  await expectText('This page is for moderators');
  await press('Browse ads');
  await press('Account');
  await expectText('dana@example.com');
  expect(screen.queryByRole('button', { name: 'Moderation' })).toBeNull();
});
