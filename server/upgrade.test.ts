import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { asOfToday } from '#server/testing/releases/answers';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import SQLite from 'better-sqlite3';
import PostalMime from 'postal-mime';
import { Caller, Member, signUp } from './testing/client';
import { jobsDone } from './testing/dataFolder';
import { eventually, jpeg } from './testing/fixtures';
import { foldersForEachTest } from './testing/folders';
import { launch, mustRun } from './testing/process';
import { RELEASES, restoreRelease } from './testing/releases/folder';

const { empty, serve } = foldersForEachTest();
const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const on = (market, { tokens, answers }) => new Member(market.url, tokens[0], answers['/me'].body);

function usedFolder(version?) {
  const folder = empty();
  return { folder, release: restoreRelease(folder, version) };
}

/** A running server may remove a file between the listing and the reading. */
function unlessGone(read, fallback) {
  try {
    return read();
  } catch (error) {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  }
}

const bytesOf = file => unlessGone(() => fs.readFileSync(file), Buffer.alloc(0));

function filesBelow(folder) {
  return unlessGone(() => fs.readdirSync(folder, { withFileTypes: true }), []).flatMap(entry =>
    entry.isDirectory() ? filesBelow(path.join(folder, entry.name)) : [path.join(folder, entry.name)],
  );
}

async function expectAnswers(caller, answers) {
  const present = {};
  for (const route of Object.keys(answers)) {
    const { status, body } = await caller.call('GET', route);
    present[route] = { status, body };
  }
  expect(present).toMatchObject(asOfToday(answers));
}

async function expectPhotos(market, hashes) {
  const present = {};
  for (const url of Object.keys(hashes)) present[url] = sha256(await market.visitor.get(url));
  expect(present).toEqual(hashes);
}

async function expectWhole(market, release) {
  await expectAnswers(market.visitor, release.visitor);
  for (const { tokens, answers } of Object.values(release.members))
    for (const token of tokens) await expectAnswers(new Caller(market.url, token), answers);
  await expectPhotos(market, release.photoHashes);
}

test.each(RELEASES)('a used %s folder answers as it did, and trade goes on from there', async version => {
  const { folder, release } = usedFolder(version);
  const market = await serve(folder);
  await jobsDone(folder);
  await expectWhole(market, release);
  expect(await mustRun(folder, 'requests')).toContain('Sample Quest');

  const ana = on(market, release.members.ana);
  const { key, adId, body } = release.repeatable;
  const repeated = await ana.call('POST', '/ads', body, { 'idempotency-key': key });
  expect([repeated.status, repeated.body.id]).toEqual([200, adId]);

  const ad = await ana.publish({ photos: [release.unattachedPhotoId] });
  expect(ad.photos).toEqual([release.unattachedPhotoId]);
  await expectPhotos(market, release.photoHashes);

  const newcomer = await signUp(market, 'Newcomer');
  const offer = await newcomer.offer(ad);
  expect(Number(ad.id)).toBeGreaterThan(release.lastIds.ads);
  expect(Number(newcomer.user.id)).toBeGreaterThan(release.lastIds.users);
  expect(Number(offer.id)).toBeGreaterThan(release.lastIds.offers);
});

test('offer mail that 0.1.0 left queued is sent in order, and its queued sign-in code is not sent', async () => {
  const market = await serve(usedFolder().folder);
  const subjectsTo = address =>
    [...market.output().matchAll(/Mail to (\S+): (.*)\n/g)].filter(line => line[1] === address).map(line => line[2]);

  await eventually(() => subjectsTo('ben@example.com').length >= 2);
  // The old code is overdue, so it would have gone out before a new one.
  await signUp(market, 'Gus');
  await market.stop();

  // The acceptance has failed more often, so its next try was booked for later than the refusal's.
  expect(subjectsTo('ben@example.com')).toEqual([
    'Your offer for Moon Farmer was accepted',
    'Your offer for Moon Farmer was declined',
  ]);
  expect(subjectsTo('finn@example.com')).toEqual([]);
});

test('the jobs that 0.2.0 left queued send the mail that it would have sent', async () => {
  const { folder, release } = usedFolder('0.2.0');
  const market = await serve(folder);
  await jobsDone(folder);
  await market.stop();
  const sent = [...market.output().matchAll(/Mail to (\S+): (.*)\n/g)].map(([, ...mail]) => mail);
  expect(sent.sort()).toEqual(release.queuedMail.sort());
});

test('0.2.0’s suspensions still meet their addresses, its suspended raters stop counting, and its log has titles', async () => {
  const { folder, release } = usedFolder('0.2.0');
  new SQLite(path.join(folder, 'marketplace.sqlite'))
    .exec(
      `update ratings set raterId = 7 where id = 3;
      insert into moderationLog (moderatorId, action, reason, at) values (1, 'rejectGame', '“A toaster” No game', 1)`,
    )
    .close();
  const market = await serve(folder);
  for (const name of ['Ida', 'Finn+new']) expect((await signUp(market, name, null)).user.suspension).not.toBeNull();
  expect((await market.visitor.get('/members/3')).ratings).toEqual({ positive: 0, negative: 0 });
  expect((await market.visitor.get('/members/2/ratings')).items).toHaveLength(1);
  const { items } = await on(market, release.members.mo).get('/moderation/log');
  expect(items[0]).toMatchObject({ title: 'A toaster', reason: 'No game' });
});

