import { sql } from 'kysely';
import type { Context } from '#server/context';
import { countOpenCases } from '#server/features/reports/cases';
import { idSlices } from '#server/infra/db/idSlices';
import type { Summary } from '#src/utils/rules/moderation/moderationViews';
import { missingForOpening } from './opening';

/** An index counts this many within a millisecond. */
const IDS_PER_SLICE = 10_000;

/** Counts the rows in which a column is set. */
async function countSet(context: Context, table: 'users' | 'ads' | 'offers', column: string): Promise<number> {
  const { db } = context;
  let total = 0;
  for await (const slice of idSlices(context, table, IDS_PER_SLICE)) {
    const { count } = await db
      .selectFrom(table)
      .select(db.fn.countAll<number>().as('count'))
      .where(slice)
      .where(sql.ref(column), 'is not', null)
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
}

export async function readSummary(context: Context, moderatorId: number): Promise<Summary> {
  const { db } = context;
  const count = db.fn.countAll<number>().as('count');
  const ownCases = await db
    .selectFrom('cases')
    .select(count)
    .where('memberId', '=', moderatorId)
    .where('decidedAt', 'is', null)
    .executeTakeFirstOrThrow();
  // A first try is counted as it begins, so only a second shows a failure. It follows within seconds.
  const retried = await db
    .selectFrom('jobs')
    .select(count)
    .where('attempts', '>', sql.lit(1))
    .where('lane', 'not in', ['chores', 'push'])
    .executeTakeFirstOrThrow();
  return {
    missing: context.settings.demo ? [] : await missingForOpening(context),
    openReports: (await countOpenCases(db)) - ownCases.count,
    failingMail: retried.count,
    members: await countSet(context, 'users', 'email'),
    activeAds: await countSet(context, 'ads', 'expiresAt'),
    deals: await countSet(context, 'offers', 'completedAt'),
  };
}
