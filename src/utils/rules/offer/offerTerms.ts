import {
  HANDOVER_IDS,
  handoversOf,
  listedPrice,
  type ExchangeMode,
  type Handover,
  type Party,
  type PriceMode,
} from '#src/utils/rules/ad/adTerms';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { centsOf, toEuros } from '#src/utils/rules/core/money';

export const OFFER_TYPES = ['price', 'exchange'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

/** "Buy" is a price offer of exactly the fixed price. */
export type OfferKind = 'buy' | 'price' | 'exchange';

export function offerKindsOf(ad: { priceMode: PriceMode; exchangeMode: ExchangeMode }): OfferKind[] {
  if (ad.priceMode === 'swap') return ['exchange'];
  const paying = ad.priceMode === 'fixed' ? 'buy' : 'price';
  return ad.exchangeMode === 'off' ? [paying] : [paying, 'exchange'];
}

/** Only cash on delivery adds a cost. The games go in one parcel, so the highest counts once. */
export function deliveryCostFor(handover: Handover, ads: { deliveryCost: number | null }[]): number | null {
  return handover === 'cod' ? Math.max(...ads.map(ad => ad.deliveryCost ?? 0)) : null;
}

export function commonHandovers(ads: Pick<Listing, 'inPerson' | 'codEnabled'>[]): Handover[] {
  return HANDOVER_IDS.filter(handover => ads.every(ad => handoversOf(ad).includes(handover)));
}

/** Where both ways are open, a deal farther away than this starts as one by post. */
const NEARBY_KM = 50;

export function suitedHandover(ways: Handover[], km: number | null): Handover {
  return km !== null && km > NEARBY_KM && ways.includes('cod') ? 'cod' : ways[0];
}

type Priced = Pick<Listing, 'priceMode' | 'price' | 'minOffer'>;

function sumOf<Item>(items: Item[], euros: (item: Item) => number | null): number {
  return toEuros(items.reduce((cents, item) => cents + centsOf(euros(item) ?? 0), 0));
}

/** In euros: what some ads ask together, and the least that they take. */
export function pricesOf(ads: Priced[]): { asked: number; least: number; isFixed: boolean } {
  return {
    asked: sumOf(ads, listedPrice),
    least: sumOf(ads, ad => (ad.priceMode === 'fixed' ? ad.price : ad.minOffer)),
    isFixed: ads.every(ad => ad.priceMode === 'fixed'),
  };
}

interface Payments {
  amount: number | null;
  topUpAmount: number | null;
  topUpPayer: Party | null;
  deliveryCost: number | null;
}

/** Euros that the buyer pays, delivery included; negative when the seller pays. */
export function offerTotal({ amount, topUpAmount, topUpPayer, deliveryCost }: Payments): number {
  const topUp = centsOf(topUpAmount ?? 0) * (topUpPayer === 'seller' ? -1 : 1);
  return toEuros(centsOf(amount ?? 0) + topUp + centsOf(deliveryCost ?? 0));
}
