import SQLite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import type { Db, Tables } from '#server/infra/db/schema';
import { dialectFor } from './dialect';
import { rebuildFile } from './rebuild';

export interface Snapshot {
  db: Db;
  /** Writes the database, as this snapshot sees it, into a file. */
  copyTo: (file: string) => Promise<void>;
}

/** Gives the work one unchanging view of a database that others go on writing to. */
export async function withSnapshot<Result>(
  file: string,
  work: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const sqlite = new SQLite(file, { readonly: true, timeout: LOCK_WAIT_MS });
  try {
    // A transaction's view is fixed by its first read.
    sqlite.exec('begin; select 1 from facts');
    return await work({
      db: new Kysely<Tables>({ dialect: dialectFor(sqlite) }),
      async copyTo(target) {
        await sqlite.backup(target);
        await rebuildFile(target);
      },
    });
  } finally {
    sqlite.close();
  }
}
