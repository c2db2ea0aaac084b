import { createHash } from 'node:crypto';
import type { Context } from '#server/context';
import { notFound } from '#server/infra/errors';
import type { Outcome } from '#server/infra/jobs/job';
import { mailJob } from '#server/infra/mail/mailJob';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { MINUTE } from '#src/utils/rules/core/time';
import type { CodeDelivery, Delivery } from '#src/utils/rules/member/accountViews';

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

export const signInMail = mailJob<{ requestId: string; link: string }>({
  name: 'sign-in mail',
  lane: 'codes',
  lifetime: CODE_LIFETIME,
  async compose({ db, publicUrl }, { requestId, link }) {
    const request = await db
      .selectFrom('signInRequests')
      .innerJoin('signInCodes', 'signInCodes.email', 'signInRequests.email')
      .select(['signInCodes.email', 'seed'])
      .where('id', '=', requestId)
      .executeTakeFirst();
    if (!request) return null;
    const { email } = request;
    const code = codeFrom(request.seed);
    const text = [
      `Enter ${code} to sign in. The code works once, for ten minutes.`,
      `Or open this link within an hour:\n${publicUrl()}${PAGE_PATHS.SignIn}?${new URLSearchParams({ email, link })}`,
      `By signing in you accept the terms: ${publicUrl()}${PAGE_PATHS.Terms}`,
      'If you did not ask for it, ignore this message.',
    ].join('\n\n');
    return { recipient: email, subject: `${code} is your Game Classifieds code`, text };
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
