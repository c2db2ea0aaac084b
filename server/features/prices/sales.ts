import type { Context } from '#server/context';
import type { Condition } from '#src/utils/rules/ad/adTerms';
import { SOLD_FIGURE, type Sale } from '#src/utils/rules/ad/priceGuide';
import { DAY } from '#src/utils/rules/core/time';
import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface DatedSale extends Sale {
  id: number;
  platformId: PlatformId;
  condition: Condition;
  completedAt: number;
}

/**
 * The completed sales of a game by itself, newest first. An offer holds the amount after counters, without delivery, and the
 * game and platform that it was made on. A deal is left out if its ad was taken down or either side is suspended.
 */
export async function recentSales(
  { db, now, pause }: Context,
  gameId: number,
  platforms: PlatformId[],
): Promise<DatedSale[]> {
  const sales: DatedSale[] = [];
  for (const platformId of platforms) {
    const latest = db
      .selectFrom('offerItems')
      .select(['offerId as id', 'adId', 'platformId', 'condition', 'countedAt'])
      .where('gameId', '=', gameId)
      .where('platformId', '=', platformId)
      .where('countedAt', '>', now() - SOLD_FIGURE.days * DAY)
      .orderBy('countedAt', 'desc')
      .orderBy('offerId', 'desc')
      .limit(SOLD_FIGURE.latestDeals);
    const found = await db
      .selectFrom(latest.as('deal'))
      .innerJoin('offers', 'offers.id', 'deal.id')
      .innerJoin('ads', 'ads.id', 'deal.adId')
      .innerJoin('users as seller', 'seller.id', 'offers.sellerId')
      .innerJoin('users as buyer', 'buyer.id', 'offers.buyerId')
      .select([
        'deal.id',
        'offers.sellerId',
        'offers.buyerId',
        'deal.platformId',
        'deal.condition',
        'amount as price',
        'completedAt',
      ])
      .where('ads.hiddenAt', 'is', null)
      .where('seller.suspendedAt', 'is', null)
      .where('buyer.suspendedAt', 'is', null)
      .$narrowType<{ price: number; completedAt: number }>()
      .execute();
    sales.push(...found);
    if (found.length > 0) await pause();
  }
  return sales.sort((a, b) => b.completedAt - a.completedAt || b.id - a.id);
}
