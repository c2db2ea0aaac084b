import path from 'node:path';
import { backUp } from '../infra/db/backup';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function backup(settings: Settings, folder: string): Promise<void> {
  return withMarketplace(settings, true, async ({ db }) => {
    await backUp(db, path.resolve(folder));
    return `Copied to ${path.resolve(folder)}. To restore, use that folder as DATA_DIR`;
  });
}
