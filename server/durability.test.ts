import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { photoForm } from './testing/client';
import { indexed, jobsDone, makeJobsDue, photoMismatches, savedMails } from './testing/dataFolder';
import { eventually, jpeg, writeInto } from './testing/fixtures';
import { foldersForEachTest, testOfEmbedded } from './testing/folders';
import { holdRequest } from './testing/heldRequest';
import { allPages, ask, read } from './testing/messages';
import { mustRun, runCli } from './testing/process';
import { churn, expectOneMailForEachOffer, expectWhole, on, openShop, trade } from './testing/trading';

const { empty, prepared, serve } = foldersForEachTest();

test('30 kills during writes lose nothing acknowledged, repeat no mail and leave no file behind', async () => {
  const folder = prepared();
  const { market: first, seller, buyer, acknowledged } = await openShop(await serve(folder));
  let market = first;
  let hasLeftFiles = false;
  // Goes on until a kill has fallen between a photo's files and its row, and a photo has been deleted.
  for (let kill = 0; kill < 30 || !hasLeftFiles || acknowledged.deletedPhotos.length === 0; kill++) {
    const progress = kill % 3 === 0 ? acknowledged.deletedPhotos : acknowledged.offers;
    const before = progress.length;
    const writers = Promise.allSettled([
      ...[1, 2].map(() => trade(on(market, seller), on(market, buyer), acknowledged)),
      ...[1, 2].map(() => churn(on(market, seller), acknowledged)),
    ]);
    await eventually(() => progress.length > before);
    await sleep((kill * 7) % 60);
    await market.stop('SIGKILL');
    await writers;
    hasLeftFiles ||= (await photoMismatches(folder)).stray.length > 0;
    await makeJobsDue(folder);
    market = await serve(folder);
  }
  await jobsDone(folder);
  await expectWhole(folder, market, buyer, acknowledged);
  expect(await photoMismatches(folder)).toEqual({ stray: [], missing: [] });
  await expectOneMailForEachOffer(folder, buyer, savedMails(folder));
}, 900_000);

testOfEmbedded('a disk that takes no more gives a clear error, keeps serving and is whole afterwards', async () => {
  const folder = prepared();
  const { market: roomy, seller, buyer, acknowledged } = await openShop(await serve(folder));
  const { conversationId } = await ask(seller, await buyer.publish({ title: 'Hades' }), 'Still there?');
  await roomy.stop();
  // A limit on file size fails writes as a full disk does, and needs no privileges.
  const full = await serve(folder, { prelude: 'ulimit -f 1000' });
  await expect(trade(on(full, seller), on(full, buyer), acknowledged)).rejects.toThrow(/507.*disk.*not saved/);
  // A checkpoint can make room in the log again, so from here on nothing fits.
  execFileSync('prlimit', ['--fsize=1', `--pid=${full.child.pid}`]);
  expect((await on(full, seller).call('POST', '/photos', photoForm(await jpeg(1600, 1600)))).status).toBe(507);
  expect(acknowledged.ads.length).toBeGreaterThan(0);
  expect(await allPages(full.visitor, '/ads/search')).toHaveLength(acknowledged.ads.length + 1);
  expect(await read(on(full, buyer), conversationId)).toEqual(['Still there?']);
  expect((await on(full, buyer).get('/me/inbox')).unread).toBe(1);
  await full.stop();

  const market = await serve(folder);
  await expectWhole(folder, market, buyer, acknowledged);
  expect((await on(market, seller).publish()).status).toBe('active');
});

testOfEmbedded('a backup runs beside a busy server, and restores whole', async () => {
  const [folder, copy] = [prepared(), empty()];
  const { market, seller, buyer, acknowledged } = await openShop(await serve(folder));
  let isBusy = true;
  const trading = trade(seller, buyer, acknowledged, () => isBusy && acknowledged.offers.length < 280);
  await mustRun(folder, 'import', 'games', writeInto(folder, 'games.csv', 'title,platform\nImported 19999,ps4'));
  await eventually(() => acknowledged.offers.length > 0);
  const beforeBackup = JSON.parse(JSON.stringify(acknowledged));
  await mustRun(folder, 'backup', copy);
  isBusy = false;
  await trading;
  await expectWhole(folder, market, buyer, acknowledged);

  const restored = await serve(copy);
  expect(beforeBackup.offers.length).toBeGreaterThan(0);
  await expectWhole(copy, restored, buyer, beforeBackup);
  expect((await restored.visitor.game('Imported 19999')).title).toBe('Imported 19999');
  expect(await runCli(folder, ['backup', copy])).toMatchObject({
    code: 1,
    output: expect.stringContaining('not empty'),
  });
});

test('an import runs beside a busy server', async () => {
  const folder = prepared();
  const { market, seller, buyer, acknowledged } = await openShop(await serve(folder));
  let isBusy = true;
  const trading = trade(seller, buyer, acknowledged, () => isBusy && acknowledged.offers.length < 280);
  const rows = Array.from({ length: 20_000 }, (_, index) => `Imported ${index},ps4`);
  expect(
    await mustRun(folder, 'import', 'games', writeInto(folder, 'games.csv', ['title,platform', ...rows].join('\n'))),
  ).toContain('20,000 added');
  isBusy = false;
  await trading;
  await expectWhole(folder, market, buyer, acknowledged);
  await indexed(folder);
  expect((await market.visitor.game('Imported 19999')).title).toBe('Imported 19999');
});

test('SIGTERM lets an open request finish', async () => {
  const { market, seller } = await openShop(await serve(prepared()));
  const publishing = await holdRequest(seller, 'POST', '/ads', await seller.adBody());
  const exited = market.stop('SIGTERM');
  await eventually(() =>
    market.visitor.get('/health').then(
      () => false,
      () => true,
    ),
  );
  await publishing.release();
  expect([(await publishing.answer).status, await exited]).toEqual([201, 0]);
});

test('a log that takes no more, and a closed output, do not stop the server', async () => {
  const folder = prepared();
  const market = await serve(folder, { prelude: 'exec 2>/dev/full', env: { LOG_LEVEL: 'info' } });
  market.child.stdout!.destroy();
  for (let round = 0; round < 3; round++) {
    await market.visitor.ok('POST', '/auth/code', { email: 'ana@example.com' });
    await jobsDone(folder);
    for (let request = 0; request < 100; request++) await market.visitor.get('/health');
  }
  expect([savedMails(folder).length, await market.stop()]).toEqual([3, 0]);
});
