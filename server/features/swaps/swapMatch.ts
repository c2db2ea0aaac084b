import { matchesWish, type Wish, type WishedAd } from '#server/features/wishlist/wishMatch';
import type { ExchangeMode, Handover } from '#src/utils/rules/ad/adTerms';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { kmBetween, type Position, toPoint } from '#src/utils/rules/place/distance';

/** Where both ways are open, a swap farther away than this starts as one by post. */
const MEETING_KM = 50;

export interface SwapAd extends WishedAd {
  exchangeMode: ExchangeMode;
  exchangeGameId: number | null;
  exchangePlatformId: PlatformId | null;
  inPerson: number | boolean;
}

/** An active, unreserved ad, with its seller's wishlist and home. */
export interface SwapSide {
  ad: SwapAd;
  wishes: Pick<Wish, 'gameId' | 'platformId' | 'maxKm'>[];
  home: Position | null;
}

export interface SwapMatch {
  km: number;
  handover: Handover;
}

/** Null unless each side wants the other's game, and both meet in person or both post. Blocks are the caller's. */
export function swapBetween(one: SwapSide, other: SwapSide): SwapMatch | null {
  const [a, b] = [one.ad, other.ad];
  const [canMeet, canPost] = [a.inPerson && b.inPerson, a.codEnabled && b.codEnabled];
  if (a.sellerId === b.sellerId || !(canMeet || canPost) || !wants(one, b) || !wants(other, a)) return null;
  const km = kmBetween(toPoint(a), toPoint(b));
  return { km, handover: canMeet && (km <= MEETING_KM || !canPost) ? 'in_person' : 'cod' };
}

function wants({ ad, wishes, home }: SwapSide, offered: SwapAd): boolean {
  // A highest price is for buying, so it does not count here.
  if (ad.exchangeMode === 'any')
    return wishes.some(
      ({ gameId, platformId, maxKm }) =>
        gameId === offered.gameId &&
        matchesWish(offered, { userId: ad.sellerId, gameId, platformId, maxKm, maxPrice: null }, home),
    );
  return (
    ad.exchangeMode === 'specific' &&
    ad.exchangeGameId === offered.gameId &&
    (ad.exchangePlatformId ?? offered.platformId) === offered.platformId
  );
}
