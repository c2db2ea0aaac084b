import { marketForEachTest } from '#server/testing/eachTest';
import { everythingStored } from '#server/testing/stored';
import { setUpDemo } from './setUp';

const market = marketForEachTest({ demo: true });

test('sample sellers have records that agree with their rows, and ratings that say they are samples', async () => {
  await setUpDemo(market.context);
  const { db, now } = market.context;
  const deals = await db.selectFrom('offers').selectAll().where('completedAt', 'is not', null).execute();
  const everyRating = [];
  let newcomers = 0;
  for (const { id } of await db
    .selectFrom('users')
    .select('id')
    .where('displayName', 'like', 'Sample seller%')
    .execute()) {
    const member = await market.visitor.get(`/members/${id}`);
    const { items } = await market.visitor.get(`/members/${id}/ratings`);
    const positive = items.filter(rating => rating.positive).length;
    expect(member).toMatchObject({
      deals: deals.filter(deal => deal.sellerId === id || deal.buyerId === id).length,
      ratings: { positive, negative: items.length - positive },
    });
    for (const { createdAt, text } of items) {
      expect(text).toMatch(/^This is a sample rating\./);
      expect(createdAt >= member.createdAt && Date.parse(createdAt) <= now()).toBe(true);
    }
    everyRating.push(...items);
    if (member.deals === 0) newcomers++;
  }
  expect(new Set(everyRating.map(rating => rating.positive))).toEqual(new Set([true, false]));
  expect(newcomers).toBeGreaterThan(0);
  expect((await market.visitor.get(`/ads/${deals[0].adId}`)).status).toBe('sold');
});

test('a restart adds no more', async () => {
  await setUpDemo(market.context);
  const before = await everythingStored(market.context);
  await setUpDemo(market.context);
  expect(await everythingStored(market.context)).toBe(before);
});
