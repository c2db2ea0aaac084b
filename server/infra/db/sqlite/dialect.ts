import type SQLite from 'better-sqlite3';
import { type Dialect, type Driver, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { BackgroundDisk } from './BackgroundDisk';
import { PatientDriver } from './PatientDriver';

/** Kysely would migrate SQLite outside a transaction, and a kill halfway would leave half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Builds rows in JavaScript from arrays, which takes half as long as better-sqlite3's own objects. */
function withQuickRows(statement: SQLite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  const blank = Object.fromEntries(names.map(name => [name, null]));
  const toRow = (values: unknown): object => {
    const row: Record<string, unknown> = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]] = (values as unknown[])[column];
    return row;
  };
  return {
    reader: true,
    all: parameters => statement.all(parameters).map(toRow),
    run: parameters => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** Kysely's SQLite dialect, with prepared statements kept and transactions that are safe beside other processes. */
export function dialectFor(sqlite: SQLite.Database, disk?: BackgroundDisk): Dialect {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 200,
    memoMethod: text => withQuickRows(sqlite.prepare(text)),
  });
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
      // The adapter is the one part of a dialect that Kysely gives back.
      return Object.assign(new TransactionalAdapter(), { disk });
    }
    override createDriver(): Driver {
      return new PatientDriver(database, disk);
    }
  })({ database });
}
