import type { Job } from '#server/infra/jobs/job';
import type { FileStore } from '#server/infra/storage/fileStore';

export const PHOTO_SIZES = ['image', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

/** Spread over folders by the id's first character. */
export function photoKey(id: string, size: PhotoSize): string {
  return `${Buffer.from(id[0]).toString('hex')}/${id}.${size}.jpg`;
}

export async function putPhotoFiles(store: FileStore, id: string, files: PhotoFiles): Promise<void> {
  for (const size of PHOTO_SIZES) await store.put(photoKey(id, size), files[size]);
}

export async function readPhotoFiles(store: Pick<FileStore, 'get'>, id: string): Promise<PhotoFiles | null> {
  const [image, thumbnail] = await Promise.all(PHOTO_SIZES.map(size => store.get(photoKey(id, size))));
  return image && thumbnail && { image, thumbnail };
}

export async function removePhotoFiles(store: FileStore, id: string): Promise<void> {
  for (const size of PHOTO_SIZES) await store.remove(photoKey(id, size));
}

export const erasePhotoFiles: Job<string[]> = {
  name: 'erase photo files',
  lane: 'chores',
  async run({ db, photoStore }, ids) {
    // Only a photo that has a row can come to be held, so no hold arrives after this look.
    const held = await db.selectFrom('heldPhotos').select('photoId').distinct().where('photoId', 'in', ids).execute();
    for (const id of ids) if (!held.some(({ photoId }) => photoId === id)) await removePhotoFiles(photoStore, id);
  },
};
