import { hasAddress } from '#server/infra/text/addresses';
import { signUp } from '#server/testing/client';
import { agreeDeal, completeDeal, rate } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { decide, report, reportsIn } from '#server/testing/reports';

const market = marketForEachTest();

const recordOf = async ({ user }) => [
  (await market.visitor.get(`/members/${user.id}`)).ratings.negative,
  (await market.visitor.get(`/members/${user.id}/ratings`)).items.length,
];

async function insulted() {
  const [sam, vera, mo] = [await signUp(market, 'Sam'), await signUp(market, 'Vera'), await signUpModerator(market)];
  await rate(sam, await agreeDeal(sam, vera), false, 'A liar');
  const [{ id: ratingId }] = (await vera.get(`/members/${vera.user.id}/ratings`)).items;
  await market.takeMail();
  return { sam, vera, mo, ratingId };
}

test.each([
  'Write to vera@example.com',
  'vera (at) example',
  'See cheats.com',
  'Ruf an: 0171 2345678',
  'Wohnt Hauptstraße 12a',
  'wohnt im lindenweg 3',
  'Lives at 12 Baker Street',
  'Aus 10967 Berlin',
])('a rating cannot say %j', async text => {
  const [sam, vera] = [await signUp(market, 'Sam'), await signUp(market, 'Vera')];
  const { id } = await agreeDeal(sam, vera);
  const { body } = await sam.call('POST', `/offers/${id}/rating`, { positive: false, text });
  expect(body.code).toBe('refusal.ratingWithContact');
});

test.each([
  '5 Sterne, gerne wieder',
  'Bought 2 Street Fighter games',
  'Platz 1 für Vera',
  'Der Weg 5 km',
  'Met at 18:00, paid 25.50',
])('%j holds no address', text => expect(hasAddress(text)).toBe(false));

test('a rating is reported, removed with a statement of reasons, and restored', async () => {
  const { sam, vera, mo, ratingId } = await insulted();
  const filed = await report(vera, { ratingId, reason: 'offensive' });
  expect((await reportsIn(mo, filed))[0].evidence).toMatchObject({ displayName: 'Sam', rating: { text: 'A liar' } });
  expect(await decide(mo, filed, 'hide', 'An insult')).toMatchObject({ kind: 'rating', isRatingRemoved: true });
  expect(await recordOf(vera)).toEqual([0, 0]);
  expect((await sam.offers('received'))[0]).toMatchObject({ canRate: false, myRating: { isRemoved: true } });
  expect(
    (await market.takeMail())
      .slice(1)
      .map(mail => mail.text)
      .join(),
  ).toMatch(/Reason: An insult/);
  expect((await mo.get('/moderation/log')).items).toMatchObject([{ action: 'hideRating', ratingId, canUndo: true }]);

  for (let times = 0; times < 2; times++) await mo.ok('POST', `/moderation/ratings/${ratingId}/restore`);
  expect(await recordOf(vera)).toEqual([1, 1]);
  expect(await market.takeMail()).toMatchObject([{ subject: 'A rating that you gave was restored' }]);
});

test('a moderator cannot remove a rating of themselves', async () => {
  const [sam, mo] = [await signUp(market, 'Sam'), await signUpModerator(market)];
  await rate(sam, await agreeDeal(sam, mo), false);
  expect((await mo.call('POST', '/moderation/ratings/1/hide', { reason: 'Unfair' })).status).toBe(409);
});

test('a suspended member’s ratings neither show nor count, and a removed one stays removed afterwards', async () => {
  const { sam, vera, mo, ratingId } = await insulted();
  const rule = action => mo.ok('POST', `/moderation/${action}`, { reason: 'Abuse' });
  await rule(`members/${sam.user.id}/suspend`);
  expect(await recordOf(vera)).toEqual([0, 0]);
  await rule(`members/${sam.user.id}/reinstate`);
  expect(await recordOf(vera)).toEqual([1, 1]);
  for (const action of [
    `members/${sam.user.id}/suspend`,
    `ratings/${ratingId}/hide`,
    `members/${sam.user.id}/reinstate`,
  ])
    await rule(action);
  expect(await recordOf(vera)).toEqual([0, 0]);
});

test('only the latest deal between two members asks for a rating, whoever sold', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const calledOff = await agreeDeal(ana, ben);
  await ana.ok('POST', `/offers/${calledOff.id}/decline`, { from: 'accepted' });
  await rate(ana, await completeDeal(ben, ana), true, 'The real review');
  expect((await ana.offers('received'))[0].canRate).toBe(false);
  const { body } = await ana.call('POST', `/offers/${calledOff.id}/rating`, { positive: false });
  expect(body.code).toBe('refusal.laterDeal');
});
