import { once } from 'node:events';
import { Worker as Thread } from 'node:worker_threads';
import { sql } from 'kysely';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';
import type { Db } from '#server/infra/db/schema';

// Given as text, so that it runs the same from the build and from the source.
const REBUILD = `
  const { library, file, timeout } = require('node:worker_threads').workerData;
  const sqlite = new (require(library))(file, { timeout });
  sqlite.exec('pragma synchronous = full; pragma wal_autocheckpoint = 0; vacuum; pragma wal_checkpoint(truncate)').close();`;

/**
 * Writes a database file afresh. Overwriting deleted rows misses the copies that SQLite leaves behind when it moves
 * rows between pages; only this removes them. It runs on another thread: reads go on, and writes wait for it.
 */
export async function rebuildFile(file: string): Promise<void> {
  const workerData = { library: require.resolve('better-sqlite3'), file, timeout: LOCK_WAIT_MS };
  await once(new Thread(REBUILD, { eval: true, workerData }), 'exit');
}

export async function rebuildDatabase(db: Db): Promise<void> {
  const { rows } = await sql<{ file: string }>`pragma database_list`.execute(db);
  await rebuildFile(rows[0].file);
}
