import { matchesWish, type Wish, type WishedAd } from '#server/features/wishlist/wishMatch';
import { handoversOf, type ExchangeMode, type Handover } from '#src/utils/rules/ad/adTerms';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { suitedHandover } from '#src/utils/rules/offer/offerTerms';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';

/** Nobody is asked to meet farther away than this, unless a wish for one of the two games says so. */
const MEETING_KM = 100;

export interface SwapAd extends WishedAd {
  exchangeMode: ExchangeMode;
  exchangeGameId: number | null;
  exchangePlatformId: PlatformId | null;
  inPerson: number | boolean;
}

/** An active, unreserved ad, with its seller's wishlist and home. */
export interface SwapSide {
  ad: SwapAd;
  wishes: Pick<Wish, 'gameId' | 'platformId' | 'maxKm' | 'region' | 'boxedOnly'>[];
  home: Position | null;
}

export interface SwapMatch {
  km: number;
  handover: Handover;
}

/** Null unless each side wants the other's game, and both meet in person or both post. Blocks are the caller's. */
export function swapBetween(one: SwapSide, other: SwapSide): SwapMatch | null {
  const [a, b] = [one.ad, other.ad];
  if (a.sellerId === b.sellerId || !wants(one, b) || !wants(other, a)) return null;
  const km = kmBetween(toPoint(a), toPoint(b));
  const isInReach = km <= MEETING_KM || wouldTravel(one, b, km) || wouldTravel(other, a, km);
  const ways = handoversOf({
    inPerson: Boolean(a.inPerson && b.inPerson && isInReach),
    codEnabled: Boolean(a.codEnabled && b.codEnabled),
  });
  return ways.length > 0 ? { km, handover: suitedHandover(ways, km) } : null;
}

function wouldTravel({ wishes }: SwapSide, offered: SwapAd, km: number): boolean {
  return wishes.some(wish => wish.gameId === offered.gameId && (wish.maxKm ?? 0) >= km);
}

function wants({ ad, wishes, home }: SwapSide, offered: SwapAd): boolean {
  // A highest price is for buying, so it does not count here.
  if (ad.exchangeMode === 'any')
    return wishes.some(
      wish =>
        wish.gameId === offered.gameId && matchesWish(offered, { ...wish, userId: ad.sellerId, maxPrice: null }, home),
    );
  return (
    ad.exchangeMode === 'specific' &&
    ad.exchangeGameId === offered.gameId &&
    (ad.exchangePlatformId ?? offered.platformId) === offered.platformId
  );
}
