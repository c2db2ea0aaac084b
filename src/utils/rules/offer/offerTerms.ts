import type { ExchangeMode, Handover, Party, PriceMode } from '#src/utils/rules/ad/adTerms';
import { centsOf, toEuros } from '#src/utils/rules/core/money';

export const OFFER_TYPES = ['price', 'exchange'] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

/** "Buy" is a price offer of exactly the fixed price. */
export type OfferKind = 'buy' | 'price' | 'exchange';

export function offerKindsOf(ad: { priceMode: PriceMode; exchangeMode: ExchangeMode }): OfferKind[] {
  const paying = ad.priceMode === 'fixed' ? 'buy' : 'price';
  return ad.exchangeMode === 'off' ? [paying] : [paying, 'exchange'];
}

/** Only cash on delivery adds the ad's delivery cost to an offer. */
export function deliveryCostFor(handover: Handover, adCost: number | null): number | null {
  return handover === 'cod' ? adCost : null;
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
