import type { Listing } from '#src/utils/rules/ad/cardViews';
import type { Context } from '#server/context';
import { currentGameId } from '#server/features/catalogue/games';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { selectListings, toListing } from './cards';
import { isReserved } from './offerSql';

interface Wanted {
  gameId?: number;
  platformId?: PlatformId;
}

/** The member's ads that are free to go into a swap, newest first: every copy of one game, or else the last few. */
export async function listOfferableAds({ db, t }: Context, sellerId: number, wanted: Wanted): Promise<Listing[]> {
  const free = selectListings(db)
    .where('sellerId', '=', sellerId)
    .where('status', '=', 'active')
    .where(ad => ad.not(isReserved));

  if (!wanted.gameId)
    return (await free.orderBy('ads.id', 'desc').limit(LIMITS.newestAdsToOffer).execute()).map(row =>
      toListing(t, row),
    );

  // A seller has few ads for one game. An order or a platform in the query would tempt the planner to a wider index.
  const copies = await free.where('ads.gameId', '=', await currentGameId(db, wanted.gameId)).execute();
  return copies
    .filter(copy => !wanted.platformId || copy.platformId === wanted.platformId)
    .sort((a, b) => b.id - a.id)
    .slice(0, LIMITS.activeAdsForOneGame)
    .map(row => toListing(t, row));
}
