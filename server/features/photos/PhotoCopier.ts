import type { Db } from '#server/infra/db/schema';
import type { FileStore } from '#server/infra/storage/fileStore';
import type { Progress } from '#server/infra/text/terminal';
import { putPhotoFiles, readPhotoFiles, removePhotoFiles } from './files';
import { listedPhotos } from './listed';

const AT_ONCE = 4;

/** Keeps a second store in line with the photos that a database lists, while the first store is in use. */
export class PhotoCopier {
  private readonly copied = new Set<string>();
  private missing = new Set<string>();

  constructor(
    private readonly from: FileStore,
    private readonly to: FileStore,
    private readonly progress: Progress,
  ) {}

  /** How many listed photos had no files. */
  get lost(): number {
    return this.missing.size;
  }

  /**
   * Copies what is new and removes what is no longer listed. Returns false if a photo's files were newly missing:
   * it may have been deleted just now, which only a newer list can tell.
   */
  async match(db: Db): Promise<boolean> {
    const listed = new Set((await listedPhotos(db).select('id').execute()).map(row => row.id));
    const missedBefore = this.missing;
    this.missing = new Set();
    const wanted = [...listed].filter(id => !this.copied.has(id));
    for (let start = 0; start < wanted.length; start += AT_ONCE) {
      const batch = wanted.slice(start, start + AT_ONCE);
      await Promise.all(batch.map(id => this.copy(id)));
      this.progress(start + batch.length, wanted.length);
    }
    for (const id of this.copied) {
      if (listed.has(id)) continue;
      await removePhotoFiles(this.to, id);
      this.copied.delete(id);
    }
    return [...this.missing].every(id => missedBefore.has(id));
  }

  private async copy(id: string): Promise<void> {
    const files = await readPhotoFiles(this.from, id);
    if (files) await putPhotoFiles(this.to, id, files);
    (files ? this.copied : this.missing).add(id);
  }
}
