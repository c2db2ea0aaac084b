import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import SQLite from 'better-sqlite3';
import type { RouteOptions } from 'fastify';
import { buildApp } from '#server/app';
import type { Context } from '#server/context';
import { photosFolder } from '#server/dataFolder';
import { mergeGames } from '#server/features/catalogue/merge';
import { BEST_KNOWN, starterGames } from '#server/features/catalogue/starter/starterGames';
import { parsePostcodes } from '#server/features/places/geonames';
import { importPostcodes } from '#server/features/places/merge';
import { DATABASE_FILE, openDatabase } from '#server/infra/db/open';
import { openPostgres } from '#server/infra/db/postgres/open';
import type { Db } from '#server/infra/db/schema';
import { inTransaction } from '#server/infra/db/transaction';
import { attemptJob, jobFor, recordOutcome } from '#server/infra/jobs/attempt';
import type { Lane } from '#server/infra/jobs/job';
import { claimJobs } from '#server/infra/jobs/leases';
import { queuePeriodicJobs } from '#server/infra/jobs/queue';
import type { Mail } from '#server/infra/mail/transport';
import { diskStore } from '#server/infra/storage/diskStore';
import { s3Store } from '#server/infra/storage/s3Store';
import { jobsFor } from '#server/jobs';
import { readSettings, type Settings } from '#server/settings';
import { translatorFor } from '#src/utils/text/translator';
import { Caller, type Marketplace } from './client';
import { POSTCODES, scratchFolder } from './fixtures';
import { engineFedOnDemand } from './searchIndexes';
import { takeRoom, type Room } from './services';

/** A fixed local morning, since caps and digests go by the day and no result may depend on when a test is run. */
const START = new Date(2027, 0, 4, 9).getTime();

export interface InMemoryMarketplace extends Marketplace {
  context: Context;
  routes: RouteOptions[];
  logs: string[];
  /** Moves the server's clock forward. */
  wait: (ms: number) => void;
  /** Tries each due job of a lane, one at a time. Returns how many tries there were. */
  runJobs: (lane: Lane) => Promise<number>;
  /** Sends the mail that is due, by default not the codes, and returns it. */
  takeMail: (lane?: Lane) => Promise<Mail[]>;
  close: () => Promise<void>;
}

/** A folder and settings that several processes open. They are the caller's to clear. */
export interface Home {
  dataDir: string;
  env: Record<string, string>;
}

export function codeIn(mails: Mail[], email: string): string {
  return mails.findLast(mail => mail.recipient === email)?.subject.slice(0, 6) ?? 'no code was sent';
}

async function addStarterData(db: Db): Promise<void> {
  await mergeGames(db, starterGames().slice(0, BEST_KNOWN));
  await importPostcodes(db, parsePostcodes(POSTCODES));
}

/** Copying a PostgreSQL database is much quicker than building it. */
export async function makeTemplate(): Promise<Room> {
  const room = await takeRoom();
  const db = await openPostgres(room.env.DATABASE_URL);
  await addStarterData(db).finally(() => db.destroy());
  return room;
}

let starterImage: Promise<Buffer> | undefined;

/** So is copying an SQLite one. */
async function makeStarterImage(): Promise<Buffer> {
  const sqlite = new SQLite(':memory:');
  const db = await openDatabase(sqlite);
  await addStarterData(db);
  return Promise.resolve(sqlite.serialize()).finally(() => db.destroy());
}

async function openWithStarterData(
  { databaseUrl, dataDir }: Settings,
  isShared: boolean,
  isCopy: boolean,
): Promise<Db> {
  if (!databaseUrl && !isShared) return openDatabase(new SQLite(await (starterImage ??= makeStarterImage())));
  const db = await (databaseUrl ? openPostgres(databaseUrl) : openDatabase(path.join(dataDir, DATABASE_FILE)));
  if (!isCopy) await addStarterData(db);
  return db;
}

/** The real server in this process, on an in-memory database unless services are named, with the best-known starter games and a few postcodes. */
export async function startInMemory({
  demo = false,
  env = {},
  home = undefined as Home | undefined,
  template = undefined as Room | undefined,
  webRoot = undefined as string | undefined,
} = {}): Promise<InMemoryMarketplace> {
  const [dataDir, room] = home
    ? [home.dataDir, { env: home.env, clear: async () => {} }]
    : [scratchFolder(), await takeRoom(template)];
  // Read as for a real marketplace, since the demo itself uses no service.
  const settings = {
    ...readSettings({ DATA_DIR: dataDir, PUBLIC_URL: 'https://games.example', ...room.env, ...env }),
    demo,
  };
  const db = await openWithStarterData(settings, Boolean(home), Boolean(template));

  const sent: Mail[] = [];
  let now = START;
  const logs: string[] = [];
  const routes: RouteOptions[] = [];
  const context: Context = {
    db,
    settings,
    now: () => now,
    log: line => logs.push(line),
    publicUrl: () => 'https://games.example',
    photoStore: settings.s3 ? s3Store(settings.s3) : diskStore(photosFolder(dataDir)),
    sendMail: async mail => void sent.push(mail),
    jobsQueued: () => {},
    pause: nextTurn,
    t: translatorFor(settings.defaultLanguage),
  };
  await queuePeriodicJobs(context, jobsFor(settings));
  const searchEngine = settings.bonsaiUrl ? await engineFedOnDemand(context, settings.bonsaiUrl) : undefined;
  const app = await buildApp(context, { onRoute: route => routes.push(route), searchEngine, webRoot });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function runJobs(lane: Lane): Promise<number> {
    for (let tries = 0; ; tries++) {
      const [row] = await claimJobs(context, lane, 1);
      if (!row) return tries;
      const job = jobFor(jobsFor(settings), row);
      const outcome = await attemptJob(context, job, row);
      await inTransaction(context, transaction => recordOutcome(transaction, job, row, outcome));
    }
  }

  async function takeMail(lane: Lane = 'mail'): Promise<Mail[]> {
    await runJobs(lane);
    return sent.splice(0);
  }

  return {
    url,
    context,
    routes,
    logs,
    visitor: new Caller(url),
    wait: ms => void (now += ms),
    runJobs,
    takeMail,
    codeFor: async email => codeIn(await takeMail('codes'), email),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
      await room.clear();
      if (!home) fs.rmSync(dataDir, { recursive: true });
    },
  };
}
