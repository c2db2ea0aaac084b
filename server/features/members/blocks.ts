// Who has blocked whom. Each feature asks here, and decides what a block means for it.
import { type Expression, expressionBuilder, type ExpressionWrapper, type SqlBool } from 'kysely';
import { prepare } from '#server/infra/db/prepare';
import type { Db, Tables } from '#server/infra/db/schema';

/** An id, or a column of the query that the condition is used in. */
type MemberId = number | Expression<number>;
type Condition = ExpressionWrapper<Tables, never, SqlBool>;

const { exists, or, selectFrom } = expressionBuilder<Tables>();

export function hasBlocked(blocker: MemberId, blocked: MemberId): Condition {
  return exists(
    selectFrom('blocks')
      .select('blocks.id')
      .where('blocks.blockerId', '=', blocker)
      .where('blocks.blockedId', '=', blocked),
  );
}

export function blockedEitherWay(one: MemberId, other: MemberId): Condition {
  return or([hasBlocked(one, other), hasBlocked(other, one)]);
}

/** Answers one of the conditions above by itself. */
export async function holds(db: Db, condition: Condition): Promise<boolean> {
  return Boolean((await db.selectNoFrom(condition.as('answer')).executeTakeFirstOrThrow()).answer);
}

/** Returns a function that gives the ids of those whom a member has blocked. It is compiled once, for search's sake. */
export function blockedIdsReader(db: Db): (blockerId: number) => Promise<number[]> {
  const read = prepare(db, db.selectFrom('blocks').select('blockedId').where('blockerId', '=', 0));
  return async blockerId => (await read([blockerId])).map(row => row.blockedId);
}
