// How far a marketplace has come on its way from a folder to PostgreSQL.
import { existsSync } from 'node:fs';
import path from 'node:path';
import SQLite from 'better-sqlite3';
import { readFact } from '#server/infra/db/facts';
import { DATABASE_FILE } from '#server/infra/db/open';
import type { Db } from '#server/infra/db/schema';
import { UserError } from '#server/infra/errors';

/** Tells one state of a folder's trade from another, in any version's schema. Null if it has never had a member. */
export function tradeMark(folder: string): string | null {
  const file = path.join(folder, DATABASE_FILE);
  if (!existsSync(file)) return null;
  const sqlite = new SQLite(file, { readonly: true });
  try {
    const value = (query: string): unknown => sqlite.prepare(query).pluck().get();
    if (!value(`select 1 from sqlite_schema where name = 'users'`) || !value('select 1 from users')) return null;
    const newest = ['select max(id) from users', 'select max(revision) from ads', 'select max(id) from offers'];
    return newest.map(value).join();
  } finally {
    sqlite.close();
  }
}

/** Keeps an operator from finding an empty marketplace. `db` is null for a database without tables. */
export async function refuseUnfinishedMove(db: Db | null, dataDir: string): Promise<void> {
  const source = db && (await readFact<string>(db, 'importingFolder'));
  if (source)
    throw new UserError(
      `The import into DATABASE_URL is not finished. If it is no longer running, run “import folder ${source}” again`,
    );
  const mark = tradeMark(dataDir);
  const imported = db && (await readFact<string>(db, 'importedTrade'));
  if (mark === null || mark === imported) return;
  throw new UserError(
    `${dataDir} holds members or trade that the database at DATABASE_URL lacks. ` +
      `To bring them along, run “import folder ${dataDir}” on an empty database. ` +
      `To go on without them, move ${DATABASE_FILE} out of that folder`,
  );
}
