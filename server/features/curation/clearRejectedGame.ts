import { findGame } from '#server/features/catalogue/games';
import { inWords, type Ruling } from '#server/features/moderation/log';
import { takeDownAdsFor } from '#server/features/moderation/takedowns/ads';
import { BY_MARKETPLACE, changeAd } from '#server/features/selling/changeAd';
import type { Transaction } from '#server/infra/db/transaction';
import { queueUnlessQueued } from '#server/infra/jobs/queue';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { mailJob, paragraphs } from '#server/infra/mail/mailJob';
import { findReader } from '#server/infra/mail/readers';
import { AD_TRANSITIONS, isOpen } from '#src/utils/rules/ad/adStates';
import { NO_TOP_UP } from '#src/utils/rules/core/fields';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { DAY, MINUTE } from '#src/utils/rules/core/time';
import type { Catalogue } from '#src/utils/text/keys';

interface Rejection {
  gameId: number;
  ruling: Ruling;
}

/** What a member has lost with the title: a wishlist item, or an ad's wish for an exchange. */
type Loss = keyof Catalogue['mail']['rejection']['lost'];

export const rejectionMail = mailJob<Rejection & { memberId: number; loss: Loss }>({
  name: 'rejection mail',
  lane: 'mail',
  lifetime: 7 * DAY,
  async compose(context, { gameId, ruling, memberId, loss }) {
    const { email, t } = await findReader(context, memberId);
    const game = await findGame(context.db, gameId);
    if (!email || !game) return null;
    const text = paragraphs(
      t(`mail.rejection.lost.${loss}`, { title: game.title }),
      t('account.reason', { reason: inWords(t, ruling).reason }),
      context.publicUrl() + PAGE_PATHS[loss === 'wish' ? 'Wishlist' : 'MyAds'],
    );
    return { recipient: email, subject: t('mail.rejection.subject'), text };
  },
});

/** The delay lets one mail cover all of a member's ads. */
function tell(context: Transaction, rejection: Rejection, memberId: number, loss: Loss): Promise<void> {
  const sequence = `rejection ${rejection.gameId} ${memberId} ${loss}`;
  return queueUnlessQueued(context, rejectionMail, {
    payload: { ...rejection, memberId, loss },
    sequence,
    delayMs: MINUTE,
  });
}

const NO_EXCHANGE = { exchangeMode: 'off', exchangeGameId: null, exchangePlatformId: null, ...NO_TOP_UP } as const;

/** Hides the ads for a rejected title. Whoever only wanted it loses that wish, and is told. */
export const clearRejectedGame = steppedJob<Rejection>(
  'clear a rejected game',
  rejection => [
    takeDownAdsFor(rejection.gameId, rejection.ruling, AD_TRANSITIONS.hide.from),
    eachRow({
      rows: ({ db }) => db.selectFrom('ads').selectAll().where('exchangeGameId', '=', rejection.gameId),
      async act(context, ad) {
        await changeAd(context, ad, NO_EXCHANGE, BY_MARKETPLACE);
        if (isOpen(ad.status)) await tell(context, rejection, ad.sellerId, 'exchange');
      },
    }),
    eachRow({
      rows: ({ db }) => db.selectFrom('wishes').select(['id', 'userId']).where('gameId', '=', rejection.gameId),
      async act(context, { id, userId }) {
        await context.db.deleteFrom('wishes').where('id', '=', id).execute();
        await tell(context, rejection, userId, 'wish');
      },
    }),
  ],
  { isWanted: async ({ db }, { gameId }) => (await findGame(db, gameId))?.isRejected === 1 },
);
