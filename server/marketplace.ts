import { translatorFor } from '#src/utils/text/translator';
import type { Context } from './context';
import { databaseFor } from './database';
import { mergeBatch } from './features/catalogue/merge';
import { CATALOGUE_EDITION, starterGames } from './features/catalogue/starter/starterGames';
import { insertTowns } from './features/places/towns';
import { doOnce, readFact, writeFact } from './infra/db/facts';
import { isBusy } from './infra/errors';
import { localTransport } from './infra/mail/localMail';
import { savedMailFolder } from './infra/mail/savedMail';
import type { Transport } from './infra/mail/transport';
import { emptyTally } from './infra/text/tally';
import { print, printError } from './infra/text/terminal';
import { ownTurn } from './infra/turns';
import { checkPhotoStore, photoStoreFor } from './photoStore';
import { senderOf, type Settings } from './settings';

const TRIES_WHILE_BUSY = 30;

export interface Opening {
  mustExist?: boolean;
  /** False for the commands that bring the photos. */
  checksPhotos?: boolean;
  /** For the server, whose one thread must never wait for the disk. */
  isServer?: boolean;
  /** Gets the mail that has no service to go to. */
  show?: (text: string) => void;
}

export function addressOf({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

/** Opens the data folder, and sets up a new one with towns and the starter catalogue unless it must exist. */
export async function openMarketplace(
  settings: Settings,
  { mustExist = false, checksPhotos = true, isServer = false, show = print }: Opening = {},
): Promise<Context> {
  const [photoStore, sendMail] = [
    await photoStoreFor(settings, { isBulk: !checksPhotos }),
    await transportFor(settings, show),
  ];
  const context: Context = {
    db: await whenFree(() => databaseFor(settings, { mustExist, isServer })),
    settings,
    now: Date.now,
    t: translatorFor(settings.defaultLanguage),
    log: printError,
    publicUrl: () => settings.publicUrl ?? addressOf(settings),
    photoStore,
    sendMail,
    jobsQueued: () => {},
    pause: ownTurn,
  };
  try {
    await whenFree(() => setUp(context));
    if (checksPhotos) await checkPhotoStore(context);
    return context;
  } catch (error) {
    await context.db.destroy();
    throw error;
  }
}

/** Another process that starts at the same moment can hold the write lock for longer than a request would wait. */
async function whenFree<Result>(step: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await step();
    } catch (error) {
      if (!isBusy(error) || tries === TRIES_WHILE_BUSY) throw error;
      printError('Waiting for another process that is writing to the database');
    }
  }
}

async function setUp(context: Context): Promise<void> {
  const { db, settings } = context;
  if (!(await readFact(db, 'filesUpgraded')))
    await (await import('#server/upgrade/upgradeFiles')).upgradeFiles(context);
  await doOnce(db, 'starterData', async transaction => {
    printError(`Setting up ${settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir}`);
    await insertTowns(transaction);
    await mergeBatch(transaction, starterGames(), emptyTally());
    await writeFact(transaction, 'catalogueUpgraded', true);
    await writeFact(transaction, 'catalogueEdition', CATALOGUE_EDITION);
  });
  if (((await readFact<number>(db, 'catalogueEdition')) ?? 0) < CATALOGUE_EDITION)
    await (await import('#server/upgrade/upgradeCatalogue')).upgradeCatalogue(context);
  if (!(await readFact(db, 'placesRanked')))
    await (await import('#server/upgrade/upgradePlaces')).upgradePlaces(context);
}

async function transportFor(
  { mailgun, smtp, dataDir, siteName }: Settings,
  show: (text: string) => void,
): Promise<Transport> {
  if (mailgun) return (await import('#server/infra/mail/mailgun')).mailgunTransport(mailgun);
  if (smtp) return (await import('#server/infra/mail/smtp')).smtpTransport(smtp);
  return localTransport(savedMailFolder(dataDir), senderOf(siteName, 'no-reply@localhost'), show);
}
