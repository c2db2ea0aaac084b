import type { Condition, PriceMode } from '#src/utils/rules/ad/adTerms';
import { gradeOf, type Region } from '#src/utils/rules/ad/copyFacts';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { kmBetween, toPoint, type Position } from '#src/utils/rules/place/distance';

/** Prices are in cents. */
export interface Wish {
  userId: number;
  gameId: number;
  platformId: PlatformId | null;
  maxPrice: number | null;
  maxKm: number | null;
  region: Region | null;
  boxedOnly: number | boolean;
  nearLat?: number | null;
  nearLng?: number | null;
}

export interface WishedAd extends Position {
  sellerId: number;
  gameId: number;
  platformId: PlatformId;
  condition: Condition;
  region: Region | null;
  priceMode: PriceMode;
  price: number | null;
  minOffer: number | null;
  codEnabled: number | boolean;
}

export function centreOf({ nearLat: lat = null, nearLng: lng = null }: Wish, home: Position | null): Position | null {
  return lat === null || lng === null ? home : { lat, lng };
}

/** Whether an ad is what a member who lives at `home` wants. */
export function matchesWish(ad: WishedAd, wish: Wish, home: Position | null): boolean {
  if (ad.sellerId === wish.userId || ad.gameId !== wish.gameId) return false;
  if (wish.platformId !== null && ad.platformId !== wish.platformId) return false;
  if ((wish.region && ad.region !== wish.region) || (wish.boxedOnly && gradeOf(ad.condition) === 'loose')) return false;
  // Whatever a seller who takes offers asks, the least that they accept is what counts.
  const leastPrice = (ad.priceMode === 'fixed' ? ad.price : ad.minOffer) ?? 0;
  if (wish.maxPrice !== null && (ad.priceMode === 'swap' || leastPrice > wish.maxPrice)) return false;
  const centre = centreOf(wish, home);
  if (wish.maxKm === null || ad.codEnabled || !centre) return true;
  return kmBetween(toPoint(centre), toPoint(ad)) <= wish.maxKm;
}
