import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '#server/context';
import { photoKey } from '#server/features/photos/files';
import { EXPORT_FILE_STEM } from '#src/utils/rules/member/accountInput';
import { exportMember } from './exportMember';
import { walk } from './walk';

/** The export, with the files of the photos that the member can see. Each is read only when the client has room for it. */
export async function zipMember(context: Context, memberId: number): Promise<Readable> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // Cut off, it cannot pass for the whole.
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  zip.addReadStream((await exportMember(context, memberId)).on('error', fail), `${EXPORT_FILE_STEM}.json`);

  async function* bytesOf(id: string): AsyncIterable<Buffer> {
    await context.pause();
    // A photo that has been deleted meanwhile leaves an empty file.
    yield (await context.photoStore.get(photoKey(id, 'image'))) ?? Buffer.alloc(0);
  }

  const own = context.db.selectFrom('photos').select(['id', 'createdAt']).where('ownerId', '=', memberId);
  for await (const photos of walk(own.where('isHidden', '=', 0), 'photos.createdAt')) {
    for (const { id, createdAt } of photos)
      zip.addReadStreamLazy(`photos/${id}.jpg`, { compress: false, mtime: new Date(createdAt) }, provide =>
        provide(null, Readable.from(bytesOf(id)).on('error', fail)),
      );
    await context.pause();
  }
  zip.end();
  return output;
}
