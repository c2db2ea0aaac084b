import type { Context } from '#server/context';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { readGame } from './games';

const MAX_NAMED = 50;

export interface Arrival {
  gameId: number;
  platformId: PlatformId | null;
}

interface News {
  memberId: number;
  named: Arrival[];
  others: number;
  /** Whether the member had listed any of them anyway. */
  hadListed: boolean;
}

async function lineFor(context: Context, { gameId, platformId }: Arrival): Promise<string> {
  const { title, releaseYear, platforms } = await readGame(context, gameId);
  const names = (platformId ? [platformId] : platforms).map(id => platformName(context.t, id, 'name'));
  return `- ${title}${releaseYear ? ` (${releaseYear})` : ''}: ${names.join(', ')}`;
}

/** It gives the catalogue's titles, and nothing that a member typed. */
export const requestMail = mailJob<News>({
  name: 'request mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  async compose(context, { memberId, named, others, hadListed }) {
    const { email, t } = await findReader(context, memberId);
    if (!email) return null;
    // Several requests may have meant one game.
    const lines = [...new Set(await Promise.all(named.map(arrival => lineFor({ ...context, t }, arrival))))];
    if (others > 0) lines.push(t('mail.andMore', { count: others }));
    const subject = t('mail.request.subject', { count: lines.length });
    const text = paragraphs(
      `${subject}:`,
      lines.join('\n'),
      hadListed && t('mail.request.alreadyListed'),
      t('mail.request.sell', { link: context.publicUrl() + PAGE_PATHS.Wizard }),
    );
    return { recipient: email, subject, text };
  },
});

export async function announceArrivals(
  context: Transaction,
  memberId: number,
  arrivals: Arrival[],
  hadListed: boolean,
): Promise<void> {
  if (arrivals.length === 0) return;
  const named = arrivals.slice(0, MAX_NAMED);
  await queueJobs(context, requestMail, [
    { payload: { memberId, named, others: arrivals.length - named.length, hadListed } },
  ]);
}
