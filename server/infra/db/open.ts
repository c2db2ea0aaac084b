import SQLite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { LOCK_WAIT_MS } from './lockWait';
import { migrate } from './migrate';
import type { Db, Tables } from './schema';
import { BackgroundDisk } from './sqlite/BackgroundDisk';
import { dialectFor } from './sqlite/dialect';
export const DATABASE_FILE = 'marketplace.sqlite';

/** Opens a database file, or takes over a connection, and brings it to the newest schema. */
export async function openDatabase(
  source: string | SQLite.Database,
  { flushesInBackground = false } = {},
): Promise<Db> {
  const sqlite = typeof source === 'string' ? new SQLite(source, { timeout: LOCK_WAIT_MS }) : source;
  sqlite.pragma('journal_mode = WAL');
  // Set on every connection: a reopened WAL file falls back to NORMAL, which can lose the last commits.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted rows are overwritten, not just unlinked.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma(`mmap_size = ${2 ** 30}`);
  // Reads go through that mapping, so the cache only has to hold a transaction's pages. This is in kilobytes.
  sqlite.pragma('cache_size = -4000');
  sqlite.pragma(`journal_size_limit = ${2 ** 24}`);
  // From here on the driver does the waiting.
  sqlite.pragma('busy_timeout = 0');

  return migrate(
    new Kysely<Tables>({ dialect: dialectFor(sqlite, flushesInBackground ? new BackgroundDisk(sqlite) : undefined) }),
  );
}
