import type { Ruling } from '#server/features/moderation/log';
import { hideAd } from '#server/features/moderation/takedowns/ads';
import { ROWS_PER_STEP, steppedJob } from '#server/infra/jobs/steps';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';

/** Each ends its offers and queues a mail. */
const ADS_PER_STEP = 5;

/** Hides the ads that show a rejected title, which tells their sellers why, and takes it off wishlists. */
export const clearRejectedGame = steppedJob<{ gameId: number; ruling: Ruling }>(
  'clear a rejected game',
  async (context, work) => {
    const { db } = context;
    const ads = await db
      .selectFrom('ads')
      .select('id')
      .where(ad => ad('gameId', '=', work.gameId).or('exchangeGameId', '=', work.gameId))
      // One that a suspension took down would otherwise come back with its seller.
      .where(ad =>
        ad('status', 'in', AD_TRANSITIONS.hide.from).or(ad('status', '=', 'hidden').and('isHiddenWithSeller', '=', 1)),
      )
      .limit(ADS_PER_STEP)
      .execute();
    for (const { id } of ads) await hideAd(context, id, work.ruling);
    if (ads.length === ADS_PER_STEP) return work;

    const wishes = db.selectFrom('wishes').select('id').where('gameId', '=', work.gameId).limit(ROWS_PER_STEP);
    const { numDeletedRows } = await db.deleteFrom('wishes').where('id', 'in', wishes).executeTakeFirst();
    return numDeletedRows >= ROWS_PER_STEP ? work : null;
  },
);
