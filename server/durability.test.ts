import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import SQLite from 'better-sqlite3';
import sharp from 'sharp';
import { DATABASE_FILE } from './infra/db/open';
import { Member, photoForm, signUp } from './testing/client';
import { eventually, jpeg, writeInto } from './testing/fixtures';
import { foldersForEachTest } from './testing/folders';
import { mustRun, runCli } from './testing/process';

const { empty, prepared, serve } = foldersForEachTest();
const on = (market, member) => new Member(market.url, member.token, member.user);

/** Uploads, publishes and offers until told to stop or a call fails, noting what the server acknowledged. */
async function trade(seller, buyer, acknowledged, goesOn = () => true) {
  const bytes = await jpeg(320, 240);
  while (goesOn()) {
    const photo = await seller.upload(bytes);
    acknowledged.photos.push(photo);
    const ad = await seller.publish({ photos: [photo.id] });
    acknowledged.ads.push(ad);
    acknowledged.offers.push(await buyer.offer(ad));
    await sleep(10);
  }
}

async function expectWhole(folder, market, buyer, { photos, ads, offers }) {
  for (const photo of photos) expect((await sharp(await market.visitor.get(photo.url)).metadata()).width).toBe(320);
  for (const ad of ads) expect((await market.visitor.get(`/ads/${ad.id}`)).photos).toEqual(ad.photos);
  for (const offer of offers) expect((await on(market, buyer).get(`/ads/${offer.adId}`)).myOfferStatus).toBe('pending');
  const database = new SQLite(path.join(folder, DATABASE_FILE), { readonly: true });
  expect([database.pragma('integrity_check', { simple: true }), database.pragma('foreign_key_check')]).toEqual([
    'ok',
    [],
  ]);
  database.close();
}

async function openShop(folder) {
  const market = await serve(folder);
  return {
    market,
    seller: await signUp(market, 'Ana'),
    buyer: await signUp(market, 'Ben'),
    acknowledged: { photos: [], ads: [], offers: [] },
  };
}

test('30 kills during writes lose no acknowledged ad, offer, photo or mail', async () => {
  const folder = prepared();
  const { market: first, seller, buyer, acknowledged } = await openShop(folder);
  let market = first;
  for (let kill = 0; kill < 30; kill++) {
    const before = acknowledged.offers.length;
    const traders = Promise.allSettled([1, 2, 3].map(() => trade(on(market, seller), on(market, buyer), acknowledged)));
    await eventually(() => acknowledged.offers.length > before);
    await sleep((kill * 7) % 60);
    await market.stop('SIGKILL');
    await traders;
    market = await serve(folder);
  }
  await expectWhole(folder, market, buyer, acknowledged);

  // An offer can be stored just before its answer is lost, so the count to match is the server's.
  const { pending } = await on(market, seller).get('/me/inbox');
  const mailFolder = path.join(folder, 'mail');
  const offerMails = () =>
    fs
      .readdirSync(mailFolder)
      .filter(
        name => name.endsWith('.eml') && fs.readFileSync(path.join(mailFolder, name), 'utf8').includes('made an offer'),
      );
  await eventually(() => offerMails().length >= pending);
  expect(offerMails()).toHaveLength(pending);
}, 400_000);

test('a disk that takes no more gives a clear error, keeps serving and is whole afterwards', async () => {
  const folder = prepared();
  const { market: roomy, seller, buyer, acknowledged } = await openShop(folder);
  await roomy.stop();
  // A limit on file size fails writes as a full disk does, and needs no privileges.
  const full = await serve(folder, { prelude: 'ulimit -f 1000' });
  await expect(trade(on(full, seller), on(full, buyer), acknowledged)).rejects.toThrow(/507.*disk.*not saved/);
  expect((await on(full, seller).call('POST', '/photos', photoForm(await jpeg(1600, 1600)))).status).toBe(507);
  expect(acknowledged.ads.length).toBeGreaterThan(0);
  expect(await full.visitor.search()).toHaveLength(acknowledged.ads.length);
  await full.stop();

  const market = await serve(folder);
  await expectWhole(folder, market, buyer, acknowledged);
  expect((await on(market, seller).publish()).status).toBe('active');
});

test('an import and a backup run beside a busy server, and the backup restores whole', async () => {
  const [folder, copy] = [prepared(), empty()];
  const { market, seller, buyer, acknowledged } = await openShop(folder);
  let isBusy = true;
  const trading = trade(seller, buyer, acknowledged, () => isBusy && acknowledged.offers.length < 280);
  const rows = Array.from({ length: 20_000 }, (_, index) => `Imported ${index},ps4`);
  expect(
    await mustRun(folder, 'import', 'games', writeInto(folder, 'games.csv', ['title,platform', ...rows].join('\n'))),
  ).toContain('20,000 added');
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

test('SIGTERM lets an open request finish', async () => {
  const { market, seller } = await openShop(prepared());
  const body = JSON.stringify(await seller.adBody());
  const request = http.request(`${market.url}/ads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${seller.token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');
  const exited = market.stop('SIGTERM');
  await eventually(() =>
    market.visitor.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(request.end(body), 'response');
  expect([response.resume().statusCode, await exited]).toEqual([201, 0]);
});
