import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import { splitList } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import type { Market, PriceGuide } from '#src/utils/rules/ad/marketViews';
import { priceRange, soldRange } from '#src/utils/rules/ad/priceGuide';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { recentSales } from './sales';
import { countWishers } from './wishers';

/** The figures name nobody, so they are the same for every caller, whomever they have blocked. */
export async function readMarket(context: Context, id: number, asked?: PlatformId): Promise<Market> {
  const { db } = context;
  const game = await findGame(db, id);
  if (!game || game.isRejected) throw notFound('game');

  const asking = await db
    .selectFrom('askingPrices')
    .select(['platformId', 'price', 'copies'])
    .where('gameId', '=', game.id)
    .execute();
  // An ad keeps its platform if the catalogue drops it.
  const platforms = [...new Set([...splitList<PlatformId>(game.platforms), ...asking.map(row => row.platformId)])];
  const sales = await recentSales(context, game.id, platforms);
  const wishers = await countWishers(db, game.id);

  const guideOn = (platformId: PlatformId): PriceGuide => ({
    asking: priceRange(asking.filter(row => row.platformId === platformId)),
    sold: soldRange(sales.filter(sale => sale.platformId === platformId)),
    wantedBy: wishers.on(platformId),
  });
  return {
    ...(asked ? guideOn(asked) : { asking: priceRange(asking), sold: soldRange(sales), wantedBy: wishers.total }),
    platforms: platforms.map(platformId => ({ platformId, ...guideOn(platformId) })),
  };
}
