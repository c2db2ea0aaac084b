import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from './schema';

/** A column that rows are read in the order of, such as `ads.createdAt`. Their ids break ties. */
export type RowOrder<Item> = `${keyof Tables}.${keyof Item & string}`;

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a query may join any tables under any names
export type Rows<Item> = SelectQueryBuilder<any, any, Item>;

/**
 * The rows that follow `last`, or the first ones. With an index that ends in the order's column and `id`, this costs the
 * same however many rows there are.
 */
export async function rowsAfter<Item>(
  rows: Rows<Item>,
  order: RowOrder<Item>,
  last: Item | undefined,
  limit: number,
): Promise<Item[]> {
  const [table, column] = order.split('.');
  const [id, key] = [sql.ref(`${table}.id`), sql.ref(order)];
  const ordered = rows
    .orderBy(key)
    .$if(column !== 'id', each => each.orderBy(id))
    .limit(limit);
  if (!last) return ordered.execute();
  const mark = last as Record<string, unknown>;
  // Two plain comparisons, since SQLite would scan all the rows that tie for one of pairs.
  const tied = rows.where(key, '=', mark[column]).where(id, '>', mark.id).orderBy(id).limit(limit);
  const ties = column === 'id' ? [] : await tied.execute();
  if (ties.length === limit) return ties;
  return [...ties, ...(await ordered.where(key, '>', mark[column]).execute())].slice(0, limit);
}
