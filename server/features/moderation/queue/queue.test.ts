import { type Member, signUp, ZELDA } from '#server/testing/client';
import { agreeDeal, completeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { allPages, ask } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { addVisitorReports, decide, queueOf, report, reportsIn } from '#server/testing/reports';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana: Member, ben: Member, mo: Member, ad;

beforeEach(async () => {
  [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
  ad = await ana.publish();
});

const log = async (reader = mo) => (await reader.get('/moderation/log')).items;
const summary = (reader = mo) => reader.get('/moderation/summary');
const tryTo = async (moderator: Member, { id }, decision: string, body: object = { reason: 'A scam' }) =>
  (await moderator.call('POST', `/moderation/reports/${id}/${decision}`, body)).status;
const outcomes = async () => (await market.takeMail()).filter(mail => mail.subject === 'The decision on your report');

test('pages run from the most reported to the least, equals oldest first, with each case once', async () => {
  const made: { adId: string; reportCount: number }[] = [];
  for (let index = 0; index < 2 * PAGE_SIZE + 5; index++) {
    const [each, reportCount] = [
      await ana.publish({ title: ['Mario', 'Zelda'][index % 2] }),
      [1, 2, 1, 1, 3][index % 5],
    ];
    await addVisitorReports(market.context, each, reportCount);
    made.push({ adId: each.id, reportCount });
  }
  expect(await allPages(mo, '/moderation/reports')).toMatchObject(made.sort((a, b) => b.reportCount - a.reportCount));
});

test('a case’s reports are paged, and any of their ids names it', async () => {
  await addVisitorReports(market.context, ad, PAGE_SIZE);
  const last = await report(ben, { adId: ad.id });
  const [first] = await queueOf(mo);
  expect(await mo.get(`/moderation/reports/${last.id}`)).toMatchObject({ ...first, reportCount: PAGE_SIZE + 1 });
  const reports = await allPages(mo, `/moderation/reports/${last.id}/reports`);
  expect([reports.length, reports.at(-1)]).toMatchObject([PAGE_SIZE + 1, { id: last.id }]);
  for (const path of ['999', 'x', '999/reports'])
    expect((await mo.call('GET', `/moderation/reports/${path}`)).status).toBe(404);
  expect((await mo.call('GET', '/moderation/reports?status=new')).status).toBe(422);
});

test('decided cases leave the queue for lists of their own, latest first, and make the member’s history', async () => {
  const receipts = [];
  for (const decision of ['dismiss', 'hide', 'dismiss']) {
    receipts.push(await report(ben, { adId: (await ana.publish({ price: 30 + receipts.length })).id }));
    market.wait(MINUTE);
    await decide(mo, receipts.at(-1), decision, `Why ${receipts.length}`);
  }
  const ids = async (status: string) => (await queueOf(mo, status)).map(each => each.id);
  expect([await ids('open'), await ids('actioned'), await ids('dismissed')]).toEqual([
    [],
    [receipts[1].id],
    [receipts[2].id, receipts[0].id],
  ]);
  const { member, adStatus } = await mo.get(`/moderation/reports/${(await report(ben, { memberId: ana.user.id })).id}`);
  expect([adStatus, member]).toMatchObject([null, { activeAds: 3, otherCases: 3, isSuspended: false }]);
  expect(member.history).toEqual(await log());
  expect(member.history).toMatchObject([
    { action: 'dismiss', reason: 'Why 3', canUndo: false },
    { action: 'hide', moderatorName: 'Mo', memberName: 'Ana', title: ZELDA, reportId: receipts[1].id, canUndo: true },
    { action: 'dismiss', reason: 'Why 1' },
  ]);
});

test.each([
  ['ads', 'hide', 'restore'],
  ['members', 'suspend', 'reinstate'],
])('among %s, only the restriction that is in force can be undone', async (kind, restrict, undo) => {
  for (const action of [restrict, undo, restrict]) {
    market.wait(MINUTE);
    await mo.ok('POST', `/moderation/${kind}/${kind === 'ads' ? ad.id : ana.user.id}/${action}`, { reason: 'Why' });
  }
  expect((await log()).map(entry => entry.canUndo)).toEqual([true, false, false]);
});

test('of two moderators at once one wins, and a repeat changes nothing', async () => {
  const max = await signUpModerator(market, 'Max');
  const receipt = await report(ben, { adId: ad.id });
  const statuses = await Promise.all([tryTo(mo, receipt, 'hide'), tryTo(max, receipt, 'dismiss')]);
  expect(statuses.toSorted()).toEqual([200, 409]);
  const action = statuses[0] === 200 ? 'hide' : 'dismiss';
  expect([await tryTo(mo, receipt, action), await tryTo(mo, receipt, 'suspend')]).toEqual([200, 409]);
  expect([await log(), await outcomes()]).toMatchObject([[{ action }], [{}]]);
  expect((await ana.get(`/ads/${ad.id}`)).status).toBe(action === 'hide' ? 'hidden' : 'active');
  expect((await summary()).openReports).toBe(0);
});

test('a restriction needs a reason and something to restrict, and a dismissal neither', async () => {
  const receipt = await report(ben, { memberId: ana.user.id });
  expect([await tryTo(mo, receipt, 'suspend', { reason: ' ' }), await tryTo(mo, receipt, 'hide')]).toEqual([422, 409]);
  expect((await mo.ok('POST', `/moderation/reports/${receipt.id}/dismiss`)).status).toBe('dismissed');
});

test('each party’s report of a conversation is a case about the other, and only the seller’s has the ad', async () => {
  const { conversationId } = await ask(ben, ad);
  const [onAna, onBen] = [await report(ben, { conversationId }), await report(ana, { conversationId })];
  expect(await queueOf(mo)).toMatchObject([
    { conversationId, memberName: 'Ana', adId: ad.id },
    { conversationId, memberName: 'Ben' },
  ]);
  expect(await tryTo(mo, onBen, 'hide')).toBe(409);
  expect(await decide(mo, onAna, 'hide')).toMatchObject({ status: 'actioned', adStatus: 'hidden' });
  expect(await queueOf(mo)).toMatchObject([{ id: onBen.id }]);
});

test('hiding and suspending outside the queue close the cases that they answer, and no others', async () => {
  const { conversationId } = await ask(ben, ad);
  await report(ben, { adId: ad.id });
  await report(ben, { conversationId });
  await report(ben, { memberId: ana.user.id });
  for (let count = 0; count < 10; count++) await report(ben, { adId: (await ana.publish()).id });
  const other = await report(ana, { memberId: ben.user.id });

  await mo.ok('POST', `/moderation/ads/${ad.id}/hide`, { reason: 'A scam' });
  expect([await queueOf(mo, 'actioned'), await outcomes()]).toMatchObject([[{ kind: 'ad', adId: ad.id }], [{}]]);
  await mo.ok('POST', `/moderation/members/${ana.user.id}/suspend`, { reason: 'A scam' });
  expect(await queueOf(mo)).toMatchObject([{ id: other.id }]);
  expect([(await outcomes()).length, (await summary()).openReports]).toEqual([12, 1]);
});

test('a moderator sees nothing of a case about them, and cannot settle it', async () => {
  const max = await signUpModerator(market, 'Max');
  const own = await mo.publish();
  const receipt = await report(ben, { adId: own.id, note: 'It is me, Ben' });
  expect([await queueOf(mo), (await summary()).openReports]).toEqual([[], 0]);
  for (const part of ['', '/reports'])
    expect((await mo.call('GET', `/moderation/reports/${receipt.id}${part}`)).status).toBe(403);
  for (const decision of ['hide', 'suspend', 'dismiss']) expect(await tryTo(mo, receipt, decision)).toBe(403);
  expect((await mo.call('POST', `/moderation/ads/${own.id}/hide`, { reason: 'Mine' })).status).toBe(409);

  expect([await reportsIn(max, receipt), await summary(max)]).toMatchObject([[{}], { openReports: 1 }]);
  await decide(max, receipt, 'dismiss', 'Ben is mistaken');
  expect([await queueOf(mo, 'dismissed'), await log(mo), await log(max)]).toMatchObject([[], [], [{}]]);
  await max.ok('POST', `/moderation/ads/${own.id}/hide`, { reason: 'After all' });
  expect((await mo.call('POST', `/moderation/ads/${own.id}/restore`)).status).toBe(409);
});

test('the summary counts members, active ads, completed deals, open cases and mail that fails', async () => {
  await completeDeal(ana, ben);
  await agreeDeal(ana, ben);
  await ana.ok('POST', `/ads/${(await ana.publish()).id}/pause`);
  await (await signUp(market, 'Cleo')).ok('DELETE', '/me');
  // Far enough apart to be counted in slices of their own.
  for (const id of [10_000, 10_001, 35_000])
    await market.context.db
      .insertInto('users')
      .values({ id, email: `${id}@example.com`, isSample: 0, createdAt: 0 })
      .execute();
  await market.takeMail();
  await report(ben, { adId: ad.id });
  await report(mo, { adId: ad.id });
  expect(await summary()).toEqual({
    members: 6,
    activeAds: 2,
    deals: 1,
    openReports: 1,
    failingMail: 0,
    missing: ['mail', 'operator', 'catalogue'],
  });

  const { sendMail } = market.context;
  market.context.sendMail = () => Promise.reject(new Error('down'));
  for (const failingMail of [0, 2]) {
    await market.runJobs('mail');
    expect(await summary()).toMatchObject({ failingMail });
    market.wait(MINUTE);
  }
  market.context.sendMail = sendMail;
  await market.runJobs('mail');
  expect((await summary()).failingMail).toBe(0);
});
