import { screen } from '@testing-library/react-native';
import { expectText, launch, marketForPhone, press } from '#jest/phoneApp';
import { sharing } from '#jest/standIns/sharing';
import { signUp } from '#server/testing/client';
import { serverUrl } from './serverUrl';

const market = marketForPhone();
let ad;
beforeAll(async () => {
  ad = await (await signUp(market, 'Ana')).publish({ title: 'Hades' });
});

test.each(['shared', 'dismissed'])(
  'the share sheet gets the title and the link, and %s needs no message',
  async outcome => {
    sharing.outcome = outcome;
    await launch(`ad/${ad.id}`);
    await press('Share');
    // Android drops a `url`, so the link must be in the message.
    expect(sharing.offered).toMatchObject([{ message: `Hades ${serverUrl}/ad/${ad.id}` }]);
    expect(screen.queryByText(/Link copied|Sharing is not available/)).toBeNull();
  },
);

test('when sharing fails, the link is shown', async () => {
  sharing.outcome = 'failed';
  await launch(`ad/${ad.id}`);
  await press('Share');
  await expectText(`Sharing is not available here. The link is ${serverUrl}/ad/${ad.id}`);
});
