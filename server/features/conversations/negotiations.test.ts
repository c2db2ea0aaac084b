import { signUp } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { ENGLISH } from '#server/testing/english';
import { allPages, ask, write } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { DAY } from '#src/utils/rules/core/time';
import { accountOf, stepText } from '#src/utils/rules/offer/dealAccount';

const market = marketForEachTest();

let ana, ben;
beforeEach(async () => void ([ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')]));

const rowsOf = async (member, query = '') => (await member.get(`/me/negotiations?${query}`)).items;
const badgeOf = async member => (await member.get('/me/inbox')).unseen;

async function linesOf(member, id) {
  await market.runJobs('chores');
  const { steps, otherName } = await member.get(`/conversations/${id}`);
  return steps.reverse().map(step => stepText(ENGLISH, step, otherName));
}

async function look(member, id) {
  const { steps, lastMessage } = await member.get(`/conversations/${id}`);
  await member.ok('POST', `/conversations/${id}/seen`, { stepId: steps[0]?.id, messageId: lastMessage?.id });
}

test('a buyer whose three offers were accepted has a badge of three, until each is seen', async () => {
  const deals = [await agreeDeal(ana, ben), await agreeDeal(ana, ben), await agreeDeal(ana, ben)];
  expect(await badgeOf(ben)).toBe(3);
  expect((await ben.get('/me/activity')).items).toMatchObject(
    deals.toReversed().map(({ id }) => ({ kind: 'accepted', offerId: id, seen: false })),
  );
  await look(ben, deals[0].conversationId);
  expect([await badgeOf(ben), (await rowsOf(ben)).map(row => row.hasUnseen)]).toEqual([2, [true, true, false]]);
});

test('deals and what waits come first, then the latest, over pages and in both roles', async () => {
  const step = async work => {
    market.wait(1_000);
    return (await work()).conversationId;
  };
  const deal = await step(() => agreeDeal(ben, ana));
  const waiting = await step(async () => ben.offer(await ana.publish()));
  const others = [];
  for (let count = 0; count < PAGE_SIZE + 3; count++)
    others.unshift(
      await step(async () => (count % 2 ? ask(ben, await ana.publish()) : ana.offer(await ben.publish()))),
    );
  await ben.ok('PUT', `/ads/${(await ana.publish()).id}/conversation`);
  expect((await allPages(ana, '/me/negotiations')).map(row => row.id)).toEqual([waiting, deal, ...others]);
  expect(new Set((await rowsOf(ana, 'box=sent')).map(row => row.role))).toEqual(new Set(['buyer']));
});

test('an offer that a reservation keeps from being accepted does not wait', async () => {
  const ad = await ana.publish();
  const [first, second] = [await ben.offer(ad), await (await signUp(market, 'Cleo')).offer(ad)];
  for (const { conversationId } of [first, second]) await look(ana, conversationId);
  expect(await badgeOf(ana)).toBe(2);
  await ana.ok('POST', `/offers/${first.id}/accept`);
  expect(await ana.get('/me/inbox')).toMatchObject({ unseen: 0, pending: 0 });
  expect(accountOf(ENGLISH, await ana.get(`/offers/${second.id}`))).toMatchObject({ turn: null, label: 'On hold' });
  await ben.ok('POST', `/offers/${first.id}/withdraw`, { from: 'accepted' });
  expect(await badgeOf(ana)).toBe(2);
});

test('every step is a line on both sides, with who did it and why', async () => {
  const ad = await ana.publish({ priceMode: 'offers', price: 30 });
  const edit = async changes =>
    ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ priceMode: 'offers', price: 22, ...changes }));
  const { id, conversationId } = await ben.offer(ad, { amount: 20 });
  await ana.ok('POST', `/offers/${id}/accept`);
  await ben.ok('POST', `/offers/${id}/withdraw`, { from: 'accepted' });
  await edit();
  await market.runJobs('chores');
  const counter = await ana.ok('POST', `/offers/${(await ben.offer(ad, { amount: 15 })).id}/counter`, { amount: 21 });
  await edit({ condition: 'worn' });
  market.wait(1_000);
  await ana.ok('DELETE', `/ads/${ad.id}`);
  expect(await linesOf(ben, conversationId)).toEqual([
    'You made an offer',
    'Ana accepted',
    'You called the deal off',
    'Ana changed the price to 22 €',
    'You made an offer',
    'Ana made a counter-offer',
    'The offer has ended. The seller changed the ad’s game, platform, condition or edition.',
    'The seller deleted the ad.',
  ]);
  expect((await linesOf(ana, conversationId)).slice(1, 3)).toEqual(['You accepted', 'Ben called the deal off']);
  expect(accountOf(ENGLISH, await ben.get(`/offers/${counter.id}`)).label).toBe('Ended');
});

test('a deal that ends with its ad has one line for it', async () => {
  const { adId, conversationId } = await agreeDeal(ana, ben);
  await ana.ok('DELETE', `/ads/${adId}`);
  expect((await linesOf(ben, conversationId)).slice(2)).toEqual(['The deal is off. The seller deleted the ad.']);
});

test('a message is unread until it is seen, and a later one stays so', async () => {
  const first = await ask(ben, await ana.publish());
  const path = `/conversations/${first.conversationId}`;
  await write(ben, first.conversationId);
  await ana.get(`${path}/messages?peek=true`);
  await ana.ok('POST', `${path}/seen`, { messageId: first.id });
  expect([(await ana.get(path)).unread, await badgeOf(ana)]).toEqual([1, 1]);
});

test.each(['blocked', 'suspended'])('the messages of a sender who is %s are not counted', async fate => {
  await ask(ben, await ana.publish());
  if (fate === 'blocked') await ana.ok('PUT', `/me/blocks/${ben.user.id}`);
  else
    await (await signUpModerator(market)).ok('POST', `/moderation/members/${ben.user.id}/suspend`, { reason: 'Spam' });
  expect(await ana.get('/me/inbox')).toMatchObject({ unread: 0, unseen: 0 });
  expect(await rowsOf(ana)).toMatchObject([{ unread: 0, hasUnseen: false }]);
});

test('wishlist hits are counted until the alerts are seen, and old news is cleared while steps stay', async () => {
  await ben.ok('POST', '/me/wishlist', { gameId: (await ben.adBody()).gameId });
  const ad = await ana.publish();
  await market.runJobs('chores');
  const { conversationId } = await ben.offer(ad);
  await write(ben, conversationId);
  expect((await ben.get('/me/inbox')).wishHits).toBe(1);
  await ben.ok('POST', '/me/alerts/seen');
  expect((await ben.get('/me/inbox')).wishHits).toBe(0);
  market.wait(31 * DAY);
  await market.runJobs('chores');
  const kinds = async member => (await member.get('/me/export')).activity.map(row => row.kind);
  expect([await kinds(ben), await kinds(ana)]).toEqual([['offered'], ['offered', 'message']]);
});
