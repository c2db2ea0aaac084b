import { breakAllWrites } from '#server/testing/brokenWrites';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { nthGame } from '#server/testing/games';
import { allPages, ask, read, write } from '#server/testing/messages';
import { hideAsOperator } from '#server/testing/takedowns';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { HOUR } from '#src/utils/rules/core/time';

const market = marketForEachTest();

let ana, ben, cleo, ad;
beforeEach(async () => {
  [ana, ben, cleo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
  ad = await ana.publish({ edition: 'Steelbook' });
});

const post = (member, path, text = 'Hello', key?) =>
  member.call('POST', `${path}/messages`, { text }, key && { 'idempotency-key': key });
const changeAd = action =>
  action === 'delete' ? ana.ok('DELETE', `/ads/${ad.id}`) : ana.ok('POST', `/ads/${ad.id}/${action}`);
const takeDown = () => hideAsOperator(market.context, Number(ad.id));
const unreadOf = async (member, id) => (await member.get(`/conversations/${id}`)).unread;

test('a buyer asks, the seller answers, and each sees it from their side', async () => {
  const { body: question, status } = await post(ben, `/ads/${ad.id}`, ' Is the <b>case</b>\r\nincluded? ', 'k');
  const id = question.conversationId;
  expect([status, question]).toMatchObject([201, { text: 'Is the <b>case</b>\nincluded?', key: 'k' }]);
  expect((await ana.get('/me/conversations')).items).toEqual([
    {
      id,
      adId: ad.id,
      role: 'seller',
      otherId: ben.user.id,
      otherName: 'Ben',
      ad: expect.objectContaining({ id: ad.id, title: ZELDA, price: 25, status: 'active', createdAt: ad.createdAt }),
      unread: 1,
      lastMessage: { ...question, key: null },
    },
  ]);
  expect([(await ana.get('/me/inbox')).unread, (await ben.get('/me/inbox')).unread]).toEqual([1, 0]);

  await write(ana, id, 'Yes');
  expect(await read(ana, id)).toEqual(['Yes', question.text]);
  expect([(await ana.get('/me/inbox')).unread, (await ben.get('/me/inbox')).unread]).toEqual([0, 1]);
  expect(await ben.get(`/conversations/${id}`)).toMatchObject({
    role: 'buyer',
    otherName: 'Ana',
    unread: 1,
    closedBecause: null,
  });
});

test('every way leads to one conversation, which has this buyer’s offers and is listed once it has a message', async () => {
  const first = await ben.offer(ad);
  await ben.ok('POST', `/offers/${first.id}/withdraw`);
  const second = await ben.offer(ad);
  await cleo.offer(ad);
  const opened = await Promise.all([
    ben.ok('PUT', `/ads/${ad.id}/conversation`),
    ben.ok('PUT', `/offers/${first.id}/conversation`),
    ana.ok('PUT', `/offers/${second.id}/conversation`),
  ]);
  for (const each of opened)
    expect(each).toMatchObject({ id: opened[0].id, lastMessage: null, offers: [{ id: second.id }, { id: first.id }] });
  expect((await ana.get('/me/conversations')).items).toEqual([]);
  expect((await ask(ben, ad)).conversationId).toBe(opened[0].id);
  expect((await ask(cleo, ad)).conversationId).not.toBe(opened[0].id);
});

test('to a third member a conversation is like one that does not exist', async () => {
  const { conversationId } = await ask(ben, ad);
  const answers = id =>
    Promise.all([
      cleo.call('GET', `/conversations/${id}`),
      cleo.call('GET', `/conversations/${id}/messages`),
      post(cleo, `/conversations/${id}`),
    ]).then(all => all.map(({ status, body }) => ({ status, body })));
  expect(await answers(conversationId)).toEqual(await answers('999'));
  expect((await cleo.get('/me/conversations')).items).toEqual([]);
  expect(await unreadOf(ana, conversationId)).toBe(1);
});

test('a message needs text and a display name, but no place, and a refused one begins nothing', async () => {
  for (const text of [' \n', 'x'.repeat(2_001), 7])
    expect((await post(ben, `/ads/${ad.id}`, text)).body.fields).toHaveProperty('text');
  const dora = await signUp(market, 'Dora', null);
  expect((await post(dora, `/ads/${ad.id}`)).body.fields).toHaveProperty('displayName');
  expect(await market.context.db.selectFrom('conversations').select('id').execute()).toEqual([]);
  await dora.ok('PATCH', '/me', { displayName: 'Dora' });
  expect((await post(dora, `/ads/${ad.id}`, 'x'.repeat(2_000))).status).toBe(201);
});

test.each([
  ['pause', 'paused', 409],
  ['sold', 'sold', 409],
  ['delete', 'deleted', 404],
])('after %s, those who asked or offered can write, and nobody else', async (action, status, refusal) => {
  const { conversationId } = await ask(ben, ad);
  await cleo.offer(ad);
  await changeAd(action);
  await write(ana, conversationId);
  await ask(ben, ad);
  await ask(cleo, ad);
  expect(await ben.ok('PUT', `/ads/${ad.id}/conversation`)).toMatchObject({ closedBecause: null, ad: { status } });
  const dora = await signUp(market, 'Dora');
  expect((await dora.call('PUT', `/ads/${ad.id}/conversation`)).status).toBe(refusal);
  expect((await post(dora, `/ads/${ad.id}`)).status).toBe(refusal);
});

test('a paused ad opens for whoever asked about that ad', async () => {
  await ask(ben, ad);
  await ask(cleo, await ana.publish());
  await changeAd('pause');
  const answers = await Promise.all([ben, cleo, market.visitor].map(each => each.call('GET', `/ads/${ad.id}`)));
  expect(answers.map(answer => answer.status)).toEqual([200, 404, 404]);
});

test('a takedown closes the conversation, even once the ad is deleted, and its card shows no words or edits of the seller', async () => {
  const { conversationId: id } = await ask(ben, ad, 'Before');
  await takeDown();
  expect((await ana.call('PUT', `/ads/${ad.id}`, await ana.adBody({ price: 99 }))).status).toBe(409);
  expect((await ben.get(`/conversations/${id}`)).ad).toMatchObject({ status: 'hidden', price: 25, edition: null });
  expect((await post(cleo, `/ads/${ad.id}`)).status).toBe(409);
  await changeAd('delete');
  for (const member of [ana, ben]) {
    const { closedBecause } = await member.get(`/conversations/${id}`);
    expect(closedBecause).toMatch(/taken down/);
    expect(await post(member, `/conversations/${id}`)).toMatchObject({ status: 409, body: { message: closedBecause } });
    expect(await read(member, id)).toEqual(['Before']);
  }
});

test('a key gives its first message again, on either route, at once or after the conversation has closed', async () => {
  const twice = await Promise.all([post(ben, `/ads/${ad.id}`, 'First', 'k'), post(ben, `/ads/${ad.id}`, 'First', 'k')]);
  expect(twice.map(answer => answer.status).sort()).toEqual([200, 201]);
  const first = twice[0].body;
  const path = `/conversations/${first.conversationId}`;
  expect(await unreadOf(ana, first.conversationId)).toBe(1);
  // A key belongs to one sender in one conversation.
  expect((await post(ana, path, 'Mine', 'k')).status).toBe(201);
  expect((await post(ben, `/ads/${(await ana.publish()).id}`, 'Elsewhere', 'k')).status).toBe(201);

  await takeDown();
  await ana.ok('DELETE', '/me');
  for (const way of [path, `/ads/${ad.id}`])
    expect(await post(ben, way, 'Changed', 'k')).toMatchObject({ status: 200, body: first });
});

test('messages come in pages, newest first, and only the first page marks them read', async () => {
  const { conversationId: id } = await ask(ben, ad, '0');
  const texts = Array.from({ length: 2 * PAGE_SIZE + 1 }, (_, index) => String(index));
  for (const text of texts.slice(1)) await write(ben, id, text);
  expect((await allPages(ana, `/conversations/${id}/messages`)).map(each => each.text)).toEqual(texts.toReversed());
  const { nextCursor } = await ana.get(`/conversations/${id}/messages`);
  await write(ben, id);
  await ana.get(`/conversations/${id}/messages?cursor=${nextCursor}`);
  await fetch(`${market.url}/conversations/${id}/messages`, {
    method: 'HEAD',
    headers: { authorization: `Bearer ${ana.token}` },
  });
  expect(await unreadOf(ana, id)).toBe(1);
});

test('conversations as buyer and as seller share one list, by their latest message', async () => {
  const ids = [];
  for (let count = 0; count < PAGE_SIZE + 3; count++)
    for (const [buyer, seller] of [
      [ana, ben],
      [ben, ana],
    ])
      ids.unshift((await ask(buyer, await seller.publish())).conversationId);
  ids.unshift(ids.pop());
  await write(ben, ids[0]);
  expect((await allPages(ana, '/me/conversations')).map(each => each.id)).toEqual(ids);
});

test.each([
  ['stays unread, and is mailed', false, 1],
  ['stays read if a second device has fetched it', true, 0],
])('a message that comes while a page is read %s', async (_name, isFetched, left) => {
  const { conversationId: id } = await ask(ben, ad, 'Early');
  const { db } = market.context;
  // Between the page's query and the transaction that marks it read.
  jest.spyOn(db, 'transaction').mockReturnValueOnce({
    async execute(markRead) {
      await write(ben, id, 'Late');
      if (isFetched) await read(ana, id);
      return db.transaction().execute(markRead);
    },
  });
  expect(await read(ana, id)).toEqual(['Early']);
  market.wait(HOUR);
  expect(await unreadOf(ana, id)).toBe(left);
  expect(await market.takeMail()).toHaveLength(left);
});

test('a poll with nothing unread writes nothing', async () => {
  const { conversationId: id } = await ask(ben, ad);
  await read(ana, id);
  await breakAllWrites(market.context);
  for (const member of [ana, ben]) expect(await read(member, id)).toHaveLength(1);
});

test('messages are limited for a member over both routes, and a repeat is still answered', async () => {
  const { conversationId: id } = (await post(ben, `/ads/${ad.id}`, 'First', 'k')).body;
  for (let sent = 1; sent < LIMITS.chatMessagesPerHour; sent++) await write(ben, id);
  for (const path of [`/ads/${ad.id}`, `/conversations/${id}`]) expect((await post(ben, path)).status).toBe(429);
  expect((await post(ben, `/conversations/${id}`, 'First', 'k')).status).toBe(200);
  await write(ana, id);
  market.wait(HOUR);
  await write(ben, id);
});

test('new conversations are limited for a buyer, and opening one again is not', async () => {
  const body = await ana.adBody();
  const { id } = await ben.ok('PUT', `/ads/${ad.id}/conversation`);
  for (let begun = 1; begun < LIMITS.newConversationsPerHour; begun++)
    await ben.ok(
      'PUT',
      `/ads/${(await ana.ok('POST', '/ads', { ...body, ...(await nthGame(ana, begun)) })).id}/conversation`,
    );
  const next = await ana.publish();
  expect((await ben.call('PUT', `/ads/${next.id}/conversation`)).status).toBe(429);
  expect((await post(ben, `/ads/${next.id}`)).status).toBe(429);
  expect((await ask(ben, ad)).conversationId).toBe(id);
  await ask(cleo, next);
  market.wait(HOUR);
  await ask(ben, next);
});
