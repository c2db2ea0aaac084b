import pLimit from 'p-limit';
import { photoKey, putPhotoFiles, readPhotoFiles, removePhotoFiles } from '#server/features/photos/files';
import { listedPhotos, pagesOfListedPhotos } from '#server/features/photos/listed';
import type { Db } from '#server/infra/db/schema';
import type { FileStore } from '#server/infra/storage/fileStore';
import { count, progressPrinter } from '#server/infra/text/terminal';

const PAGE_SIZE = 500;
const AT_ONCE = 16;

export interface CopiedPhotos {
  listed: number;
  /** Those that neither store has. */
  lost: number;
}

type Source = Pick<FileStore, 'get'>;

/** The ids of each page that a copy began, kept until one ends: a photo can be deleted between two runs. */
const journalKey = (page: number): string => `moving/${page}.txt`;

/** Gives a store every photo that the database lists or holds. A second run copies only what the first did not. */
export async function copyPhotos(db: Db, from: Source, to: FileStore): Promise<CopiedPhotos> {
  const progress = progressPrinter('photos');
  const inTurn = pLimit(AT_ONCE);
  const forEach = async <Result>(ids: string[], work: (id: string) => Promise<Result>): Promise<Result[]> =>
    Promise.all(ids.map(id => inTurn(work, id))).finally(() => inTurn.clearQueue());
  const { total } = await listedPhotos(db)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();

  let pages = 0;
  while (await to.get(journalKey(pages))) pages++;
  const copied: CopiedPhotos = { listed: 0, lost: 0 };
  for await (const ids of pagesOfListedPhotos(db, PAGE_SIZE)) {
    const states = await forEach(ids, id => stateOf(id, from, to));
    const wanted = ids.filter((_, index) => states[index] === 'wanted');
    if (wanted.length > 0) await to.put(journalKey(pages++), Buffer.from(wanted.join('\n')));
    copied.lost += states.filter(state => state === 'lost').length;
    let done = copied.listed + ids.length - wanted.length;
    await forEach(wanted, async id => {
      const files = await readPhotoFiles(from, id);
      if (files) await putPhotoFiles(to, id, files);
      else copied.lost++;
      progress(++done, total);
    });
    copied.listed += ids.length;
    if (wanted.length === 0) progress(copied.listed, total);
  }

  while (pages-- > 0) {
    const begun = String(await to.get(journalKey(pages))).split('\n');
    const rows = await listedPhotos(db).select('id').where('id', 'in', begun).execute();
    const listed = new Set(rows.map(row => row.id));
    const deleted = begun.filter(id => id && !listed.has(id));
    await forEach(deleted, id => removePhotoFiles(to, id));
    await to.remove(journalKey(pages));
  }
  return copied;
}

/** The thumbnail is written last, so a whole one stands for both files. */
async function stateOf(id: string, from: Source, to: Source): Promise<'there' | 'wanted' | 'lost'> {
  const [original, copy] = await Promise.all([from, to].map(store => store.get(photoKey(id, 'thumbnail'))));
  if (!original) return copy ? 'there' : 'lost';
  return copy?.equals(original) ? 'there' : 'wanted';
}

export function describePhotos({ listed, lost }: CopiedPhotos, store: string): string {
  const missing = lost > 0 ? `. Photos whose files were not found: ${count(lost)}` : '';
  return `Photos in ${store}: ${count(listed - lost)}${missing}`;
}
