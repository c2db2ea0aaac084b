import fs from 'node:fs/promises';
import path from 'node:path';
import type { Context } from './context';
import { mergeBatch } from './features/catalogue/merge';
import { STARTER_GAMES } from './features/catalogue/starterGames';
import { insertTowns } from './features/places/towns';
import { doOnce } from './infra/db/facts';
import { DATABASE_FILE, openDatabase } from './infra/db/open';
import { UserError } from './infra/errors';
import { emptyTally } from './infra/text/tally';
import { printError } from './infra/text/terminal';
import type { Settings } from './settings';

export function addressOf({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

/** Opens the data folder, and sets up a new one with towns and the starter catalogue unless it must exist. */
export async function openMarketplace(
  settings: Settings,
  { mustExist = false }: { mustExist?: boolean } = {},
): Promise<Context> {
  const file = path.join(settings.dataDir, DATABASE_FILE);
  if (mustExist) {
    await fs.access(file).catch(() => {
      throw new UserError(
        `There is no marketplace in ${settings.dataDir}. Set DATA_DIR to the folder that the server uses`,
      );
    });
  }
  await fs.mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  // SQLite would create the file readable by every user of the machine.
  await fs.appendFile(file, '', { mode: 0o600 });

  const db = await openDatabase(file);
  await doOnce(db, 'starterData', async transaction => {
    printError(`Setting up ${settings.dataDir}`);
    await insertTowns(transaction);
    await mergeBatch(transaction, STARTER_GAMES, emptyTally());
  });
  return {
    db,
    settings,
    now: Date.now,
    log: printError,
    publicUrl: () => settings.publicUrl ?? addressOf(settings),
    mailQueued: () => {},
  };
}
