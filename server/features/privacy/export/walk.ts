import { setImmediate as letOthersIn } from 'node:timers/promises';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '#server/infra/db/schema';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';

export type Batches<Item = object> = AsyncIterable<Item[]>;

/**
 * Reads a query's rows a step's worth at a time, in the order of the columns `by` and `id`. With an index that ends in
 * those, a step costs the same however many rows there are.
 */
export async function* walk<Schema extends Tables, From extends keyof Schema, Item extends { id: number | string }>(
  query: SelectQueryBuilder<Schema, From, Item>,
  table: keyof Tables,
  by: keyof Item & string = 'id',
): Batches<Item> {
  const [id, key] = [sql.ref(`${table}.id`), sql.ref(`${table}.${by}`)];
  const step = query.limit(ROWS_PER_STEP);
  const ordered = step.orderBy(key).$if(by !== 'id', each => each.orderBy(id));
  let rows: Item[] = await ordered.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    await letOthersIn();
    // Two plain comparisons, since SQLite would scan all the rows that tie for one of pairs.
    const ties = step.where(key, '=', last[by]).where(id, '>', last.id).orderBy(id);
    rows = by === 'id' ? [] : await ties.execute();
    if (rows.length === 0) rows = await ordered.where(key, '>', last[by]).execute();
  }
}
