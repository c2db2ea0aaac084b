import { createHmac } from 'node:crypto';
import { secretFact } from '#server/infra/db/facts';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { digest } from './sessions';

// What others have against a member belongs to the person, who is known by their address.

/** A `+tag` makes no other person. */
export async function addressHash({ db }: Transaction, email: string): Promise<string> {
  return createHmac('sha256', await secretFact(db, 'addressKey'))
    .update(digest(email.replace(/\+[^@]*/, '')))
    .digest('base64url');
}

/** The suspension that one of this person's accounts has, if any. */
export function suspensionOf(
  { db }: Transaction,
  hash: string,
): Promise<Pick<Row<'users'>, 'suspendedAt' | 'suspensionReason'> | undefined> {
  return db
    .selectFrom('users')
    .select(['suspendedAt', 'suspensionReason'])
    .where('addressHash', '=', hash)
    .where('suspendedAt', 'is not', null)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Moves the blocks against this person's deleted accounts to the one that they use now. */
export async function inheritBlocks({ db }: Transaction, memberId: number, hash: string): Promise<void> {
  const deleted = db.selectFrom('users').select('id').where('addressHash', '=', hash).where('email', 'is', null);
  await db
    .insertInto('blocks')
    .columns(['blockerId', 'blockedId', 'createdAt'])
    .expression(
      db
        .selectFrom('blocks')
        .select(block => ['blockerId', block.lit(memberId).as('blockedId'), 'createdAt'])
        .where('blockedId', 'in', deleted)
        .where('blockerId', '!=', memberId),
    )
    .onConflict(clash => clash.doNothing())
    .execute();
  await db.deleteFrom('blocks').where('blockedId', 'in', deleted).execute();
}
