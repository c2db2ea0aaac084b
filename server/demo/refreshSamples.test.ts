import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { DAY } from '#src/utils/rules/core/time';
import { keepSamplesFresh } from './refreshSamples';
import { seedAds } from './seed';
import { setUpDemo } from './setUp';

const market = marketForEachTest({ demo: true });

async function activeAges() {
  const { db, now } = market.context;
  const ads = await db.selectFrom('ads').select('createdAt').where('status', '=', 'active').execute();
  return ads.map(ad => (now() - ad.createdAt) / DAY);
}

async function expectFreshSamples() {
  const ages = await activeAges();
  expect(ages).toHaveLength(360);
  expect(Math.min(...ages)).toBeGreaterThanOrEqual(0);
  expect((await market.visitor.search('posted=7d')).length).toBeGreaterThan(0);
}

async function passWithoutDemo(ms) {
  await market.context.db.deleteFrom('jobs').where('name', '=', keepSamplesFresh.name).execute();
  market.wait(ms);
  await market.runJobs('chores');
}

test('a demo reopened after two months has recent samples, and a member’s ad expires as any would', async () => {
  await setUpDemo(market.context);
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  market.wait(65 * DAY);
  await setUpDemo(market.context);
  await passWithoutDemo(0);
  await expectFreshSamples();
  expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ status: 'paused', createdAt: ad.createdAt });
});

test('samples that have expired come back', async () => {
  await setUpDemo(market.context);
  await passWithoutDemo(65 * DAY);
  expect(await activeAges()).toEqual([]);
  await setUpDemo(market.context);
  await expectFreshSamples();
});

test('a demo that keeps running stays stocked', async () => {
  await setUpDemo(market.context);
  for (let turn = 0; turn < 2; turn++) {
    market.wait(35 * DAY);
    await market.runJobs('chores');
  }
  await expectFreshSamples();
});

test('a restart on the next day leaves a member’s ad on top', async () => {
  await setUpDemo(market.context);
  const ad = await (await signUp(market, 'Ana')).publish();
  market.wait(DAY);
  await setUpDemo(market.context);
  expect((await market.visitor.search())[0].id).toBe(ad.id);
});

test('the oldest seeded ad has as long to run as the newest', async () => {
  await seedAds(market.context, 100);
  await passWithoutDemo(59 * DAY);
  expect(await activeAges()).toHaveLength(100);
});
