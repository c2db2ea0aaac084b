import { SAMPLE_MODERATOR } from '#server/demo/sampleModerator';
import { signUp } from '#server/testing/client';
import { column, values } from '#server/testing/dataFolder';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest, testOfEmbedded } from '#server/testing/folders';
import { mustRun, runCli } from '#server/testing/process';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, prepared, serve } = foldersForEachTest();

test('the commands give and take the role and hide an ad, and are logged', async () => {
  const folder = prepared();
  await mustRun(folder, 'moderator', 'add', 'Mo <MO@Example.com>');
  expect(await mustRun(folder, 'moderator', 'add', ' mo@example.com')).toMatch(/already/);
  const market = await serve(folder);
  const mo = await signUp(market, 'Mo');
  expect(mo.user.role).toBe('moderator');

  await mustRun(folder, 'hide', (await mo.publish()).id, '--reason', 'A sample reason');
  await eventually(() => market.output().includes('Reason: A sample reason'));
  await mustRun(folder, 'moderator', 'remove', 'MO@example.com');
  expect((await mo.get('/me')).role).toBe('member');
  expect((await runCli(folder, ['moderator', 'remove', 'mo@example.com'])).output).toMatch(/is not a moderator/);
  expect((await runCli(folder, ['moderator', 'add', 'mo'])).output).toMatch(/Enter an e-mail address/);
  expect(await values(folder, db => db.selectFrom('moderationLog').select('action').orderBy('id'))).toEqual([
    'addModerator',
    'hide',
    'removeModerator',
  ]);
});

testOfEmbedded('an ad that 0.1.0 hid can be restored', async () => {
  const folder = empty();
  restoreRelease(folder);
  const market = await serve(folder);
  await mustRun(folder, 'moderator', 'add', 'mo@example.com');
  const [id] = column(folder, `select id from ads where status = 'hidden'`);
  await (await signUp(market, 'Mo', null)).ok('POST', `/moderation/ads/${id}/restore`);
  expect(await market.visitor.get(`/ads/${id}`)).toMatchObject({ status: 'active', photos: [] });
});

test.each([
  [true, 'moderator'],
  [false, 'member'],
])('with demo %s, the sample address signs in as a %s', async (demo, role) => {
  const market = await serve(prepared(), { demo });
  const email = SAMPLE_MODERATOR;
  expect(market.output().includes(email)).toBe(demo);
  await market.visitor.ok('POST', '/auth/code', { email });
  const { user } = await market.visitor.ok('POST', '/auth/verify', { email, code: await market.codeFor(email) });
  expect(user.role).toBe(role);
});
