import type { Context } from '#server/context';
import { TITLE, titleIn } from '#server/features/catalogue/games';
import { operatorAddress } from '#server/features/members/operatorAddress';
import { logAction, type Ruling } from '#server/features/moderation/log';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { translatorForReader } from '#server/infra/mail/readers';
import { adPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS, RESTRICTIONS, type ModerationAction } from '#src/utils/rules/moderation/moderationTerms';
import type { Catalogue } from '#src/utils/text/keys';
import type { Translator } from '#src/utils/text/translator';

type Decision = keyof Catalogue['mail']['decision'] & ModerationAction;

/** What the Digital Services Act calls a statement of reasons. */
function statement(t: Translator, context: Context, entryId: number, reason: string): string {
  const [terms, contact] = [context.publicUrl() + PAGE_PATHS.Terms, operatorAddress(t, context)];
  return paragraphs(
    reason && t('account.reason', { reason }),
    t('mail.decision.statement', { terms, days: OBJECTION_DAYS, id: entryId, contact }),
  );
}

export const takedownMail = mailJob<{ entryId: number; decision: Decision }>({
  name: 'takedown mail',
  lane: 'mail',
  lifetime: 30 * DAY,
  async compose(context, { entryId, decision }) {
    const entry = await context.db
      .selectFrom('moderationLog as entry')
      .innerJoin('users', 'users.id', 'entry.memberId')
      .leftJoin('ads', 'ads.id', 'entry.adId')
      .leftJoin('games', 'games.id', 'ads.gameId')
      .select(['email', 'language', 'reason', 'adId', ...TITLE, 'isHiddenWithSeller'])
      .where('entry.id', '=', entryId)
      .executeTakeFirst();
    if (!entry?.email) return null;
    const t = translatorForReader(context, entry.language);
    const subject = t(`mail.decision.${decision}.subject`);
    const text = paragraphs(
      `${subject}. ${t(`mail.decision.${decision}.effect`, { days: OBJECTION_DAYS })}`,
      entry.adId &&
        t('mail.decision.ad', {
          title: titleIn(t, { title: entry.title ?? '', localTitles: entry.localTitles ?? '' }),
          link: context.publicUrl() + adPath(String(entry.adId)),
        }),
      decision === 'restore' && entry.isHiddenWithSeller && t('mail.decision.waitsForSeller'),
      // The reason for undoing is a note for the log.
      RESTRICTIONS.includes(decision) && statement(t, context, entryId, entry.reason),
    );
    return { recipient: entry.email, subject, text };
  },
});

/** A member's mails go out in the order of the decisions. */
export async function logAndTell(
  context: Transaction,
  decision: Decision,
  ruling: Ruling,
  subject: { memberId: number; adId?: number; ratingId?: number },
): Promise<void> {
  const entryId = await logAction(context, decision, ruling, subject);
  await queueJobs(context, takedownMail, [
    { payload: { entryId, decision }, sequence: `decisions ${subject.memberId}` },
  ]);
}
