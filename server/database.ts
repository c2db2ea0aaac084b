import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { UNFINISHED_BACKUP } from './dataFolder';
import { migrate } from './infra/db/migrate';
import { DATABASE_FILE, type Db, openDatabase } from './infra/db/open';
import { UserError } from './infra/errors';
import type { Settings } from './settings';

/** Opens the database that the settings name, at the newest schema, and makes the data folder. */
export async function databaseFor({ databaseUrl, dataDir }: Settings, mustExist: boolean): Promise<Db> {
  if (!databaseUrl) return openEmbedded(dataDir, mustExist);
  // Uploads and saved mail still lie there.
  await makeFolder(dataDir);
  return openShared(databaseUrl, mustExist);
}

async function makeFolder(dataDir: string): Promise<void> {
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
}

async function openEmbedded(dataDir: string, mustExist: boolean): Promise<Db> {
  const file = path.join(dataDir, DATABASE_FILE);
  if (existsSync(path.join(dataDir, UNFINISHED_BACKUP)))
    throw new UserError(`${dataDir} is an unfinished backup. Run the backup command again to complete it`);
  if (mustExist && !existsSync(file))
    throw new UserError(`There is no marketplace in ${dataDir}. Set DATA_DIR to the folder that the server uses`);
  await makeFolder(dataDir);
  // SQLite would create the file readable by every user of the machine.
  await fs.appendFile(file, '', { mode: 0o600 });
  return openDatabase(file);
}

async function openShared(url: string, mustExist: boolean): Promise<Db> {
  const db = await (await import('./infra/db/postgres/open.js')).connectToPostgres(url);
  if (mustExist && !(await db.introspection.getTables()).some(table => table.name === 'facts')) {
    await db.destroy();
    throw new UserError('There is no marketplace at DATABASE_URL. Set it to the database that the server uses');
  }
  return migrate(db);
}
