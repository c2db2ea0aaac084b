import fc from 'fast-check';
import { inTransaction } from '#server/infra/db/transaction';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp, signUpMany } from '#server/testing/client';
import { agreeDeal, completeDeal, rate } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { everythingStored } from '#server/testing/stored';
import { DAY } from '#src/utils/rules/core/time';
import { addRating } from './rateDeal';

const market = marketForEachTest();
let ana, ben;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
});

const tryRating = (member, offer, body = { positive: true }) => member.call('POST', `/offers/${offer.id}/rating`, body);
const countsOf = async member => (await member.get(`/members/${member.user.id}`)).ratings;
const ratingsOf = async member => (await member.get(`/members/${member.user.id}/ratings`)).items;
const refusal = words => ({ status: 409, body: { message: expect.stringContaining(words) } });

test('each side rates once, also from two devices at the same moment', async () => {
  const deal = await completeDeal(ana, ben);
  const answers = await Promise.all([1, 2].map(() => tryRating(ben, deal, { positive: true, text: ' As\n\nsaid ' })));
  expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 201, body: { id: deal.id, canRate: false, myRating: { positive: true, text: 'As said' } } },
    refusal('already rated'),
  ]);
  expect((await ana.offers('received'))[0]).toMatchObject({ canRate: true, myRating: null });
  await rate(ana, deal, false);

  expect([await countsOf(ana), await countsOf(ben)]).toEqual([
    { positive: 1, negative: 0 },
    { positive: 0, negative: 1 },
  ]);
  expect(await ratingsOf(ana)).toEqual([
    {
      id: expect.any(String),
      positive: true,
      text: 'As said',
      createdAt: new Date(market.context.now()).toISOString(),
      raterId: ben.user.id,
      raterName: 'Ben',
      raterRole: 'buyer',
      completed: true,
      calledOff: false,
    },
  ]);
  expect(await ratingsOf(ben)).toMatchObject([{ positive: false, text: '', raterRole: 'seller' }]);
});

test('a deal that was called off can be rated, and an offer that was never accepted cannot', async () => {
  const offer = await ben.offer(await ana.publish());
  expect(await tryRating(ben, offer)).toMatchObject(refusal('accepted'));
  await ana.ok('POST', `/offers/${offer.id}/decline`);
  expect(await tryRating(ben, offer)).toMatchObject(refusal('accepted'));

  const deal = await agreeDeal(ana, ben);
  await ana.ok('POST', `/offers/${deal.id}/decline`, { from: 'accepted' });
  await rate(ben, deal, false);
  expect(await ratingsOf(ana)).toMatchObject([{ completed: false, calledOff: true }]);
});

test('a deal does not exist for a stranger, and a member who left cannot be rated', async () => {
  const deal = await completeDeal(ana, ben);
  expect((await tryRating(await signUp(market, 'Cleo'), deal)).status).toBe(404);
  await ana.ok('DELETE', '/me');
  expect(await tryRating(ben, deal)).toMatchObject(refusal('deleted their account'));
});

test('rating ends after 30 days', async () => {
  const deal = await completeDeal(ana, ben);
  market.wait(30 * DAY - 1);
  expect((await tryRating(ben, deal)).status).toBe(201);
  market.wait(1);
  expect(await tryRating(ana, deal)).toMatchObject(refusal('30 days'));
});

test('a refused rating names its field and does not use up the one rating', async () => {
  const deal = await completeDeal(ana, ben);
  for (const [body, field] of [
    [{}, 'positive'],
    [{ positive: 'false' }, 'positive'],
    [{ positive: true, text: 'x'.repeat(301) }, 'text'],
  ]) {
    const answer = await tryRating(ben, deal, body);
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([422, [field]]);
  }
  expect((await tryRating(ben, deal, { positive: true, text: 'x'.repeat(300) })).status).toBe(201);
});

test('only a person’s latest rating counts, in whichever role', async () => {
  await rate(ben, await completeDeal(ana, ben), true, 'Earlier');
  await rate(ben, await completeDeal(ben, ana), false, 'Later');
  expect(await countsOf(ana)).toEqual({ positive: 0, negative: 1 });
  expect(await ratingsOf(ana)).toMatchObject([{ text: 'Later' }]);
});

