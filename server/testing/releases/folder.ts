// A used data folder of each release, with what that version answered about it. README.md says how they were made.
import fs from 'node:fs';
import path from 'node:path';
import SQLite from 'better-sqlite3';

export const RELEASES = ['0.1.0', '0.2.0'] as const;
type Version = (typeof RELEASES)[number];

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
  /** What the release itself sent once it could finish the folder's jobs. */
  queuedMail?: [recipient: string, subject: string][];
  visitor: Answers;
  members: Record<string, { tokens: string[]; answers: Answers }>;
}

/** Fields that follow from a rule that has changed since, and not from what was stored. */
const RULES_CHANGED = ['asking', 'canRate', 'pendingOffer'];

const ISO_TIME = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g;
const UNIX_TIME = /\b1[789]\d{11}\b/g;

/** Fills an empty folder. Every time is moved, so that the data is as old now as it was when it was recorded. */
export function restoreRelease(folder: string, version: Version = '0.1.0'): Release {
  const source = path.join(__dirname, version);
  const read = (name: string): string => fs.readFileSync(path.join(source, name), 'utf8');
  const shift = Date.now() - Date.parse((JSON.parse(read('answers.json')) as Release).recordedAt);

  const database = new SQLite(path.join(folder, 'marketplace.sqlite'));
  database.pragma('journal_mode = WAL');
  database.exec(shiftTimes(read('marketplace.sql'), shift)).close();
  if (version === '0.1.0') restoreMail(path.join(source, 'mail'), path.join(folder, 'mail'), shift);
  else fs.cpSync(path.join(source, 'photos'), path.join(folder, 'photos'), { recursive: true });
  return JSON.parse(shiftTimes(read('answers.json'), shift), (name, value) =>
    RULES_CHANGED.includes(name) ? undefined : value,
  ) as Release;
}

function shiftTimes(text: string, shift: number): string {
  return text
    .replace(ISO_TIME, time => new Date(Date.parse(time) + shift).toISOString())
    .replace(UNIX_TIME, time => String(Number(time) + shift));
}

function restoreMail(source: string, folder: string, shift: number): void {
  fs.mkdirSync(folder);
  for (const name of fs.readdirSync(source)) {
    const [createdAt, rest] = name.split('-');
    const time = new Date(Number(createdAt) + shift);
    const message = fs.readFileSync(path.join(source, name), 'utf8');
    fs.writeFileSync(
      path.join(folder, `${time.getTime()}-${rest}`),
      message.replace(/^Date: .*/m, `Date: ${time.toUTCString().replace('GMT', '+0000')}`),
    );
  }
}
