import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { MINUTE } from '#src/utils/rules/core/time';
import type { CodeDelivery, Delivery } from '#src/utils/rules/member/accountViews';
import type { Language } from '#src/utils/text/catalogues';
import type { Context } from '#server/context';
import { inTransaction } from '#server/infra/db/transaction';
import { notFound } from '#server/infra/errors';
import type { Outcome } from '#server/infra/jobs/job';
import { mailJob } from '#server/infra/mail/mailJob';
import { translatorForReader } from '#server/infra/mail/readers';
import { digest, newSecret } from './sessions';

export const CODE_LIFETIME = 10 * MINUTE;

const DELIVERY_AFTER: Record<Outcome, Delivery> = {
  done: 'sent',
  skipped: 'failed',
  delayed: 'delayed',
  failed: 'failed',
};

/** A code is kept as the seed that it comes from, not as a hash, so that it can be sent again. */
export function codeFrom(seed: string): string {
  return String(createHash('sha256').update(seed).digest().readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}

/** Made as the mail is written, so that only its hash is ever stored. An earlier try's link stays good, since it may have arrived. */
async function newLink(context: Context, requestId: string): Promise<string> {
  const link = newSecret();
  await inTransaction(context, ({ db }) =>
    db
      .updateTable('signInRequests')
      .set(request => ({ linkHashes: sql`trim(${request.ref('linkHashes')} || ${` ${digest(link)}`})` }))
      .where('id', '=', requestId)
      .execute(),
  );
  return link;
}

/** `language` is the request's, for an address that has none yet. */
export const signInMail = mailJob<{ requestId: string; language?: Language }>({
  name: 'sign-in mail',
  lane: 'codes',
  lifetime: CODE_LIFETIME,
  async compose(context, { requestId, language }) {
    const { db, publicUrl } = context;
    const request = await db
      .selectFrom('signInRequests')
      .innerJoin('signInCodes', 'signInCodes.email', 'signInRequests.email')
      .leftJoin('users', 'users.email', 'signInRequests.email')
      .select(['signInCodes.email', 'seed', 'users.language'])
      .where('signInRequests.id', '=', requestId)
      .executeTakeFirst();
    if (!request) return null;
    const { email } = request;
    const code = codeFrom(request.seed);
    const link = await newLink(context, requestId);
    const t = translatorForReader(context, request.language ?? language);
    const text = t('mail.signIn.text', {
      code,
      link: `${publicUrl()}${PAGE_PATHS.SignIn}?${new URLSearchParams({ email, link })}`,
      terms: publicUrl() + PAGE_PATHS.Terms,
    });
    return { recipient: email, subject: t('mail.signIn.subject', { code, site: context.settings.siteName }), text };
  },
  onOutcome: ({ db }, { requestId }, outcome) =>
    db.updateTable('signInRequests').set({ delivery: DELIVERY_AFTER[outcome] }).where('id', '=', requestId).execute(),
});

export async function readDelivery({ db }: Context, requestId: string): Promise<CodeDelivery> {
  const request = await db
    .selectFrom('signInRequests')
    .select('delivery')
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (!request) throw notFound('request');
  return request;
}