/** Adds 100 kB photos as 0.1.0 stored them, and returns their hashes by path. */
async function addPhotos(folder, ownerId, count) {
  const picture = await jpeg(64, 48);
  // Decoders ignore what follows a JPEG's end, so these are valid and all different.
  const padded = size => Buffer.concat([picture, randomBytes(size - picture.length)]);
  const hashes = {};
  const database = new SQLite(path.join(folder, 'marketplace.sqlite'));
  const insert = database.prepare(
    'insert into photos (id, ownerId, createdAt, thumbnail, image) values (?, ?, ?, ?, ?)',
  );
  database.transaction(() => {
    for (let added = 0; added < count; added++) {
      const [id, thumbnail, image] = [randomBytes(16).toString('base64url'), padded(5_000), padded(100_000)];
      insert.run(id, Number(ownerId), Date.now(), thumbnail, image);
      hashes[`/photos/${id}`] = sha256(image);
      hashes[`/photos/${id}/thumbnail`] = sha256(thumbnail);
    }
  })();
  database.close();
  return hashes;
}

/** Starts the server, kills it once there are this many photo files, and returns what it had printed. */
async function killAt(folder, fileCount) {
  const { child, output, exited } = launch(folder, ['serve']);
  try {
    // It runs in short turns and stands still for each count, so that a fast disk cannot carry it far past the mark.
    for (const deadline = Date.now() + 90_000; ; await sleep(2)) {
      child.kill('SIGSTOP');
      const found = filesBelow(path.join(folder, 'photos')).length;
      if (found >= fileCount) break;
      if (child.exitCode !== null || output().includes('running at') || Date.now() > deadline)
        throw new Error(`Only ${found} of ${fileCount} photo files appeared: ${output()}`);
      child.kill('SIGCONT');
    }
  } finally {
    child.kill('SIGKILL');
    await exited;
  }
  return output();
}

test('kills while photos move out of the database lose none, and the database shrinks', async () => {
  const { folder, release } = usedFolder();
  const added = await addPhotos(folder, release.members.ben.answers['/me'].body.id, 400);
  const fileCount = Object.keys({ ...release.photoHashes, ...added }).length;
  const databaseSize = () =>
    ['marketplace.sqlite', 'marketplace.sqlite-wal']
      .map(name => fs.statSync(path.join(folder, name), { throwIfNoEntry: false })?.size ?? 0)
      .reduce((sum, size) => sum + size);
  const formerSize = databaseSize();

  expect(await killAt(folder, 1)).not.toContain('running at');
  expect(await killAt(folder, fileCount / 2)).not.toContain('running at');
  // Little is left to do after the last file, so this kill may come just after the upgrade.
  await killAt(folder, fileCount);

  const market = await serve(folder);
  await expectWhole(market, release);
  await expectPhotos(market, added);
  expect(databaseSize()).toBeLessThan(formerSize / 10);
}, 400_000);

/** A file's name and content, and for a message also what a mail program would show. */
async function readable(file) {
  const bytes = bytesOf(file);
  const decoded = /\.(eml|partial)$/.test(file) ? JSON.stringify(await PostalMime.parse(bytes)) : '';
  return [path.basename(file), bytes.toString(), decoded].join('\n');
}

test('a member of 0.1.0 who deletes their account is in no file, and other people’s mail stays', async () => {
  const { folder, release } = usedFolder();
  const { email, displayName } = release.members.zofia.answers['/me'].body;
  const traces = [email, ...displayName.split(' ')].map(trace => trace.toLowerCase());
  async function filesWithTraces() {
    const found = [];
    for (const file of filesBelow(folder)) {
      const text = (await readable(file)).toLowerCase();
      if (traces.some(trace => text.includes(trace))) found.push(file);
    }
    return found;
  }

  const savedMail = () => filesBelow(path.join(folder, 'mail'));
  const before = await filesWithTraces();
  const othersMail = savedMail()
    .filter(file => !before.includes(file))
    .map(file => bytesOf(file).toString());
  // The hard case is among them: mail to someone else, with the name only in encoded form.
  const encodedOnly = before.filter(file => !traces.some(trace => `${bytesOf(file)}`.toLowerCase().includes(trace)));
  expect(encodedOnly.length).toBeGreaterThan(0);
  expect(othersMail.length).toBeGreaterThan(0);

  const market = await serve(folder);
  await on(market, release.members.zofia).ok('DELETE', '/me');
  // A wait that runs out is reported by the next line, which names the files.
  await eventually(async () => (await filesWithTraces()).length === 0).catch(() => {});
  expect(await filesWithTraces()).toEqual([]);

  // Mail about her closed offer may have been on its way.
  await market.stop();
  expect(await filesWithTraces()).toEqual([]);
  expect(savedMail().map(file => bytesOf(file).toString())).toEqual(expect.arrayContaining(othersMail));
});
