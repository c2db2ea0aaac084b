import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask, read, write } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { decide, queueOf, report, reportsIn } from '#server/testing/reports';
import { everythingStored } from '#server/testing/stored';
import { DAY, HOUR } from '#src/utils/rules/core/time';

const market = marketForEachTest();

/** Sam asks Vera for money, and leaves. */
async function scam(beforeLeaving?) {
  const [sam, vera, mo] = [await signUp(market, 'Sam'), await signUp(market, 'Vera'), await signUpModerator(market)];
  const { conversationId } = await ask(vera, await sam.publish());
  await write(sam, conversationId, 'Pay me first');
  const scene = { sam, vera, mo, conversationId };
  await beforeLeaving?.(scene);
  await sam.ok('DELETE', '/me');
  return scene;
}

async function letPass(ms) {
  market.wait(ms);
  await market.runJobs('chores');
}

const hashesOfDeleted = () =>
  market.context.db
    .selectFrom('users')
    .select('id')
    .where('email', 'is', null)
    .where('addressHash', 'is not', null)
    .execute();

test('the victim reads and reports for 30 days, and then no word or hash is left', async () => {
  const { vera, conversationId } = await scam();
  await letPass(29 * DAY);
  expect(await read(vera, conversationId)).toContain('Pay me first');
  expect(await vera.get(`/conversations/${conversationId}`)).toMatchObject({
    otherName: 'A former member',
    canReport: true,
    closedBecause: expect.stringContaining('for 1 more day'),
  });
  await letPass(DAY);
  expect((await vera.get(`/conversations/${conversationId}`)).canReport).toBe(false);
  expect(await everythingStored(market.context)).not.toContain('Pay me first');
  expect(await hashesOfDeleted()).toEqual([]);
});

test('a report after the deletion holds the words, and its suspension meets accounts made before and after it', async () => {
  const { vera, mo, conversationId } = await scam();
  const again = await signUp(market, 'Sam');
  const ad = await again.publish();
  const filed = await report(vera, { conversationId });
  expect((await reportsIn(mo, filed))[0].evidence.messages.at(-1)).toMatchObject({
    text: 'Pay me first',
    isByReported: true,
  });
  await letPass(40 * DAY);
  await decide(mo, filed, 'suspend');
  expect((await again.get('/me')).suspension).toMatchObject({ reason: 'A scam' });
  expect((await vera.call('GET', `/ads/${ad.id}`)).status).toBe(404);
  expect((await signUp(market, 'Sam+new', null)).user.suspension).not.toBeNull();
});

test('once the report is dismissed, the hash goes', async () => {
  const { mo } = await scam(({ vera, conversationId }) => report(vera, { conversationId }));
  await letPass(40 * DAY);
  expect(await hashesOfDeleted()).toHaveLength(1);
  await decide(mo, (await queueOf(mo))[0], 'dismiss');
  await letPass(HOUR);
  expect(await hashesOfDeleted()).toEqual([]);
});

test('a moderator is not told that a member is suspended whom nothing can meet', async () => {
  const { sam, mo } = await scam();
  await letPass(31 * DAY);
  const { status, body } = await mo.call('POST', `/moderation/members/${sam.user.id}/suspend`, { reason: 'Scam' });
  expect([status, body.code]).toEqual([409, 'refusal.memberForgotten']);
});

test.each(['before', 'after'])('a block meets an account that is made %s the deletion', async when => {
  let again;
  const { vera } = await scam(async ({ sam, vera }) => {
    await vera.ok('PUT', `/me/blocks/${sam.user.id}`);
    if (when === 'before') again = await signUp(market, 'Sam+2');
  });
  again ??= await signUp(market, 'Sam');
  const ad = await vera.publish();
  expect((await again.call('POST', `/ads/${ad.id}/messages`, { text: 'Me again' })).status).toBe(409);
  await letPass(31 * DAY);
  expect((await vera.get('/me/blocks')).items).toMatchObject([{ id: again.user.id }]);
});

test('a suspension meets +tag accounts that exist, and so does its end', async () => {
  const [sam, tagged, other] = [
    await signUp(market, 'Sam'),
    await signUp(market, 'Sam+shop'),
    await signUp(market, 'Samu'),
  ];
  const mo = await signUpModerator(market);
  const suspended = () =>
    Promise.all([sam, tagged, other].map(async each => Boolean((await each.get('/me')).suspension)));
  await tagged.publish();
  await mo.ok('POST', `/moderation/members/${sam.user.id}/suspend`, { reason: 'Scam' });
  expect([await suspended(), await other.search()]).toEqual([[true, true, false], []]);
  await mo.ok('POST', `/moderation/members/${sam.user.id}/reinstate`);
  expect([await suspended(), (await other.search()).length]).toEqual([[false, false, false], 1]);
});

test('whoever had no dealings leaves no hash', async () => {
  const ana = await signUp(market, 'Ana');
  await ana.publish();
  await ana.ok('DELETE', '/me');
  expect(await hashesOfDeleted()).toEqual([]);
});
