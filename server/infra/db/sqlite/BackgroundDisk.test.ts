import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { readFact, writeFact } from '#server/infra/db/facts';
import { DATABASE_FILE, openDatabase } from '#server/infra/db/open';
import { upkeepOf } from '#server/infra/db/upkeepOf';
import { eventually, scratchFolder } from '#server/testing/fixtures';

let folder, db;
beforeEach(async () => {
  folder = scratchFolder();
  db = await openDatabase(path.join(folder, DATABASE_FILE), { flushesInBackground: true });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await db.destroy();
  fs.rmSync(folder, { recursive: true });
});

test.each([
  ['a transaction', () => db.transaction().execute(transaction => writeFact(transaction, 'openCases', 7))],
  ['a single statement', () => writeFact(db, 'openCases', 7)],
])('%s returns only once the log is on disk, and reads go on meanwhile', async (_, write) => {
  const handle = await fs.promises.open(folder);
  let finishFlush, isAcknowledged;
  jest
    .spyOn(Object.getPrototypeOf(handle), 'datasync')
    .mockImplementationOnce(() => new Promise(end => (finishFlush = end)));
  const writing = write().then(() => (isAcknowledged = true));
  await eventually(() => finishFlush);
  expect([await readFact(db, 'openCases'), isAcknowledged]).toEqual([7, undefined]);
  finishFlush();
  await Promise.all([writing, handle.close()]);
});

test('the log starts over although writes never stop', async () => {
  // The header counts the restarts.
  const restarts = () => fs.readFileSync(path.join(folder, `${DATABASE_FILE}-wal`)).readUInt32BE(12);
  const before = restarts();
  let isWriting = true;
  const writers = [1, 2, 3].map(async () => {
    while (isWriting) await writeFact(db, 'igdbSync', randomBytes(10_000).toString('hex'));
  });
  await eventually(() => restarts() > before + 1).finally(() => (isWriting = false));
  await Promise.all(writers);
  expect(await upkeepOf(db).emptyLog()).toBe(true);
});
