import { insertAll } from '#server/infra/db/bulk';
import { inTransaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp } from '#server/testing/client';
import { agreeDeal, completeDeal, rate } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { allPages, ask, write } from '#server/testing/messages';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';
import { endOffersBetween } from './endOffersBetween';

const market = marketForEachTest();
let ana, ben, anasAd, bensAd;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  [anasAd, bensAd] = [await ana.publish({ title: 'Hades' }), await ben.publish({ title: 'Celeste' })];
});

const pathOf = other => `/me/blocks/${other.user.id}`;
const block = (member, other) => member.ok('PUT', pathOf(other));
const idOf = member => Number(member.user.id);
const storedBlocks = () => market.context.db.selectFrom('blocks').selectAll().execute();
const open = { priceMode: 'offers', price: 30 };

/** A block whose steps have not begun, as when the process died. */
function storeBlock(member, other) {
  return insertAll(market.context.db, 'blocks', [{ blockerId: idOf(member), blockedId: idOf(other), createdAt: 0 }]);
}

async function addStrangers(count) {
  const rows = Array.from({ length: count }, (_, index) => ({ displayName: `S${index}`, isSample: 1, createdAt: 0 }));
  return (await market.context.db.insertInto('users').values(rows).returning('id').execute()).map(({ id }) => id);
}

describe('the list', () => {
  test('blocking and unblocking can be repeated, and only the blocker sees the block', async () => {
    for (let time = 0; time < 2; time++) expect((await ana.call('PUT', pathOf(ben))).status).toBe(204);
    expect((await ana.get('/me/blocks')).items).toEqual([
      { id: ben.user.id, displayName: 'Ben', blockedAt: expect.any(String) },
    ]);
    expect(await ana.get(`/members/${ben.user.id}`)).toMatchObject({ isBlocked: true });
    expect(await ana.get(`/ads/${bensAd.id}`)).toMatchObject({ isSellerBlocked: true });
    expect((await ben.get('/me/blocks')).items).toEqual([]);
    const cleo = await signUp(market, 'Cleo');
    for (const path of [`/members/${ana.user.id}`, `/members/${ana.user.id}/ads`, `/ads/${anasAd.id}`, '/ads/search'])
      expect(await ben.get(path)).toEqual(await cleo.get(path));

    await ben.ok('DELETE', pathOf(ana));
    expect(await storedBlocks()).toHaveLength(1);
    for (let time = 0; time < 2; time++) expect((await ana.call('DELETE', pathOf(ben))).status).toBe(204);
    await ben.offer(anasAd);
  });

  test('oneself, nobody, and a member whose name is not public cannot be blocked', async () => {
    const lurker = await signUp(market, 'Cleo');
    expect((await ana.call('PUT', pathOf(ana))).status).toBe(403);
    for (const id of [lurker.user.id, '999', 'x']) expect((await ana.call('PUT', `/me/blocks/${id}`)).status).toBe(404);
    expect(await storedBlocks()).toEqual([]);
  });

  test('a suspended member can block and unblock, and be blocked', async () => {
    await market.context.db.updateTable('users').set({ suspendedAt: 1 }).where('id', '=', idOf(ana)).execute();
    for (const method of ['PUT', 'DELETE']) expect((await ana.call(method, pathOf(ben))).status).toBe(204);
    expect((await ben.call('PUT', pathOf(ana))).status).toBe(204);
  });

  test('it is paged and has a limit, at which a repeat still succeeds', async () => {
    const strangers = await addStrangers(LIMITS.blocks - 1);
    const rows = strangers.map(blockedId => ({ blockerId: idOf(ana), blockedId, createdAt: 0 }));
    await insertAll(market.context.db, 'blocks', rows);
    await block(ana, ben);
    await block(ana, ben);
    const cleo = await signUp(market, 'Cleo');
    await cleo.publish();
    expect(await ana.call('PUT', pathOf(cleo))).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('1,000') },
    });
    expect((await allPages(ana, '/me/blocks')).map(({ id }) => Number(id))).toEqual([
      idOf(ben),
      ...strangers.reverse(),
    ]);
  });

  test('deleting an account erases its blocks both ways, and no others', async () => {
    const strangers = await addStrangers(ROWS_PER_STEP);
    const pairs = [
      ...strangers.flatMap(id => [
        [idOf(ana), id],
        [id, idOf(ana)],
      ]),
      [idOf(ben), strangers[0]],
    ];
    const rows = pairs.map(([blockerId, blockedId]) => ({ blockerId, blockedId, createdAt: 0 }));
    await insertAll(market.context.db, 'blocks', rows);
    await ana.ok('DELETE', '/me');
    expect(await storedBlocks()).toMatchObject([{ blockerId: idOf(ben) }]);
  });
});

