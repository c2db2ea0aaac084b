import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { DATABASE_FILE } from './infra/db/open';
import { UserError } from './infra/errors';

/** A backup makes this file first and renames it last, so a folder that has it is unfinished. */
export const UNFINISHED_BACKUP = `${DATABASE_FILE}.partial`;

/** Marks a folder whose database is elsewhere, so that no empty or outdated one is opened in its place. */
export const POSTGRES_NOTE = {
  name: 'database-is-in-postgresql.txt',
  text: 'This folder is not a whole marketplace, nor a whole backup. Its database is in PostgreSQL, at DATABASE_URL.\n',
};

export function photosFolder(dataDir: string): string {
  return path.join(dataDir, 'photos');
}

export async function makeFolder(folder: string): Promise<void> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
}

export function refuseUnfinishedBackup(folder: string): void {
  if (existsSync(path.join(folder, UNFINISHED_BACKUP)))
    throw new UserError(`${folder} is an unfinished backup. Run the backup command again to complete it`);
}
