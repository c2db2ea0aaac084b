import SQLite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  Migrator,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { UserError } from '../errors';
import * as initial from './migrations/001-initial';
import type { Tables } from './schema';

export type Db = Kysely<Tables>;
export const DATABASE_FILE = 'marketplace.sqlite';

const MIGRATIONS = { '001-initial': initial };

/** Takes the write lock up front. A transaction that reads first fails if another process writes in between. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely would migrate SQLite outside a transaction, and a kill halfway would leave half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function dialectFor(sqlite: SQLite.Database): SqliteDialect {
  const statements = new LRUCache<string, SQLite.Statement>({ max: 200, memoMethod: text => sqlite.prepare(text) });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => sqlite.close(),
    // Tells Kysely when SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return new (class extends SqliteDialect {
    override createAdapter(): SqliteAdapter {
      return new TransactionalAdapter();
    }
    override createDriver(): Driver {
      return new ImmediateDriver({ database });
    }
  })({ database });
}

/** Opens a database file, or `:memory:`, at the newest schema. */
export async function openDatabase(file: string): Promise<Db> {
  const sqlite = new SQLite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // Set on every connection: a reopened WAL file falls back to NORMAL, which can lose the last commits.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted addresses, codes and photos are overwritten, not just unlinked.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma(`mmap_size = ${2 ** 30}`);
  sqlite.pragma(`journal_size_limit = ${2 ** 24}`);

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
