import { type Condition, type Handover, handoversOf, type Party } from '../../utils/rules/adTerms';
import { fieldErrors, type FieldErrors } from '../../utils/rules/fields';
import { formatMoney, moneyText, toEuros } from '../../utils/rules/money';
import { offerInput, offerMismatches } from '../../utils/rules/offerInput';
import { deliveryCostFor, type OfferKind, offerTotal } from '../../utils/rules/offerTerms';
import { type Term, totalTerm } from '../../utils/rules/offerWording';
import type { PlatformId } from '../../utils/rules/platforms';
import type { Ad, GameSummary } from '../../utils/rules/views';

export interface OfferForm {
  amount: string;
  offeredGame: GameSummary | null;
  offeredPlatformId: PlatformId | null;
  offeredCondition: Condition | null;
  topUpAmount: string;
  topUpPayer: Party | null;
  handover: Handover;
  message: string;
}

export function kindLabel(kind: OfferKind, ad: Ad): string {
  return { buy: `Buy for ${formatMoney(ad.price ?? 0)}`, price: 'Propose price', exchange: 'Propose exchange' }[kind];
}

/** An exchange starts from the seller's own terms. */
export function newOfferForm(ad: Ad): OfferForm {
  return {
    amount: '',
    offeredGame: null,
    offeredPlatformId: null,
    offeredCondition: null,
    topUpAmount: moneyText(ad.topUpAmount),
    topUpPayer: ad.topUpPayer,
    handover: handoversOf(ad)[0],
    message: '',
  };
}

export function offeredGame(form: OfferForm, ad: Ad): GameSummary | null {
  return ad.exchangeGame ?? form.offeredGame;
}

/** The ad's terms go before the form, which may be older than they are. */
export function offeredPlatform(form: OfferForm, ad: Ad): PlatformId | null {
  const platforms = offeredGame(form, ad)?.platforms ?? [];
  return ad.exchangePlatformId ?? platforms.find(id => id === form.offeredPlatformId || platforms.length === 1) ?? null;
}

export function offerBody(kind: OfferKind, form: OfferForm, ad: Ad): Record<string, unknown> {
  const { amount, offeredCondition, topUpAmount, topUpPayer, handover, message } = form;
  const terms =
    kind === 'exchange'
      ? {
          type: 'exchange',
          offeredGameId: offeredGame(form, ad)?.id,
          offeredPlatformId: offeredPlatform(form, ad),
          offeredCondition,
          topUpAmount,
          topUpPayer,
        }
      : { type: 'price', amount: kind === 'buy' ? ad.price : amount };
  return { ...terms, handover, message, adUpdatedAt: ad.updatedAt };
}

/** What is wrong with the form, and its total once it is complete. */
export function checkOffer(kind: OfferKind, form: OfferForm, ad: Ad): { errors: FieldErrors; total: Term | null } {
  const { data: offer, error } = offerInput.safeParse(offerBody(kind, form, ad));
  if (!offer) return { errors: fieldErrors(error), total: null };
  const buyerPays = offerTotal({
    amount: toEuros(offer.amount),
    topUpAmount: toEuros(offer.topUpAmount),
    topUpPayer: offer.topUpPayer,
    deliveryCost: deliveryCostFor(offer.handover, ad.deliveryCost),
  });
  return { errors: offerMismatches(offer, ad), total: totalTerm(buyerPays, 'buyer') };
}
