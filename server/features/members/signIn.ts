import { randomInt } from 'node:crypto';
import { HOUR, MINUTE } from '../../../src/utils/rules/time';
import type { Session } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import type { Row } from '../../infra/db/schema';
import { inTransaction } from '../../infra/db/transaction';
import { invalid, Refusal } from '../../infra/errors';
import { queueMail } from '../../infra/mail/outbox';
import { readProfile } from './profile';
import { digest, openSession } from './sessions';

const CODE_LIFETIME = 10 * MINUTE;
type SignInEvent = Row<'signInEvents'>['kind'];

/** For each address, in any one hour. */
const HOURLY: Record<SignInEvent, { max: number; message: string }> = {
  sent: { max: 10, message: 'Too many codes were sent to this address. Try again in an hour' },
  wrong: { max: 5, message: 'Too many wrong codes. Try again in an hour' },
};

function randomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export async function sendCode(outer: Context, email: string, code: string = randomCode()): Promise<void> {
  await inTransaction(outer, async context => {
    const { db, now } = context;
    await checkHourlyLimit(context, email, 'sent');
    await record(context, email, 'sent');
    const stored = { codeHash: digest(`${email} ${code}`), expiresAt: now() + CODE_LIFETIME };
    await db
      .insertInto('signInCodes')
      .values({ email, ...stored })
      .onConflict(clash => clash.column('email').doUpdateSet(stored))
      .execute();
    await db.deleteFrom('outbox').where('kind', '=', 'code').where('recipient', '=', email).execute();
    await queueMail(context, {
      kind: 'code',
      recipient: email,
      subject: `${code} is your Game Classifieds code`,
      text: `Enter ${code} to sign in. The code works once, for ten minutes.\n\nIf you did not ask for it, ignore this message.`,
      giveUpAt: stored.expiresAt,
    });
  });
}

export async function verifyCode(outer: Context, email: string, code: string): Promise<Session> {
  const session = await inTransaction(outer, async context => {
    await checkHourlyLimit(context, email, 'wrong');
    const used = await context.db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', digest(`${email} ${code}`))
      .where('expiresAt', '>', context.now())
      .executeTakeFirst();
    if (used.numDeletedRows === 0n) {
      // Returning, not throwing, so that the wrong try is committed.
      await record(context, email, 'wrong');
      return null;
    }
    const userId = await findOrCreateMember(context, email);
    return { token: await openSession(context, userId), user: await readProfile(context, userId) };
  });
  if (!session) throw invalid({ code: 'This code is wrong or has expired' });
  return session;
}

async function findOrCreateMember({ db, now }: Context, email: string): Promise<number> {
  const member =
    (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) ??
    (await db
      .insertInto('users')
      .values({ email, contactEmail: email, isSample: 0, createdAt: now() })
      .returning('id')
      .executeTakeFirstOrThrow());
  return member.id;
}

async function checkHourlyLimit({ db, now }: Context, email: string, kind: SignInEvent): Promise<void> {
  const events = await db
    .selectFrom('signInEvents')
    .select('at')
    .where('emailHash', '=', digest(email))
    .where('kind', '=', kind)
    .where('at', '>', now() - HOUR)
    .execute();
  if (events.length >= HOURLY[kind].max) throw new Refusal(429, HOURLY[kind].message);
}

async function record({ db, now }: Context, email: string, kind: SignInEvent): Promise<void> {
  await db
    .insertInto('signInEvents')
    .values({ emailHash: digest(email), kind, at: now() })
    .execute();
}

export async function clearExpiredSignIns({ db, now }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('signInEvents')
    .where('at', '<=', now() - HOUR)
    .execute();
}
