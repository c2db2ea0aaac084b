import type { Context } from '#server/context';
import { logAction, type Ruling } from '#server/features/moderation/log';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { adPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { OBJECTION_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const DECISIONS = {
  hide: {
    subject: 'Your ad was taken down',
    effect: `Nobody else can see it, and its open offers have ended. Its photos are kept for ${OBJECTION_DAYS} days.`,
  },
  restore: {
    subject: 'Your ad was restored',
    effect: 'The decision to take it down has been reversed. Offers that ended then stay ended.',
  },
  suspend: {
    subject: 'Your account is suspended',
    effect:
      'Your ads are taken down, your open offers and deals have ended, and you cannot publish, offer or write until the suspension is lifted. You can still sign in, and download or delete your data. Deleting the account does not lift the suspension.',
  },
  reinstate: {
    subject: 'Your account is no longer suspended',
    effect: 'The ads that the suspension took down are back. Offers that ended then stay ended.',
  },
};
type Decision = keyof typeof DECISIONS;

/** What the Digital Services Act calls a statement of reasons. */
function statement({ settings, publicUrl }: Context, entryId: number, reason: string): string[] {
  const contact = settings.operator.email ?? `the address in the imprint, ${publicUrl()}${PAGE_PATHS.Imprint}`;
  return [
    reason && `Reason: ${reason}`,
    `A person made this decision, not a program. Its ground is our terms:\n${publicUrl()}${PAGE_PATHS.Terms}`,
    `You can object within ${OBJECTION_DAYS} days, free of charge. Name decision ${entryId}, say why it is wrong, and write to ${contact}`,
    'You can also turn to an out-of-court dispute settlement body, or to a court.',
  ];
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
      .select(['email', 'reason', 'adId', 'title', 'isHiddenWithSeller'])
      .where('entry.id', '=', entryId)
      .executeTakeFirst();
    if (!entry?.email) return null;
    const { subject, effect } = DECISIONS[decision];
    const paragraphs = [
      `${subject}. ${effect}`,
      entry.adId && `Ad: ${entry.title}\n${context.publicUrl()}${adPath(String(entry.adId))}`,
      decision === 'restore' && entry.isHiddenWithSeller && 'It will show again once your suspension is lifted.',
      // The reason for undoing is a note for the log.
      ...(decision === 'hide' || decision === 'suspend' ? statement(context, entryId, entry.reason) : []),
    ];
    return { recipient: entry.email, subject, text: paragraphs.filter(Boolean).join('\n\n') };
  },
});

/** A member's mails go out in the order of the decisions. */
export async function logAndTell(
  context: Transaction,
  decision: Decision,
  ruling: Ruling,
  subject: { memberId: number; adId?: number },
): Promise<void> {
  const entryId = await logAction(context, decision, ruling, subject);
  await queueJobs(context, takedownMail, [
    { payload: { entryId, decision }, sequence: `decisions ${subject.memberId}` },
  ]);
}
