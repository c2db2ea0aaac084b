import type { Db } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { count } from '#server/infra/text/terminal';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY } from '#src/utils/rules/core/time';
import { type PlatformId, PLATFORMS } from '#src/utils/rules/game/platforms';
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

async function lineFor(db: Db, { gameId, platformId }: Arrival): Promise<string> {
  const { title, releaseYear, platforms } = await readGame(db, gameId);
  const names = (platformId ? [platformId] : platforms).map(id => PLATFORMS[id].name);
  return `- ${title}${releaseYear ? ` (${releaseYear})` : ''}: ${names.join(', ')}`;
}

/** It gives the catalogue's titles, and nothing that a member typed. */
export const requestMail = mailJob<News>({
  name: 'request mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  async compose({ db, publicUrl }, { memberId, named, others, hadListed }) {
    const { email } = await db.selectFrom('users').select('email').where('id', '=', memberId).executeTakeFirstOrThrow();
    if (!email) return null;
    // Several requests may have meant one game.
    const lines = [...new Set(await Promise.all(named.map(arrival => lineFor(db, arrival))))];
    if (others > 0) lines.push(`- and ${count(others)} more`);
    const subject = `${lines.length === 1 ? 'A game you asked for is' : 'Games you asked for are'} in the catalogue`;
    const text = [
      `${subject}:`,
      lines.join('\n'),
      hadListed && 'What you have already listed now shows under the catalogue’s title. You need not list it again.',
      `Sell a game:\n${publicUrl()}${PAGE_PATHS.Wizard}`,
    ];
    return { recipient: email, subject, text: text.filter(Boolean).join('\n\n') };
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
