import { sql } from 'kysely';
import type { Job } from '#server/infra/jobs/job';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';
import { HOUR } from '#src/utils/rules/core/time';

/** Each table with a key to find its rows by, the column that dates them, and how long after that they are dead. */
const EXPIRING = [
  ['sessions', 'tokenHash', 'expiresAt', 0],
  ['signInCodes', 'email', 'expiresAt', 0],
  ['signInRequests', 'id', 'createdAt', HOUR],
  ['wrongCodes', 'at', 'at', HOUR],
] as const;

export const clearExpiredSignIns: Job<object> = {
  ...steppedJob<object>('clear expired sign-ins', async ({ db, now }) => {
    for (const [table, key, time, lifetime] of EXPIRING) {
      const dead = db
        .selectFrom(table)
        .select(key)
        .where(time, '<=', now() - lifetime)
        .limit(ROWS_PER_STEP);
      const { numDeletedRows } = await db.deleteFrom(table).where(sql.ref(key), 'in', dead).executeTakeFirst();
      if (numDeletedRows >= ROWS_PER_STEP) return {};
    }
    return null;
  }),
  every: HOUR,
};
