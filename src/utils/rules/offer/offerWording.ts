// Offers read the same on screen and in mail.
import { conditionsOn, HANDOVERS, type Party } from '#src/utils/rules/ad/adTerms';
import { formatMoney } from '#src/utils/rules/core/money';
import { platformName } from '#src/utils/rules/game/platforms';
import type { Offer } from './offerViews';

/** A payment from the buyer to the seller (negative for the reverse), as one of them reads it. */
function paymentText(buyerPays: number, reader: Party): string {
  if (buyerPays === 0) return 'No money changes hands';
  const readerPays = buyerPays > 0 === (reader === 'buyer');
  return `${readerPays ? 'You pay' : 'You get'} ${formatMoney(Math.abs(buyerPays))}`;
}

export interface Term {
  label: string;
  value: string;
}

export function totalTerm(buyerPays: number, reader: Party): Term {
  return { label: 'Total', value: paymentText(buyerPays, reader) };
}

export function describeTerms(offer: Offer): Term[] {
  const terms: Term[] = [];
  if (offer.amount !== null) terms.push({ label: 'Price', value: formatMoney(offer.amount) });
  if (offer.offeredPlatformId && offer.offeredCondition) {
    const { label } = conditionsOn(offer.offeredPlatformId)[offer.offeredCondition];
    const facts = `${platformName(offer.offeredPlatformId)}, ${label.toLowerCase()}`;
    terms.push({ label: 'Swap for', value: `${offer.offeredGameTitle} (${facts})` });
  }
  if (offer.topUpAmount) {
    const buyerPays = offer.topUpPayer === 'buyer' ? offer.topUpAmount : -offer.topUpAmount;
    terms.push({ label: 'Top-up', value: paymentText(buyerPays, offer.role) });
  }
  const delivery = offer.deliveryCost ? `, ${formatMoney(offer.deliveryCost)}` : '';
  terms.push({ label: 'Handover', value: HANDOVERS[offer.handover] + delivery });
  terms.push(totalTerm(offer.total, offer.role));
  return terms;
}
