import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { eraseSavedMail, mailTag, savedMailFolder } from '#server/infra/mail/savedMail';
import type { Message } from '#server/infra/mail/transport';
import { DAY } from '#src/utils/rules/core/time';
import type { AddressPurpose } from '#src/utils/rules/member/accountInput';
import type { Translator } from '#src/utils/text/translator';
import { operatorAddress } from './operatorAddress';
import { CODE_LIFETIME, codeFrom } from './signInMail';

const NOTICE_LIFETIME = 7 * DAY;

async function aboutChange(
  context: Context,
  id: number,
  word: (t: Translator, change: Row<'addressChanges'>, email: string) => Pick<Message, 'subject' | 'text'>,
): Promise<Message | null> {
  const change = await context.db.selectFrom('addressChanges').selectAll().where('id', '=', id).executeTakeFirst();
  const { email, t } = change ? await findReader(context, change.userId) : { email: null, t: context.t };
  return change && email ? { recipient: change.address, mentions: [email], ...word(t, change, email) } : null;
}

/** It may reach a stranger, so it names no member. */
export const addressCodeMail = mailJob<number>({
  name: 'address code mail',
  lane: 'codes',
  lifetime: CODE_LIFETIME,
  compose: (context, id) =>
    aboutChange(context, id, (t, { seed, purpose }) => {
      const about = { code: codeFrom(seed ?? ''), site: context.settings.siteName };
      return {
        subject: t('mail.signIn.subject', about),
        text: t(`mail.address.code.${purpose as AddressPurpose}`, about),
      };
    }),
});

export const formerAddressMail = mailJob<number>({
  name: 'former address mail',
  lane: 'mail',
  lifetime: NOTICE_LIFETIME,
  compose: (context, id) =>
    aboutChange(context, id, (t, _change, email) => ({
      subject: t('mail.address.changed'),
      text: t('mail.address.notice', { site: context.settings.siteName, email, contact: operatorAddress(t, context) }),
    })),
  async onOutcome({ db }, id, outcome) {
    if (outcome !== 'delayed') await db.deleteFrom('addressChanges').where('id', '=', id).execute();
  },
});

/** Deleting the account would no longer find what was saved under the former address. */
export const eraseFormerMail: Job<string> = {
  name: 'erase a former address’s mail',
  lane: 'chores',
  run: ({ settings }, tag, { createdAt }) => eraseSavedMail(savedMailFolder(settings.dataDir), tag, createdAt),
};

export async function tellFormerAddress(context: Transaction, userId: number, address: string): Promise<void> {
  const { id } = await context.db
    .insertInto('addressChanges')
    .values({ userId, purpose: 'notice', address, expiresAt: context.now() + NOTICE_LIFETIME })
    .returning('id')
    .executeTakeFirstOrThrow();
  await queueJobs(context, eraseFormerMail, [{ payload: mailTag(address) }]);
  // A moment later, so that the notice itself is not among what is erased.
  await queueJobs({ ...context, now: () => context.now() + 1 }, formerAddressMail, [{ payload: id }]);
}
