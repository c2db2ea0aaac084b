// Work of any size is a list of stages. Each kind of stage here knows how much fits into one short transaction.
import { type Expression, type ExpressionBuilder, expressionBuilder, sql, type SqlBool } from 'kysely';
import { type RowOrder, type Rows, rowsAfter } from '#server/infra/db/keyset';
import type { Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';

/** As many rows as one statement changes within a few milliseconds. */
export const ROWS_PER_STEP = 100;
/** For rows that each take statements of their own. */
export const SINGLE_ROWS_PER_STEP = 20;
/** A row can set off any amount of work, so a step of single rows also ends by the clock. */
const STEP_MS = 10;

/** Does one step, and returns whether there may be more. It keeps its own place, so it serves one run. */
export type Stage = (transaction: Transaction) => Promise<boolean>;

interface Selection<Item> {
  rows: (transaction: Transaction) => Rows<Item>;
  /** Needed if a row is still selected after it has been dealt with. The rows must then have their `id`. */
  order?: RowOrder<Item>;
}

function nextRows<Item>(
  transaction: Transaction,
  { rows, order }: Selection<Item>,
  last: Item | undefined,
  limit: number,
): Promise<Item[]> {
  return order ? rowsAfter(rows(transaction), order, last, limit) : rows(transaction).limit(limit).execute();
}

/** Hands over the selected rows a step's worth at a time. */
export function allRows<Item>(
  selection: Selection<Item> & { act: (transaction: Transaction, rows: Item[]) => Promise<unknown> },
): Stage {
  let last: Item | undefined;
  return async transaction => {
    const rows = await nextRows(transaction, selection, last, ROWS_PER_STEP);
    if (rows.length > 0) await selection.act(transaction, rows);
    last = rows.at(-1);
    return rows.length === ROWS_PER_STEP;
  };
}

/** Hands over the selected rows one by one. */
export function eachRow<Item>(
  selection: Selection<Item> & { act: (transaction: Transaction, row: Item) => Promise<unknown> },
): Stage {
  let last: Item | undefined;
  return async transaction => {
    const rows = await nextRows(transaction, selection, last, SINGLE_ROWS_PER_STEP);
    const deadline = performance.now() + STEP_MS;
    for (const [index, row] of rows.entries()) {
      if (index > 0 && performance.now() > deadline) return true;
      await selection.act(transaction, (last = row));
    }
    return rows.length === SINGLE_ROWS_PER_STEP;
  };
}

/** For rows that each bring work of any size. */
export function stagesForEach<Item>(selection: Selection<Item> & { stages: (row: Item) => Stage[] }): Stage {
  let last: Item | undefined;
  let underWay: Stage | null = null;
  return async transaction => {
    if (!underWay) {
      [last] = await nextRows(transaction, selection, last, 1);
      if (!last) return false;
      underWay = inOrder(selection.stages(last));
    }
    if (!(await underWay(transaction))) underWay = null;
    return true;
  };
}

export type Filter<Table extends keyof Tables> = (row: ExpressionBuilder<Tables, Table>) => Expression<SqlBool>;

/** `key` is a column to find the rows by. The filter is asked again of each, since some tables change without the lock. */
export function deleteRows<Table extends keyof Tables>(table: Table, filter: Filter<Table>, key: string = 'id'): Stage {
  const [from, column, condition] = [table as keyof Tables, sql.ref(key), filter(expressionBuilder())];
  return async ({ db }) => {
    const some = db.selectFrom(from).select(column.as(key)).where(condition).limit(ROWS_PER_STEP);
    const deletion = db.deleteFrom(from).where(column, 'in', some).where(condition);
    return (await deletion.executeTakeFirst()).numDeletedRows >= ROWS_PER_STEP;
  };
}

/** For a little work that needs no steps. */
export function oneStep(act: (transaction: Transaction) => Promise<unknown>): Stage {
  return transaction => act(transaction).then(() => false);
}

/** A step goes on to the next stage as long as each ends in it, so that small work is one transaction. */
export function inOrder(stages: Stage[]): Stage {
  let current = 0;
  return async transaction => {
    for (; current < stages.length; current++) if (await stages[current](transaction)) return true;
    return false;
  };
}

export function idsOf<Id>(rows: { id: Id }[]): Id[] {
  return rows.map(row => row.id);
}
