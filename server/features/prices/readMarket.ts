import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import { splitList } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import type { Condition } from '#src/utils/rules/ad/adTerms';
import { gradeOf, GRADES } from '#src/utils/rules/ad/copyFacts';
import type { Figures, Market, PriceGuide } from '#src/utils/rules/ad/marketViews';
import { ASKING_ADS, askingRange, soldRange } from '#src/utils/rules/ad/priceGuide';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { recentSales } from './sales';
import { countWishers } from './wishers';

interface Copy {
  platformId: PlatformId;
  condition: Condition;
}

interface Options {
  platform?: PlatformId;
  /** Their ads are left out, so that a seller is not advised by their own prices. */
  withoutSeller?: number;
}

/** The figures name nobody, so they do not depend on whom the caller has blocked. */
export async function readMarket(
  context: Context,
  id: number,
  { platform, withoutSeller = 0 }: Options,
): Promise<Market> {
  const { db } = context;
  const game = await findGame(db, id);
  if (!game || game.isRejected) throw notFound('game');

  const platforms = splitList<PlatformId>(game.platforms);
  const priced = db
    .selectFrom('ads')
    .select(['sellerId', 'platformId', 'condition', 'price'])
    .where('gameId', '=', game.id)
    .where('status', '=', 'active')
    .where('price', 'is not', null)
    .where('sellerId', '!=', withoutSeller)
    .orderBy('id', 'desc')
    .limit(ASKING_ADS)
    .$narrowType<{ price: number }>();
  let ads = await priced.execute();
  if (ads.length === ASKING_ADS) {
    ads = [];
    for (const platformId of platforms) ads.push(...(await priced.where('platformId', '=', platformId).execute()));
  }
  // An ad keeps its platform if the catalogue drops it.
  const shown = [...new Set([...platforms, ...ads.map(ad => ad.platformId)])];
  const sales = await recentSales(context, game.id, shown);
  const wishers = await countWishers(db, game.id);

  const figuresOf = (fits: (copy: Copy) => boolean): Figures => ({
    asking: askingRange(ads.filter(fits)),
    sold: soldRange(sales.filter(fits)),
  });
  function guideOn(platformId?: PlatformId): PriceGuide {
    const isOnIt = (copy: Copy): boolean => !platformId || copy.platformId === platformId;
    const [loose, boxed, sealed] = GRADES.map(grade =>
      figuresOf(copy => isOnIt(copy) && gradeOf(copy.condition) === grade),
    );
    return {
      ...figuresOf(isOnIt),
      grades: { loose, boxed, sealed },
      wantedBy: platformId ? wishers.on(platformId) : wishers.total,
    };
  }
  return { ...guideOn(platform), platforms: shown.map(platformId => ({ platformId, ...guideOn(platformId) })) };
}
