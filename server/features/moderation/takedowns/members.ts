// Each step first looks whether the member is suspended now, so a later decision stops the work of an earlier one.
import { sql } from 'kysely';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';
import type { Context } from '#server/context';
import { addressHash, isSuspended, keepSuspension, NOT_SUSPENDED } from '#server/features/members/suspension';
import { addressedTo, type Ruling } from '#server/features/moderation/log';
import { endOffersOfMember } from '#server/features/offers/endOffers';
import { closeCasesOnMember } from '#server/features/reports/closeCases';
import type { Cause } from '#server/features/selling/changeAd';
import { bringBack, putAway } from '#server/features/selling/hiding';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, notFound } from '#server/infra/errors';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { logAndTell } from './takedownMail';

const SUSPENSION: Cause = { by: 'marketplace', reason: 'suspended' };

export const enforceSuspension = steppedJob<{ memberId: number }>(
  'enforce a suspension',
  ({ memberId }) => [
    // Ads go first, so that no offer can arrive behind the stages that end them.
    eachRow({
      rows: ({ db }) =>
        db
          .selectFrom('ads')
          .selectAll()
          .where('sellerId', '=', memberId)
          .where('status', 'in', AD_TRANSITIONS.hide.from),
      act: (context, ad) => putAway(context, ad, SUSPENSION, { hiddenReason: null, isHiddenWithSeller: 1 }),
    }),
    ...endOffersOfMember(memberId, 'suspended'),
  ],
  { isWanted: (context, { memberId }) => isSuspended(context, memberId) },
);

export const liftSuspension = steppedJob<{ memberId: number }>(
  'lift a suspension',
  ({ memberId }) => [
    eachRow({
      rows: ({ db }) =>
        db.selectFrom('ads').selectAll().where('sellerId', '=', memberId).where('isHiddenWithSeller', '=', sql.lit(1)),
      act: bringBack,
    }),
  ],
  { isWanted: async (context, { memberId }) => !(await isSuspended(context, memberId)) },
);

async function findMember({ db }: Context, id: number): Promise<Row<'users'>> {
  const member = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!member) throw notFound('member');
  return member;
}

/** Returns false, and does nothing, if the member was already suspended. */
export async function suspendMember(context: Transaction, memberId: number, decided: Ruling): Promise<boolean> {
  const { email, isModerator, suspendedAt } = await findMember(context, memberId);
  if (memberId === decided.moderatorId) throw conflict('refusal.suspendSelf');
  if (isModerator) throw conflict('refusal.suspendModerator');
  if (suspendedAt !== null) return false;

  const ruling = await addressedTo(context, memberId, decided);
  await context.db
    .updateTable('users')
    .set({
      suspendedAt: context.now(),
      suspensionReason: ruling.reason,
      suspendedEmailHash: email && addressHash(email),
    })
    .where('id', '=', memberId)
    .execute();
  if (!email) await keepSuspension(context, memberId);
  await logAndTell(context, 'suspend', ruling, { memberId });
  await workInSteps(context, enforceSuspension, { memberId });
  await closeCasesOnMember(context, memberId);
  return true;
}

/** Frees every account that the address has had. Returns false, and does nothing, if the member was not suspended. */
export async function reinstateMember(context: Transaction, memberId: number, ruling: Ruling): Promise<boolean> {
  const { suspendedAt, suspendedEmailHash } = await findMember(context, memberId);
  if (suspendedAt === null) return false;
  const accounts = await context.db
    .updateTable('users')
    .set(NOT_SUSPENDED)
    .where(user =>
      suspendedEmailHash ? user('suspendedEmailHash', '=', suspendedEmailHash) : user('id', '=', memberId),
    )
    .returning(['id', 'email'])
    .execute();
  for (const { id, email } of accounts) {
    if (email || id === memberId) await logAndTell(context, 'reinstate', ruling, { memberId: id });
    await workInSteps(context, liftSuspension, { memberId: id });
  }
  return true;
}