test('a deleted member’s ratings count on without name or words, and those about them go', async () => {
  const deal = await completeDeal(ana, ben);
  await rate(ben, deal, false, 'Words by the leaver');
  await rate(ana, deal, true, 'Words about the leaver');
  await ben.ok('DELETE', '/me');
  expect(await countsOf(ana)).toEqual({ positive: 0, negative: 1 });
  expect(await ratingsOf(ana)).toMatchObject([{ text: '', raterId: null, raterName: 'A former member' }]);
  expect(await everythingStored(market.context)).not.toContain('the leaver');
});

test('more ratings than one step holds are all erased, and nobody else’s', async () => {
  const cleo = await signUp(market, 'Cleo');
  await rate(cleo, await completeDeal(ana, cleo), true, 'Stays');
  const { db } = market.context;
  const model = await db.selectFrom('offers').selectAll().executeTakeFirstOrThrow();
  const [leaver, ...others] = [ben, ana, cleo].map(member => Number(member.user.id));
  await inTransaction(market.context, async context => {
    for (let deal = 0; deal < 2.5 * ROWS_PER_STEP; deal++) {
      const other = others[deal % 2];
      const { id: offerId } = await context.db
        .insertInto('offers')
        .values({ ...model, id: undefined, status: 'declined', sellerId: other, buyerId: leaver })
        .returning('id')
        .executeTakeFirstOrThrow();
      await addRating(context, { offerId, raterId: leaver, ratedId: other, positive: true, text: 'By' });
      await addRating(context, { offerId, raterId: other, ratedId: leaver, positive: true, text: 'About' });
    }
  });
  await ben.ok('DELETE', '/me');
  const texts = await db.selectFrom('ratings').select('text').execute();
  expect(texts.map(({ text }) => text).sort()).toEqual([...Array(2.5 * ROWS_PER_STEP).fill(''), 'Stays']);
});

test('whatever members do, the counts are those of a recount', async () => {
  const party = fc.nat(3);
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ seller: party, buyer: party, end: fc.constantFrom('sold', 'off', 'open') }) },
    { weight: 10, arbitrary: fc.record({ deal: fc.nat(), side: fc.nat(1), positive: fc.boolean() }) },
    { weight: 1, arbitrary: fc.record({ leaver: party }) },
  );
  let [run, replaced] = [0, 0];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), async steps => {
      const members = await signUpMany(market, `Run${++run}x`, 4);
      const [deals, gone, latest] = [[], new Set(), new Map(members.map(member => [member, new Map()]))];
      for (const { seller, buyer, end, deal, side, positive, leaver } of steps) {
        if (end) {
          const parties = [members[seller], members[buyer]];
          if (seller === buyer || parties.some(member => gone.has(member))) continue;
          const offer = await (end === 'sold' ? completeDeal : agreeDeal)(...parties);
          if (end === 'off') await parties[1].ok('POST', `/offers/${offer.id}/withdraw`, { from: 'accepted' });
          deals.push({ offer, parties, end, raters: new Set() });
        } else if (leaver !== undefined) {
          if (!gone.has(members[leaver])) await members[leaver].ok('DELETE', '/me');
          gone.add(members[leaver]);
        } else if (deals.length > 0) {
          const { offer, parties, raters } = deals[deal % deals.length];
          const [rater, rated] = [parties[side], parties[1 - side]];
          const isLatest =
            deals.findLast(each => each.parties.includes(rater) && each.parties.includes(rated)).offer === offer;
          const expected = gone.has(rater) ? 401 : !isLatest || gone.has(rated) || raters.has(rater) ? 409 : 201;
          expect((await tryRating(rater, offer, { positive })).status).toBe(expected);
          if (expected !== 201) continue;
          raters.add(rater);
          if (latest.get(rated).delete(rater)) replaced++;
          latest.get(rated).set(rater, positive);
        }
      }
      for (const member of members.filter(each => !gone.has(each))) {
        const verdicts = [...latest.get(member).values()].reverse();
        expect((await ratingsOf(member)).map(rating => rating.positive)).toEqual(verdicts);
        expect(await member.get(`/members/${member.user.id}`)).toMatchObject({
          deals: deals.filter(({ parties, end }) => end === 'sold' && parties.includes(member)).length,
          ratings: { positive: verdicts.filter(Boolean).length, negative: verdicts.filter(good => !good).length },
        });
      }
    }),
    { seed: 11, numRuns: 12, endOnFailure: true },
  );
  expect(replaced).toBeGreaterThan(5);
});
