import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { makeFolder, POSTGRES_NOTE, refuseUnfinishedBackup } from './dataFolder';
import { DATABASE_FILE, openDatabase } from './infra/db/open';
import type { Db } from './infra/db/schema';
import { UserError } from './infra/errors';
import { refuseUnfinishedMove } from './move/progress';
import type { Settings } from './settings';

interface Use {
  mustExist: boolean;
  isServer: boolean;
}

/** Opens the database that the settings name, at the newest schema, and makes the data folder. */
export async function databaseFor({ databaseUrl, dataDir }: Settings, use: Use): Promise<Db> {
  refuseUnfinishedBackup(dataDir);
  return databaseUrl ? openShared(databaseUrl, dataDir, use) : openEmbedded(dataDir, use);
}

async function openEmbedded(dataDir: string, { mustExist, isServer }: Use): Promise<Db> {
  const [file, note] = [DATABASE_FILE, POSTGRES_NOTE.name].map(name => path.join(dataDir, name));
  if (existsSync(note))
    throw new UserError(
      `The database of ${dataDir} is in PostgreSQL. Set DATABASE_URL. To go on without what is stored there, delete ${note}`,
    );
  if (mustExist && !existsSync(file))
    throw new UserError(`There is no marketplace in ${dataDir}. Set DATA_DIR to the folder that the server uses`);
  await makeFolder(dataDir);
  // SQLite would create the file readable by every user of the machine.
  await fs.appendFile(file, '', { mode: 0o600 });
  return openDatabase(file, { flushesInBackground: isServer });
}

async function openShared(url: string, dataDir: string, { mustExist }: Use): Promise<Db> {
  const { connectToPostgres, openPostgres } = await import('#server/infra/db/postgres/open');
  const db = await connectToPostgres(url);
  try {
    const { hasTable } = await import('#server/infra/db/postgres/catalog');
    const isSetUp = await hasTable(db, 'facts');
    await refuseUnfinishedMove(isSetUp ? db : null, dataDir);
    if (mustExist && !isSetUp)
      throw new UserError('There is no marketplace at DATABASE_URL. Set it to the database that the server uses');
    // Uploads and saved mail still lie there.
    await makeFolder(dataDir);
    const note = path.join(dataDir, POSTGRES_NOTE.name);
    if (!existsSync(note)) await fs.writeFile(note, POSTGRES_NOTE.text);
  } finally {
    await db.destroy();
  }
  return openPostgres(url);
}
