import { existsSync } from 'node:fs';
import path from 'node:path';
import { photosFolder } from '#server/dataFolder';
import { UserError } from '#server/infra/errors';
import { diskStore } from '#server/infra/storage/diskStore';
import { copyPhotos, describePhotos } from '#server/move/copyPhotos';
import { notePhotosCopied, photoStoreName } from '#server/photoStore';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

/** Copies a data folder's photos into the store that the settings name. The database stays where it is. */
export function importPhotos(settings: Settings, folder: string): Promise<void> {
  const source = photosFolder(path.resolve(folder));
  return withMarketplace(
    settings,
    true,
    async ({ db, photoStore, now }) => {
      // Only now, since the upgrade of a folder from 0.1.0 makes it.
      if (!existsSync(source))
        throw new UserError(`${source} does not exist. Give the data folder that has the photos`);
      const startedAt = now();
      const copied = await copyPhotos(db, diskStore(source), photoStore);
      await notePhotosCopied(db, settings, startedAt);
      const result = describePhotos(copied, photoStoreName(settings));
      return settings.s3
        ? `${result}\nOnce the server runs with S3_URL, delete ${source}: nothing erases members’ photos there any more`
        : result;
    },
    { checksPhotos: false },
  );
}