describe('offers', () => {
  test('none can be made either way, and only the blocker is told why', async () => {
    await block(ana, ben);
    const [hers, his] = [await ana.tryOffer(bensAd), await ben.tryOffer(anasAd)];
    expect([hers.status, hers.body.message]).toEqual([409, 'You have blocked this member']);
    expect([his.status, his.body.message]).toEqual([409, 'This ad takes no offers at the moment']);
  });

  test('open ones end as if by hand, in both roles, and others stay', async () => {
    const countered = async (seller, buyer) => {
      const offer = await buyer.offer(await seller.publish(open), { amount: 20 });
      return seller.ok('POST', `/offers/${offer.id}/counter`, { amount: 25 });
    };
    const cleo = await signUp(market, 'Cleo');
    const endings = [
      [await ben.offer(anasAd), 'declined'],
      [await ana.offer(bensAd), 'withdrawn'],
      [await countered(ana, ben), 'withdrawn'],
      [await countered(ben, ana), 'declined'],
      [await agreeDeal(ana, ben), 'declined'],
      [await agreeDeal(ben, ana), 'withdrawn'],
      [await completeDeal(ana, ben), 'accepted'],
      [await cleo.offer(anasAd), 'pending'],
    ];
    await market.takeMail();
    await block(ana, ben);

    const offers = [...(await ana.offers('received')), ...(await ana.offers('sent'))];
    expect(endings.map(([{ id }]) => offers.find(offer => offer.id === id).status)).toEqual(
      endings.map(([, to]) => to),
    );
    expect((await cleo.search()).filter(card => card.reserved)).toEqual([]);
    const mails = await market.takeMail();
    expect(mails.map(mail => mail.recipient)).toEqual(Array(6).fill(ben.user.email));
    expect(mails.filter(mail => mail.subject.includes('called off'))).toHaveLength(2);
    expect(JSON.stringify(mails)).not.toMatch(/block/i);
  });

  test('of the mail that was queued, only the end of an offer reaches the blocked member', async () => {
    await completeDeal(ana, ben);
    await ana.offer(bensAd);
    await ben.ok('POST', `/offers/${(await ben.offer(anasAd)).id}/withdraw`);
    await block(ana, ben);
    expect(await market.takeMail()).toMatchObject([
      { recipient: ben.user.email, subject: 'The offer for Celeste was withdrawn' },
    ]);
  });

  test('both can still rate a deal, but see no address', async () => {
    await completeDeal(ana, ben);
    const calledOff = await agreeDeal(ben, ana);
    await block(ana, ben);
    expect(JSON.stringify([await ben.offers('sent'), await ana.offers('received')])).not.toContain('@');
    await rate(ben, calledOff, false);
    await rate(ana, calledOff, false);
    for (const { user } of [ana, ben])
      expect((await market.visitor.get(`/members/${user.id}`)).ratings).toEqual({ positive: 0, negative: 1 });
  });

  test('they end behind more than a step’s worth of old ones', async () => {
    const { db } = market.context;
    await ben.offer(anasAd);
    const terms = await db.selectFrom('offers').selectAll().executeTakeFirstOrThrow();
    await db
      .insertInto('offers')
      .values(Array(2 * ROWS_PER_STEP).fill({ ...terms, id: undefined, status: 'withdrawn' }))
      .execute();
    await ben.offer(await ana.publish());
    await ana.offer(bensAd);
    await block(ana, ben);
    for (const member of [ana, ben]) expect(await member.get('/me/inbox')).toMatchObject({ pending: 0 });
  });

  test('one whose turn has not come cannot be accepted or countered, and outlives a lifted block', async () => {
    const offer = await ana.offer(await ben.publish(open), { amount: 20 });
    await storeBlock(ana, ben);
    for (const action of ['accept', 'counter'])
      expect((await ben.call('POST', `/offers/${offer.id}/${action}`, { amount: 25 })).status).toBe(409);

    const payload = { blockerId: idOf(ana), blockedId: idOf(ben), role: 'seller', afterId: 0 } as const;
    await inTransaction(market.context, context => queueJobs(context, endOffersBetween, [{ payload }]));
    await ana.ok('DELETE', pathOf(ben));
    await market.runJobs('chores');
    await ben.ok('POST', `/offers/${offer.id}/accept`);
  });
});

