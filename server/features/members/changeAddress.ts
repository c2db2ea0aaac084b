import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, invalid, Refusal } from '#server/infra/errors';
import { queueJobs } from '#server/infra/jobs/queue';
import { MINUTE } from '#src/utils/rules/core/time';
import type { AddressPurpose } from '#src/utils/rules/member/accountInput';
import type { User } from '#src/utils/rules/member/accountViews';
import { phrase } from '#src/utils/text/phrase';
import { addressCodeMail, tellFormerAddress } from './addressMail';
import { addressHash, inheritBlocks, suspensionOf } from './person';
import { readProfile } from './profile';
import { newSecret } from './sessions';
import { voidCodeAndLinks } from './signIn';
import { CODE_LIFETIME, codeFrom } from './signInMail';

// A new sign-in or contact address counts once a code that was sent to it comes back.

const WRONG_TRIES = 5;
/** Bounds the mail that strangers can cause to one address. */
const ASKERS_FOR_AN_ADDRESS = 5;

function pendingChange({ db, now }: Context, userId: number, purpose: AddressPurpose) {
  return db
    .selectFrom('addressChanges')
    .selectAll()
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

/** The answer is the same for an address that has an account, which only its owner may learn. */
export function askForAddress(outer: Context, userId: number, purpose: AddressPurpose, address: string): Promise<void> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    const user = await readProfile(context, userId);
    if (address === (purpose === 'signIn' ? user.email : user.contactEmail))
      throw invalid({ email: 'refusal.sameAddress' });
    const earlier = await pendingChange(context, userId, purpose);
    await db.deleteFrom('addressChanges').where('userId', '=', userId).where('purpose', '=', purpose).execute();
    const others = db.selectFrom('addressChanges').select('id').where('address', '=', address);
    if ((await others.where('expiresAt', '>', now()).execute()).length >= ASKERS_FOR_AN_ADDRESS)
      throw new Refusal(429, phrase('refusal.tooManyRequests', { count: CODE_LIFETIME / MINUTE }));
    // A repeat mails the same code, so that the earlier mail still works.
    const seed = earlier?.address === address && earlier.wrongTries < WRONG_TRIES ? earlier.seed : newSecret();
    const { id } = await db
      .insertInto('addressChanges')
      .values({ userId, purpose, address, seed, expiresAt: now() + CODE_LIFETIME })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueJobs(context, addressCodeMail, [{ payload: id }]);
  });
}

export async function confirmAddress(
  outer: Context,
  userId: number,
  purpose: AddressPurpose,
  code: string,
): Promise<User> {
  const isRight = await inTransaction(outer, async context => {
    const { db } = context;
    const change = await pendingChange(context, userId, purpose);
    if (!change?.seed || change.wrongTries >= WRONG_TRIES) return false;
    if (codeFrom(change.seed) !== code) {
      // Returning, not throwing, so that the wrong try is committed.
      await db
        .updateTable('addressChanges')
        .set({ wrongTries: change.wrongTries + 1 })
        .where('id', '=', change.id)
        .execute();
      return false;
    }
    await db.deleteFrom('addressChanges').where('id', '=', change.id).execute();
    if (purpose === 'signIn') await moveAccount(context, userId, change.address);
    else await db.updateTable('users').set({ contactEmail: change.address }).where('id', '=', userId).execute();
    return true;
  });
  if (!isRight) throw invalid({ code: 'refusal.wrongCode' });
  return readProfile(outer, userId);
}

async function moveAccount(context: Transaction, userId: number, email: string): Promise<void> {
  const { db } = context;
  const before = await readProfile(context, userId);
  const hash = await addressHash(context, email);
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    throw conflict('refusal.addressTaken');
  if (await suspensionOf(context, hash)) throw conflict('refusal.addressSuspended');
  const contactEmail = before.contactEmail === before.email ? email : before.contactEmail;
  await db.updateTable('users').set({ email, contactEmail, addressHash: hash }).where('id', '=', userId).execute();
  await inheritBlocks(context, userId, hash);
  // A code for the former address would make a new account.
  await voidCodeAndLinks(context, before.email);
  await tellFormerAddress(context, userId, before.email);
}
