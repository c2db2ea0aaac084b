// Nobody else's requests or tries keep a member out. Each mail repeats the one live code, a stranger's network runs
// out of tries long before the address does, and a mail's link lasts as long as the limit on requests can be in force.
import type { Context } from '#server/context';
import { splitList } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { invalid, Refusal } from '#server/infra/errors';
import { queueJobs } from '#server/infra/jobs/queue';
import { HOUR } from '#src/utils/rules/core/time';
import type { Session } from '#src/utils/rules/member/accountViews';
import { addressHash, inheritBlocks, suspensionOf } from './person';
import { adoptLanguage, readProfile } from './profile';
import { digest, newSecret, openSession } from './sessions';
import { CODE_LIFETIME, codeFrom, signInMail } from './signInMail';
import { recordTerms } from './terms';

/** For an e-mail address in any one hour: from one network, and from all together. */
const HOURLY = {
  requests: { network: 10, all: 30 },
  wrongCodes: { network: 5, all: 25 },
};

function checkLimit(limit: keyof typeof HOURLY, events: { networkHash: string }[], networkHash: string): void {
  const { network, all } = HOURLY[limit];
  if (events.length >= all || events.filter(event => event.networkHash === networkHash).length >= network)
    throw new Refusal(429, `refusal.signInLimit.${limit}`);
}

function recentRequests({ db, now }: Context, email: string) {
  return db
    .selectFrom('signInRequests')
    .where('email', '=', email)
    .where('createdAt', '>', now() - HOUR);
}

async function liveSeed({ db, now }: Context, email: string): Promise<string | undefined> {
  const code = db.selectFrom('signInCodes').select('seed').where('email', '=', email).where('expiresAt', '>', now());
  return (await code.executeTakeFirst())?.seed;
}

/** Returns the request's id, by which the form can follow the mail. */
export function sendCode(outer: Context, email: string, network: string): Promise<string> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    const networkHash = digest(`${email} ${network}`);
    const sent = await recentRequests(context, email).select('networkHash').where('delivery', '!=', 'failed').execute();
    checkLimit('requests', sent, networkHash);

    const code = { seed: (await liveSeed(context, email)) ?? newSecret(), expiresAt: now() + CODE_LIFETIME };
    await db
      .insertInto('signInCodes')
      .values({ email, ...code })
      .onConflict(clash => clash.column('email').doUpdateSet(code))
      .execute();
    const requestId = newSecret();
    await db
      .insertInto('signInRequests')
      .values({ id: requestId, email, networkHash, linkHashes: '', delivery: 'queued', createdAt: now() })
      .execute();
    await queueJobs(context, signInMail, [{ payload: { requestId, language: context.t.language } }]);
    return requestId;
  });
}

export async function verifyCode(
  outer: Context,
  email: string,
  code: string,
  network: string,
  arrival: Arrival,
): Promise<Session> {
  const session = await inTransaction(outer, async context => {
    const { db, now } = context;
    const [emailHash, networkHash] = [digest(email), digest(`${email} ${network}`)];
    const wrong = db.selectFrom('wrongCodes').select('networkHash').where('emailHash', '=', emailHash);
    checkLimit('wrongCodes', await wrong.where('at', '>', now() - HOUR).execute(), networkHash);

    const seed = await liveSeed(context, email);
    if (seed && codeFrom(seed) === code) return admit(context, email, arrival);
    // Returning, not throwing, so that the wrong try is committed.
    await db.insertInto('wrongCodes').values({ emailHash, networkHash, at: now() }).execute();
    return null;
  });
  if (!session) throw invalid({ code: 'refusal.wrongCode' });
  return session;
}

/** A link cannot be guessed, so it has no limit that a stranger could use up. */
export function verifyLink(outer: Context, email: string, link: string, arrival: Arrival): Promise<Session> {
  return inTransaction(outer, async context => {
    const requests = await recentRequests(context, email).select('linkHashes').execute();
    if (requests.some(({ linkHashes }) => splitList(linkHashes).includes(digest(link))))
      return admit(context, email, arrival);
    throw invalid({ link: 'refusal.usedLink' });
  });
}

interface Arrival {
  termsVersion: string;
  userAgent?: string;
}

async function admit(context: Transaction, email: string, { termsVersion, userAgent }: Arrival): Promise<Session> {
  await voidCodeAndLinks(context, email);
  const userId = await findOrCreateMember(context, email);
  await recordTerms(context, userId, termsVersion);
  await adoptLanguage(context, userId);
  return { token: await openSession(context, userId, userAgent), user: await readProfile(context, userId) };
}

export async function voidCodeAndLinks({ db }: Transaction, email: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db.deleteFrom('signInRequests').where('email', '=', email).execute();
}

export async function findOrCreateMember(context: Transaction, email: string): Promise<number> {
  const { db, now } = context;
  const known = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (known) return known.id;
  const hash = await addressHash(context, email);
  const suspension = await suspensionOf(context, hash);
  const { id } = await db
    .insertInto('users')
    .values({ email, contactEmail: email, addressHash: hash, isSample: 0, createdAt: now(), ...suspension })
    .returning('id')
    .executeTakeFirstOrThrow();
  await inheritBlocks(context, id, hash);
  return id;
}

export async function forgetSignIns(context: Transaction, userId: number, email: string): Promise<void> {
  await voidCodeAndLinks(context, email);
  await context.db.deleteFrom('wrongCodes').where('emailHash', '=', digest(email)).execute();
  await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await context.db.deleteFrom('addressChanges').where('userId', '=', userId).execute();
}
