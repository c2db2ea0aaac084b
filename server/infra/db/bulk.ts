import { setTimeout as sleep } from 'node:timers/promises';
import type { Insertable } from 'kysely';
import type { Progress } from '#server/infra/text/terminal';
import { prepare } from './prepare';
import type { Db, Tables } from './schema';

const BATCH_SIZE = 500;
const PAUSE_MS = 3;
const ROWS_PER_INSERT = 50;

/** Writes in short transactions with pauses between them, so that a running server gets its turns. */
export async function inBatches<Item>(
  db: Db,
  items: readonly Item[],
  write: (db: Db, batch: Item[]) => Promise<void>,
  progress?: Progress,
  size: number = BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await sleep(PAUSE_MS);
    const batch = items.slice(start, start + size);
    await db.transaction().execute(transaction => write(transaction, batch));
    progress?.(start + batch.length, items.length);
  }
}

/** Inserts rows that all have the same fields in the same order, many to a statement, which is compiled once. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const inGroups = rows.length - (rows.length % ROWS_PER_INSERT);
  for (const [start, end, size] of [
    [0, inGroups, ROWS_PER_INSERT],
    [inGroups, rows.length, 1],
  ]) {
    if (start === end) continue;
    const insert = prepare(db, db.insertInto(table).values(rows.slice(start, start + size)));
    for (let at = start; at < end; at += size) await insert(rows.slice(at, at + size).flatMap(Object.values));
  }
}
