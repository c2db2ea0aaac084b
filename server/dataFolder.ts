import path from 'node:path';
import { DATABASE_FILE } from './infra/db/open';

/** A backup makes this file first and renames it last, so a folder that has it is unfinished. */
export const UNFINISHED_BACKUP = `${DATABASE_FILE}.partial`;

export function photosFolder(dataDir: string): string {
  return path.join(dataDir, 'photos');
}
