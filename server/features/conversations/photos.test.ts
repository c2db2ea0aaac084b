import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { ask } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana, ben, moderator, conversationId, message;

const send = (member, photoId) => member.call('POST', `/conversations/${conversationId}/messages`, { photoId });
const statusesFor = callers =>
  Promise.all(callers.map(async caller => (await caller.call('GET', message.photo.url)).status));

beforeEach(async () => {
  [ana, ben, moderator] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
  ({ conversationId } = await ask(ben, await ana.publish()));
  message = (await send(ben, (await ben.upload(await jpeg())).id)).body;
});

test('a photo is for the two parties, and for a moderator once it is reported', async () => {
  const stranger = await signUp(market, 'Cleo');
  expect(await statusesFor([ana, ben, stranger, market.visitor, moderator])).toEqual([200, 200, 404, 404, 404]);
  expect((await ana.call('GET', message.photo.thumbnailUrl)).headers.get('cache-control')).toContain('no-store');
  const { id } = await ana.ok('POST', '/reports', { conversationId, reason: 'offensive' });
  expect(JSON.stringify(await moderator.get(`/moderation/reports/${id}/reports`))).toContain(message.photo.url);
  expect(await statusesFor([moderator, stranger])).toEqual([200, 404]);
});

test('it cannot be sent again, by the other, or put into an ad', async () => {
  for (const member of [ana, ben]) expect((await send(member, message.photo.id)).status).toBe(422);
  expect((await ben.call('POST', '/ads', await ben.adBody({ photos: [message.photo.id] }))).status).toBe(422);
});

test('it is exported, outlasts the loose photos, and is erased with its sender’s messages', async () => {
  const afterDays = async days => {
    market.wait(days * DAY);
    await market.runJobs('chores');
    return (await statusesFor([ana]))[0];
  };
  expect((await ben.get('/me/export.zip')).includes(`photos/${message.photo.id}.jpg`)).toBe(true);
  expect(await afterDays(31)).toBe(200);
  await ben.ok('DELETE', '/me');
  expect([await afterDays(29), await afterDays(2)]).toEqual([200, 404]);
});
