// Looks into a data folder from outside its server.
import fs from 'node:fs';
import path from 'node:path';
import SQLite from 'better-sqlite3';
import { photosFolder } from '../dataFolder';
import { PHOTO_SIZES, photoKey } from '../features/photos/files';
import { eraseFragments } from '../features/privacy/traces';
import { DATABASE_FILE } from '../infra/db/open';
import { savedMailFolder } from '../infra/mail/savedMail';
import { eventually } from './fixtures';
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

/** Ends every lease and delay, so no server may be running. */
export function makeJobsDue(folder: string): void {
  execute(folder, 'update jobs set runAt = 0 where runAt is not null');
}

/** Waits until only periodic and nightly jobs are left. */
export function jobsDone(folder: string): Promise<boolean> {
  return eventually(
    () =>
      column(folder, `select id from jobs where sequence is not name and name != '${eraseFragments.name}'`).length ===
      0,
  );
}

export function filesOfPhoto(folder: string, id: string): string[] {
  return PHOTO_SIZES.map(size => path.join(photosFolder(folder), photoKey(id, size)));
}

/** The photo files that belong to no row, and those that a row lacks. */
export function photoMismatches(folder: string): { stray: string[]; missing: string[] } {
  const listed = column(folder, 'select id from photos').flatMap(id => filesOfPhoto(folder, id));
  const found = filesIn(photosFolder(folder));
  return { stray: found.filter(file => !listed.includes(file)), missing: listed.filter(file => !found.includes(file)) };
}

/** Without the soft line breaks, which can split any word. */
export function savedMails(folder: string): string[] {
  return filesIn(savedMailFolder(folder)).map(file => fs.readFileSync(file, 'utf8').replaceAll('=\r\n', ''));
}
