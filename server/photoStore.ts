import { photosFolder } from './dataFolder';
import { diskStore } from './infra/storage/diskStore';
import type { FileStore } from './infra/storage/fileStore';
import type { Settings } from './settings';

/** Opens the store that the settings name. */
export async function photoStoreFor({ s3, dataDir }: Settings): Promise<FileStore> {
  return s3 ? (await import('./infra/storage/openS3.js')).openS3(s3) : diskStore(photosFolder(dataDir));
}
