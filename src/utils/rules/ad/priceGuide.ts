import { toEuros } from '#src/utils/rules/core/money';
import type { PriceGuide, PriceRange } from './marketViews';

export const SOLD_FIGURE = {
  days: 365,
  deals: 3,
  /** Three accounts could make three deals among themselves. */
  members: 4,
  /** On one platform. Older deals would add cost and say nothing about today's price. */
  latestDeals: 500,
} as const;

/** How many copies there are at one price, in cents. */
export interface PriceCount {
  price: number;
  copies: number;
}

export interface Sale {
  price: number;
  sellerId: number;
  buyerId: number;
}

/** The median of an even count lies halfway between the middle two, to the cent. */
export function priceRange(prices: PriceCount[]): PriceRange | null {
  if (prices.length === 0) return null;
  const rising = [...prices].sort((a, b) => a.price - b.price);
  const count = rising.reduce((sum, { copies }) => sum + copies, 0);
  function priceAt(rank: number): number {
    let index = 0;
    for (let passed = rising[0].copies; passed <= rank; passed += rising[index].copies) index++;
    return rising[index].price;
  }
  const median = Math.round((priceAt(Math.floor((count - 1) / 2)) + priceAt(Math.floor(count / 2))) / 2);
  return { count, low: toEuros(priceAt(0)), median: toEuros(median), high: toEuros(priceAt(count - 1)) };
}

/** Two members count once, with their latest deal in either direction, so that repeating a deal moves nothing. */
export function soldRange(newestFirst: Sale[]): PriceRange | null {
  const latestByPair = new Map<string, PriceCount>();
  const members = new Set<number>();
  for (const { price, sellerId, buyerId } of newestFirst) {
    const pair = `${Math.min(sellerId, buyerId)} ${Math.max(sellerId, buyerId)}`;
    if (!latestByPair.has(pair)) latestByPair.set(pair, { price, copies: 1 });
    members.add(sellerId).add(buyerId);
  }
  const isEnough = latestByPair.size >= SOLD_FIGURE.deals && members.size >= SOLD_FIGURE.members;
  return isEnough ? priceRange([...latestByPair.values()]) : null;
}

/** In euros: what buyers have paid, or else what sellers ask. Null if nothing is known. */
export function usualPrice({ sold, asking }: Pick<PriceGuide, 'sold' | 'asking'>): number | null {
  return (sold ?? asking)?.median ?? null;
}
