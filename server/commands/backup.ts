import fs from 'node:fs/promises';
import path from 'node:path';
import { makeFolder, photosFolder, POSTGRES_NOTE, UNFINISHED_BACKUP } from '#server/dataFolder';
import { PhotoCopier } from '#server/features/photos/PhotoCopier';
import { forgetFacts } from '#server/infra/db/facts';
import { DATABASE_FILE, openDatabase } from '#server/infra/db/open';
import type { Db } from '#server/infra/db/schema';
import { type Snapshot, withSnapshot } from '#server/infra/db/sqlite/snapshot';
import { UserError } from '#server/infra/errors';
import { diskStore, syncFolder } from '#server/infra/storage/diskStore';
import { count, printError, progressPrinter } from '#server/infra/text/terminal';
import { photoStoreName } from '#server/photoStore';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

const USE_PG_DUMP = 'The database is in PostgreSQL: back it up with pg_dump, or with its host’s own backups.';
const USE_BUCKET_TOOLS = 'The photos are in S3: use the bucket’s own replication, or a tool such as rclone.';
/** Not zero, so that a nightly job from before the move does not go on passing. */
const EXIT_PARTIAL = 2;

export async function backup(settings: Settings, target: string): Promise<void> {
  const { databaseUrl, s3, dataDir } = settings;
  if (databaseUrl && s3) throw new UserError(['Nothing was backed up.', USE_PG_DUMP, USE_BUCKET_TOOLS].join('\n'));
  const folder = path.resolve(target);
  // A backup has no use for the search engine, and must not depend on it.
  await withMarketplace({ ...settings, bonsaiUrl: null }, true, async ({ db, photoStore }) => {
    const unfinished = await beginBackup(folder);
    const photos = new PhotoCopier(photoStore, diskStore(photosFolder(folder)), progressPrinter('photos'));
    await (databaseUrl ? copyPhotosOnly(db, photos, unfinished) : copyWhole(db, photos, unfinished, dataDir));
    await fs.rename(unfinished, path.join(folder, databaseUrl ? POSTGRES_NOTE.name : DATABASE_FILE));
    await syncFolder(folder);

    if (photos.lost > 0)
      printError(`Photos whose files are missing from ${photoStoreName(settings)}: ${count(photos.lost)}`);
    if (databaseUrl) {
      process.exitCode = EXIT_PARTIAL;
      return `This is not a whole backup: only the photos were copied to ${folder}.\n${USE_PG_DUMP}`;
    }
    const restore = `Copied to ${folder}. To restore, use that folder as DATA_DIR`;
    return s3 ? `${restore}. It has the photos from S3 too: “import photos” puts them back in a bucket` : restore;
  });
}

async function copyPhotosOnly(db: Db, photos: PhotoCopier, note: string): Promise<void> {
  while (!(await photos.match(db)));
  await fs.writeFile(note, POSTGRES_NOTE.text, { flush: true });
}

async function copyWhole(db: Db, photos: PhotoCopier, file: string, dataDir: string): Promise<void> {
  // Nearly all photos are copied ahead, so the snapshot is rarely taken twice: only when one of the last few
  // is deleted between the snapshot and its copying.
  await photos.match(db);
  const finish = async (snapshot: Snapshot): Promise<boolean> => {
    if (!(await photos.match(snapshot.db))) return false;
    await snapshot.copyTo(file);
    return true;
  };
  while (!(await withSnapshot(path.join(dataDir, DATABASE_FILE), finish)));
  // The copy's photos lie beside it, and the bucket and the search index will move on without it.
  const copy = await openDatabase(file);
  await forgetFacts(copy, 'photoPlace', 'photosCopied', 'searchIndexId').finally(() => copy.destroy());
}

/** Marks the folder as unfinished and clears what an interrupted backup left there. Returns the marking file. */
async function beginBackup(folder: string): Promise<string> {
  await makeFolder(folder);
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
