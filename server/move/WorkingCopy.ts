import { existsSync, realpathSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { makeFolder, refuseUnfinishedBackup } from '#server/dataFolder';
import { DATABASE_FILE } from '#server/infra/db/open';
import { copyDatabaseFiles, isOpenElsewhere, writeStamp } from '#server/infra/db/sqlite/outside';
import { codeOf, UserError } from '#server/infra/errors';

const PREFIX = 'game-classifieds-import-';

/** A copy of a folder's database that can be upgraded and edited, so that the folder itself stays as it is. */
export class WorkingCopy {
  private readonly file: string;
  private readonly stamp: string;

  constructor(private readonly source: string) {
    this.file = path.join(source, DATABASE_FILE);
    refuseUnfinishedBackup(source);
    if (!existsSync(this.file)) throw new UserError(`There is no marketplace in ${source}: it has no ${DATABASE_FILE}`);
    if (isOpenElsewhere(this.file))
      throw new UserError(`A server or command is still using ${source}. Stop it, then run this command again`);
    this.stamp = writeStamp(this.file);
  }

  /** Gives the work a data folder that holds the copy, and lasts as long as the work. */
  async use<Result>(dataDir: string, work: (folder: string) => Promise<Result>): Promise<Result> {
    await makeFolder(dataDir);
    // The system's temporary folder may be in memory, so it comes second.
    const parent = realpathSync(dataDir) === realpathSync(this.source) ? os.tmpdir() : dataDir;
    await clearAbandoned(parent);
    const folder = await fs.mkdtemp(path.join(parent, `${PREFIX}${process.pid}-`));
    try {
      await copyDatabaseFiles(this.file, path.join(folder, DATABASE_FILE));
      this.refuseIfOutdated();
      return await work(folder);
    } finally {
      await fs.rm(folder, { recursive: true });
    }
  }

  refuseIfOutdated(): void {
    if (writeStamp(this.file) !== this.stamp)
      throw new UserError(`${this.source} changed during the import. Stop its server, then run this command again`);
  }
}

/** An import that was killed leaves its copy behind. */
async function clearAbandoned(parent: string): Promise<void> {
  for (const name of await fs.readdir(parent))
    if (name.startsWith(PREFIX) && hasEnded(parseInt(name.slice(PREFIX.length))))
      await fs.rm(path.join(parent, name), { recursive: true, force: true });
}

function hasEnded(pid: number): boolean {
  try {
    // In a container, each run has the same number.
    return pid === process.pid || !process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) === 'ESRCH';
  }
}
