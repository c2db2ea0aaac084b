import { hash, randomBytes } from 'node:crypto';
import type { Context } from '#server/context';
import { prepare } from '#server/infra/db/prepare';
import type { Caller } from '#server/infra/http/access';
import { DAY } from '#src/utils/rules/core/time';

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

/** Returns a function that gives a token's member, or null. It is compiled once, since every search of theirs asks. */
export function callerReader({ db, now }: Context): (token: string) => Promise<Caller | null> {
  const read = prepare(
    db,
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'isModerator', 'suspendedAt'])
      .where('tokenHash', '=', '')
      .where('expiresAt', '>', 0),
  );
  return async token => {
    const user = (await read([digest(token), now()])).at(0);
    if (!user) return null;
    const isSuspended = user.suspendedAt !== null;
    return { id: user.id, isSuspended, isModerator: user.isModerator === 1 && !isSuspended };
  };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
}
