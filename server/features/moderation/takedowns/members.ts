// Each step first looks whether the member is suspended now, so a later decision stops the work of an earlier one.
import { sql } from 'kysely';
import type { Context } from '#server/context';
import { isSuspended, keepSuspension, NOT_SUSPENDED } from '#server/features/members/suspension';
import { addressedTo, type Ruling } from '#server/features/moderation/log';
import { endOffersOfMember } from '#server/features/offers/endOffers';
import { recountRatingsBy } from '#server/features/ratings/counting';
import { closeCasesOnMember } from '#server/features/reports/closeCases';
import type { Cause } from '#server/features/selling/cause';
import { bringBack, putAway } from '#server/features/selling/hiding';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, notFound } from '#server/infra/errors';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';
import { logAndTell } from './takedownMail';
import { warnPartners } from './warnPartners';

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
    recountRatingsBy(memberId),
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
    recountRatingsBy(memberId),
  ],
  { isWanted: async (context, { memberId }) => !(await isSuspended(context, memberId)) },
);

async function findMember({ db }: Context, id: number): Promise<Row<'users'>> {
  const member = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!member) throw notFound('member');
  return member;
}

async function suspendAccount(context: Transaction, memberId: number, decided: Ruling): Promise<void> {
  const ruling = await addressedTo(context, memberId, decided);
  const { email } = await context.db
    .updateTable('users')
    .set({ suspendedAt: context.now(), suspensionReason: ruling.reason })
    .where('id', '=', memberId)
    .returning('email')
    .executeTakeFirstOrThrow();
  if (!email) await keepSuspension(context, memberId);
  await logAndTell(context, 'suspend', ruling, { memberId });
  await warnPartners(context, memberId);
  await workInSteps(context, enforceSuspension, { memberId });
  await closeCasesOnMember(context, memberId);
}

export const suspendOtherAccounts = steppedJob<{ memberId: number; ruling: Ruling }>(
  'suspend a person’s other accounts',
  ({ memberId, ruling }) => [
    eachRow({
      rows: ({ db }) =>
        db
          .selectFrom('users')
          .select('id')
          .where('addressHash', '=', db.selectFrom('users').select('addressHash').where('id', '=', memberId))
          .where('suspendedAt', 'is', null)
          .where('isModerator', '=', 0),
      act: (context, { id }) => suspendAccount(context, id, ruling),
    }),
  ],
  { isWanted: (context, { memberId }) => isSuspended(context, memberId) },
);

/** Meets every account that the address has. Returns false, and does nothing, if the member was already suspended. */
export async function suspendMember(context: Transaction, memberId: number, ruling: Ruling): Promise<boolean> {
  const { email, addressHash, isModerator, suspendedAt } = await findMember(context, memberId);
  if (memberId === ruling.moderatorId) throw conflict('refusal.suspendSelf');
  if (isModerator) throw conflict('refusal.suspendModerator');
  if (suspendedAt !== null) return false;
  if (!email && !addressHash) throw conflict('refusal.memberForgotten');
  await suspendAccount(context, memberId, ruling);
  await workInSteps(context, suspendOtherAccounts, { memberId, ruling });
  return true;
}

/** Frees every account that the address has had. Returns false, and does nothing, if the member was not suspended. */
export async function reinstateMember(context: Transaction, memberId: number, ruling: Ruling): Promise<boolean> {
  const { suspendedAt, addressHash } = await findMember(context, memberId);
  if (suspendedAt === null) return false;
  const accounts = await context.db
    .updateTable('users')
    .set(NOT_SUSPENDED)
    .where('suspendedAt', 'is not', null)
    .where(user => (addressHash ? user('addressHash', '=', addressHash) : user('id', '=', memberId)))
    .returning(['id', 'email'])
    .execute();
  for (const { id, email } of accounts) {
    if (email || id === memberId) await logAndTell(context, 'reinstate', ruling, { memberId: id });
    await workInSteps(context, liftSuspension, { memberId: id });
  }
  return true;
}
