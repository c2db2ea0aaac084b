import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { UserError } from '../errors';
import { DATABASE_FILE, type Db } from './open';

/** Photos and queued mail are in the database, so one snapshot of it is the whole marketplace. */
export async function backUp(db: Db, folder: string): Promise<void> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await fs.readdir(folder)).length > 0)
    throw new UserError(`${folder} is not empty. Give a new folder, so that nothing is overwritten`);

  const partial = path.join(folder, `${DATABASE_FILE}.partial`);
  await fs.writeFile(partial, '', { mode: 0o600 });
  try {
    await sql`vacuum into ${partial}`.execute(db);
    await fs.appendFile(partial, '', { flush: true });
    await fs.rename(partial, path.join(folder, DATABASE_FILE));
  } finally {
    await fs.rm(partial, { force: true });
  }
}
