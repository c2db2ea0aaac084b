import { Caller } from '#server/testing/client';
import { column, execute, jobsDone, makeJobsDue } from '#server/testing/dataFolder';
import { mailgunForEachTest } from '#server/testing/fakeMailgun';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { restoreRelease } from '#server/testing/releases/folder';
import { DAY } from '#src/utils/rules/core/time';

const { empty, serve } = foldersForEachTest();
const mailgun = mailgunForEachTest();

test('ads of 0.1.0 get their 60 days, or two weeks’ grace, and expire though the server is off that day', async () => {
  const folder = empty();
  const [token] = restoreRelease(folder).members.ana.tokens;
  // Ana has the active ads 1 and 2, and paused 3.
  execute(folder, `update ads set createdAt = createdAt - ${200 * DAY} where id in (1, 3)`);
  const listed = column(folder, `select cast(id as text) from ads where status = 'active' order by id`);
  const search = async market => (await market.visitor.search()).map(ad => ad.id).sort();

  const before = Date.now();
  let market = await serve(folder, { env: mailgun.env });
  const after = Date.now();
  await eventually(
    () => column(folder, `select id from jobs where name = 'expire ads' and runAt > createdAt + 59000`)[0],
  );
  expect(await search(market)).toEqual(listed);
  let ana = new Caller(market.url, token);
  const [old, recent, paused] = await Promise.all([1, 2, 3].map(id => ana.get(`/ads/${id}`)));
  expect(Date.parse(old.own.expiresAt) - 14 * DAY).toBeGreaterThanOrEqual(before);
  expect(Date.parse(old.own.expiresAt) - 14 * DAY).toBeLessThanOrEqual(after);
  expect(Date.parse(recent.own.expiresAt)).toBe(Date.parse(recent.createdAt) + 60 * DAY);
  expect(paused.own).toMatchObject({ expiresAt: null, expiredAt: null });
  await market.stop();

  execute(folder, `update ads set expiresAt = expiresAt - ${20 * DAY}`);
  await makeJobsDue(folder);
  market = await serve(folder, { env: mailgun.env });
  const expiryMail = () => mailgun.taken.filter(mail => mail.subject.endsWith('expired'));
  await eventually(() => expiryMail().length);
  await jobsDone(folder);
  expect(expiryMail()).toMatchObject([{ to: 'ana@example.com', subject: `Your ad for ${old.title} has expired` }]);
  expect(await search(market)).toEqual(listed.filter(id => id !== '1'));

  ana = new Caller(market.url, token);
  await ana.ok('POST', '/me/ads/renew');
  expect(await search(market)).toEqual(listed);
});
