import { toEuros } from '#src/utils/rules/core/money';
import type { Figures, PriceRange } from './marketViews';

export const SOLD_FIGURE = {
  days: 365,
  deals: 3,
  /** Three accounts could make three deals among themselves. */
  members: 4,
  /** On one platform. Older deals would add cost and say nothing about today's price. */
  latestDeals: 500,
} as const;

/** On one platform, the newest. More would add cost and hardly move a median. */
export const ASKING_ADS = 500;

/** In cents. */
export interface Asked {
  price: number;
  sellerId: number;
}

export interface Sale extends Asked {
  buyerId: number;
}

/** That of an even count lies halfway between the middle two, to the cent. */
function medianOf(prices: number[]): number {
  const rising = [...prices].sort((a, b) => a - b);
  return Math.round((rising[Math.floor((rising.length - 1) / 2)] + rising[Math.floor(rising.length / 2)]) / 2);
}

function bySeller(all: Asked[]): number[][] {
  const prices = new Map<number, number[]>();
  for (const { sellerId, price } of all) if (!prices.get(sellerId)?.push(price)) prices.set(sellerId, [price]);
  return [...prices.values()];
}

function rangeOf(prices: number[], median: number): PriceRange {
  return {
    count: prices.length,
    low: toEuros(Math.min(...prices)),
    median: toEuros(median),
    high: toEuros(Math.max(...prices)),
  };
}

/** Each seller counts once, with their cheapest copy. */
export function askingRange(ads: Asked[]): PriceRange | null {
  const prices = bySeller(ads).map(own => Math.min(...own));
  return prices.length === 0 ? null : rangeOf(prices, medianOf(prices));
}

/**
 * Two members count once, with their latest deal in either direction, so that repeating a deal moves nothing. In the
 * median, each seller has one voice.
 */
export function soldRange(newestFirst: Sale[]): PriceRange | null {
  const latestByPair = new Map<string, Sale>();
  const members = new Set<number>();
  for (const sale of newestFirst) {
    const pair = `${Math.min(sale.sellerId, sale.buyerId)} ${Math.max(sale.sellerId, sale.buyerId)}`;
    if (!latestByPair.has(pair)) latestByPair.set(pair, sale);
    members.add(sale.sellerId).add(sale.buyerId);
  }
  if (latestByPair.size < SOLD_FIGURE.deals || members.size < SOLD_FIGURE.members) return null;
  const sales = [...latestByPair.values()];
  return rangeOf(
    sales.map(sale => sale.price),
    medianOf(bySeller(sales).map(medianOf)),
  );
}

/** In euros: what buyers have paid, or else what sellers ask. Null if nothing is known. */
export function usualPrice({ sold, asking }: Figures): number | null {
  return (sold ?? asking)?.median ?? null;
}
