import { signUpMany } from '#server/testing/client';
import { completeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();

test('moderators see ads, deals and new members by week, and what is missing', async () => {
  const [ana, ben] = await signUpMany(market, 'Player', 2);
  await completeDeal(ana, ben);
  market.wait(14 * DAY);
  for (let count = 0; count < 2; count++) await ana.publish();
  const mo = await signUpModerator(market);
  const weeks = (await mo.get('/moderation/weeks')).items.map(({ ads, deals, members }) => [ads, deals, members]);
  expect(weeks).toEqual([...Array(9).fill([0, 0, 0]), [1, 1, 2], [0, 0, 0], [2, 0, 1]]);
  expect((await mo.get('/moderation/summary')).missing).toEqual(['mail', 'operator', 'catalogue']);
});
