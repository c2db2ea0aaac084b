// A notice gathers a seller's expired ads until no more are about to follow, and then becomes one mail.
import { sql } from 'kysely';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { eachRow, type Stage } from '#server/infra/jobs/stages';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { expiryMail } from './expiryMail';

/** Ads that were listed no further apart than this count as listed together. */
const LONGEST_BREAK = 6 * HOUR;
/** Or someone who lists round the clock would never be told. */
const LONGEST_WAIT = DAY;

/** Does nothing for a sample seller, or for one who has a notice open. */
export async function openNotice(
  { db }: Transaction,
  { sellerId, expiresAt }: Row<'ads'>,
  openedAt: number,
): Promise<void> {
  await db
    .insertInto('expiryNotices')
    .columns(['sellerId', 'openedAt', 'dueAt'])
    .expression(
      db
        .selectFrom('users')
        .select(['id', sql.lit(openedAt).as('openedAt'), sql.lit(expiresAt).as('dueAt')])
        .where('id', '=', sellerId)
        .where('isSample', '=', 0),
    )
    .onConflict(clash => clash.column('sellerId').doNothing())
    .execute();
}

/** Mails the notices that are due, or puts them off until the seller's next ad. No ad may be overdue at `dueBy`. */
export function settleNotices(dueBy: number): Stage {
  return eachRow({
    rows: ({ db }) =>
      db
        .selectFrom('expiryNotices')
        .select(['sellerId', 'openedAt'])
        .select(notice =>
          notice
            .selectFrom('ads')
            .select('expiresAt')
            .whereRef('ads.sellerId', '=', 'expiryNotices.sellerId')
            .where('expiresAt', '>', dueBy)
            .orderBy('expiresAt')
            .limit(1)
            .as('nextExpiry'),
        )
        .where('dueAt', '<=', dueBy)
        .orderBy('dueAt'),
    async act(context, { sellerId, openedAt, nextExpiry }) {
      const { db, now } = context;
      if (nextExpiry !== null && nextExpiry <= Math.min(now() + LONGEST_BREAK, openedAt + LONGEST_WAIT)) {
        await db.updateTable('expiryNotices').set({ dueAt: nextExpiry }).where('sellerId', '=', sellerId).execute();
      } else {
        await db.deleteFrom('expiryNotices').where('sellerId', '=', sellerId).execute();
        await queueJobs(context, expiryMail, [{ payload: { sellerId, from: openedAt, until: now() } }]);
      }
    },
  });
}
