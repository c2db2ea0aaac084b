// Offers read the same on screen and in mail.
import type { Party } from '#src/utils/rules/ad/adTerms';
import { conditionOn, manualText } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { isForAdults } from '#src/utils/rules/game/ageRatings';
import { platformName } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import { formatMoney, type Translator } from '#src/utils/text/translator';
import type { Offer, OfferItem } from './offerViews';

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

export function itemsOf<Item extends { owner: Party }>(offer: { items: Item[] }, owner: Party): Item[] {
  return offer.items.filter(item => item.owner === owner);
}

/** The first game's title, and how many more the seller gives. */
export function bundleTitle(t: Translator, title: string, offer: Offer): string {
  const count = itemsOf(offer, 'seller').length - 1;
  return count > 0 ? t('offer.andMore', { title, count }) : title;
}

function copiesText(t: Translator, items: OfferItem[]): string {
  const copyText = ({ title, platformId, condition, edition, region, hasManual }: OfferItem): string =>
    t('offer.offeredCopy', {
      title,
      platform: platformName(t, platformId),
      condition: dotted(
        conditionOn(t, platformId, condition).label,
        region && REGION_NAMES[region],
        manualText(t, hasManual),
        edition,
      ),
    });
  return items.map(copyText).join(' + ');
}

export function describeTerms(t: Translator, offer: Offer): Term[] {
  const terms: Term[] = [];
  const [wanted, given] = [itemsOf(offer, 'seller'), itemsOf(offer, 'buyer')];
  if (wanted.length > 1)
    terms.push({ label: t('offer.games', { count: wanted.length }), value: copiesText(t, wanted) });
  if (offer.amount !== null) terms.push({ label: t('ad.price'), value: formatMoney(t, offer.amount) });
  if (given.length > 0) terms.push({ label: t('offer.exchangeFor'), value: copiesText(t, given) });
  if (offer.topUpAmount) {
    const buyerPays = offer.topUpPayer === 'buyer' ? offer.topUpAmount : -offer.topUpAmount;
    terms.push({ label: t('offer.topUp'), value: paymentText(t, buyerPays, offer.role) });
  }
  const delivery = offer.deliveryCost ? `, ${formatMoney(t, offer.deliveryCost)}` : '';
  terms.push({ label: t('offer.handover'), value: t(`method.${offer.handover}`) + delivery });
  if (itemsOf(offer, offer.role).some(isForAdults))
    terms.push({ label: t('offer.ratedAdult'), value: t(`offer.checkAge.${offer.handover}`) });
  else if (offer.items.some(isForAdults)) terms.push({ label: t('offer.ratedAdult'), value: t('offer.showAge') });
  terms.push(totalTerm(t, offer.total, offer.role));
  return terms;
}

/** Among several games, says which of them has ended the offer. */
export function aboutCause(t: Translator, offer: Offer | undefined, text: string): string {
  const cause = offer?.items.find(item => item.adId !== null && item.adId === offer.endedByAdId);
  return offer && cause && itemsOf(offer, cause.owner).length > 1
    ? t('offer.becauseOf', { title: cause.title, text })
    : text;
}
