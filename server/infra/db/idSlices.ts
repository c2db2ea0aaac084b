import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Context } from '#server/context';
import type { Tables } from './schema';

type Counted = 'users' | 'ads' | 'offers';

/** Filters that go through a table a slice at a time, with a pause after each, so that other requests get their turns. */
export async function* idSlices(
  { db, pause }: Context,
  table: Counted,
  size: number,
): AsyncGenerator<Expression<SqlBool>> {
  const last = await db.selectFrom(table).select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  for (let after = 0; after < (last?.id ?? 0); after += size) {
    if (after > 0) await pause();
    yield expressionBuilder<Tables, Counted>().between('id', after + 1, after + size);
  }
}
