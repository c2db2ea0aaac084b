import type { Context } from '#server/context';
import { checkedTitle, TITLE, titleIn } from '#server/features/catalogue/games';
import { blockedEitherWay, holds } from '#server/features/members/blocks';
import { shownName } from '#server/features/members/standing';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs, queueUnlessQueued } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import type { Message } from '#server/infra/mail/transport';
import { conversationPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { nextMailAt, settleTakenNotices, takeDueNotices, takenNotices, type Pair } from './notices';

const NAMED_CONVERSATIONS = 20;

/** Messages stay in the app, behind sign-in. No member's own words, names included, are in the subject. */
async function compose(context: Context, pair: Pair): Promise<Message | null> {
  const { db, publicUrl } = context;
  const taken = takenNotices(context, pair);
  const named = await taken
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .innerJoin('ads', 'ads.id', 'conversations.adId')
    .innerJoin('games', 'games.id', 'ads.gameId')
    .select(['conversationId', ...TITLE, 'isProvisional'])
    .orderBy('takenId', 'desc')
    .limit(NAMED_CONVERSATIONS)
    .execute();
  const { email: recipient, t } = await findReader(context, pair.readerId);
  const sender = await db
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('id', '=', pair.senderId)
    .executeTakeFirstOrThrow();
  if (named.length === 0 || !recipient || !sender.email) return null;

  const { total } = await taken.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  const subject = t('mail.message.subject', {
    count: total,
    title: checkedTitle(t, named[0]),
  });
  const text = paragraphs(
    `${subject}.`,
    t('mail.message.from', { name: shownName(t, sender.displayName) }),
    ...named.map(({ conversationId, ...game }) =>
      t('mail.message.link', { title: titleIn(t, game), link: publicUrl() + conversationPath(String(conversationId)) }),
    ),
    total > named.length &&
      t('mail.message.more', { count: total - named.length, link: publicUrl() + PAGE_PATHS.Offers }),
  );
  return { recipient, subject, text, mentions: [sender.email] };
}

export const messageMail: Job<Pair> = mailJob<Pair>({
  name: 'message mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  compose: (outer, pair) =>
    inTransaction(outer, async context => {
      await takeDueNotices(context, pair);
      // Taken all the same, so that they are settled and the next message after an unblock gets its mail.
      if (await holds(context.db, blockedEitherWay(pair.readerId, pair.senderId))) return null;
      return compose(context, pair);
    }),
  async onOutcome(context, pair, outcome) {
    if (outcome === 'delayed') return;
    // A mail that was refused for good would be refused again.
    await settleTakenNotices(context, pair);
    await planMail(context, pair);
  },
});

/** Apart from the mail itself, whose sequence would make a mail that is due wait behind one that is not. */
export const messageMailTimer: Job<Pair> = {
  name: 'message mail timer',
  lane: 'mail',
  run: (outer, pair) => inTransaction(outer, context => planMail(context, pair)),
};

/** Queues the pair's next mail, or a timer for it. Their mails go singly, which keeps the hours right without a lock. */
export async function planMail(context: Transaction, pair: Pair): Promise<void> {
  const dueAt = await nextMailAt(context, pair);
  if (dueAt === null) return;
  const sequence = `message mail ${pair.readerId} ${pair.senderId}`;
  const delayMs = dueAt - context.now();
  if (delayMs <= 0) await queueJobs(context, messageMail, [{ payload: pair, sequence }]);
  else await queueUnlessQueued(context, messageMailTimer, { payload: pair, sequence: `${sequence} ${dueAt}`, delayMs });
}
