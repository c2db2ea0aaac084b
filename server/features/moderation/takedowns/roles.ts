import type { Context } from '#server/context';
import { findOrCreateMember } from '#server/features/members/signIn';
import { isSuspended } from '#server/features/members/suspension';
import { logAction } from '#server/features/moderation/log';
import { inTransaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';

const BY_OPERATOR = { moderatorId: null, reason: '' };

/** Makes the account if the address has none yet. Returns false if it already had the role. */
export function addModerator(outer: Context, email: string): Promise<boolean> {
  return inTransaction(outer, async context => {
    const memberId = await findOrCreateMember(context, email);
    if (await isSuspended(context, memberId))
      throw new UserError(`${email} is suspended, and cannot be a moderator until a moderator reinstates them`);
    const member = context.db.updateTable('users').where('id', '=', memberId).where('isModerator', '=', 0);
    const isNew = Boolean(await member.set({ isModerator: 1 }).returning('id').executeTakeFirst());
    if (isNew) await logAction(context, 'addModerator', BY_OPERATOR, { memberId });
    return isNew;
  });
}

export function removeModerator(outer: Context, email: string): Promise<void> {
  return inTransaction(outer, async context => {
    const member = context.db.updateTable('users').where('email', '=', email).where('isModerator', '=', 1);
    const removed = await member.set({ isModerator: 0 }).returning('id').executeTakeFirst();
    if (!removed) throw new UserError(`${email} is not a moderator`);
    await logAction(context, 'removeModerator', BY_OPERATOR, { memberId: removed.id });
  });
}
