// Offers read the same on screen and in mail.
import type { Party } from '#src/utils/rules/ad/adTerms';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import { platformName } from '#src/utils/rules/game/platforms';
import { formatMoney, type Translator } from '#src/utils/text/translator';
import type { Offer } from './offerViews';

/** A payment from the buyer to the seller (negative for the reverse), as one of them reads it. */
function paymentText(t: Translator, buyerPays: number, reader: Party): string {
  if (buyerPays === 0) return t('offer.noMoney');
  const readerPays = buyerPays > 0 === (reader === 'buyer');
  return t(readerPays ? 'offer.youPay' : 'offer.youGet', { amount: Math.abs(buyerPays) });
}

export interface Term {
  label: string;
  value: string;
}

export function totalTerm(t: Translator, buyerPays: number, reader: Party): Term {
  return { label: t('offer.total'), value: paymentText(t, buyerPays, reader) };
}

export function describeTerms(t: Translator, offer: Offer): Term[] {
  const terms: Term[] = [];
  if (offer.amount !== null) terms.push({ label: t('ad.price'), value: formatMoney(t, offer.amount) });
  if (offer.offeredPlatformId && offer.offeredCondition) {
    const copy = t('offer.offeredCopy', {
      title: offer.offeredGameTitle ?? '',
      platform: platformName(t, offer.offeredPlatformId),
      condition: conditionOn(t, offer.offeredPlatformId, offer.offeredCondition).label,
    });
    terms.push({ label: t('offer.exchangeFor'), value: copy });
  }
  if (offer.topUpAmount) {
    const buyerPays = offer.topUpPayer === 'buyer' ? offer.topUpAmount : -offer.topUpAmount;
    terms.push({ label: t('offer.topUp'), value: paymentText(t, buyerPays, offer.role) });
  }
  const delivery = offer.deliveryCost ? `, ${formatMoney(t, offer.deliveryCost)}` : '';
  terms.push({ label: t('offer.handover'), value: t(`method.${offer.handover}`) + delivery });
  terms.push(totalTerm(t, offer.total, offer.role));
  return terms;
}
