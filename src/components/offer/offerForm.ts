import { handoversOf, listedPrice, type Condition, type Handover, type Party } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { fieldErrors, worded, type FieldErrors, type TopUp } from '#src/utils/rules/core/fields';
import { toEuros } from '#src/utils/rules/core/money';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { offerInput, offerMismatches } from '#src/utils/rules/offer/offerInput';
import { deliveryCostFor, offerTotal, type OfferKind } from '#src/utils/rules/offer/offerTerms';
import { totalTerm, type Term } from '#src/utils/rules/offer/offerWording';
import { suggestedTopUp } from '#src/utils/rules/offer/swapTerms';
import { moneyText, type Translator } from '#src/utils/text/translator';

export interface OfferForm {
  amount: string;
  /** One of the buyer's own ads. It goes before the game, platform and condition. */
  offeredAd: Card | null;
  offeredGame: GameSummary | null;
  offeredPlatformId: PlatformId | null;
  offeredCondition: Condition | null;
  topUpAmount: string;
  topUpPayer: Party | null;
  /** A suggestion never replaces the buyer's own figure. */
  isTopUpTyped: boolean;
  handover: Handover;
  message: string;
}

export function kindLabel(t: Translator, kind: OfferKind, ad: Ad): string {
  return t(`offer.make.${kind}`, { price: ad.price ?? 0 });
}

export function topUpFields(t: Translator, { topUpAmount, topUpPayer }: TopUp): Pick<OfferForm, keyof TopUp> {
  return { topUpAmount: moneyText(t, topUpAmount), topUpPayer };
}

/** An exchange starts from the seller's own terms. */
export function newOfferForm(t: Translator, ad: Ad): OfferForm {
  return {
    amount: '',
    offeredAd: null,
    offeredGame: null,
    offeredPlatformId: null,
    offeredCondition: null,
    ...topUpFields(t, ad),
    isTopUpTyped: false,
    handover: handoversOf(ad)[0],
    message: '',
  };
}

/** The changes that choose one of the buyer's ads, or none. */
export function offering(t: Translator, own: Card | null, form: OfferForm, ad: Ad): Partial<OfferForm> {
  const topUp = own ? suggestedTopUp(ad, own) : ad;
  return { offeredAd: own, offeredGame: null, ...(!form.isTopUpTyped && topUpFields(t, topUp)) };
}

/** Where a top-up comes from that the buyer did not type. */
export function topUpHint(
  t: Translator,
  { offeredAd, isTopUpTyped, topUpAmount }: OfferForm,
  ad: Ad,
): string | undefined {
  if (!offeredAd || isTopUpTyped || !topUpAmount) return undefined;
  if (ad.topUpAmount) return t('offer.topUpAsStated');
  return t('offer.topUpSuggested', { theirs: listedPrice(ad) ?? 0, mine: listedPrice(offeredAd) ?? 0 });
}

export function offeredGame(form: OfferForm, ad: Ad): GameSummary | null {
  return ad.exchangeGame ?? form.offeredGame;
}

/** The ad's terms go before the form, which may be older than they are. */
export function offeredPlatform(form: OfferForm, ad: Ad): PlatformId | null {
  const platforms = offeredGame(form, ad)?.platforms ?? [];
  return ad.exchangePlatformId ?? platforms.find(id => id === form.offeredPlatformId || platforms.length === 1) ?? null;
}

/** An ad's copy is sent with it, so that the server refuses if the ad has been edited since it was chosen. */
function offeredCopy(form: OfferForm, ad: Ad): Record<string, unknown> {
  const { offeredAd: own } = form;
  return {
    offeredAdId: own?.id,
    offeredGameId: own?.gameId ?? offeredGame(form, ad)?.id,
    offeredPlatformId: own?.platformId ?? offeredPlatform(form, ad),
    offeredCondition: own?.condition ?? form.offeredCondition,
  };
}

export function offerBody(kind: OfferKind, form: OfferForm, ad: Ad): Record<string, unknown> {
  const { amount, topUpAmount, topUpPayer, handover, message } = form;
  const terms =
    kind === 'exchange'
      ? { type: 'exchange', ...offeredCopy(form, ad), topUpAmount, topUpPayer }
      : { type: 'price', amount: kind === 'buy' ? ad.price : amount };
  return { ...terms, handover, message, adUpdatedAt: ad.updatedAt };
}

/** What is wrong with the form, and its total once it is complete. */
export function checkOffer(
  t: Translator,
  kind: OfferKind,
  form: OfferForm,
  ad: Ad,
): { errors: FieldErrors; total: Term | null } {
  const { data: offer, error } = offerInput.safeParse(offerBody(kind, form, ad));
  if (!offer) return { errors: fieldErrors(t, error), total: null };
  const buyerPays = offerTotal({
    amount: toEuros(offer.amount),
    topUpAmount: toEuros(offer.topUpAmount),
    topUpPayer: offer.topUpPayer,
    deliveryCost: deliveryCostFor(offer.handover, ad.deliveryCost),
  });
  return { errors: worded(t, offerMismatches(offer, ad)), total: totalTerm(t, buyerPays, 'buyer') };
}
