import path from 'node:path';
import { PhotoCopier } from '#server/features/photos/PhotoCopier';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { diskStore } from '#server/infra/storage/diskStore';
import { type Member, signUp } from '#server/testing/client';
import { photoFilesOf } from '#server/testing/dataFolder';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask, write } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { addVisitorReports, decide, queueOf, report, reportsIn } from '#server/testing/reports';
import { everythingStored, filesIn } from '#server/testing/stored';
import { publishWithPhotos, replacePhotos } from '#server/testing/trading';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const market = marketForEachTest();
let ana: Member, ben: Member, mo: Member;

beforeEach(async () => {
  [ana, ben, mo] = [await signUp(market, 'Anabel'), await signUp(market, 'Benedikt'), await signUpModerator(market)];
});

const photoFiles = () => photoFilesOf(market.context.settings);
const evidenceOf = async receipt => (await reportsIn(mo, receipt))[0].evidence;

async function wait(ms: number) {
  market.wait(ms);
  await market.runJobs('chores');
  await market.takeMail();
  mo = await signUpModerator(market);
}

test('evidence outlasts an edit and the account, and is erased when the time to object is over', async () => {
  const ad = await publishWithPhotos(ana, 1);
  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ photos: ad.photos, description: 'Prepay me' }));
  const receipt = await report(ben, { adId: ad.id, note: 'Wants vouchers' });
  await report(market.visitor, { adId: ad.id, email: 'veronika@example.com' });
  await replacePhotos(ana, ad);
  await ana.ok('DELETE', '/me');
  await wait(2 * OBJECTION_DAYS * DAY);
  expect((await decide(mo, receipt, 'hide')).status).toBe('actioned');
  await wait(OBJECTION_DAYS * DAY - HOUR);

  const [{ url }] = ad.gallery;
  expect(await evidenceOf(receipt)).toMatchObject({
    displayName: 'Anabel',
    ad: { description: 'Prepay me', price: 25, gallery: ad.gallery },
  });
  expect([(await mo.call('GET', url)).status, (await market.visitor.call('GET', url)).status]).toEqual([200, 404]);
  // The reported photo and that of the edit, in two sizes.
  expect(await photoFiles()).toHaveLength(4);

  await wait(HOUR);
  expect(await reportsIn(mo, receipt)).toMatchObject(
    ['member', 'visitor', 'edit'].map(source => ({ source, note: '', evidence: null, reporterName: null })),
  );
  expect(await everythingStored(market.context)).not.toMatch(/anabel|prepay|vouchers|veronika/i);
  expect([(await mo.call('GET', url)).status, await photoFiles()]).toEqual([404, []]);
});

test('a release leaves a photo that is still in its ad, or held by another case', async () => {
  const [kept, deleted] = [await publishWithPhotos(ana, 1), await publishWithPhotos(ana, 1)];
  for (const { id } of [kept, deleted]) await decide(mo, await report(ben, { adId: id }), 'dismiss');
  await report(ben, { adId: deleted.id });
  await ana.ok('DELETE', `/ads/${deleted.id}`);
  await wait(OBJECTION_DAYS * DAY);
  expect(await market.context.db.selectFrom('heldPhotos').select('photoId').execute()).toEqual([
    { photoId: deleted.photos[0] },
  ]);
  expect(await photoFiles()).toHaveLength(4);
});

test('a backup takes held photos along', async () => {
  const ad = await publishWithPhotos(ana, 1);
  await report(ben, { adId: ad.id });
  await ana.ok('DELETE', `/ads/${ad.id}`);
  const { db, photoStore, settings } = market.context;
  const copy = path.join(settings.dataDir, 'copy');
  await new PhotoCopier(photoStore, diskStore(copy), () => {}).match(db);
  expect(filesIn(copy)).toHaveLength(2);
});

test('a case of many reports is answered and erased whole', async () => {
  const ad = await ana.publish();
  const count = 2 * ROWS_PER_STEP + 1;
  await addVisitorReports(market.context, ad, count);
  await decide(mo, (await queueOf(mo))[0], 'dismiss');
  const recipients = (await market.takeMail()).map(mail => mail.recipient);
  expect([recipients.length, new Set(recipients).size]).toEqual([count, count]);
  await wait(OBJECTION_DAYS * DAY);
  expect(await everythingStored(market.context)).not.toMatch(/visitor\d/);
});

test('a deleted reporter is unlinked, also from what they sent as a visitor, and their reports stay', async () => {
  const ad = await ana.publish();
  const receipt = await report(ben, { adId: ad.id });
  await report(market.visitor, { adId: ad.id, email: ben.user.email });
  await ben.ok('DELETE', '/me');
  expect(await everythingStored(market.context)).not.toMatch(/benedikt/i);
  expect(await reportsIn(mo, receipt)).toMatchObject([{ reporterName: 'A former member' }, { source: 'visitor' }]);
  await decide(mo, receipt, 'dismiss');
  expect(await market.takeMail()).toEqual([]);
});

describe('a conversation’s copy', () => {
  test('has its offers’ messages, outlasts their writer, and is all that a moderator can read', async () => {
    const ad = await ana.publish();
    const { conversationId } = await ask(ben, ad, 'Still there?');
    market.wait(1);
    await ben.offer(ad, { message: 'Tomorrow?' });
    market.wait(1);
    await write(ana, conversationId, 'Prepay me');
    await ask(await signUp(market, 'Cleo'), ad, 'Not reported');
    const receipt = await report(ben, { conversationId });
    await write(ana, conversationId, 'After the report');
    await ana.ok('DELETE', '/me');

    expect((await evidenceOf(receipt)).messages).toMatchObject([
      { isByReported: false, text: 'Still there?' },
      { isByReported: false, text: 'Tomorrow?' },
      { isByReported: true, text: 'Prepay me' },
    ]);
    for (const part of ['', '/messages'])
      expect((await mo.call('GET', `/conversations/${conversationId}${part}`)).status).toBe(404);
  });

  test('is of the latest messages, and a repeat adds what was written since', async () => {
    const { conversationId } = await ask(ben, await ana.publish(), 'Too early');
    for (let count = 1; count <= LIMITS.reportedMessages; count++) await write(ana, conversationId, `Line ${count}`);
    const receipt = await report(ben, { conversationId });
    const texts = async () => (await evidenceOf(receipt)).messages.map(message => message.text);
    const before = await texts();
    expect([before.length, before[0]]).toEqual([LIMITS.reportedMessages, 'Line 1']);
    market.wait(1);
    await write(ana, conversationId, 'A threat');
    await report(ben, { conversationId });
    expect(await texts()).toEqual([...before, 'A threat']);
  });
});
