import { sql } from 'kysely';
import type { Context } from '#server/context';
import { idSlices } from '#server/infra/db/idSlices';
import { DAY } from '#src/utils/rules/core/time';
import type { Weeks } from '#src/utils/rules/moderation/moderationViews';

const WEEKS = 12;
const WEEK = 7 * DAY;
/** No index has these times, so each row is read. */
const IDS_PER_SLICE = 2_000;

/** Counts by how many whole weeks ago a time was. */
async function countByWeek(
  context: Context,
  table: 'users' | 'ads' | 'offers',
  column: 'createdAt' | 'completedAt',
  now: number,
): Promise<number[]> {
  const counts = Array<number>(WEEKS).fill(0);
  const { db } = context;
  for await (const slice of idSlices(context, table, IDS_PER_SLICE)) {
    const weeks = await db
      .selectFrom(table)
      .select([
        sql<number>`(${sql.lit(now)} - ${sql.ref(column)}) / ${sql.lit(WEEK)}`.as('ago'),
        db.fn.countAll<number>().as('count'),
      ])
      .where(slice)
      .where(sql.ref(column), '>', now - WEEKS * WEEK)
      .where(sql.ref(column), '<=', now)
      .groupBy('ago')
      .execute();
    for (const { ago, count } of weeks) counts[ago] += count;
  }
  return counts;
}

export async function readWeeks(context: Context): Promise<Weeks> {
  const now = context.now();
  const ads = await countByWeek(context, 'ads', 'createdAt', now);
  const deals = await countByWeek(context, 'offers', 'completedAt', now);
  const members = await countByWeek(context, 'users', 'createdAt', now);
  const items = ads.map((_, ago) => ({
    from: new Date(now - (ago + 1) * WEEK).toISOString(),
    ads: ads[ago],
    deals: deals[ago],
    members: members[ago],
  }));
  return { items: items.reverse() };
}
