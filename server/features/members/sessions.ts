import { hash, randomBytes } from 'node:crypto';
import { DAY } from '../../../src/utils/rules/time';
import type { Context } from '../../context';
import type { Caller } from '../../infra/http/access';

export const SESSION_LIFETIME = 90 * DAY;

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export async function openSession({ db, now }: Context, userId: number): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, expiresAt: now() + SESSION_LIFETIME })
    .execute();
  return token;
}

/** Null if the token opens no session. */
export async function callerOfToken({ db, now }: Context, token: string): Promise<Caller | null> {
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'isModerator', 'suspendedAt'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!user) return null;
  const isSuspended = user.suspendedAt !== null;
  return { id: user.id, isSuspended, isModerator: user.isModerator === 1 && !isSuspended };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
}
