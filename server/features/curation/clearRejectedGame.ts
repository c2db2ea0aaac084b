import type { Ruling } from '#server/features/moderation/log';
import { takeDown } from '#server/features/moderation/takedowns/ads';
import { deleteRows, eachRow } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import { AD_TRANSITIONS } from '#src/utils/rules/ad/adStates';

/** Hides the ads that show a rejected title, which tells their sellers why, and takes it off wishlists. */
export const clearRejectedGame = steppedJob<{ gameId: number; ruling: Ruling }>(
  'clear a rejected game',
  ({ gameId, ruling }) => [
    eachRow({
      rows: ({ db }) =>
        db
          .selectFrom('ads')
          .selectAll()
          .where(ad => ad('gameId', '=', gameId).or('exchangeGameId', '=', gameId))
          // One that a suspension took down would otherwise come back with its seller.
          .where(ad =>
            ad('status', 'in', AD_TRANSITIONS.hide.from).or(
              ad('status', '=', 'hidden').and('isHiddenWithSeller', '=', 1),
            ),
          ),
      act: (context, ad) => takeDown(context, ad, ruling),
    }),
    deleteRows('wishes', wish => wish('gameId', '=', gameId)),
  ],
);
