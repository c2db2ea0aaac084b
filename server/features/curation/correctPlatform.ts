import type { Cause } from '#server/features/selling/cause';
import { changeAd } from '#server/features/selling/changeAd';
import { eachRow, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import type { PlatformId } from '#src/utils/rules/game/platforms';

/** A member named the wrong platform for a provisional game. */
export interface Correction {
  from: PlatformId;
  to: PlatformId;
}

const CORRECTED: Cause = { by: 'marketplace', reason: 'corrected' };

/** Moves the game's ads and wishes. Offers keep the terms that they were made on, so the pending ones end. */
export function correctionStages(gameId: number, { from, to }: Correction): Stage[] {
  const adsBy = (game: 'gameId' | 'exchangeGameId', platform: 'platformId' | 'exchangePlatformId'): Stage =>
    eachRow({
      rows: ({ db }) => db.selectFrom('ads').selectAll().where(game, '=', gameId).where(platform, '=', from),
      act: (context, ad) => changeAd(context, ad, { [platform]: to }, CORRECTED),
    });
  const wishes = eachRow({
    rows: ({ db }) => db.selectFrom('wishes').selectAll().where('gameId', '=', gameId).where('platformId', '=', from),
    async act({ db }, { id, userId }) {
      await db
        .deleteFrom('wishes')
        .where(twin => twin.and({ userId, gameId, platformId: to }))
        .execute();
      await db.updateTable('wishes').set({ platformId: to }).where('id', '=', id).execute();
    },
  });
  return [wishes, adsBy('gameId', 'platformId'), adsBy('exchangeGameId', 'exchangePlatformId')];
}

export const correctPlatform = steppedJob<{ gameId: number; correction: Correction }>(
  'correct a platform',
  ({ gameId, correction }) => correctionStages(gameId, correction),
);
