import { sql } from 'kysely';
import type { Context } from '#server/context';
import { type Sale, SOLD_FIGURE } from '#src/utils/rules/ad/priceGuide';
import { DAY } from '#src/utils/rules/core/time';
import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface DatedSale extends Sale {
  id: number;
  platformId: PlatformId;
  completedAt: number;
}

/**
 * A game's completed deals for money, newest first. An offer holds the amount after counters, without delivery, and the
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
      .selectFrom('offers')
      .select(['id', 'adId', 'sellerId', 'buyerId', 'platformId', 'amount', 'completedAt'])
      .where('gameId', '=', gameId)
      .where('platformId', '=', platformId)
      // Written into the SQL, for the partial index.
      .where('type', '=', sql.lit('price'))
      .where('completedAt', '>', now() - SOLD_FIGURE.days * DAY)
      .orderBy('completedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(SOLD_FIGURE.latestDeals);
    const found = await db
      .selectFrom(latest.as('deal'))
      .innerJoin('ads', 'ads.id', 'deal.adId')
      .innerJoin('users as seller', 'seller.id', 'deal.sellerId')
      .innerJoin('users as buyer', 'buyer.id', 'deal.buyerId')
      .select(['deal.id', 'deal.sellerId', 'deal.buyerId', 'deal.platformId', 'amount as price', 'completedAt'])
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
