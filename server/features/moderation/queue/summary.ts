import { sql } from 'kysely';
import type { Context } from '#server/context';
import { countOpenCases } from '#server/features/reports/cases';
import type { Summary } from '#src/utils/rules/moderation/moderationViews';
import { missingForOpening } from './opening';

/** An index counts this many within a millisecond. */
const IDS_PER_SLICE = 10_000;

/** Counts the rows in which a column is set, a slice at a time, so that other requests get their turns. */
async function countSet({ db, pause }: Context, table: 'users' | 'ads' | 'offers', column: string): Promise<number> {
  const rows = db.selectFrom(table);
  const last = await rows.select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  let total = 0;
  for (let after = 0; after < (last?.id ?? 0); after += IDS_PER_SLICE) {
    if (after > 0) await pause();
    const { count } = await rows
      .select(db.fn.countAll<number>().as('count'))
      .where('id', '>', after)
      .where('id', '<=', after + IDS_PER_SLICE)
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
