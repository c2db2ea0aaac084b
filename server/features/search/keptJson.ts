import type { Prepared } from '#server/infra/db/prepare';
import type { RevisedTable } from '#server/infra/db/revisions';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import type { Translator } from '#src/utils/text/translator';
import type { Bytes, KeptCards } from './engine';

/** The parameters of a query for up to a page of rows, which can then be prepared once. */
export const NO_IDS = Array<number>(PAGE_SIZE).fill(0);

export function toBytes(text: string): Bytes {
  return Buffer.from(text).toString('latin1');
}

interface Written<Row> {
  json: Bytes;
  /** If it had to be read. */
  row?: Row;
}

/** Returns a function that gives the JSON of each id, and nothing for an id that `read` does not find. */
export function keptJson<Row extends { id: number }>(
  kept: KeptCards | undefined,
  table: RevisedTable,
  read: Prepared<Row>,
  write: (t: Translator, row: Row) => string,
): (t: Translator, ids: number[]) => Promise<(Written<Row> | undefined)[]> {
  return async (t, ids) => {
    const cache = kept?.cards[table];
    const missing: number[] = [];
    const all = ids.map((id): Written<Row> | undefined => {
      const json = cache?.get(id, t.language);
      if (!json) missing.push(id);
      return json ? { json, row: undefined } : undefined;
    });
    if (missing.length === 0) return all;

    const version = kept?.version();
    for (const row of await read(Object.assign([...NO_IDS], missing))) {
      const json = toBytes(write(t, row));
      all[ids.indexOf(row.id)] = { json, row };
      // Otherwise the row may be older than a change that the engine has already taken in.
      if (kept?.version() === version) cache?.set(row.id, t.language, json);
    }
    return all;
  };
}
