import fs from 'node:fs/promises';
import path from 'node:path';
import { photosFolder, UNFINISHED_BACKUP } from '../dataFolder';
import { PhotoCopier } from '../features/photos/PhotoCopier';
import { DATABASE_FILE } from '../infra/db/open';
import { type Snapshot, withSnapshot } from '../infra/db/sqlite/snapshot';
import { UserError } from '../infra/errors';
import { diskStore, syncFolder } from '../infra/storage/diskStore';
import { count, printError, progressPrinter } from '../infra/text/terminal';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function backup(settings: Settings, target: string): Promise<void> {
  const folder = path.resolve(target);
  return withMarketplace(settings, true, async ({ db, photoStore }) => {
    const unfinished = await beginBackup(folder);
    const photos = new PhotoCopier(photoStore, diskStore(photosFolder(folder)), progressPrinter('photos'));
    // Nearly all photos are copied ahead, so the snapshot is rarely taken twice: only when one of the last few
    // is deleted between the snapshot and its copying.
    await photos.match(db);
    const finish = async (snapshot: Snapshot): Promise<boolean> => {
      if (!(await photos.match(snapshot.db))) return false;
      await snapshot.copyTo(unfinished);
      return true;
    };
    while (!(await withSnapshot(path.join(settings.dataDir, DATABASE_FILE), finish)));
    await fs.rename(unfinished, path.join(folder, DATABASE_FILE));
    await syncFolder(folder);

    if (photos.lost > 0)
      printError(`Photos whose files are missing from ${photosFolder(settings.dataDir)}: ${count(photos.lost)}`);
    return `Copied to ${folder}. To restore, use that folder as DATA_DIR`;
  });
}

/** Marks the folder as unfinished and clears what an interrupted backup left there. Returns the marking file. */
async function beginBackup(folder: string): Promise<string> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await fs.readdir(folder);
  const isOurs = (name: string): boolean =>
    name.startsWith(UNFINISHED_BACKUP) ||
    (names.includes(UNFINISHED_BACKUP) && path.join(folder, name) === photosFolder(folder));
  if (!names.every(isOurs))
    throw new UserError(`${folder} is not empty. Give a new folder, so that nothing is overwritten`);

  const unfinished = path.join(folder, UNFINISHED_BACKUP);
  await fs.writeFile(unfinished, '', { mode: 0o600 });
  await syncFolder(folder);
  for (const name of names) if (name !== UNFINISHED_BACKUP) await fs.rm(path.join(folder, name), { recursive: true });
  return unfinished;
}
