import { setTimeout as sleep } from 'node:timers/promises';
import type { Insertable } from 'kysely';
import type { Progress } from '../text/terminal';
import type { Db } from './open';
import { prepare } from './prepare';
import type { Tables } from './schema';

const BATCH_SIZE = 500;
const PAUSE_MS = 3;

/** Writes in short transactions with pauses between them, so that a running server gets its turns. */
export async function inBatches<Item>(
  db: Db,
  items: readonly Item[],
  write: (db: Db, batch: Item[]) => Promise<void>,
  progress?: Progress,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await sleep(PAUSE_MS);
    const batch = items.slice(start, start + BATCH_SIZE);
    await db.transaction().execute(transaction => write(transaction, batch));
    progress?.(start + batch.length, items.length);
  }
}

/** Inserts rows that all have the same fields in the same order, compiling the statement once. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const insert = prepare(db, db.insertInto(table).values(rows[0]));
  for (const row of rows) await insert(Object.values(row));
}