describe('messages', () => {
  test('none can be sent either way, and what was written stays', async () => {
    const { conversationId } = await ask(ben, anasAd);
    const path = `/conversations/${conversationId}`;
    await block(ana, ben);
    for (const [member, route] of [
      [ana, path],
      [ben, path],
      [ben, `/ads/${anasAd.id}`],
      [ana, `/ads/${bensAd.id}`],
    ])
      expect((await member.call('POST', `${route}/messages`, { text: 'Hi' })).status).toBe(409);
    expect((await ben.call('PUT', `/ads/${(await ana.publish()).id}/conversation`)).status).toBe(409);
    expect(await ana.get(path)).toMatchObject({ isOtherBlocked: true, closedBecause: 'You have blocked this member' });
    expect(await ben.get(path)).toMatchObject({ isOtherBlocked: false, closedBecause: 'This conversation is closed' });
    expect((await ana.get(`${path}/messages`)).items).toHaveLength(1);
  });

  test('queued mail is dropped both ways, and a message after an unblock gets its own', async () => {
    const { conversationId } = await ask(ben, anasAd);
    await write(ana, conversationId);
    await block(ana, ben);
    market.wait(MINUTE);
    expect(await market.takeMail()).toEqual([]);
    await ana.ok('DELETE', pathOf(ben));
    await write(ben, conversationId);
    market.wait(HOUR);
    expect(await market.takeMail()).toMatchObject([{ recipient: ana.user.email }]);
  });
});

describe('ads', () => {
  test('the blocked member’s are in no list, count or way on', async () => {
    const wish = await ana.ok('POST', '/me/wishlist', { gameId: bensAd.gameId });
    const cleo = await signUp(market, 'Cleo');
    const cleosAd = await cleo.publish({ title: 'Celeste', price: 40 });
    for (let count = 0; count < PAGE_SIZE; count++) await ben.publish({ title: 'Celeste', price: count + 1 });
    await ben.publish();
    await market.runJobs('chores');
    await block(ana, ben);

    const only = { items: [{ id: cleosAd.id }], nextCursor: null };
    expect(await ana.get('/ads/search?q=celeste')).toMatchObject(only);
    expect(await ana.get(`/me/wishlist/${wish.id}/ads`)).toMatchObject(only);
    expect(await ana.get('/me/alerts')).toMatchObject({ items: [{ adId: cleosAd.id }], nextCursor: null });
    expect((await ana.get('/me/wishlist')).items[0].onSale).toEqual({ count: 1, lowestPrice: 40 });
    expect((await ana.get(`/members/${ben.user.id}/ads`)).items).toEqual([]);
    expect((await ana.get('/ads/search?q=celeste&priceMax=30')).miss.waysOn).toMatchObject([{ count: 1, more: false }]);
    expect((await ana.get('/ads/search?q=breath of the wild')).miss).toMatchObject({ reason: 'unlisted', waysOn: [] });
  });

  test('a search with an ended session answers as to a visitor', async () => {
    await block(ana, ben);
    await ana.ok('POST', '/auth/signout');
    expect(await ana.search()).toHaveLength(2);
  });

  test.each(['wisher', 'seller'])('a block by the %s stops alerts, queued ones and the digest', async blocker => {
    await ana.ok('PATCH', '/me', { emailAlerts: true });
    await ana.ok('POST', '/me/wishlist', { gameId: bensAd.gameId });
    const publish = async price => {
      await ben.publish({ title: 'Celeste', price });
      await market.runJobs('chores');
    };
    for (let count = 0; count <= LIMITS.alertsPerDay; count++) await publish(count + 1);
    expect(await market.takeMail('alerts')).toHaveLength(LIMITS.alertsPerDay);
    market.wait(2 * DAY);
    await publish(50);
    await (blocker === 'wisher' ? block(ana, ben) : block(ben, ana));
    await publish(60);
    expect(await market.takeMail('alerts')).toEqual([]);
  });
});
