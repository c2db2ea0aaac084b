import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { decide, queueOf, reportsIn } from '#server/testing/reports';
import { addSampleReports } from './sampleReports';
import { seedAds } from './seed';
import { setUpDemo } from './setUp';

const market = marketForEachTest({ demo: true });

test('the demo’s reports say that they are samples, and do not come back once decided', async () => {
  await setUpDemo(market.context);
  const mo = await signUpModerator(market);
  const cases = await queueOf(mo);
  expect(cases.map(each => each.reportCount)).toEqual([3, 1, 1, 1]);
  for (const each of cases) {
    for (const { note } of await reportsIn(mo, each)) expect(note).toMatch(/^This is a sample report\./);
    await decide(mo, each, 'dismiss');
  }
  await setUpDemo(market.context);
  expect(await queueOf(mo)).toEqual([]);
});

test('a folder that is in use gets them too, about samples alone', async () => {
  await seedAds(market.context, 100);
  await (await signUp(market, 'Ana')).publish();
  await addSampleReports(market.context);
  expect(await queueOf(await signUpModerator(market))).toMatchObject(
    Array(3).fill({ memberName: expect.stringMatching(/^Sample seller/) }),
  );
});
