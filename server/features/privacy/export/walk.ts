import { type RowOrder, type Rows, rowsAfter } from '#server/infra/db/keyset';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';

export type Batches<Item = object> = AsyncIterable<Item[]>;

/** Reads a query's rows a step's worth at a time. */
export async function* walk<Item extends { id: number | string }>(
  rows: Rows<Item>,
  order: RowOrder<Item>,
): Batches<Item> {
  let some: Item[] = [];
  while ((some = await rowsAfter(rows, order, some.at(-1), ROWS_PER_STEP)).length > 0) yield some;
}
