import { existsSync } from 'node:fs';
import type { Context } from './context';
import { photosFolder } from './dataFolder';
import { photoKey } from './features/photos/files';
import { readFact, writeFact } from './infra/db/facts';
import type { Db } from './infra/db/schema';
import { UserError } from './infra/errors';
import { diskStore } from './infra/storage/diskStore';
import type { FileStore } from './infra/storage/fileStore';
import type { S3Options } from './infra/storage/s3Store';
import type { Settings } from './settings';

/** No path, since a data folder can be moved. */
export const ON_DISK = 'disk';
const PHOTOS_LOOKED_FOR = 8;

/** Every photo from before `at` is in that place, or was reported as lost. */
interface Copy {
  place: string;
  at: number;
}

/** Opens the store that the settings name. */
export async function photoStoreFor({ s3, dataDir }: Settings, options?: S3Options): Promise<FileStore> {
  return s3 ? (await import('#server/infra/storage/openS3')).openS3(s3, options) : diskStore(photosFolder(dataDir));
}

export function photoPlace({ s3 }: Settings): string {
  return s3?.url ?? ON_DISK;
}

export function photoStoreName({ s3, dataDir }: Settings): string {
  return s3 ? 'the bucket at S3_URL' : photosFolder(dataDir);
}

export async function lastPhotoPlace(db: Db): Promise<string> {
  return (await readFact<string>(db, 'photoPlace')) ?? ON_DISK;
}

export function notePhotosCopied(db: Db, settings: Settings, at: number): Promise<void> {
  return writeFact(db, 'photosCopied', { place: photoPlace(settings), at } satisfies Copy);
}

/** Stops where the settings lead to a store that lacks the marketplace's photos. */
export async function checkPhotoStore(context: Context): Promise<void> {
  const { db, settings, log } = context;
  const [before, now] = [await lastPhotoPlace(db), photoPlace(settings)];
  const mayBeAnotherMachine = settings.databaseUrl !== null && now === ON_DISK;
  if (before === now && !mayBeAnotherMachine) return;

  const found = await findNewestPhotos(context);
  if (found.includes(false)) {
    const problem = `Photos that the database lists are missing from ${photoStoreName(settings)}. ${remedy(before, now)}`;
    // One lost file is no reason to keep a working marketplace shut.
    if (before !== now || !found.includes(true)) throw new UserError(problem);
    log(problem);
  }
  if (before !== now) await writeFact(db, 'photoPlace', now);
}

/** The newest are the ones that an earlier or unfinished copy lacks. So are the last in a copy's order. */
async function findNewestPhotos({ db, settings, photoStore }: Context): Promise<boolean[]> {
  const copy = await readFact<Copy>(db, 'photosCopied');
  // A copy onto another machine’s disk says nothing about this one.
  const isHere = settings.s3 !== null || existsSync(photosFolder(settings.dataDir));
  const since = isHere && copy?.place === photoPlace(settings) ? copy.at : 0;
  const photos = db.selectFrom('photos').select('id').where('createdAt', '>=', since).limit(PHOTOS_LOOKED_FOR);
  const rows = await Promise.all((['createdAt', 'id'] as const).map(by => photos.orderBy(by, 'desc').execute()));
  return Promise.all(rows.flat().map(async ({ id }) => (await photoStore.get(photoKey(id, 'thumbnail'))) !== null));
}

function remedy(before: string, now: string): string {
  const copy = 'run “import photos DIR”, where DIR/photos has them';
  if (before !== ON_DISK) return `They were last kept at ${before}. Set S3_URL to that, or ${copy}`;
  if (now !== ON_DISK) return `They were last kept in a data folder. To copy them, ${copy}`;
  return `Without S3_URL, every process on this database needs the same DATA_DIR. Set one of the two, or ${copy}`;
}
