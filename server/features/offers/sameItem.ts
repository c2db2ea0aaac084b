import type { Context } from '#server/context';
import { findAd } from '#server/features/ads/store';
import { areOneGame } from '#server/features/catalogue/games';
import type { Row } from '#server/infra/db/schema';
import { isSameItem } from '#src/utils/rules/ad/adTerms';

type Item = Pick<Row<'ads'>, 'gameId' | 'platformId' | 'condition'>;

/** Two entries that were joined are one game, so a join changes no item. */
export async function isStillSameItem({ db }: Context, a: Item, b: Item): Promise<boolean> {
  return isSameItem({ ...a, gameId: b.gameId }, b) && areOneGame(db, a.gameId, b.gameId);
}

/** Whether the ad that an offer gives, if any, is still the copy that the offer describes. */
export async function isOfferedCopyUnchanged(context: Context, offer: Row<'offers'>): Promise<boolean> {
  const { offeredAdId, offeredGameId: gameId, offeredPlatformId: platformId, offeredCondition: condition } = offer;
  if (!offeredAdId || !gameId || !platformId || !condition) return true;
  return isStillSameItem(context, { gameId, platformId, condition }, await findAd(context, offeredAdId));
}
