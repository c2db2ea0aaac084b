import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { photosFolder } from '#server/dataFolder';
import { column, filesOfPhoto, jobsDone, photoMismatches } from '#server/testing/dataFolder';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { launch, mustRun, runCli } from '#server/testing/process';
import { filesIn } from '#server/testing/stored';
import { expectWhole, openShop, publishWithPhotos, replacePhotos } from '#server/testing/trading';

const { empty, prepared, serve } = foldersForEachTest({ embedded: true });
let folder, copy, seller, backup;
beforeEach(async () => {
  [folder, copy] = [prepared(), empty()];
  ({ seller } = await openShop(await serve(folder)));
});
afterEach(() => backup?.child.kill('SIGKILL'));

/** Puts a pipe in the place of a photo's file, so that its next reader waits there until it is let go. */
function gateAt(photoId) {
  const [file] = filesOfPhoto(folder, photoId);
  const bytes = fs.readFileSync(file);
  fs.rmSync(file);
  execFileSync('mkfifo', [file]);
  let pipe;
  return {
    async reached() {
      const { O_WRONLY, O_NONBLOCK } = fs.constants;
      pipe = await eventually(() => fs.promises.open(file, O_WRONLY | O_NONBLOCK).catch(() => null));
      fs.rmSync(file);
      fs.writeFileSync(file, bytes);
    },
    letGo: () => pipe.writeFile(bytes).finally(() => pipe.close()),
    close: () => pipe.close(),
  };
}

async function expectRestores(ads, deletedPhotos) {
  expect(await photoMismatches(copy)).toEqual({ stray: [], missing: [] });
  const photos = ads.flatMap(ad => ad.gallery);
  await expectWhole(copy, await serve(copy), seller, { ads, photos, deletedPhotos, offers: [] });
}

test('a killed backup is refused as unfinished, and the same command completes it', async () => {
  const [kept, deleted] = [await publishWithPhotos(seller, 2), await publishWithPhotos(seller, 2)];
  const gate = gateAt(kept.gallery[0].id);
  backup = launch(folder, ['backup', copy]);
  await gate.reached();
  await eventually(() => filesIn(photosFolder(copy)).length === 6);
  backup.child.kill('SIGKILL');
  await backup.exited;
  await gate.close();
  await expect(serve(copy)).rejects.toThrow(/stopped.*unfinished backup/);

  await seller.ok('DELETE', `/ads/${deleted.id}`);
  await mustRun(folder, 'backup', copy);
  await expectRestores([kept], deleted.gallery);
});

test('photos replaced and deleted during a backup leave a copy whose files are exactly its rows', async () => {
  const [kept, edited, deleted] = await Promise.all([1, 4, 4].map(count => publishWithPhotos(seller, count)));
  const beforeSnapshot = gateAt(kept.gallery[0].id);
  backup = launch(folder, ['backup', copy]);
  await beforeSnapshot.reached();
  const replaced = await replacePhotos(seller, edited);
  await seller.ok('DELETE', `/ads/${deleted.id}`);
  await jobsDone(folder);

  // These are in the snapshot, and most are gone before their turn to be copied.
  const late = await publishWithPhotos(seller, 8);
  const inSnapshot = gateAt(
    column(folder, 'select id from photos').find(id => late.gallery.some(photo => photo.id === id)),
  );
  await beforeSnapshot.letGo();
  await inSnapshot.reached();
  await seller.ok('DELETE', `/ads/${late.id}`);
  await jobsDone(folder);
  await inSnapshot.letGo();

  expect(await backup.exited).toBe(0);
  expect(backup.output()).not.toContain('missing');
  await expectRestores([kept, replaced], [...edited.gallery, ...deleted.gallery, ...late.gallery]);
});

test('a photo whose file is lost is reported, and the rest is copied', async () => {
  const [lost] = (await publishWithPhotos(seller, 3)).gallery;
  fs.rmSync(filesOfPhoto(folder, lost.id)[0]);
  expect(await runCli(folder, ['backup', copy])).toEqual({
    code: 0,
    output: expect.stringMatching(/missing from .*: 1\n/),
  });
  expect(await photoMismatches(copy)).toEqual({ stray: [], missing: filesOfPhoto(copy, lost.id) });
});
