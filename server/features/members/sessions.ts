import { hash, randomBytes } from 'node:crypto';
import { DAY } from '../../../src/utils/rules/time';
import type { Context } from '../../context';

const SESSION_LIFETIME = 90 * DAY;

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

/** The member's id, or 0 if the token opens no session. */
export async function memberOfToken({ db, now }: Context, token: string): Promise<number> {
  const session = await db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  return session?.userId ?? 0;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
}
