import SQLite from 'better-sqlite3';
import { Kysely, Migrator } from 'kysely';
import { UserError } from '../errors';
import { dialectFor } from './dialect';
import * as initial from './migrations/001-initial';
import * as jobsAndFiles from './migrations/002-jobs-and-files';
import * as acceptedAt from './migrations/003-accepted-at';
import * as gameNames from './migrations/004-game-names';
import * as provisionalGames from './migrations/005-provisional-games';
import * as placeRanks from './migrations/006-place-ranks';
import * as wishlists from './migrations/007-wishlists';
import * as adExpiry from './migrations/008-ad-expiry';
import * as countersAndRatings from './migrations/009-counters-and-ratings';
import * as conversations from './migrations/010-conversations';
import * as moderation from './migrations/011-moderation';
import { LOCK_WAIT_MS } from './PatientDriver';
import type { Tables } from './schema';

export type Db = Kysely<Tables>;
export const DATABASE_FILE = 'marketplace.sqlite';

const MIGRATIONS = {
  '001-initial': initial,
  '002-jobs-and-files': jobsAndFiles,
  '003-accepted-at': acceptedAt,
  '004-game-names': gameNames,
  '005-provisional-games': provisionalGames,
  '006-place-ranks': placeRanks,
  '007-wishlists': wishlists,
  '008-ad-expiry': adExpiry,
  '009-counters-and-ratings': countersAndRatings,
  '010-conversations': conversations,
  '011-moderation': moderation,
};

/** Opens a database file, or `:memory:`, at the newest schema. */
export async function openDatabase(file: string): Promise<Db> {
  const sqlite = new SQLite(file, { timeout: LOCK_WAIT_MS });
  sqlite.pragma('journal_mode = WAL');
  // Set on every connection: a reopened WAL file falls back to NORMAL, which can lose the last commits.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted rows are overwritten, not just unlinked.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma(`mmap_size = ${2 ** 30}`);
  sqlite.pragma(`journal_size_limit = ${2 ** 24}`);
  // From here on the driver does the waiting.
  sqlite.pragma('busy_timeout = 0');

  const db = new Kysely<Tables>({ dialect: dialectFor(sqlite) });
  await migrate(db);
  return db;
}

async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (String(error).includes('corrupted migrations'))
    throw new UserError('This data was written by a newer version of game-classifieds');
  if (error) throw error;
}
