// A seller can have only so many active ads for one game.
import { LIMITS } from '#src/utils/rules/core/limits';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY, MINUTE } from '#src/utils/rules/core/time';
import { phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { countAds } from '#server/features/ads/store';
import { findGame } from '#server/features/catalogue/games';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueUnlessQueued } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';

type Copies = Pick<Row<'ads'>, 'sellerId' | 'gameId'>;

export const TOO_MANY_COPIES = phrase('refusal.tooManyCopies', { max: LIMITS.activeAdsForOneGame });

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
  async compose(context, { sellerId, gameId }) {
    const { email, t } = await findReader(context, sellerId);
    const game = await findGame(context.db, gameId);
    if (!email || !game) return null;

    const link = `${context.publicUrl()}${PAGE_PATHS.MyAds}?tab=paused`;
    const text = t('mail.noRoom.text', { max: LIMITS.activeAdsForOneGame, title: game.title, link });
    return { recipient: email, subject: t('mail.noRoom.subject'), text };
  },
});

export function tellOfNoRoom(context: Transaction, { sellerId, gameId }: Copies): Promise<void> {
  const sequence = `no room ${sellerId} ${gameId}`;
  return queueUnlessQueued(context, noRoomMail, { payload: { sellerId, gameId }, sequence, delayMs: MAIL_DELAY_MS });
}
