// A notice gathers a seller's expired ads until no more are about to follow, and then becomes one mail.
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { expiryMail } from './expiryMail';
import { ADS_PER_STEP } from './store';

/** Ads that were listed no further apart than this count as listed together. */
const LONGEST_BREAK = 6 * HOUR;
/** Or someone who lists round the clock would never be told. */
const LONGEST_WAIT = DAY;

/** Leaves out sample sellers, and those who have a notice open. */
export async function openNotices({ db }: Transaction, sellerIds: number[], now: number): Promise<void> {
  const sellers = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', sellerIds)
    .where('isSample', '=', 0)
    .execute();
  if (sellers.length === 0) return;
  await db
    .insertInto('expiryNotices')
    .values(sellers.map(({ id }) => ({ sellerId: id, openedAt: now, dueAt: now })))
    .onConflict(clash => clash.column('sellerId').doNothing())
    .execute();
}

/** Mails a step's worth of notices, or puts them off until the seller's next ad. Returns false if none was due. */
export async function settleDueNotices(context: Transaction, now: number): Promise<boolean> {
  const { db } = context;
  const notices = await db
    .selectFrom('expiryNotices')
    .select(['sellerId', 'openedAt'])
    .select(notice =>
      notice
        .selectFrom('ads')
        .select('expiresAt')
        .whereRef('ads.sellerId', '=', 'expiryNotices.sellerId')
        .where('expiresAt', 'is not', null)
        .orderBy('expiresAt')
        .limit(1)
        .as('nextExpiry'),
    )
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(ADS_PER_STEP)
    .execute();
  for (const { sellerId, openedAt, nextExpiry } of notices) {
    if (nextExpiry !== null && nextExpiry <= Math.min(now + LONGEST_BREAK, openedAt + LONGEST_WAIT)) {
      await db.updateTable('expiryNotices').set({ dueAt: nextExpiry }).where('sellerId', '=', sellerId).execute();
    } else {
      await db.deleteFrom('expiryNotices').where('sellerId', '=', sellerId).execute();
      await queueJobs(context, expiryMail, [{ payload: { sellerId, from: openedAt, until: now } }]);
    }
  }
  return notices.length > 0;
}
