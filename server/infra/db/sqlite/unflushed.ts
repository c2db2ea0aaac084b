import type SQLite from 'better-sqlite3';
import { sql, type SqliteStatement } from 'kysely';

const MARK = '/* unflushed */';

/** Ends a write, outside any transaction, that a power cut may undo. On PostgreSQL its table must be unlogged. */
export const UNFLUSHED = sql.raw(MARK);

/** Lets a marked statement commit without waiting for the disk. No other can run while the setting is changed. */
export function honourUnflushed(sqlite: SQLite.Database, text: string, statement: SqliteStatement): SqliteStatement {
  if (!text.endsWith(MARK)) return statement;
  function unflushed<Result>(run: () => Result): Result {
    sqlite.exec('pragma synchronous = normal');
    try {
      return run();
    } finally {
      sqlite.exec('pragma synchronous = full');
    }
  }
  return {
    reader: statement.reader,
    all: parameters => unflushed(() => statement.all(parameters)),
    run: parameters => unflushed(() => statement.run(parameters)),
    iterate: parameters => statement.iterate(parameters),
  };
}
