// The part of the upgrade from 0.1.0 that is outside the database. It can be interrupted anywhere, and goes on next time.
import type { Context } from '#server/context';
import { photosFolder } from '#server/dataFolder';
import { type PhotoFiles, putPhotoFiles } from '#server/features/photos/files';
import { readFact, writeFact } from '#server/infra/db/facts';
import type { Db } from '#server/infra/db/schema';
import { upkeepOf } from '#server/infra/db/upkeepOf';
import { diskStore } from '#server/infra/storage/diskStore';
import { progressPrinter } from '#server/infra/text/terminal';
import { tagSavedMail } from './tagSavedMail';

const PHOTOS_PER_BATCH = 32;

export async function upgradeFiles(context: Context): Promise<void> {
  await movePhotos(context);
  await upkeepOf(context.db).dropAndShrink('unmovedPhotos');
  await tagSavedMail(context);
  await writeFact(context.db, 'filesUpgraded', true);
}

async function movePhotos({ db, settings }: Context): Promise<void> {
  // Never S3, which the write lock would have to wait for. “import photos” takes them there.
  const photoStore = diskStore(photosFolder(settings.dataDir));
  const progress = progressPrinter('photos moved out of the database');
  // The write lock is held over each batch's files, so two processes that start together share the work.
  const moveBatch = async (transaction: Db): Promise<number> => {
    const upTo = (await readFact<string | true>(transaction, 'photosMovedUpTo')) ?? '';
    if (upTo === true) return 0;
    const photos = await transaction
      .withTables<{ unmovedPhotos: PhotoFiles & { id: string } }>()
      .selectFrom('unmovedPhotos')
      .select(['id', 'image', 'thumbnail'])
      .where('id', '>', upTo)
      .orderBy('id')
      .limit(PHOTOS_PER_BATCH)
      .execute();
    await Promise.all(photos.map(photo => putPhotoFiles(photoStore, photo.id, photo)));
    await writeFact(transaction, 'photosMovedUpTo', photos.at(-1)?.id ?? true);
    return photos.length;
  };
  for (let total = 0, moved; (moved = await db.transaction().execute(moveBatch));) progress((total += moved));
}
