import { hash, randomBytes } from 'node:crypto';
import type { Context } from '#server/context';
import { prepare } from '#server/infra/db/prepare';
import type { Db, Row } from '#server/infra/db/schema';
import type { Caller } from '#server/infra/http/access';
import { DAY } from '#src/utils/rules/core/time';
import { deviceOf } from './deviceOf';

export const SESSION_LIFETIME = 90 * DAY;

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export async function openSession({ db, now }: Context, userId: number, userAgent?: string): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      expiresAt: now() + SESSION_LIFETIME,
      seenAt: now(),
      ...deviceOf(userAgent),
    })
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
    return user ? toCaller(user) : null;
  };
}

/** Null once the account is deleted. */
export async function readCaller(db: Db, id: number): Promise<Caller | null> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'isModerator', 'suspendedAt'])
    .where('id', '=', id)
    .where('email', 'is not', null)
    .executeTakeFirst();
  return user ? toCaller(user) : null;
}

function toCaller({ id, isModerator, suspendedAt }: Pick<Row<'users'>, 'id' | 'isModerator' | 'suspendedAt'>): Caller {
  const isSuspended = suspendedAt !== null;
  return { id, isSuspended, isModerator: isModerator === 1 && !isSuspended };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
}
