// A seller can have only so many active ads for one game.
import type { Context } from '#server/context';
import { countAds } from '#server/features/ads/store';
import { findGame } from '#server/features/catalogue/games';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueUnlessQueued } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY, MINUTE } from '#src/utils/rules/core/time';

type Copies = Pick<Row<'ads'>, 'sellerId' | 'gameId'>;

export const TOO_MANY_COPIES = `You can have ${LIMITS.activeAdsForOneGame} active ads for one game. Pause or delete one first`;

/** Lets one mail cover all the ads of one change. */
const MAIL_DELAY_MS = MINUTE;

export async function hasRoomFor({ db }: Context, { sellerId, gameId }: Copies): Promise<boolean> {
  const copies = db.selectFrom('ads').where('sellerId', '=', sellerId).where('gameId', '=', gameId);
  return (await countAds(copies.where('status', '=', 'active'))) < LIMITS.activeAdsForOneGame;
}

export const noRoomMail = mailJob<Copies>({
  name: 'no room mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  async compose({ db, publicUrl }, { sellerId, gameId }) {
    const { email } = await db.selectFrom('users').select('email').where('id', '=', sellerId).executeTakeFirstOrThrow();
    const game = await findGame(db, gameId);
    if (!email || !game) return null;
    const text = [
      `You can have ${LIMITS.activeAdsForOneGame} active ads for one game. A moderator has restored an ad or merged two games, which gave you more for ${game.title}, so the others are paused.`,
      `You can resume them once there is room:\n${publicUrl()}${PAGE_PATHS.MyAds}?tab=paused`,
    ].join('\n\n');
    return { recipient: email, subject: 'Some of your ads are paused', text };
  },
});

export function tellOfNoRoom(context: Transaction, { sellerId, gameId }: Copies): Promise<void> {
  const sequence = `no room ${sellerId} ${gameId}`;
  return queueUnlessQueued(context, noRoomMail, { payload: { sellerId, gameId }, sequence, delayMs: MAIL_DELAY_MS });
}
