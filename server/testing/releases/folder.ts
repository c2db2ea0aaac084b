// A used data folder of the released 0.1.0, with what that version answered about it.
//
// It was made by running 0.1.0 itself, over HTTP and through its commands. The first run had its clock ten days back,
// so that an offer has expired; the last had a stand-in for Mailgun that answered 503, so that mail is still queued.
// marketplace.sql is sqlite3's `.dump`, less the built-in towns, to which nothing referred. mail/ holds some of the
// saved messages. Do not bring these files up to date: they stand for what operators have on their disks.
//
// | Member | What is special                                                                         |
// | ana    | Two sessions, a contact address, the photo in no ad and the ad with an idempotency key  |
// | ben    | A game request, a sold and a hidden ad, and two queued mails: accepted, then declined   |
// | cleo   | An expired offer and an accepted exchange                                               |
// | zofia  | A name that is not ASCII, and so is MIME-encoded in the saved mail to ana and cleo      |
// | dan    | Deleted his account                                                                     |
// | eve    | No profile                                                                              |
//
// finn@example.com is no member yet: his sign-in code is still queued.
import fs from 'node:fs';
import path from 'node:path';
import SQLite from 'better-sqlite3';

/** By the path of a GET. Of a refusal only the status is kept, since its wording is free to change. */
export type Answers = Record<string, { status: number; body?: unknown }>;

export interface Release {
  recordedAt: string;
  lastIds: Record<'users' | 'ads' | 'offers', number>;
  unattachedPhotoId: string;
  /** A `POST /ads` that was sent with an idempotency key. */
  repeatable: { key: string; adId: string; body: object };
  /** SHA-256 by path, for photos and thumbnails. */
  photoHashes: Record<string, string>;
  visitor: Answers;
  members: Record<'ana' | 'ben' | 'cleo' | 'zofia' | 'dan' | 'eve', { tokens: string[]; answers: Answers }>;
}

const RELEASE = path.join(__dirname, '0.1.0');
const ISO_TIME = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g;
const TIME_COLUMNS = `
  select tables.name as "table", columns.name as "column"
  from sqlite_schema as tables, pragma_table_info(tables.name) as columns
  where tables.type = 'table' and (columns.name glob '*At' or columns.name = 'at')`;

const read = (...names: string[]): string => fs.readFileSync(path.join(RELEASE, ...names), 'utf8');

/** Fills an empty folder. Every time is moved, so that the data is as old now as it was when it was recorded. */
export function restoreRelease(folder: string): Release {
  const answers = read('answers.json');
  const shift = Date.now() - Date.parse((JSON.parse(answers) as Release).recordedAt);
  restoreDatabase(path.join(folder, 'marketplace.sqlite'), shift);
  restoreMail(path.join(folder, 'mail'), shift);
  return JSON.parse(shiftIsoTimes(answers, shift)) as Release;
}

function shiftIsoTimes(text: string, shift: number): string {
  return text.replace(ISO_TIME, time => new Date(Date.parse(time) + shift).toISOString());
}

function restoreDatabase(file: string, shift: number): void {
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  // The migration's own time moves too, since Kysely orders past migrations by it.
  database.exec(shiftIsoTimes(read('marketplace.sql'), shift));
  for (const { table, column } of database.prepare<[], { table: string; column: string }>(TIME_COLUMNS).all())
    database.prepare(`update "${table}" set "${column}" = "${column}" + ?`).run(shift);
  database.close();
}

function restoreMail(folder: string, shift: number): void {
  fs.mkdirSync(folder);
  for (const name of fs.readdirSync(path.join(RELEASE, 'mail'))) {
    const [createdAt, rest] = name.split('-');
    const time = new Date(Number(createdAt) + shift);
    const message = read('mail', name).replace(/^Date: .*/m, `Date: ${time.toUTCString().replace('GMT', '+0000')}`);
    fs.writeFileSync(path.join(folder, `${time.getTime()}-${rest}`), message);
  }
}
