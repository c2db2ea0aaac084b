import { sql } from 'kysely';

const MARK = '/* unflushed */';

/** Ends a write, outside any transaction, that a power cut may undo. On PostgreSQL its table must be unlogged. */
export const UNFLUSHED = sql.raw(MARK);

export function isUnflushed(statement: string): boolean {
  return statement.endsWith(MARK);
}
