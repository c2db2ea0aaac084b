import { signUp } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { decide, queueOf, report, reportsIn } from '#server/testing/reports';
import { DAY } from '#src/utils/rules/core/time';
import { addModerator } from './takedowns/roles';

const market = marketForEachTest();

let sam, vera, mo;
beforeEach(async () => {
  [sam, vera, mo] = [await signUp(market, 'Sam'), await signUp(market, 'Vera'), await signUpModerator(market)];
});

const edit = async (ad, changes) => sam.ok('PUT', `/ads/${ad.id}`, await sam.adBody(changes));

test('a suspension warns everyone who lately dealt with the member, once, also after their ad was hidden', async () => {
  const [old, asker, bidder] = [
    await signUp(market, 'Old'),
    await signUp(market, 'Asker'),
    await signUp(market, 'Bidder'),
  ];
  await ask(old, await sam.publish());
  market.wait(31 * DAY);
  const { adId } = await agreeDeal(sam, vera);
  const other = await sam.publish({ title: 'Hades' });
  for (const member of [asker, bidder, vera]) await ask(member, other);
  await bidder.offer(other);
  await mo.ok('POST', `/moderation/ads/${adId}/hide`, { reason: 'Scam' });
  await market.takeMail();
  await mo.ok('POST', `/moderation/members/${sam.user.id}/suspend`, { reason: 'Scam' });
  await market.runJobs('chores');
  const warned = (await market.takeMail()).filter(mail => mail.text.includes('Send them no money'));
  expect(warned.map(mail => mail.recipient.split('@')[0]).sort()).toEqual(['asker', 'bidder', 'vera']);
});

test('a further note joins the case without counting, from a member or a visitor, and only once', async () => {
  const { id: adId } = await sam.publish();
  for (const note of ['First', 'He now wants gift cards', 'He now wants gift cards', ''])
    await report(vera, { adId, note });
  for (const note of ['Seen elsewhere', 'And there'])
    await report(market.visitor, { adId, note, email: 'guest@example.com' });
  const [item] = await queueOf(mo);
  expect(item.reportCount).toBe(2);
  expect(
    (await reportsIn(mo, item)).map(({ note, reporterName, isCounted }) => [note, reporterName, isCounted]),
  ).toEqual([
    ['First', 'Vera', true],
    ['He now wants gift cards', 'Vera', false],
    ['Seen elsewhere', null, true],
    ['And there', null, false],
  ]);
  expect((await vera.get('/me/export')).reportsByYou.map(each => each.note)).toEqual([
    'First',
    'He now wants gift cards',
  ]);
});

test('a reported ad’s edits join its case and are screened, however old its seller’s account', async () => {
  market.wait(8 * DAY);
  const ad = await sam.publish({ description: 'Harmless' });
  const filed = await report(vera, { adId: ad.id });
  for (let price = 1; price < 15; price++) await edit(ad, { description: 'Harmless', price });
  await edit(ad, { description: 'Pay at cheats.com' });
  const versions = await reportsIn(mo, filed);
  expect(versions).toHaveLength(11);
  expect([versions[0], versions.at(-1)]).toMatchObject([
    { evidence: { ad: { description: 'Harmless' } } },
    { source: 'edit', note: expect.stringContaining('link'), evidence: { ad: { description: 'Pay at cheats.com' } } },
  ]);

  await decide(mo, filed, 'dismiss');
  await edit(ad, { description: 'Pay at cheats.com', price: 9 });
  expect(await queueOf(mo)).toEqual([]);
  await edit(ad, { description: 'Call 0171 2345678' });
  expect(await queueOf(mo)).toMatchObject([{ adId: ad.id }]);
});

test('a blocked member no longer reads the blocker’s paused ad', async () => {
  const ad = await sam.publish();
  const { conversationId } = await ask(vera, ad);
  await sam.ok('POST', `/ads/${ad.id}/pause`);
  await edit(ad, { edition: 'Private', price: 77 });
  expect((await vera.call('GET', `/ads/${ad.id}`)).status).toBe(200);
  await sam.ok('PUT', `/me/blocks/${vera.user.id}`);
  expect((await vera.call('GET', `/ads/${ad.id}`)).status).toBe(404);
  expect((await vera.get(`/conversations/${conversationId}`)).ad).toMatchObject({ edition: null, price: null });
});

test('the log names a moderator who has no display name', async () => {
  await addModerator(market.context, 'new@example.com');
  expect((await mo.get('/moderation/log')).items[0].memberName).toBe('Moderator 4');
});
