// Looks into a marketplace from outside its server. `connectTo`, `column` and `execute` are for the embedded file only.
import fs from 'node:fs';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import SQLite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { photosFolder } from '#server/dataFolder';
import { PHOTO_SIZES, photoKey } from '#server/features/photos/files';
import { eraseFragments } from '#server/features/privacy/traces';
import { DATABASE_FILE } from '#server/infra/db/open';
import { postgresDialect } from '#server/infra/db/postgres/dialect';
import type { Db } from '#server/infra/db/schema';
import { dialectFor } from '#server/infra/db/sqlite/dialect';
import { savedMailFolder } from '#server/infra/mail/savedMail';
import { readSettings, type Settings } from '#server/settings';
import { eventually } from './fixtures';
import { settingsFor } from './rooms';
import { untilIndexed } from './searchIndexes';
import { filesIn } from './stored';

export function connectTo(folder: string, options?: SQLite.Options): SQLite.Database {
  return new SQLite(path.join(folder, DATABASE_FILE), { fileMustExist: true, ...options });
}

/** The first column of a query's rows. */
export function column<Value = string>(folder: string, query: string): Value[] {
  const database = connectTo(folder, { readonly: true });
  try {
    return database.prepare(query).pluck().all() as Value[];
  } finally {
    database.close();
  }
}

export function execute(folder: string, statements: string): void {
  connectTo(folder).exec(statements).close();
}

/** Lends a connection to the folder's database, whichever kind it has. */
export async function inDatabase<Result>(folder: string, use: (db: Db) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = await settingsFor(folder);
  const db: Db = new Kysely({ dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : dialectFor(connectTo(folder)) });
  return use(db).finally(() => db.destroy());
}

/** The first column of a query's rows, on either kind of database. */
export async function values(folder: string, query: (db: Db) => { execute: () => Promise<object[]> }) {
  return (await inDatabase(folder, db => query(db).execute())).map(row => Object.values(row)[0]);
}

/** Ends every lease and delay, so no server may be running. */
export async function makeJobsDue(folder: string): Promise<void> {
  await inDatabase(folder, db => db.updateTable('jobs').set({ runAt: 0 }).where('runAt', 'is not', null).execute());
}

/** Waits until only periodic and nightly jobs are left. */
export function jobsDone(folder: string): Promise<boolean> {
  return inDatabase(folder, db => {
    const waiting = db
      .selectFrom('jobs')
      .select('id')
      .whereRef('sequence', 'is distinct from', 'name')
      .where('name', '!=', eraseFragments.name);
    return eventually(async () => !(await waiting.executeTakeFirst()));
  });
}

/** Waits until a running server's search knows of every write. Only OpenSearch is ever behind. */
export async function indexed(folder: string): Promise<void> {
  const { BONSAI_URL } = await settingsFor(folder);
  if (BONSAI_URL) await inDatabase(folder, db => untilIndexed(db, BONSAI_URL));
}

export function filesOfPhoto(folder: string, id: string): string[] {
  return PHOTO_SIZES.map(size => path.join(photosFolder(folder), photoKey(id, size)));
}

/** Objects in S3 are given the paths that they would have in the folder. */
export async function photoFiles(folder: string): Promise<string[]> {
  return photoFilesOf(readSettings({ ...(await settingsFor(folder)), DATA_DIR: folder }));
}

export async function photoFilesOf({ s3, dataDir: folder }: Settings): Promise<string[]> {
  if (!s3) return filesIn(photosFolder(folder));
  const client = new AwsClient({ ...s3, service: 's3' });
  const [bucket, room] = [path.posix.dirname(s3.url), path.posix.basename(s3.url)];
  const keys: string[] = [];
  for (let hasMore = true; hasMore;) {
    const query = new URLSearchParams({ prefix: `${room}/`, marker: keys.at(-1) ?? '' });
    const answer = await client.fetch(`${bucket}?${query}`);
    const listing = await answer.text();
    if (!answer.ok) throw new Error(`S3 gave no listing: ${listing}`);
    keys.push(...(listing.match(/(?<=<Key>)[^<]+/g) ?? []));
    hasMore = listing.includes('<IsTruncated>true');
  }
  return keys.map(key => path.join(photosFolder(folder), key.slice(room.length)));
}

/** The photo files that belong to no row, and those that a row lacks. */
export async function photoMismatches(folder: string): Promise<{ stray: string[]; missing: string[] }> {
  const ids = await values(folder, db => db.selectFrom('photos').select('id'));
  const listed = ids.flatMap(id => filesOfPhoto(folder, id));
  const found = await photoFiles(folder);
  return { stray: found.filter(file => !listed.includes(file)), missing: listed.filter(file => !found.includes(file)) };
}

/** Without the soft line breaks, which can split any word. */
export function savedMails(folder: string): string[] {
  return filesIn(savedMailFolder(folder)).map(file => fs.readFileSync(file, 'utf8').replaceAll('=\r\n', ''));
}
