import type { Context } from '#server/context';
import type { Transaction } from '#server/infra/db/transaction';
import { allRows, idsOf } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { SUSPENSION_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';

export const NOT_SUSPENDED = {
  suspendedAt: null,
  suspensionReason: null,
  suspensionKeptUntil: null,
};

export async function isSuspended({ db }: Context, memberId: number): Promise<boolean> {
  const member = db.selectFrom('users').select('id').where('id', '=', memberId);
  return Boolean(await member.where('suspendedAt', 'is not', null).executeTakeFirst());
}

/** For a deleted account: starts the time for which its suspension, if it has one, is remembered. */
export async function keepSuspension({ db, now }: Transaction, memberId: number): Promise<void> {
  await db
    .updateTable('users')
    .set({ suspensionKeptUntil: now() + SUSPENSION_KEPT_DAYS * DAY })
    .where('id', '=', memberId)
    .where('suspendedAt', 'is not', null)
    .execute();
}

export const forgetOldSuspensions = steppedJob(
  'forget old suspensions',
  () => [
    allRows({
      rows: ({ db, now }) => db.selectFrom('users').select('id').where('suspensionKeptUntil', '<', now()),
      act: ({ db }, users) => db.updateTable('users').set(NOT_SUSPENDED).where('id', 'in', idsOf(users)).execute(),
    }),
  ],
  { every: HOUR },
);
